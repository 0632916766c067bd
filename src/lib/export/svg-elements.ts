import { roundCoordinate } from '@/lib/diagram/path';
import type {
  ImagePrimitive,
  LinearGradient,
  PathPrimitive,
  Primitive,
  TextPrimitive,
} from '@/lib/diagram/scene';
import type { Rect } from '@/lib/geometry';

// The mapping from primitives to SVG, shared by the canvas and the SVG text. It uses only features that
// react-native-svg implements on iOS and Android.

export type SvgTag =
  'clipPath' | 'defs' | 'image' | 'linearGradient' | 'path' | 'rect' | 'stop' | 'text' | 'tspan';

/** Attribute names are in camel case. An `undefined` value stands for an omitted attribute. */
export type SvgAttributes = Readonly<Record<string, string | number | undefined>>;

export interface SvgElement {
  readonly tag: SvgTag;
  readonly attributes: SvgAttributes;
  readonly children?: readonly SvgElement[] | string;
}

interface SvgElementOptions {
  /** Starts every ID. It must be unique in the document. */
  readonly idPrefix: string;
  readonly getFontAttributes: (text: TextPrimitive) => SvgAttributes;
}

const NO_BREAK_SPACE = '\u00a0';
const CLIP_ELEMENT_COUNT = 2;
const GRADIENT_ELEMENT_COUNT = 3;

/** A browser collapses leading and repeated spaces, and a phone does not. Neither collapses no-break spaces. */
function preserveSpaces(text: string): string {
  return text.replace(/^ +| {2,}/g, (spaces) => NO_BREAK_SPACE.repeat(spaces.length));
}

function getRectAttributes({ x, y, width, height }: Rect): SvgAttributes {
  return {
    x: roundCoordinate(x),
    y: roundCoordinate(y),
    width: roundCoordinate(width),
    height: roundCoordinate(height),
  };
}

function createClipElement(id: string, clip: Rect): SvgElement {
  return {
    tag: 'clipPath',
    attributes: { id },
    children: [{ tag: 'rect', attributes: getRectAttributes(clip) }],
  };
}

function createGradientElement(id: string, { start, end, startColor, endColor }: LinearGradient): SvgElement {
  return {
    tag: 'linearGradient',
    attributes: {
      id,
      gradientUnits: 'userSpaceOnUse',
      x1: roundCoordinate(start.x),
      y1: roundCoordinate(start.y),
      x2: roundCoordinate(end.x),
      y2: roundCoordinate(end.y),
    },
    children: [
      { tag: 'stop', attributes: { offset: 0, stopColor: startColor } },
      { tag: 'stop', attributes: { offset: 1, stopColor: endColor } },
    ],
  };
}

function createPathElement(path: PathPrimitive, fill: string, clipPath: string | undefined): SvgElement {
  return {
    tag: 'path',
    attributes: {
      d: path.data,
      fill,
      fillOpacity: path.fillOpacity,
      stroke: path.stroke,
      strokeWidth: path.strokeWidth,
      strokeOpacity: path.strokeOpacity,
      strokeDasharray: path.dashArray?.join(' '),
      strokeLinecap: path.hasRoundCaps ? 'round' : undefined,
      clipPath,
    },
  };
}

function createTextElement(
  text: TextPrimitive,
  font: SvgAttributes,
  clipPath: string | undefined,
): SvgElement {
  return {
    tag: 'text',
    attributes: {
      ...font,
      fontSize: roundCoordinate(text.fontSize),
      fill: text.color,
      textAnchor: text.anchor,
      clipPath,
    },
    children: text.lines.map((line) => ({
      tag: 'tspan',
      attributes: { x: roundCoordinate(line.x), y: roundCoordinate(line.y) },
      children: preserveSpaces(line.text),
    })),
  };
}

function createImageElement(
  { uri, bounds, opacity }: ImagePrimitive,
  clipPath: string | undefined,
): SvgElement {
  return {
    tag: 'image',
    attributes: { ...getRectAttributes(bounds), href: uri, preserveAspectRatio: 'none', opacity, clipPath },
  };
}

/** Primitives with the same `clip` or gradient object share one definition. */
function getDefinitions(primitives: readonly Primitive[]): (Rect | LinearGradient)[] {
  const definitions: (Rect | LinearGradient)[] = [];
  for (const primitive of primitives) {
    const { clip } = primitive;
    const fill = primitive.kind === 'path' ? primitive.fill : undefined;
    if (clip && !definitions.includes(clip)) definitions.push(clip);
    if (typeof fill === 'object' && !definitions.includes(fill)) definitions.push(fill);
  }
  return definitions;
}

export function createSvgElements(
  primitives: readonly Primitive[],
  options: SvgElementOptions,
): SvgElement[] {
  const definitions = getDefinitions(primitives);
  const getId = (definition: Rect | LinearGradient): string =>
    `${options.idPrefix}-${definitions.indexOf(definition)}`;

  const elements = primitives.map((primitive) => {
    const clipPath = primitive.clip && `url(#${getId(primitive.clip)})`;
    if (primitive.kind === 'image') return createImageElement(primitive, clipPath);
    if (primitive.kind === 'text')
      return createTextElement(primitive, options.getFontAttributes(primitive), clipPath);
    const { fill = 'none' } = primitive;
    return createPathElement(primitive, typeof fill === 'string' ? fill : `url(#${getId(fill)})`, clipPath);
  });
  if (definitions.length === 0) return elements;

  const children = definitions.map((definition) =>
    'start' in definition
      ? createGradientElement(getId(definition), definition)
      : createClipElement(getId(definition), definition),
  );
  return [{ tag: 'defs', attributes: {}, children }, ...elements];
}

/** The number of elements at every depth that `createSvgElements` returns, without creating them. */
export function countPrimitiveElements(primitives: readonly Primitive[]): number {
  const definitions = getDefinitions(primitives);
  let count = primitives.length + (definitions.length > 0 ? 1 : 0);
  for (const definition of definitions)
    count += 'start' in definition ? GRADIENT_ELEMENT_COUNT : CLIP_ELEMENT_COUNT;
  for (const primitive of primitives) count += primitive.kind === 'text' ? primitive.lines.length : 0;
  return count;
}

export function getViewBox({ x, y, width, height }: Rect): string {
  return `${x} ${y} ${width} ${height}`;
}
