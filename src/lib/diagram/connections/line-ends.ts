import { expandRect, getBoundingRect, getDistance, type Point, type Rect } from '@/lib/geometry';

import { WHITE } from '../colors';
import { createCirclePath, createPolygonPath, createPolylinePath } from '../path';
import type { PathPrimitive } from '../scene';
import type { LineStyle } from './line-styles';

type EndPaint = 'filled' | 'hollow' | 'open';

interface EndShape {
  readonly paint: EndPaint;
  /** The distance back from the tip, and the offset to the left of the direction of travel. */
  readonly vertices: readonly (readonly [back: number, left: number])[];
  /** If true, the shape is the circle through the four `vertices`. */
  readonly isCircle?: boolean;
}

export interface LineEnd {
  readonly paint: EndPaint;
  readonly data: string;
  /** Includes the stroke. */
  readonly bounds: Rect;
}

function defineArrow(paint: EndPaint, length: number, width: number): EndShape {
  // prettier-ignore
  return { paint, vertices: [[length, width / 2], [0, 0], [length, -width / 2]] };
}

function defineDiamond(paint: EndPaint, length: number, width: number): EndShape {
  // prettier-ignore
  return { paint, vertices: [[0, 0], [length / 2, width / 2], [length, 0], [length / 2, -width / 2]] };
}

const END_SHAPES = {
  filledDiamond: defineDiamond('filled', 20, 12),
  hollowDiamond: defineDiamond('hollow', 20, 12),
  // The 1 px stroke brings the diameter to 7.
  disc: { ...defineDiamond('filled', 6, 6), isCircle: true },
  filledArrow: defineArrow('filled', 7, 6),
  openArrow: defineArrow('open', 7, 6),
  filledTriangle: defineArrow('filled', 10, 12),
  hollowTriangle: defineArrow('hollow', 10, 14),
  wideOpenArrow: defineArrow('open', 8, 10),
  // prettier-ignore
  halfArrow: { paint: 'open', vertices: [[9, 4], [0, 0]] },
} satisfies Record<string, EndShape>;

export type LineEndName = keyof typeof END_SHAPES;

/** `points` starts at the tip. A line without length points to the right. */
function createLineEnd(shape: EndShape, points: readonly Point[], scale: number): LineEnd {
  const tip = points[0];
  const tail = points.find(({ x, y }) => x !== tip.x || y !== tip.y) ?? { x: tip.x - 1, y: tip.y };
  const factor = scale / getDistance(tip, tail);
  const backX = (tail.x - tip.x) * factor;
  const backY = (tail.y - tip.y) * factor;
  const vertices = shape.vertices.map((vertex) => ({
    x: tip.x + vertex[0] * backX - vertex[1] * backY,
    y: tip.y + vertex[0] * backY + vertex[1] * backX,
  }));

  const { paint } = shape;
  const bounds = expandRect(getBoundingRect(vertices), 1);
  if (shape.isCircle) {
    const center = { x: (tip.x + vertices[2].x) / 2, y: (tip.y + vertices[2].y) / 2 };
    return { paint, bounds, data: createCirclePath(center, getDistance(tip, center)) };
  }
  return {
    paint,
    bounds,
    data: paint === 'open' ? createPolylinePath(vertices) : createPolygonPath(vertices),
  };
}

export function createLineEnds(style: LineStyle, points: readonly Point[], scale: number = 1): LineEnd[] {
  const ends: LineEnd[] = [];
  if (style.sourceEnd) ends.push(createLineEnd(END_SHAPES[style.sourceEnd], points, scale));
  if (style.targetEnd) ends.push(createLineEnd(END_SHAPES[style.targetEnd], [...points].reverse(), scale));
  return ends;
}

interface LineStroke {
  readonly color: string;
  readonly width: number;
  readonly dashArray?: readonly number[];
}

/** Returns the line, then its ends. Consecutive paths with equal paint share one primitive. */
export function createLinePrimitives(
  lineData: string,
  { color, width, dashArray }: LineStroke,
  ends: readonly LineEnd[],
): PathPrimitive[] {
  let line: PathPrimitive = { kind: 'path', data: lineData, stroke: color };
  if (width !== 1) line = { ...line, strokeWidth: width };
  if (dashArray) line = { ...line, dashArray };

  const primitives = [line];
  let previousPaint: EndPaint | null = width === 1 && !dashArray ? 'open' : null;
  for (const { paint, data } of ends) {
    if (paint === previousPaint) {
      const previous = primitives[primitives.length - 1];
      primitives[primitives.length - 1] = { ...previous, data: previous.data + data };
    } else if (paint === 'open') {
      primitives.push({ kind: 'path', data, stroke: color });
    } else {
      primitives.push({ kind: 'path', data, stroke: color, fill: paint === 'filled' ? color : WHITE });
    }
    previousPaint = paint;
  }
  return primitives;
}
