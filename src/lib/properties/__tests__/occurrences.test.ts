import { describe, expect, it } from 'vitest';

import { createConnection, createModel } from '@/test/fixtures/model-builder';
import { orderModel } from '@/test/fixtures/order-model';

import { findLinkedItemId, listSelectableIds } from '../occurrences';

const overview = orderModel.views.get('overview');
const detail = orderModel.views.get('detail');

describe('listSelectableIds', () => {
  it('lists every occurrence on the view', () => {
    expect(listSelectableIds(orderModel, detail, 'packing')).toEqual(['packing-1', 'packing-2']);
  });

  it('replaces a hidden connection by its nested target', () => {
    expect(listSelectableIds(orderModel, overview, 'composition')).toEqual(['wrapping-node']);
  });

  it('replaces a hidden connection by its nested source', () => {
    const connection = createConnection({
      relationshipId: 'composition',
      sourceId: 'wrapping-node',
      targetId: 'packing-node',
    });
    const view = { ...overview, connections: [connection] };
    const model = { ...orderModel, views: createModel({ views: [view] }).views };
    expect(listSelectableIds(model, view, 'composition')).toEqual(['wrapping-node']);
  });
});

describe('findLinkedItemId', () => {
  it('prefers the occurrence that is connected to the selected one', () => {
    const link = { relationshipId: 'serving', selectedItemId: 'packing-2' };
    expect(findLinkedItemId(orderModel, detail, 'stock', link)).toBe('stock-2');
  });

  it('prefers the connection of the selected occurrence', () => {
    const link = { relationshipId: 'serving', selectedItemId: 'packing-2' };
    expect(findLinkedItemId(orderModel, detail, 'serving', link)).toBe('serving-2');
  });

  it('returns the first occurrence if the relationship is not drawn', () => {
    const link = { relationshipId: 'flow', selectedItemId: 'shipping-1' };
    expect(findLinkedItemId(orderModel, detail, 'packing', link)).toBe('packing-1');
  });

  it('returns undefined for a concept that is not on the view', () => {
    const link = { relationshipId: 'serving', selectedItemId: 'packing-node' };
    expect(findLinkedItemId(orderModel, overview, 'stock', link)).toBeUndefined();
  });
});
