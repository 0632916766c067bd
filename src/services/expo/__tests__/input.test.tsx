import { DeviceEventEmitter, Dimensions } from 'react-native';

import { deviceState, emitDeviceEvent } from '@/test/fakes/loggia-device';

import { backButton, mouseWheel, softKeyboard } from '../input';
import { describeOnAndroid, describeOnIos } from './platform-utils';

jest.mock('@/modules/loggia-device', () => jest.requireActual('@/test/fakes/loggia-device'));

const windowHeight = Dimensions.get('window').height;
let heights;
let unsubscribe;

async function emitKeyboardEvent(name, endCoordinates = {}) {
  DeviceEventEmitter.emit(name, { endCoordinates });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
  heights = [];
  unsubscribe = softKeyboard.subscribe((heightPx) => heights.push(heightPx));
});

afterEach(() => unsubscribe());

describeOnIos('soft keyboard', () => {
  test.each([
    ['docked', windowHeight - 336, 336, 336],
    ['partly below the window', windowHeight - 100, 336, 100],
    ['below the window', windowHeight + 20, 336, 0],
    ['floating', 200, 260, 0],
  ])('reports the covered height when it is %s', async (_, screenY, height, expected) => {
    await emitKeyboardEvent('keyboardWillChangeFrame', { screenY, height });
    expect(heights).toEqual([expected]);
  });

  test('reports 0 when it hides', async () => {
    await emitKeyboardEvent('keyboardWillHide');
    expect(heights).toEqual([0]);
  });
});

describeOnAndroid('soft keyboard', () => {
  test('reports the height with the navigation bar, and 0 when it hides', async () => {
    deviceState.keyboardHeight = 328;
    await emitKeyboardEvent('keyboardDidShow', { height: 280 });
    deviceState.keyboardHeight = 0;
    await emitKeyboardEvent('keyboardDidHide');
    expect(heights).toEqual([328, 0]);
  });

  test('drops a height that arrives after unsubscribing', async () => {
    const delivery = emitKeyboardEvent('keyboardDidShow');
    unsubscribe();
    await delivery;
    expect(heights).toEqual([]);
  });
});

describeOnAndroid('back button', () => {
  test('calls the latest listener first and stops at the one that handles the press', () => {
    const calls = [];
    const unsubscribers = ['first', 'second', 'third'].map((name) =>
      backButton.subscribe(() => calls.push(name) === 2),
    );
    DeviceEventEmitter.emit('hardwareBackPress');
    unsubscribers.forEach((unsubscribeListener) => unsubscribeListener());
    expect(calls).toEqual(['third', 'second']);
  });
});

describeOnAndroid('mouse wheel', () => {
  test('reports a turn away from the user as scrolling up', () => {
    const steps = [];
    mouseWheel.subscribe((step) => steps.push(step));
    emitDeviceEvent('onMouseWheel', { x: 10, y: 20, scrollX: 0, scrollY: 1, hasCommand: false });
    expect(steps).toEqual([{ pointer: { x: 10, y: 20 }, notches: { x: 0, y: -1 }, hasCommand: false }]);
  });
});
