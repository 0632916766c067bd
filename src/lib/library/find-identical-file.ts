import { type Checkpoint, createCheckpoint } from '../batching';
import type { ModelFile } from './model-file';
import type { ModelStorage } from './model-storage';

const BATCH_BYTES = 256 * 1024;

/** Returns the entry of `files` whose stored copy equals `bytes`. Reads only copies that can have that size. */
export async function findIdenticalFile(
  bytes: Uint8Array,
  files: readonly ModelFile[],
  storage: ModelStorage,
  signal: AbortSignal,
): Promise<ModelFile | undefined> {
  const checkpoint = createCheckpoint(signal);
  // A corrupt record has the size 0.
  for (const file of files.filter(({ sizeBytes }) => sizeBytes === bytes.length || sizeBytes === 0)) {
    const copy = await storage.readCopy(file.id).catch(() => null);
    if (copy && (await areBytesEqual(copy, bytes, checkpoint))) return file;
  }
  return undefined;
}

async function areBytesEqual(a: Uint8Array, b: Uint8Array, checkpoint: Checkpoint): Promise<boolean> {
  if (a.length !== b.length) return false;
  for (let start = 0; start < a.length; start += BATCH_BYTES) {
    const end = Math.min(start + BATCH_BYTES, a.length);
    for (let index = start; index < end; index++) {
      if (a[index] !== b[index]) return false;
    }
    await checkpoint();
  }
  return true;
}
