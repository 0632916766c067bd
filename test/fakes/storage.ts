import { createFlatFileStore } from '../../dev/services/flat-file-store';

import type { FileStore, KeyValueStore } from '@/services/storage';

type AsyncMethod = (...args: never[]) => Promise<unknown>;

/** Adds `calls` and `failures` to `service`. A method rejects for as long as `failures` has an error for it. */
function instrumentService<Service extends Record<keyof Service, AsyncMethod>>(service: Service) {
  const calls: { method: keyof Service; args: unknown[] }[] = [];
  const failures: Partial<Record<keyof Service, Error>> = {};
  const methods = (Object.keys(service) as (keyof Service)[]).map((method) => [
    method,
    async (...args: never[]) => {
      calls.push({ method, args });
      if (failures[method]) throw failures[method];
      return service[method](...args);
    },
  ]);
  return { ...(Object.fromEntries(methods) as Service), calls, failures };
}

/** `files` holds the content by path. `store.failures.write = new Error()` makes writes fail. */
export function createFakeFileStore() {
  const files = new Map<string, Uint8Array>();
  const store = createFlatFileStore({
    get: async (path) => files.get(path),
    set: async (path, bytes) => void files.set(path, bytes),
    delete: async (paths) => paths.forEach((path) => files.delete(path)),
    getPaths: async () => [...files.keys()],
  });
  return { ...instrumentService<FileStore>(store), files };
}

/** `items` holds the values by key. `store.failures.setItem = new Error()` makes writes fail. */
export function createFakeKeyValueStore() {
  const items = new Map<string, string>();
  const store = instrumentService<KeyValueStore>({
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  });
  return { ...store, items };
}

/** `assets` holds the content by asset ID. */
export function createFakeAssetReader() {
  const assets = new Map<number, Uint8Array>();
  return {
    assets,
    async readBytes(asset: number) {
      const bytes = assets.get(asset);
      if (!bytes) throw new Error(`assetReader.assets has no entry for asset ${asset}.`);
      return bytes;
    },
  };
}
