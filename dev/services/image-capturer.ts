import { getDiagramFontFamily } from '@/constants/diagram-fonts';
import { FONT_FACES } from '@/lib/export/font-faces';
import { formatFontRule, type ReadFont } from '@/lib/export/print-html';
import type { ImageCapturer } from '@/services/export';

/** Draws the `svg` element of the view onto a canvas. An SVG image cannot use the page's fonts, so it embeds them. */
export function createImageCapturer(readFont: ReadFont): ImageCapturer {
  return {
    async capturePng(view, { width, height }) {
      const svg = (view as unknown as Element).querySelector('svg')!.cloneNode(true) as SVGElement;
      const style = svg.appendChild(document.createElementNS(svg.namespaceURI, 'style'));
      for (const face of FONT_FACES) {
        const family = getDiagramFontFamily(face.isBold, face.isItalic);
        style.append(formatFontRule(family, face, await readFont(face)));
      }
      svg.setAttribute('width', String(width));
      svg.setAttribute('height', String(height));

      const image = new Image();
      image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
      await image.decode();
      const canvas = new OffscreenCanvas(width, height);
      const context = canvas.getContext('2d')!;
      context.fillStyle = getComputedStyle(view as unknown as Element).backgroundColor;
      context.fillRect(0, 0, width, height);
      context.drawImage(image, 0, 0);
      return new Uint8Array(await (await canvas.convertToBlob()).arrayBuffer());
    },
  };
}
