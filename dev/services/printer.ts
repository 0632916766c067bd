import { createPrintHtml, getPaperSize, type ReadFont } from '@/lib/export/print-html';
import type { Printer } from '@/services/export';

const FRAME_ID = 'print-frame';

/** Prints the page's HTML from a hidden frame, because not every browser can print a PDF from one. */
export function createPrinter(readFont: ReadFont): Printer {
  return {
    async printPdf(_path, page) {
      const { width, height } = getPaperSize([page]);
      const paperRule = `<style>@page { size: ${width}pt ${height}pt }</style>`;
      const srcdoc = (await createPrintHtml([page], readFont)) + paperRule;
      document.getElementById(FRAME_ID)?.remove();
      const frame = Object.assign(document.createElement('iframe'), {
        id: FRAME_ID,
        srcdoc,
        ariaHidden: 'true',
      });
      frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
      await new Promise((resolve) => {
        frame.onload = resolve;
        document.body.append(frame);
      });
      await frame.contentDocument?.fonts.ready;
      frame.contentWindow?.print();
      return 'printed';
    },
  };
}
