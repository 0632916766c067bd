import { clamp, getCenter, type Point, type Rect, type Size } from '@/lib/geometry';
import type { DiagramConnection } from '@/lib/model/diagram-content';

import { getTextStyle, layoutText, measureTextBlock, type TextLayout } from '../text';
import { getPixelMidpoint } from './anchors';

const MIDDLE_GAP = 5;
/** The distance of an end label from the anchor, outward from the shape. */
const END_DISTANCE = 14;
/** The distance of an end label from the line. */
const END_GAP = 4;

interface Route {
  readonly points: readonly Point[];
  readonly sourceBounds: Rect;
  readonly targetBounds: Rect;
}

/** Returns the middle of the point list, which is not the point at half the length. */
export function getMiddlePoint(points: readonly Point[]): Point {
  const index = Math.floor(points.length / 2);
  return points.length % 2 === 1 ? points[index] : getPixelMidpoint(points[index - 1], points[index]);
}

function getMiddleLabelOrigin(points: readonly Point[], size: Size, direction?: Point): Point {
  const { x, y } = getMiddlePoint(points);
  return {
    x: x - size.width / 2 + (direction?.x ?? 0) * (size.width / 2 + MIDDLE_GAP),
    y: y - size.height / 2 + (direction?.y ?? 0) * (size.height / 2 + MIDDLE_GAP),
  };
}

/** The diagonals of `shape` decide on which side `anchor` lies. The label follows the slope towards `next`. */
function getEndLabelOrigin(anchor: Point, next: Point, shape: Rect, size: Size): Point {
  const center = getCenter(shape);
  const offsetX = anchor.x - center.x;
  const offsetY = anchor.y - center.y;
  const getSlopeShift = (along: number, across: number, sign: number): number =>
    END_GAP + sign * END_DISTANCE * (along === 0 ? 1 : clamp(across / along, -1, 1));

  if (Math.abs(offsetX) * shape.height > Math.abs(offsetY) * shape.width) {
    return {
      x: offsetX > 0 ? anchor.x + END_DISTANCE : anchor.x - END_DISTANCE - size.width,
      y: anchor.y + getSlopeShift(next.x - anchor.x, next.y - anchor.y, offsetX > 0 ? 1 : -1),
    };
  }
  return {
    x: anchor.x + getSlopeShift(next.y - anchor.y, next.x - anchor.x, offsetY > 0 ? 1 : -1),
    y: offsetY > 0 ? anchor.y + END_DISTANCE : anchor.y - END_DISTANCE - size.height,
  };
}

/** Returns the box that a label of `size` takes on `route`. */
function getLabelBox(connection: DiagramConnection, route: Route, size: Size): Rect {
  const { points, sourceBounds, targetBounds } = route;
  const lastIndex = points.length - 1;
  switch (connection.labelAnchor) {
    case 'source':
      return { ...getEndLabelOrigin(points[0], points[1], sourceBounds, size), ...size };
    case 'target':
      return { ...getEndLabelOrigin(points[lastIndex], points[lastIndex - 1], targetBounds, size), ...size };
    default:
      return { ...getMiddleLabelOrigin(points, size, connection.labelDirection), ...size };
  }
}

export function layoutLabel(connection: DiagramConnection, text: string, route: Route): TextLayout | null {
  if (text === '') return null;
  const style = getTextStyle(connection);
  return layoutText(text, style, getLabelBox(connection, route, measureTextBlock(text, style)), {
    alignment: connection.textAlignment ?? 'center',
    position: 'top',
    wrap: false,
  });
}
