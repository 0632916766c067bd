import { Asset } from 'expo-asset';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { LoggiaDevice } from '@/modules/loggia-device';

import type { AssetReader, FileStore } from '../storage';

/** Writes through a staging file, so that a full disk or a killed process leaves no truncated `file`. */
function replaceFile(file: File, content: Uint8Array | string): void {
  const stagingUri = Paths.join(Paths.cache, 'staged-write');
  try {
    const stagingFile = new File(stagingUri);
    stagingFile.create({ overwrite: true });
    stagingFile.write(content);
    stagingFile.moveSync(file, { overwrite: true });
  } finally {
    const remainder = new File(stagingUri);
    if (remainder.exists) remainder.delete();
  }
}

/** `prepareRoot` runs before each write, once `root` exists. */
function createFileStore(root: Directory, prepareRoot?: () => void): FileStore {
  function findFile(path: string): File | null {
    const file = new File(root, path);
    return file.exists ? file : null;
  }

  function findDirectory(path: string): Directory | null {
    const directory = new Directory(root, path);
    return directory.exists ? directory : null;
  }

  return {
    readBytes: async (path) => findFile(path)?.bytes() ?? null,
    readText: async (path) => findFile(path)?.text() ?? null,
    exists: async (path) => (findDirectory(path) ?? findFile(path)) !== null,
    async write(path, content) {
      const file = new File(root, path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      prepareRoot?.();
      replaceFile(file, content);
    },
    remove: async (path) => (findDirectory(path) ?? findFile(path))?.delete(),
    listNames: async (path) => (findDirectory(path)?.list() ?? []).map((entry) => entry.name),
  };
}

export function createDocumentStore(): FileStore {
  const root = new Directory(Paths.document, 'store');
  return createFileStore(root, () => {
    // On Android the manifest excludes all of the app's data.
    if (Platform.OS === 'ios') LoggiaDevice.excludeFromBackup(root.uri);
  });
}

export function createCacheStore(): FileStore {
  return createFileStore(Paths.cache);
}

export const assetReader: AssetReader = {
  async readBytes(asset) {
    // In a release build this makes no request: it locates or copies the file in the app's package.
    const [{ localUri }] = await Asset.loadAsync(asset);
    if (localUri === null) throw new Error(`Asset ${asset} has no localUri after loading.`);
    return new File(localUri).bytes();
  },
};
