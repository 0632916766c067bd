import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { AccessibilityInfo, Appearance, Platform } from 'react-native';

import { LoggiaDevice } from '@/modules/loggia-device';

import { clipboard, createKeepAwake, createSystemUi, screenReader } from '../system';

jest.mock('@/modules/loggia-device', () => ({ LoggiaDevice: { setSplashScheme: jest.fn(async () => {}) } }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));

const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

beforeEach(() => jest.clearAllMocks());

test('the splash stays until hideSplash', () => {
  const systemUi = createSystemUi();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  systemUi.hideSplash();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a dark theme darkens the system dialogs and the window, with light navigation buttons on Android', () => {
  createSystemUi().applyTheme({ forcedScheme: 'dark', isDark: true, backgroundColor: '#111113' });
  expect(setColorScheme).toHaveBeenCalledWith('dark');
  expect(setBackgroundColorAsync).toHaveBeenCalledWith('#111113');
  expect(jest.mocked(NavigationBar.setStyle).mock.calls).toEqual(
    Platform.OS === 'android' ? [['light']] : [],
  );
});

test('the System theme returns the color scheme to the device', () => {
  createSystemUi().applyTheme({ forcedScheme: null, isDark: false, backgroundColor: '#FAF4EE' });
  expect(setColorScheme).toHaveBeenCalledWith('unspecified');
});

test.each(['light', 'dark', null])(
  'only Android stores the scheme %s for the next splash',
  (forcedScheme) => {
    createSystemUi().applyTheme({
      forcedScheme,
      isDark: forcedScheme !== 'light',
      backgroundColor: '#111113',
    });
    expect(jest.mocked(LoggiaDevice.setSplashScheme).mock.calls).toEqual(
      Platform.OS === 'android' ? [[forcedScheme]] : [],
    );
  },
);

test('ending one keep-awake activation leaves another active', () => {
  const keepAwake = createKeepAwake();
  const deactivateFirst = keepAwake.activate();
  keepAwake.activate();
  deactivateFirst();
  const [[firstTag], [secondTag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(firstTag).not.toBe(secondTag);
  expect(jest.mocked(deactivateKeepAwake).mock.calls).toEqual([[firstTag]]);
});

test('a clipboard failure reaches the caller', async () => {
  jest.mocked(setStringAsync).mockRejectedValueOnce(new Error('Clipboard unavailable'));
  await expect(clipboard.copyText('id-1')).rejects.toThrow('Clipboard unavailable');
});

test('the screen reader receives announcements and focus moves', () => {
  const view = {};
  screenReader.announce('1 of 4');
  screenReader.moveFocus(view);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('1 of 4');
  expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(view, 'focus');
});
