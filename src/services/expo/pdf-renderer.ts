import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { DiagramFontAssets, getDiagramFontFamily } from '@/constants/diagram-fonts';
import { createPrintHtml, getPaperSize, type ReadFont } from '@/lib/export/print-html';

import type { PdfRenderer } from '../export';
import { assetReader } from './storage';

/** expo-print never settles if the web view's process ends, as it does when memory runs out. */
const RENDER_TIMEOUT_MS = 120_000;

const readFont: ReadFont = ({ isBold, isItalic }) =>
  assetReader.readBytes(DiagramFontAssets[getDiagramFontFamily(isBold, isItalic)]);

function limitDuration<Result>(promise: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`printToFileAsync did not settle within ${RENDER_TIMEOUT_MS} ms.`)),
      RENDER_TIMEOUT_MS,
    );
    promise.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** expo-print leaves its output file behind when a call fails or the app is killed. */
function removeStaleOutput(): void {
  const directory = new Directory(Paths.cache, 'Print');
  if (directory.exists) directory.delete();
}

export const pdfRenderer: PdfRenderer = {
  async renderPdf(pages) {
    removeStaleOutput();
    const html = await createPrintHtml(pages, readFont);
    // Without `textZoom`, Android applies the system's text size to diagram labels.
    const { uri } = await limitDuration(printToFileAsync({ html, ...getPaperSize(pages), textZoom: 100 }));
    const file = new File(uri);
    try {
      return await file.bytes();
    } finally {
      file.delete();
    }
  },
};
