/** `end` is exclusive. */
export interface TextRange {
  readonly start: number;
  readonly end: number;
}

export function normalizeText(text: string): string {
  return text.toLowerCase();
}

export function findMatchRanges(text: string, query: string): TextRange[] {
  const start = normalizeText(text).indexOf(normalizeText(query));
  return start < 0 || query === '' ? [] : [{ start, end: start + query.length }];
}
