import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesProvider } from '@/store/services-store';

import { createFakeServices } from './fakes/services';
import { PHONE_SIZE, setWindowSize } from './render-app';

let renderResult;

/** Launches the whole app with fake services, and returns those. A second call with the same ones is a restart. */
export async function launchApp(services = createFakeServices()) {
  setWindowSize(PHONE_SIZE);
  renderResult = renderRouter('./src/app', {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });
  await advanceTime();
  return services;
}

/** `renderRouter` turns on fake timers. This also lets pending promises settle. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function listRouteNames() {
  return renderResult.getRouterState().routes[0].state.routes.map(({ name }) => name);
}
