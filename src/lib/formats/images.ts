import { imageDimensionsFromData } from 'image-dimensions';

import type { Checkpoint } from '../batching';
import type { ModelImage } from '../model/model';
import { forEachNode, type ModelDraft } from './model-draft';

/** Returns the bytes of the archive entry `imagePath`, or `null` if it is absent or damaged. */
export type ReadImageEntry = (imagePath: string) => Promise<Uint8Array | null>;

/** Android crashes on a bitmap of about 100 MB, at 4 bytes per pixel. */
const MAX_IMAGE_PIXELS = 20_000_000;
const MAX_IMAGE_SIDE = 16_384;
const MAX_IMAGE_BYTES = 20 * 1024 * 1024;
/** The types that iOS, Android and their print engines all decode. */
const DRAWABLE_TYPES = ['png', 'jpeg', 'gif', 'webp', 'bmp'];
const BMP_HEADER_BYTES = 54;

/** Loads the images that nodes show. `missingPaths` lists those that cannot be drawn. */
export async function loadImages(
  draft: ModelDraft,
  readEntry: ReadImageEntry | undefined,
  checkpoint: Checkpoint,
): Promise<{ images: Map<string, ModelImage>; missingPaths: string[] }> {
  const paths = new Set<string>();
  for (const view of draft.views.values()) {
    forEachNode(view.nodes, ({ imagePath }) => imagePath && paths.add(imagePath));
    await checkpoint();
  }

  const images = new Map<string, ModelImage>();
  for (const path of paths) {
    const bytes = await readEntry?.(path);
    const image = bytes && createImage(bytes);
    if (image) images.set(path, image);
  }
  return { images, missingPaths: [...paths].filter((path) => !images.has(path)) };
}

function createImage(bytes: Uint8Array): ModelImage | null {
  const header = bytes.length <= MAX_IMAGE_BYTES ? readImageHeader(bytes) : undefined;
  if (!header || !DRAWABLE_TYPES.includes(header.type)) return null;
  const { type, width, height } = header;
  const isDrawable =
    Math.min(width, height) > 0 &&
    Math.max(width, height) <= MAX_IMAGE_SIDE &&
    width * height <= MAX_IMAGE_PIXELS;
  return isDrawable ? { bytes, mimeType: `image/${type}`, width, height } : null;
}

function readImageHeader(bytes: Uint8Array): { type: string; width: number; height: number } | undefined {
  // Archi accepts BMP files, which image-dimensions does not know. A negative height means top-down rows.
  if (bytes.length >= BMP_HEADER_BYTES && String.fromCharCode(bytes[0], bytes[1]) === 'BM') {
    const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
    return { type: 'bmp', width: view.getInt32(18, true), height: Math.abs(view.getInt32(22, true)) };
  }
  return imageDimensionsFromData(bytes);
}
