import type { Icon } from './icon';
import {
  arc,
  circle,
  ellipse,
  gear,
  horizontalLine,
  polygon,
  polyline,
  rect,
  segment,
  spokes,
  stairs,
  verticalLine,
} from './shapes';

const TARGET = [6.5, 4, 1.5, 0.5].map((radius) => circle(6.5, 6.5, radius)).join('');
const CHEVRONS = polyline([4, -5], [-1, 0], [4, 5]) + polyline([11, -5], [16, 0], [11, 5]);
const PARALLELOGRAM = polygon([0, 0], [12, 0], [8, 9], [-4, 9]);
const DOCUMENT =
  polyline([0.5, 7.5], [0.5, 0.5], [13.5, 0.5], [13.5, 8.5]) +
  segment([11, 6], [8, 8.5]) +
  segment([3, 11], [0.5, 7.5]) +
  'Z';

export const ICONS = {
  resource: {
    origin: [20, 7],
    textInset: 22,
    shape: rect(0, 0, 15, 10, 1.5) + rect(15, 3, 2, 4),
    lines: [3, 6, 9].map((x) => verticalLine(x, 2, 8)).join(''),
  },
  capability: { origin: [17, 5], textInset: 19, shape: stairs(4) },
  valueStream: {
    origin: [19, 7],
    textInset: 25,
    shape: polygon([0, 0], [10, 0], [15, 5], [10, 10], [0, 10], [5, 5]),
  },
  courseOfAction: {
    origin: [17, 4],
    textInset: 25,
    shape: TARGET,
    strokeWidth: 1.2,
    lines: arc(-7.5, 12, 10, 10, 90, 80),
    lineWidth: 2,
    solid: polygon([-5.4, 9], [0.6, 10], [-2.4, 15.2]),
  },
  actor: {
    origin: [11, 4],
    textInset: 17,
    shape: ellipse(0, 0, 6, 6),
    lines: verticalLine(3, 6, 12) + horizontalLine(9, -1, 7) + polyline([-1, 17], [3, 12], [7, 17]),
  },
  role: {
    origin: [18, 7],
    textInset: 20,
    shape:
      horizontalLine(8, 12, 2.5) + arc(0, 0, 5, 8, 270, -180, 'L') + segment([12, 0]) + ellipse(10, 0, 5, 8),
  },
  collaboration: { origin: [18, 7], textInset: 20, shape: ellipse(0, 0, 10, 10) + ellipse(4, 0, 10, 10) },
  interface: {
    origin: [14, 6],
    textInset: 22,
    shape: ellipse(0, 0, 10, 10),
    lines: horizontalLine(5, -7, 0),
  },
  process: {
    origin: [18, 10],
    textInset: 20,
    shape: polygon([0, 0], [8, 0], [8, -3], [14, 2], [8, 7], [8, 4], [0, 4]),
  },
  function: {
    origin: [16, 19],
    textInset: 20,
    shape: polygon([0, 0], [0, -9], [6, -14], [12, -9], [12, 0], [6, -6]),
  },
  interaction: {
    origin: [12, 5],
    textInset: 20,
    shape: `${arc(-5, 0, 10, 12, 90, 180)}Z${arc(-2, 0, 10, 12, -90, 180)}Z`,
  },
  event: {
    origin: [20, 6],
    textInset: 22,
    shape: `${arc(-4, 0, 8, 9, -90, 180)}${arc(8, 0, 8, 9, 90, -180, 'L')}Z`,
  },
  service: { origin: [20, 7], textInset: 22, shape: rect(0, 0, 16, 9, 4) },
  object: { origin: [17, 6], textInset: 20, shape: rect(0, 0, 13, 10), lines: horizontalLine(3, 0, 13) },
  contract: {
    origin: [17, 6],
    textInset: 20,
    shape: rect(0, 0, 13, 10),
    lines: horizontalLine(3, 0, 13) + horizontalLine(7, 0, 13),
  },
  representation: { origin: [18, 6], textInset: 21, shape: DOCUMENT, lines: horizontalLine(3, 0.5, 13.5) },
  product: { origin: [17, 6], textInset: 20, shape: rect(0, 0, 13, 10) + rect(0, 0, 6, 3) },
  component: {
    origin: [14, 19],
    textInset: 20,
    shape:
      polyline([0, -11], [0, -13], [10, -13], [10, 0], [0, 0], [0, -3.5]) +
      rect(-3, -11, 6, 2.5) +
      rect(-3, -6, 6, 2.5),
    lines: verticalLine(0, -8.5, -6),
  },
  node: {
    origin: [18, 8],
    textInset: 20,
    shape: polygon([0, 0], [3, -3], [14, -3], [14, 8], [11, 11], [0, 11]),
    lines: polyline([0, 0], [11, 0], [11, 11]) + polyline([11, 0], [14, -3]),
  },
  device: {
    origin: [16, 5],
    textInset: 20,
    shape: rect(0, 0, 11, 8, 1.5) + polygon([-1, 12], [2, 8], [9, 8], [12, 12]),
  },
  systemSoftware: {
    origin: [17, 7],
    textInset: 20,
    shape: ellipse(0, 0, 11, 11) + arc(2, -2, 11, 11, 150, -210),
  },
  path: {
    origin: [20, 10],
    textInset: 22,
    strokeWidth: 1.5,
    lines: CHEVRONS + [2.5, 6.5, 10.5].map((x) => horizontalLine(0, x, x + 2)).join(''),
  },
  communicationNetwork: {
    origin: [18, 14],
    textInset: 22,
    shape: circle(2.5, 2.5, 2.5) + circle(4.5, -5.5, 2.5) + circle(12.5, -5.5, 2.5) + circle(10.5, 2.5, 2.5),
    lines:
      polyline([3, 0], [4, -3]) +
      horizontalLine(-5.5, 7, 10) +
      polyline([12, -3], [11, 0]) +
      horizontalLine(2.5, 5, 8),
  },
  artifact: {
    origin: [16, 6],
    textInset: 22,
    shape: polygon([0, 0], [7, 0], [12, 5], [12, 15], [0, 15]),
    lines: polyline([7, 0], [7, 5], [12, 5]),
  },
  equipment: {
    origin: [19, 17],
    textInset: 22,
    shape: gear([5, 3], 8, 3, 6, 8) + gear([10, -8], 6, 2, 4, 5),
  },
  facility: {
    origin: [19, 17],
    textInset: 20,
    strokeWidth: 1.2,
    shape: polygon(
      [0, 0],
      [15, 0],
      [15, -6],
      [11, -3],
      [11, -6],
      [7, -3],
      [7, -6],
      [3, -3],
      [3, -12],
      [0, -12],
    ),
  },
  distributionNetwork: {
    origin: [20, 12],
    textInset: 22,
    strokeWidth: 1.2,
    lines: CHEVRONS + horizontalLine(-2, 1, 14) + horizontalLine(2, 1, 14),
  },
  material: {
    origin: [12, 12],
    textInset: 22,
    strokeWidth: 1.2,
    shape: polygon([4, -7], [-4, -7], [-8, 0], [-5, 7], [4, 7], [8, 0]),
    lines: polyline([-2, -5], [-5.3, 0.5]) + horizontalLine(4.5, -3.7, 3) + polyline([5, 0.5], [2, -5]),
  },
  stakeholder: {
    origin: [20, 9],
    textInset: 23,
    shape:
      horizontalLine(7, 11, 4) + arc(0, 0, 8, 7, 270, -180, 'L') + segment([11, 0]) + ellipse(8, 0, 7, 7),
  },
  driver: {
    origin: [20, 6],
    textInset: 23,
    strokeWidth: 1.2,
    shape: [6.5, 1.5, 0.5].map((radius) => circle(6.5, 6.5, radius)).join(''),
    lines: spokes(6.5, 6.5, 8.5),
    lineWidth: 1,
  },
  assessment: {
    origin: [15, 6],
    textInset: 21,
    shape: ellipse(0, 0, 8, 8),
    lines: polyline([2, 7], [-3, 12]),
  },
  goal: { origin: [19, 6], textInset: 22, strokeWidth: 1.2, shape: TARGET },
  outcome: {
    origin: [24, 9],
    textInset: 27,
    strokeWidth: 1.2,
    shape: TARGET,
    lines: polyline([6, 7], [15.5, -2.5]) + polyline([14, -5], [13, 0], [18, -1]),
  },
  principle: {
    origin: [20, 6],
    textInset: 23,
    shape: rect(0, 0, 12, 14, 2),
    lines: verticalLine(6, 2, 9) + verticalLine(6, 10.5, 12.5),
    lineWidth: 2,
  },
  requirement: { origin: [19, 8], textInset: 22, shape: PARALLELOGRAM },
  constraint: { origin: [19, 8], textInset: 23, shape: PARALLELOGRAM, lines: polyline([4, 0], [0, 9]) },
  meaning: {
    origin: [17, 8],
    textInset: 19,
    shape: `${arc(0, 0, 8, 6, 209, -149)}${arc(3, 0, 8, 6, 119, -157, 'L')}${arc(4, 2, 6, 6, 7, -136, 'L')}${arc(0, 3, 6, 5, -41, -171, 'L')}Z`,
  },
  value: { origin: [19, 7], textInset: 21, shape: ellipse(0, 0, 14, 9) },
  workPackage: {
    origin: [17, 6],
    textInset: 19,
    lines: arc(0, 0, 9, 9, 340, 295) + horizontalLine(9, 4.5, 11),
    solid: polygon([11, 6], [15, 9], [11, 12]),
  },
  deliverable: { origin: [18, 6], textInset: 21, shape: DOCUMENT },
  plateau: {
    origin: [20, 13],
    textInset: 17,
    strokeWidth: 2,
    lines: horizontalLine(0, 0, 12) + horizontalLine(-3, 2, 14) + horizontalLine(-6, 4, 16),
  },
  gap: {
    origin: [18, 6],
    textInset: 23,
    shape: ellipse(0, 0, 13, 13),
    lines: horizontalLine(5, -2, 15) + horizontalLine(8, -2, 15),
  },
  location: { origin: [9, 20], textInset: 16, shape: `${arc(-5, -15, 10, 10, -20, 220)}${segment([0, 0])}Z` },
  grouping: { origin: [17, 6], textInset: 20, shape: rect(0, 0, 6, 3) + rect(0, 3, 13, 7) },

  // These three appear only in lists and legends.
  andJunction: { origin: [0, 0], textInset: 0, solid: circle(0, 0, 5.5) },
  orJunction: { origin: [0, 0], textInset: 0, lines: circle(0, 0, 5) },
  unknown: { origin: [0, 0], textInset: 0, shape: rect(0, 0, 13, 10) },

  archimateView: {
    origin: [19, 6],
    textInset: 22,
    shape: rect(0, 0, 5, 5) + rect(0, 9, 5, 5),
    lines:
      horizontalLine(3, 7, 13) + horizontalLine(12, 7, 13) + rect(8, 6, 2, 2) + horizontalLine(7, 11, 13),
  },
  sketchView: {
    origin: [19, 6],
    textInset: 22,
    shape: rect(0, 0, 8, 5) + rect(4, 9, 8, 5),
    lines: polyline([2, 5], [2, 11.5], [4, 11.5]),
  },
  canvasView: {
    origin: [19, 6],
    textInset: 22,
    shape: rect(0, 0, 14, 12),
    lines: horizontalLine(8, 0, 14) + verticalLine(5, 0, 8) + verticalLine(9, 0, 8),
  },
  missingImage: {
    origin: [0, 0],
    textInset: 0,
    shape: rect(0, 0, 16, 13, 1.5),
    lines: polyline([0, 11], [5, 6], [9, 10], [12, 8], [16, 11]) + circle(11.5, 4, 1.2),
  },
} as const satisfies Record<string, Icon>;
