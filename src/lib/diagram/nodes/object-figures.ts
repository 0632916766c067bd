import type { Size } from '@/lib/geometry';
import { getLineHeight, measureTextBlock, type TextStyle } from '../text';
import { BOX_FIGURES } from './box-figures';
import {
  createUniformInsets,
  shiftTopText,
  TEXT_MARGIN,
  type Figure,
  type FigureContext,
  type Insets,
} from './figure';
import { circle, ellipse, horizontalLine, polygon, polyline, rect, verticalLine } from './shapes';

const TAB_HEIGHT = 18;
const DOG_EAR_SIZE = 13;
const NOTE_INSETS = createUniformInsets(5);

function getGroupTextInsets(context: FigureContext): Insets {
  return shiftTopText(context, -2);
}

/** A figure with a tab of `widthRatio` of its width. With text at the top, the tab grows to hold `label`. */
export function createTabbedFigure(
  widthRatio: number,
  tabFill: 'node' | 'dark',
  label: string,
  style: TextStyle,
): Figure {
  function getTabSize({ width, height }: Size, hasTopText: boolean): Size {
    const textWidth = hasTopText ? Math.ceil(measureTextBlock(label, style).width) + 2 * TEXT_MARGIN : 0;
    const textHeight = hasTopText ? getLineHeight(style) : 0;
    return {
      width: Math.min(width, Math.max(Math.floor(width * widthRatio), textWidth)),
      height: Math.min(height, Math.max(TAB_HEIGHT, textHeight)),
    };
  }

  return {
    createParts: (width, height, { position }) => {
      const tab = getTabSize({ width, height }, position === 'top');
      const tabPath = polyline([0, tab.height], [0, 0], [tab.width, 0], [tab.width, tab.height]);
      const bodyPath = rect(0, tab.height, width, height - tab.height);
      return tabFill === 'node'
        ? [{ data: tabPath + bodyPath }]
        : [{ data: tabPath, fill: tabFill }, { data: bodyPath }];
    },
    getTextInsets: getGroupTextInsets,
    getImageInsets: () => ({ top: TAB_HEIGHT }),
    supportsDashes: true,
  };
}

/** A stick figure above one line of text that is `lineHeight` high. */
export function createSketchActorFigure(lineHeight: number): Figure {
  return {
    createParts: (width, nodeHeight) => {
      const height = Math.max(0, nodeHeight - lineHeight);
      const diameter = Math.min(width, height) / 3;
      const [centerX, hipY] = [width / 2, (2 * height) / 3];
      const data =
        circle(centerX, diameter / 2, diameter / 2) +
        verticalLine(centerX, diameter, hipY) +
        horizontalLine(diameter + height / 8, centerX - diameter, centerX + diameter) +
        polyline([centerX - diameter, height], [centerX, hipY], [centerX + diameter, height]);
      return [{ data, fill: 'none' }];
    },
    getTextInsets: ({ height }) => ({ ...createUniformInsets(0), top: Math.max(0, height - lineHeight) }),
  };
}

export const OBJECT_FIGURES = {
  groupBox: { ...BOX_FIGURES.square, getTextInsets: getGroupTextInsets },
  noteBox: { ...BOX_FIGURES.square, getTextInsets: () => NOTE_INSETS },
  dogEar: {
    createParts: (width, height) => {
      const cut = Math.min(DOG_EAR_SIZE, width, height);
      return [
        { data: polygon([0, 0], [width, 0], [width, height - cut], [width - cut, height], [0, height]) },
      ];
    },
    getTextInsets: () => NOTE_INSETS,
    supportsDashes: true,
  },
  sketchSticky: { ...BOX_FIGURES.square, getTextInsets: () => ({ left: 10, right: 10 }) },
  andJunction: { createParts: (width, height) => [{ data: ellipse(0, 0, width, height) }] },
  orJunction: { createParts: (width, height) => [{ data: ellipse(0, 0, width, height), fill: 'none' }] },
} satisfies Record<string, Figure>;
