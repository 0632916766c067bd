import { deviceState, resetDeviceState } from '@/test/fakes/loggia-device';

import { createAppLocale } from '../app-locale';
import { describeOnAndroid, emitAppStateEvent } from './platform-utils';

jest.mock('@/modules/loggia-device', () => jest.requireActual('@/test/fakes/loggia-device'));

function observeAppLocale() {
  const appLocale = createAppLocale();
  const reportedSettings = [];
  appLocale.getLanguageSetting();
  appLocale.subscribe(() => reportedSettings.push(appLocale.getLanguageSetting()));
  return { appLocale, reportedSettings };
}

beforeEach(resetDeviceState);

test.each([
  [null, 'system'],
  ['uk', 'uk'],
  ['pt-BR', 'pt'],
  ['de-US', 'de'],
])('reads the per-app tag %s as %s', (languageTag, expected) => {
  deviceState.appLanguageTag = languageTag;
  expect(createAppLocale().getLanguageSetting()).toBe(expected);
});

test('writes a choice to the system and reports it', async () => {
  const { appLocale, reportedSettings } = observeAppLocale();
  await appLocale.setLanguageSetting('ja');
  expect(deviceState.appLanguageTag).toBe('ja');
  expect(reportedSettings).toEqual(['ja']);
});

test('System resets the per-app locale', async () => {
  deviceState.appLanguageTag = 'fr';
  await createAppLocale().setLanguageSetting('system');
  expect(deviceState.appLanguageTag).toBeNull();
});

test('reports a change in system settings once, on return to the app', () => {
  const { reportedSettings } = observeAppLocale();
  deviceState.appLanguageTag = 'es';
  emitAppStateEvent('change', 'active');
  emitAppStateEvent('change', 'active');
  expect(reportedSettings).toEqual(['es']);
});

test('keeps the identity of the device languages until they change', () => {
  const { appLocale } = observeAppLocale();
  const languageTags = appLocale.getDeviceLanguageTags();
  emitAppStateEvent('change', 'active');
  expect(appLocale.getDeviceLanguageTags()).toBe(languageTags);

  deviceState.deviceLanguageTags = ['de-CH'];
  emitAppStateEvent('change', 'active');
  expect(appLocale.getDeviceLanguageTags()).toEqual(['de-CH']);
});

describeOnAndroid('split screen', () => {
  test('reports a change when the window regains the focus', () => {
    const { reportedSettings } = observeAppLocale();
    deviceState.appLanguageTag = 'de';
    emitAppStateEvent('focus');
    expect(reportedSettings).toEqual(['de']);
  });
});
