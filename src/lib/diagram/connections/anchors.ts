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

/** A reference point this close to the center of the other end counts as no bendpoint. */
const CENTER_TOLERANCE = 2;
/** The distance of the 45° point of a rounded corner from the edge, per unit of radius. */
const DIAGONAL_INSET = 1 - Math.SQRT1_2;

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

function getCircleAnchor(bounds: Rect, reference: Point): Point {
  const center = getPixelCenter(bounds);
  const angle = Math.atan2((reference.y - center.y) * bounds.width, (reference.x - center.x) * bounds.height);
  return {
    x: center.x + Math.trunc((Math.cos(angle) * bounds.width) / 2),
    y: center.y + Math.trunc((Math.sin(angle) * bounds.height) / 2),
  };
}

/** Returns how far a rounded corner lies inside a side of `length`, at `offset` along that side. */
function getCornerInset(offset: number, length: number, radiusAlong: number, radiusAcross: number): number {
  const depth = radiusAlong - Math.min(offset, length - offset);
  if (depth <= 0) return 0;
  return radiusAcross * (1 - Math.sqrt(1 - (depth / radiusAlong) ** 2));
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

  const insetX = isWithinY
    ? getCornerInset(reference.y - y, height, cornerRadius.height, cornerRadius.width)
    : cornerRadius.width * DIAGONAL_INSET;
  const insetY = isWithinX
    ? getCornerInset(reference.x - x, width, cornerRadius.width, cornerRadius.height)
    : cornerRadius.height * DIAGONAL_INSET;
  return {
    x: isWithinX ? reference.x : Math.round(reference.x < x ? x + insetX : x + width - insetX),
    y: isWithinY ? reference.y : Math.round(reference.y < y ? y + insetY : y + height - insetY),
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
