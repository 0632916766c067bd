import {
  expandRect,
  getBoundingRect,
  getDistance,
  interpolatePoint,
  intersectsRect,
  type Point,
  type Rect,
} from '@/lib/geometry';

import { createArcCommand, formatPoint } from '../path';
import type { Arc, LinePiece } from './line-pieces';

/** An arc that meets the cutout is halved until its chord is this short, and then cut like a straight piece. */
const MAX_CHORD_LENGTH = 2;

/** Returns the distance from the middle of the chord to the middle of the arc. */
function getArcHeight(chordLength: number, { radius }: Arc): number {
  return radius - Math.sqrt(Math.max(0, radius ** 2 - (chordLength / 2) ** 2));
}

function cutStraightPiece(piece: LinePiece, cutout: Rect): LinePiece[] {
  const { start, end } = piece;
  // The fractions of the piece at which it meets the four edge lines of the cutout.
  const left = (cutout.x - start.x) / (end.x - start.x);
  const right = (cutout.x + cutout.width - start.x) / (end.x - start.x);
  const top = (cutout.y - start.y) / (end.y - start.y);
  const bottom = (cutout.y + cutout.height - start.y) / (end.y - start.y);
  const entry = Math.max(0, Math.min(left, right), Math.min(top, bottom));
  const exit = Math.min(1, Math.max(left, right), Math.max(top, bottom));
  if (!(entry < exit)) return [piece];

  const pieces: LinePiece[] = [];
  if (entry > 0) pieces.push({ start, end: interpolatePoint(start, end, entry) });
  if (exit < 1) pieces.push({ start: interpolatePoint(start, end, exit), end });
  return pieces;
}

/** Returns the parts of `piece` outside `cutout`. */
function cutPiece(piece: LinePiece, cutout: Rect): LinePiece[] {
  const { start, end, arc } = piece;
  if (!arc) return cutStraightPiece(piece, cutout);
  const chordLength = getDistance(start, end);
  const height = getArcHeight(chordLength, arc);
  if (!intersectsRect(expandRect(getBoundingRect([start, end]), height), cutout)) return [piece];
  if (chordLength <= MAX_CHORD_LENGTH || chordLength > 2 * arc.radius + 1) {
    return cutStraightPiece(piece, cutout);
  }

  const scale = (arc.isClockwise ? height : -height) / chordLength;
  const middle = {
    x: (start.x + end.x) / 2 + (end.y - start.y) * scale,
    y: (start.y + end.y) / 2 - (end.x - start.x) * scale,
  };
  return [...cutPiece({ start, end: middle, arc }, cutout), ...cutPiece({ start: middle, end, arc }, cutout)];
}

/** Returns the path data of `pieces` without the parts inside `cutout`. It is never empty. */
export function createLineData(origin: Point, pieces: readonly LinePiece[], cutout: Rect | null): string {
  const visiblePieces = cutout ? pieces.flatMap((piece) => cutPiece(piece, cutout)) : pieces;
  let data = '';
  let position: Point | null = null;
  for (const { start, end, arc } of visiblePieces) {
    if (start !== position) data += `M${formatPoint(start.x, start.y)}`;
    data +=
      (arc ? createArcCommand(arc.radius, arc.radius, arc.isClockwise) : 'L') + formatPoint(end.x, end.y);
    position = end;
  }
  return data === '' ? `M${formatPoint(origin.x, origin.y)}` : data;
}
