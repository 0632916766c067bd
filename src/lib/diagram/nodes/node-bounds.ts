import { clamp, type Rect, type Size } from '@/lib/geometry';
import { type DiagramNode, MAX_COORDINATE, type NodeKind } from '@/lib/model/diagram-content';
import { isJunction } from '@/lib/model/element-types';
import type { Model, View } from '@/lib/model/model';
import { COVER_IMAGE_POSITION, getNodeImage } from './draw-image';
import { getLegendSize } from './legend';
import { getElementType } from './node-appearance';

/** A node with its bounds relative to its parent, and every default size applied. */
export interface SizedNode {
  readonly node: DiagramNode;
  readonly bounds: Rect;
  readonly children: readonly SizedNode[];
}

const CONTAINER_PADDING = 10;

const DEFAULT_SIZES: Readonly<Record<Exclude<NodeKind, 'legend'>, Size>> = {
  element: { width: 120, height: 55 },
  viewRef: { width: 120, height: 55 },
  group: { width: 400, height: 140 },
  note: { width: 185, height: 80 },
  image: { width: 200, height: 150 },
  sketchSticky: { width: 135, height: 70 },
  sketchActor: { width: 75, height: 100 },
  canvasBlock: { width: 200, height: 200 },
  canvasSticky: { width: 75, height: 63 },
};
const JUNCTION_SIZE = { width: 15, height: 15 };
const SQUARE_FIGURE_SIZE = { width: 55, height: 55 };

function getDefaultSize(node: DiagramNode, model: Model, view: View): Size {
  if (node.kind === 'legend') return getLegendSize(node, model, view);
  const image = getNodeImage(node, model);
  const isFilledByImage = node.kind === 'image' || node.imagePosition === COVER_IMAGE_POSITION;
  if (image && isFilledByImage && node.children.length === 0) return image;

  const type = getElementType(node, model);
  if (type === null) return DEFAULT_SIZES[node.kind];
  if (isJunction(type)) return JUNCTION_SIZE;
  if (type === 'Grouping') return DEFAULT_SIZES.group;
  const isSquare = node.hasAlternativeFigure && (type === 'Principle' || type.endsWith('Function'));
  return isSquare ? SQUARE_FIGURE_SIZE : DEFAULT_SIZES.element;
}

function getPreferredSize(node: DiagramNode, children: readonly SizedNode[], model: Model, view: View): Size {
  let { width, height } = getDefaultSize(node, model, view);
  for (const { bounds } of children) {
    width = Math.max(width, bounds.x + bounds.width + CONTAINER_PADDING);
    height = Math.max(height, bounds.y + bounds.height + CONTAINER_PADDING);
  }
  return { width, height };
}

function limitCoordinate(value: number, min: number): number {
  return Number.isNaN(value) ? 0 : clamp(value, min, MAX_COORDINATE);
}

export function resolveNodeSizes(nodes: readonly DiagramNode[], model: Model, view: View): SizedNode[] {
  return nodes.map((node) => {
    const children = resolveNodeSizes(node.children, model, view);
    const bounds = {
      x: limitCoordinate(node.x, -MAX_COORDINATE),
      y: limitCoordinate(node.y, -MAX_COORDINATE),
      width: limitCoordinate(node.width ?? getPreferredSize(node, children, model, view).width, 0),
      height: limitCoordinate(node.height ?? getPreferredSize(node, children, model, view).height, 0),
    };
    return { node, bounds, children };
  });
}
