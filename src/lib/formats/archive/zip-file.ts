import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import CRC32 from 'crc-32';
import { Inflate } from 'fflate';

import type { Checkpoint } from '../../batching';

// fflate's `unzipSync` blocks and trusts the declared sizes, and its `Unzip` stream finds the end of an entry by
// searching the compressed data for a signature. This module reads the directory and leaves inflating to fflate.

export interface ZipEntry {
  readonly name: string;
  readonly isStored: boolean;
  readonly crc: number;
  readonly size: number;
  readonly compressedSize: number;
  readonly headerOffset: number;
}

const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const MAX_COMMENT_BYTES = 0xffff;
const DIRECTORY_SIGNATURE = 0x02014b50;
const DIRECTORY_HEADER_BYTES = 46;
const LOCAL_HEADER_BYTES = 30;
const ZIP64_PLACEHOLDER = 0xffffffff;
const ZIP64_EXTRA_ID = 1;
const ZIP64_LOCATOR_BYTES = 20;
/** Deflate expands at most 1,032 times, so one chunk gives at most 4 MB. */
const CHUNK_BYTES = 4096;

export function isZipFile(bytes: Uint8Array): boolean {
  return bytes[0] === 0x50 && bytes[1] === 0x4b && (bytes[2] === 3 || bytes[2] === 5);
}

/** Reads the central directory. Throws if it is absent or damaged. */
export function listZipEntries(bytes: Uint8Array): ZipEntry[] {
  const view = createDataView(bytes);
  const entries: ZipEntry[] = [];
  let offset = findDirectoryOffset(view);
  while (view.getUint32(offset, true) === DIRECTORY_SIGNATURE) {
    const nameOffset = offset + DIRECTORY_HEADER_BYTES;
    const extraOffset = nameOffset + view.getUint16(offset + 28, true);
    const commentOffset = extraOffset + view.getUint16(offset + 30, true);
    const readField = createFieldReader(view, extraOffset, commentOffset);
    entries.push({
      name: utf8toStringLoose(bytes.subarray(nameOffset, extraOffset)),
      isStored: view.getUint16(offset + 10, true) === 0,
      crc: view.getInt32(offset + 16, true),
      size: readField(offset + 24),
      compressedSize: readField(offset + 20),
      headerOffset: readField(offset + 42),
    });
    offset = commentOffset + view.getUint16(offset + 32, true);
  }
  return entries;
}

/** Allocates `entry.size` bytes. Throws if the data has another size or checksum, as encrypted data does. */
export async function extractZipEntry(
  bytes: Uint8Array,
  entry: ZipEntry,
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const view = createDataView(bytes);
  const { headerOffset } = entry;
  const variableFieldBytes =
    view.getUint16(headerOffset + 26, true) + view.getUint16(headerOffset + 28, true);
  const input = bytes
    .subarray(headerOffset + LOCAL_HEADER_BYTES + variableFieldBytes)
    .subarray(0, entry.compressedSize);

  const output = new Uint8Array(entry.size);
  let outputLength = 0;
  let crc = 0;
  const appendChunk = (chunk: Uint8Array): void => {
    // `set` throws as soon as the data exceeds the declared size.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
    crc = CRC32.buf(chunk, crc);
  };
  const inflate = new Inflate(appendChunk);
  for (let offset = 0; offset < input.length; offset += CHUNK_BYTES) {
    const chunk = input.subarray(offset, offset + CHUNK_BYTES);
    if (entry.isStored) appendChunk(chunk);
    else inflate.push(chunk, offset + CHUNK_BYTES >= input.length);
    await checkpoint();
  }
  if (outputLength !== entry.size || crc !== entry.crc)
    throw new Error(`Size or CRC mismatch in ${entry.name}`);
  return output;
}

function findDirectoryOffset(view: DataView): number {
  const lastOffset = view.byteLength - END_RECORD_BYTES;
  for (let offset = lastOffset; offset >= Math.max(0, lastOffset - MAX_COMMENT_BYTES); offset--) {
    if (view.getUint32(offset, true) !== END_RECORD_SIGNATURE) continue;
    const directoryOffset = view.getUint32(offset + 16, true);
    if (directoryOffset !== ZIP64_PLACEHOLDER) return directoryOffset;
    const zip64EndRecordOffset = view.getUint32(offset - ZIP64_LOCATOR_BYTES + 8, true);
    return view.getUint32(zip64EndRecordOffset + 48, true);
  }
  throw new Error('No end of central directory record');
}

/** ZIP64 moves fields to an extra block, in the order size, compressed size, offset. Read them in that order. */
function createFieldReader(view: DataView, extraStart: number, extraEnd: number): (offset: number) => number {
  let blockOffset = extraStart;
  while (blockOffset + 4 <= extraEnd && view.getUint16(blockOffset, true) !== ZIP64_EXTRA_ID) {
    blockOffset += 4 + view.getUint16(blockOffset + 2, true);
  }
  let zip64FieldCount = 0;
  return (offset) => {
    const value = view.getUint32(offset, true);
    if (value !== ZIP64_PLACEHOLDER) return value;
    const fieldOffset = blockOffset + 4 + 8 * zip64FieldCount++;
    return view.getUint32(fieldOffset, true) + view.getUint32(fieldOffset + 4, true) * 2 ** 32;
  };
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}
