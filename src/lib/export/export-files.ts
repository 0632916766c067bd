import { throwIfCancelled } from '@/lib/batching';
import type { FileStore } from '@/services/storage';

const EXPORT_DIRECTORY = 'exports';
/** A share target or Android's print service reads the file after the system dialog has closed. */
const RETENTION_MS = 60 * 60 * 1000;

/** Writes `bytes` into a new directory named after the current time, and resolves to the file's path. */
export async function saveExport(
  store: FileStore,
  fileName: string,
  bytes: Uint8Array,
  signal: AbortSignal,
): Promise<string> {
  throwIfCancelled(signal);
  const directory = `${EXPORT_DIRECTORY}/${Date.now()}`;
  const path = `${directory}/${fileName}`;
  try {
    await store.write(path, bytes);
    throwIfCancelled(signal);
    return path;
  } catch (error) {
    await store.remove(directory);
    throw error;
  }
}

/** Never rejects: a file that cannot be removed now is removed by a later call or by the system. */
export async function removeOldExports(store: FileStore): Promise<void> {
  const names = await store.listNames(EXPORT_DIRECTORY).catch(() => []);
  const oldNames = names.filter((name) => !(Math.abs(Date.now() - Number(name)) < RETENTION_MS));
  await Promise.allSettled(oldNames.map((name) => store.remove(`${EXPORT_DIRECTORY}/${name}`)));
}
