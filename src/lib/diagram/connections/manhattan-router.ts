import type { Point, Rect } from '@/lib/geometry';

import { getAnchor, getPixelMidpoint } from './anchors';
import type { Router } from './router';

type Axis = 'x' | 'y';

/** An anchor with the normal that points out of the nearest side of its shape. */
interface RouteEnd {
  readonly anchor: Point;
  readonly axis: Axis;
  readonly sign: 1 | -1;
}

const OTHER_AXIS = { x: 'y', y: 'x' } as const;
const STUB_LENGTH = 10;
const LANE_SPACING = 2;
/** Bounds the search for a free lane, which is otherwise quadratic in the number of connections. */
const MAX_LANE_SHIFT = 200;

function createRouteEnd(anchor: Point, { x, y, width, height }: Rect): RouteEnd {
  const left = Math.abs(anchor.x - x);
  const right = Math.abs(anchor.x - x - width);
  const top = Math.abs(anchor.y - y);
  const bottom = Math.abs(anchor.y - y - height);
  return Math.min(top, bottom) <= Math.min(left, right)
    ? { anchor, axis: 'y', sign: bottom <= top ? 1 : -1 }
    : { anchor, axis: 'x', sign: right < left ? 1 : -1 };
}

function isFacing({ anchor, axis, sign }: RouteEnd, other: RouteEnd): boolean {
  return (other.anchor[axis] - anchor[axis]) * sign >= 0;
}

function getStubCoordinate({ anchor, axis, sign }: RouteEnd): number {
  return anchor[axis] + sign * STUB_LENGTH;
}

/** Returns the constant coordinate of each inner segment. The axes alternate, starting with `source.axis`. */
function planLanes(source: RouteEnd, target: RouteEnd): number[] {
  const middle = getPixelMidpoint(source.anchor, target.anchor);
  const isSourceFacing = isFacing(source, target);
  const isTargetFacing = isFacing(target, source);

  if (source.axis !== target.axis) {
    if (isSourceFacing && isTargetFacing) return [];
    return [
      isSourceFacing ? middle[source.axis] : getStubCoordinate(source),
      isTargetFacing ? middle[target.axis] : getStubCoordinate(target),
    ];
  }
  if (source.sign === target.sign) return [getStubCoordinate(isSourceFacing ? source : target)];
  if (isSourceFacing) return [middle[source.axis]];
  return [getStubCoordinate(source), middle[OTHER_AXIS[source.axis]], getStubCoordinate(target)];
}

/** Returns the free lane nearest to `lane`. `previous` and `next` are the far ends of the adjoining segments. */
function reserveLane(reservedLanes: Set<number>, lane: number, previous: number, next: number): number {
  if (lane <= 0) return lane;
  let min = Math.min(previous, next);
  let max = Math.max(previous, next);
  if (min > lane) [min, max] = [2 * lane - min, min];
  else if (max < lane) [min, max] = [max, 2 * lane - max];

  const origin = lane - (lane % LANE_SPACING);
  const maxShift = Math.min(origin, MAX_LANE_SHIFT);
  for (let shift = 0; Math.abs(shift) < maxShift; shift = shift > 0 ? -shift : LANE_SPACING - shift) {
    const candidate = origin + shift;
    if (!reservedLanes.has(candidate)) {
      reservedLanes.add(candidate);
      return candidate;
    }
    if (candidate <= min) return candidate + LANE_SPACING;
    if (candidate >= max) return candidate - LANE_SPACING;
  }
  return origin;
}

/** Routes with horizontal and vertical segments. Each inner segment takes a row or column of its own. */
export function createManhattanRouter(): Router {
  const reservedLanes = { x: new Set<number>(), y: new Set<number>() };

  return (_connection, sourceShape, targetShape) => {
    const source = createRouteEnd(getAnchor(sourceShape, targetShape), sourceShape.bounds);
    const target = createRouteEnd(getAnchor(targetShape, sourceShape), targetShape.bounds);
    const lanes = planLanes(source, target);
    const lastLane = target.anchor[OTHER_AXIS[target.axis]];
    const followingLanes = [...lanes, lastLane, target.anchor[target.axis]];

    const points = [source.anchor];
    let corner = source.anchor;
    let axis = source.axis;
    lanes.forEach((lane, index) => {
      const reservedLane = reserveLane(reservedLanes[axis], lane, corner[axis], followingLanes[index + 2]);
      corner = { ...corner, [axis]: reservedLane };
      points.push(corner);
      axis = OTHER_AXIS[axis];
    });
    return [...points, { ...corner, [axis]: lastLane }, target.anchor];
  };
}
