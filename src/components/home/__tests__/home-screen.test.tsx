import { fireEvent, screen } from '@testing-library/react-native';

import sampleAsset from '@/assets/sample/harbor-books.archimate';
import { createFakeServices, createFakeSourceFile } from '@/test/fakes/services';
import { createModelSource, importSource, startLibrary, writeModelWithViews } from '@/test/fixtures/library';
import { encodeText } from '@/test/fixtures/native-file';
import { advanceTime, launchApp, listRouteNames, pressControl } from '@/test/render-routes';

async function createServicesWith(...sources) {
  const services = createFakeServices();
  const library = await startLibrary(services);
  for (const source of sources) await importSource(library, source);
  return services;
}

// With the fake timers of an earlier test, an import before the launch would wait for a timer forever.
beforeEach(() => jest.useRealTimers());

it('keeps the splash and shows no empty state until Recent has loaded', async () => {
  const services = createFakeServices();
  let finishLoad;
  const keys = new Promise((resolve) => (finishLoad = resolve));
  services.keyValueStore.getAllKeys = () => keys;
  await launchApp(services);
  expect(services.systemUi.isSplashHidden).toBe(false);
  expect(screen.queryByText('Open a model file to begin')).toBeNull();

  finishLoad([]);
  await advanceTime();

  expect(services.systemUi.isSplashHidden).toBe(true);
  expect(screen.getByText('Open a model file to begin')).toBeOnTheScreen();
});

it('opens the sample from the empty state', async () => {
  const services = await launchApp();
  services.assetReader.assets.set(sampleAsset, encodeText(writeModelWithViews('Sample')));

  await pressControl('Try the sample model');

  expect(screen.getByText('Sample 1')).toBeOnTheScreen();
});

it('shows a card with its details and thumbnail without reading the model', async () => {
  const services = await createServicesWith(createModelSource('Ferry'));
  services.documentStore.failures.readBytes = services.cacheStore.failures.readBytes = new Error('EIO');

  await launchApp(services);

  expect(screen.getByRole('button', { name: /^Ferry, Archi · 3\sviews, Today/ })).toBeOnTheScreen();
  expect(screen.getByTestId('thumbnail', { includeHiddenElements: true })).toBeTruthy();
});

it('says that a model has no views', async () => {
  await launchApp(
    await createServicesWith(createFakeSourceFile('a.archimate', writeModelWithViews('Ferry', 0))),
  );

  expect(screen.getByText('Archi · No views')).toBeOnTheScreen();
});

it('tells two versions of a file apart', async () => {
  const sources = [1, 2].map((viewCount) =>
    createFakeSourceFile('a.archimate', writeModelWithViews('Ferry', viewCount)),
  );
  await launchApp(await createServicesWith(...sources));

  expect(screen.getByText('Version 1 of 2')).toBeOnTheScreen();
  expect(screen.getByText('Version 2 of 2')).toBeOnTheScreen();
});

it('opens the card of a corrupt record', async () => {
  const services = await createServicesWith(createModelSource('Ferry'));
  services.keyValueStore.items.forEach((_, key, items) => items.set(key, '{'));
  await launchApp(services);

  await pressControl('Untitled model, Open it to restore its details');

  expect(screen.getByText('Ferry 1')).toBeOnTheScreen();
});

it('offers Retry when Recent could not be loaded', async () => {
  const services = await createServicesWith(createModelSource('Ferry'));
  services.keyValueStore.failures.getAllKeys = new Error('EIO');
  await launchApp(services);
  delete services.keyValueStore.failures.getAllKeys;

  await pressControl('Retry');

  expect(screen.getByText('Ferry')).toBeOnTheScreen();
  expect(screen.queryByText('Some recent models could not be loaded.')).toBeNull();
});

describe('the card menu', () => {
  let services;

  beforeEach(async () => {
    services = await launchApp(await createServicesWith(createModelSource('Ferry')));
  });

  it('appears on a long press and opens the model', async () => {
    fireEvent(screen.getByRole('button', { name: /^Ferry,/ }), 'longPress');
    await pressControl('Open model');

    expect(listRouteNames()).toEqual(['index', 'workspace']);
  });

  it('removes the model after a confirmation', async () => {
    await pressControl('Options for Ferry');
    await pressControl('Remove from Recent');
    expect(screen.getByText(/The original file stays/)).toBeOnTheScreen();

    await pressControl('Remove');

    expect(screen.getByText('Open a model file to begin')).toBeOnTheScreen();
    expect(services.documentStore.files.size).toBe(0);
  });

  it('keeps the model when the confirmation is cancelled', async () => {
    await pressControl('Options for Ferry');
    await pressControl('Remove from Recent');
    await pressControl('Cancel');

    expect(screen.getByRole('button', { name: /^Ferry,/ })).toBeOnTheScreen();
  });

  it('shows a failed removal', async () => {
    services.keyValueStore.failures.removeItem = new Error('EIO');
    await pressControl('Options for Ferry');
    await pressControl('Remove from Recent');
    await pressControl('Remove');

    expect(screen.getByText('The model could not be removed. Try again.')).toBeOnTheScreen();
  });
});
