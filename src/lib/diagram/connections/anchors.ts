import type { Point, Rect, Size } from '@/lib/geometry';

/** The outline to which a connection end attaches, in absolute coordinates. */
export interface AnchorShape {
  readonly bounds: Rect;
  /** 0 × 0 for square corners. */
  readonly cornerRadius: Size;
  readonly isCircle: boolean;
  /** The only anchor of the shape. A connection has one: its middle point. */
  readonly fixedAnchor?: Point;
}

export const NO_CORNER_RADIUS: Size = { width: 0, height: 0 };

/** A reference point this close to the center of the other end counts as no bendpoint. */
const CENTER_TOLERANCE = 2;

/** Rounds down, but keeps a whole number that a rounding error has made slightly smaller. */
export function floorToPixel(value: number): number {
  return Math.floor(value + 1e-9);
}

/** The center in whole pixels, from which Archi measures bendpoints. */
export function getPixelCenter({ x, y, width, height }: Rect): Point {
  return { x: x + Math.floor(width / 2), y: y + Math.floor(height / 2) };
}

export function getPixelMidpoint(a: Point, b: Point): Point {
  return { x: Math.trunc((a.x + b.x) / 2), y: Math.trunc((a.y + b.y) / 2) };
}

/** Returns the middle of the overlap of `a` and `b` on each axis, or of the gap between them. */
function getOverlapCenter(a: Rect, b: Rect): Point {
  return getPixelMidpoint(
    { x: Math.max(a.x, b.x), y: Math.max(a.y, b.y) },
    { x: Math.min(a.x + a.width, b.x + b.width), y: Math.min(a.y + a.height, b.y + b.height) },
  );
}

function getCircleAnchor({ x, y, width, height }: Rect, reference: Point): Point {
  // Archi measures from the circle that includes the pixels above and to the left of the bounds.
  const box = { x: x - 1, y: y - 1, width: width + 1, height: height + 1 };
  const center = getPixelCenter(box);
  const angle = Math.atan2((reference.y - center.y) * box.width, (reference.x - center.x) * box.height);
  return {
    x: center.x + Math.trunc((Math.cos(angle) * box.width) / 2),
    y: center.y + Math.trunc((Math.sin(angle) * box.height) / 2),
  };
}

/** Returns the sine of the angle at which a line meets a corner arc, at `offset` along a side of `length`. */
function getCornerSine(offset: number, length: number, radius: number): number {
  const cornerDistance = Math.min(offset, length - offset);
  return cornerDistance >= Math.floor(radius) ? 1 : Math.sin(Math.acos((radius - cornerDistance) / radius));
}

/** Returns the distance in whole pixels from the edge to the point of a corner arc with the given `sine`. */
function getCornerInset(radius: number, sine: number): number {
  return Math.floor(radius) - floorToPixel(radius * sine);
}

function getOrthogonalAnchor({ bounds, cornerRadius }: AnchorShape, reference: Point): Point {
  const { x, y, width, height } = bounds;
  const isWithinX = reference.x >= x && reference.x < x + width;
  const isWithinY = reference.y >= y && reference.y < y + height;
  if (isWithinX && isWithinY) {
    const center = getPixelCenter(bounds);
    return {
      x: reference.x === center.x ? center.x : reference.x < center.x ? x : x + width,
      y: reference.y === center.y ? center.y : reference.y < center.y ? y : y + height,
    };
  }

  const insetX = getCornerInset(
    cornerRadius.width,
    isWithinY ? getCornerSine(reference.y - y, height, cornerRadius.height) : Math.SQRT1_2,
  );
  const insetY = getCornerInset(
    cornerRadius.height,
    isWithinX ? getCornerSine(reference.x - x, width, cornerRadius.width) : Math.SQRT1_2,
  );
  return {
    x: isWithinX ? reference.x : reference.x < x ? x + insetX : x + width - insetX,
    y: isWithinY ? reference.y : reference.y < y ? y + insetY : y + height - insetY,
  };
}

/** Returns the point where a connection meets `shape`. `bendpoint` is the one adjacent to this end. */
export function getAnchor(shape: AnchorShape, otherShape: AnchorShape, bendpoint?: Point): Point {
  if (shape.fixedAnchor) return shape.fixedAnchor;
  const otherCenter = getPixelCenter(otherShape.bounds);
  const reference = bendpoint ?? otherCenter;
  if (shape.isCircle) return getCircleAnchor(shape.bounds, reference);

  const isAtOtherCenter =
    Math.abs(reference.x - otherCenter.x) <= CENTER_TOLERANCE &&
    Math.abs(reference.y - otherCenter.y) <= CENTER_TOLERANCE;
  return getOrthogonalAnchor(
    shape,
    isAtOtherCenter ? getOverlapCenter(shape.bounds, otherShape.bounds) : reference,
  );
}
