import type { Scene, TextPrimitive } from '@/lib/diagram/scene';
import { layoutText } from '@/lib/diagram/text';
import { expandRect, type Rect, type Size } from '@/lib/geometry';

import { type FontFace, listFontFaces } from './font-faces';
import { CAPTION_STYLE, type PageHeading, layoutHeading } from './page-heading';
import { listPrimitives } from './scene-content';
import { sceneToSvg } from './scene-to-svg';
import { getViewBox } from './svg-elements';
import { escapeXml, formatElement } from './svg-markup';

/** One page of a PDF. */
export interface PrintPage {
  /** In points. */
  readonly size: Size;
  /** An `svg` element whose view box is `size`. */
  readonly svg: string;
  readonly fontFaces: readonly FontFace[];
}

interface PaperPageOptions {
  readonly heading?: PageHeading;
  /** Shown in place of a view without shapes. */
  readonly emptyMessage: string;
  /** Must be unique among the pages of a document. */
  readonly idPrefix: string;
}

const POINTS_PER_PIXEL = 0.75;
/** PDF allows 14,400 points, and a page is rendered on paper that is larger than itself. */
const MAX_PAGE_SIDE = 14_000;
const MIN_PAGE_SIDE = 3;
const A4_PORTRAIT: Size = { width: 595, height: 842 };
const A4_LANDSCAPE: Size = { width: 842, height: 595 };
const PAPER_MARGIN = 32;
const HEADING_GAP = 8;
/** In points per diagram pixel. It keeps a view with one shape from filling the paper. */
const MAX_PAPER_SCALE = 1.5;

function formatText({ lines, color, fontSize, isBold, anchor }: TextPrimitive): string {
  const attributes = { fill: color, fontSize, fontWeight: isBold ? 'bold' : undefined, textAnchor: anchor };
  return lines
    .map(({ text, x, y }) => formatElement('text', { ...attributes, x, y }, escapeXml(text)))
    .join('');
}

/** Scales `scene` to fit `area`, and centers it there. */
function formatScene(scene: Scene, area: Rect, maxScale: number, idPrefix?: string): string {
  const { width, height } = scene.bounds;
  const scale = Math.min(area.width / width, area.height / height, maxScale);
  const x = area.x + (area.width - width * scale) / 2;
  const y = area.y + (area.height - height * scale) / 2;
  const transform = `translate(${x} ${y}) scale(${scale})`;
  return formatElement('g', { transform }, sceneToSvg(scene, { idPrefix }));
}

function createPage(size: Size, scene: Scene, sceneMarkup: string, texts: TextPrimitive[]): PrintPage {
  const attributes = { viewBox: getViewBox({ x: 0, y: 0, ...size }), fontFamily: 'Arimo, sans-serif' };
  return {
    size,
    svg: formatElement('svg', attributes, texts.map(formatText).join('') + sceneMarkup),
    fontFaces: listFontFaces([...texts, ...listPrimitives(scene)]),
  };
}

/** Returns a page that has the proportions of `scene` and shows nothing else. */
export function createViewPage(scene: Scene): PrintPage {
  const { width, height } = scene.bounds;
  const scale = Math.min(POINTS_PER_PIXEL, MAX_PAGE_SIDE / Math.max(width, height));
  const size = {
    width: Math.max(width * scale, MIN_PAGE_SIDE),
    height: Math.max(height * scale, MIN_PAGE_SIDE),
  };
  return createPage(size, scene, formatScene(scene, { x: 0, y: 0, ...size }, scale), []);
}

export function isLandscape({ width, height }: Size): boolean {
  return width > height;
}

/** Returns an A4 page in the orientation of `scene`. */
export function createPaperPage(
  scene: Scene,
  { heading, emptyMessage, idPrefix }: PaperPageOptions,
): PrintPage {
  const size = isLandscape(scene.bounds) ? A4_LANDSCAPE : A4_PORTRAIT;
  const printableArea = expandRect({ x: 0, y: 0, ...size }, -PAPER_MARGIN);
  const headingLayout = heading && layoutHeading(heading, printableArea);
  const texts = [...(headingLayout?.texts ?? [])];
  const top = headingLayout ? headingLayout.bottom + HEADING_GAP : printableArea.y;
  const area = { ...printableArea, y: top, height: size.height - PAPER_MARGIN - top };

  if (scene.nodes.length > 0) {
    return createPage(size, scene, formatScene(scene, area, MAX_PAPER_SCALE, idPrefix), texts);
  }
  const message = layoutText(emptyMessage, { ...CAPTION_STYLE, fontSize: 12 }, area, {
    alignment: 'center',
    position: 'middle',
    wrap: true,
  });
  return createPage(size, scene, '', message ? [...texts, message.primitive] : texts);
}
