import { type ReactNode, use, useEffect, useEffectEvent, useState } from 'react';

import { findShortcut, type ShortcutName } from '@/lib/shortcuts';

import { createRequiredContext } from './create-required-context';
import { ScreenActivityContext } from './screen-activity-store';
import { useServices } from './services-store';

type ShortcutHandlers = Partial<Record<ShortcutName, () => void>>;

/** Returns true if it handled the shortcut. */
type ShortcutListener = (name: ShortcutName) => boolean;

const [ListenersContext, useListeners] = createRequiredContext<Set<ShortcutListener>>('ShortcutProvider');

export function ShortcutProvider({ children }: { children: ReactNode }): ReactNode {
  const { hardwareKeys } = useServices();
  const [listeners] = useState(() => new Set<ShortcutListener>());

  useEffect(
    () =>
      hardwareKeys.subscribe((keyPress) => {
        const name = findShortcut(keyPress);
        return name !== undefined && [...listeners].reverse().some((listener) => listener(name));
      }),
    [hardwareKeys, listeners],
  );

  return <ListenersContext value={listeners}>{children}</ListenersContext>;
}

/** Of the enabled callers that handle a shortcut, only the one that was enabled last receives it. */
export function useShortcuts(handlers: ShortcutHandlers, isEnabled = true): void {
  const listeners = useListeners();
  const isScreenActive = use(ScreenActivityContext);
  const handleShortcut = useEffectEvent((name: ShortcutName) => {
    handlers[name]?.();
    return handlers[name] !== undefined;
  });

  useEffect(() => {
    if (!isEnabled || !isScreenActive) return;
    const listener: ShortcutListener = (name) => handleShortcut(name);
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }, [listeners, isEnabled, isScreenActive]);
}
