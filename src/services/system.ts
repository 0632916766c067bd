import type { View } from 'react-native';

import type { LanguageSetting } from '@/lib/language';

import type { Unsubscribe } from './subscription';

/** The operating system's per-app locale, which is the only store of the language setting. */
export interface AppLocale {
  /** True if system dialogs follow a new language only after a relaunch. */
  readonly requiresRelaunch: boolean;
  getLanguageSetting(): LanguageSetting;
  setLanguageSetting(setting: LanguageSetting): Promise<void>;
  /** The device's preferred languages as BCP 47 tags, regardless of the per-app setting. */
  getDeviceLanguageTags(): readonly string[];
  /** `listener` runs after a change in the app or in system settings. */
  subscribe(listener: () => void): Unsubscribe;
}

export interface SystemTheme {
  /** `null` follows the device. */
  readonly forcedScheme: 'light' | 'dark' | null;
  readonly isDark: boolean;
  readonly backgroundColor: string;
}

/** The parts of the screen that the system draws: splash, navigation bar, keyboard and dialogs. */
export interface SystemUi {
  applyTheme(theme: SystemTheme): void;
  hideSplash(): void;
}

export interface ScreenReader {
  announce(message: string): void;
  moveFocus(view: View): void;
}

export interface Clipboard {
  copyText(text: string): Promise<void>;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  activate(): () => void;
}
