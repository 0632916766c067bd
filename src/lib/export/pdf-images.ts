import type { PDFContext, PDFDict, PDFObject, PDFRef } from '@cantoo/pdf-lib';

import { loadPdfLib } from './load-pdf-lib';

/** Returns the values that `object` contains: a stream's dictionary, keys and values, or array items. */
function listChildren(object: PDFObject | undefined): PDFObject[] {
  const { PDFArray, PDFDict, PDFRawStream } = loadPdfLib();
  if (object instanceof PDFRawStream) return [object.dict];
  if (object instanceof PDFDict) return object.entries().flat();
  return object instanceof PDFArray ? object.asArray() : [];
}

function isSameBytes(a: Uint8Array, b: Uint8Array): boolean {
  if (a.length !== b.length) return false;
  for (let index = 0; index < a.length; index++) if (a[index] !== b[index]) return false;
  return true;
}

/** Compares by content, and follows references such as an image's mask and color space. */
function isSameObject(context: PDFContext, first: PDFObject, second: PDFObject): boolean {
  const { PDFRawStream } = loadPdfLib();
  const [a, b] = [context.lookup(first), context.lookup(second)];
  if (a instanceof PDFRawStream && !(b instanceof PDFRawStream && isSameBytes(a.contents, b.contents)))
    return false;
  const [childrenOfA, childrenOfB] = [listChildren(a), listChildren(b)];
  if (childrenOfA.length === 0) return String(a) === String(b);
  return (
    childrenOfA.length === childrenOfB.length &&
    childrenOfA.every((child, index) => isSameObject(context, child, childrenOfB[index]))
  );
}

/**
 * Returns a function that points the images of a resource dictionary at equal images that it saw earlier.
 * Each batch embeds its own copy of an image, such as a logo that every view shows.
 */
export function createImageDeduplicator(context: PDFContext): (resources: PDFDict | undefined) => void {
  const { PDFDict, PDFName, PDFRawStream, PDFRef } = loadPdfLib();
  const uniqueImages: PDFRef[] = [];
  // Pages of one batch share references, so a copy can be met again after it was deleted.
  const originalsByCopy = new Map<PDFRef, PDFRef>();

  function findOriginal(image: PDFRef): PDFRef {
    const original =
      originalsByCopy.get(image) ??
      uniqueImages.find((other) => other === image || isSameObject(context, other, image));
    if (!original) uniqueImages.push(image);
    else if (original !== image) {
      originalsByCopy.set(image, original);
      context.delete(image);
    }
    return original ?? image;
  }

  return function deduplicateImages(resources) {
    const objects = resources?.lookupMaybe(PDFName.of('XObject'), PDFDict);
    objects?.entries().forEach(([name, reference]) => {
      if (!(reference instanceof PDFRef)) return;
      const stream = context.lookup(reference);
      if (stream instanceof PDFRawStream && stream.dict.get(PDFName.of('Subtype')) !== PDFName.of('Image'))
        return;
      objects.set(name, findOriginal(reference));
    });
  };
}
