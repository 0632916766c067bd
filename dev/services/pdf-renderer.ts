import { toBase64 } from '@exodus/bytes/base64.js';
import { jsPDF } from 'jspdf';
import { svg2pdf } from 'svg2pdf.js';

import { getPaperSize, type ReadFont } from '@/lib/export/print-html';
import type { PdfRenderer } from '@/services/export';

import { rasterizeFallbackText } from './fallback-text';

export function createPdfRenderer(readFont: ReadFont): PdfRenderer {
  return {
    async renderPdf(pages) {
      const { width, height } = getPaperSize(pages);
      const orientation = width > height ? 'landscape' : 'portrait';
      const pdf = new jsPDF({
        unit: 'pt',
        format: [width, height],
        orientation,
        compress: true,
        putOnlyUsedFonts: true,
      });
      for (const face of new Set(pages.flatMap((page) => page.fontFaces))) {
        const style = `${face.isBold ? 'bold' : ''}${face.isItalic ? 'italic' : ''}` || 'normal';
        pdf.addFileToVFS(style, toBase64(await readFont(face)));
        pdf.addFont(style, 'Arimo', style, undefined, 'Identity-H');
      }
      for (const [index, { svg, size }] of pages.entries()) {
        if (index > 0) pdf.addPage();
        const element = new DOMParser().parseFromString(svg, 'text/html').body.children[0];
        rasterizeFallbackText(element);
        await svg2pdf(element, pdf, size);
        // Lets the page handle Cancel, as a phone does while its web view renders.
        await new Promise((resolve) => setTimeout(resolve));
      }
      return new Uint8Array(pdf.output('arraybuffer'));
    },
  };
}
