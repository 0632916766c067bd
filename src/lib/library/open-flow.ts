import type { FilePicker, SourceFile } from '@/services/source-files';
import { createEmitter } from '@/services/subscription';

import { ModelReadError, type ReadErrorReason } from '../formats/read-error';
import type { ReadProgress } from '../formats/read-model';
import type { Language } from '../language';
import type { ModelFile } from './model-file';
import type { ModelLibrary, OpenedModel, OpenOptions } from './model-library';
import { StorageError, type StorageErrorReason } from './storage-error';

/** A file that opens within this time shows no progress. */
export const PROGRESS_DELAY_MS = 250;
/** From this size on, opening is never instant, so progress shows without the delay. */
const LARGE_FILE_BYTES = 4 * 1024 * 1024;

export interface OpenTarget {
  readonly fileName: string;
  /** 0 if it is unknown. */
  readonly sizeBytes: number;
  /** The entry, if the file is opened from Recent. */
  readonly recentFile?: ModelFile;
}

export interface OpenProgress {
  readonly kind: 'progress';
  readonly target: OpenTarget;
  readonly phase: ReadProgress['phase'] | 'loading';
  readonly fraction: number;
}

export interface OpenFailure {
  readonly kind: 'failure';
  readonly target: OpenTarget;
  readonly reason: ReadErrorReason | StorageErrorReason | 'unexpected';
  readonly line: number | null;
}

/** What the open flow shows over the current screen. */
export type OpenStatus = OpenProgress | OpenFailure | null;

/** Opens one model at a time. A new request cancels the running one. No method rejects. */
export class OpenFlow {
  private readonly changes = createEmitter();
  private status: OpenStatus = null;
  private abortController: AbortController | null = null;
  private isPicking = false;

  constructor(
    private readonly library: ModelLibrary,
    private readonly onOpened: (openedModel: OpenedModel) => void,
  ) {}

  readonly subscribe = this.changes.subscribe;

  readonly getStatus = (): OpenStatus => this.status;

  /** Cancels the running request, or clears the failure. */
  readonly dismiss = (): void => {
    this.abortController?.abort();
    this.setStatus(null);
  };

  async pickFile(filePicker: FilePicker, language: Language): Promise<void> {
    // The system picker rejects a second request while it is on screen.
    if (this.isPicking) return;
    this.isPicking = true;
    const source = await filePicker.pickFile().catch((error: unknown) => {
      this.dismiss();
      this.setStatus(createFailure({ fileName: '', sizeBytes: 0 }, new StorageError('readFailed', error)));
      return null;
    });
    this.isPicking = false;
    if (source) await this.openSource(source, language);
  }

  openSource(source: SourceFile, language: Language): Promise<void> {
    const target = { fileName: source.name, sizeBytes: source.sizeBytes };
    return this.runRequest(target, language, (options) => this.library.importModel(source, options));
  }

  openRecent(file: ModelFile, language: Language): Promise<void> {
    const target = { fileName: file.fileName, sizeBytes: file.sizeBytes, recentFile: file };
    return this.runRequest(target, language, (options) => this.library.reopenModel(file.id, options));
  }

  private async runRequest(
    target: OpenTarget,
    language: Language,
    openModel: (options: OpenOptions) => Promise<OpenedModel>,
  ): Promise<void> {
    this.abortController?.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const reportStatus = (status: OpenStatus): void => {
      if (!signal.aborted) this.setStatus(status);
    };

    let progress: OpenProgress = { kind: 'progress', target, phase: 'loading', fraction: 0 };
    const showsAtOnce = this.status?.kind === 'progress' || target.sizeBytes >= LARGE_FILE_BYTES;
    reportStatus(showsAtOnce ? progress : null);
    const progressTimer = setTimeout(() => reportStatus(progress), PROGRESS_DELAY_MS);
    const onProgress = (readProgress: ReadProgress): void => {
      progress = { ...progress, ...readProgress };
      if (this.status !== null) reportStatus(progress);
    };

    try {
      const openedModel = await openModel({ language, signal, onProgress });
      if (!signal.aborted) this.onOpened(openedModel);
      reportStatus(null);
    } catch (error) {
      reportStatus(createFailure(target, error));
    } finally {
      clearTimeout(progressTimer);
    }
  }

  private setStatus(status: OpenStatus): void {
    this.status = status;
    this.changes.emit();
  }
}

function createFailure(target: OpenTarget, error: unknown): OpenFailure {
  if (error instanceof ModelReadError)
    return { kind: 'failure', target, reason: error.reason, line: error.line };
  const reason = error instanceof StorageError ? error.reason : 'unexpected';
  return { kind: 'failure', target, reason, line: null };
}
