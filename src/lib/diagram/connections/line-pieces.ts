import { getDistance, interpolatePoint, type Point } from '@/lib/geometry';

import { createArcCommand } from '../path';
import { JUMP_RADIUS, type JumpDistances } from './crossings';

export interface Arc {
  readonly radius: number;
  readonly isClockwise: boolean;
  /** The path command without its end point. */
  readonly command: string;
}

/** A straight piece of a line, or a circular arc of at most 180°. */
export interface LinePiece {
  readonly start: Point;
  readonly end: Point;
  readonly arc?: Arc;
}

interface RoundedBend {
  readonly arc: Arc;
  /** The distance from the bend to each end of its arc. */
  readonly tangentLength: number;
}

/** The greatest distance from a bend to the center of its arc. */
const MAX_BEND_CENTER_DISTANCE = 14;
const MIN_TANGENT_LENGTH = 0.5;
const CLOCKWISE_JUMP = createArc(JUMP_RADIUS, true);
const COUNTERCLOCKWISE_JUMP = createArc(JUMP_RADIUS, false);

function createArc(radius: number, isClockwise: boolean): Arc {
  return { radius, isClockwise, command: createArcCommand(radius, radius, isClockwise) };
}

/** Returns `null` for a bend too flat or too small to round. */
function roundBend(previous: Point, bend: Point, next: Point): RoundedBend | null {
  const incomingLength = getDistance(previous, bend);
  const outgoingLength = getDistance(bend, next);
  const cross = (bend.x - previous.x) * (next.y - bend.y) - (bend.y - previous.y) * (next.x - bend.x);
  const dot = (bend.x - previous.x) * (next.x - bend.x) + (bend.y - previous.y) * (next.y - bend.y);
  const halfAngle = Math.atan2(Math.abs(cross), -dot) / 2;
  const centerDistance = Math.min(MAX_BEND_CENTER_DISTANCE, incomingLength / 2, outgoingLength / 2);
  const tangentLength = centerDistance * Math.cos(halfAngle);
  if (tangentLength < MIN_TANGENT_LENGTH) return null;
  return { tangentLength, arc: createArc(centerDistance * Math.sin(halfAngle), cross > 0) };
}

/** Returns the first and last distance of each group of jumps that overlap, within `min` to `max`. */
function groupJumps(
  distances: readonly number[],
  min: number,
  max: number,
): { first: number; last: number }[] {
  const groups: { first: number; last: number }[] = [];
  for (const distance of Float64Array.from(distances).sort()) {
    if (distance - JUMP_RADIUS < min || distance + JUMP_RADIUS > max) continue;
    const group = groups[groups.length - 1];
    if (group && distance - group.last < 2 * JUMP_RADIUS) group.last = distance;
    else groups.push({ first: distance, last: distance });
  }
  return groups;
}

/** Returns the pieces of the line through `points`, with rounded bends and a semicircle at each jump. */
export function createLinePieces(points: readonly Point[], jumps: JumpDistances): LinePiece[] {
  const pieces: LinePiece[] = [];
  let position = points[0];
  function extendTo(end: Point, arc?: Arc): void {
    if (end.x === position.x && end.y === position.y) return;
    pieces.push({ start: position, end, arc });
    position = end;
  }

  function addJumps(start: Point, end: Point, distances: readonly number[], maxDistance: number): void {
    const length = getDistance(start, end);
    const directionX = (end.x - start.x) / length;
    const directionY = (end.y - start.y) / length;
    // A jump bulges to the right of the upward direction, whichever way the line runs.
    const arc = directionY > 0 ? CLOCKWISE_JUMP : COUNTERCLOCKWISE_JUMP;
    const height = arc.isClockwise ? JUMP_RADIUS : -JUMP_RADIUS;
    const getPoint = (along: number, across: number): Point => ({
      x: start.x + directionX * along + directionY * across,
      y: start.y + directionY * along - directionX * across,
    });
    for (const { first, last } of groupJumps(distances, getDistance(start, position), maxDistance)) {
      extendTo(getPoint(first - JUMP_RADIUS, 0));
      if (last > first) {
        extendTo(getPoint(first, height), arc);
        extendTo(getPoint(last, height));
      }
      extendTo(getPoint(last + JUMP_RADIUS, 0), arc);
    }
  }

  for (let index = 0; index < points.length - 1; index++) {
    const start = points[index];
    const end = points[index + 1];
    const next: Point | undefined = points[index + 2];
    const bend = next ? roundBend(start, end, next) : null;
    const length = getDistance(start, end);
    const straightLength = length - (bend?.tangentLength ?? 0);
    const distances = jumps[index];
    if (distances) addJumps(start, end, distances, straightLength);
    if (bend) {
      extendTo(interpolatePoint(start, end, straightLength / length));
      extendTo(interpolatePoint(end, next, bend.tangentLength / getDistance(end, next)), bend.arc);
    } else {
      extendTo(end);
    }
  }
  return pieces;
}

/** Removes the points that repeat their predecessor or lie on a horizontal or vertical run. */
export function simplifyPolyline(points: readonly Point[]): readonly Point[] {
  if (points.length === 2) return points;
  const result = [points[0]];
  for (let index = 1; index < points.length - 1; index++) {
    const previous = result[result.length - 1];
    const { x, y } = points[index];
    const next = points[index + 1];
    const isOnRow = y === previous.y && y === next.y && (x - previous.x) * (next.x - x) >= 0;
    const isOnColumn = x === previous.x && x === next.x && (y - previous.y) * (next.y - y) >= 0;
    const isRepeated = (x === previous.x && y === previous.y) || (x === next.x && y === next.y);
    if (!isOnRow && !isOnColumn && !isRepeated) result.push(points[index]);
  }
  result.push(points[points.length - 1]);
  return result;
}
