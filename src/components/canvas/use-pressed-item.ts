import { useEffect, useState } from 'react';

import type { SceneItem } from '@/lib/diagram/scene';

import { DOUBLE_TAP_DELAY_MS } from './use-canvas-gestures';

/** Slightly longer than a tap's delay, so that the selection appears before the press mark disappears. */
const PRESS_DURATION_MS = DOUBLE_TAP_DELAY_MS + 50;

/** The item that a tap will act on once a double-tap has been ruled out. It resets itself to `null`. */
export function usePressedItem(): [SceneItem | null, (item: SceneItem | null) => void] {
  const [pressedItem, setPressedItem] = useState<SceneItem | null>(null);

  useEffect(() => {
    if (!pressedItem) return;
    const timer = setTimeout(() => setPressedItem(null), PRESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [pressedItem]);

  return [pressedItem, setPressedItem];
}
