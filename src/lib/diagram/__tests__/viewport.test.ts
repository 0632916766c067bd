import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { containsRect, getCenter, intersectsRect } from '../../geometry';
import {
  centerItem,
  fitViewport,
  isSameViewport,
  keepVisible,
  panViewport,
  toDiagramPoint,
  toScreenRect,
  zoomViewport,
} from '../viewport';

const size = { width: 400, height: 800 };
const frame = { size, visibleRect: { x: 0, y: 100, width: 400, height: 300 } };
const origin = { x: 0, y: 0, zoom: 1 };
const anyViewport = fc.record({
  x: fc.integer({ min: -5000, max: 5000 }),
  y: fc.integer({ min: -5000, max: 5000 }),
  zoom: fc.integer({ min: 10, max: 800 }).map((percent) => percent / 100),
});

function createItem(overrides = {}) {
  return {
    kind: 'node',
    fontSize: 12,
    bounds: { x: 900, y: 900, width: 120, height: 55 },
    labelBounds: null,
    ...overrides,
  };
}

describe('fitViewport', () => {
  it('shows the whole view inside the visible rectangle', () => {
    const bounds = { x: -50, y: 20, width: 900, height: 2000 };
    expect(containsRect(frame.visibleRect, toScreenRect(bounds, fitViewport(bounds, frame), size))).toBe(
      true,
    );
  });

  it('does not enlarge beyond 150%', () => {
    expect(fitViewport({ x: 0, y: 0, width: 50, height: 50 }, frame).zoom).toBe(1.5);
  });

  it('goes below 10% for a view that needs it', () => {
    expect(fitViewport({ x: 0, y: 0, width: 38_400, height: 50 }, frame).zoom).toBeCloseTo(0.01);
  });
});

describe('zoomViewport', () => {
  it('keeps the diagram point under the focal point', () => {
    fc.assert(
      fc.property(anyViewport, fc.integer({ min: 1, max: 2000 }), (viewport, percent) => {
        const focalPoint = { x: 37, y: 612 };
        const expected = toDiagramPoint(focalPoint, viewport, size);
        const actual = toDiagramPoint(
          focalPoint,
          zoomViewport(viewport, percent / 100, focalPoint, size),
          size,
        );
        expect(Math.hypot(actual.x - expected.x, actual.y - expected.y)).toBeLessThan(1e-6);
      }),
    );
  });

  it.each([
    [0.01, 0.1],
    [20, 8],
  ])('limits a zoom of %f to %f', (zoom, expected) => {
    expect(zoomViewport(origin, zoom, { x: 0, y: 0 }, size).zoom).toBe(expected);
  });

  it('does not jump to 10% from a fit below it', () => {
    expect(zoomViewport({ ...origin, zoom: 0.04 }, 0.03, { x: 0, y: 0 }, size).zoom).toBe(0.04);
  });
});

describe('panViewport', () => {
  const bounds = { x: -500, y: -500, width: 1000, height: 1000 };

  it('moves the diagram with the finger', () => {
    expect(panViewport({ ...origin, zoom: 2 }, { x: 40, y: -20 }, bounds, frame)).toEqual({
      x: -20,
      y: 10,
      zoom: 2,
    });
  });

  it('never moves the view out of the visible rectangle', () => {
    fc.assert(
      fc.property(anyViewport, fc.integer(), fc.integer(), ({ zoom }, x, y) => {
        const viewport = panViewport({ x: 0, y: 150 / zoom, zoom }, { x, y }, bounds, frame);
        expect(intersectsRect(toScreenRect(bounds, viewport, size), frame.visibleRect)).toBe(true);
      }),
    );
  });
});

describe('centerItem', () => {
  it('centers the item in the visible rectangle', () => {
    const item = createItem();
    expect(getCenter(toScreenRect(item.bounds, centerItem(item, origin, frame), size))).toEqual({
      x: 200,
      y: 250,
    });
  });

  it('zooms in until the text is readable', () => {
    expect(centerItem(createItem(), { ...origin, zoom: 0.2 }, frame).zoom * 12).toBeCloseTo(13);
  });

  it('keeps a zoom at which the text is readable', () => {
    expect(centerItem(createItem(), { ...origin, zoom: 2 }, frame).zoom).toBe(2);
  });

  it('zooms out until the item fits', () => {
    const item = createItem();
    const viewport = centerItem(item, { ...origin, zoom: 8 }, frame);
    expect(containsRect(frame.visibleRect, toScreenRect(item.bounds, viewport, size))).toBe(true);
  });

  it('shows the label of an item that is larger than the screen', () => {
    const labelBounds = { x: 4, y: 4, width: 80, height: 14 };
    const item = createItem({ bounds: { x: 0, y: 0, width: 3000, height: 2000 }, labelBounds });
    const viewport = centerItem(item, { ...origin, zoom: 0.1 }, frame);
    expect(containsRect(frame.visibleRect, toScreenRect(labelBounds, viewport, size))).toBe(true);
  });

  it('changes nothing when applied again', () => {
    fc.assert(
      fc.property(
        anyViewport,
        fc.integer({ min: 1, max: 60 }),
        fc.integer({ min: 5, max: 3000 }),
        (viewport, fontSize, width) => {
          const item = createItem({ fontSize, bounds: { x: 0, y: 0, width, height: 55 } });
          const centered = centerItem(item, viewport, frame);
          expect(isSameViewport(centerItem(item, centered, frame), centered)).toBe(true);
        },
      ),
    );
  });
});

describe('keepVisible', () => {
  it('does not move for a visible item', () => {
    expect(keepVisible({ x: 0, y: -200, width: 120, height: 55 }, origin, frame)).toEqual(origin);
  });

  it('pans just far enough to uncover an item', () => {
    expect(keepVisible({ x: 0, y: 100, width: 120, height: 55 }, origin, frame)).toEqual({
      x: 0,
      y: 163,
      zoom: 1,
    });
  });

  it('does not move for an item that covers the visible rectangle', () => {
    expect(keepVisible({ x: -900, y: -900, width: 2000, height: 2000 }, origin, frame)).toEqual(origin);
  });
});
