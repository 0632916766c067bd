import type { KeyPress } from '@/lib/shortcuts';
import type { BackButton, HardwareKeys, SoftKeyboard } from '@/services/input';
import { createHandlerStack } from '@/services/subscription';

function isInTextField({ target }: KeyboardEvent): boolean {
  return target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
}

/** Listens in the capture phase, because react-native-web's TextInput stops the propagation of key events. */
function handleKeyDown(handler: (event: KeyboardEvent) => boolean): void {
  window.addEventListener(
    'keydown',
    (event) => {
      if (!event.isComposing && handler(event)) event.preventDefault();
    },
    { capture: true },
  );
}

export function createHardwareKeys(): HardwareKeys {
  const handlers = createHandlerStack<KeyPress>();
  handleKeyDown((event) => {
    const hasCommand = event.metaKey || event.ctrlKey;
    if (event.altKey || (isInTextField(event) && !hasCommand && event.key !== 'Escape')) return false;
    const key = event.key.length === 1 ? event.key.toLowerCase() : event.key;
    return handlers.dispatch({ key, hasCommand, hasShift: event.shiftKey });
  });
  return {
    commandKeyLabel: /Mac|iPhone|iPad/.test(navigator.userAgent) ? '⌘' : 'Ctrl',
    subscribe: handlers.subscribe,
    resumeListening() {},
  };
}

/** Alt+ArrowLeft stands in for Android's Back button. */
export function createBackButton(): BackButton {
  const handlers = createHandlerStack();
  handleKeyDown(
    (event) => event.altKey && event.key === 'ArrowLeft' && !isInTextField(event) && handlers.dispatch(),
  );
  return handlers;
}

export const softKeyboard: SoftKeyboard = {
  subscribe(listener) {
    const viewport = window.visualViewport!;
    const reportHeight = (): void =>
      listener(Math.max(0, Math.round(window.innerHeight - viewport.height * viewport.scale)));
    viewport.addEventListener('resize', reportHeight);
    return () => viewport.removeEventListener('resize', reportHeight);
  },
};
