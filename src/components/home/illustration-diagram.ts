import { DiagramColors } from '@/constants/theme';
import { createLinePath, createPolygonPath, createRoundedRectPath, translatePath } from '@/lib/diagram/path';
import type { PathPrimitive } from '@/lib/diagram/scene';
import { getTypeIcon, TYPE_ICON_SIZE } from '@/lib/diagram/type-icons';
import type { Point, Rect } from '@/lib/geometry';
import type { ElementType } from '@/lib/model/element-types';

const NODE_SIZE = { width: 104, height: 52 };
const GAP = { x: 38, y: 36 };
const MARGIN = 26;
const GRID_SIZE = 3;
const ARROW_SIZE = { length: 10, halfWidth: 5 };

export const ILLUSTRATION_BOUNDS: Rect = {
  x: -MARGIN,
  y: -MARGIN,
  width: GRID_SIZE * (NODE_SIZE.width + GAP.x) - GAP.x + 2 * MARGIN,
  height: GRID_SIZE * (NODE_SIZE.height + GAP.y) - GAP.y + 2 * MARGIN,
};

/** Bars stand in for the label, so the drawing needs no translation. */
function drawNode(type: ElementType, { x, y }: Point, labelWidth: number): PathPrimitive[] {
  const { primitives, fillColor, lineColor } = getTypeIcon(type);
  const cornerRadius = /Process|Service|Capability/.test(type) ? 12 : 2;
  const iconX = x + NODE_SIZE.width - TYPE_ICON_SIZE - 3;
  const labelBars = [labelWidth, labelWidth * 0.6].map((width, index) =>
    createRoundedRectPath({ x: x + 12, y: y + 17 + 13 * index, width, height: 6 }, 3),
  );
  return [
    {
      kind: 'path',
      data: createRoundedRectPath({ x, y, ...NODE_SIZE }, cornerRadius),
      fill: fillColor,
      stroke: lineColor,
      strokeWidth: 1.5,
    },
    { kind: 'path', data: labelBars.join(''), fill: DiagramColors.ink, fillOpacity: 0.28 },
    ...primitives.map((primitive) => ({ ...primitive, data: translatePath(primitive.data, iconX, y + 2) })),
  ];
}

/** The arrow starts at `start` and runs along the unit vector `direction`. */
function drawArrow(start: Point, direction: Point, length: number, isRealization: boolean): PathPrimitive[] {
  const getPoint = (distance: number, offset = 0): Point => ({
    x: start.x + direction.x * distance - direction.y * offset,
    y: start.y + direction.y * distance + direction.x * offset,
  });
  const baseDistance = length - ARROW_SIZE.length;
  const base = getPoint(baseDistance);
  const head = [
    getPoint(length),
    getPoint(baseDistance, ARROW_SIZE.halfWidth),
    getPoint(baseDistance, -ARROW_SIZE.halfWidth),
  ];
  const line = { kind: 'path', stroke: DiagramColors.ink, strokeWidth: 1.5 } as const;
  return [
    {
      ...line,
      data: createLinePath(start.x, start.y, base.x, base.y),
      dashArray: isRealization ? [5, 3] : undefined,
    },
    { ...line, data: createPolygonPath(head), fill: isRealization ? DiagramColors.paper : DiagramColors.ink },
  ];
}

/** Draws a 3 × 3 view of `types` in row order. The middle row is a flow, and each row supports the one above. */
export function drawIllustrationDiagram(types: readonly ElementType[]): PathPrimitive[] {
  return types.flatMap((type, index) => {
    const columnIndex = index % GRID_SIZE;
    const rowIndex = Math.floor(index / GRID_SIZE);
    const x = columnIndex * (NODE_SIZE.width + GAP.x);
    const y = rowIndex * (NODE_SIZE.height + GAP.y);
    const primitives = drawNode(type, { x, y }, 42 + ((index * 7) % 18));
    if (rowIndex === 1 && columnIndex > 0) {
      primitives.push(
        ...drawArrow({ x: x - GAP.x, y: y + NODE_SIZE.height / 2 }, { x: 1, y: 0 }, GAP.x, false),
      );
    }
    if (rowIndex > 0) {
      primitives.push(
        ...drawArrow({ x: x + NODE_SIZE.width / 2, y }, { x: 0, y: -1 }, GAP.y, rowIndex === 1),
      );
    }
    return primitives;
  });
}
