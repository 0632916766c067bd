import type { Scene, SceneNode } from '../diagram/scene';
import type { Rect } from '../geometry';
import { memoizeByIdentity } from '../memoize';
import { appendToMultimap } from '../multimap';

/** Limits the tolerance for tall containers, in diagram pixels. */
const MAX_ROW_TOLERANCE = 30;

/**
 * Returns rows from top to bottom and each row from left to right, with a container's children directly
 * after it. Of nodes with a duplicate ID it keeps the first, because only that one can be selected.
 */
export const getNodesInReadingOrder = memoizeByIdentity((scene: Scene): readonly SceneNode[] => {
  const childrenByParentId = new Map<string | null, SceneNode[]>();
  for (const node of scene.nodes) {
    if (scene.itemsById.get(node.id) === node) appendToMultimap(childrenByParentId, node.parentId, node);
  }

  const orderedNodes: SceneNode[] = [];
  function appendChildren(parentId: string | null): void {
    const children = childrenByParentId.get(parentId);
    if (!children) return;
    for (const child of sortSiblings(children)) {
      orderedNodes.push(child);
      appendChildren(child.id);
    }
  }
  appendChildren(null);
  return orderedNodes;
});

function sortSiblings(siblings: SceneNode[]): SceneNode[] {
  const rows: SceneNode[][] = [];
  for (const node of siblings.sort((a, b) => a.bounds.y - b.bounds.y)) {
    const row = rows.at(-1);
    if (row && isInSameRow(row[0].bounds, node.bounds)) row.push(node);
    else rows.push([node]);
  }
  return rows.flatMap((row) => row.sort((a, b) => a.bounds.x - b.bounds.x));
}

/** `topmost` is the row's first node, so that a staircase of small offsets does not merge into one row. */
function isInSameRow(topmost: Rect, candidate: Rect): boolean {
  return candidate.y - topmost.y <= Math.min(topmost.height / 2, MAX_ROW_TOLERANCE);
}
