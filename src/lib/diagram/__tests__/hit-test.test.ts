import { expect, it } from 'vitest';

import { createConnection, createNode } from '@/test/fixtures/model-builder';
import { createScene } from '@/test/fixtures/scene-builder';

import { findItemAt } from '../hit-test';

// The line runs horizontally at y 30, from x 120 to x 1000.
const source = createNode({ id: 'source-node', height: 60 });
const target = createNode({ id: 'target-node', x: 1000, height: 60 });
const line = createConnection({ id: 'line' });

function findIdAt(scene, x, y, zoom = 1) {
  return findItemAt(scene, { x, y }, zoom)?.id ?? null;
}

it('finds nothing in empty space', () => {
  expect(findIdAt(createScene([source, target], [line]), 500, 200)).toBeNull();
});

it('prefers the innermost shape', () => {
  const group = createNode({
    id: 'group',
    kind: 'group',
    width: 400,
    height: 300,
    children: [createNode({ id: 'child', x: 50, y: 50 })],
  });
  expect(findIdAt(createScene([group]), 60, 60)).toBe('child');
});

it('prefers the shape that is painted on top', () => {
  expect(
    findIdAt(createScene([createNode({ id: 'below' }), createNode({ id: 'above', width: 300 })]), 20, 20),
  ).toBe('above');
});

it('reaches a shape through a transparent one', () => {
  const frame = createNode({ id: 'frame', width: 300, height: 300, fillOpacity: 0 });
  expect(findIdAt(createScene([createNode({ id: 'below' }), frame]), 20, 20)).toBe('below');
});

it('ignores the part of a child that its parent clips', () => {
  const group = createNode({
    kind: 'group',
    width: 100,
    height: 100,
    children: [createNode({ id: 'child', x: 50 })],
  });
  expect(findIdAt(createScene([group]), 150, 20)).toBeNull();
});

it.each([0.1, 1, 8])('hits a line from 12 screen pixels away at zoom %f', (zoom) => {
  expect(findIdAt(createScene([source, target], [line]), 500, 30 + 12 / zoom, zoom)).toBe('line');
});

it('prefers a line to the container behind it', () => {
  const group = createNode({ kind: 'group', width: 1200, height: 200, children: [source, target] });
  expect(findIdAt(createScene([group], [line]), 500, 40)).toBe('line');
});

it("prefers a container's label to a line near it", () => {
  const group = createNode({
    id: 'group',
    kind: 'group',
    label: 'Sales',
    width: 1200,
    height: 200,
    children: [source, target],
  });
  expect(findIdAt(createScene([group], [line]), 600, 8, 0.3)).toBe('group');
});

it('prefers a shape to the line that ends on it', () => {
  expect(findIdAt(createScene([source, target], [line]), 118, 30)).toBe('source-node');
});

it('hits a line where it crosses a shape', () => {
  const crossed = createNode({ id: 'crossed', x: 450, height: 60 });
  expect(findIdAt(createScene([source, target, crossed], [line]), 500, 33)).toBe('line');
});

it('hits a tiny shape from beside it', () => {
  expect(findIdAt(createScene([createNode({ id: 'tiny', width: 14, height: 14 })]), 19, 7)).toBe('tiny');
});
