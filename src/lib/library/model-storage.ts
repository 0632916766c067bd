import type { FileStore, KeyValueStore } from '@/services/storage';

import { throwIfCancelled } from '../batching';
import { type ModelFile, parseModelFile, SCHEMA_VERSION } from './model-file';

// Each model has one record, one directory and one cache file. The record is written last and removed first,
// so an interruption leaves at most files without a record, which `removeOrphans` deletes.

const RECORD_KEY_PREFIX = 'model-file:';
const RECORD_KEY_PATTERN = new RegExp(`^${RECORD_KEY_PREFIX}[a-z0-9-]+$`);
const MODELS_DIRECTORY = 'models';
const CACHE_DIRECTORY = 'model-cache';

const getRecordKey = (id: string): string => RECORD_KEY_PREFIX + id;
const getModelDirectory = (id: string): string => `${MODELS_DIRECTORY}/${id}`;
const getCopyPath = (id: string): string => `${getModelDirectory(id)}/model`;
const getThumbnailPath = (id: string): string => `${getModelDirectory(id)}/thumbnail.json`;
const getCachePath = (id: string): string => `${CACHE_DIRECTORY}/${id}`;

export interface Stores {
  readonly documentStore: FileStore;
  readonly cacheStore: FileStore;
  readonly keyValueStore: KeyValueStore;
}

export interface StoredRecords {
  readonly files: readonly ModelFile[];
  /** False if a read failed, so that `files` can lack entries. */
  readonly isComplete: boolean;
}

/** The stored records and files. Changes run one at a time, in the order of the calls. */
export class ModelStorage {
  private queue: Promise<unknown> = Promise.resolve();

  constructor(private readonly stores: Stores) {}

  /** Never rejects. */
  readRecords(): Promise<StoredRecords> {
    return this.enqueue(async () => {
      const ids = await this.listIds();
      const results = await Promise.allSettled(ids.map((id) => this.readRecord(id)));
      const files = results.flatMap((result) => (result.status === 'fulfilled' && result.value) || []);
      return { files, isComplete: results.every(({ status }) => status === 'fulfilled') };
    }).catch(() => ({ files: [], isComplete: false }));
  }

  /** Stores `file` with its copy, or nothing if a write fails or `signal` is aborted. */
  addModel(file: ModelFile, bytes: Uint8Array, signal: AbortSignal): Promise<void> {
    return this.enqueue(async () => {
      throwIfCancelled(signal);
      try {
        await this.stores.documentStore.write(getCopyPath(file.id), bytes);
        throwIfCancelled(signal);
        await this.writeRecord(file);
        throwIfCancelled(signal);
      } catch (error) {
        await Promise.allSettled([this.deleteModel(file.id)]);
        throw error;
      }
    });
  }

  /** Leaves a record of a newer schema unchanged, because a rewrite would drop its unknown fields. */
  updateRecord(file: ModelFile): Promise<void> {
    return this.enqueueIfStored(file.id, async () => {
      if (file.schemaVersion <= SCHEMA_VERSION) await this.writeRecord(file);
    });
  }

  /** Rejects only if the record is still stored. */
  removeModel(id: string): Promise<void> {
    return this.enqueue(() => this.deleteModel(id));
  }

  /** Deletes the files that have no record. Deletes nothing if the record keys cannot be read. */
  removeOrphans(): Promise<void> {
    return this.enqueue(async () => {
      const ids = new Set(await this.listIds());
      const names = [
        ...(await this.stores.documentStore.listNames(MODELS_DIRECTORY)),
        ...(await this.stores.cacheStore.listNames(CACHE_DIRECTORY)),
      ];
      for (const name of new Set(names)) {
        if (!ids.has(name)) await this.deleteFiles(name);
      }
    });
  }

  hasCopy(id: string): Promise<boolean> {
    return this.stores.documentStore.exists(getCopyPath(id));
  }

  readCopy(id: string): Promise<Uint8Array | null> {
    return this.stores.documentStore.readBytes(getCopyPath(id));
  }

  readCache(id: string): Promise<Uint8Array | null> {
    return this.stores.cacheStore.readBytes(getCachePath(id));
  }

  writeCache(id: string, bytes: Uint8Array): Promise<void> {
    return this.enqueueIfStored(id, () => this.stores.cacheStore.write(getCachePath(id), bytes));
  }

  /** Waits for pending writes. */
  async readThumbnail(id: string): Promise<string | null> {
    await this.queue;
    return this.stores.documentStore.readText(getThumbnailPath(id));
  }

  /** Stores the result of `createText`, unless that is `null`. */
  updateThumbnail(id: string, createText: (storedText: string | null) => string | null): Promise<void> {
    return this.enqueueIfStored(id, async () => {
      const { documentStore } = this.stores;
      const text = createText(await documentStore.readText(getThumbnailPath(id)).catch(() => null));
      if (text !== null) await documentStore.write(getThumbnailPath(id), text);
    });
  }

  private async listIds(): Promise<string[]> {
    const keys = await this.stores.keyValueStore.getAllKeys();
    return keys
      .filter((key) => RECORD_KEY_PATTERN.test(key))
      .map((key) => key.slice(RECORD_KEY_PREFIX.length));
  }

  private async readRecord(id: string): Promise<ModelFile | null> {
    const storedText = await this.stores.keyValueStore.getItem(getRecordKey(id));
    return storedText === null ? null : parseModelFile(id, storedText);
  }

  private writeRecord({ id, ...record }: ModelFile): Promise<void> {
    return this.stores.keyValueStore.setItem(getRecordKey(id), JSON.stringify(record));
  }

  private async deleteModel(id: string): Promise<void> {
    await this.stores.keyValueStore.removeItem(getRecordKey(id));
    await this.deleteFiles(id);
  }

  /** Never rejects: what remains is an orphan. */
  private async deleteFiles(id: string): Promise<void> {
    await Promise.allSettled([
      this.stores.documentStore.remove(getModelDirectory(id)),
      this.stores.cacheStore.remove(getCachePath(id)),
    ]);
  }

  /** Skips `task` if the model was removed in the meantime, so that it leaves no trace of that model. */
  private enqueueIfStored(id: string, task: () => Promise<void>): Promise<void> {
    return this.enqueue(async () => {
      if (await this.readRecord(id)) await task();
    });
  }

  private enqueue<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = this.queue.then(task);
    this.queue = Promise.allSettled([result]);
    return result;
  }
}
