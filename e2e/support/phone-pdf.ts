import { readFile } from 'node:fs/promises';

import { extractText, getDocumentProxy } from 'unpdf';

import { createPdf } from '@/lib/export/create-pdf';
import { createPrintHtml, getPaperSize } from '@/lib/export/print-html';

const POINTS_PER_INCH = 72;

function readFont({ isBold, isItalic }) {
  const face = `${isBold ? '700Bold' : '400Regular'}${isItalic ? '_Italic' : ''}`;
  return readFile(`node_modules/@expo-google-fonts/arimo/${face}/Arimo_${face}.ttf`);
}

/** Runs `job` as a phone does, with Chromium's PDF printer in place of expo-print. */
export async function createPhonePdf(context, job) {
  const page = await context.newPage();
  const sheetCounts = [];
  const bytes = await createPdf({
    title: job.title,
    pageCount: job.viewNames.length,
    createPage: job.createPage,
    async renderPdf(pages) {
      const { width, height } = getPaperSize(pages);
      await page.setContent(await createPrintHtml(pages, readFont));
      const pdf = await page.pdf({
        width: `${width / POINTS_PER_INCH}in`,
        height: `${height / POINTS_PER_INCH}in`,
      });
      sheetCounts.push((await readPageTexts(pdf)).length);
      return new Uint8Array(pdf);
    },
  });
  return { bytes, sheetCounts };
}

/** Returns the selectable text of each page, with single spaces between words. */
export async function readPageTexts(bytes) {
  const { text } = await extractText(await getDocumentProxy(Uint8Array.from(bytes)));
  // A CJK font has one glyph for an ideograph and its Kangxi radical, and PDF.js can report either.
  return text.map((pageText) => pageText.normalize('NFKC').replace(/\s+/g, ' '));
}
