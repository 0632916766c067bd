import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FAKE_PNG } from '@/test/fakes/export-services';
import { createFakeServices } from '@/test/fakes/services';
import { createModel, createNode, createView } from '@/test/fixtures/model-builder';
import { LANDSCAPE_SIZE, pressButton, pressKey, renderWorkspace } from '@/test/render-app';

const model = createModel({
  name: 'Ferry',
  views: [
    createView({ id: 'a', name: 'Quay: north', nodes: [createNode({ width: 460, height: 260 })] }),
    createView({ id: 'b', name: 'Huge', nodes: [createNode({ width: 5960, height: 3960 })] }),
    createView({ id: 'c', name: 'Empty' }),
  ],
});

const rejectCall = () => Promise.reject(new Error('The call failed.'));

async function openPanel(options = {}) {
  const services = await renderWorkspace({ model, ...options });
  pressButton('Export or print');
  return services;
}

function chooseOption(name) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function submitOption(name) {
  chooseOption(new RegExp(`^${name}`));
  pressButton(name === 'Print' ? 'Print' : 'Export');
}

function waitUntilClosed() {
  return waitFor(() => expect(screen.queryByTestId('backdrop', { includeHiddenElements: true })).toBeNull(), {
    timeout: 20_000,
  });
}

/** Makes the next call of `fake` wait. Resolves, once that call has begun, to a function that ends it. */
async function holdCall(fake, startCall) {
  let endCall;
  fake.onCall = () => new Promise((resolve) => (endCall = resolve));
  startCall();
  await waitFor(() => expect(endCall).toBeDefined());
  return (result) => act(async () => endCall(result));
}

describe('PNG', () => {
  test('shows the pixel size, then shares a capture of that size', async () => {
    const { imageCapturer, fileSharer, cacheStore } = await openPanel();
    chooseOption('3×');
    expect(screen.getByText('1,500 × 900 px')).toBeOnTheScreen();
    pressButton('Export');
    await waitUntilClosed();
    expect(imageCapturer.pixelSizes).toEqual([{ width: 1500, height: 900 }]);
    expect(fileSharer.paths).toEqual([expect.stringMatching(/\/Quay north\.png$/)]);
    expect(cacheStore.files.get(fileSharer.paths[0])).toEqual(FAKE_PNG);
  });

  test.each([undefined, LANDSCAPE_SIZE])(
    'says when the scale is reduced, at window size %j',
    async (windowSize) => {
      await openPanel({ lastViewId: 'b', windowSize });
      expect(screen.getByText(/too large for 2×, so it is exported at 100%/)).toBeOnTheScreen();
      chooseOption('1×');
      expect(screen.queryByText(/too large/)).toBeNull();
    },
  );
});

describe('all views', () => {
  test('renders one titled page per view in browser order', async () => {
    const { pdfRenderer, fileSharer } = await openPanel();
    submitOption('All views as PDF');
    await waitUntilClosed();
    const titles = pdfRenderer.batches.flat().map((page) => page.svg.match(/<text[^>]*>([^<]*)/)[1]);
    expect(titles).toEqual(['Empty', 'Huge', 'Quay: north']);
    expect(fileSharer.paths).toEqual([expect.stringMatching(/\/Ferry\.pdf$/)]);
  });

  test('shows progress and keeps the screen on while it renders', async () => {
    const { pdfRenderer, keepAwake } = await openPanel();
    const endCall = await holdCall(pdfRenderer, () => submitOption('All views as PDF'));
    await endCall();
    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
    expect(keepAwake.activeCount).toBe(1);
  });

  test('cancels without waiting for the renderer, and leaves no file', async () => {
    const { pdfRenderer, fileSharer, cacheStore, keepAwake, ratingPrompter } = await openPanel();
    const endCall = await holdCall(pdfRenderer, () => submitOption('All views as PDF'));
    pressButton('Cancel');
    expect(screen.getByText('Export cancelled. No file was saved.')).toBeOnTheScreen();
    await endCall();
    expect(pdfRenderer.batches).toHaveLength(1);
    expect([cacheStore.files.size, fileSharer.paths.length]).toEqual([0, 0]);
    expect([keepAwake.activeCount, ratingPrompter.requestCount]).toEqual([0, 0]);
  });

  test('stops when the workspace closes', async () => {
    const { pdfRenderer } = await openPanel();
    const endCall = await holdCall(pdfRenderer, () => submitOption('All views as PDF'));
    screen.unmount();
    await endCall();
    await jest.advanceTimersByTimeAsync(100);
    expect(pdfRenderer.batches).toHaveLength(1);
  });
});

describe('errors', () => {
  test('offers Retry after a failed write', async () => {
    const { cacheStore, fileSharer } = await openPanel();
    cacheStore.failures.write = new Error('No space left on device');
    submitOption('Current view as PDF');
    expect(await screen.findByText('The export failed')).toBeOnTheScreen();
    delete cacheStore.failures.write;
    pressButton('Retry');
    await waitUntilClosed();
    expect(fileSharer.paths).toHaveLength(1);
  });

  test('returns to the options after a failed print', async () => {
    const { printer } = await openPanel();
    printer.onCall = rejectCall;
    submitOption('Print');
    expect(await screen.findByText('Printing failed')).toBeOnTheScreen();
    pressButton('Choose another option');
    expect(screen.getByRole('radio', { name: /^Print/ })).toBeChecked();
  });

  test.each([
    ['reuses the kept file', () => {}, 1],
    ['renders again if the system has emptied the cache', (files) => files.clear(), 2],
  ])('Retry after unavailable sharing %s', async (_, changeCache, expectedRenderCount) => {
    const { fileSharer, pdfRenderer, cacheStore, ratingPrompter } = await openPanel();
    fileSharer.onCall = rejectCall;
    submitOption('Current view as PDF');
    expect(await screen.findByText('Sharing is unavailable')).toBeOnTheScreen();
    expect(ratingPrompter.requestCount).toBe(0);
    changeCache(cacheStore.files);
    fileSharer.onCall = async () => {};
    pressButton('Retry');
    await waitUntilClosed();
    expect(pdfRenderer.batches).toHaveLength(expectedRenderCount);
    expect([...cacheStore.files.keys()]).toEqual([fileSharer.paths[1]]);
  });
});

describe('rating prompt', () => {
  async function printAndRestart(appVersion) {
    const { keyValueStore } = await openPanel();
    submitOption('Print');
    await waitUntilClosed();
    screen.unmount();
    return openPanel({ services: createFakeServices({ keyValueStore, appVersion }) });
  }

  test('shows once the print dialog has closed, and not after a second export', async () => {
    const { printer, ratingPrompter } = await openPanel();
    const closeDialog = await holdCall(printer, () => submitOption('Print'));
    expect(ratingPrompter.requestCount).toBe(0);
    await closeDialog('printed');
    expect(ratingPrompter.requestCount).toBe(1);

    pressButton('Export or print');
    submitOption('Current view as PDF');
    await waitUntilClosed();
    expect(ratingPrompter.requestCount).toBe(1);
  });

  test('does not show after a cancelled print dialog', async () => {
    const { printer, ratingPrompter } = await openPanel();
    printer.onCall = async () => 'cancelled';
    submitOption('Print');
    expect(await screen.findByText('Printing cancelled.')).toBeOnTheScreen();
    expect(ratingPrompter.requestCount).toBe(0);
  });

  test.each([
    ['1.0.0', 0],
    ['1.1.0', 1],
  ])('after a restart as version %s, shows %i times', async (appVersion, expectedCount) => {
    const { ratingPrompter } = await printAndRestart(appVersion);
    submitOption('Print');
    await waitUntilClosed();
    expect(ratingPrompter.requestCount).toBe(expectedCount);
  });
});

describe('shortcuts', () => {
  test('Cmd+E opens the panel', async () => {
    const { hardwareKeys } = await renderWorkspace({ model });
    pressKey(hardwareKeys, 'e', { hasCommand: true });
    expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });

  test('Cmd+P prints the view once on paper of its orientation', async () => {
    const { hardwareKeys, printer } = await renderWorkspace({ model });
    pressKey(hardwareKeys, 'p', { hasCommand: true });
    pressKey(hardwareKeys, 'p', { hasCommand: true });
    await waitUntilClosed();
    expect(printer.jobs.map((job) => job.page.size)).toEqual([{ width: 842, height: 595 }]);
  });
});
