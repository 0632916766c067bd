import type { SourceFile } from '@/services/source-files';

/** `overrides` can set another `sizeBytes`, or a `readBytes` that fails or waits. */
export function createFakeSourceFile(
  name: string,
  content: Uint8Array | string,
  overrides: Partial<SourceFile> = {},
) {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  const file = {
    name,
    sizeBytes: bytes.length,
    readCount: 0,
    isReleased: false,
    async readBytes() {
      file.readCount += 1;
      return bytes;
    },
    async release() {
      file.isReleased = true;
    },
    ...overrides,
  };
  return file;
}

export function createFakeFilePicker() {
  const filePicker = {
    /** The result of the next pick only: a file, an error to reject with, or `null` for Cancel. */
    nextFile: null as SourceFile | Error | null,
    pickCount: 0,
    async pickFile() {
      const { nextFile } = filePicker;
      filePicker.nextFile = null;
      filePicker.pickCount += 1;
      if (nextFile instanceof Error) throw nextFile;
      return nextFile;
    },
  };
  return filePicker;
}
