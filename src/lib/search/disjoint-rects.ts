import { getIntersection, type Rect } from '../geometry';

/** Returns rectangles that cover exactly the union of `rects` and do not overlap one another. */
export function toDisjointRects(rects: readonly Rect[]): Rect[] {
  const disjointRects: Rect[] = [];
  // The sweep goes from top to bottom. Only a rectangle that reaches below the sweep line can overlap a later one.
  let activeRects: Rect[] = [];
  let sweepY = -Infinity;
  for (const rect of [...rects].sort((a, b) => a.y - b.y)) {
    if (rect.y > sweepY) {
      sweepY = rect.y;
      activeRects = activeRects.filter((active) => active.y + active.height > rect.y);
    }
    const pieces = subtractRects(rect, activeRects);
    if (pieces.length > 0) activeRects.push(rect);
    for (const piece of pieces) disjointRects.push(piece);
  }
  return disjointRects;
}

/** Returns `[rect]` itself if no hole overlaps it. */
function subtractRects(rect: Rect, holes: readonly Rect[]): Rect[] {
  const left = rect.x;
  const right = left + rect.width;
  const overlappingHoles = holes.filter((hole) => hole.x + hole.width > left && hole.x < right);
  return overlappingHoles.reduce(
    (pieces, hole) => pieces.flatMap((piece) => subtractRect(piece, hole)),
    [rect],
  );
}

export function hasArea(rect: Rect): boolean {
  return rect.width > 0 && rect.height > 0;
}

/** Returns the parts of `rect` above, below, left of and right of `hole`. */
function subtractRect(rect: Rect, hole: Rect): Rect[] {
  const overlap = getIntersection(rect, hole);
  if (!hasArea(overlap)) return [rect];
  const overlapRight = overlap.x + overlap.width;
  const overlapBottom = overlap.y + overlap.height;
  return [
    { ...rect, height: overlap.y - rect.y },
    { ...rect, y: overlapBottom, height: rect.y + rect.height - overlapBottom },
    { ...overlap, x: rect.x, width: overlap.x - rect.x },
    { ...overlap, x: overlapRight, width: rect.x + rect.width - overlapRight },
  ].filter(hasArea);
}
