import type { FileStore } from '@/services/storage';

/** File contents by their full path. */
interface FileTable {
  get(path: string): Promise<Uint8Array | undefined>;
  set(path: string, bytes: Uint8Array): Promise<void>;
  delete(paths: string[]): Promise<void>;
  getPaths(): Promise<string[]>;
}

function getDirectoryPrefix(directory: string): string {
  return directory === '' || directory.endsWith('/') ? directory : `${directory}/`;
}

/** A `FileStore` over `table`. A directory exists as long as it contains a file. */
export function createFlatFileStore(table: FileTable): FileStore {
  async function findPaths(path: string): Promise<string[]> {
    const prefix = getDirectoryPrefix(path);
    return (await table.getPaths()).filter((candidate) => candidate === path || candidate.startsWith(prefix));
  }

  return {
    readBytes: async (path) => (await table.get(path)) ?? null,
    async readText(path) {
      const bytes = await table.get(path);
      return bytes ? new TextDecoder().decode(bytes) : null;
    },
    exists: async (path) => (await findPaths(path)).length > 0,
    write: (path, content) =>
      table.set(path, typeof content === 'string' ? new TextEncoder().encode(content) : content),
    remove: async (path) => table.delete(await findPaths(path)),
    async listNames(directory) {
      const prefix = getDirectoryPrefix(directory);
      const paths = await findPaths(prefix);
      return [...new Set(paths.map((path) => path.slice(prefix.length).split('/')[0]))];
    },
  };
}
