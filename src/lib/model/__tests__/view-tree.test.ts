import { describe, expect, it } from 'vitest';

import { createFolder, createModel, createView } from '@/test/fixtures/model-builder';

import { buildViewTree, listViewsInBrowserOrder } from '../view-tree';

const folders = [
  createFolder({ id: 'root', name: 'Views' }),
  createFolder({ id: 'sales', name: 'Sales', parentId: 'root' }),
  createFolder({ id: 'empty', name: 'Empty', parentId: 'root' }),
];
const views = [
  createView({ id: 'ten', name: 'Step 10', folderId: 'root' }),
  createView({ id: 'two', name: 'step 2', folderId: 'root' }),
  createView({ id: 'zone', name: 'Zone', folderId: 'sales' }),
];

describe('view tree', () => {
  it('omits the views root and folders without views', () => {
    expect(buildViewTree(createModel({ folders, views }), 'en')).toMatchObject({
      viewCount: 3,
      folders: [{ name: 'Sales', viewCount: 1 }],
    });
  });

  it('shows a top-level folder that lacks some views', () => {
    const tree = buildViewTree(
      createModel({ folders, views: [...views, createView({ id: 'loose' })] }),
      'en',
    );
    expect(tree).toMatchObject({ folders: [{ name: 'Views', viewCount: 3 }], views: [{ id: 'loose' }] });
  });

  it('lists folders before views, and numbers in numeric order', () => {
    expect(listViewsInBrowserOrder(createModel({ folders, views }), 'en').map(({ id }) => id)).toEqual([
      'zone',
      'two',
      'ten',
    ]);
  });
});
