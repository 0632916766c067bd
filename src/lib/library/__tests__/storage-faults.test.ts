import { beforeEach, describe, expect, it } from 'vitest';

import { createFakeServices } from '@/test/fakes/services';
import {
  copyStorage,
  createModelSource,
  createOpenOptions,
  importSource,
  listRecentNames,
  startLibrary,
} from '@/test/fixtures/library';

const STORE_METHODS = {
  documentStore: ['readBytes', 'readText', 'exists', 'write', 'remove', 'listNames'],
  cacheStore: ['readBytes', 'write', 'remove', 'listNames'],
  keyValueStore: ['getItem', 'setItem', 'removeItem', 'getAllKeys'],
};

/** Starts a library whose later storage calls go through `interceptCall(stepIndex, runCall)`. */
async function startInterceptedLibrary(services, interceptCall) {
  let stepIndex = null;
  const stores = Object.entries(STORE_METHODS).map(([storeName, methods]) => [
    storeName,
    Object.fromEntries(
      methods.map((method) => [
        method,
        async (...args) => {
          const runCall = () => services[storeName][method](...args);
          return stepIndex === null ? runCall() : interceptCall(stepIndex++, runCall);
        },
      ]),
    ),
  ]);
  const library = await startLibrary({ ...services, ...Object.fromEntries(stores) });
  stepIndex = 0;
  return library;
}

/** Returns services that hold the models Ferry and Depot. */
async function createFilledServices() {
  const services = createFakeServices();
  const library = await startLibrary(services);
  await importSource(library, createModelSource('Ferry'));
  const { file } = await importSource(library, createModelSource('Depot'));
  return { services, depotId: file.id };
}

/** Restarts, checks that every entry opens and that every file has an entry, and returns the sorted names. */
async function expectConsistentRestart(services) {
  const library = await startLibrary(services);
  const { files } = library.getRecent();
  const paths = [...services.documentStore.files.keys(), ...services.cacheStore.files.keys()];
  expect(new Set(paths.map((path) => path.split('/')[1]))).toEqual(new Set(files.map(({ id }) => id)));
  for (const { id, displayName } of files) {
    expect((await library.reopenModel(id, createOpenOptions())).model.name).toBe(displayName);
  }
  return listRecentNames(library).sort();
}

const throwFault = () => Promise.reject(new Error('ENOSPC'));

const FAULTS = {
  'a failure': (faultIndex) => (stepIndex, runCall) => (stepIndex === faultIndex ? throwFault() : runCall()),
  'a failure after the effect': (faultIndex) => (stepIndex, runCall) =>
    stepIndex === faultIndex ? runCall().then(throwFault) : runCall(),
  // No call has an effect from then on, so no error handler can repair anything.
  termination: (faultIndex) => (stepIndex, runCall) => (stepIndex >= faultIndex ? throwFault() : runCall()),
};

const OPERATIONS = {
  'an import': {
    run: (library) => importSource(library, createModelSource('Wharf')),
    namesAfter: ['Depot', 'Ferry', 'Wharf'],
  },
  'a removal': { run: (library, depotId) => library.removeFile(depotId), namesAfter: ['Ferry'] },
};

async function countSteps(run) {
  const { services, depotId } = await createFilledServices();
  let stepCount = 0;
  await run(await startInterceptedLibrary(services, (_, runCall) => (stepCount++, runCall())), depotId);
  return stepCount;
}

describe.each(Object.entries(OPERATIONS))('%s', (_, { run, namesAfter }) => {
  it.each(Object.keys(FAULTS))('leaves Recent consistent after %s at any step', async (faultName) => {
    const stepCount = await countSteps(run);
    expect(stepCount).toBeGreaterThanOrEqual(3);

    for (let faultIndex = 0; faultIndex < stepCount; faultIndex++) {
      const { services, depotId } = await createFilledServices();
      const library = await startInterceptedLibrary(services, FAULTS[faultName](faultIndex));
      const [{ status }] = await Promise.allSettled([run(library, depotId)]);

      const expectedNames = status === 'fulfilled' ? namesAfter : ['Depot', 'Ferry'];
      expect(listRecentNames(library).sort()).toEqual(expectedNames);
      // A call that fails after its effect can have completed the operation.
      const allowedNames =
        faultName === 'a failure after the effect' ? [expectedNames, namesAfter] : [expectedNames];
      expect(allowedNames).toContainEqual(await expectConsistentRestart(services));
    }
  });
});

describe('an import that does not complete', () => {
  it.each([
    ['documentStore', 'write'],
    ['keyValueStore', 'setItem'],
  ])('leaves the storage unchanged when %s.%s fails', async (storeName, method) => {
    const { services } = await createFilledServices();
    const library = await startLibrary(services);
    const storageBefore = copyStorage(services);
    services[storeName].failures[method] = new Error('ENOSPC');

    await expect(importSource(library, createModelSource('Pier'))).rejects.toMatchObject({
      reason: 'writeFailed',
    });
    expect(copyStorage(services)).toEqual(storageBefore);
  });

  it.each([0, 1])('leaves the storage unchanged after Cancel during write %i', async (cancelIndex) => {
    const { services } = await createFilledServices();
    const storageBefore = copyStorage(services);
    const abortController = new AbortController();
    const library = await startInterceptedLibrary(services, (stepIndex, runCall) => {
      if (stepIndex === cancelIndex) abortController.abort();
      return runCall();
    });

    const result = library.importModel(
      createModelSource('Pier'),
      createOpenOptions({ signal: abortController.signal }),
    );

    await expect(result).rejects.toMatchObject({ name: 'CancelledError' });
    expect(listRecentNames(library)).not.toContain('Pier');
    expect(copyStorage(services)).toEqual(storageBefore);
  });
});

describe('loading Recent', () => {
  let services;
  let depotKey;
  let depotId;

  beforeEach(async () => {
    ({ services, depotId } = await createFilledServices());
    depotKey = `model-file:${depotId}`;
  });

  it.each(['{"displayName":', 'null', '[]', '{"sizeBytes":"big","lastOpenedAt":"2027-99-99"}'])(
    'keeps the entry of the corrupt record %s, and restores it on open',
    async (storedText) => {
      services.keyValueStore.items.set(depotKey, storedText);
      const library = await startLibrary(services);
      expect(listRecentNames(library)).toEqual(['Ferry', '']);

      const { file } = await library.reopenModel(depotId, createOpenOptions());

      expect(file).toMatchObject({ displayName: 'Depot', format: 'archimate', viewCount: 3 });
    },
  );

  it('lists and opens a record of a newer schema without rewriting it', async () => {
    const record = JSON.parse(services.keyValueStore.items.get(depotKey));
    const storedText = JSON.stringify({ ...record, schemaVersion: 2, tags: ['draft'] });
    services.keyValueStore.items.set(depotKey, storedText);
    const library = await startLibrary(services);

    await library.reopenModel(depotId, createOpenOptions());
    library.setLastView(depotId, 'view-2');
    await library.loadRecent();

    expect(listRecentNames(library)).toContain('Depot');
    expect(services.keyValueStore.items.get(depotKey)).toBe(storedText);
  });

  it.each(['getAllKeys', 'getItem'])(
    'deletes no file when %s fails, and recovers on retry',
    async (method) => {
      await services.documentStore.write('models/orphan/model', 'content');
      const storageBefore = copyStorage(services);
      services.keyValueStore.failures[method] = new Error('EIO');

      const library = await startLibrary(services);
      expect(library.getRecent()).toEqual({ files: [], isComplete: false });
      expect(copyStorage(services)).toEqual(storageBefore);

      delete services.keyValueStore.failures[method];
      await library.loadRecent();
      expect(listRecentNames(library).sort()).toEqual(['Depot', 'Ferry']);
    },
  );

  it('does not take the copy of a running import for an orphan', async () => {
    let reload;
    const library = await startInterceptedLibrary(services, async (stepIndex, runCall) => {
      const result = await runCall();
      if (stepIndex === 0) {
        reload = library.loadRecent();
        await new Promise((resolve) => setTimeout(resolve, 0));
      }
      return result;
    });

    await importSource(library, createModelSource('Pier'));
    await reload;

    expect(await expectConsistentRestart(services)).toEqual(['Depot', 'Ferry', 'Pier']);
  });
});
