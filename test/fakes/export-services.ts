import { loadPdfLib } from '@/lib/export/load-pdf-lib';
import { getPaperSize } from '@/lib/export/print-html';
import type { PrintPage } from '@/lib/export/print-page';
import type { Size } from '@/lib/geometry';
import type { PrintResult } from '@/services/export';

export const FAKE_PNG = Uint8Array.of(0x89, 0x50, 0x4e, 0x47);

/** Returns a PDF of `sheetCount` blank sheets, as a renderer would for `pages`. */
export async function createBlankPdf(pages: readonly PrintPage[], sheetCount = pages.length) {
  const pdf = await loadPdfLib().PDFDocument.create();
  const { width, height } = getPaperSize(pages);
  for (let index = 0; index < sheetCount; index++) pdf.addPage([width, height]);
  return pdf.save({ useObjectStreams: false });
}

/** Each fake records its calls. `onCall` can reject to make a call fail, or stay pending to delay it. */
export function createFakeExportServices() {
  const imageCapturer = {
    pixelSizes: [] as Size[],
    async onCall() {},
    async capturePng(_view: unknown, { width, height }: Size) {
      imageCapturer.pixelSizes.push({ width, height });
      await imageCapturer.onCall();
      return FAKE_PNG;
    },
  };
  const pdfRenderer = {
    batches: [] as (readonly PrintPage[])[],
    async onCall() {},
    async renderPdf(pages: readonly PrintPage[]) {
      pdfRenderer.batches.push(pages);
      await pdfRenderer.onCall();
      return createBlankPdf(pages);
    },
  };
  const fileSharer = {
    paths: [] as string[],
    async onCall() {},
    async shareFile(path: string) {
      fileSharer.paths.push(path);
      await fileSharer.onCall();
    },
  };
  const printer = {
    jobs: [] as { path: string; page: PrintPage }[],
    onCall: async (): Promise<PrintResult> => 'printed',
    async printPdf(path: string, page: PrintPage) {
      printer.jobs.push({ path, page });
      return printer.onCall();
    },
  };
  const ratingPrompter = {
    requestCount: 0,
    async requestRating() {
      ratingPrompter.requestCount += 1;
    },
  };
  return { imageCapturer, pdfRenderer, fileSharer, printer, ratingPrompter };
}
