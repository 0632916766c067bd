import type { PDFPage } from '@cantoo/pdf-lib';

import type { Size } from '@/lib/geometry';

import { loadPdfLib } from './load-pdf-lib';
import { createImageDeduplicator } from './pdf-images';
import { getPaperSize } from './print-html';
import type { PrintPage } from './print-page';

const PRODUCER = 'Loggia';
const OBJECTS_PER_TICK = 200;

interface PdfBuilder {
  /** `renderedPdf` has one sheet of `getPaperSize(pages)` for each of `pages`. */
  appendPages(renderedPdf: Uint8Array, pages: readonly PrintPage[]): Promise<void>;
  save(): Promise<Uint8Array>;
}

/** Crops `sheet` to the page at its top left corner. A renderer can round the size of `paper`. */
function cropSheet(sheet: PDFPage, paper: Size, page: Size): void {
  const box = sheet.getMediaBox();
  const scale = box.width / paper.width;
  const [width, height] = [page.width * scale, page.height * scale];
  sheet.setMediaBox(box.x, box.y + box.height - height, width, height);
}

export async function createPdfBuilder(title: string): Promise<PdfBuilder> {
  const { PDFDocument } = loadPdfLib();
  const output = await PDFDocument.create();
  output.setTitle(title);
  output.setCreator(PRODUCER);
  output.setProducer(PRODUCER);
  const deduplicateImages = createImageDeduplicator(output.context);

  return {
    async appendPages(renderedPdf, pages) {
      const source = await PDFDocument.load(renderedPdf, { parseSpeed: OBJECTS_PER_TICK });
      const sheetCount = source.getPageCount();
      // WKWebView can append one blank sheet. Any other difference means that a page was split or lost.
      if (sheetCount !== pages.length && sheetCount !== pages.length + 1) {
        throw new Error(`renderedPdf has ${sheetCount} sheets for ${pages.length} pages.`);
      }
      const paper = getPaperSize(pages);
      const sheets = await output.copyPages(source, [...pages.keys()]);
      sheets.forEach((sheet, index) => {
        cropSheet(sheet, paper, pages[index].size);
        deduplicateImages(sheet.node.Resources());
        output.addPage(sheet);
      });
    },
    // Object streams would be compressed in JavaScript, which is slow on a phone and saves little.
    save: () => output.save({ useObjectStreams: false, objectsPerTick: OBJECTS_PER_TICK }),
  };
}
