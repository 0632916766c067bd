import { AppState, Platform } from 'react-native';

import { findSupportedLanguage, type LanguageSetting } from '@/lib/language';
import { LoggiaDevice } from '@/modules/loggia-device';

import { createEmitter } from '../subscription';
import type { AppLocale } from '../system';

interface LocaleState {
  readonly setting: LanguageSetting;
  readonly deviceLanguageTags: readonly string[];
}

function readLocaleState(): LocaleState {
  const appLanguageTag = LoggiaDevice.getAppLanguageTag();
  return {
    setting: appLanguageTag ? findSupportedLanguage([appLanguageTag]) : 'system',
    deviceLanguageTags: LoggiaDevice.getDeviceLanguageTags(),
  };
}

export function createAppLocale(): AppLocale {
  const changes = createEmitter();
  // Read on first use, because AppCompat knows the per-app locale only while an activity exists.
  let state: LocaleState | undefined;

  function getState(): LocaleState {
    state ??= readLocaleState();
    return state;
  }

  function refreshState(): void {
    const nextState = readLocaleState();
    if (JSON.stringify(nextState) === JSON.stringify(state)) return;
    state = nextState;
    changes.emit();
  }

  // iOS relaunches the app after a change in system settings. Android returns the window focus to it.
  if (Platform.OS === 'android') AppState.addEventListener('focus', refreshState);
  AppState.addEventListener('change', (status) => {
    if (status === 'active') refreshState();
  });

  return {
    requiresRelaunch: Platform.OS === 'ios',
    getLanguageSetting: () => getState().setting,
    async setLanguageSetting(setting) {
      await LoggiaDevice.setAppLanguageTag(setting === 'system' ? null : setting);
      refreshState();
    },
    getDeviceLanguageTags: () => getState().deviceLanguageTags,
    subscribe: changes.subscribe,
  };
}
