import type { Checkpoint } from '../batching';

// The container of the model cache, in 32-bit words: a checksum of all that follows, and then for each section its
// length in bytes and its payload, padded to a whole word.

const WORD_BYTES = 4;
const CHECKSUM_BATCH_WORDS = 64 * 1024;
const CHECKSUM_SEED = 0x811c9dc5 | 0;
const CHECKSUM_MULTIPLIER = 0x9e3779b1 | 0;

export async function packSections(
  payloads: readonly Uint8Array[],
  checkpoint: Checkpoint,
): Promise<Uint8Array> {
  const words = new Int32Array(payloads.reduce((sum, payload) => sum + countSectionWords(payload.length), 1));
  const bytes = new Uint8Array(words.buffer);
  let wordIndex = 1;
  for (const payload of payloads) {
    words[wordIndex] = payload.length;
    bytes.set(payload, (wordIndex + 1) * WORD_BYTES);
    wordIndex += countSectionWords(payload.length);
  }

  let checksum = CHECKSUM_SEED;
  for (let start = 1; start < words.length; start += CHECKSUM_BATCH_WORDS) {
    checksum = updateChecksum(checksum, words.subarray(start, start + CHECKSUM_BATCH_WORDS));
    await checkpoint();
  }
  words[0] = checksum;
  return bytes;
}

/** Returns `null` if `bytes` is not what `packSections` returned. */
export function unpackSections(bytes: Uint8Array): Uint8Array[] | null {
  if (bytes.length % WORD_BYTES !== 0) return null;
  const alignedBytes = bytes.byteOffset % WORD_BYTES === 0 ? bytes : new Uint8Array(bytes);
  const words = new Int32Array(alignedBytes.buffer, alignedBytes.byteOffset, bytes.length / WORD_BYTES);
  if (words[0] !== updateChecksum(CHECKSUM_SEED, words.subarray(1))) return null;

  const payloads: Uint8Array[] = [];
  for (let wordIndex = 1; wordIndex < words.length; wordIndex += countSectionWords(words[wordIndex] >>> 0)) {
    const start = (wordIndex + 1) * WORD_BYTES;
    payloads.push(bytes.subarray(start, start + words[wordIndex]));
  }
  return payloads;
}

function countSectionWords(payloadLength: number): number {
  return 1 + Math.ceil(payloadLength / WORD_BYTES);
}

/**
 * Each step is a bijection of the state, so a change to one word always changes the result.
 * A CRC works on bytes, and without a JIT it takes several times longer than parsing the cache.
 */
function updateChecksum(checksum: number, words: Int32Array): number {
  const { imul } = Math;
  const wordCount = words.length;
  let state = checksum;
  for (let index = 0; index < wordCount; index++) {
    state = imul(state ^ (state >>> 15) ^ words[index], CHECKSUM_MULTIPLIER);
  }
  return state;
}
