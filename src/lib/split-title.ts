/** Bounds the search for the second line in a text of zero-width characters. */
const MAX_LINE_LENGTH = 100;

/**
 * Splits at the space nearest to the middle, or later if the second line would not fit. Only the first line can then
 * overflow, so a long title has one ellipsis and keeps both its start and its end.
 */
export function splitIntoTwoLines(text: string, fitsLine: (line: string) => boolean): [string, string] {
  const characters = [...text.trim()];
  const splitIndex = Math.max(findMiddleIndex(characters), findLastLineIndex(characters, fitsLine));
  return [characters.slice(0, splitIndex).join('').trim(), characters.slice(splitIndex).join('').trim()];
}

/** Returns the space nearest to the middle, or the middle of a text without spaces. */
function findMiddleIndex(characters: readonly string[]): number {
  const middle = Math.ceil(characters.length / 2);
  const spaceIndexes = [characters.lastIndexOf(' ', middle), characters.indexOf(' ', middle)].filter(
    (index) => index > 0,
  );
  return spaceIndexes.sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle)).at(0) ?? middle;
}

/** Returns the start of the longest suffix that fits a line, at a word if the suffix contains the start of one. */
function findLastLineIndex(characters: readonly string[], fitsLine: (line: string) => boolean): number {
  const minIndex = Math.max(0, characters.length - MAX_LINE_LENGTH);
  let index = characters.length;
  while (index > minIndex && fitsLine(characters.slice(index - 1).join(''))) index--;
  if (index === 0) return 0;
  const spaceIndex = characters.indexOf(' ', index - 1);
  return spaceIndex === -1 ? index : spaceIndex;
}
