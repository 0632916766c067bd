import { describe, expect, it } from 'vitest';

import { CancelledError, createCheckpoint, forEachInBatches } from '../batching';

describe('batching', () => {
  it.each([
    [0, true],
    [60_000, false],
  ])('with a time slice of %i ms, lets a timer run: %s', async (timeSliceMs, expected) => {
    let hasTimerRun = false;
    setTimeout(() => (hasTimerRun = true), 0);
    await createCheckpoint(undefined, timeSliceMs)();
    expect(hasTimerRun).toBe(expected);
  });

  it('stops at the end of the batch in which the signal is aborted', async () => {
    const controller = new AbortController();
    const visitedItems = [];
    const work = forEachInBatches([1, 2, 3, 4], 2, createCheckpoint(controller.signal), (item) => {
      visitedItems.push(item);
      controller.abort();
    });
    await expect(work).rejects.toThrow(CancelledError);
    expect(visitedItems).toEqual([1, 2]);
  });
});
