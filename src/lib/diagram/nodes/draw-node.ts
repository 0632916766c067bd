import { containsRect, getIntersection, type Rect } from '@/lib/geometry';
import type { DiagramNode } from '@/lib/model/diagram-content';
import type { Model, View } from '@/lib/model/model';
import { BLACK } from '../colors';
import { getPathBounds } from '../path';
import type { ImagePrimitive, PathPrimitive, Primitive } from '../scene';
import { drawFigure } from './draw-figure';
import { drawImage, getNodeImage } from './draw-image';
import { drawLabel } from './draw-label';
import { drawCenteredIcon, drawCornerIcon } from './icon';
import { ICONS } from './icons';
import { drawLegendEntries } from './legend';
import type { NodeAppearance } from './node-appearance';

export interface PositionedNode {
  readonly node: DiagramNode;
  readonly label: string;
  readonly appearance: NodeAppearance;
  readonly bounds: Rect;
  /** `bounds` clipped to all ancestors. */
  readonly visibleBounds: Rect;
}

interface NodeDrawing {
  readonly primitives: readonly Primitive[];
  readonly labelBounds: Rect | null;
}

const VIEW_ICON_COLOR = '#1469ab';
const PLACEHOLDER_COLOR = '#808080';
/** Details of fixed size, such as a component's tabs, fit into any node of this width and height. */
const MIN_UNCLIPPED_SIZE = 45;

/** Puts `image` above the fill of `paths` and below their outline. */
function insertImage(paths: readonly PathPrimitive[], image: ImagePrimitive, hasFill: boolean): Primitive[] {
  const fills = paths.filter((path) => hasFill && path.fill).map((path) => ({ ...path, stroke: undefined }));
  const outlines = paths.filter((path) => path.stroke).map((path) => ({ ...path, fill: undefined }));
  return [...fills, image, ...outlines];
}

function drawBody({ node, appearance, bounds }: PositionedNode, model: Model): Primitive[] {
  let paths = drawFigure(node, bounds, appearance);
  const image = getNodeImage(node, model);
  if (node.kind === 'image' && !image)
    paths.push(...drawCenteredIcon(ICONS.missingImage, bounds, PLACEHOLDER_COLOR));
  if (node.hasAlternativeFigure && Math.min(bounds.width, bounds.height) < MIN_UNCLIPPED_SIZE) {
    paths = paths.map((path) =>
      containsRect(bounds, getPathBounds(path.data)) ? path : { ...path, clip: bounds },
    );
  }
  if (image)
    return insertImage(paths, drawImage(node, image, bounds, appearance.figure), node.kind !== 'image');
  return paths.filter((path) => path.fill ?? path.stroke);
}

function clipPrimitive(primitive: Primitive, clip: Rect): Primitive {
  return { ...primitive, clip: primitive.clip ? getIntersection(primitive.clip, clip) : clip };
}

/** Draws one node without its children. The paint order is fill, image, outline, icon, text. */
export function drawNode(positionedNode: PositionedNode, model: Model, view: View): NodeDrawing {
  const { node, label, appearance, bounds, visibleBounds } = positionedNode;
  if (visibleBounds.width === 0 || visibleBounds.height === 0) return { primitives: [], labelBounds: null };

  let primitives = drawBody(positionedNode, model);
  if (appearance.icon) {
    const color = node.iconColor ?? (node.kind === 'viewRef' ? VIEW_ICON_COLOR : BLACK);
    primitives.push(...drawCornerIcon(appearance.icon, bounds, color));
  }
  if (node.kind === 'legend') primitives = primitives.concat(drawLegendEntries(node, bounds, model, view));
  const text = drawLabel(node, label, bounds, appearance);
  if (text) primitives.push(text.primitive);

  if (!containsRect(visibleBounds, bounds))
    primitives = primitives.map((primitive) => clipPrimitive(primitive, visibleBounds));
  return { primitives, labelBounds: text?.bounds ?? null };
}
