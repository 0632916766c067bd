import { expect, it } from 'vitest';

import { createNode } from '@/test/fixtures/model-builder';
import { createGridScene, createScene } from '@/test/fixtures/scene-builder';

import { buildOverview } from '../overview';

it('draws 2,000 shapes of one color as boxes, text bars and lines', () => {
  expect(buildOverview(createGridScene(2000))).toHaveLength(3);
});

it('paints a shape above the larger one that it lies on', () => {
  const scene = createScene([
    createNode({ id: 'first', x: 900, fillColor: '#ff0000' }),
    createNode({ id: 'backdrop', width: 600, height: 400, fillColor: '#0000ff' }),
    createNode({ id: 'second', x: 20, y: 20, fillColor: '#ff0000' }),
  ]);
  expect(buildOverview(scene).map(({ fill }) => fill)).toEqual(['#0000ff', '#ff0000']);
});

it('widens only the outlines of the boxes at a low zoom', () => {
  const strokeWidths = buildOverview(createGridScene(4), 0.1).map(({ strokeWidth }) => strokeWidth);
  expect(strokeWidths).toEqual([4, undefined, undefined]);
});
