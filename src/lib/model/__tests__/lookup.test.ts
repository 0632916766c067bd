import { describe, expect, it } from 'vitest';

import {
  createConnection,
  createFolder,
  createModel,
  createNode,
  createRelationship,
  createView,
} from '@/test/fixtures/model-builder';

import {
  countBrokenReferences,
  findDiagramItem,
  findFirstView,
  flattenNodes,
  getFolderPath,
  getOccurrences,
  getRelationshipsOf,
} from '../lookup';

const view = createView({
  id: 'first',
  nodes: [
    createNode({ id: 'parent', refId: 'a', children: [createNode({ id: 'child', refId: 'a' })] }),
    createNode({ id: 'note' }),
  ],
  connections: [createConnection({ id: 'line', relationshipId: 'r' })],
});

describe('lookup', () => {
  it('lists the relationships of a concept once each', () => {
    const relationships = ['ab', 'ba', 'aa', 'bb'].map((id) =>
      createRelationship({ id, sourceId: id[0], targetId: id[1] }),
    );
    expect(getRelationshipsOf(createModel({ relationships }), 'a').map(({ id }) => id)).toEqual([
      'ab',
      'ba',
      'aa',
    ]);
  });

  it('groups occurrences by view', () => {
    const model = createModel({
      views: [view, createView({ id: 'second', nodes: [createNode({ refId: 'a' })] })],
    });
    expect(getOccurrences(model, 'a')).toEqual([
      { viewId: 'first', itemIds: ['parent', 'child'] },
      { viewId: 'second', itemIds: ['node'] },
    ]);
    expect(getOccurrences(model, 'r')).toEqual([{ viewId: 'first', itemIds: ['line'] }]);
  });

  it('omits only the views root from a folder path', () => {
    const model = createModel({
      folders: [
        createFolder({ id: 'views', name: 'Views' }),
        createFolder({ id: 'sales', name: 'Sales', parentId: 'views' }),
        createFolder({ id: 'business', name: 'Business' }),
      ],
      views: [createView({ folderId: 'sales' })],
    });
    expect([getFolderPath(model, 'sales'), getFolderPath(model, 'business')]).toEqual([
      ['Sales'],
      ['Business'],
    ]);
  });

  it('flattens nodes in paint order', () => {
    expect(flattenNodes(view).map(({ id }) => id)).toEqual(['parent', 'child', 'note']);
  });

  it('finds nested nodes and connections', () => {
    expect(['child', 'line', 'gone'].map((id) => findDiagramItem(view, id)?.id)).toEqual([
      'child',
      'line',
      undefined,
    ]);
  });

  it('prefers the first view that has nodes', () => {
    const emptyView = createView({ id: 'empty' });
    expect(findFirstView(createModel({ views: [emptyView, view] }))).toBe(view);
    expect(findFirstView(createModel({ views: [emptyView] }))).toBe(emptyView);
  });

  it('counts no other warning as a broken reference', () => {
    expect(countBrokenReferences(createModel({ warnings: [{ kind: 'duplicateId', id: 'a' }] }))).toBe(0);
  });
});
