import type { SourceFile } from '@/services/source-files';
import { createEmitter } from '@/services/subscription';

import { throwIfCancelled } from '../batching';
import { getScene } from '../diagram/build-scene';
import { deserializeModel, serializeModel } from '../formats/model-cache';
import { MAX_FILE_BYTES, ModelReadError } from '../formats/read-error';
import { readModel, type ReadOptions } from '../formats/read-model';
import type { Language } from '../language';
import { findFirstView } from '../model/lookup';
import type { Model } from '../model/model';
import { findIdenticalFile } from './find-identical-file';
import { type ModelFile, SCHEMA_VERSION, summarizeModel } from './model-file';
import { ModelStorage, type StoredRecords, type Stores } from './model-storage';
import { mapStorageError, StorageError } from './storage-error';
import { createThumbnail, parseThumbnail, type Thumbnail } from './thumbnail';

export interface OpenOptions extends ReadOptions {
  readonly signal: AbortSignal;
}

export interface OpenedModel {
  readonly file: ModelFile;
  readonly model: Model;
  /** The language in which `model` was read. */
  readonly language: Language;
  readonly isFromCache: boolean;
}

/** For derived files and for bookkeeping, whose loss must not keep a model from opening. */
function ignoreFailure(): null {
  return null;
}

/**
 * The Recent list, and the opening of its models. `importModel` and `reopenModel` reject with `ModelReadError`,
 * `StorageError` or `CancelledError`, and then leave the list and the storage unchanged.
 */
export class ModelLibrary {
  private readonly storage: ModelStorage;
  private readonly appVersion: string;
  private readonly changes = createEmitter();
  private recent: StoredRecords | null = null;

  constructor({ appVersion, ...stores }: Stores & { readonly appVersion: string }) {
    this.storage = new ModelStorage(stores);
    this.appVersion = appVersion;
  }

  readonly subscribe = this.changes.subscribe;

  /** The most recently opened file is the first. Returns `null` until `loadRecent` has resolved. */
  readonly getRecent = (): StoredRecords | null => this.recent;

  readonly loadRecent = async (): Promise<void> => {
    const { files, isComplete } = await this.storage.readRecords();
    this.setFiles(
      [...files].sort((a, b) => Date.parse(b.lastOpenedAt) - Date.parse(a.lastOpenedAt)),
      isComplete,
    );
    if (isComplete) await this.storage.removeOrphans().catch(ignoreFailure);
  };

  readonly setLastView = (fileId: string, viewId: string | null): void => {
    const file = this.findFile(fileId);
    if (!file || file.lastViewId === viewId) return;
    const updatedFile = { ...file, lastViewId: viewId };
    this.setFiles(this.getFiles().map((other) => (other === file ? updatedFile : other)));
    this.storage.updateRecord(updatedFile).catch(ignoreFailure);
  };

  /** Deletes the entry and the app's copy. If it rejects, both are unchanged. */
  readonly removeFile = async (fileId: string): Promise<void> => {
    await this.storage.removeModel(fileId);
    this.setFiles(this.getFiles().filter(({ id }) => id !== fileId));
  };

  readonly readThumbnail = (fileId: string): Promise<Thumbnail | null> =>
    this.storage.readThumbnail(fileId).then(parseThumbnail, ignoreFailure);

  /** Always releases `source`. Bytes that are already stored reuse their entry. */
  async importModel(source: SourceFile, options: OpenOptions): Promise<OpenedModel> {
    const bytes = await readSource(source).finally(() => source.release());
    const identicalFile = await findIdenticalFile(bytes, this.getFiles(), this.storage, options.signal);
    if (identicalFile) {
      const renamedFile = { ...identicalFile, fileName: source.name };
      return this.openStoredModel(renamedFile, async () => bytes, options);
    }

    const { model, ...formatFields } = await readModel(bytes, options);
    const importedAt = new Date().toISOString();
    const file: ModelFile = {
      schemaVersion: SCHEMA_VERSION,
      id: createFileId(),
      ...summarizeModel(model, source.name),
      ...formatFields,
      fileName: source.name,
      sizeBytes: bytes.length,
      importedAt,
      lastOpenedAt: importedAt,
      lastViewId: null,
    };
    await mapStorageError('writeFailed', this.storage.addModel(file, bytes, options.signal));
    return this.completeOpen({ file, model, language: options.language, isFromCache: false });
  }

  async reopenModel(fileId: string, options: OpenOptions): Promise<OpenedModel> {
    const file = this.findFile(fileId);
    // The cache is not the source of truth, so it does not stand in for a missing copy.
    const hasCopy = await mapStorageError('readFailed', this.storage.hasCopy(fileId));
    if (!file || !hasCopy) throw new StorageError('missingCopy');
    const readCopy = async (): Promise<Uint8Array> => {
      const bytes = await mapStorageError('readFailed', this.storage.readCopy(fileId));
      if (!bytes) throw new StorageError('missingCopy');
      return bytes;
    };
    return this.openStoredModel(file, readCopy, options);
  }

  /** Writes the cache that speeds up the next `reopenModel`. Never rejects. */
  async writeCache({ file, model, language, isFromCache }: OpenedModel, signal?: AbortSignal): Promise<void> {
    if (isFromCache) return;
    await serializeModel(model, this.getCacheKey(file, language), signal)
      .then((bytes) => this.storage.writeCache(file.id, bytes))
      .catch(ignoreFailure);
  }

  private async openStoredModel(
    storedFile: ModelFile,
    readBytes: () => Promise<Uint8Array>,
    options: OpenOptions,
  ): Promise<OpenedModel> {
    const { language, signal } = options;
    // Only a full read restores the fields of a corrupt record.
    const cachedModel = storedFile.format === null ? null : await this.readCache(storedFile, language);
    const { model, ...fileFields } = cachedModel
      ? { model: cachedModel }
      : await parseCopy(readBytes, options);
    throwIfCancelled(signal);

    const file: ModelFile = {
      ...storedFile,
      ...summarizeModel(model, storedFile.fileName),
      ...fileFields,
      lastOpenedAt: new Date().toISOString(),
    };
    this.storage.updateRecord(file).catch(ignoreFailure);
    return this.completeOpen({ file, model, language, isFromCache: cachedModel !== null });
  }

  private completeOpen(openedModel: OpenedModel): OpenedModel {
    const { file } = openedModel;
    this.setFiles([file, ...this.getFiles().filter(({ id }) => id !== file.id)]);
    this.updateThumbnail(openedModel).catch(ignoreFailure);
    return openedModel;
  }

  private async updateThumbnail({ file, model, isFromCache }: OpenedModel): Promise<void> {
    const view = findFirstView(model);
    if (!view?.nodes.length) return;
    // A valid cache implies that the app version and the language are those of the stored thumbnail.
    await this.storage.updateThumbnail(file.id, (storedText) =>
      isFromCache && parseThumbnail(storedText)
        ? null
        : JSON.stringify(createThumbnail(getScene(model, view))),
    );
  }

  private async readCache(file: ModelFile, language: Language): Promise<Model | null> {
    const bytes = await this.storage.readCache(file.id).catch(ignoreFailure);
    return bytes && deserializeModel(bytes, this.getCacheKey(file, language));
  }

  private getCacheKey(file: ModelFile, language: Language): string {
    return `${file.id} ${this.appVersion} ${language}`;
  }

  private getFiles(): readonly ModelFile[] {
    return this.recent?.files ?? [];
  }

  private findFile(fileId: string): ModelFile | undefined {
    return this.getFiles().find(({ id }) => id === fileId);
  }

  private setFiles(files: readonly ModelFile[], isComplete = this.recent?.isComplete ?? false): void {
    this.recent = { files, isComplete };
    this.changes.emit();
  }
}

function createFileId(): string {
  return `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
}

async function readSource(source: SourceFile): Promise<Uint8Array> {
  if (source.sizeBytes > MAX_FILE_BYTES) throw new ModelReadError('tooLarge');
  return mapStorageError('readFailed', source.readBytes());
}

async function parseCopy(
  readBytes: () => Promise<Uint8Array>,
  options: OpenOptions,
): Promise<{ model: Model } & Pick<ModelFile, 'format' | 'formatVersion' | 'sizeBytes'>> {
  const bytes = await readBytes();
  return { ...(await readModel(bytes, options)), sizeBytes: bytes.length };
}
