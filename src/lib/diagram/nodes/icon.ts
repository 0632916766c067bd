import { getCenter, type Point, type Rect } from '@/lib/geometry';
import { getPathBounds, translatePath } from '../path';
import type { PathPrimitive } from '../scene';
import type { Coordinates } from './shapes';

/** Path data is relative to the icon's origin. */
export interface Icon {
  /** The origin's distance from the node's right edge and from its top edge. */
  readonly origin: Coordinates;
  /** The width that text at the top of the node leaves free for the icon. */
  readonly textInset: number;
  /** Stroked, and filled in a legend. */
  readonly shape?: string;
  /** Stroked. */
  readonly lines?: string;
  /** Filled in the stroke color. */
  readonly solid?: string;
  /** Default 1. */
  readonly strokeWidth?: number;
  /** The stroke width of `lines`, if it differs. */
  readonly lineWidth?: number;
}

const boundsByIcon = new Map<Icon, Rect>();

function getIconBounds(icon: Icon): Rect {
  const bounds = boundsByIcon.get(icon) ?? getPathBounds([icon.shape, icon.lines, icon.solid].join(''));
  boundsByIcon.set(icon, bounds);
  return bounds;
}

function drawIcon(icon: Icon, origin: Point, stroke: string, fill?: string): PathPrimitive[] {
  const { shape = '', lines = '', solid = '', strokeWidth, lineWidth = strokeWidth } = icon;
  const primitives: PathPrimitive[] = [];
  const addPath = (data: string, style: Omit<PathPrimitive, 'kind' | 'data'>): void => {
    if (data !== '')
      primitives.push({ kind: 'path', data: translatePath(data, origin.x, origin.y), ...style });
  };

  if (fill === undefined && lineWidth === strokeWidth) {
    addPath(shape + lines, { stroke, strokeWidth });
  } else {
    addPath(shape, { fill, stroke, strokeWidth });
    addPath(lines, { stroke, strokeWidth: lineWidth });
  }
  addPath(solid, { fill: stroke });
  return primitives;
}

export function drawCornerIcon(icon: Icon, bounds: Rect, color: string): PathPrimitive[] {
  // The half pixel puts 1 px strokes on the pixel grid, like the outline.
  const origin = { x: bounds.x + bounds.width - icon.origin[0] + 0.5, y: bounds.y + icon.origin[1] + 0.5 };
  const primitives = drawIcon(icon, origin, color);
  const { x, y, height } = getIconBounds(icon);
  const isInside = origin.x + x >= bounds.x && origin.y + y + height <= bounds.y + bounds.height;
  return isInside ? primitives : primitives.map((primitive) => ({ ...primitive, clip: bounds }));
}

export function drawCenteredIcon(icon: Icon, box: Rect, color: string, fillColor?: string): PathPrimitive[] {
  const iconCenter = getCenter(getIconBounds(icon));
  const boxCenter = getCenter(box);
  return drawIcon(icon, { x: boxCenter.x - iconCenter.x, y: boxCenter.y - iconCenter.y }, color, fillColor);
}
