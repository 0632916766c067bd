import type { Scene } from '../diagram/scene';
import { type CanvasFrame, centerItem, fitViewport, keepVisible, type Viewport } from '../diagram/viewport';
import { getLayout } from '../layout';

/** The viewport, and the rule that it follows when the visible rectangle changes. */
export interface Camera {
  /** `null` until the first fit. */
  readonly viewport: Viewport | null;
  /** True from a fit until the user moves the view. A fitted view is refitted when the visible rectangle changes. */
  readonly isFitted: boolean;
  readonly focus: { readonly itemId: string; readonly mode: 'center' | 'keepVisible' } | null;
}

export const FITTED_CAMERA: Camera = { viewport: null, isFitted: true, focus: null };

/** Returns the viewport that satisfies the rule of `camera` in `frame`. */
export function resolveViewport(
  { viewport, isFitted, focus }: Camera,
  scene: Scene,
  frame: CanvasFrame,
): Viewport {
  const item = focus && scene.itemsById.get(focus.itemId);
  // Above a bottom sheet, a refit would shrink the shape that the user has just tapped.
  const keepsZoom = Boolean(item) && getLayout(frame.size) === 'portrait';
  const start = viewport === null || (isFitted && !keepsZoom) ? fitViewport(scene.bounds, frame) : viewport;
  if (!item) return start;
  if (focus.mode === 'center') return centerItem(item, start, frame);
  // A fitted view that keeps its zoom slides into the space that a panel leaves.
  return keepVisible(item.bounds, isFitted ? keepVisible(scene.bounds, start, frame) : start, frame);
}
