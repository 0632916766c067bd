import type { View } from 'react-native';

import type { ExportFormat } from '@/lib/export/file-name';
import type { PrintPage } from '@/lib/export/print-page';
import type { Size } from '@/lib/geometry';

export interface ImageCapturer {
  /** Resolves to a PNG of `pixelSize`. The layout size of `view` is `pixelSize` divided by the pixel ratio. */
  capturePng(view: View, pixelSize: Size): Promise<Uint8Array>;
}

export interface PdfRenderer {
  /** Resolves to a PDF with one sheet of `getPaperSize(pages)` per page, each page at its top left corner. */
  renderPdf(pages: readonly PrintPage[]): Promise<Uint8Array>;
}

export interface FileSharer {
  /**
   * Offers the file at `path` in `cacheStore` to other apps. Resolves when the share sheet has closed, which
   * is all that the platforms report. Rejects if sharing is unavailable.
   */
  shareFile(path: string, format: ExportFormat): Promise<void>;
}

export type PrintResult = 'printed' | 'cancelled';

export interface Printer {
  /**
   * Prints the PDF at `path` in `cacheStore`, whose content is `page`. Resolves when the dialog has closed.
   * Only iOS reports `cancelled`.
   */
  printPdf(path: string, page: PrintPage): Promise<PrintResult>;
}

export interface RatingPrompter {
  /** Waits until the app is active. The system then decides whether its prompt appears. */
  requestRating(): Promise<void>;
}

export interface ExportServices {
  readonly imageCapturer: ImageCapturer;
  readonly pdfRenderer: PdfRenderer;
  readonly fileSharer: FileSharer;
  readonly printer: Printer;
  readonly ratingPrompter: RatingPrompter;
}
