import { useEffect, useEffectEvent, useState } from 'react';

import { CancelledError, type Checkpoint, createCheckpoint } from '@/lib/batching';
import type { Model } from '@/lib/model/model';
import { buildModelIndex, type ModelIndex } from '@/lib/search/model-index';
import { type ModelQuery, type ResultGroup, searchModel } from '@/lib/search/search-model';

export interface CompletedSearch {
  /** It lags behind the field while a newer search runs. */
  readonly query: ModelQuery;
  readonly groups: readonly ResultGroup[];
}

/** Gives the first view time to appear before the index is built. */
const INDEXING_DELAY_MS = 300;
/** Half a frame, so that a keystroke or the end of a gesture is handled in the next one. */
const TIME_SLICE_MS = 8;

/**
 * Indexes `model` and searches it for `query`, both in the background. Returns the latest completed search, or
 * `null` before the first, and passes each one to `onComplete`.
 */
export function useModelSearch(
  model: Model,
  query: ModelQuery,
  onComplete: (search: CompletedSearch) => void,
): CompletedSearch | null {
  const [index, setIndex] = useState<ModelIndex | null>(null);
  const [search, setSearch] = useState<CompletedSearch | null>(null);
  const completeSearch = useEffectEvent((completedSearch: CompletedSearch) => {
    setSearch(completedSearch);
    onComplete(completedSearch);
  });

  useEffect(
    () => startTask((checkpoint) => buildModelIndex(model, checkpoint), setIndex, INDEXING_DELAY_MS),
    [model],
  );
  useEffect(() => {
    if (!index) return;
    return startTask(
      (checkpoint) => searchModel(index, query, checkpoint),
      (groups) => completeSearch({ query, groups }),
    );
  }, [index, query]);

  return search;
}

/** Runs `task` after the current render has been committed. Returns a function that cancels it. */
function startTask<Result>(
  task: (checkpoint: Checkpoint) => Promise<Result>,
  onResult: (result: Result) => void,
  delayMs = 0,
): () => void {
  const controller = new AbortController();
  const timeout = setTimeout(async () => {
    try {
      const result = await task(createCheckpoint(controller.signal, TIME_SLICE_MS));
      if (!controller.signal.aborted) onResult(result);
    } catch (error) {
      if (!(error instanceof CancelledError)) throw error;
    }
  }, delayMs);

  return () => {
    clearTimeout(timeout);
    controller.abort();
  };
}
