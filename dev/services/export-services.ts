import { DiagramFontAssets, getDiagramFontFamily } from '@/constants/diagram-fonts';
import type { ExportFormat } from '@/lib/export/file-name';
import { FONT_FACES } from '@/lib/export/font-faces';
import type { ReadFont } from '@/lib/export/print-html';
import type { ExportServices } from '@/services/export';

import { createImageCapturer } from './image-capturer';
import { createPdfRenderer } from './pdf-renderer';
import { assetReader, createFileStore } from './storage';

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

export function createExportServices(): ExportServices {
  const readFont = preloadFonts();
  const cacheStore = createFileStore('loggia-cache');
  let objectUrl = '';

  /** Revokes the previous URL. */
  async function createFileUrl(path: string, format: ExportFormat): Promise<string> {
    const bytes = await cacheStore.readBytes(path);
    if (!bytes) throw new Error(`cacheStore has no file at ${path}.`);
    URL.revokeObjectURL(objectUrl);
    objectUrl = URL.createObjectURL(new Blob([bytes.slice()], { type: MIME_TYPES[format] }));
    return objectUrl;
  }

  return {
    imageCapturer: createImageCapturer(readFont),
    pdfRenderer: createPdfRenderer(readFont),
    fileSharer: {
      async shareFile(path, format) {
        const href = await createFileUrl(path, format);
        Object.assign(document.createElement('a'), { href, download: path.split('/').at(-1) }).click();
      },
    },
    printer: {
      async printPdf(path) {
        const src = await createFileUrl(path, 'pdf');
        document.getElementById('print-frame')?.remove();
        const frame = Object.assign(document.createElement('iframe'), {
          id: 'print-frame',
          src,
          hidden: true,
        });
        await new Promise((resolve) => {
          frame.onload = resolve;
          document.body.append(frame);
        });
        frame.contentWindow?.print();
        return 'printed';
      },
    },
    ratingPrompter: { requestRating: async () => console.info('Rating prompt requested.') },
  };
}
