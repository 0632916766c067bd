import { expect, it } from 'vitest';

import { createGridScene } from '@/test/fixtures/scene-builder';

import { countPrimitiveElements } from '../../export/svg-elements';
import { getCenter } from '../../geometry';
import { planDetail, planOverview } from '../raster-plan';
import { toScreenRect } from '../viewport';

const PHONE_SIZE = { width: 390, height: 844 };
const largeScene = createGridScene(2000);

function planAtCenter(scene, zoom, size = PHONE_SIZE, pixelRatio = 3) {
  return planDetail(scene, { ...getCenter(scene.bounds), zoom }, size, pixelRatio);
}

it.each([0.04, 0.1, 0.2, 0.3, 0.45, 0.5, 1, 8])(
  'stays within the element budget on 2,000 shapes at zoom %f',
  (zoom) => {
    const items = planAtCenter(largeScene, zoom).items ?? [];
    expect(items.reduce((sum, item) => sum + countPrimitiveElements(item.primitives), 0)).toBeLessThanOrEqual(
      1300,
    );
  },
);

it('draws a small view in full detail at the lowest zoom', () => {
  expect(planAtCenter(createGridScene(50), 0.1).items).toHaveLength(99);
});

it('uses low detail when too many shapes are too small to read', () => {
  expect(planAtCenter(largeScene, 0.05).items).toBeNull();
});

it('keeps full detail beyond the budget while the text is legible', () => {
  expect(planAtCenter(largeScene, 0.5, { width: 2560, height: 1440 }, 1).items.length).toBeGreaterThan(1300);
});

it('caps the bitmap of a tablet at the highest zoom', () => {
  const { region, zoom } = planAtCenter(largeScene, 8, { width: 1366, height: 1024 }, 2);
  expect(region.width * region.height * (zoom * 2) ** 2).toBeLessThan(8_100_000);
});

it('puts the bitmap at a whole screen pixel', () => {
  const scene = createGridScene(4);
  const viewport = { x: 100.37, y: 80.91, zoom: 0.73 };
  const { x, y } = toScreenRect(planDetail(scene, viewport, PHONE_SIZE, 3).region, viewport, PHONE_SIZE);
  expect(Math.abs(x - Math.round(x)) + Math.abs(y - Math.round(y))).toBeLessThan(1e-6);
});

it('caps the overview bitmap of a large view', () => {
  const { region, zoom } = planOverview(largeScene, 3);
  expect(region.width * zoom * 3).toBeCloseTo(1600);
});
