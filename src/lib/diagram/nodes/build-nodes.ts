import { containsRect, getIntersection } from '@/lib/geometry';
import { isJunction } from '@/lib/model/element-types';
import type { Model, View } from '@/lib/model/model';
import { blendWithWhite } from '../colors';
import { NO_CORNER_RADIUS } from '../connections/anchors';
import type { AnchorNode } from '../connections/build-connections';
import { createLabelResolver } from '../labels/label-resolver';
import type { SceneNode } from '../scene';
import { getTextStyle } from '../text';
import { drawNode, type PositionedNode } from './draw-node';
import { getElementType, getNodeAppearance } from './node-appearance';
import { resolveNodeSizes, type SizedNode } from './node-bounds';

interface BuiltNodes {
  /** In paint order. */
  readonly nodes: readonly SceneNode[];
  readonly anchorNodes: ReadonlyMap<string, AnchorNode>;
}

/** The low-detail color of the nodes that consist of a picture and no fill. */
const IMAGE_PLACEHOLDER_COLOR = '#d2d7d7';

function getFlatColor({ node, appearance }: PositionedNode): string | null {
  if (node.fillOpacity === 0) return null;
  if (node.kind === 'image' || node.kind === 'sketchActor') return IMAGE_PLACEHOLDER_COLOR;
  return node.fillOpacity === undefined
    ? appearance.fillColor
    : blendWithWhite(appearance.fillColor, node.fillOpacity);
}

export function buildNodes(model: Model, view: View): BuiltNodes {
  const labelResolver = createLabelResolver(model, view);
  const nodes: SceneNode[] = [];
  const anchorNodes = new Map<string, AnchorNode>();

  function addNode({ node, bounds: relativeBounds, children }: SizedNode, parent: SceneNode | null): void {
    const bounds = parent
      ? { ...relativeBounds, x: parent.bounds.x + relativeBounds.x, y: parent.bounds.y + relativeBounds.y }
      : relativeBounds;
    const visibleBounds =
      parent && !containsRect(parent.visibleBounds, bounds)
        ? getIntersection(parent.visibleBounds, bounds)
        : bounds;
    const parentId = parent?.id ?? null;
    const label = labelResolver.getNodeLabel(node);
    const appearance = getNodeAppearance(node, label, model);
    const positionedNode = { node, label, appearance, bounds, visibleBounds };
    const { primitives, labelBounds } = drawNode(positionedNode, model, view);
    const sceneNode: SceneNode = {
      kind: 'node',
      id: node.id,
      nodeKind: node.kind,
      refId: node.refId,
      parentId,
      label,
      labelBounds,
      fontSize: getTextStyle(node).fontSize,
      bounds,
      visibleBounds,
      fillColor: getFlatColor(positionedNode),
      primitives,
    };
    nodes.push(sceneNode);

    if (!anchorNodes.has(node.id)) {
      const type = getElementType(node, model);
      const cornerRadius = appearance.figure.getCornerRadius?.(bounds) ?? NO_CORNER_RADIUS;
      anchorNodes.set(node.id, {
        node,
        parentId,
        bounds,
        cornerRadius,
        isCircle: type !== null && isJunction(type),
      });
    }
    for (const child of children) addNode(child, sceneNode);
  }

  for (const sizedNode of resolveNodeSizes(view.nodes, model, view)) addNode(sizedNode, null);
  return { nodes, anchorNodes };
}
