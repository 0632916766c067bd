import type { KeyPress } from '@/lib/shortcuts';
import { createEmitter, createHandlerStack } from '@/services/subscription';

export function createFakeHardwareKeys() {
  const handlers = createHandlerStack<KeyPress>();
  const hardwareKeys = {
    commandKeyLabel: '⌘' as '⌘' | 'Ctrl',
    resumeCount: 0,
    subscribe: handlers.subscribe,
    resumeListening() {
      hardwareKeys.resumeCount += 1;
    },
    /** Returns whether a listener handled the key. */
    press: (key: string, modifiers: Partial<Omit<KeyPress, 'key'>> = {}) =>
      handlers.dispatch({ key, hasCommand: false, hasShift: false, ...modifiers }),
  };
  return hardwareKeys;
}

export function createFakeSoftKeyboard() {
  const { subscribe, emit } = createEmitter<number>();
  return { subscribe, setHeight: emit };
}

/** `press` returns whether a listener handled the press. */
export function createFakeBackButton() {
  const { subscribe, dispatch } = createHandlerStack();
  return { subscribe, press: dispatch };
}
