import type { ExportServices } from '../export';
import { fileSharer } from './file-sharer';
import { imageCapturer } from './image-capturer';
import { pdfRenderer } from './pdf-renderer';
import { printer } from './printer';
import { ratingPrompter } from './rating-prompter';

export function createExportServices(): ExportServices {
  return { imageCapturer, pdfRenderer, fileSharer, printer, ratingPrompter };
}
