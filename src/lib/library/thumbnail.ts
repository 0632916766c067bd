import * as v from 'valibot';

import { buildOverview } from '../diagram/overview';
import type { Primitive, Scene } from '../diagram/scene';
import { countPrimitiveElements } from '../export/svg-elements';
import { expandRect, intersectsRect, type Rect } from '../geometry';

const MAX_DETAILED_NODE_COUNT = 150;
/** Each SVG element is a native view, and Home shows many thumbnails at once. */
export const MAX_THUMBNAIL_ELEMENT_COUNT = 250;
const MAX_IMAGE_URI_LENGTH = 200_000;
const MARGIN_RATIO = 0.02;
const MIN_VISIBLE_HEIGHT_RATIO = 0.5;

/** A drawing of one view, which Home shows without reading the model. */
export interface Thumbnail {
  readonly bounds: Rect;
  readonly primitives: readonly Primitive[];
}

const RectSchema = v.object({ x: v.number(), y: v.number(), width: v.number(), height: v.number() });
const TextLineSchema = v.object({ x: v.number(), y: v.number(), text: v.string() });
const PrimitiveSchema = v.variant('kind', [
  v.object({ kind: v.literal('path'), data: v.string() }),
  v.object({ kind: v.literal('text'), lines: v.array(TextLineSchema), fontSize: v.number() }),
  v.object({ kind: v.literal('image'), uri: v.pipe(v.string(), v.startsWith('data:')), bounds: RectSchema }),
]);
const ThumbnailSchema = v.object({
  bounds: RectSchema,
  primitives: v.array(v.custom<Primitive>((value) => v.is(PrimitiveSchema, value))),
});

export function parseThumbnail(storedText: string | null): Thumbnail | null {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), ThumbnailSchema), storedText);
  return result.success ? result.output : null;
}

/** Draws `scene` in full detail if that fits `MAX_THUMBNAIL_ELEMENT_COUNT`, and in low detail otherwise. */
export function createThumbnail(scene: Scene): Thumbnail {
  if (scene.nodes.length <= MAX_DETAILED_NODE_COUNT) {
    const primitives = omitLargeImages(groupByLayer(scene).flatMap(mergeByStyle));
    if (countPrimitiveElements(primitives) <= MAX_THUMBNAIL_ELEMENT_COUNT) {
      return { bounds: scene.bounds, primitives };
    }
  }
  return { bounds: scene.bounds, primitives: buildOverview(scene) };
}

/** Returns the part of `bounds` to show in a box of `aspectRatio`. A tall view is cropped to its top. */
export function getThumbnailCrop(bounds: Rect, aspectRatio: number): Rect {
  const rect = expandRect(bounds, bounds.width * MARGIN_RATIO);
  const visibleHeight = Math.max(rect.width / aspectRatio, rect.height * MIN_VISIBLE_HEIGHT_RATIO);
  return { ...rect, height: Math.min(rect.height, visibleHeight) };
}

/** Returns layers in paint order. The order within a layer is free, because its nodes do not overlap. */
function groupByLayer({ nodes, connections }: Scene): Primitive[][] {
  const layers: Primitive[][] = [];
  const addPrimitives = (primitives: readonly Primitive[], firstLayerIndex: number): void =>
    primitives.forEach((primitive, index) => (layers[firstLayerIndex + index] ??= []).push(primitive));

  const placedNodes: { bounds: Rect; nextLayerIndex: number }[] = [];
  for (const { bounds, primitives } of nodes) {
    const nodesBeneath = placedNodes.filter((node) => intersectsRect(node.bounds, bounds));
    const firstLayerIndex = Math.max(0, ...nodesBeneath.map((node) => node.nextLayerIndex));
    addPrimitives(primitives, firstLayerIndex);
    placedNodes.push({ bounds, nextLayerIndex: firstLayerIndex + primitives.length });
  }
  const nodeLayerCount = layers.length;
  for (const { primitives } of connections) addPrimitives(primitives, nodeLayerCount);
  return layers;
}

function mergeByStyle(layer: readonly Primitive[]): Primitive[] {
  const primitivesByStyle = new Map<string, Primitive>();
  for (const [index, primitive] of layer.entries()) {
    const styleKey =
      primitive.kind === 'image'
        ? `image ${index}`
        : JSON.stringify({ ...primitive, data: undefined, lines: undefined });
    const previous = primitivesByStyle.get(styleKey);
    primitivesByStyle.set(styleKey, previous ? mergePrimitives(previous, primitive) : primitive);
  }
  return [...primitivesByStyle.values()];
}

function mergePrimitives(a: Primitive, b: Primitive): Primitive {
  if (a.kind === 'path' && b.kind === 'path') return { ...a, data: a.data + b.data };
  if (a.kind === 'text' && b.kind === 'text') return { ...a, lines: [...a.lines, ...b.lines] };
  return b;
}

/** Keeps images for as long as their total length stays within `MAX_IMAGE_URI_LENGTH`. */
function omitLargeImages(primitives: readonly Primitive[]): Primitive[] {
  let remainingLength = MAX_IMAGE_URI_LENGTH;
  return primitives.filter((primitive) => {
    if (primitive.kind !== 'image') return true;
    if (primitive.uri.length > remainingLength) return false;
    remainingLength -= primitive.uri.length;
    return true;
  });
}
