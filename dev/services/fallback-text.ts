import { getDiagramFontFamily } from '@/constants/diagram-fonts';

/** Matches outside the scripts and the punctuation that the diagram font has. */
const FALLBACK_CHARACTER = /[^\u0000-\u052f\u1e00-\u20bf\u2116\u2122]/;
const PIXELS_PER_EM = 48;
const ANCHOR_FACTORS: Record<string, number> = { middle: 0.5, end: 1 };

function createLineImage(line: Element, text: Element): Element {
  const family = getDiagramFontFamily(text.hasAttribute('font-weight'), text.hasAttribute('font-style'));
  const font = `${PIXELS_PER_EM}px ${family}, sans-serif`;
  const canvas = document.createElement('canvas');
  const context = Object.assign(canvas.getContext('2d')!, { font });
  canvas.width = Math.ceil(context.measureText(line.textContent).width) + 1;
  canvas.height = PIXELS_PER_EM * 1.5;
  Object.assign(context, { font, fillStyle: text.getAttribute('fill') }).fillText(
    line.textContent,
    0,
    PIXELS_PER_EM,
  );

  const fontSize = Number(text.getAttribute('font-size'));
  const width = (canvas.width / PIXELS_PER_EM) * fontSize;
  const image = text.ownerDocument.createElementNS(text.namespaceURI, 'image');
  const attributes = {
    href: canvas.toDataURL(),
    x: Number(line.getAttribute('x')) - width * (ANCHOR_FACTORS[text.getAttribute('text-anchor') ?? ''] ?? 0),
    y: Number(line.getAttribute('y')) - fontSize,
    width,
    height: fontSize * 1.5,
    'clip-path': text.getAttribute('clip-path') ?? 'none',
  };
  for (const [name, value] of Object.entries(attributes)) image.setAttribute(name, String(value));
  return image;
}

/** jsPDF has no fallback font. Replaces each line that needs one, such as Japanese text, with an image. */
export function rasterizeFallbackText(svg: Element): void {
  for (const line of svg.querySelectorAll('tspan, text:not(:has(tspan))')) {
    if (!FALLBACK_CHARACTER.test(line.textContent)) continue;
    const text = line.closest('text')!;
    text.before(createLineImage(line, text));
    line.remove();
  }
}
