import { isLanguage } from '@/lib/language';
import { createEmitter } from '@/services/subscription';
import type { AppLocale, Clipboard, KeepAwake, ScreenReader, SystemUi } from '@/services/system';

const LANGUAGE_KEY = 'app-locale';

export function createAppLocale(): AppLocale {
  const changes = createEmitter();
  window.addEventListener('languagechange', () => changes.emit());
  return {
    requiresRelaunch: false,
    getLanguageSetting() {
      const language = localStorage.getItem(LANGUAGE_KEY) ?? '';
      return isLanguage(language) ? language : 'system';
    },
    async setLanguageSetting(setting) {
      localStorage.setItem(LANGUAGE_KEY, setting);
      changes.emit();
    },
    getDeviceLanguageTags: () => navigator.languages,
    subscribe: changes.subscribe,
  };
}

export const systemUi: SystemUi = {
  applyTheme({ isDark, backgroundColor }) {
    Object.assign(document.documentElement.style, {
      colorScheme: isDark ? 'dark' : 'light',
      backgroundColor,
    });
  },
  hideSplash() {},
};

export function createScreenReader(): ScreenReader {
  const liveRegion = Object.assign(document.createElement('div'), {
    id: 'announcements',
    ariaLive: 'polite',
  });
  liveRegion.style.cssText =
    'position: fixed; width: 1px; height: 1px; overflow: hidden; clip-path: inset(50%)';
  document.body.append(liveRegion);
  return {
    announce: (message) => liveRegion.replaceChildren(message),
    moveFocus(view) {
      if (!(view instanceof HTMLElement)) return;
      if (view.tabIndex < 0) {
        view.tabIndex = -1;
        view.style.outline = 'none';
      }
      view.focus({ preventScroll: true });
    },
  };
}

export const clipboard: Clipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
};

export const keepAwake: KeepAwake = {
  activate() {
    // A browser refuses the lock for a hidden page, and has none outside a secure context.
    const request = navigator.wakeLock?.request().catch(() => null);
    return () => void request?.then((lock) => lock?.release());
  },
};
