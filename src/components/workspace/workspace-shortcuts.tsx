import { useBackButton } from '@/hooks/use-dismiss';
import { useShortcuts } from '@/store/shortcut-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import type { CanvasToggles } from './use-canvas-toggles';
import { useViewSequence } from './use-view-sequence';

const PAN_STEP_PX = 96;

/** The workspace's own shortcuts and Back handling. Render it before the panels, whose handlers take precedence. */
export function WorkspaceShortcuts({ toggles }: { toggles: CanvasToggles }): null {
  const { view, selectedItem, isPresenting, canGoBack, hasModalPanel, camera } = useWorkspace();
  const actions = useWorkspaceActions();
  const { stepView } = useViewSequence();

  /** Returns false if there was nothing to dismiss. */
  function dismiss(): boolean {
    if (isPresenting) actions.stopPresenting();
    else if (selectedItem) actions.clearSelection();
    return isPresenting || selectedItem !== null;
  }

  useBackButton(() => {
    if (dismiss()) return true;
    actions.stepHistory(-1);
    return canGoBack;
  });

  useShortcuts({
    dismiss,
    searchModel: () => actions.openPanel('palette'),
    toggleBrowser: () => actions.togglePanel('browser'),
  });

  // Some presentation remotes send the left and right arrows, and a fitted view has no need to pan.
  const arrowsStepViews = isPresenting && camera.isFitted;
  useShortcuts(
    {
      goBack: () => actions.stepHistory(-1),
      goForward: () => actions.stepHistory(1),
      previousView: () => stepView(-1),
      nextView: () => stepView(1),
      togglePresenting: isPresenting || !view ? actions.stopPresenting : actions.startPresenting,
      zoomIn: () => actions.stepZoom(1),
      zoomOut: () => actions.stepZoom(-1),
      zoomToActualSize: () => actions.zoomTo(1),
      fitView: actions.fitView,
      moveLeft: () => (arrowsStepViews ? stepView(-1) : actions.panBy({ x: PAN_STEP_PX, y: 0 })),
      moveRight: () => (arrowsStepViews ? stepView(1) : actions.panBy({ x: -PAN_STEP_PX, y: 0 })),
      moveUp: () => actions.panBy({ x: 0, y: PAN_STEP_PX }),
      moveDown: () => actions.panBy({ x: 0, y: -PAN_STEP_PX }),
      toggleGrid: toggles.toggleGrid,
      toggleMinimap: toggles.toggleMinimap,
    },
    !hasModalPanel,
  );

  return null;
}
