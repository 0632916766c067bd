/** Splits at the space nearest to the middle, or at the middle of a text without spaces. */
export function splitIntoTwoLines(text: string): [string, string] {
  const characters = [...text.trim()];
  const middle = Math.ceil(characters.length / 2);
  const spaceIndexes = [characters.lastIndexOf(' ', middle), characters.indexOf(' ', middle)].filter(
    (index) => index > 0,
  );
  const [splitIndex = middle] = spaceIndexes.sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle));
  return [characters.slice(0, splitIndex).join(''), characters.slice(splitIndex).join('').trim()];
}
