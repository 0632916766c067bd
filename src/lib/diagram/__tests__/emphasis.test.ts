import { expect, it } from 'vitest';

import { createConnection, createNode } from '@/test/fixtures/model-builder';
import { createScene } from '@/test/fixtures/scene-builder';

import { buildEmphasis } from '../emphasis';
import { getPathBounds } from '../path';

const scene = createScene(
  ['a', 'b', 'c', 'd'].map((id, index) => createNode({ id, x: index * 200 })),
  [
    createConnection({ id: 'a-b', sourceId: 'a', targetId: 'b', lineStyle: 'dashed', targetEnd: 'hollow' }),
    createConnection({ id: 'b-c', sourceId: 'b', targetId: 'c' }),
    createConnection({ id: 'c-d', sourceId: 'c', targetId: 'd', targetEnd: 'open' }),
  ],
);

function emphasizeItem(id) {
  return buildEmphasis(scene, scene.itemsById.get(id), 1);
}

it('thickens the incoming and outgoing lines of a shape', () => {
  expect(emphasizeItem('b').lines.map(({ strokeWidth }) => strokeWidth)).toEqual([2.5, 2.5]);
});

it('keeps a dashed line dashed and a solid line solid', () => {
  expect(emphasizeItem('b').lines.map(({ dashArray }) => dashArray)).toEqual([[6.4, 6.4], undefined]);
});

it('keeps a hollow end hollow', () => {
  expect(emphasizeItem('a-b').ends).toMatchObject([{ fill: scene.itemsById.get('a-b').primitives[1].fill }]);
});

it('enlarges an open arrow with its line, so that it stays open', () => {
  const [arrow] = emphasizeItem('c-d').ends;
  expect([arrow.fill, getPathBounds(arrow.data).height]).toEqual([undefined, 16]);
});

it('merges lines of one style into one path', () => {
  expect(emphasizeItem('c').lines).toHaveLength(1);
});
