import { act, screen } from '@testing-library/react-native';

import { Themes } from '@/constants/theme';
import { createFakeServices } from '@/test/fakes/services';
import { pressKey } from '@/test/render-app';
import { advanceTime, launchApp, listRouteNames, pressControl } from '@/test/render-routes';

async function openSettings(services = createFakeServices()) {
  await launchApp(services);
  await pressControl('Settings');
  return services;
}

describe('the main screen', () => {
  it('applies a theme at once, to the system bars too', async () => {
    const services = await openSettings();

    await pressControl('Dark', 'radio');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
    expect(services.systemUi.appliedThemes.at(-1)).toMatchObject({ backgroundColor: Themes.dark.background });
  });

  it('keeps the switches after a restart', async () => {
    const services = await openSettings();
    await pressControl('Show grid', 'switch');
    await pressControl('Show minimap', 'switch');
    screen.unmount();

    await openSettings(services);

    expect(screen.getByRole('switch', { name: 'Show grid' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Show minimap' })).not.toBeChecked();
  });

  it('shows a failed save until Retry succeeds', async () => {
    const services = await openSettings();
    services.keyValueStore.failures.setItem = new Error('ENOSPC');
    await pressControl('Light', 'radio');
    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
    delete services.keyValueStore.failures.setItem;

    await pressControl('Retry');

    expect(screen.queryByText(/could not be saved/)).toBeNull();
    expect(JSON.parse(services.keyValueStore.items.get('settings')).theme).toBe('light');
  });

  it('shows the version', async () => {
    await openSettings(createFakeServices({ appVersion: '2.3.4' }));

    expect(screen.getByText('Loggia 2.3.4')).toBeOnTheScreen();
  });

  it('goes back one screen per Escape', async () => {
    const services = await openSettings();
    await pressControl('Keyboard shortcuts');

    pressKey(services.hardwareKeys, 'Escape');
    await advanceTime();

    expect(listRouteNames()).toEqual(['index', 'settings/index']);
  });
});

describe('the language list', () => {
  it('writes the per-app locale', async () => {
    const services = await openSettings();
    await pressControl('Language, System');

    await pressControl('Українська', 'radio');

    expect(services.appLocale.getLanguageSetting()).toBe('uk');
  });

  it('follows a change in system settings', async () => {
    const services = await openSettings();
    await pressControl('Language, System');

    act(() => services.appLocale.changeInSystemSettings('ja'));

    expect(screen.getByRole('radio', { name: '日本語' })).toBeChecked();
  });

  it.each([true, false])('has the relaunch note if requiresRelaunch is %s', async (requiresRelaunch) => {
    const services = createFakeServices();
    services.appLocale.requiresRelaunch = requiresRelaunch;
    await openSettings(services);

    await pressControl('Language, System');

    expect(screen.queryByText(/the next time you start Loggia/) !== null).toBe(requiresRelaunch);
  });

  it('shows a failed change', async () => {
    const services = await openSettings();
    services.appLocale.setLanguageSetting = () => Promise.reject(new Error('No activity'));
    await pressControl('Language, System');

    await pressControl('Deutsch', 'radio');

    expect(screen.getByText('The language could not be changed.')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  });
});

it.each([
  ['⌘', '⇧'],
  ['Ctrl', 'Shift'],
])('lists the shortcuts with %s and %s', async (commandKeyLabel, shiftKeyLabel) => {
  const services = createFakeServices();
  services.hardwareKeys.commandKeyLabel = commandKeyLabel;
  await openSettings(services);

  await pressControl('Keyboard shortcuts');

  expect(screen.root).toHaveTextContent(`Previous match${commandKeyLabel}${shiftKeyLabel}G`, {
    exact: false,
  });
});

it('shows the text of a license', async () => {
  await openSettings();
  await pressControl('Open-source licenses');

  await pressControl('Inter, OFL-1.1');

  expect(screen.getByText(/^Copyright 2020 The Inter Project Authors/)).toBeOnTheScreen();
});
