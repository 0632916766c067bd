import { use, useEffect, useEffectEvent } from 'react';

import { containsPoint } from '@/lib/geometry';
import { getVisibleRect } from '@/lib/workspace/canvas-insets';
import type { WheelStep } from '@/services/input';
import { ScreenActivityContext } from '@/store/screen-activity-store';
import { useServices } from '@/store/services-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

const PAN_PX_PER_NOTCH = 96;

/** The wheel pans the view under the pointer, and zooms about the pointer while Cmd or Ctrl is held. */
export function useMouseWheel(): void {
  const { mouseWheel } = useServices();
  const { frame, insets, hasModalPanel } = useWorkspace();
  const { panBy, stepZoom } = useWorkspaceActions();
  const isEnabled = use(ScreenActivityContext) && !hasModalPanel;

  const handleStep = useEffectEvent(({ pointer, notches, hasCommand }: WheelStep) => {
    const { minimap: _minimapInset, ...coveringInsets } = insets;
    if (!containsPoint(getVisibleRect(frame.size, Object.values(coveringInsets)), pointer)) return;
    if (hasCommand) stepZoom(-notches.y, pointer);
    else panBy({ x: -notches.x * PAN_PX_PER_NOTCH, y: -notches.y * PAN_PX_PER_NOTCH });
  });

  useEffect(
    () => (isEnabled ? mouseWheel.subscribe((step) => handleStep(step)) : undefined),
    [mouseWheel, isEnabled],
  );
}
