import { type ReactNode, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import type { Scene, SceneItem } from '@/lib/diagram/scene';
import type { CanvasFrame } from '@/lib/diagram/viewport';
import type { Model, View } from '@/lib/model/model';
import type { Camera } from '@/lib/workspace/camera';
import type { CanvasInset } from '@/lib/workspace/canvas-insets';
import { canStep, getCurrentEntry } from '@/lib/workspace/history';
import { isModalPanel } from '@/lib/workspace/panel-transitions';
import { bindTransitions, type WorkspaceActions } from '@/lib/workspace/transitions';
import {
  createWorkspaceState,
  getCanvasFrame,
  getCurrentScene,
  getCurrentView,
  getVisiblePanels,
  type PanelName,
  resolveCamera,
  type Subject,
} from '@/lib/workspace/workspace-state';

import { createRequiredContext } from './create-required-context';

interface Workspace {
  readonly model: Model;
  /** The model's name, or the file's if the model has none. */
  readonly modelName: string;
  /** `null` only in a model without views. */
  readonly view: View | null;
  readonly scene: Scene | null;
  readonly selectedItem: SceneItem | null;
  readonly visitedViewIds: readonly string[];
  readonly canGoBack: boolean;
  readonly canGoForward: boolean;
  readonly openPanels: readonly PanelName[];
  /** The open panels that are on screen. A panel renders only while it is in this list. */
  readonly visiblePanels: readonly PanelName[];
  readonly hasModalPanel: boolean;
  readonly subjects: readonly Subject[];
  readonly isPresenting: boolean;
  readonly camera: Camera;
  readonly frame: CanvasFrame;
  readonly insets: Readonly<Record<string, CanvasInset>>;
}

const [WorkspaceContext, useWorkspace] = createRequiredContext<Workspace>('WorkspaceProvider');
const [ActionsContext, useWorkspaceActions] = createRequiredContext<WorkspaceActions>('WorkspaceProvider');
// For list rows, which must not render again whenever the viewport or the selection changes.
const [ModelContext, useModel] = createRequiredContext<Model>('WorkspaceProvider');

export { useModel, useWorkspace, useWorkspaceActions };

interface WorkspaceProviderProps {
  /** A new value must have the same IDs, as the same file in another language does. Give the provider a `key` per file. */
  model: Model;
  modelName: string;
  lastViewId: string | null;
  children: ReactNode;
}

export function WorkspaceProvider({
  model,
  modelName,
  lastViewId,
  children,
}: WorkspaceProviderProps): ReactNode {
  const { width, height } = useWindowDimensions();
  const [state, setState] = useState(() => createWorkspaceState(model, lastViewId, { width, height }));
  if (model !== state.model) setState(resolveCamera({ ...state, model }));
  const [actions] = useState(() => bindTransitions(setState));
  const { selectedItemId, camera } = getCurrentEntry(state.history);
  const scene = getCurrentScene(state);
  const visiblePanels = getVisiblePanels(state);
  const { canvasSize, insets } = state;
  const frame = useMemo(() => getCanvasFrame({ canvasSize, insets }), [canvasSize, insets]);

  const workspace: Workspace = {
    model: state.model,
    modelName,
    view: getCurrentView(state),
    scene,
    selectedItem: (selectedItemId === null ? null : scene?.itemsById.get(selectedItemId)) ?? null,
    visitedViewIds: state.visitedViewIds,
    canGoBack: canStep(state.history, -1),
    canGoForward: canStep(state.history, 1),
    openPanels: state.openPanels,
    visiblePanels,
    hasModalPanel: visiblePanels.some((panel) => isModalPanel(state, panel)),
    subjects: state.subjects,
    isPresenting: state.isPresenting,
    camera,
    frame,
    insets,
  };

  return (
    <ActionsContext value={actions}>
      <ModelContext value={state.model}>
        <WorkspaceContext value={workspace}>{children}</WorkspaceContext>
      </ModelContext>
    </ActionsContext>
  );
}
