import { useLayoutEffect } from 'react';

import type { Edge } from '@/lib/workspace/canvas-insets';
import { useWorkspaceActions } from '@/store/workspace-store';

/** Declares that the caller covers `extent` pixels of the canvas from `edge`, so that fit and reveal avoid it. */
export function useCanvasInset(ownerId: string, edge: Edge, extent: number): void {
  const { setInset } = useWorkspaceActions();
  useLayoutEffect(() => {
    setInset(ownerId, { edge, extent });
    return () => setInset(ownerId, null);
  }, [setInset, ownerId, edge, extent]);
}
