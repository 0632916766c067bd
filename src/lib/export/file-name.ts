export type ExportFormat = 'png' | 'pdf';

/** File systems allow 255 bytes. The rest is for the extension and for a suffix such as " (2)". */
const MAX_STEM_BYTES = 200;

/** Control characters, lone surrogates, and characters that a file system or a `java.net.URI` rejects. */
const FORBIDDEN_CHARACTER = /[\u0000-\u001f\u007f-\u009f\ud800-\udfff\ufffe\uffff/\\:*?"<>|^]/gu;
/** These can display "fdp.exe" as "exe.pdf". */
const DIRECTION_CONTROL = /[\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(?= *(\.|$))/i;

function truncateToBytes(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  let byteCount = 0;
  let length = 0;
  for (const character of text) {
    byteCount += encoder.encode(character).length;
    if (byteCount > maxBytes) break;
    length += character.length;
  }
  return text.slice(0, length);
}

function createStem(name: string): string {
  const stem = name
    .replace(FORBIDDEN_CHARACTER, ' ')
    .replace(DIRECTION_CONTROL, '')
    .normalize()
    // On Android, expo-file-system passes brackets unencoded to `java.net.URI`, which throws.
    .replaceAll('[', '(')
    .replaceAll(']', ')')
    .replace(/\s+/g, ' ')
    .replace(/^[ .-]+/, '');
  return truncateToBytes(stem, MAX_STEM_BYTES)
    .replace(/[ .]+$/, '')
    .replace(WINDOWS_DEVICE_NAME, '$1_');
}

/** Returns a file name that is valid on every file system. `fallbackName` replaces a `name` with no usable character. */
export function createFileName(name: string, fallbackName: string, format: ExportFormat): string {
  return `${createStem(name) || createStem(fallbackName)}.${format}`;
}
