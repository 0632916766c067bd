import { render } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import { Platform, TextInput } from 'react-native';

import { emitDeviceEvent } from '@/test/fakes/loggia-device';

import { createHardwareKeys, IosKeyListener } from '../hardware-keys';
import { describeOnIos, emitAppStateEvent } from './platform-utils';

jest.mock('@/modules/loggia-device', () => jest.requireActual('@/test/fakes/loggia-device'));
// expo-key-event's JavaScript runs unchanged on a fake of its native module.
jest.mock('expo', () => {
  const { addListener } = jest.requireActual('@/test/fakes/loggia-device').LoggiaDevice;
  const keyEventModule = { addListener, startListening: jest.fn(), stopListening: jest.fn() };
  return { ...jest.requireActual('expo'), requireNativeModule: () => keyEventModule };
});

/** For each key: its HID usage, which iOS reports, its Android key code, and its character. */
const NATIVE_KEYS = {
  g: ['10', 'KEYCODE_G', 'g'],
  Escape: ['41', 'KEYCODE_ESCAPE', ''],
  ArrowLeft: ['80', 'KEYCODE_DPAD_LEFT', ''],
};

const keyEventModule = requireNativeModule('ExpoKeyEvent');
const hardwareKeys = createHardwareKeys();
const listener = jest.fn(() => true);
hardwareKeys.subscribe(listener);

function pressKey(key, { hasCommand = false, hasShift = false, hasAlt = false } = {}) {
  const [usage, code, character] = NATIVE_KEYS[key];
  if (Platform.OS === 'android')
    emitDeviceEvent('onKeyDown', { code, character, hasCommand, hasShift, hasAlt });
  else
    emitDeviceEvent('onKeyPress', {
      key: usage,
      character,
      metaKey: hasCommand,
      shiftKey: hasShift,
      altKey: hasAlt,
    });
}

function setTextFieldFocused(isFocused) {
  TextInput.State = { currentlyFocusedInput: () => (isFocused ? {} : null) };
}

beforeEach(() => {
  setTextFieldFocused(false);
  if (Platform.OS === 'ios') render(<IosKeyListener />);
  listener.mockClear();
  keyEventModule.startListening.mockClear();
  keyEventModule.stopListening.mockClear();
});

test('reports a key with its modifiers', () => {
  pressKey('g', { hasCommand: true, hasShift: true });
  expect(listener.mock.calls).toEqual([[{ key: 'g', hasCommand: true, hasShift: true }]]);
});

test('leaves combinations with Alt to the system', () => {
  pressKey('ArrowLeft', { hasAlt: true });
  expect(listener).not.toHaveBeenCalled();
});

test('reports only Escape and command combinations while a text field has the focus', () => {
  setTextFieldFocused(true);
  pressKey('ArrowLeft');
  pressKey('g');
  pressKey('Escape');
  pressKey('g', { hasCommand: true });
  expect(listener.mock.calls.map(([keyPress]) => keyPress.key)).toEqual(['Escape', 'g']);
});

test('gives a key to the latest listener until it unsubscribes', () => {
  const unsubscribe = hardwareKeys.subscribe(() => true);
  pressKey('Escape');
  unsubscribe();
  pressKey('ArrowLeft');
  expect(listener.mock.calls.map(([keyPress]) => keyPress.key)).toEqual(['ArrowLeft']);
});

describeOnIos('key focus', () => {
  test('resumeListening recreates the hidden view', () => {
    hardwareKeys.resumeListening();
    jest.runAllTimers();
    const [stopOrder] = keyEventModule.stopListening.mock.invocationCallOrder;
    expect(keyEventModule.startListening.mock.invocationCallOrder).toEqual([stopOrder + 1]);
  });

  test('stays with a text field that took it in the meantime', () => {
    hardwareKeys.resumeListening();
    setTextFieldFocused(true);
    jest.runAllTimers();
    expect(keyEventModule.startListening).not.toHaveBeenCalled();
  });

  test('returns when the app becomes active', () => {
    emitAppStateEvent('change', 'active');
    jest.runAllTimers();
    expect(keyEventModule.startListening).toHaveBeenCalled();
  });
});
