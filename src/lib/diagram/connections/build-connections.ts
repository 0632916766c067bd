import { expandRect, getBoundingRect, getUnion, type Point, type Rect, type Size } from '@/lib/geometry';
import type { DiagramConnection, DiagramNode } from '@/lib/model/diagram-content';
import type { Model, View } from '@/lib/model/model';

import { createLabelResolver } from '../labels/label-resolver';
import type { Primitive, SceneConnection } from '../scene';
import { getTextStyle, type TextLayout } from '../text';
import { type AnchorShape, NO_CORNER_RADIUS } from './anchors';
import { getMiddlePoint, layoutLabel } from './connection-label';
import { findJumps, JUMP_RADIUS, type JumpDistances } from './crossings';
import { createLineEnds, createLinePrimitives, type LineEnd } from './line-ends';
import { createLineData } from './line-path';
import { createLinePieces, simplifyPolyline } from './line-pieces';
import { DEFAULT_LINE_COLOR, getPlainStyle, getRelationshipStyle, type LineStyle } from './line-styles';
import { createManhattanRouter } from './manhattan-router';
import { createManualRouter } from './manual-router';
import { sortForRouting } from './routing-order';

export interface AnchorNode {
  readonly node: DiagramNode;
  readonly parentId: string | null;
  /** In absolute coordinates. */
  readonly bounds: Rect;
  /** 0 × 0 for square corners. */
  readonly cornerRadius: Size;
  readonly isCircle: boolean;
}

type AnchorNodes = ReadonlyMap<string, AnchorNode>;

/** Everything about a connection that does not depend on the lines that cross it. */
interface ConnectionLayout {
  readonly connection: DiagramConnection;
  readonly points: readonly Point[];
  readonly style: LineStyle;
  readonly ends: readonly LineEnd[];
  readonly label: string;
  readonly labelLayout: TextLayout | null;
  /** The box of the points, the ends and the label. */
  readonly bounds: Rect;
}

/** The margin around a connection when another connection ends on it. */
const ANCHOR_MARGIN = 10;
/** The gap between a label and its own line. It sets a strength of "-" apart from the dashes. */
const LABEL_CLEARANCE = 2;

function joinsParentAndChild({ sourceId, targetId }: DiagramConnection, anchorNodes: AnchorNodes): boolean {
  return anchorNodes.get(sourceId)?.parentId === targetId || anchorNodes.get(targetId)?.parentId === sourceId;
}

function getLineStyle(model: Model, connection: DiagramConnection, anchorNodes: AnchorNodes): LineStyle {
  const relationship = connection.relationshipId && model.relationships.get(connection.relationshipId);
  if (!relationship) return getPlainStyle(connection);
  const hidesEnds = (id: string): boolean => anchorNodes.get(id)?.node.hidesJunctionArrows ?? false;
  return getRelationshipStyle(relationship, hidesEnds(connection.sourceId), hidesEnds(connection.targetId));
}

function createAnchorShape({ bounds, points }: ConnectionLayout): AnchorShape {
  const { x, y, width, height } = expandRect(bounds, ANCHOR_MARGIN);
  return {
    bounds: {
      x: Math.round(x),
      y: Math.round(y),
      width: Math.round(width) + 1,
      height: Math.round(height) + 1,
    },
    cornerRadius: NO_CORNER_RADIUS,
    isCircle: false,
    fixedAnchor: getMiddlePoint(points),
  };
}

/** Returns the layouts of the drawn connections in file order. */
function layoutConnections(model: Model, view: View, anchorNodes: AnchorNodes): ConnectionLayout[] {
  const routeConnection = view.router === 'manhattan' ? createManhattanRouter() : createManualRouter();
  const labelResolver = createLabelResolver(model, view);
  const layoutsById = new Map<string, ConnectionLayout>();
  const getShape = (id: string): AnchorShape =>
    anchorNodes.get(id) ?? createAnchorShape(layoutsById.get(id)!);

  const candidates = view.connections.filter((connection) => !joinsParentAndChild(connection, anchorNodes));
  for (const connection of sortForRouting(candidates, anchorNodes)) {
    const source = getShape(connection.sourceId);
    const target = getShape(connection.targetId);
    const points = routeConnection(connection, source, target);
    const style = getLineStyle(model, connection, anchorNodes);
    const ends = createLineEnds(style, points);
    const label = labelResolver.getConnectionLabel(connection);
    const route = { points, sourceBounds: source.bounds, targetBounds: target.bounds };
    const labelLayout = layoutLabel(connection, label, route);
    const lineBounds = ends.reduce((union, end) => getUnion(union, end.bounds), getBoundingRect(points));
    const bounds = labelLayout ? getUnion(lineBounds, labelLayout.bounds) : lineBounds;
    layoutsById.set(connection.id, { connection, points, style, ends, label, labelLayout, bounds });
  }
  return candidates.flatMap((connection) => layoutsById.get(connection.id) ?? []);
}

function createSceneConnection(
  { connection, points, style, ends, label, labelLayout, bounds }: ConnectionLayout,
  polyline: readonly Point[],
  jumps: JumpDistances,
): SceneConnection {
  const cutout = labelLayout && expandRect(labelLayout.bounds, LABEL_CLEARANCE);
  const width = connection.lineWidth ?? 1;
  const color = connection.lineColor ?? DEFAULT_LINE_COLOR;
  const data = createLineData(points[0], createLinePieces(polyline, jumps), cutout);
  const primitives: Primitive[] = createLinePrimitives(
    data,
    { color, width, dashArray: style.dashArray },
    ends,
  );
  if (labelLayout) primitives.push(labelLayout.primitive);
  return {
    kind: 'connection',
    id: connection.id,
    refId: connection.relationshipId,
    sourceId: connection.sourceId,
    targetId: connection.targetId,
    points,
    line: { data, color, width, style },
    label,
    labelBounds: labelLayout?.bounds ?? null,
    fontSize: getTextStyle(connection).fontSize,
    bounds: expandRect(bounds, width / 2 + (jumps.length > 0 ? JUMP_RADIUS : 0)),
    primitives,
  };
}

/**
 * Returns the drawn connections of `view` in paint order. The first primitive of each is its line.
 * Connections between a parent and its direct child are not drawn, nor are those that end on one that is not.
 */
export function buildConnections(model: Model, view: View, anchorNodes: AnchorNodes): SceneConnection[] {
  const layouts = layoutConnections(model, view, anchorNodes);
  const polylines = layouts.map((layout) => simplifyPolyline(layout.points));
  const jumps = findJumps(polylines);
  return layouts.map((layout, index) => createSceneConnection(layout, polylines[index], jumps[index]));
}
