import { getScene } from '../diagram/build-scene';
import type { Scene, SceneItem } from '../diagram/scene';
import { type CanvasFrame, isSameViewport } from '../diagram/viewport';
import type { Size } from '../geometry';
import { getLayout } from '../layout';
import { findFirstView } from '../model/lookup';
import type { Model, View } from '../model/model';
import { type Camera, FITTED_CAMERA, resolveViewport } from './camera';
import { type CanvasInset, getVisibleRect } from './canvas-insets';
import { createHistory, getCurrentEntry, type History, updateCurrentEntry } from './history';

/** What the properties panel describes. `item` is a group, note, image or plain connection of a view. */
export type Subject =
  | { readonly kind: 'model' }
  | { readonly kind: 'view'; readonly id: string }
  | { readonly kind: 'concept'; readonly id: string }
  | { readonly kind: 'item'; readonly id: string; readonly viewId: string };

export type PanelName = 'browser' | 'properties' | 'find' | 'matchList' | 'palette' | 'export' | 'warnings';

export interface HistoryEntry {
  /** `null` only in a model without views. */
  readonly viewId: string | null;
  /** The ID of the selected node or connection. */
  readonly selectedItemId: string | null;
  readonly camera: Camera;
}

export interface WorkspaceState {
  readonly model: Model;
  readonly history: History<HistoryEntry>;
  /** The most recent first. */
  readonly visitedViewIds: readonly string[];
  /** The topmost panel is the last. */
  readonly openPanels: readonly PanelName[];
  /** The properties panel's own history. It shows the last subject. */
  readonly subjects: readonly Subject[];
  readonly isPresenting: boolean;
  readonly canvasSize: Size;
  /** By the ID of the component that covers the canvas. */
  readonly insets: Readonly<Record<string, CanvasInset>>;
}

/** Below this width, a panel on each side would leave too little room for the canvas. */
const MIN_WIDTH_FOR_TWO_SIDE_PANELS = 1000;
const RIGHT_PANELS: readonly PanelName[] = ['properties', 'matchList'];

export function createWorkspaceState(
  model: Model,
  lastViewId: string | null,
  canvasSize: Size,
): WorkspaceState {
  const view = (lastViewId === null ? undefined : model.views.get(lastViewId)) ?? findFirstView(model);
  return resolveCamera({
    model,
    history: createHistory({ viewId: view?.id ?? null, selectedItemId: null, camera: FITTED_CAMERA }),
    visitedViewIds: view ? [view.id] : [],
    openPanels: !view || fitsTwoSidePanels(canvasSize) ? ['browser'] : [],
    subjects: [],
    isPresenting: false,
    canvasSize,
    insets: {},
  });
}

export function getCurrentView({ model, history }: WorkspaceState): View | null {
  const { viewId } = getCurrentEntry(history);
  return (viewId === null ? undefined : model.views.get(viewId)) ?? null;
}

export function getCurrentScene(state: WorkspaceState): Scene | null {
  const view = getCurrentView(state);
  return view && getScene(state.model, view);
}

export function getCanvasFrame({
  canvasSize,
  insets,
}: Pick<WorkspaceState, 'canvasSize' | 'insets'>): CanvasFrame {
  return { size: canvasSize, visibleRect: getVisibleRect(canvasSize, Object.values(insets)) };
}

/** Of the panels that need the same space, only the topmost shows. Closing it brings back the one below. */
export function getVisiblePanels(state: WorkspaceState): readonly PanelName[] {
  const { canvasSize, isPresenting } = state;
  const openPanels = state.openPanels.filter((panel) => !(isPresenting && panel === 'browser'));
  if (getLayout(canvasSize) !== 'wide') return openPanels.slice(-1);
  const exclusivePanels = fitsTwoSidePanels(canvasSize) ? RIGHT_PANELS : [...RIGHT_PANELS, 'browser'];
  const topPanel = openPanels.findLast((panel) => exclusivePanels.includes(panel));
  return openPanels.filter((panel) => !exclusivePanels.includes(panel) || panel === topPanel);
}

function fitsTwoSidePanels(canvasSize: Size): boolean {
  return getLayout(canvasSize) === 'wide' && canvasSize.width >= MIN_WIDTH_FOR_TWO_SIDE_PANELS;
}

export function getSubjectOfItem(item: SceneItem, viewId: string): Subject {
  if (item.refId === null) return { kind: 'item', id: item.id, viewId };
  return { kind: item.kind === 'node' && item.nodeKind === 'viewRef' ? 'view' : 'concept', id: item.refId };
}

export function updateEntry(state: WorkspaceState, changes: Partial<HistoryEntry>): WorkspaceState {
  return { ...state, history: updateCurrentEntry(state.history, changes) };
}

export function updateCamera(state: WorkspaceState, changes: Partial<Camera>): WorkspaceState {
  return updateEntry(state, { camera: { ...getCurrentEntry(state.history).camera, ...changes } });
}

/** Brings the viewport in line with the camera's rule. It runs after every transition. */
export function resolveCamera(state: WorkspaceState): WorkspaceState {
  const scene = getCurrentScene(state);
  if (!scene) return state;
  const { camera } = getCurrentEntry(state.history);
  const viewport = resolveViewport(camera, scene, getCanvasFrame(state));
  return camera.viewport && isSameViewport(camera.viewport, viewport)
    ? state
    : updateCamera(state, { viewport });
}
