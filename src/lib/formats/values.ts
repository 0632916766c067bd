import { clamp } from '../geometry';
import { DEFAULT_FONT_SIZE, MAX_COORDINATE } from '../model/diagram-content';

const MAX_FONT_SIZE = 400;
const MAX_LINE_WIDTH = 20;
const PIXELS_PER_POINT = 96 / 72;

/** Returns `undefined` if `text` is absent, blank or not a finite number. */
export function parseNumber(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  const value = Number(text);
  // Adding 0 turns -0 into 0.
  return Number.isFinite(value) && (value !== 0 || text.trim() !== '') ? value + 0 : undefined;
}

export function parseCoordinate(text: string | undefined): number {
  return clamp(parseNumber(text) ?? 0, -MAX_COORDINATE, MAX_COORDINATE);
}

/** Returns `null`, the default size, unless `text` is a positive number. */
export function parseSize(text: string | undefined): number | null {
  const size = parseCoordinate(text);
  return size > 0 ? size : null;
}

export function parseLineWidth(text: string | undefined): number | undefined {
  const width = parseNumber(text);
  return width !== undefined && width > 1 ? Math.min(width, MAX_LINE_WIDTH) : undefined;
}

/** Scales `text` from 0 to `opaqueValue` down to 0 to 1. Returns `undefined` for opaque. */
export function parseOpacity(text: string | undefined, opaqueValue: number): number | undefined {
  const alpha = parseNumber(text);
  return alpha !== undefined && alpha < opaqueValue ? Math.max(alpha, 0) / opaqueValue : undefined;
}

/** Converts points to diagram pixels. On macOS a point is one pixel. */
export function parseFontSize(points: string | undefined, isMacFont: boolean): number | undefined {
  const size = (parseNumber(points) ?? 0) * (isMacFont ? 1 : PIXELS_PER_POINT);
  return size >= 1 && size !== DEFAULT_FONT_SIZE ? Math.min(size, MAX_FONT_SIZE) : undefined;
}
