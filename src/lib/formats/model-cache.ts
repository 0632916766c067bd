import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';
import CRC32 from 'crc-32';

import { createCheckpoint, type Checkpoint } from '../batching';
import type { Model, ModelImage } from '../model/model';

// A cache is a sequence of sections, each of which is a 32-bit length, a CRC-32 and a payload. The first payload is the
// `Header` as JSON. JSON arrays of the items of each collection follow, and then the bytes of each image.

/** Increment when the layout changes, or when the reader gives another Model for the same file. */
const CACHE_VERSION = 1;
const SECTION_HEADER_BYTES = 8;
const CRC_CHUNK_BYTES = 256 * 1024;

/** The maximum number of items per section, which keeps each `JSON.stringify` call short. */
const SECTION_SIZE_BY_COLLECTION = { folders: 500, elements: 500, relationships: 500, views: 1 };

type CollectionName = keyof typeof SECTION_SIZE_BY_COLLECTION;

const COLLECTION_NAMES = Object.keys(SECTION_SIZE_BY_COLLECTION) as CollectionName[];

interface Header {
  readonly version: number;
  readonly cacheKey: string;
  readonly fields: Omit<Model, CollectionName | 'images'>;
  readonly itemCounts: Record<CollectionName, number>;
  readonly images: readonly (Omit<ModelImage, 'bytes'> & { readonly path: string })[];
}

/** `cacheKey` names everything that `model` depends on: the file, the app version and the language. */
export async function serializeModel(
  model: Model,
  cacheKey: string,
  signal?: AbortSignal,
): Promise<Uint8Array> {
  const checkpoint = createCheckpoint(signal);
  const payloads = [encodeJson(createHeader(model, cacheKey))];
  for (const name of COLLECTION_NAMES) {
    const items = [...model[name].values()];
    const sectionSize = SECTION_SIZE_BY_COLLECTION[name];
    for (let index = 0; index < items.length; index += sectionSize) {
      payloads.push(encodeJson(items.slice(index, index + sectionSize)));
      await checkpoint();
    }
  }
  model.images.forEach((image) => payloads.push(image.bytes));
  return writeSections(payloads, checkpoint);
}

/** Returns `null` if `bytes` is corrupt or truncated, or was written with another `cacheKey`. */
export function deserializeModel(bytes: Uint8Array, cacheKey: string): Model | null {
  const readSection = createSectionReader(bytes);
  try {
    const header = decodeJson<Header>(readSection());
    if (header.version !== CACHE_VERSION || header.cacheKey !== cacheKey) return null;
    const readCollection = <Item extends { id: string }>(name: CollectionName): Map<string, Item> => {
      const items = new Map<string, Item>();
      while (items.size < header.itemCounts[name]) {
        for (const item of decodeJson<Item[]>(readSection())) items.set(item.id, item);
      }
      return items;
    };
    return {
      ...header.fields,
      folders: readCollection('folders'),
      elements: readCollection('elements'),
      relationships: readCollection('relationships'),
      views: readCollection('views'),
      // The bytes are copied, so that an image does not keep the whole cache in memory.
      images: new Map(
        header.images.map(({ path, ...image }) => [path, { ...image, bytes: new Uint8Array(readSection()) }]),
      ),
    };
  } catch {
    return null;
  }
}

function createHeader(model: Model, cacheKey: string): Header {
  const { folders, elements, relationships, views, images, ...fields } = model;
  return {
    version: CACHE_VERSION,
    cacheKey,
    fields,
    itemCounts: {
      folders: folders.size,
      elements: elements.size,
      relationships: relationships.size,
      views: views.size,
    },
    images: [...images].map(([path, { mimeType, width, height }]) => ({ path, mimeType, width, height })),
  };
}

async function writeSections(payloads: readonly Uint8Array[], checkpoint: Checkpoint): Promise<Uint8Array> {
  const bytes = new Uint8Array(
    payloads.reduce((sum, payload) => sum + SECTION_HEADER_BYTES + payload.length, 0),
  );
  const view = new DataView(bytes.buffer);
  let offset = 0;
  for (const payload of payloads) {
    let crc = 0;
    for (let start = 0; start < payload.length; start += CRC_CHUNK_BYTES) {
      crc = CRC32.buf(payload.subarray(start, start + CRC_CHUNK_BYTES), crc);
      await checkpoint();
    }
    view.setUint32(offset, payload.length);
    view.setInt32(offset + 4, crc);
    bytes.set(payload, offset + SECTION_HEADER_BYTES);
    offset += SECTION_HEADER_BYTES + payload.length;
  }
  return bytes;
}

/** The returned function gives the next payload. It throws if that is absent, truncated or corrupt. */
function createSectionReader(bytes: Uint8Array): () => Uint8Array {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  let offset = 0;
  return () => {
    const start = offset + SECTION_HEADER_BYTES;
    const end = start + view.getUint32(offset);
    const payload = bytes.subarray(start, end);
    if (end > bytes.length || CRC32.buf(payload) !== view.getInt32(offset + 4)) {
      throw new Error(`Corrupt cache section at offset ${offset}`);
    }
    offset = end;
    return payload;
  };
}

function encodeJson(value: unknown): Uint8Array {
  return utf8fromStringLoose(JSON.stringify(value));
}

function decodeJson<Value>(payload: Uint8Array): Value {
  return JSON.parse(utf8toStringLoose(payload));
}
