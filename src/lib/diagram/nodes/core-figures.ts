import type { Size } from '@/lib/geometry';
import type { Figure } from './figure';
import { fitFigure, fitTallFigure } from './fit-figure';
import {
  arc,
  circle,
  ellipse,
  gear,
  horizontalLine,
  polygon,
  polyline,
  segment,
  verticalLine,
  type Coordinates,
} from './shapes';

interface Link {
  readonly strokeWidth: number;
  readonly chevronSize: number;
  readonly chevrons: string;
}

/** The outward chevrons of a path and of a distribution network. */
function createLink(width: number, height: number, nodeSize: Size): Link {
  const strokeWidth = Math.max(3, Math.floor(Math.sqrt(nodeSize.width * nodeSize.height) / 24));
  const chevronSize = Math.max(0, Math.min(height - 2 * strokeWidth, (width - 2 * strokeWidth) / 3));
  const half = chevronSize / 2;
  const createChevron = (tipX: number, baseX: number): string =>
    polyline([baseX, height / 2 - half], [tipX, height / 2], [baseX, height / 2 + half]);
  const chevrons =
    createChevron(strokeWidth, strokeWidth + half) +
    createChevron(width - strokeWidth, width - strokeWidth - half);
  return { strokeWidth, chevronSize, chevrons };
}

function scalePoints(width: number, height: number, points: Coordinates[]): Coordinates[] {
  return points.map(([x, y]) => [x * width, y * height]);
}

/** The alternative figures with a fixed aspect ratio of the business, application, technology and physical layers. */
export const CORE_FIGURES = {
  actor: fitTallFigure(2 / 3, (width, height) => {
    const unit = height / 3;
    const centerX = width / 2;
    const limbs =
      verticalLine(centerX, unit, 2 * unit) +
      horizontalLine(1.25 * unit, 0, width) +
      polyline([0, height], [centerX, 2 * unit]) +
      polyline([width, height], [centerX, 2 * unit]);
    return [{ data: circle(centerX, unit / 2, unit / 2) + limbs }];
  }),
  collaboration: {
    ...fitFigure(1.5, (_, height) => [
      { data: ellipse(0, 0, height, height) + ellipse(height / 2, 0, height, height) },
    ]),
    topTextInset: 20,
  },
  interface: fitTallFigure(1, (size) => [{ data: ellipse(0, 0, size, size) }]),
  interaction: fitTallFigure(1 / 0.86, (width, height) => {
    const createHalf = (centerX: number, startAngle: number): string =>
      `${arc(centerX - 0.49 * height, 0, 0.98 * height, height, startAngle, 180)}Z`;
    return [{ data: createHalf(width / 2 - 0.07 * height, 90) + createHalf(width / 2 + 0.07 * height, -90) }];
  }),
  systemSoftware: fitFigure(1, (size) => {
    const diameter = (2 * size) / 3;
    return [
      { data: ellipse(size / 12 + diameter / 6, size / 6, diameter, diameter) },
      { data: ellipse(size / 12, size / 6 + diameter / 6, diameter, diameter) },
    ];
  }),
  path: fitFigure(5 / 3, (width, height, context) => {
    const { strokeWidth, chevrons } = createLink(width, height, context);
    const centerLine = horizontalLine(height / 2, strokeWidth, width - strokeWidth);
    return [
      { data: chevrons, fill: 'none', strokeWidth, hasRoundCaps: true },
      { data: centerLine, fill: 'none', strokeWidth, dashArray: [2 * strokeWidth, strokeWidth] },
    ];
  }),
  distributionNetwork: fitFigure(5 / 3, (width, height, context) => {
    const { strokeWidth, chevronSize, chevrons } = createLink(width, height, context);
    const offset = chevronSize / 5;
    const [left, right] = [strokeWidth + offset, width - strokeWidth - offset];
    const [top, middle, bottom] = [height / 2 - offset, height / 2, height / 2 + offset];
    const band = polygon(
      [left - offset, middle],
      [left, top],
      [right, top],
      [right + offset, middle],
      [right, bottom],
      [left, bottom],
    );
    const edges = horizontalLine(top, left, right) + horizontalLine(bottom, left, right);
    return [
      { data: band, strokeWidth: 0 },
      { data: chevrons + edges, fill: 'none', strokeWidth, hasRoundCaps: true },
    ];
  }),
  communicationNetwork: fitFigure(1, (size) => {
    const radius = Math.max(10, size / 7) / 2;
    const [left, right] = [size / 6 + radius, (5 * size) / 6 - radius];
    const [top, bottom] = [size / 4 + radius, (3 * size) / 4 - radius];
    const shift = (2 * size) / 15;
    const corners: Coordinates[] = [
      [left + shift, top],
      [right, top],
      [right - shift, bottom],
      [left, bottom],
    ];
    return [
      { data: polygon(...corners), fill: 'none', strokeWidth: radius / 2 },
      { data: corners.map(([x, y]) => circle(x, y, radius)).join(''), fill: 'line', strokeWidth: 0 },
    ];
  }),
  equipment: fitTallFigure(1, (size) => {
    const createGear = (x: number, y: number, radius: number): string =>
      gear([x * size, y * size], 8, radius / 3, 0.77 * radius, radius, 0.15);
    return [{ data: createGear(0.39, 0.67, 0.32 * size) + createGear(0.75, 0.27, 0.245 * size) }];
  }),
  facility: fitTallFigure(1, (size) => {
    const step = size / 7;
    const roof = [1, 3, 5].flatMap((index): Coordinates[] => [
      [index * step, 0.7 * size],
      [(index + 2) * step, size / 2],
    ]);
    return [{ data: polygon([0, 0], [step, 0], ...roof, [size, size], [0, size]) }];
  }),
  material: fitTallFigure(10 / 9, (width, height) => {
    const scale = (...points: Coordinates[]): Coordinates[] => scalePoints(width, height, points);
    const hexagon = polygon(...scale([0.25, 0], [0.75, 0], [1, 0.5], [0.75, 1], [0.25, 1], [0, 0.5]));
    const bonds =
      polyline(...scale([3 / 8, 0.1], [1 / 6, 0.5])) +
      polyline(...scale([5 / 8, 0.1], [5 / 6, 0.5])) +
      polyline(...scale([1 / 3, 6 / 7], [2 / 3, 6 / 7]));
    return [{ data: hexagon + bonds }];
  }),
  location: fitTallFigure(1, (size) => [
    { data: `${arc(size / 8, 0, 0.75 * size, 0.75 * size, -35, 250)}${segment([size / 2, size])}Z` },
  ]),
} satisfies Record<string, Figure>;
