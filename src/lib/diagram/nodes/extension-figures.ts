import type { Figure, FigurePart } from './figure';
import { fitFigure, fitTallFigure } from './fit-figure';
import {
  arc,
  circle,
  horizontalLine,
  polygon,
  polyline,
  rect,
  segment,
  spokes,
  stairs,
  type Coordinates,
} from './shapes';

function createSolidPart(data: string): FigurePart {
  return { data, fill: 'line', strokeWidth: 0 };
}

/** Each lobe of the cloud as two control points and an end point, on a 12 × 7 grid. */
const CLOUD_LOBES: readonly (readonly Coordinates[])[] = [
  [
    [0, 0],
    [2, 0],
    [3, 1],
  ],
  [
    [4, 0],
    [6, 0],
    [7, 1],
  ],
  [
    [8, 0],
    [10, 0],
    [10, 1],
  ],
  [
    [12, 0],
    [12, 2],
    [11, 3],
  ],
  [
    [12, 3],
    [12, 4],
    [11, 5],
  ],
  [
    [11, 7],
    [8, 7],
    [7, 6],
  ],
  [
    [6, 7],
    [2, 7],
    [2, 5],
  ],
  [
    [0, 5],
    [0, 3],
    [1, 2],
  ],
];

/** The alternative figures with a fixed aspect ratio of the strategy, motivation and implementation layers. */
export const EXTENSION_FIGURES = {
  capability: fitTallFigure(1, (size) => [{ data: stairs(size / 3) }]),
  courseOfAction: fitTallFigure(1.24, (width, height) => {
    const radius = height / 2.5;
    const centerX = width - radius;
    const toPoint = (x: number, y: number): Coordinates => [centerX + x * radius, radius + y * radius];
    const shaft = polyline(toPoint(-1.2, 0.7), toPoint(-1.65, 1), toPoint(-2, 1.5));
    const head = polygon(toPoint(-0.92, 0.5), toPoint(-1.42, 0.33), toPoint(-1.08, 1));
    return [
      { data: circle(centerX, radius, radius) + circle(centerX, radius, (2 * radius) / 3) },
      { data: shaft, fill: 'none', strokeWidth: Math.max(3, radius / 12) },
      createSolidPart(circle(centerX, radius, radius / 3) + head),
    ];
  }),
  driver: fitTallFigure(1, (size, _, context) => {
    const radius = size / 2;
    const rimWidth = Math.min(Math.sqrt(context.width * context.height) / 20, radius / 2);
    const rim = circle(radius, radius, 0.9 * radius - rimWidth / 2);
    return [
      { data: rim, strokeWidth: rimWidth },
      { data: spokes(radius, radius, radius), fill: 'none', strokeWidth: 1 },
      createSolidPart(circle(radius, radius, radius / 4)),
    ];
  }),
  assessment: fitTallFigure(1, (size) => {
    const radius = 0.4 * size;
    const rimOffset = radius * Math.SQRT1_2;
    const handle = polyline([size - radius - rimOffset, radius + rimOffset], [0, size]);
    return [{ data: circle(size - radius, radius, radius) + handle }];
  }),
  goal: fitTallFigure(1, (size) => {
    const radius = size / 2;
    return [
      { data: circle(radius, radius, radius) + circle(radius, radius, (2 * radius) / 3) },
      createSolidPart(circle(radius, radius, (2 * radius) / 9)),
    ];
  }),
  outcome: fitTallFigure(1, (size) => {
    const radius = size / 2.2;
    const toPoint = (x: number, y: number): Coordinates => [(1 + x) * radius, size - (1 - y) * radius];
    const rings = [1, 2 / 3, 1 / 3].map((ratio) => circle(...toPoint(0, 0), ratio * radius)).join('');
    const dart =
      polyline(toPoint(0, 0), toPoint(1.07, -1.07)) +
      polyline(toPoint(1.2, -0.9), toPoint(0.82, -0.82), toPoint(0.9, -1.2));
    return [
      { data: rings },
      { data: dart, fill: 'none', strokeWidth: 1.5 },
      createSolidPart(polygon(toPoint(-0.04, 0.04), toPoint(-0.04, -0.26), toPoint(0.26, 0.04))),
    ];
  }),
  principle: fitFigure(1, (size) => {
    const [near, far, middle] = [size / 24, size - size / 24, size / 2];
    const unit = size / 20;
    const frame =
      polyline([near, near]) +
      segment([middle, -near], [far, near]) +
      segment([size + near, middle], [far, far]) +
      segment([middle, size + near], [near, far]) +
      segment([-near, middle], [near, near]);
    const barBottom = size - 7 * unit;
    const bar = polygon(
      [middle - unit, 3 * unit],
      [middle + unit, 3 * unit],
      [middle + 0.8 * unit, barBottom],
      [middle - 0.8 * unit, barBottom],
    );
    return [
      { data: `${frame}Z` },
      createSolidPart(bar + rect(middle - 0.8 * unit, size - 5 * unit, 1.6 * unit, 2 * unit)),
    ];
  }),
  meaning: fitFigure(5 / 3, (width, height) => {
    const scale = ([x, y]: Coordinates): Coordinates => [(x * width) / 12, (y * height) / 7];
    const lobes = CLOUD_LOBES.map((lobe) => segment(...lobe.map(scale))).join('');
    const bubble =
      polyline(scale([0.4, 5.8])) +
      segment(scale([0.4, 5.1]), scale([1.65, 5.1]), scale([1.65, 5.8])) +
      segment(scale([1.65, 6.4]), scale([0.4, 6.4]), scale([0.4, 5.8]));
    return [{ data: `${polyline(scale([1, 2]))}${lobes}Z${bubble}Z` }];
  }),
  workPackage: fitFigure(8 / 7, (width) => {
    const unit = width / 8;
    const loop = arc(unit / 2, unit / 2, 5 * unit, 5 * unit, -25, 295) + segment([6 * unit, 5.5 * unit]);
    return [
      { data: loop, fill: 'none', strokeWidth: unit, hasRoundCaps: true },
      createSolidPart(polygon([6 * unit, 4 * unit], [8 * unit, 5.5 * unit], [6 * unit, 7 * unit])),
    ];
  }),
  plateau: fitTallFigure(10 / 7, (width, height) => {
    const bars = [0, 1, 2].map((index) => {
      const x = (width - height) / 2 + (index * height) / 6;
      return horizontalLine(((3 - index) * height) / 4, x, x + (2 * height) / 3);
    });
    return [{ data: bars.join(''), fill: 'none', strokeWidth: Math.max(7, Math.sqrt(width * height) / 16) }];
  }),
  gap: fitTallFigure(5 / 3, (width, height) => {
    const radius = height / 2;
    const lines = [0.75, 1.25].map((ratio) =>
      horizontalLine(ratio * radius, width / 2 - 1.5 * radius, width / 2 + 1.5 * radius),
    );
    return [{ data: circle(width / 2, radius, radius) + lines.join('') }];
  }),
} satisfies Record<string, Figure>;
