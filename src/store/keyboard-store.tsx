import { type ReactNode, useEffect, useState } from 'react';

import { createRequiredContext } from './create-required-context';
import { useServices } from './services-store';

const [KeyboardHeightContext, useKeyboardHeight] = createRequiredContext<number>('KeyboardProvider');

export { useKeyboardHeight };

/** Tracks the soft keyboard for the whole app, so that a panel that opens above it knows its height. */
export function KeyboardProvider({ children }: { children: ReactNode }): ReactNode {
  const { softKeyboard } = useServices();
  const [heightPx, setHeightPx] = useState(0);
  useEffect(() => softKeyboard.subscribe(setHeightPx), [softKeyboard]);

  return <KeyboardHeightContext value={heightPx}>{children}</KeyboardHeightContext>;
}
