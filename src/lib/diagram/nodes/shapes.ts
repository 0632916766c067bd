import type { Point } from '@/lib/geometry';
import {
  createArcPath,
  createCirclePath,
  createEllipsePath,
  createPolygonPath,
  createPolylinePath,
  createRectPath,
  createRoundedRectPath,
  formatPoint,
} from '../path';

// The path functions with positional arguments, named after SVG's shapes, for the tables of icons and figures.

export type Coordinates = readonly [x: number, y: number];

function toPoint(coordinates: Coordinates): Point {
  return { x: coordinates[0], y: coordinates[1] };
}

export function rect(x: number, y: number, width: number, height: number, radius?: number): string {
  const bounds = { x, y, width, height };
  return radius === undefined ? createRectPath(bounds) : createRoundedRectPath(bounds, radius);
}

export function ellipse(x: number, y: number, width: number, height: number): string {
  return createEllipsePath({ x, y, width, height });
}

export function circle(centerX: number, centerY: number, radius: number): string {
  return createCirclePath({ x: centerX, y: centerY }, radius);
}

/** See `createArcPath`. */
export function arc(
  x: number,
  y: number,
  width: number,
  height: number,
  startAngle: number,
  sweepAngle: number,
  firstCommand?: 'M' | 'L',
): string {
  return createArcPath({ x, y, width, height }, startAngle, sweepAngle, firstCommand);
}

export function polyline(...points: Coordinates[]): string {
  return createPolylinePath(points.map(toPoint));
}

export function polygon(...points: Coordinates[]): string {
  return createPolygonPath(points.map(toPoint));
}

export function horizontalLine(y: number, startX: number, endX: number): string {
  return polyline([startX, y], [endX, y]);
}

export function verticalLine(x: number, startY: number, endY: number): string {
  return polyline([x, startY], [x, endY]);
}

/** Continues the subpath with a line (1 point), a quadratic curve (2 points) or a cubic curve (3 points). */
export function segment(...points: Coordinates[]): string {
  return 'LQC'[points.length - 1] + points.map((point) => formatPoint(point[0], point[1])).join(' ');
}

/** Four lines of length 2 × `radius` through a center, 45 degrees apart. */
export function spokes(centerX: number, centerY: number, radius: number): string {
  const offset = radius * Math.SQRT1_2;
  return (
    horizontalLine(centerY, centerX - radius, centerX + radius) +
    verticalLine(centerX, centerY - radius, centerY + radius) +
    polyline([centerX - offset, centerY - offset], [centerX + offset, centerY + offset]) +
    polyline([centerX - offset, centerY + offset], [centerX + offset, centerY - offset])
  );
}

/** Six squares of side `side` that rise to the right in three columns. */
export function stairs(side: number): string {
  const cells = [
    [2, 0],
    [1, 1],
    [2, 1],
    [0, 2],
    [1, 2],
    [2, 2],
  ];
  return cells.map(([column, row]) => rect(column * side, row * side, side, side)).join('');
}

/** The corners of one tooth: the angle as a fraction of the pitch, and whether the corner lies at the tip. */
const TOOTH_CORNERS = [
  [-0.25, false],
  [-0.15, true],
  [0.15, true],
  [0.25, false],
] as const;

/** `phase` rotates the gear clockwise, as a fraction of the pitch. */
export function gear(
  center: Coordinates,
  toothCount: number,
  holeRadius: number,
  rootRadius: number,
  tipRadius: number,
  phase: number = 0,
): string {
  const [centerX, centerY] = center;
  const points: Coordinates[] = [];
  for (let tooth = 0; tooth < toothCount; tooth++) {
    for (const [pitchOffset, isTip] of TOOTH_CORNERS) {
      const angle = ((tooth + phase + pitchOffset) * 2 * Math.PI) / toothCount;
      const radius = isTip ? tipRadius : rootRadius;
      points.push([centerX + radius * Math.cos(angle), centerY + radius * Math.sin(angle)]);
    }
  }
  return polygon(...points) + circle(centerX, centerY, holeRadius);
}
