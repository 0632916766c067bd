import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';

import { LoggiaDevice } from '@/modules/loggia-device';

import type { Clipboard, KeepAwake, ScreenReader, SystemUi } from '../system';

/** Android rejects a call on the window while no activity exists. There is then no window to change. */
function ignoreMissingActivity(): void {}

export function createSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  return {
    applyTheme({ forcedScheme, isDark, backgroundColor }) {
      Appearance.setColorScheme(forcedScheme ?? 'unspecified');
      setBackgroundColorAsync(backgroundColor).catch(ignoreMissingActivity);
      if (Platform.OS !== 'android') return;
      // The style names the color of the buttons.
      NavigationBar.setStyle(isDark ? 'light' : 'dark');
      void LoggiaDevice.setSplashScheme(forcedScheme);
    },
    hideSplash: () => SplashScreen.hide(),
  };
}

export const screenReader: ScreenReader = {
  announce: (message) => AccessibilityInfo.announceForAccessibility(message),
  moveFocus: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
};

export const clipboard: Clipboard = {
  async copyText(text) {
    await setStringAsync(text);
  },
};

export function createKeepAwake(): KeepAwake {
  let activationCount = 0;
  return {
    activate() {
      // The screen stays on until every tag is deactivated.
      const tag = `loggia-${++activationCount}`;
      activateKeepAwakeAsync(tag).catch(ignoreMissingActivity);
      return () => void deactivateKeepAwake(tag).catch(ignoreMissingActivity);
    },
  };
}
