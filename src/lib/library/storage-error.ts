import { CancelledError } from '../batching';

export type StorageErrorReason = 'readFailed' | 'writeFailed' | 'missingCopy';

export class StorageError extends Error {
  constructor(
    readonly reason: StorageErrorReason,
    cause?: unknown,
  ) {
    super(`Cannot access the model file: reason=${reason}`, { cause });
    this.name = 'StorageError';
  }
}

/** Resolves like `operation`, and turns its failure into a `StorageError` with `reason`. */
export function mapStorageError<Result>(
  reason: StorageErrorReason,
  operation: Promise<Result>,
): Promise<Result> {
  return operation.catch((error: unknown) => {
    throw error instanceof CancelledError ? error : new StorageError(reason, error);
  });
}
