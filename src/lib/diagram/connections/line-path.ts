import { getDistance, interpolatePoint, type Point, type Rect } from '@/lib/geometry';

import { formatPoint } from '../path';
import type { Arc, LinePiece } from './line-pieces';

/** An arc near the cutout is halved this many times, and each part is then cut like a straight piece. */
const ARC_HALVING_COUNT = 3;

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

/** A quick, conservative test. No point of a piece is farther from the box of its ends than half its chord. */
function isNearCutout({ start, end, arc }: LinePiece, cutout: Rect): boolean {
  const margin = arc ? getDistance(start, end) / 2 : 0;
  return (
    Math.max(start.x, end.x) + margin > cutout.x &&
    Math.min(start.x, end.x) - margin < cutout.x + cutout.width &&
    Math.max(start.y, end.y) + margin > cutout.y &&
    Math.min(start.y, end.y) - margin < cutout.y + cutout.height
  );
}

function halveArc({ start, end }: LinePiece, arc: Arc): LinePiece[] {
  const chordLength = getDistance(start, end);
  const height = arc.radius - Math.sqrt(Math.max(0, arc.radius ** 2 - (chordLength / 2) ** 2));
  const scale = (arc.isClockwise ? height : -height) / chordLength;
  const middle = {
    x: (start.x + end.x) / 2 + (end.y - start.y) * scale,
    y: (start.y + end.y) / 2 - (end.x - start.x) * scale,
  };
  return [
    { start, end: middle, arc },
    { start: middle, end, arc },
  ];
}

/** Returns the parts of `pieces` outside `cutout`. */
function cutPieces(pieces: readonly LinePiece[], cutout: Rect, halvingCount: number): LinePiece[] {
  const visiblePieces: LinePiece[] = [];
  for (const piece of pieces) {
    if (!isNearCutout(piece, cutout)) {
      visiblePieces.push(piece);
    } else if (piece.arc && halvingCount > 0) {
      visiblePieces.push(...cutPieces(halveArc(piece, piece.arc), cutout, halvingCount - 1));
    } else {
      visiblePieces.push(...cutStraightPiece(piece, cutout));
    }
  }
  return visiblePieces;
}

/** Returns the path data of `pieces` without the parts inside `cutout`. It is never empty. */
export function createLineData(origin: Point, pieces: readonly LinePiece[], cutout: Rect | null): string {
  let data = '';
  let position: Point | null = null;
  for (const { start, end, arc } of cutout ? cutPieces(pieces, cutout, ARC_HALVING_COUNT) : pieces) {
    if (start !== position) data += `M${formatPoint(start.x, start.y)}`;
    data += (arc?.command ?? 'L') + formatPoint(end.x, end.y);
    position = end;
  }
  return data === '' ? `M${formatPoint(origin.x, origin.y)}` : data;
}
