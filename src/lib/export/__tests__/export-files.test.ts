import { expect, test } from 'vitest';

import { CancelledError } from '@/lib/batching';
import { createFakeFileStore } from '@/test/fakes/storage';

import { removeOldExports, saveExport } from '../export-files';

const BYTES = Uint8Array.of(1);
const HOUR_MS = 3_600_000;

test('removes exports older than an hour and keeps recent ones', async () => {
  const store = createFakeFileStore();
  await store.write(`exports/${Date.now() - 2 * HOUR_MS}/Old.pdf`, BYTES);
  const recentPath = await saveExport(store, 'Recent.pdf', BYTES, new AbortController().signal);
  await removeOldExports(store);
  expect([...store.files.keys()]).toEqual([recentPath]);
});

test('ignores an old export that cannot be removed', async () => {
  const store = createFakeFileStore();
  await store.write('exports/0/Old.pdf', BYTES);
  store.failures.remove = new Error('Permission denied');
  await expect(removeOldExports(store)).resolves.toBeUndefined();
});

test('leaves no file when the export is cancelled during the write', async () => {
  const store = createFakeFileStore();
  const controller = new AbortController();
  const saving = saveExport(store, 'View.pdf', BYTES, controller.signal);
  controller.abort();
  await expect(saving).rejects.toThrow(CancelledError);
  expect(store.files.size).toBe(0);
});
