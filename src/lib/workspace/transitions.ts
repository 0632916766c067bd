import * as cameraTransitions from './camera-transitions';
import * as navigationTransitions from './navigation-transitions';
import {
  closePanel,
  openPanel,
  popSubject,
  pushSubject,
  showProperties,
  startPresenting,
  stopPresenting,
  togglePanel,
} from './panel-transitions';
import { resolveCamera, type WorkspaceState } from './workspace-state';

const transitions = {
  ...cameraTransitions,
  ...navigationTransitions,
  openPanel,
  closePanel,
  showProperties,
  pushSubject,
  popSubject,
  startPresenting,
  stopPresenting,
  togglePanel,
};

type Transitions = typeof transitions;
type ArgumentsAfterState<Transition> = Transition extends (
  state: WorkspaceState,
  ...rest: infer Rest
) => unknown
  ? Rest
  : never;

/** Each transition without its `state` parameter. Consecutive calls apply in order. */
export type WorkspaceActions = {
  readonly [Name in keyof Transitions]: (...rest: ArgumentsAfterState<Transitions[Name]>) => void;
};

export function bindTransitions(
  updateState: (update: (state: WorkspaceState) => WorkspaceState) => void,
): WorkspaceActions {
  const actions = Object.entries<(state: WorkspaceState, ...rest: never[]) => WorkspaceState>(
    transitions,
  ).map(([name, transition]) => [
    name,
    (...rest: never[]) => updateState((state) => resolveCamera(transition(state, ...rest))),
  ]);
  return Object.fromEntries(actions);
}
