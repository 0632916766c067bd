import { getDistance, type Point } from '@/lib/geometry';

export const JUMP_RADIUS = 5;

/** For each segment of a polyline, the distances from its start at which it jumps. Unsorted and sparse. */
export type JumpDistances = (number[] | undefined)[];

interface Segment {
  readonly x: number;
  readonly y: number;
  /** The unit vector along the segment. */
  readonly directionX: number;
  readonly directionY: number;
  readonly length: number;
  /** The counterclockwise angle modulo 180°, in radians. */
  readonly angle: number;
  readonly index: number;
  /** The result for the segment's polyline, which also identifies that polyline. */
  readonly jumps: JumpDistances;
  /** Prevents a second test of two segments that share several cells. */
  lastTestedSegment: Segment | null;
}

// Segments are tested only against those in the same cells of a grid. The three limits keep the number of
// tests linear in the number of segments, at the cost of some jumps in cells with too many segments.
const MEAN_CELL_COUNT_PER_SEGMENT = 4;
const MAX_SEGMENT_COUNT_PER_CELL = 32;
const MAX_SEGMENT_LENGTH = 50_000;
const MIN_CELL_SIZE = 32;
/** Combines a column and a row into one key. A collision only adds tests. */
const COLUMN_KEY_FACTOR = 32_749;

function listSegments(polylines: readonly (readonly Point[])[], results: JumpDistances[]): Segment[] {
  const segments: Segment[] = [];
  polylines.forEach((points, polylineIndex) => {
    for (let index = 0; index < points.length - 1; index++) {
      const { x, y } = points[index];
      const end = points[index + 1];
      const length = getDistance(points[index], end);
      if (!(length > 2 * JUMP_RADIUS && length <= MAX_SEGMENT_LENGTH)) continue;
      segments.push({
        x,
        y,
        directionX: (end.x - x) / length,
        directionY: (end.y - y) / length,
        length,
        angle: (Math.atan2(y - end.y, end.x - x) + Math.PI) % Math.PI,
        index,
        jumps: results[polylineIndex],
        lastTestedSegment: null,
      });
    }
  });
  return segments;
}

function listCellKeys({ x, y, directionX, directionY, length }: Segment, cellSize: number): number[] {
  const endX = x + directionX * length;
  const endY = y + directionY * length;
  let column = Math.floor(x / cellSize);
  let row = Math.floor(y / cellSize);
  let columnSteps = Math.abs(Math.floor(endX / cellSize) - column);
  let rowSteps = Math.abs(Math.floor(endY / cellSize) - row);

  const keys = [column * COLUMN_KEY_FACTOR + row];
  while (columnSteps + rowSteps > 0) {
    const distanceToColumn = ((directionX > 0 ? column + 1 : column) * cellSize - x) / directionX;
    const distanceToRow = ((directionY > 0 ? row + 1 : row) * cellSize - y) / directionY;
    if (rowSteps === 0 || (columnSteps > 0 && distanceToColumn < distanceToRow)) {
      column += directionX > 0 ? 1 : -1;
      columnSteps--;
    } else {
      row += directionY > 0 ? 1 : -1;
      rowSteps--;
    }
    keys.push(column * COLUMN_KEY_FACTOR + row);
  }
  return keys;
}

/** If `a` and `b` cross clear of their ends, adds a jump to the one with the larger angle. */
function addJump(a: Segment, b: Segment): void {
  const sine = a.directionX * b.directionY - a.directionY * b.directionX;
  const offsetX = b.x - a.x;
  const offsetY = b.y - a.y;
  const distanceA = (offsetX * b.directionY - offsetY * b.directionX) / sine;
  if (!(distanceA > JUMP_RADIUS && distanceA < a.length - JUMP_RADIUS)) return;
  const distanceB = (offsetX * a.directionY - offsetY * a.directionX) / sine;
  if (!(distanceB > JUMP_RADIUS && distanceB < b.length - JUMP_RADIUS)) return;

  if (Math.abs(sine) < 1e-9) return;
  if (a.angle > b.angle) (a.jumps[a.index] ??= []).push(distanceA);
  else (b.jumps[b.index] ??= []).push(distanceB);
}

/** Returns the jumps of each polyline over the others. */
export function findJumps(polylines: readonly (readonly Point[])[]): JumpDistances[] {
  const results = polylines.map((): JumpDistances => []);
  const segments = listSegments(polylines, results);
  const meanLength = segments.reduce((sum, { length }) => sum + length, 0) / segments.length;
  const cellSize = Math.max(MIN_CELL_SIZE, meanLength / MEAN_CELL_COUNT_PER_SEGMENT);

  const cells = new Map<number, Segment[]>();
  for (const segment of segments) {
    for (const key of listCellKeys(segment, cellSize)) {
      const cell = cells.get(key);
      if (!cell) {
        cells.set(key, [segment]);
      } else if (cell.length < MAX_SEGMENT_COUNT_PER_CELL) {
        for (let index = 0; index < cell.length; index++) {
          const other = cell[index];
          if (other.lastTestedSegment === segment || other.jumps === segment.jumps) continue;
          other.lastTestedSegment = segment;
          addJump(segment, other);
        }
        cell.push(segment);
      }
    }
  }
  return results;
}
