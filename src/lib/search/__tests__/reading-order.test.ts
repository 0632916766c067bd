import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { createNode } from '@/test/fixtures/model-builder';
import { createScene } from '@/test/fixtures/scene-builder';

import { getNodesInReadingOrder } from '../reading-order';

function listOrderedIds(nodes) {
  return getNodesInReadingOrder(createScene(nodes.map(createNode))).map((node) => node.id);
}

describe('getNodesInReadingOrder', () => {
  it('reads a slightly misaligned row from left to right', () => {
    const nodes = [
      { id: 'below', x: 0, y: 100 },
      { id: 'right', x: 400, y: 0 },
      { id: 'left', x: 0, y: 12 },
    ];
    expect(listOrderedIds(nodes)).toEqual(['left', 'right', 'below']);
  });

  it('does not merge the rows beside a tall shape', () => {
    const nodes = [
      { id: 'tall', x: 0, y: 0, height: 600 },
      { id: 'second-row', x: 200, y: 100 },
      { id: 'first-row', x: 400, y: 0 },
    ];
    expect(listOrderedIds(nodes)).toEqual(['tall', 'first-row', 'second-row']);
  });

  it('reads a container and its children before its neighbor', () => {
    const children = [createNode({ id: 'lower', y: 100 }), createNode({ id: 'upper', y: 20 })];
    const nodes = [
      { id: 'neighbor', x: 400 },
      { id: 'container', width: 300, height: 200, children },
    ];
    expect(listOrderedIds(nodes)).toEqual(['container', 'upper', 'lower', 'neighbor']);
  });

  it('lists a duplicate ID once and keeps the children of the duplicate', () => {
    const duplicate = createNode({ id: 'twin', children: [createNode({ id: 'child' })] });
    expect(listOrderedIds([{ id: 'twin', children: [duplicate] }])).toEqual(['twin', 'child']);
  });

  it('orders a jittered grid by row and column, whatever the paint order', () => {
    const indexes = [...Array(12).keys()];
    const jitters = fc.array(fc.integer({ min: -12, max: 12 }), { minLength: 12, maxLength: 12 });
    fc.assert(
      fc.property(fc.shuffledSubarray(indexes, { minLength: 12 }), jitters, (paintOrder, offsets) => {
        const nodes = paintOrder.map((index) => ({
          id: String(index),
          x: (index % 4) * 150,
          y: Math.floor(index / 4) * 80 + offsets[index],
        }));
        expect(listOrderedIds(nodes)).toEqual(indexes.map(String));
      }),
    );
  });
});
