import { getBOMEncoding, legacyHookDecode, normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

import type { Checkpoint } from '../../batching';
import { decodeInChunks, type Decoder } from '../decode-chunks';
import { ModelReadError } from '../read-error';
import { removePrefix } from './xml-element';

const HEAD_BYTES = 64 * 1024;
const BATCH_BYTES = 256 * 1024;
const DECLARED_ENCODING = /^\s*<\?xml[^>]*?\sencoding\s*=\s*["']([^"']*)/;
const COMMENT_OR_TAG_NAME = /<!--[^]*?(?:-->|$)|<(!ENTITY|[A-Za-z_][\w.:-]*)/g;

/** Decodes a model's XML. Content whose root is not `model` is rejected after its first bytes. */
export async function decodeModelText(bytes: Uint8Array, checkpoint: Checkpoint): Promise<string> {
  const head = legacyHookDecode(bytes.subarray(0, HEAD_BYTES));
  assertModelRoot(head);

  const decodeBatch = createBatchDecoder(getBOMEncoding(bytes) ?? getDeclaredEncoding(head));
  const batches: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += BATCH_BYTES) {
    batches.push(decodeBatch(bytes.subarray(offset, offset + BATCH_BYTES)));
    await checkpoint();
  }
  return batches.join('');
}

function assertModelRoot(head: string): void {
  for (const [, tagName] of head.matchAll(COMMENT_OR_TAG_NAME)) {
    if (!tagName) continue;
    if (tagName === '!ENTITY') throw new ModelReadError('entityDefinitions');
    if (removePrefix(tagName) === 'model') return;
    break;
  }
  throw new ModelReadError('unsupported');
}

function getDeclaredEncoding(head: string): string {
  const label = DECLARED_ENCODING.exec(head)?.[1] ?? 'utf-8';
  // A declaration that is legible without a byte order mark is not in UTF-16, whatever it states.
  return normalizeEncoding(label)?.startsWith('utf-16') ? 'utf-8' : label;
}

/** The decoder is never flushed, so a file that ends inside a character is reported as truncated XML. */
function createBatchDecoder(encoding: string): (batch: Uint8Array) => string {
  let decoder: Decoder | undefined;
  return (batch) => {
    try {
      decoder ??= new TextDecoder(encoding, { fatal: true });
      return decodeInChunks(decoder, batch);
    } catch {
      throw new ModelReadError('unsupportedEncoding');
    }
  };
}
