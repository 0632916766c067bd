import { getIntersection, type Rect } from '../geometry';
import { memoizeByIdentity } from '../memoize';
import { BLACK } from './colors';
import { createPolylinePath, createRectPath } from './path';
import type { PathPrimitive, Scene, SceneNode } from './scene';

const MIN_OUTLINE_PX = 0.4;
const MAX_TEXT_BAR_COUNT = 3;

interface NodeGroup {
  readonly sizeClass: number;
  readonly depth: number;
  readonly fill: string | undefined;
  data: string;
}

interface OverviewPaths {
  readonly boxes: readonly PathPrimitive[];
  readonly textAndLines: readonly PathPrimitive[];
}

const getOverviewPaths = memoizeByIdentity((scene: Scene): OverviewPaths => {
  const boxes = groupNodes(scene.nodes).map(({ data, fill }): PathPrimitive => ({
    kind: 'path',
    data,
    fill,
    stroke: BLACK,
    strokeOpacity: 0.3,
  }));
  const textBars = scene.nodes.flatMap(getTextBars).map(createRectPath).join('');
  const lines = scene.connections.map(({ points }) => createPolylinePath(points)).join('');
  const textAndLines: PathPrimitive[] = [
    { kind: 'path', data: textBars, fill: BLACK, fillOpacity: 0.2 },
    { kind: 'path', data: lines, stroke: BLACK, strokeOpacity: 0.7 },
  ];
  return { boxes, textAndLines: textAndLines.filter(({ data }) => data !== '') };
});

/**
 * Draws a view in low detail with a few paths: boxes in their colors, bars for text, and plain lines.
 * At a low `zoom` the outlines of the boxes widen, so that they stay visible.
 */
export function buildOverview(scene: Scene, zoom = 1): PathPrimitive[] {
  const { boxes, textAndLines } = getOverviewPaths(scene);
  const strokeWidth = Math.max(1, MIN_OUTLINE_PX / zoom);
  return [...boxes.map((box) => ({ ...box, strokeWidth })), ...textAndLines];
}

/** Merging by color loses the paint order, so large boxes paint first and parents before their children. */
function groupNodes(nodes: readonly SceneNode[]): NodeGroup[] {
  const depthById = new Map<string | null, number>();
  const groups = new Map<string, NodeGroup>();
  for (const { id, parentId, visibleBounds, fillColor } of nodes) {
    const depth = (depthById.get(parentId) ?? -1) + 1;
    depthById.set(id, depth);
    const area = visibleBounds.width * visibleBounds.height;
    if (area === 0) continue;
    const sizeClass = Math.floor(Math.log2(area) / 2);
    const key = `${sizeClass} ${depth} ${fillColor}`;
    const group = groups.get(key) ?? { sizeClass, depth, fill: fillColor ?? undefined, data: '' };
    group.data += createRectPath(visibleBounds);
    groups.set(key, group);
  }
  return [...groups.values()].sort((a, b) => b.sizeClass - a.sizeClass || a.depth - b.depth);
}

function getTextBars({ labelBounds, visibleBounds, fontSize }: SceneNode): Rect[] {
  if (!labelBounds) return [];
  const { x, y, width, height } = getIntersection(labelBounds, visibleBounds);
  const barCount = Math.min(Math.floor(height / fontSize), MAX_TEXT_BAR_COUNT);
  return Array.from({ length: barCount }, (_, index) => ({
    x,
    y: y + (index * 1.2 + 0.35) * fontSize,
    width,
    height: fontSize / 2,
  }));
}
