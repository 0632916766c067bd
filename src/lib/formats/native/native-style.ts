import { clamp, type Point } from '../../geometry';
import {
  DEFAULT_LEGEND_OPTIONS,
  type DiagramConnection,
  type DiagramNode,
  type HexColor,
  type LegendOptions,
  type PlainLineEnd,
} from '../../model/diagram-content';
import { parseFontSize, parseLineWidth, parseNumber, parseOpacity } from '../values';
import type { XmlAttributes } from '../xml/xml-element';
import type { Features } from './native-item';

export const OPAQUE_ALPHA = 255;

// Each table is indexed by the number in the file. `undefined` stands for the default.
const TEXT_ALIGNMENTS = [undefined, 'left', undefined, undefined, 'right'] as const;
const LINE_STYLES = ['solid', 'dashed', 'dotted', 'none'] as const;
const GRADIENT_EDGES = ['top', 'left', 'right', 'bottom'] as const;
const ICON_VISIBILITIES = [undefined, 'always', 'never'] as const;

const FONT_BITS = { bold: 1, italic: 2 };
const LINE_BITS = { dashed: 2, dotted: 4 };
const SOURCE_END_BITS = { filled: 8, open: 128, hollow: 32 };
const TARGET_END_BITS = { filled: 1, open: 64, hollow: 16 };
const DIRECTION_BITS = { north: 1, south: 4, west: 8, east: 16 };
const LEGEND_BITS = {
  showsElements: 1,
  showsRelationships: 2,
  showsElementSpecializations: 4,
  showsRelationshipSpecializations: 8,
};

/** Returns the entry of `table` whose index is the number `text`. */
export function selectByIndex<Value>(table: readonly Value[], text: string | undefined): Value | undefined {
  return text ? table[Number(text)] : undefined;
}

export function parseColor(text: string | undefined): HexColor | undefined {
  return text && /^#[\da-f]{6}$/i.test(text) ? text : undefined;
}

/** Reads the style that nodes and connections share. */
export function readItemStyle(attributes: XmlAttributes): Partial<DiagramNode & DiagramConnection> {
  // The fields of a font string are: 1, family, points, style bits, platform, platform data.
  const fontFields = attributes.font?.split('|') ?? [];
  const fontBits = Number(fontFields[3]);
  return {
    lineColor: parseColor(attributes.lineColor),
    lineWidth: parseLineWidth(attributes.lineWidth),
    fontColor: parseColor(attributes.fontColor),
    fontSize: parseFontSize(fontFields[2], fontFields[4] === 'COCOA'),
    isBold: fontBits & FONT_BITS.bold ? true : undefined,
    isItalic: fontBits & FONT_BITS.italic ? true : undefined,
    textAlignment: selectByIndex(TEXT_ALIGNMENTS, attributes.textAlignment),
  };
}

export function readNodeFeatures(features: Features): Partial<DiagramNode> {
  const legend = features.get('legend');
  return {
    labelExpression: features.get('labelExpression') || undefined,
    lineOpacity: parseOpacity(features.get('lineAlpha'), OPAQUE_ALPHA),
    lineStyle: selectByIndex(LINE_STYLES, features.get('lineStyle')),
    gradientEdge: selectByIndex(GRADIENT_EDGES, features.get('gradient')),
    iconVisibility: selectByIndex(ICON_VISIBILITIES, features.get('iconVisible')),
    iconColor: parseColor(features.get('iconColor')),
    hidesJunctionArrows: features.get('hideJunctionArrows') === 'true' || undefined,
    legend: legend === undefined ? undefined : parseLegendOptions(legend),
  };
}

export function readConnectionFeatures(features: Features): Partial<DiagramConnection> {
  return {
    labelExpression: features.get('labelExpression') || undefined,
    isLabelHidden: features.get('nameVisible') === 'false' || undefined,
    labelDirection: parseLabelDirection(Number(features.get('textRelativePosition'))),
  };
}

/** `typeBits` is the `type` attribute of a plain connection. */
export function parsePlainLineStyle(typeBits: number): Partial<DiagramConnection> {
  return {
    lineStyle: findFirstFlag(LINE_BITS, typeBits),
    sourceEnd: findFirstFlag<PlainLineEnd>(SOURCE_END_BITS, typeBits),
    targetEnd: findFirstFlag<PlainLineEnd>(TARGET_END_BITS, typeBits),
  };
}

/** The key order of `bitByFlag` is the precedence among conflicting bits. */
function findFirstFlag<Flag extends string>(bitByFlag: Record<Flag, number>, bits: number): Flag | undefined {
  return (Object.keys(bitByFlag) as Flag[]).find((flag) => bits & bitByFlag[flag]);
}

function parseLabelDirection(bits: number): Point | undefined {
  const x = Math.sign(bits & DIRECTION_BITS.east) - Math.sign(bits & DIRECTION_BITS.west);
  const y = Math.sign(bits & DIRECTION_BITS.south) - Math.sign(bits & DIRECTION_BITS.north);
  return x !== 0 || y !== 0 ? { x, y } : undefined;
}

/** `text` has the form `display=15,rows=15,offset=0,color=1,sort=1`, and any of its fields can be absent. */
function parseLegendOptions(text: string): LegendOptions {
  const defaults = DEFAULT_LEGEND_OPTIONS;
  const getField = (name: string): number | undefined =>
    parseNumber(new RegExp(`${name}=(-?\\d+)`).exec(text)?.[1]);
  const displayBits = getField('display');
  const color = getField('color');
  const isShown = (flag: keyof typeof LEGEND_BITS): boolean =>
    displayBits === undefined ? defaults[flag] : (displayBits & LEGEND_BITS[flag]) !== 0;
  return {
    showsElements: isShown('showsElements'),
    showsRelationships: isShown('showsRelationships'),
    showsElementSpecializations: isShown('showsElementSpecializations'),
    showsRelationshipSpecializations: isShown('showsRelationshipSpecializations'),
    rowsPerColumn: clamp(getField('rows') ?? defaults.rowsPerColumn, 1, 100),
    columnWidthOffset: clamp(getField('offset') ?? defaults.columnWidthOffset, -200, 200),
    hasColoredIcons: color === undefined ? defaults.hasColoredIcons : color !== 0,
    sortOrder: getField('sort') === 0 ? 'name' : defaults.sortOrder,
  };
}
