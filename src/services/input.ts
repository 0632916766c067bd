import type { Point } from '@/lib/geometry';
import type { KeyPress } from '@/lib/shortcuts';

import type { Unsubscribe } from './subscription';

export interface HardwareKeys {
  /** The label of the modifier that `KeyPress.hasCommand` stands for. */
  readonly commandKeyLabel: '⌘' | 'Ctrl';
  /** The latest `listener` runs first, and returns true if it handled the key. */
  subscribe(listener: (keyPress: KeyPress) => boolean): Unsubscribe;
  /** Takes the key focus back. Call it after a text field has lost the focus. */
  resumeListening(): void;
}

export interface SoftKeyboard {
  /** `heightPx` is the distance from the window's bottom edge to the keyboard's top, and 0 when it is hidden. */
  subscribe(listener: (heightPx: number) => void): Unsubscribe;
}

export interface WheelStep {
  /** In window coordinates. */
  readonly pointer: Point;
  /** Positive values scroll to the right and down. */
  readonly notches: Point;
  readonly hasCommand: boolean;
}

/** The wheel movement that gesture-handler does not turn into a pan. */
export interface MouseWheel {
  subscribe(listener: (step: WheelStep) => void): Unsubscribe;
}

/** Android's Back button or gesture. */
export interface BackButton {
  /** The latest `listener` runs first, and returns true if it handled the press. */
  subscribe(listener: () => boolean): Unsubscribe;
}
