import { useKeyEventListener } from 'expo-key-event';
import { useEffect } from 'react';
import { AppState, Platform, TextInput } from 'react-native';

import { appliesInTextField, type KeyPress } from '@/lib/shortcuts';
import { LoggiaDevice, type NativeKeyEvent } from '@/modules/loggia-device';

import type { HardwareKeys } from '../input';
import { createEmitter, createHandlerStack } from '../subscription';
import { getKeyName } from './key-names';

/** When the focus moves between text fields, the second reports it within this time after the first. */
const FOCUS_SETTLE_MS = 100;

const keyHandlers = createHandlerStack<KeyPress>();
const resumeRequests = createEmitter();

function isTextFieldFocused(): boolean {
  return TextInput.State.currentlyFocusedInput() != null;
}

function dispatchKeyEvent({ code, character, hasCommand, hasShift, hasAlt }: NativeKeyEvent): void {
  const key = getKeyName(code, character);
  if (key === undefined || hasAlt) return;
  const keyPress = { key, hasCommand, hasShift };
  if (appliesInTextField(keyPress) || !isTextFieldFocused()) keyHandlers.dispatch(keyPress);
}

/**
 * On Android the events come from the local module. There, expo-key-event reports no character while Ctrl is
 * held, leaves Escape to act as Back too, and focuses a full-screen view that the system then highlights.
 */
export function createHardwareKeys(): HardwareKeys {
  if (Platform.OS === 'android') LoggiaDevice.addListener('onKeyDown', dispatchKeyEvent);
  return {
    commandKeyLabel: Platform.OS === 'ios' ? '⌘' : 'Ctrl',
    subscribe: keyHandlers.subscribe,
    resumeListening: resumeRequests.emit,
  };
}

/** Feeds `HardwareKeys` on iOS. It is a component because expo-key-event offers only hooks. */
export function IosKeyListener(): null {
  const { startListening, stopListening } = useKeyEventListener(
    (event) =>
      dispatchKeyEvent({
        code: event.key,
        character: event.character ?? '',
        hasCommand: Boolean(event.metaKey || event.ctrlKey),
        hasShift: Boolean(event.shiftKey),
        hasAlt: Boolean(event.altKey),
      }),
    { captureModifiers: true, preventReload: true },
  );

  useEffect(() => {
    let timeout: ReturnType<typeof setTimeout> | undefined;
    function scheduleRestart(): void {
      clearTimeout(timeout);
      timeout = setTimeout(() => {
        if (isTextFieldFocused()) return;
        // The library's hidden view requests the focus only when it is created.
        stopListening();
        startListening();
      }, FOCUS_SETTLE_MS);
    }
    const unsubscribe = resumeRequests.subscribe(scheduleRestart);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') scheduleRestart();
    });
    return () => {
      clearTimeout(timeout);
      unsubscribe();
      subscription.remove();
    };
  }, [startListening, stopListening]);

  return null;
}
