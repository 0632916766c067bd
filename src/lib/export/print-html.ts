import { toBase64 } from '@exodus/bytes/base64.js';

import type { Size } from '@/lib/geometry';

import type { FontFace } from './font-faces';
import type { PrintPage } from './print-page';

/** Resolves to the TrueType file of the diagram font's `face`. */
export type ReadFont = (face: FontFace) => Promise<Uint8Array>;

const MIN_PAPER_SIDE = 144;
/** A web view rounds the page height down. Without spare height, a page would overflow onto a second one. */
const SPARE_HEIGHT = 8;

const CONTENT_SECURITY_POLICY =
  "default-src 'none'; img-src data:; font-src data:; style-src 'unsafe-inline'";

const BASE_STYLE = `
@page { margin: 0 }
html, body { margin: 0; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact }
section { overflow: hidden }
section + section { break-before: page }
section > svg { display: block; width: 100%; height: auto; text-rendering: geometricPrecision }`;

/**
 * Returns the paper, in whole points, that holds each of `pages` at its top left corner.
 * expo-print has one paper size per call, so pages are cropped to their own size afterwards.
 */
export function getPaperSize(pages: readonly PrintPage[]): Size {
  return {
    width: Math.ceil(Math.max(MIN_PAPER_SIDE, ...pages.map((page) => page.size.width))),
    height: Math.ceil(Math.max(MIN_PAPER_SIDE, ...pages.map((page) => page.size.height))) + SPARE_HEIGHT,
  };
}

// With `swap`, a web view that prints before it has decoded the font uses the fallback instead of hiding the text.
export function formatFontRule(family: string, { isBold, isItalic }: FontFace, bytes: Uint8Array): string {
  return `@font-face {
  font-family: ${family};
  font-weight: ${isBold ? 'bold' : 'normal'};
  font-style: ${isItalic ? 'italic' : 'normal'};
  font-display: swap;
  src: url(data:font/ttf;base64,${toBase64(bytes)});
}`;
}

/** Returns a self-contained document that prints one sheet of `getPaperSize(pages)` per page. */
export async function createPrintHtml(pages: readonly PrintPage[], readFont: ReadFont): Promise<string> {
  const faces = [...new Set(pages.flatMap((page) => page.fontFaces))];
  const fontRules = await Promise.all(
    faces.map(async (face) => formatFontRule('Arimo', face, await readFont(face))),
  );
  const paperWidth = getPaperSize(pages).width;
  // Widths are relative, because a CSS pixel prints as 0.75 pt on Android and as 0.8 pt on iOS.
  const sections = pages.map(
    ({ size, svg }) => `<section style="width: ${(size.width / paperWidth) * 100}%">${svg}</section>`,
  );
  return `<!DOCTYPE html>
<html>
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_SECURITY_POLICY}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<style>${fontRules.join('\n')}${BASE_STYLE}</style>
</head>
<body>${sections.join('')}</body>
</html>`;
}
