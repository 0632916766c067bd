import { BackHandler, Dimensions, Keyboard, Platform, type KeyboardMetrics } from 'react-native';

import { LoggiaDevice } from '@/modules/loggia-device';

import type { BackButton, MouseWheel, SoftKeyboard } from '../input';

/** `frame` is in window coordinates. A floating iPad keyboard does not reach the bottom edge and gives 0. */
function getDockedHeight(frame: KeyboardMetrics): number {
  const windowHeight = Dimensions.get('window').height;
  const isDocked = Math.ceil(frame.screenY + frame.height) >= Math.floor(windowHeight);
  return isDocked ? Math.max(0, windowHeight - frame.screenY) : 0;
}

const iosSoftKeyboard: SoftKeyboard = {
  subscribe(listener) {
    const subscriptions = [
      Keyboard.addListener('keyboardWillChangeFrame', (event) =>
        listener(getDockedHeight(event.endCoordinates)),
      ),
      Keyboard.addListener('keyboardWillHide', () => listener(0)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  },
};

const androidSoftKeyboard: SoftKeyboard = {
  subscribe(listener) {
    let isSubscribed = true;
    // The event's height omits the navigation bar, behind which an edge-to-edge window also draws.
    async function reportHeight(): Promise<void> {
      const heightPx = await LoggiaDevice.getKeyboardHeight();
      if (isSubscribed) listener(heightPx);
    }
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', reportHeight),
      Keyboard.addListener('keyboardDidHide', reportHeight),
    ];
    return () => {
      isSubscribed = false;
      subscriptions.forEach((subscription) => subscription.remove());
    };
  },
};

export const softKeyboard = Platform.OS === 'ios' ? iosSoftKeyboard : androidSoftKeyboard;

/** On iOS the pan recognizer receives the wheel itself, so only Android has events to report. */
export const mouseWheel: MouseWheel = {
  subscribe(listener) {
    if (Platform.OS !== 'android') return () => {};
    const subscription = LoggiaDevice.addListener('onMouseWheel', ({ x, y, scrollX, scrollY, hasCommand }) =>
      listener({ pointer: { x, y }, notches: { x: scrollX, y: -scrollY }, hasCommand }),
    );
    return () => subscription.remove();
  },
};

export const backButton: BackButton = {
  subscribe(listener) {
    const subscription = BackHandler.addEventListener('hardwareBackPress', listener);
    return () => subscription.remove();
  },
};
