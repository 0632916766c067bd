import { Paths } from 'expo-file-system';
import { AppState, Platform } from 'react-native';

export const describeOnIos = Platform.OS === 'ios' ? describe : () => {};
export const describeOnAndroid = Platform.OS === 'android' ? describe : () => {};

/** Calls the listeners that were added to React Native's mock of `AppState`. */
export function emitAppStateEvent(type: string, status?: string) {
  for (const [listenerType, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (listenerType === type) listener(status);
  }
}

/** Empties the in-memory file system that expo-file-system ships for Jest. */
export function resetFileSystem() {
  [...Paths.document.list(), ...Paths.cache.list()].forEach((entry) => entry.delete());
}
