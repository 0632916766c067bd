import type { TextDecoder } from '@exodus/bytes/encoding.js';

/**
 * Hermes has no native decoder. There, `@exodus/bytes` is several times faster on the ASCII prefix of its input than
 * on the rest, so small chunks confine the cost of a non-ASCII character.
 */
const CHUNK_BYTES = 4 * 1024;

export type Decoder = InstanceType<typeof TextDecoder>;

/** Streams `bytes` through `decoder`, which keeps an incomplete last character for the next call. */
export function decodeInChunks(decoder: Decoder, bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    chunks.push(decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTES), { stream: true }));
  }
  return chunks.join('');
}
