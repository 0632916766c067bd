import {
  clamp,
  containsPoint,
  expandRect,
  getCenter,
  getDistance,
  interpolatePoint,
  type Point,
} from '../geometry';
import type { Scene, SceneConnection, SceneItem, SceneNode } from './scene';

const LINE_TOLERANCE_PX = 14;
/** A line across a label or a shape without children takes less of it, so that the shape stays easy to hit. */
const LINE_TOLERANCE_ON_SHAPE_PX = 6;
const MAX_TOLERANCE_RATIO = 1 / 8;
const TYPICAL_SHAPE_HEIGHT = 55;
const LABEL_MARGIN_PX = 4;
/** A shape smaller than this on screen, such as a junction, can be hit from beside it. */
const MIN_TARGET_SIZE_PX = 28;

/** Returns the item that a tap at `point`, in diagram coordinates, means at `zoom`. */
export function findItemAt(scene: Scene, point: Point, zoom: number): SceneItem | null {
  const node = findInnermostNode(scene.nodes, point);
  if (node && isForegroundAt(scene, node, point, zoom)) {
    const { width, height } = node.visibleBounds;
    const tolerance = Math.min(
      LINE_TOLERANCE_ON_SHAPE_PX / zoom,
      Math.min(width, height, TYPICAL_SHAPE_HEIGHT) * MAX_TOLERANCE_RATIO,
    );
    const crossingLines = scene.connections.filter(
      ({ sourceId, targetId }) => sourceId !== node.id && targetId !== node.id,
    );
    return findNearest(crossingLines, (line) => getDistanceToConnection(line, point), tolerance) ?? node;
  }

  const minTargetSize = MIN_TARGET_SIZE_PX / zoom;
  const smallNodes = scene.nodes.filter(
    ({ visibleBounds: { width, height } }) => width * height > 0 && Math.max(width, height) < minTargetSize,
  );
  const nearbyLine = findNearest(
    scene.connections,
    (line) => getDistanceToConnection(line, point),
    LINE_TOLERANCE_PX / zoom,
  );
  const nearbyNode = findNearest(
    smallNodes,
    ({ visibleBounds }) => getDistance(getCenter(visibleBounds), point),
    minTargetSize / 2,
  );
  return nearbyLine ?? nearbyNode ?? node;
}

/** A container is background for its lines, except at its label. */
function isForegroundAt(scene: Scene, { id, labelBounds }: SceneNode, point: Point, zoom: number): boolean {
  if (labelBounds && containsPoint(expandRect(labelBounds, LABEL_MARGIN_PX / zoom), point)) return true;
  return !scene.nodes.some(({ parentId }) => parentId === id);
}

/** Of the nodes at `point` that no opaque node covers, returns the smallest. */
function findInnermostNode(nodes: readonly SceneNode[], point: Point): SceneNode | null {
  const hitNodes = nodes.filter(({ visibleBounds }) => containsPoint(visibleBounds, point));
  const topOpaqueIndex = hitNodes.findLastIndex(({ fillColor }) => fillColor !== null);
  const uncoveredNodes = hitNodes.slice(Math.max(0, topOpaqueIndex));
  return findNearest(
    uncoveredNodes,
    ({ visibleBounds }) => visibleBounds.width * visibleBounds.height,
    Infinity,
  );
}

/** On a tie the last item wins, since it is painted on top. */
function findNearest<Item>(
  items: readonly Item[],
  measure: (item: Item) => number,
  maxDistance: number,
): Item | null {
  let nearest: Item | null = null;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = measure(item);
    if (distance <= nearestDistance) {
      nearest = item;
      nearestDistance = distance;
    }
  }
  return nearest;
}

function getDistanceToConnection({ points, labelBounds }: SceneConnection, point: Point): number {
  if (labelBounds && containsPoint(labelBounds, point)) return 0;
  return points
    .slice(1)
    .reduce(
      (distance, end, index) => Math.min(distance, getDistanceToSegment(points[index], end, point)),
      Infinity,
    );
}

function getDistanceToSegment(start: Point, end: Point, point: Point): number {
  const dx = end.x - start.x;
  const dy = end.y - start.y;
  const fraction = ((point.x - start.x) * dx + (point.y - start.y) * dy) / (dx * dx + dy * dy || 1);
  return getDistance(interpolatePoint(start, end, clamp(fraction, 0, 1)), point);
}
