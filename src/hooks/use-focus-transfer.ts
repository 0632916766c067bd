import { type RefObject, useEffect, useRef } from 'react';
import { Keyboard, type View } from 'react-native';

import { DurationMs } from '@/constants/theme';
import { useServices } from '@/store/services-store';

let lastPressedControl: RefObject<View | null> | null = null;

/** Records the control to which the focus returns when the panel that it opened closes. */
export function recordPressedControl(control: RefObject<View | null>): void {
  lastPressedControl = control;
}

/**
 * Moves the screen reader's focus to the returned ref on mount, and back to the opening control on unmount.
 * With `hasOwnFocus`, a text field takes the focus on mount instead.
 */
export function useFocusTransfer(hasOwnFocus: boolean): RefObject<View | null> {
  const { screenReader } = useServices();
  const target = useRef<View>(null);

  useEffect(() => {
    const opener = lastPressedControl;
    lastPressedControl = null;
    if (!hasOwnFocus) Keyboard.dismiss();
    // A view cannot take the focus while its fade-in still hides it.
    const timeout = setTimeout(() => {
      if (!hasOwnFocus && target.current) screenReader.moveFocus(target.current);
    }, DurationMs.fade);
    return () => {
      clearTimeout(timeout);
      if (opener?.current) screenReader.moveFocus(opener.current);
    };
  }, [screenReader, hasOwnFocus]);

  return target;
}
