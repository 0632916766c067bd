import { fitViewport, isSameViewport, panViewport, type Viewport, zoomViewport } from '../diagram/viewport';
import { getCenter, type Point, type Size } from '../geometry';
import { getLayout } from '../layout';
import { type Camera, FITTED_CAMERA } from './camera';
import type { CanvasInset } from './canvas-insets';
import { getCurrentEntry } from './history';
import { closePanel } from './panel-transitions';
import { getCanvasFrame, getCurrentScene, updateCamera, type WorkspaceState } from './workspace-state';

const ZOOM_STEP_FACTOR = 1.25;

export function fitView(state: WorkspaceState): WorkspaceState {
  return updateCamera(state, FITTED_CAMERA);
}

export function restoreCamera(state: WorkspaceState, camera: Camera): WorkspaceState {
  return updateCamera(state, camera);
}

/** Records a viewport that the user chose, which ends both fitting and following an item. */
export function moveViewport(state: WorkspaceState, viewport: Viewport): WorkspaceState {
  return updateCamera(state, { viewport, isFitted: false, focus: null });
}

/** Zooms about `focalPoint`, or else about the center of the visible rectangle. */
export function zoomTo(state: WorkspaceState, zoom: number, focalPoint?: Point): WorkspaceState {
  const { viewport } = getCurrentEntry(state.history).camera;
  const { size, visibleRect } = getCanvasFrame(state);
  return viewport
    ? moveViewport(state, zoomViewport(viewport, zoom, focalPoint ?? getCenter(visibleRect), size))
    : state;
}

/** What a double-tap does: fit the view, or zoom a fitted view to 100% at `screenPoint`. */
export function toggleFit(state: WorkspaceState, screenPoint: Point): WorkspaceState {
  const { viewport } = getCurrentEntry(state.history).camera;
  const scene = getCurrentScene(state);
  const isFitted =
    viewport && scene && isSameViewport(viewport, fitViewport(scene.bounds, getCanvasFrame(state)));
  return isFitted ? zoomTo(state, 1, screenPoint) : fitView(state);
}

/** A positive `step` zooms in, and can be fractional. */
export function stepZoom(state: WorkspaceState, step: number, focalPoint?: Point): WorkspaceState {
  const { viewport } = getCurrentEntry(state.history).camera;
  return viewport ? zoomTo(state, viewport.zoom * ZOOM_STEP_FACTOR ** step, focalPoint) : state;
}

/** Moves the diagram by `offset` screen pixels. */
export function panBy(state: WorkspaceState, offset: Point): WorkspaceState {
  const { viewport } = getCurrentEntry(state.history).camera;
  const scene = getCurrentScene(state);
  return viewport && scene
    ? moveViewport(state, panViewport(viewport, offset, scene.bounds, getCanvasFrame(state)))
    : state;
}

/** Refits a fitted view even while an item is selected. Any other view keeps its center. */
export function resizeCanvas(state: WorkspaceState, canvasSize: Size): WorkspaceState {
  if (canvasSize.width === state.canvasSize.width && canvasSize.height === state.canvasSize.height)
    return state;
  // The sidebar would turn into a modal sheet over the canvas.
  const losesSidebar = getLayout(state.canvasSize) === 'wide' && getLayout(canvasSize) !== 'wide';
  const resized = { ...(losesSidebar ? closePanel(state, 'browser') : state), canvasSize };
  return getCurrentEntry(state.history).camera.isFitted ? fitView(resized) : resized;
}

export function setInset(state: WorkspaceState, ownerId: string, inset: CanvasInset | null): WorkspaceState {
  const { [ownerId]: _previousInset, ...otherInsets } = state.insets;
  return { ...state, insets: inset ? { ...otherInsets, [ownerId]: inset } : otherInsets };
}
