import { clamp, type Rect, type Size } from '@/lib/geometry';
import type { TextAlignment, TextPosition } from '@/lib/model/diagram-content';
import type { TextLine, TextPrimitive } from '../scene';
import { getAscent, getLineHeight } from './measure-text';
import type { TextStyle } from './text-style';
import { wrapText, type MeasuredLine } from './wrap-text';

interface TextLayoutOptions {
  readonly alignment: TextAlignment;
  readonly position: TextPosition;
  /**
   * If true, the text wraps at the width of the area and is clipped to it. If false, it breaks only at line
   * terminators and can extend beyond the area, which can have no size.
   */
  readonly wrap: boolean;
  /** If true, a word wider than the area is clipped instead of split. */
  readonly keepsWordsWhole?: boolean;
}

export interface TextLayout {
  readonly primitive: TextPrimitive;
  /** The box of the visible lines. */
  readonly bounds: Rect;
}

/** The fraction of the spare width or height that lies before the text. */
export const ALIGNMENT_FACTORS = { left: 0, center: 0.5, right: 1, top: 0, middle: 0.5, bottom: 1 } as const;
const ANCHORS = { left: 'start', center: 'middle', right: 'end' } as const;

const MAX_LINE_COUNT = 500;
const MAX_WRAPPED_LENGTH = 20_000;
const MAX_UNWRAPPED_LENGTH = 2000;
/** Upper bounds for the density of real text. They limit the part of a long label that is measured. */
const MAX_CHARACTERS_PER_EM = 6;
const MAX_INVISIBLE_CHARACTERS_PER_LINE = 100;

function getUnwrappedLines(text: string, style: TextStyle): MeasuredLine[] {
  const options = { maxWidth: Infinity, maxLineCount: MAX_LINE_COUNT, splitsWords: false };
  return wrapText(text.slice(0, MAX_UNWRAPPED_LENGTH), style, options);
}

function getVisibleLines(text: string, style: TextStyle, area: Size, splitsWords: boolean): MeasuredLine[] {
  if (area.width <= 0 || area.height <= 0) return [];
  const maxLineCount = clamp(Math.ceil(area.height / getLineHeight(style)), 1, MAX_LINE_COUNT);
  const maxLineLength =
    (area.width / style.fontSize) * MAX_CHARACTERS_PER_EM + MAX_INVISIBLE_CHARACTERS_PER_LINE;
  const visibleText = text.slice(0, Math.min(maxLineCount * maxLineLength, MAX_WRAPPED_LENGTH));
  return wrapText(visibleText, style, { maxWidth: area.width, maxLineCount, splitsWords });
}

function getBlockSize(lines: readonly MeasuredLine[], style: TextStyle): Size {
  let width = 0;
  for (const line of lines) width = Math.max(width, line.width);
  return { width, height: lines.length * getLineHeight(style) };
}

/** The size of `text` when it breaks only at line terminators. */
export function measureTextBlock(text: string, style: TextStyle): Size {
  return getBlockSize(getUnwrappedLines(text, style), style);
}

/** Positions `text` in `area`. Returns `null` if no character is visible. */
export function layoutText(
  text: string,
  style: TextStyle,
  area: Rect,
  options: TextLayoutOptions,
): TextLayout | null {
  const { alignment, position, wrap } = options;
  const measuredLines = wrap
    ? getVisibleLines(text, style, area, !options.keepsWordsWhole)
    : getUnwrappedLines(text, style);
  const size = getBlockSize(measuredLines, style);
  const width = wrap ? Math.min(size.width, area.width) : size.width;
  const height = wrap ? Math.min(size.height, area.height) : size.height;
  const x = area.x + area.width * ALIGNMENT_FACTORS[alignment];
  const top = area.y + Math.floor((area.height - height) * ALIGNMENT_FACTORS[position]);

  const firstBaseline = top + getAscent(style);
  const lineHeight = getLineHeight(style);
  const lines: TextLine[] = [];
  measuredLines.forEach((line, index) => {
    if (line.text !== '') lines.push({ text: line.text, x, y: firstBaseline + index * lineHeight });
  });
  if (lines.length === 0) return null;

  const { color, fontSize, isBold, isItalic } = style;
  const primitive: TextPrimitive = {
    kind: 'text',
    lines,
    anchor: ANCHORS[alignment],
    color,
    fontSize,
    isBold,
    isItalic,
  };
  const bounds = { x: x - width * ALIGNMENT_FACTORS[alignment], y: top, width, height };
  if (width < size.width) return { primitive: { ...primitive, clip: area }, bounds };
  if (height < size.height) {
    // The clip is wider than the area, because an italic or fallback glyph can exceed its advance width.
    const clip = { ...area, x: area.x - fontSize, width: area.width + 2 * fontSize };
    return { primitive: { ...primitive, clip }, bounds };
  }
  return { primitive, bounds };
}
