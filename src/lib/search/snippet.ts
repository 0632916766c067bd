import { collapseWhitespace, findMatchRanges, type TextRange } from './normalize-text';

export interface Snippet {
  readonly text: string;
  readonly ranges: readonly TextRange[];
}

const ELLIPSIS = '…';
/** More than any row shows after the first match. */
const MAX_TRAILING_LENGTH = 160;
const MIN_LEADING_COLUMN_COUNT = 6;
const FIRST_CJK_CHARACTER = '\u2e80';
/** Latin capitals, Greek and Cyrillic. */
const WIDE_LETTER_PATTERN = /[A-Z\u0370-\u052f]/;

/**
 * Returns `text` on one line with `query` marked. If the first match would end beyond `columnCount` Latin
 * characters, the start of the text is cut so that the match stays visible in a row of that width.
 * The text ends at most `trailingLength` code units after that match.
 */
export function createSnippet(
  text: string,
  query: string,
  columnCount: number,
  trailingLength = MAX_TRAILING_LENGTH,
): Snippet {
  const line = collapseWhitespace(text);
  const [firstRange = { start: 0, end: 0 }] = findMatchRanges(line, query, 1);
  const start = findSnippetStart(line, firstRange, columnCount);
  const end = alignToCodePoint(line, firstRange.end + trailingLength);
  const excerpt = line.slice(start, end);
  return joinSnippets(
    [
      start > 0 && ELLIPSIS,
      { text: excerpt, ranges: findMatchRanges(excerpt, query) },
      end < line.length && ELLIPSIS,
    ],
    '',
  );
}

/** Omits the `parts` that are empty, `false` or absent. */
export function joinSnippets(
  parts: readonly (Snippet | string | false | null | undefined)[],
  separator = ' · ',
): Snippet {
  let text = '';
  const ranges: TextRange[] = [];
  for (const part of parts) {
    const snippet = typeof part === 'string' ? { text: part, ranges: [] } : part;
    if (!snippet || snippet.text === '') continue;
    if (text !== '') text += separator;
    for (const { start, end } of snippet.ranges)
      ranges.push({ start: text.length + start, end: text.length + end });
    text += snippet.text;
  }
  return { text, ranges };
}

function findSnippetStart(line: string, match: TextRange, columnCount: number): number {
  if (findOffsetBefore(line, match.end, columnCount) === 0) return 0;
  const start = Math.min(
    findOffsetBefore(line, match.end, columnCount * 0.7),
    findOffsetBefore(line, match.start, MIN_LEADING_COLUMN_COUNT),
  );
  if (start === 0) return 0;
  const wordStart = line.indexOf(' ', start - 1) + 1;
  return wordStart > 0 && wordStart <= match.start ? wordStart : alignToCodePoint(line, start);
}

/** Returns the offset that lies `columnCount` columns before `offset`. */
function findOffsetBefore(line: string, offset: number, columnCount: number): number {
  let index = offset;
  for (let remainingCount = columnCount; index > 0 && remainingCount > 0; index--) {
    remainingCount -= estimateColumnCount(line[index - 1]);
  }
  return index;
}

/** The approximate width of `character`, relative to a lowercase Latin letter. */
function estimateColumnCount(character: string): number {
  if (character >= FIRST_CJK_CHARACTER) return 2;
  return WIDE_LETTER_PATTERN.test(character) ? 1.2 : 1;
}

/** Moves `offset` out of the middle of a surrogate pair. */
function alignToCodePoint(line: string, offset: number): number {
  return (line.codePointAt(offset - 1) ?? 0) > 0xffff ? offset - 1 : offset;
}
