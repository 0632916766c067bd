import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { type SharedValue, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { MOVE_TIMING } from '@/constants/animation';
import { isSameViewport, type Viewport } from '@/lib/diagram/viewport';
import { useWorkspaceActions } from '@/store/workspace-store';

interface LiveViewport {
  /** Changes on the UI thread during gestures and animations, without a React render. */
  readonly liveViewport: SharedValue<Viewport>;
  /** Where `liveViewport` last came to rest. The sharp layers are drawn for it. */
  readonly settledViewport: Viewport;
  /** Hands the viewport in which a gesture ended to the workspace. */
  readonly commitViewport: (viewport: Viewport) => void;
}

/** Animates to `targetViewport` whenever it changes. */
export function useLiveViewport(targetViewport: Viewport): LiveViewport {
  const liveViewport = useSharedValue(targetViewport);
  const [settledViewport, setSettledViewport] = useState(targetViewport);
  const { moveViewport } = useWorkspaceActions();
  const [committedViewports] = useState(() => new WeakSet<Viewport>());

  function commitViewport(viewport: Viewport): void {
    committedViewports.add(viewport);
    setSettledViewport(viewport);
    moveViewport(viewport);
    Keyboard.dismiss();
  }

  useEffect(() => {
    // The next gesture can begin before a committed viewport returns here, and must not be pulled back to it.
    if (committedViewports.delete(targetViewport)) return;
    scheduleOnUI(() => {
      const timing = isSameViewport(liveViewport.get(), targetViewport) ? { duration: 0 } : MOVE_TIMING;
      // Reanimated's types accept an animated object only with an index signature, which a copy has.
      liveViewport.set(
        withTiming({ ...targetViewport }, timing, (isFinished) => {
          if (isFinished) scheduleOnRN(setSettledViewport, targetViewport);
        }),
      );
    });
  }, [liveViewport, targetViewport, committedViewports]);

  return { liveViewport, settledViewport, commitViewport };
}
