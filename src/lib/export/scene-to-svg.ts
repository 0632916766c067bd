import type { Scene, TextPrimitive } from '@/lib/diagram/scene';
import { createSvgElements, getViewBox, type SvgAttributes, type SvgElement } from './svg-elements';
import { escapeXml, formatElement } from './svg-markup';

interface SvgOptions {
  /** Starts every ID. Several SVGs in one HTML document each need their own. */
  readonly idPrefix?: string;
}

interface ImageDefinition {
  readonly id: string;
  readonly width: number;
  readonly height: number;
}

function getFontAttributes({ isBold, isItalic }: TextPrimitive): SvgAttributes {
  return { fontWeight: isBold ? 'bold' : undefined, fontStyle: isItalic ? 'italic' : undefined };
}

/** Returns a standalone SVG document on a white background, with one unit per diagram pixel. */
export function sceneToSvg(scene: Scene, { idPrefix = 'scene' }: SvgOptions = {}): string {
  const imagesByUri = new Map<string, ImageDefinition>();

  // An image's data is defined once, at the size of its first occurrence, and each occurrence refers to it.
  function formatImageReference({ href, x, y, opacity, clipPath, ...size }: SvgAttributes): string {
    const uri = String(href);
    const width = Number(size.width);
    const height = Number(size.height);
    if (width === 0 || height === 0) return '';
    const image = imagesByUri.get(uri) ?? { id: `${idPrefix}-image-${imagesByUri.size}`, width, height };
    imagesByUri.set(uri, image);
    const transform = `translate(${x} ${y}) scale(${width / image.width} ${height / image.height})`;
    return formatElement(
      'g',
      { opacity, clipPath },
      formatElement('use', { href: `#${image.id}`, transform }),
    );
  }

  function formatSvgElement({ tag, attributes, children = [] }: SvgElement): string {
    if (tag === 'image') return formatImageReference(attributes);
    const content =
      typeof children === 'string' ? escapeXml(children) : children.map(formatSvgElement).join('');
    return formatElement(tag, attributes, content);
  }

  const items = [...scene.nodes, ...scene.connections].map((item, index) =>
    createSvgElements(item.primitives, { idPrefix: `${idPrefix}-${index}`, getFontAttributes })
      .map(formatSvgElement)
      .join(''),
  );
  const images = [...imagesByUri].map(([href, image]) =>
    formatElement('image', { ...image, preserveAspectRatio: 'none', href }),
  );
  const background = formatElement('rect', { ...scene.bounds, fill: '#ffffff' });

  return formatElement(
    'svg',
    {
      xmlns: 'http://www.w3.org/2000/svg',
      'xmlns:xlink': 'http://www.w3.org/1999/xlink',
      width: scene.bounds.width,
      height: scene.bounds.height,
      viewBox: getViewBox(scene.bounds),
      fontFamily: 'Arimo, sans-serif',
    },
    [formatElement('defs', {}, images.join('')), background, ...items].join('\n'),
  );
}
