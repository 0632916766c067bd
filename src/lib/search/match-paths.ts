import { createRoundedRectPath } from '../diagram/path';
import type { SceneNode } from '../diagram/scene';
import { expandRect, intersectsRect, type Rect } from '../geometry';
import { memoizeByIdentity } from '../memoize';
import { hasArea, toDisjointRects } from './disjoint-rects';

// Paths are SVG path data in diagram coordinates. Only a constant that ends in `_PX` is in screen pixels.

interface MatchPaths {
  /** With the even-odd fill rule, it covers the view except for the matches. */
  readonly dimmingData: string;
  readonly outlineData: string;
  /** False if the outlines are too small or too many for round corners and dashes. */
  readonly isDetailed: boolean;
}

const OUTLINE_GAP_PX = 4;
/** Keeps the outlines of neighbors apart at a low zoom. */
const MAX_OUTLINE_GAP = 6;
const CORNER_RADIUS = 10;
const MIN_DETAILED_ZOOM = 0.25;
const MAX_DETAILED_COUNT = 250;

/** A node that its container clips entirely is marked at the position to which Find pans. */
export function getMatchBounds(node: SceneNode): Rect {
  return hasArea(node.visibleBounds) ? node.visibleBounds : node.bounds;
}

export function getOutlineRect(bounds: Rect, zoom: number): Rect {
  return expandRect(bounds, Math.min(OUTLINE_GAP_PX / zoom, MAX_OUTLINE_GAP));
}

export function createOutlinePath(bounds: Rect, zoom: number): string {
  return createRoundedRectPath(getOutlineRect(bounds, zoom), CORNER_RADIUS);
}

/** Returns the paths for the matches in `region`. The matches may nest and overlap. */
export function createMatchPaths(
  matchBounds: readonly Rect[],
  sceneBounds: Rect,
  region: Rect,
  zoom: number,
): MatchPaths {
  const paddedRegion = expandRect(region, MAX_OUTLINE_GAP);
  const drawnBounds = matchBounds.filter((bounds) => intersectsRect(bounds, paddedRegion));
  const isDetailed = zoom >= MIN_DETAILED_ZOOM && drawnBounds.length <= MAX_DETAILED_COUNT;
  // Inset, so that the square corners of the path stay inside the round corners of the view's background.
  const dimmedArea = expandRect(sceneBounds, -MAX_OUTLINE_GAP);
  return {
    dimmingData: createRectsPath([dimmedArea].concat(toDisjointRects(drawnBounds))),
    outlineData: isDetailed
      ? drawnBounds.map((bounds) => createOutlinePath(bounds, zoom)).join('')
      : createRectsPath(drawnBounds),
    isDetailed,
  };
}

export function createRectsPath(rects: readonly Rect[]): string {
  return rects.map((rect) => getRectSubpath(rect).data).join('');
}

/** Cached and in whole pixels, because a keystroke can put the same 2,000 rectangles into three paths. */
const getRectSubpath = memoizeByIdentity(({ x, y, width, height }: Rect) => {
  const left = Math.round(x);
  return { data: `M${left} ${Math.round(y)}H${Math.round(x + width)}V${Math.round(y + height)}H${left}Z` };
});
