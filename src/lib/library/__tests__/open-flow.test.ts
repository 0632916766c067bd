import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createFakeServices, createFakeSourceFile } from '@/test/fakes/services';
import {
  createModelSource,
  createPendingSource,
  listRecentNames,
  startLibrary,
} from '@/test/fixtures/library';

import { OpenFlow, PROGRESS_DELAY_MS } from '../open-flow';

let services;
let library;
let flow;
let openedNames;
let statuses;

beforeEach(async () => {
  vi.useFakeTimers();
  services = createFakeServices();
  library = await startLibrary(services);
  openedNames = [];
  statuses = [];
  flow = new OpenFlow(library, ({ model }) => openedNames.push(model.name));
  flow.subscribe(() => statuses.push(flow.getStatus()));
});

afterEach(() => vi.useRealTimers());

it('shows no progress for a file that opens at once', async () => {
  await flow.openSource(createModelSource('Ferry'), 'en');
  vi.advanceTimersByTime(PROGRESS_DELAY_MS);

  expect(openedNames).toEqual(['Ferry']);
  expect(statuses.filter(Boolean)).toEqual([]);
});

it('shows the phases of a slow file, and nothing once it is open', async () => {
  const { source, finishRead } = createPendingSource('Ferry');
  const request = flow.openSource(source, 'en');
  vi.advanceTimersByTime(PROGRESS_DELAY_MS);
  finishRead();
  await request;

  expect(statuses.filter(Boolean).map(({ phase }) => phase)).toEqual(
    expect.arrayContaining(['loading', 'views', 'indexing']),
  );
  expect(flow.getStatus()).toBeNull();
});

it('shows progress for a large file without the delay', () => {
  void flow.openSource({ ...createPendingSource('Ferry').source, sizeBytes: 13_000_000 }, 'en');

  expect(flow.getStatus()).toMatchObject({ kind: 'progress', fraction: 0 });
});

it('opens nothing and shows nothing after Cancel', async () => {
  const { source, finishRead } = createPendingSource('Ferry');
  const request = flow.openSource(source, 'en');
  flow.dismiss();
  vi.advanceTimersByTime(PROGRESS_DELAY_MS);
  finishRead();
  await request;

  expect(statuses.filter(Boolean)).toEqual([]);
  expect(openedNames).toEqual([]);
  expect(source.isReleased).toBe(true);
});

it('opens only the latest of two requests', async () => {
  const { source, finishRead } = createPendingSource('Ferry');
  const firstRequest = flow.openSource(source, 'en');
  await flow.openSource(createModelSource('Depot'), 'en');
  finishRead();
  await firstRequest;

  expect(openedNames).toEqual(['Depot']);
  expect(listRecentNames(library)).toEqual(['Depot']);
  expect(source.isReleased).toBe(true);
});

it('makes one entry when the same file is requested twice at once', async () => {
  await Promise.all([
    flow.openSource(createModelSource('Ferry'), 'en'),
    flow.openSource(createModelSource('Ferry'), 'en'),
  ]);

  expect(services.keyValueStore.items.size).toBe(1);
});

it('keeps a failure with its file name and line until it is dismissed', async () => {
  await flow.openSource(
    createFakeSourceFile(
      'cut.xml',
      '<model xmlns="http://www.opengroup.org/xsd/archimate/3.0/">\n<name>\n</model>',
    ),
    'en',
  );
  vi.advanceTimersByTime(PROGRESS_DELAY_MS);
  expect(flow.getStatus()).toMatchObject({ reason: 'malformed', line: 3, target: { fileName: 'cut.xml' } });

  flow.dismiss();
  expect(flow.getStatus()).toBeNull();
});

it('does nothing when the user cancels the picker', async () => {
  await flow.pickFile(services.filePicker, 'en');

  expect(statuses).toEqual([]);
});

it('reports a picker that fails, and can pick again', async () => {
  services.filePicker.nextFile = new Error('No activity');
  await flow.pickFile(services.filePicker, 'en');
  expect(flow.getStatus()).toMatchObject({ reason: 'readFailed' });

  services.filePicker.nextFile = createModelSource('Ferry');
  await flow.pickFile(services.filePicker, 'en');
  expect(openedNames).toEqual(['Ferry']);
});

it('shows one picker after a double tap', async () => {
  await Promise.all([flow.pickFile(services.filePicker, 'en'), flow.pickFile(services.filePicker, 'en')]);

  expect(services.filePicker.pickCount).toBe(1);
});
