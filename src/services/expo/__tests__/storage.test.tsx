import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';

import { deviceState, LoggiaDevice, resetDeviceState } from '@/test/fakes/loggia-device';
import { createFakeFileStore } from '@/test/fakes/storage';

import { assetReader, createCacheStore, createDocumentStore } from '../storage';
import { describeOnIos, resetFileSystem } from './platform-utils';

jest.mock('@/modules/loggia-device', () => jest.requireActual('@/test/fakes/loggia-device'));

beforeEach(() => {
  resetFileSystem();
  resetDeviceState();
});

describe.each([
  ['document store', createDocumentStore],
  ['cache store', createCacheStore],
  ['fake store', createFakeFileStore],
])('%s', (_, createStore) => {
  test('creates missing directories and reads the bytes back', async () => {
    const store = createStore();
    await store.write('models/a/model', Uint8Array.of(0, 255));
    expect([...(await store.readBytes('models/a/model'))]).toEqual([0, 255]);
  });

  test('replaces the text of an existing file', async () => {
    const store = createStore();
    await store.write('notes/a', 'a longer first text');
    await store.write('notes/a', 'Модель');
    expect(await store.readText('notes/a')).toBe('Модель');
  });

  test('treats a missing path as empty', async () => {
    const store = createStore();
    await store.remove('missing');
    expect(await store.readBytes('missing')).toBeNull();
    expect(await store.readText('missing')).toBeNull();
    expect(await store.exists('missing')).toBe(false);
    expect(await store.listNames('missing')).toEqual([]);
  });

  test('lists direct children under their unencoded names', async () => {
    const store = createStore();
    await store.write('models/50% #1?.xml', '');
    await store.write('models/nested/file', '');
    expect((await store.listNames('models')).sort()).toEqual(['50% #1?.xml', 'nested']);
  });

  test('removes a directory and keeps a sibling with the same prefix', async () => {
    const store = createStore();
    await store.write('models/a/file', '');
    await store.write('models/ab', '');
    await store.remove('models/a');
    expect(await store.exists('models/a')).toBe(false);
    expect(await store.exists('models/ab')).toBe(true);
  });
});

test('a failed write keeps the previous content and leaves no staging file', async () => {
  const store = createDocumentStore();
  await store.write('record', 'previous');
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(store.write('record', 'next')).rejects.toThrow('No space left');

  expect(await store.readText('record')).toBe('previous');
  expect(Paths.cache.list()).toEqual([]);
});

describeOnIos('backup exclusion', () => {
  test('covers the directory of a written document', async () => {
    await createDocumentStore().write('model', 'content');
    expect(new File(deviceState.excludedUris[0], 'model').exists).toBe(true);
  });

  test('stores nothing if it fails', async () => {
    const store = createDocumentStore();
    jest.spyOn(LoggiaDevice, 'excludeFromBackup').mockImplementationOnce(() => {
      throw new Error('Attribute not set');
    });
    await expect(store.write('model', 'content')).rejects.toThrow('Attribute not set');
    expect(await store.exists('model')).toBe(false);
  });
});

test('an asset is read from its local file', async () => {
  const file = new File(Paths.cache, 'sample.archimate');
  file.write(Uint8Array.of(7));
  jest.spyOn(Asset, 'loadAsync').mockResolvedValueOnce([{ localUri: file.uri }]);
  expect([...(await assetReader.readBytes(1))]).toEqual([7]);
});
