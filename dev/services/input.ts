import { appliesInTextField, type KeyPress } from '@/lib/shortcuts';
import type { BackButton, HardwareKeys, MouseWheel, SoftKeyboard } from '@/services/input';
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
    const key = event.key.length === 1 ? event.key.toLowerCase() : event.key;
    const keyPress = { key, hasCommand: event.metaKey || event.ctrlKey, hasShift: event.shiftKey };
    if (event.altKey || (isInTextField(event) && !appliesInTextField(keyPress))) return false;
    return handlers.dispatch(keyPress);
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

const WHEEL_DELTA_PER_NOTCH = 120;

/** gesture-handler pans for a trackpad's smooth scrolling. A trackpad's pinch arrives here as Ctrl with the wheel. */
export const mouseWheel: MouseWheel = {
  subscribe(listener) {
    function handleWheel(event: WheelEvent & { wheelDeltaX?: number; wheelDeltaY?: number }): void {
      const hasCommand = event.ctrlKey || event.metaKey;
      const isSmooth = [event.wheelDeltaX, event.wheelDeltaY].some(
        (delta = 0) => delta % WHEEL_DELTA_PER_NOTCH !== 0,
      );
      if (isSmooth && !hasCommand) return;
      if (hasCommand) event.preventDefault();
      const notches = { x: event.deltaX / WHEEL_DELTA_PER_NOTCH, y: event.deltaY / WHEEL_DELTA_PER_NOTCH };
      listener({ pointer: { x: event.clientX, y: event.clientY }, notches, hasCommand });
    }
    window.addEventListener('wheel', handleWheel, { capture: true, passive: false });
    return () => window.removeEventListener('wheel', handleWheel, { capture: true });
  },
};
