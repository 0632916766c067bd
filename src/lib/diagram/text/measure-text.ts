import { ADVANCE_RUNS, ASCENT, DESCENT, UNITS_PER_EM } from './font-metrics.generated';
import type { TextStyle } from './text-style';

type FontVariant = keyof typeof ADVANCE_RUNS;

/**
 * Estimates for the system's fallback font: first code point, last code point, advance width in em. The first
 * matching range applies.
 */
const FALLBACK_ADVANCES: readonly (readonly [number, number, number])[] = [
  [0x064b, 0x065f, 0], // Arabic vowel marks
  [0x0622, 0x0627, 0.3], // Arabic alef
  [0x0633, 0x0638, 1], // Arabic seen to zah
  [0x0644, 0x0644, 0.4], // Arabic lam
  [0x0649, 0x0649, 0.8], // Arabic alef maksura
  [0x0600, 0x06ff, 0.55], // Other Arabic
  [0x1100, 0x115f, 1], // Hangul leading consonants
  [0x1160, 0x11ff, 0], // Hangul vowels and trailing consonants
  [0x200b, 0x206f, 0], // Format characters
  [0x2190, 0x2bff, 1], // Arrows and symbols
  [0x3099, 0x309a, 0], // Combining kana marks
  [0x2e80, 0xd7ff, 1], // CJK, kana and Hangul
  [0xf900, 0xfaff, 1], // CJK compatibility ideographs
  [0xfe00, 0xfe0f, 0], // Variation selectors
  [0xfe30, 0xfe6f, 1], // CJK compatibility forms
  [0xff01, 0xff60, 1], // Fullwidth forms
  [0xff61, 0xffdc, 0.5], // Halfwidth forms
  [0x1f3fb, 0x1f3ff, 0], // Emoji modifiers
  [0x1f000, 0x1faff, 1.25], // Emoji
  [0x20000, 0x3ffff, 1], // CJK extensions
];
const DEFAULT_FALLBACK_ADVANCE = 0.6;

const advanceTables: Partial<Record<FontVariant, Map<number, number>>> = {};

function getFontVariant({ isBold, isItalic }: Pick<TextStyle, 'isBold' | 'isItalic'>): FontVariant {
  if (isBold) return isItalic ? 'boldItalic' : 'bold';
  return isItalic ? 'italic' : 'regular';
}

function createAdvanceTable(variant: FontVariant): Map<number, number> {
  const table = new Map<number, number>();
  for (const run of ADVANCE_RUNS[variant]) {
    for (let index = 1; index < run.length; index++) table.set(run[0] + index - 1, run[index]);
  }
  return table;
}

function estimateAdvance(codePoint: number): number {
  const range = FALLBACK_ADVANCES.find((entry) => codePoint >= entry[0] && codePoint <= entry[1]);
  return (range?.[2] ?? DEFAULT_FALLBACK_ADVANCE) * UNITS_PER_EM;
}

/** The width of one line of `text`: the sum of its advance widths, without kerning. */
export function measureText(text: string, style: Omit<TextStyle, 'color'>): number {
  const variant = getFontVariant(style);
  const table = (advanceTables[variant] ??= createAdvanceTable(variant));
  let width = 0;
  for (let index = 0; index < text.length; index++) {
    const codePoint = text.codePointAt(index)!;
    if (codePoint > 0xffff) index++;
    width += table.get(codePoint) ?? estimateAdvance(codePoint);
  }
  return (width * style.fontSize) / UNITS_PER_EM;
}

/** The distance from the top of a line to its baseline, in whole pixels. */
export function getAscent(style: TextStyle): number {
  return Math.ceil((ASCENT * style.fontSize) / UNITS_PER_EM);
}

export function getLineHeight(style: TextStyle): number {
  return getAscent(style) + Math.ceil((DESCENT * style.fontSize) / UNITS_PER_EM);
}
