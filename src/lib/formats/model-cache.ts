import { TextDecoder } from '@exodus/bytes/encoding.js';
import { utf8fromStringLoose, utf8toStringLoose } from '@exodus/bytes/utf8.js';

import { createCheckpoint } from '../batching';
import type { Model, ModelImage } from '../model/model';
import { packSections, unpackSections } from './cache-sections';
import { decodeInChunks } from './decode-chunks';

// The sections of a cache are its signature, the `Header`, arrays of the items of each collection, and the bytes of
// each image. All but the images are JSON.

/** Increment when the layout changes, or when the reader gives another Model for the same file. */
const CACHE_VERSION = 2;

/** The maximum number of items per section, which keeps each `JSON.stringify` call short. */
const SECTION_SIZE_BY_COLLECTION = { folders: 500, elements: 500, relationships: 500, views: 1 };

type CollectionName = keyof typeof SECTION_SIZE_BY_COLLECTION;

const COLLECTION_NAMES = Object.keys(SECTION_SIZE_BY_COLLECTION) as CollectionName[];

interface Header {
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
  const sections = [utf8fromStringLoose(createSignature(cacheKey)), encodeJson(createHeader(model))];
  for (const name of COLLECTION_NAMES) {
    const items = [...model[name].values()];
    const sectionSize = SECTION_SIZE_BY_COLLECTION[name];
    for (let index = 0; index < items.length; index += sectionSize) {
      sections.push(encodeJson(items.slice(index, index + sectionSize)));
      await checkpoint();
    }
  }
  model.images.forEach((image) => sections.push(image.bytes));
  return packSections(sections, checkpoint);
}

/** Returns `null` if `bytes` is corrupt or truncated, or was written with another `cacheKey`. */
export function deserializeModel(bytes: Uint8Array, cacheKey: string): Model | null {
  const sections = unpackSections(bytes);
  if (!sections?.length || utf8toStringLoose(sections[0]) !== createSignature(cacheKey)) return null;

  let sectionIndex = 1;
  const readSection = (): Uint8Array => sections[sectionIndex++];
  const header = decodeJson<Header>(readSection());
  const readCollection = <Item extends { id: string }>(name: CollectionName): Map<string, Item> => {
    const items = new Map<string, Item>();
    while (items.size < header.itemCounts[name]) {
      decodeJson<Item[]>(readSection()).forEach((item) => items.set(item.id, item));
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
}

function createSignature(cacheKey: string): string {
  return JSON.stringify([CACHE_VERSION, cacheKey]);
}

function createHeader({ folders, elements, relationships, views, images, ...fields }: Model): Header {
  return {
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

function encodeJson(value: unknown): Uint8Array {
  return utf8fromStringLoose(JSON.stringify(value));
}

function decodeJson<Value>(section: Uint8Array): Value {
  return JSON.parse(decodeInChunks(new TextDecoder(), section));
}
