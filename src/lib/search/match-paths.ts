import { createRoundedRectPath } from '../diagram/path';
import type { SceneNode } from '../diagram/scene';
import { expandRect, getCenter, intersectsRect, type Rect } from '../geometry';
import { hasArea, toDisjointRects } from './disjoint-rects';

// These functions return SVG path data in diagram coordinates. A constant that ends in `_PX` is in screen pixels.

export interface MatchPaths {
  /** With the even-odd fill rule, it covers the view except for the matches. */
  readonly dimmingData: string;
  readonly outlineData: string;
}

/** Includes a shape's border in its hole, in diagram pixels. */
const HOLE_MARGIN = 1;
const OUTLINE_GAP_PX = 4;
/** Keeps the outlines of neighbors apart at a low zoom, in diagram pixels. */
const MAX_OUTLINE_GAP = 6;
const CORNER_RADIUS = 10;
/** Below this zoom, round corners and dashes are too small to see. */
export const MIN_DETAILED_OUTLINE_ZOOM = 0.25;
const MIN_MARK_SIZE_PX = 3;

/** A node that its container clips entirely is marked at the position to which Find pans. */
export function getMatchBounds(node: SceneNode): Rect {
  return hasArea(node.visibleBounds) ? node.visibleBounds : node.bounds;
}

export function getOutlineRect(bounds: Rect, zoom: number): Rect {
  return expandRect(bounds, Math.min(OUTLINE_GAP_PX / zoom, MAX_OUTLINE_GAP));
}

export function createOutlinePath(bounds: Rect, zoom: number): string {
  const outline = getOutlineRect(bounds, zoom);
  return zoom < MIN_DETAILED_OUTLINE_ZOOM
    ? createCompactRectPath(outline)
    : createRoundedRectPath(outline, CORNER_RADIUS);
}

/** Returns the paths for the matches in `region`. The matches may nest and overlap. */
export function createMatchPaths(
  matchBounds: readonly Rect[],
  sceneBounds: Rect,
  region: Rect,
  zoom: number,
): MatchPaths {
  const reach = expandRect(region, MAX_OUTLINE_GAP);
  const drawnBounds = matchBounds.filter((bounds) => intersectsRect(bounds, reach));
  const holes = toDisjointRects(drawnBounds.map((bounds) => expandRect(bounds, HOLE_MARGIN)));
  // Inset, so that the square corners of the path stay inside the round corners of the view's background.
  const dimmedArea = expandRect(sceneBounds, -MAX_OUTLINE_GAP);
  return {
    dimmingData: createCompactRectPath(dimmedArea) + holes.map(createCompactRectPath).join(''),
    outlineData: drawnBounds.map((bounds) => createOutlinePath(bounds, zoom)).join(''),
  };
}

/** Enlarges each rectangle that would be too small to see at `zoom`. */
export function getMinimapMarkRect(bounds: Rect, zoom: number): Rect {
  const minSize = MIN_MARK_SIZE_PX / zoom;
  if (bounds.width >= minSize && bounds.height >= minSize) return bounds;
  const { x, y } = getCenter(bounds);
  const width = Math.max(bounds.width, minSize);
  const height = Math.max(bounds.height, minSize);
  return { x: x - width / 2, y: y - height / 2, width, height };
}

export function createMinimapMarkPath(matchBounds: readonly Rect[], zoom: number): string {
  return matchBounds.map((bounds) => createCompactRectPath(getMinimapMarkRect(bounds, zoom))).join('');
}

/** Formats five integers instead of eight decimals, because a keystroke can draw thousands of rectangles. */
function createCompactRectPath({ x, y, width, height }: Rect): string {
  const left = Math.round(x);
  return `M${left} ${Math.round(y)}H${Math.round(x + width)}V${Math.round(y + height)}H${left}Z`;
}
