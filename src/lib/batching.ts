const TIME_SLICE_MS = 40;

export class CancelledError extends Error {
  constructor() {
    super('The operation was cancelled through its AbortSignal.');
    this.name = 'CancelledError';
  }
}

/** React Native's `AbortSignal` has no `throwIfAborted`. */
export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new CancelledError();
}

/** Throws `CancelledError` if the signal is aborted, and yields to the event loop if the time slice has elapsed. */
export type Checkpoint = () => Promise<void>;

/** Long work on the JavaScript thread awaits the returned function after each batch. */
export function createCheckpoint(signal?: AbortSignal, timeSliceMs = TIME_SLICE_MS): Checkpoint {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= timeSliceMs) {
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
    throwIfCancelled(signal);
  };
}

/** Calls `visitItem` for each of `items`, and awaits `checkpoint` after every `batchSize` items. */
export async function forEachInBatches<Item>(
  items: Iterable<Item>,
  batchSize: number,
  checkpoint: Checkpoint,
  visitItem: (item: Item) => void,
): Promise<void> {
  let itemCount = 0;
  for (const item of items) {
    visitItem(item);
    if (++itemCount % batchSize === 0) await checkpoint();
  }
}
