import type { Rect } from '@/lib/geometry';
import type { DiagramNode } from '@/lib/model/diagram-content';
import { darkenColor, lightenColor, WHITE } from '../colors';
import { translatePath } from '../path';
import type { LinearGradient, PathPrimitive } from '../scene';
import type { FigureContext, FigurePart } from './figure';
import type { NodeAppearance } from './node-appearance';
import { OBJECT_FIGURES } from './object-figures';
import { polyline } from './shapes';

/** The start and the end of a gradient, as fractions of the node's size. White is reached at 115%. */
const GRADIENT_VECTORS = {
  top: [0, 0, 0, 1.15],
  left: [0, 0, 1.15, 0],
  right: [1, 0, -0.15, 0],
  bottom: [0, 1, 0, -0.15],
  canvasSticky: [0, 0, 1, 0],
} as const;

export function getFigureContext(node: DiagramNode, { width, height }: Rect): FigureContext {
  return { width, height, alignment: node.textAlignment ?? 'center', position: node.textPosition ?? 'top' };
}

function createGradient(
  direction: keyof typeof GRADIENT_VECTORS,
  bounds: Rect,
  startColor: string,
  endColor: string,
): LinearGradient {
  const [startX, startY, endX, endY] = GRADIENT_VECTORS[direction];
  return {
    start: { x: bounds.x + startX * bounds.width, y: bounds.y + startY * bounds.height },
    end: { x: bounds.x + endX * bounds.width, y: bounds.y + endY * bounds.height },
    startColor,
    endColor,
  };
}

function getNodeFill(
  node: DiagramNode,
  bounds: Rect,
  { figure, fillColor }: NodeAppearance,
): string | LinearGradient {
  if (node.kind === 'canvasSticky')
    return createGradient('canvasSticky', bounds, fillColor, lightenColor(fillColor, 0.9));
  if (node.gradientEdge === undefined || figure === OBJECT_FIGURES.noteBox) return fillColor;
  return createGradient(node.gradientEdge, bounds, fillColor, WHITE);
}

/** The top and right edges of a canvas sticky are lighter than its other two. */
function drawStickyHighlight(
  outline: PathPrimitive,
  bounds: Rect,
  { lineColor, lineWidth }: NodeAppearance,
): PathPrimitive {
  const right = bounds.x + bounds.width - lineWidth / 2;
  const top = bounds.y + lineWidth / 2;
  const data = polyline([bounds.x, top], [right, top], [right, bounds.y + bounds.height]);
  return { ...outline, data, fill: undefined, stroke: lightenColor(lineColor, 0.82) };
}

/** Draws the fill and the outline of `node`, with the stroke inside `bounds`. */
export function drawFigure(node: DiagramNode, bounds: Rect, appearance: NodeAppearance): PathPrimitive[] {
  const { figure, fillColor, lineColor, lineWidth, dashArray } = appearance;
  const nodeFill = getNodeFill(node, bounds, appearance);

  function getPartFill({ fill = 'node' }: FigurePart): PathPrimitive['fill'] {
    if (fill === 'line') return lineColor;
    if (fill === 'none' || node.fillOpacity === 0) return undefined;
    return fill === 'dark' ? darkenColor(fillColor) : nodeFill;
  }

  const parts = figure.createParts(
    Math.max(0, bounds.width - lineWidth),
    Math.max(0, bounds.height - lineWidth),
    getFigureContext(node, bounds),
  );
  const primitives = parts.map((part): PathPrimitive => {
    const strokeWidth = part.strokeWidth ?? lineWidth;
    return {
      kind: 'path',
      data: translatePath(part.data, bounds.x + lineWidth / 2, bounds.y + lineWidth / 2),
      fill: getPartFill(part),
      fillOpacity: part.fill === 'line' ? node.lineOpacity : node.fillOpacity,
      stroke: strokeWidth > 0 ? lineColor : undefined,
      strokeWidth: strokeWidth > 0 && strokeWidth !== 1 ? strokeWidth : undefined,
      strokeOpacity: node.lineOpacity,
      dashArray: part.dashArray ?? dashArray,
      hasRoundCaps: part.hasRoundCaps,
    };
  });
  if (node.kind === 'canvasSticky' && lineWidth > 0)
    primitives.push(drawStickyHighlight(primitives[0], bounds, appearance));
  return primitives;
}
