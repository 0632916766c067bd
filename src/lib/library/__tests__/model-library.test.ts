import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

import { MAX_FILE_BYTES } from '@/lib/formats/read-error';
import { createFakeServices, createFakeSourceFile } from '@/test/fakes/services';
import {
  copyStorage,
  createModelSource,
  createOpenOptions,
  importSource,
  listRecentNames,
  startLibrary,
  writeModelWithViews,
} from '@/test/fixtures/library';

let services;
let library;

beforeEach(async () => {
  services = createFakeServices();
  library = await startLibrary(services);
});

afterEach(() => vi.useRealTimers());

describe('importModel', () => {
  it('stores an entry that is still there after a restart', async () => {
    const source = createModelSource('Ferry');
    await importSource(library, source);

    expect((await startLibrary(services)).getRecent().files).toMatchObject([
      {
        schemaVersion: 1,
        displayName: 'Ferry',
        fileName: 'ferry.archimate',
        format: 'archimate',
        viewCount: 3,
        sizeBytes: source.sizeBytes,
        lastViewId: null,
      },
    ]);
  });

  it('reuses the entry for identical bytes, with its last view', async () => {
    const { file } = await importSource(library, createModelSource('Ferry'));
    library.setLastView(file.id, 'view-2');

    await importSource(library, createModelSource('Ferry', { name: 'renamed.archimate' }));

    expect(library.getRecent().files).toMatchObject([
      { id: file.id, lastViewId: 'view-2', fileName: 'renamed.archimate' },
    ]);
  });

  it('makes a new entry for different bytes of the same file name and size', async () => {
    await importSource(library, createModelSource('Ferry', { name: 'a.archimate' }));
    await importSource(library, createModelSource('Wharf', { name: 'a.archimate' }));

    expect(listRecentNames(library)).toEqual(['Wharf', 'Ferry']);
  });

  it('refuses a file over the limit without reading it', async () => {
    const source = createModelSource('Ferry', { sizeBytes: MAX_FILE_BYTES + 1 });

    await expect(importSource(library, source)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(source).toMatchObject({ readCount: 0, isReleased: true });
  });

  it.each([
    ['unsupported', () => createFakeSourceFile('page.archimate', '<html></html>')],
    ['malformed', () => createFakeSourceFile('cut.archimate', writeModelWithViews('Cut').slice(0, -30))],
    ['readFailed', () => createModelSource('Gone', { readBytes: () => Promise.reject(new Error('EIO')) })],
  ])('releases the source and changes nothing after the error %s', async (reason, createSource) => {
    await importSource(library, createModelSource('Ferry'));
    const storageBefore = copyStorage(services);
    const source = createSource();

    await expect(importSource(library, source)).rejects.toMatchObject({ reason });
    expect(source.isReleased).toBe(true);
    expect(listRecentNames(library)).toEqual(['Ferry']);
    expect(copyStorage(services)).toEqual(storageBefore);
  });
});

describe('reopenModel', () => {
  it('moves the entry to the start of the list, also after a restart', async () => {
    vi.useFakeTimers({ toFake: ['Date'], now: 1000 });
    const { file } = await importSource(library, createModelSource('Ferry'));
    vi.setSystemTime(2000);
    await importSource(library, createModelSource('Depot'));
    vi.setSystemTime(3000);

    await library.reopenModel(file.id, createOpenOptions());
    await library.readThumbnail(file.id);

    expect(listRecentNames(library)).toEqual(['Ferry', 'Depot']);
    expect(listRecentNames(await startLibrary(services))).toEqual(['Ferry', 'Depot']);
  });

  it('reports a missing copy although a cache exists', async () => {
    const { file } = await importSource(library, createModelSource('Ferry'));
    services.documentStore.files.clear();

    await expect(library.reopenModel(file.id, createOpenOptions())).rejects.toMatchObject({
      reason: 'missingCopy',
    });
  });

  it('opens the model although the storage is full', async () => {
    const { file } = await importSource(library, createModelSource('Ferry'));
    services.keyValueStore.failures.setItem = new Error('ENOSPC');

    expect((await library.reopenModel(file.id, createOpenOptions())).model.name).toBe('Ferry');
  });

  it('changes nothing when it is cancelled', async () => {
    const { file } = await importSource(library, createModelSource('Ferry'));
    await importSource(library, createModelSource('Depot'));
    const storageBefore = copyStorage(services);

    await expect(
      library.reopenModel(file.id, createOpenOptions({ signal: AbortSignal.abort() })),
    ).rejects.toMatchObject({ name: 'CancelledError' });
    expect(listRecentNames(library)).toEqual(['Depot', 'Ferry']);
    expect(copyStorage(services)).toEqual(storageBefore);
  });
});

describe('the reopen cache', () => {
  it('gives the same model without reading the copy', async () => {
    const { file, model } = await importSource(library, createModelSource('Ferry'));
    services.documentStore.failures.readBytes = new Error('EIO');

    expect((await library.reopenModel(file.id, createOpenOptions())).model).toEqual(model);
  });

  it.each([
    ['missing', () => services.cacheStore.files.clear(), 'en'],
    ['corrupt', () => services.cacheStore.files.forEach((bytes) => bytes.fill(7, 40, 50)), 'en'],
    ['from another app version', () => (services.appVersion = '1.1.0'), 'en'],
    ['from another language', () => {}, 'de'],
  ])('is rebuilt when it is %s', async (_, invalidateCache, language) => {
    const { file, model } = await importSource(library, createModelSource('Ferry'));
    invalidateCache();
    const restartedLibrary = await startLibrary(services);
    const options = createOpenOptions({ language });

    const firstOpen = await restartedLibrary.reopenModel(file.id, options);
    await restartedLibrary.writeCache(firstOpen);
    const secondOpen = await restartedLibrary.reopenModel(file.id, options);

    expect(firstOpen).toMatchObject({ model, isFromCache: false });
    expect(secondOpen.isFromCache).toBe(true);
  });

  it('is not written for a model that has been removed', async () => {
    const openedModel = await library.importModel(createModelSource('Ferry'), createOpenOptions());
    await library.removeFile(openedModel.file.id);

    await library.writeCache(openedModel);

    expect(services.cacheStore.files.size).toBe(0);
  });
});

describe('thumbnails', () => {
  it('shows the first view', async () => {
    const { file } = await importSource(library, createModelSource('Ferry'));

    expect(JSON.stringify(await library.readThumbnail(file.id))).toContain('Zone 1');
  });

  it('rebuilds a corrupt thumbnail at the next open', async () => {
    const { file } = await importSource(library, createModelSource('Ferry'));
    await services.documentStore.write(`models/${file.id}/thumbnail.json`, '{"bounds":');
    expect(await library.readThumbnail(file.id)).toBeNull();

    await library.reopenModel(file.id, createOpenOptions());

    expect(await library.readThumbnail(file.id)).not.toBeNull();
  });
});

describe('removeFile', () => {
  it('deletes the record, the copy, the thumbnail and the cache of that model only', async () => {
    await importSource(library, createModelSource('Ferry'));
    const storageBefore = copyStorage(services);
    const { file } = await importSource(library, createModelSource('Depot'));

    await library.removeFile(file.id);

    expect(listRecentNames(library)).toEqual(['Ferry']);
    expect(copyStorage(services)).toEqual(storageBefore);
  });

  it('is not undone by a last view that is recorded during the removal', async () => {
    const { file } = await importSource(library, createModelSource('Ferry'));

    const removal = library.removeFile(file.id);
    library.setLastView(file.id, 'view-2');
    await removal;
    await library.loadRecent();

    expect(listRecentNames(library)).toEqual([]);
  });
});
