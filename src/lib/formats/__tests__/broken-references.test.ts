import { describe, expect, it } from 'vitest';

import {
  writeNativeConnection,
  writeNativeItem,
  writeNativeModel,
  writeNativeNode,
  writeNativeView,
  writeTag,
} from '@/test/fixtures/native-file';

import { readFileModel } from './read-fixture';

const readItems = (...items) =>
  readFileModel(
    writeNativeModel({}, writeTag('folder', {}, writeNativeItem('Goal', { id: 'goal' }), ...items)),
  );
const writeFlow = (id, target) => writeNativeItem('FlowRelationship', { id, source: 'goal', target });
const writeLine = (id, target, attributes = {}) =>
  writeNativeConnection({ id, source: 'note', target, ...attributes });
const writeNoteView = (...lines) =>
  writeNativeView({ id: 'view' }, writeNativeNode('Note', { id: 'note' }, ...lines));
const listSkipped = (model) => model.warnings.map(({ itemId, missingId }) => `${itemId} lacks ${missingId}`);

describe('broken references', () => {
  it('skips a relationship with a missing end and keeps the others', async () => {
    const model = await readItems(writeFlow('broken', 'gone'), writeFlow('intact', 'goal'));
    expect([...model.relationships.keys()]).toEqual(['intact']);
    expect(model.warnings).toEqual([
      {
        kind: 'brokenReference',
        itemKind: 'relationship',
        itemId: 'broken',
        missingId: 'gone',
        viewId: null,
      },
    ]);
  });

  it('removes what depends on a broken relationship, and counts it once', async () => {
    const model = await readItems(
      writeFlow('second', 'first'),
      writeFlow('first', 'gone'),
      writeNoteView(
        writeLine('plain', 'line'),
        writeLine('line', 'note', { archimateRelationship: 'second' }),
      ),
    );
    expect(listSkipped(model)).toEqual(['first lacks gone']);
    expect(model.relationships.size).toBe(0);
    expect(model.views.get('view').connections).toEqual([]);
  });

  it('removes a long chain of relationships', async () => {
    const chain = Array.from({ length: 20_000 }, (_, index) => writeFlow(`r${index}`, `r${index + 1}`));
    expect((await readItems(chain.join(''))).relationships.size).toBe(0);
  });

  it('keeps the position of the children of skipped nodes', async () => {
    const child = writeNativeNode('Note', { id: 'child', x: 1, y: 2 });
    const inner = writeNativeNode(
      'DiagramModelReference',
      { id: 'inner', model: 'gone', x: 10, y: 20 },
      child,
    );
    const outer = writeNativeNode('DiagramObject', { id: 'outer', x: 100, y: 200 }, inner);
    const model = await readItems(writeNativeView({ id: 'view' }, outer));
    expect(model.views.get('view').nodes).toMatchObject([{ id: 'child', x: 111, y: 222 }]);
    expect(model.warnings).toMatchObject([{ itemId: 'outer', viewId: 'view' }, { itemId: 'inner' }]);
  });

  it('keeps connections that refer to each other', async () => {
    const model = await readItems(writeNoteView(writeLine('first', 'second'), writeLine('second', 'first')));
    expect(model.views.get('view').connections).toHaveLength(2);
  });

  it('keeps the first item with an ID in a view', async () => {
    const model = await readItems(
      writeNoteView(writeNativeNode('Group', { id: 'note' }), writeLine('note', 'note')),
    );
    expect(model.views.get('view')).toMatchObject({
      nodes: [{ kind: 'note', children: [] }],
      connections: [],
    });
    expect(model.warnings).toEqual([{ kind: 'duplicateId', id: 'note' }]);
  });
});
