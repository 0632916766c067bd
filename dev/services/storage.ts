import { Asset } from 'expo-asset';
import { createStore, delMany, get, keys, set } from 'idb-keyval';

import type { AssetReader, FileStore, KeyValueStore } from '@/services/storage';

import { createFlatFileStore } from './flat-file-store';

export function createFileStore(databaseName: string): FileStore {
  const store = createStore(databaseName, 'files');
  return createFlatFileStore({
    get: (path) => get<Uint8Array>(path, store),
    set: (path, bytes) => set(path, bytes, store),
    delete: (paths) => delMany(paths, store),
    getPaths: () => keys<string>(store),
  });
}

export const keyValueStore: KeyValueStore = {
  getItem: async (key) => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async (key) => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

export const assetReader: AssetReader = {
  async readBytes(asset) {
    const response = await fetch(Asset.fromModule(asset).uri);
    if (!response.ok) throw new Error(`The request for ${response.url} returned status ${response.status}.`);
    return new Uint8Array(await response.arrayBuffer());
  },
};
