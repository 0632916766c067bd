import { DiagramFontAssets, getDiagramFontFamily } from '@/constants/diagram-fonts';
import { FONT_FACES } from '@/lib/export/font-faces';
import type { ReadFont } from '@/lib/export/print-html';
import type { ExportServices } from '@/services/export';
import type { FileStore } from '@/services/storage';

import { createImageCapturer } from './image-capturer';
import { createPdfRenderer } from './pdf-renderer';
import { createPrinter } from './printer';
import { assetReader } from './storage';

const MIME_TYPES = { png: 'image/png', pdf: 'application/pdf' } as const;

/** Fetches the fonts at once, so that an export needs no request. */
function preloadFonts(): ReadFont {
  const fonts = new Map(
    FONT_FACES.map((face) => [
      face,
      assetReader.readBytes(DiagramFontAssets[getDiagramFontFamily(face.isBold, face.isItalic)]),
    ]),
  );
  return (face) => fonts.get(face)!;
}

export function createExportServices(cacheStore: FileStore): ExportServices {
  const readFont = preloadFonts();

  return {
    imageCapturer: createImageCapturer(readFont),
    pdfRenderer: createPdfRenderer(readFont),
    fileSharer: {
      async shareFile(path, format) {
        const bytes = await cacheStore.readBytes(path);
        if (!bytes) throw new Error(`cacheStore has no file at ${path}.`);
        const href = URL.createObjectURL(new Blob([bytes.slice()], { type: MIME_TYPES[format] }));
        Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
        URL.revokeObjectURL(href);
      },
    },
    printer: createPrinter(readFont),
    ratingPrompter: { requestRating: async () => console.info('Rating prompt requested.') },
  };
}
