import {
  createConnection,
  createModel,
  createNode,
  createRelationship,
  createView,
} from '@/test/fixtures/model-builder';

import { buildConnections } from '../build-connections';

/** A 100 × 50 shape with square corners, unless `overrides` differ. */
export function createShape(x, y, overrides = {}) {
  const { width = 100, height = 50, radius = 0, isCircle = false, parentId = null, ...node } = overrides;
  return {
    node: createNode(node),
    parentId,
    bounds: { x, y, width, height },
    cornerRadius: { width: radius, height: radius },
    isCircle,
  };
}

/** Two shapes in a row. A connection between them runs from (100, 25) to (300, 25). */
export const ROW = { a: createShape(0, 0), b: createShape(300, 0) };

/** Each of `lines` is a connection from `a` to `b` with the ID `line<index>`, unless it says otherwise. */
export function buildLines(shapes, lines, router = 'manual') {
  const relationships = [];
  const connections = lines.map(({ relationship, ...overrides }, index) => {
    const id = `line${index}`;
    if (relationship) relationships.push(createRelationship({ id, ...relationship }));
    const relationshipId = relationship ? id : null;
    return createConnection({ id, sourceId: 'a', targetId: 'b', relationshipId, ...overrides });
  });
  const view = createView({ connections, router });
  return buildConnections(createModel({ relationships }), view, new Map(Object.entries(shapes)));
}

export function buildLine(shapes, line = {}, router = 'manual') {
  return buildLines(shapes, [line], router)[0];
}

export function formatRoute(connection) {
  return connection.points.map(({ x, y }) => `${x},${y}`).join(' ');
}
