import { getLayout } from '../layout';
import { FITTED_CAMERA } from './camera';
import {
  getVisiblePanels,
  type PanelName,
  type Subject,
  updateCamera,
  type WorkspaceState,
} from './workspace-state';

const MODAL_PANELS: readonly PanelName[] = ['palette', 'export', 'warnings'];

/** The browser is a modal sheet in the compact layouts, and a sidebar in the wide one. */
export function isModalPanel(state: WorkspaceState, panel: PanelName): boolean {
  return MODAL_PANELS.includes(panel) || (panel === 'browser' && getLayout(state.canvasSize) !== 'wide');
}

export function removePanels(
  state: WorkspaceState,
  shouldRemove: (panel: PanelName) => boolean,
): WorkspaceState {
  return { ...state, openPanels: state.openPanels.filter((panel) => !shouldRemove(panel)) };
}

/** Puts `panel` on top, in place of the palette, the export sheet or the warning list. The browser ends Present. */
export function openPanel(state: WorkspaceState, panel: PanelName): WorkspaceState {
  const { openPanels } = removePanels(state, (other) => other === panel || MODAL_PANELS.includes(other));
  return {
    ...state,
    openPanels: [...openPanels, panel],
    isPresenting: state.isPresenting && panel !== 'browser',
  };
}

export function closePanel(state: WorkspaceState, panel: PanelName): WorkspaceState {
  const closed = removePanels(
    state,
    (other) => other === panel || (panel === 'find' && other === 'matchList'),
  );
  // Without this, the focused item would move to the center of the space that the panel frees.
  return panel === 'find' || panel === 'properties' ? updateCamera(closed, { focus: null }) : closed;
}

export function togglePanel(state: WorkspaceState, panel: PanelName): WorkspaceState {
  return getVisiblePanels(state).includes(panel) ? closePanel(state, panel) : openPanel(state, panel);
}

/** Opens the properties panel on `subject`, with nothing to go back to. */
export function showProperties(state: WorkspaceState, subject: Subject): WorkspaceState {
  return openPanel({ ...state, subjects: [subject] }, 'properties');
}

/** Opens the properties panel on `subject`. If it was open, its Back returns to the previous subject. */
export function pushSubject(state: WorkspaceState, subject: Subject): WorkspaceState {
  const previousSubjects = state.openPanels.includes('properties') ? state.subjects : [];
  return openPanel({ ...state, subjects: [...previousSubjects, subject] }, 'properties');
}

export function popSubject(state: WorkspaceState): WorkspaceState {
  return state.subjects.length > 1 ? { ...state, subjects: state.subjects.slice(0, -1) } : state;
}

/** Fits the view and closes the panels. The browser's sidebar is only hidden, and returns afterwards. */
export function startPresenting(state: WorkspaceState): WorkspaceState {
  const closed = removePanels(state, (panel) => panel !== 'browser' || isModalPanel(state, panel));
  return updateCamera({ ...closed, isPresenting: true }, FITTED_CAMERA);
}

export function stopPresenting(state: WorkspaceState): WorkspaceState {
  return { ...state, isPresenting: false };
}
