import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { AppProviders } from '@/components/app-providers';
import { WorkspaceScreen } from '@/components/workspace/workspace-screen';
import { ServicesProvider } from '@/store/services-store';
import { useWorkspace, useWorkspaceActions, WorkspaceProvider } from '@/store/workspace-store';

import { createFakeServices } from './fakes/services';

export const PHONE_SIZE = { width: 390, height: 844 };
export const LANDSCAPE_SIZE = { width: 844, height: 390 };
export const WIDE_SIZE = { width: 1280, height: 860 };

const onWorkspaceRender = jest.fn();

function WorkspaceProbe() {
  onWorkspaceRender({ ...useWorkspace(), actions: useWorkspaceActions() });
  return null;
}

/** Returns the current state and the `actions` of the workspace that `renderWorkspace` mounted. */
export function getWorkspace() {
  return onWorkspaceRender.mock.lastCall[0];
}

export function setWindowSize(size) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  Dimensions.set({ window: dimensions, screen: dimensions });
}

/** Renders the workspace for `model` with fake services, and returns those. */
export async function renderWorkspace({
  model,
  services = createFakeServices(),
  windowSize = PHONE_SIZE,
  lastViewId = null,
}) {
  setWindowSize(windowSize);
  render(
    <ServicesProvider services={services}>
      <AppProviders>
        <WorkspaceProvider model={model} modelName={model.name} lastViewId={lastViewId}>
          <WorkspaceScreen />
          <WorkspaceProbe />
        </WorkspaceProvider>
      </AppProviders>
    </ServicesProvider>,
  );
  const canvasArea = await screen.findByTestId('canvas-area', { includeHiddenElements: true });
  await act(async () =>
    canvasArea.props.onLayout({ nativeEvent: { layout: { x: 0, y: 0, ...windowSize } } }),
  );
  return services;
}

export function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

export function pressKey(hardwareKeys, key, modifiers?) {
  act(() => void hardwareKeys.press(key, modifiers));
}
