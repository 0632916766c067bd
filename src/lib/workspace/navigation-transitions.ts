import { FITTED_CAMERA } from './camera';
import { canStep, getCurrentEntry, pushEntry } from './history';
import { closePanel, isModalPanel, removePanels, showProperties } from './panel-transitions';
import {
  getCurrentScene,
  getSubjectOfItem,
  updateCamera,
  updateEntry,
  type WorkspaceState,
} from './workspace-state';

/** Shows the view, and closes the modal panel in which the user chose it. */
function enterView(state: WorkspaceState, viewId: string): WorkspaceState {
  const uncovered = removePanels(state, (panel) => isModalPanel(state, panel));
  if (getCurrentEntry(state.history).viewId === viewId) return uncovered;
  // The entry that is left keeps its viewport exactly, whichever panels are open when the user returns.
  const { history } = updateCamera(state, { focus: null });
  return {
    ...uncovered,
    history: pushEntry(history, { viewId, selectedItemId: null, camera: FITTED_CAMERA }),
    visitedViewIds: [viewId, ...state.visitedViewIds.filter((id) => id !== viewId)],
  };
}

/** Opens the view fitted, with nothing selected. */
export function openView(state: WorkspaceState, viewId: string): WorkspaceState {
  return closePanel(enterView(state, viewId), 'properties');
}

/** Opens the view if necessary, then selects and centers the item. The properties panel stays as it is. */
export function revealItem(state: WorkspaceState, viewId: string, itemId: string): WorkspaceState {
  const entered = enterView(state, viewId);
  const scene = getCurrentScene(entered);
  if (!scene?.itemsById.has(itemId)) return updateEntry(entered, { selectedItemId: null });
  return updateCamera(updateEntry(entered, { selectedItemId: itemId }), {
    isFitted: false,
    focus: { itemId, mode: 'center' },
  });
}

/** Selects an item of the current view, and pans only as far as needed to keep it visible. */
export function selectItem(state: WorkspaceState, itemId: string): WorkspaceState {
  return updateCamera(updateEntry(state, { selectedItemId: itemId }), {
    focus: { itemId, mode: 'keepVisible' },
  });
}

/** What a tap on an item does: a view reference opens its view, and anything else opens its properties. */
export function activateItem(state: WorkspaceState, itemId: string): WorkspaceState {
  const scene = getCurrentScene(state);
  const item = scene?.itemsById.get(itemId);
  if (!scene || !item) return state;
  const subject = getSubjectOfItem(item, scene.viewId);
  if (subject.kind === 'view') return openView(state, subject.id);
  const selected = selectItem(state, itemId);
  return state.isPresenting ? selected : showProperties(selected, subject);
}

/** Leaves the properties panel open. */
export function deselectItem(state: WorkspaceState): WorkspaceState {
  return updateCamera(updateEntry(state, { selectedItemId: null }), { focus: null });
}

export function clearSelection(state: WorkspaceState): WorkspaceState {
  return closePanel(deselectItem(state), 'properties');
}

/** Back or Forward. An open properties panel follows the restored selection. */
export function stepHistory(state: WorkspaceState, step: -1 | 1): WorkspaceState {
  if (!canStep(state.history, step)) return state;
  const { history } = updateCamera(state, { focus: null });
  const stepped = { ...state, history: { ...history, index: history.index + step } };
  const scene = getCurrentScene(stepped);
  const item = scene?.itemsById.get(getCurrentEntry(stepped.history).selectedItemId ?? '');
  if (!scene || !item) return closePanel(stepped, 'properties');
  return { ...stepped, subjects: [getSubjectOfItem(item, scene.viewId)] };
}

/** Steps back if that leads to the view, so that retracing a step does not lengthen the history. */
export function returnToView(state: WorkspaceState, viewId: string): WorkspaceState {
  const { entries, index } = state.history;
  if (entries[index - 1]?.viewId !== viewId) return enterView(state, viewId);
  return { ...state, history: { entries, index: index - 1 } };
}
