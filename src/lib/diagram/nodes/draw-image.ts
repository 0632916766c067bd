import { toBase64 } from '@exodus/bytes/base64.js';

import { containsRect, type Rect } from '@/lib/geometry';
import { memoizeByIdentity } from '@/lib/memoize';
import type { DiagramNode } from '@/lib/model/diagram-content';
import type { Model, ModelImage } from '@/lib/model/model';
import type { ImagePrimitive } from '../scene';
import { insetRect, type Figure } from './figure';

export const COVER_IMAGE_POSITION = 9;
const DEFAULT_IMAGE_POSITION = 2;
const MAX_CANVAS_IMAGE_SIZE = 100;

const getDataUri = memoizeByIdentity(
  (image: ModelImage) => `data:${image.mimeType};base64,${toBase64(image.bytes)}`,
);

export function getNodeImage(node: DiagramNode, model: Model): ModelImage | undefined {
  return node.imagePath === undefined ? undefined : model.images.get(node.imagePath);
}

/** `factorX` and `factorY` are the fractions of the spare width and height that lie before the image. */
function alignImage(image: ModelImage, scale: number, area: Rect, factorX: number, factorY: number): Rect {
  const width = image.width * scale;
  const height = image.height * scale;
  return {
    x: area.x + Math.floor((area.width - width) * factorX),
    y: area.y + Math.floor((area.height - height) * factorY),
    width,
    height,
  };
}

function getImageBounds(node: DiagramNode, image: ModelImage, bounds: Rect, figure: Figure): Rect {
  const position = node.imagePosition ?? DEFAULT_IMAGE_POSITION;
  if (position === COVER_IMAGE_POSITION) {
    return alignImage(
      image,
      Math.max(bounds.width / image.width, bounds.height / image.height),
      bounds,
      0.5,
      0.5,
    );
  }
  const isCanvasObject = node.kind === 'canvasBlock' || node.kind === 'canvasSticky';
  const scale = isCanvasObject ? Math.min(1, MAX_CANVAS_IMAGE_SIZE / Math.max(image.width, image.height)) : 1;
  const area = insetRect(bounds, figure.getImageInsets?.(bounds) ?? {});
  return alignImage(image, scale, area, (position % 3) / 2, Math.floor(position / 3) / 2);
}

export function drawImage(
  node: DiagramNode,
  image: ModelImage,
  bounds: Rect,
  figure: Figure,
): ImagePrimitive {
  const uri = getDataUri(image);
  if (node.kind === 'image') return { kind: 'image', uri, bounds, opacity: node.fillOpacity };
  const imageBounds = getImageBounds(node, image, bounds, figure);
  return {
    kind: 'image',
    uri,
    bounds: imageBounds,
    clip: containsRect(bounds, imageBounds) ? undefined : bounds,
  };
}
