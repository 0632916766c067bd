import { expandRect, getUnion, type Rect } from '@/lib/geometry';
import { memoizeByIdentity } from '@/lib/memoize';
import type { Model, View } from '@/lib/model/model';
import { buildConnections } from './connections/build-connections';
import { buildNodes } from './nodes/build-nodes';
import type { Scene, SceneItem } from './scene';

const MARGIN = 20;
const EMPTY_VIEW_BOUNDS: Rect = { x: 0, y: 0, width: 400, height: 300 };
const MAX_CACHED_SCENE_COUNT = 8;

/** Each map is ordered from the least to the most recently used scene. */
const getSceneCache = memoizeByIdentity((_model: Model) => new Map<View, Scene>());

/** The bounds are whole pixels, so that 1 px outlines are sharp in an exported picture. */
function getSceneBounds(items: readonly SceneItem[]): Rect {
  // Children are clipped to their parents.
  const boxes = items
    .filter((item) => item.kind === 'connection' || item.parentId === null)
    .map((item) => item.bounds);
  if (boxes.length === 0) return EMPTY_VIEW_BOUNDS;
  const box = expandRect(boxes.reduce(getUnion), MARGIN);
  const x = Math.floor(box.x);
  const y = Math.floor(box.y);
  return { x, y, width: Math.ceil(box.x + box.width) - x, height: Math.ceil(box.y + box.height) - y };
}

export function buildScene(model: Model, view: View): Scene {
  const { nodes, anchorNodes } = buildNodes(model, view);
  const connections = buildConnections(model, view, anchorNodes);
  const items = [...nodes, ...connections];
  const itemsById = new Map<string, SceneItem>();
  for (const item of items) {
    if (!itemsById.has(item.id)) itemsById.set(item.id, item);
  }
  return { viewId: view.id, bounds: getSceneBounds(items), nodes, connections, itemsById };
}

/** Like `buildScene`, but returns the same object while `view` is among the last few requested for `model`. */
export function getScene(model: Model, view: View): Scene {
  const cache = getSceneCache(model);
  const scene = cache.get(view) ?? buildScene(model, view);
  cache.delete(view);
  cache.set(view, scene);
  if (cache.size > MAX_CACHED_SCENE_COUNT) cache.delete([...cache.keys()][0]);
  return scene;
}
