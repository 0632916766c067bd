import type { Size } from '@/lib/geometry';
import { createRoundedRectPath } from '../path';
import { shiftTopText, TEXT_MARGIN, type Figure, type FigureContext, type Insets } from './figure';
import { arc, ellipse, horizontalLine, polygon, polyline, rect, segment, verticalLine } from './shapes';

const HEADER_HEIGHT = 12;
const NODE_DEPTH = 14;
const FOLD_SIZE = 18;
const SLANT = 16;

function createDocumentPath(width: number, height: number, waveHeight: number): string {
  const bottom = height - waveHeight;
  return (
    polyline([width, 0], [0, 0], [0, bottom]) +
    segment([width / 4, height + waveHeight], [width / 2, bottom]) +
    segment([(3 * width) / 4, bottom - waveHeight], [width, bottom]) +
    'Z'
  );
}

function createParallelogramPath(width: number, height: number): string {
  return polygon([SLANT, 0], [width, 0], [width - SLANT, height], [0, height]);
}

function getServiceRadius({ width, height }: Size): Size {
  return { width: Math.min(height, 0.8 * width) / 2, height: height / 2 };
}

function getNodeTextInsets(context: FigureContext): Insets {
  const { alignment, position } = context;
  const sideWidth = position === 'top' && alignment === 'right' ? 7 : 15;
  const right = TEXT_MARGIN + (alignment === 'left' ? 0 : sideWidth);
  if (position === 'middle') return { right, top: NODE_DEPTH, bottom: 0 };
  return { right, ...shiftTopText(context, NODE_DEPTH) };
}

/** The alternative figures that stretch to the bounds of the node. */
export const STRETCHED_FIGURES = {
  resource: {
    createParts: (width, height) => {
      const bodyWidth = (11 * width) / 12;
      const bars = [1, 2, 3].map((index) => verticalLine((index * width) / 6, height / 5, (4 * height) / 5));
      return [
        {
          data:
            rect(0, 0, bodyWidth, height, 5) +
            rect(bodyWidth, height / 3, width / 12, height / 3, 3) +
            bars.join(''),
        },
      ];
    },
  },
  valueStream: {
    createParts: (width, height) => {
      const indent = Math.min(width, height) / 2;
      const right = width - indent;
      return [
        {
          data: polygon(
            [0, 0],
            [right, 0],
            [width, height / 2],
            [right, height],
            [0, height],
            [indent, height / 2],
          ),
        },
      ];
    },
  },
  cylinder: {
    createParts: (width, height) => {
      const endWidth = width / 4;
      const outline = `${arc(0, 0, endWidth, height, 270, -180)}${arc(width - endWidth, 0, endWidth, height, 90, -180, 'L')}Z`;
      return [{ data: outline + arc(width - endWidth, 0, endWidth, height, 270, -180) }];
    },
  },
  process: {
    createParts: (width, height) => {
      const [top, bottom, headX] = [height / 5, (4 * height) / 5, 0.7 * width];
      return [
        {
          data: polygon(
            [0, top],
            [headX, top],
            [headX, 0],
            [width, height / 2],
            [headX, height],
            [headX, bottom],
            [0, bottom],
          ),
        },
      ];
    },
    getTextInsets: (context) => shiftTopText(context, Math.floor(context.height / 5)),
  },
  function: {
    createParts: (width, height) => {
      const rise = height / 5;
      return [
        {
          data: polygon(
            [0, height],
            [0, rise],
            [width / 2, 0],
            [width, rise],
            [width, height],
            [width / 2, height - rise],
          ),
        },
      ];
    },
  },
  event: {
    createParts: (width, height) => {
      const indent = Math.min(width, height) / 3;
      const notch = polyline([0, height], [indent, height / 2], [0, 0]);
      return [{ data: `${notch}${arc(width - 2 * indent, 0, 2 * indent, height, 90, -180, 'L')}Z` }];
    },
  },
  service: {
    createParts: (width, height) => {
      const radius = getServiceRadius({ width, height });
      return [{ data: createRoundedRectPath({ x: 0, y: 0, width, height }, radius.width, radius.height) }];
    },
    getCornerRadius: getServiceRadius,
  },
  object: {
    createParts: (width, height) => [
      { data: rect(0, 0, width, height) + horizontalLine(HEADER_HEIGHT, 0, width) },
    ],
    getTextInsets: (context) => shiftTopText(context, 8),
  },
  contract: {
    createParts: (width, height) => {
      const lines =
        horizontalLine(HEADER_HEIGHT, 0, width) + horizontalLine(height - HEADER_HEIGHT, 0, width);
      return [{ data: rect(0, 0, width, height) + lines }];
    },
    getTextInsets: (context) =>
      context.position === 'bottom' ? { top: 0, bottom: HEADER_HEIGHT } : shiftTopText(context, 8),
  },
  product: {
    createParts: (width, height) => [
      { data: rect(0, 0, width, height) + rect(0, 0, width / 2, HEADER_HEIGHT) },
    ],
    getTextInsets: (context) => shiftTopText(context, 7),
  },
  deliverable: {
    createParts: (width, height) => [{ data: createDocumentPath(width, height, 8) }],
  },
  representation: {
    createParts: (width, height) => [
      { data: createDocumentPath(width, height, 6) + horizontalLine(HEADER_HEIGHT, 0, width) },
    ],
    getTextInsets: (context) => shiftTopText(context, 7),
  },
  component: {
    createParts: (width, height) => [
      // The outline is interrupted under the two tabs, which can be translucent.
      {
        data:
          polyline([10, 10], [10, 0], [width, 0], [width, height], [10, height], [10, 43]) +
          verticalLine(10, 23, 30),
      },
      { data: rect(0, 10, 20, 13) + rect(0, 30, 20, 13), fill: 'dark' },
    ],
    getTextInsets: () => ({ left: 18 + TEXT_MARGIN }),
  },
  node: {
    createParts: (width, height) => {
      const right = width - NODE_DEPTH;
      const sides = polygon(
        [0, NODE_DEPTH],
        [NODE_DEPTH, 0],
        [width, 0],
        [width, height - NODE_DEPTH],
        [right, height],
        [right, NODE_DEPTH],
      );
      return [
        { data: sides + polyline([right, NODE_DEPTH], [width, 0]), fill: 'dark' },
        { data: rect(0, NODE_DEPTH, right, height - NODE_DEPTH) },
      ];
    },
    getTextInsets: getNodeTextInsets,
    getImageInsets: () => ({ top: NODE_DEPTH, right: NODE_DEPTH }),
  },
  device: {
    createParts: (width, height) => {
      const screenHeight = (4 * height) / 5;
      return [
        {
          data: polygon([0, height], [16, screenHeight], [width - 15, screenHeight], [width, height]),
          fill: 'dark',
        },
        { data: rect(0, 0, width, screenHeight, 15) },
      ];
    },
    getImageInsets: ({ height }) => ({ bottom: height / 5 }),
  },
  artifact: {
    createParts: (width, height) => {
      const foldX = width - FOLD_SIZE;
      return [
        {
          data: polygon(
            [0, 0],
            [foldX, 0],
            [foldX, FOLD_SIZE],
            [width, FOLD_SIZE],
            [width, height],
            [0, height],
          ),
        },
        { data: polygon([foldX, 0], [width, FOLD_SIZE], [foldX, FOLD_SIZE]), fill: 'dark' },
      ];
    },
    topTextInset: 22,
  },
  requirement: {
    createParts: (width, height) => [{ data: createParallelogramPath(width, height) }],
  },
  constraint: {
    createParts: (width, height) => [
      { data: createParallelogramPath(width, height) + polyline([20 + SLANT, 0], [20, height]) },
    ],
  },
  ellipse: {
    createParts: (width, height) => [{ data: ellipse(0, 0, width, height) }],
    getCornerRadius: ({ width, height }) => ({ width: width / 2, height: height / 2 }),
  },
} satisfies Record<string, Figure>;
