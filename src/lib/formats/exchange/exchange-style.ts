import { clamp } from '../../geometry';
import type { DiagramConnection, DiagramNode, HexColor } from '../../model/diagram-content';
import { parseFontSize, parseLineWidth, parseNumber, parseOpacity } from '../values';
import { findChild, type XmlElement } from '../xml/xml-element';

const OPAQUE_ALPHA = 100;
/** Archi exports this color for every node without a line color, although it draws the derived outline. */
const UNSET_NODE_LINE_COLOR = '#5c5c5c';
/** The format names no platform, so macOS is recognized by its system fonts. */
const MAC_FONT_NAME = /^(Lucida Grande|\.AppleSystemUIFont|\.SF NS)/;

/** Reads the style that nodes and connections share. */
export function readItemStyle(style: XmlElement): Partial<DiagramNode & DiagramConnection> {
  const font = findChild(style, 'font');
  const { name = '', size, style: fontStyle = '' } = font?.attributes ?? {};
  return {
    lineColor: readColor(findChild(style, 'lineColor')),
    lineWidth: parseLineWidth(style.attributes.lineWidth),
    fontColor: readColor(findChild(font, 'color')),
    fontSize: parseFontSize(size, MAC_FONT_NAME.test(name)),
    isBold: fontStyle.includes('bold') || undefined,
    isItalic: fontStyle.includes('italic') || undefined,
  };
}

export function readNodeStyle(style: XmlElement): Partial<DiagramNode> {
  const itemStyle = readItemStyle(style);
  const fill = findChild(style, 'fillColor');
  return Object.assign(itemStyle, {
    lineColor: itemStyle.lineColor === UNSET_NODE_LINE_COLOR ? undefined : itemStyle.lineColor,
    lineOpacity: parseOpacity(findChild(style, 'lineColor')?.attributes.a, OPAQUE_ALPHA),
    fillColor: readColor(fill),
    fillOpacity: parseOpacity(fill?.attributes.a, OPAQUE_ALPHA),
  });
}

function readColor(xml: XmlElement | undefined): HexColor | undefined {
  if (!xml) return undefined;
  const { r, g, b } = xml.attributes;
  const rgb = parseChannel(r) * 0x10000 + parseChannel(g) * 0x100 + parseChannel(b);
  return Number.isNaN(rgb) ? undefined : `#${rgb.toString(16).padStart(6, '0')}`;
}

function parseChannel(text: string | undefined): number {
  return clamp(Math.round(parseNumber(text) ?? NaN), 0, 255);
}
