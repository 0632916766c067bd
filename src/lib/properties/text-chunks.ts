interface ChunkLimits {
  readonly length: number;
  readonly lineCount: number;
}

const PREVIEW_LIMITS: ChunkLimits = { length: 180, lineCount: 4 };
/** Text within these limits has no preview, because "Show more" would add only a few words. */
const SHORT_TEXT_LIMITS: ChunkLimits = { length: 280, lineCount: 6 };
/** One row of the list. A native text view lays out all of its text at once. */
const ROW_LIMITS: ChunkLimits = { length: 3000, lineCount: 80 };

/** Splits `text` into chunks that are each quick to lay out, preferably at line breaks. */
export function splitText(text: string): string[] {
  const cleanText = normalizeLineBreaks(text);
  const chunks: string[] = [];
  for (let start = 0; start < cleanText.length;) {
    const end = findChunkEnd(cleanText, start, ROW_LIMITS);
    chunks.push(cleanText.slice(start, end));
    // The boundary between two rows replaces one line break or space.
    start = /[\n ]/.test(cleanText.charAt(end)) ? end + 1 : end;
  }
  return chunks;
}

/** Returns the beginning of a long `text` with an ellipsis, or `null` if `text` is short. */
export function getTextPreview(text: string): string | null {
  const cleanText = normalizeLineBreaks(text);
  if (findChunkEnd(cleanText, 0, SHORT_TEXT_LIMITS) === cleanText.length) return null;
  return `${cleanText.slice(0, findChunkEnd(cleanText, 0, PREVIEW_LIMITS)).trimEnd()}…`;
}

function normalizeLineBreaks(text: string): string {
  return text.trim().replace(/\r\n?/g, '\n');
}

function findChunkEnd(text: string, start: number, limits: ChunkLimits): number {
  const candidate = text.slice(start, start + limits.length);
  const lines = candidate.split('\n');
  if (lines.length > limits.lineCount) return start + lines.slice(0, limits.lineCount).join('\n').length;
  if (start + candidate.length === text.length) return text.length;

  const breakIndex = [candidate.lastIndexOf('\n'), candidate.lastIndexOf(' ')].find(
    (index) => index > limits.length / 2,
  );
  const endsInHighSurrogate = /[\uD800-\uDBFF]$/.test(candidate);
  return start + (breakIndex ?? candidate.length - (endsInHighSurrogate ? 1 : 0));
}
