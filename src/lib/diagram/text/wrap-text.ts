import { LineBreaker } from 'linebreak';

import { measureText } from './measure-text';
import type { TextStyle } from './text-style';

export interface MeasuredLine {
  readonly text: string;
  readonly width: number;
}

export interface WrapOptions {
  readonly maxWidth: number;
  readonly maxLineCount: number;
  /** Whether a word wider than `maxWidth` is split between characters. */
  readonly splitsWords: boolean;
}

const LINE_TERMINATOR = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const TAB_REPLACEMENT = '    ';

function measureLine(text: string, style: TextStyle): MeasuredLine {
  const trimmedText = text.trimEnd();
  return { text: trimmedText, width: measureText(trimmedText, style) };
}

/** Splits `paragraph` at its Unicode line break opportunities. As in Archi, a slash is not one. */
function splitIntoWords(paragraph: string): string[] {
  const words: string[] = [];
  const breaker = new LineBreaker(paragraph);
  let start = 0;
  for (let next = breaker.nextBreak(); next !== null; next = breaker.nextBreak()) {
    if (paragraph[next.position - 1] === '/' && next.position < paragraph.length) continue;
    words.push(paragraph.slice(start, next.position));
    start = next.position;
  }
  return words;
}

/** Splits `word` into parts of at most `maxWidth`. A part has at least one character, with its combining marks. */
function splitWord(word: string, style: TextStyle, maxWidth: number): string[] {
  const parts = [''];
  let partWidth = 0;
  for (const character of word) {
    const width = character === ' ' ? 0 : measureText(character, style);
    if (width > 0 && partWidth > 0 && partWidth + width > maxWidth) {
      parts.push('');
      partWidth = 0;
    }
    parts[parts.length - 1] += character;
    partWidth += width;
  }
  return parts;
}

function wrapParagraph(paragraph: string, style: TextStyle, options: WrapOptions): MeasuredLine[] {
  const wholeLine = measureLine(paragraph, style);
  if (wholeLine.width <= options.maxWidth) return [wholeLine];

  const lines: string[] = [];
  let line = '';
  let lineWidth = 0;
  for (const word of splitIntoWords(paragraph)) {
    const visible = measureLine(word, style);
    if (line !== '' && lineWidth + visible.width > options.maxWidth) {
      lines.push(line);
      line = '';
      lineWidth = 0;
    }
    if (visible.width > options.maxWidth && options.splitsWords) {
      const parts = splitWord(word, style, options.maxWidth);
      line = parts.pop()!;
      lineWidth = measureText(line, style);
      for (const part of parts) lines.push(part);
    } else {
      line += word;
      lineWidth += visible.width + measureText(word.slice(visible.text.length), style);
    }
  }
  lines.push(line);
  return lines.map((text) => measureLine(text, style));
}

/** Breaks `text` into at most `maxLineCount` lines without trailing whitespace. */
export function wrapText(text: string, style: TextStyle, options: WrapOptions): MeasuredLine[] {
  const lines: MeasuredLine[] = [];
  for (const paragraph of text.replaceAll('\t', TAB_REPLACEMENT).split(LINE_TERMINATOR)) {
    for (const line of wrapParagraph(paragraph, style, options)) {
      if (lines.length === options.maxLineCount) return lines;
      lines.push(line);
    }
  }
  return lines;
}
