import type { LanguageSetting } from '@/lib/language';
import { createEmitter } from '@/services/subscription';
import type { SystemTheme } from '@/services/system';

export function createFakeAppLocale() {
  const changes = createEmitter();
  let languageSetting: LanguageSetting = 'system';
  let deviceLanguageTags: readonly string[] = ['en-US'];

  function changeSetting(setting: LanguageSetting) {
    languageSetting = setting;
    changes.emit();
  }

  return {
    requiresRelaunch: false,
    getLanguageSetting: () => languageSetting,
    setLanguageSetting: async (setting: LanguageSetting) => changeSetting(setting),
    getDeviceLanguageTags: () => deviceLanguageTags,
    subscribe: changes.subscribe,
    /** Simulates a change of the per-app language in system settings. */
    changeInSystemSettings: changeSetting,
    setDeviceLanguageTags(languageTags: readonly string[]) {
      deviceLanguageTags = languageTags;
      changes.emit();
    },
  };
}

export function createFakeSystemUi() {
  const systemUi = {
    appliedThemes: [] as SystemTheme[],
    isSplashHidden: false,
    applyTheme: (theme: SystemTheme) => void systemUi.appliedThemes.push(theme),
    hideSplash() {
      systemUi.isSplashHidden = true;
    },
  };
  return systemUi;
}

export function createFakeScreenReader() {
  const announcements: string[] = [];
  const focusedViews: unknown[] = [];
  return {
    announcements,
    focusedViews,
    announce: (message: string) => void announcements.push(message),
    moveFocus: (view: unknown) => void focusedViews.push(view),
  };
}

export function createFakeClipboard() {
  const copiedTexts: string[] = [];
  return { copiedTexts, copyText: async (text: string) => void copiedTexts.push(text) };
}

export function createFakeKeepAwake() {
  const keepAwake = {
    activeCount: 0,
    activate() {
      keepAwake.activeCount += 1;
      return () => void (keepAwake.activeCount -= 1);
    },
  };
  return keepAwake;
}
