import { expect, it } from 'vitest';

import { createConnection, createNode } from '@/test/fixtures/model-builder';
import { createScene } from '@/test/fixtures/scene-builder';

import { buildEmphasis } from '../emphasis';

const scene = createScene(
  ['a', 'b', 'c', 'd'].map((id, index) => createNode({ id, x: index * 200 })),
  [
    createConnection({ id: 'a-b', sourceId: 'a', targetId: 'b', lineStyle: 'dashed', targetEnd: 'hollow' }),
    createConnection({ id: 'b-c', sourceId: 'b', targetId: 'c' }),
    createConnection({ id: 'c-d', sourceId: 'c', targetId: 'd' }),
  ],
);

function emphasizeItem(id) {
  return buildEmphasis(scene, scene.itemsById.get(id), 1);
}

it('thickens the incoming and outgoing lines of a shape', () => {
  expect(emphasizeItem('b').lines.map(({ strokeWidth }) => strokeWidth)).toEqual([2.5, 2.5]);
});

it('keeps a dashed line dashed and a solid line solid', () => {
  expect(emphasizeItem('b').lines.map(({ dashArray }) => dashArray)).toEqual([[6, 6], undefined]);
});

it('keeps the shape and fill of a line end', () => {
  const { data, fill } = scene.itemsById.get('a-b').primitives[1];
  expect(emphasizeItem('a-b').ends).toMatchObject([{ data, fill, strokeWidth: 2 }]);
});

it('merges lines of one style into one path', () => {
  expect(emphasizeItem('c').lines).toHaveLength(1);
});
