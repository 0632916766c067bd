import { CLUSTER_PATTERN, foldCharacters } from './fold-characters';

/** UTF-16 offsets. `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

const IRREGULAR_WHITESPACE_PATTERN = /\s{2,}|[^\S ]/g;
/** Chinese and Japanese have no spaces between words, so whitespace there is only a manual line break. */
const CJK_SPACE_PATTERN = /([\u3041-\u30ff\u4e00-\u9fff]) (?=[\u3041-\u30ff\u4e00-\u9fff])/g;

/** Trims `text`, and replaces each run of whitespace or line breaks with one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(IRREGULAR_WHITESPACE_PATTERN, ' ').trim();
}

/** Returns the form in which a query and a text are compared. It never contains a line break. */
export function normalizeText(text: string): string {
  return collapseWhitespace(foldCharacters(text)).replace(CJK_SPACE_PATTERN, '$1');
}

/** Returns the first `maxCount` occurrences of `query` as ascending, disjoint ranges of the original `text`. */
export function findMatchRanges(text: string, query: string, maxCount = Infinity): TextRange[] {
  const normalizedText = normalizeText(text);
  const normalizedRanges = findOccurrences(normalizedText, normalizeText(query), maxCount);
  if (normalizedRanges.length === 0) return [];

  const sources = mapToSource(text, normalizedText.slice(0, normalizedRanges.at(-1)!.end));
  const ranges: TextRange[] = [];
  for (const normalizedRange of normalizedRanges) {
    // Two occurrences can share a cluster, as "s" does in "ß".
    const start = Math.max(sources[normalizedRange.start].start, ranges.at(-1)?.end ?? 0);
    const { end } = sources[normalizedRange.end - 1];
    if (start < end) ranges.push({ start, end });
  }
  return ranges;
}

function findOccurrences(text: string, substring: string, maxCount: number): TextRange[] {
  const ranges: TextRange[] = [];
  let start = substring === '' ? -1 : text.indexOf(substring);
  while (start >= 0 && ranges.length < maxCount) {
    const end = start + substring.length;
    ranges.push({ start, end });
    start = text.indexOf(substring, end);
  }
  return ranges;
}

/** Returns, for each code unit of `normalizedPrefix`, the range of the cluster in `text` that produced it. */
function mapToSource(text: string, normalizedPrefix: string): TextRange[] {
  const sources: TextRange[] = [];
  for (const { 0: cluster, index } of text.matchAll(CLUSTER_PATTERN)) {
    if (sources.length >= normalizedPrefix.length) break;
    const source = { start: index, end: index + cluster.length };
    for (const codeUnit of foldCharacters(cluster).split('')) {
      const isDroppedWhitespace = codeUnit.trim() === '' && normalizedPrefix[sources.length] !== ' ';
      if (!isDroppedWhitespace) sources.push(source);
    }
  }
  return sources;
}
