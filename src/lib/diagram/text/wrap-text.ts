import { LineBreaker } from 'linebreak';

import { measureText } from './measure-text';
import type { TextStyle } from './text-style';

export interface MeasuredLine {
  readonly text: string;
  readonly width: number;
}

interface WrapOptions {
  readonly maxWidth: number;
  readonly maxLineCount: number;
  /** Whether a word wider than `maxWidth` is split between characters. */
  readonly splitsWords: boolean;
}

const LINE_TERMINATOR = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const TAB_REPLACEMENT = '    ';
/** Matches most words. They have no break opportunity, so the line breaker is skipped. */
const PLAIN_WORD = /^[\w.,]+$/;
/** Archi also breaks between a hyphen and a digit, and before an opening parenthesis. */
const ADDITIONAL_BREAK = /(?<=\w-)(?=\d)|(?<=\w)(?=\()/;
/** A word that must be split is split after punctuation, if that suffices. */
const PART_UP_TO_PUNCTUATION = /[^.,:;)\]]*[.,:;)\]]+|[^.,:;)\]]+/g;

/** Splits `word` at its Unicode line break opportunities. As in Archi, a slash is not one. */
function splitIntoSegments(word: string): string[] {
  if (PLAIN_WORD.test(word)) return [word];
  const segments: string[] = [];
  const breaker = new LineBreaker(word);
  let start = 0;
  for (let next = breaker.nextBreak(); next !== null; next = breaker.nextBreak()) {
    if (word[next.position - 1] === '/' && next.position < word.length) continue;
    segments.push(word.slice(start, next.position));
    start = next.position;
  }
  return segments.flatMap((segment) => segment.split(ADDITIONAL_BREAK));
}

function wrapParagraph(paragraph: string, style: TextStyle, options: WrapOptions): MeasuredLine[] {
  const { maxWidth, splitsWords } = options;
  const spaceWidth = measureText(' ', style);
  const lines: MeasuredLine[] = [];
  let text = '';
  let width = 0;
  // Spaces join a line only if a character follows them on it.
  let pendingSpaceCount = -1;

  function fitsLine(partWidth: number): boolean {
    return width + pendingSpaceCount * spaceWidth + partWidth <= maxWidth;
  }

  function breakLine(): void {
    if (text !== '') lines.push({ text, width });
    text = '';
    width = 0;
    pendingSpaceCount = 0;
  }

  function appendPart(part: string, partWidth: number): void {
    text += ' '.repeat(pendingSpaceCount) + part;
    width += pendingSpaceCount * spaceWidth + partWidth;
    pendingSpaceCount = 0;
  }

  function appendCharacters(characters: string): void {
    for (const character of characters) {
      // A combining mark has no width, so it stays with its character.
      const characterWidth = measureText(character, style);
      if (characterWidth > 0 && !fitsLine(characterWidth)) breakLine();
      appendPart(character, characterWidth);
    }
  }

  function appendSegment(segment: string, segmentWidth: number): void {
    const isTooWide = splitsWords && segmentWidth > maxWidth;
    const parts = isTooWide ? segment.match(PART_UP_TO_PUNCTUATION)! : [segment];
    for (const part of parts) {
      const partWidth = part === segment ? segmentWidth : measureText(part, style);
      if (!fitsLine(partWidth)) breakLine();
      if (isTooWide && partWidth > maxWidth) appendCharacters(part);
      else appendPart(part, partWidth);
    }
  }

  for (const word of paragraph.split(' ')) {
    pendingSpaceCount++;
    if (word === '') continue;
    const wordWidth = measureText(word, style);
    if (fitsLine(wordWidth)) {
      appendPart(word, wordWidth);
      continue;
    }
    for (const segment of splitIntoSegments(word)) {
      appendSegment(segment, segment === word ? wordWidth : measureText(segment, style));
    }
  }
  lines.push({ text, width });
  return lines;
}

/** Breaks `text` into at most `maxLineCount` lines without trailing spaces. */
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
