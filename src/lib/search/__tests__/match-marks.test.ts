import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { containsPoint } from '@/lib/geometry';

import { layoutBadges, MAX_BADGE_COUNT } from '../match-badges';
import { createMatchPaths } from '../match-paths';

const SCENE_BOUNDS = { x: -20, y: -20, width: 4000, height: 4000 };

function createGrid(count) {
  return Array.from({ length: count }, (_, index) => ({
    x: (index % 10) * 200,
    y: Math.floor(index / 10) * 100,
    width: 120,
    height: 55,
  }));
}

function parseRects(data) {
  return [...data.matchAll(/M(\S+) (\S+?)H(\S+?)V(\S+?)H/g)].map((match) => {
    const [x, y, right, bottom] = match.slice(1).map(Number);
    return { x, y, width: right - x, height: bottom - y };
  });
}

describe('createMatchPaths', () => {
  it('dims exactly the points outside all matches, however they nest and overlap', () => {
    const offset = fc.integer({ min: 0, max: 8 });
    const length = fc.integer({ min: 1, max: 8 });
    const rects = fc.array(fc.record({ x: offset, y: offset, width: length, height: length }), {
      maxLength: 8,
    });
    const points = [...Array(256).keys()].map((index) => ({ x: (index % 16) + 0.5, y: (index >> 4) + 0.5 }));
    fc.assert(
      fc.property(rects, (matchBounds) => {
        const subpaths = parseRects(createMatchPaths(matchBounds, SCENE_BOUNDS, SCENE_BOUNDS, 1).dimmingData);
        const isDimmed = (point) => subpaths.filter((rect) => containsPoint(rect, point)).length % 2 === 1;
        const isOutside = (point) => !matchBounds.some((rect) => containsPoint(rect, point));
        expect(points.map(isDimmed)).toEqual(points.map(isOutside));
      }),
    );
  });

  it.each([0.1, 1])('outlines each match in the region at zoom %d', (zoom) => {
    const region = { x: 0, y: 0, width: 350, height: 60 };
    const { outlineData } = createMatchPaths(createGrid(100), SCENE_BOUNDS, region, zoom);
    expect(outlineData.match(/M/g)).toHaveLength(2);
  });
});

describe('layoutBadges', () => {
  const frame = { region: SCENE_BOUNDS, visibleRect: SCENE_BOUNDS, zoom: 1 };

  it('numbers at most 50 matches, the current one among them', () => {
    const { currentBadge, otherBadges } = layoutBadges(createGrid(300), 299, frame);
    expect(currentBadge.ordinal).toBe(300);
    expect(otherBadges).toHaveLength(MAX_BADGE_COUNT - 1);
  });

  it('prefers visible matches to those in the margin of the region', () => {
    const visibleRect = { x: -20, y: 980, width: 350, height: 100 };
    const { otherBadges } = layoutBadges(createGrid(300), 0, { ...frame, visibleRect });
    expect(otherBadges.slice(0, 2).map((badge) => badge.ordinal)).toEqual([101, 102]);
  });

  it('keeps the size of a badge at every zoom', () => {
    const heights = [0.1, 1, 8].map(
      (zoom) => layoutBadges(createGrid(1), 0, { ...frame, zoom }).currentBadge.height,
    );
    expect(new Set(heights).size).toBe(1);
  });

  it('moves the badge of a large match into view', () => {
    const visibleRect = { x: 1000, y: 0, width: 400, height: 400 };
    const { currentBadge } = layoutBadges([{ x: 0, y: 100, width: 3000, height: 200 }], 0, {
      ...frame,
      visibleRect,
    });
    expect(containsPoint(visibleRect, currentBadge)).toBe(true);
  });

  it('numbers a child in the corner of a matching container', () => {
    const matchBounds = [
      { x: 100, y: 100, width: 400, height: 300 },
      { x: 105, y: 105, width: 120, height: 55 },
    ];
    expect(layoutBadges(matchBounds, 0, frame).otherBadges).toHaveLength(1);
  });

  it('never overlaps two badges', () => {
    fc.assert(
      fc.property(fc.double({ min: 0.02, max: 1, noNaN: true }), fc.nat(119), (zoom, currentIndex) => {
        const { currentBadge, otherBadges } = layoutBadges(createGrid(120), currentIndex, { ...frame, zoom });
        const badges = [currentBadge, ...otherBadges];
        const overlaps = (a, b) => a !== b && Math.hypot(a.x - b.x, a.y - b.y) < (a.height + b.height) / 2;
        expect(badges.filter((a) => badges.some((b) => overlaps(a, b)))).toEqual([]);
      }),
    );
  });
});
