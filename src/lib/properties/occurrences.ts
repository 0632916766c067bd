import { getScene } from '../diagram/build-scene';
import type { Scene } from '../diagram/scene';
import type { DiagramConnection } from '../model/diagram-content';
import { findDiagramItem, getOccurrences } from '../model/lookup';
import type { Model, View } from '../model/model';

/** Returns the IDs of the nodes or connections of `view` that depict the concept, drawn or not. */
export function getOccurrenceIds(model: Model, view: View, conceptId: string): readonly string[] {
  return getOccurrences(model, conceptId).find(({ viewId }) => viewId === view.id)?.itemIds ?? [];
}

/** Returns the scene items that stand for the concept on `view`: for a hidden connection, its nested end. */
export function listSelectableIds(model: Model, view: View, conceptId: string): string[] {
  const scene = getScene(model, view);
  const itemIds = getOccurrenceIds(model, view, conceptId).map((id) => getSelectableId(scene, view, id));
  return [...new Set(itemIds)];
}

/**
 * Returns the occurrence of the concept that is the most closely linked to the item `selectedItemId`:
 * one that a connection of `relationshipId` joins to it, then any end of such a connection, then the first.
 */
export function findLinkedItemId(
  model: Model,
  view: View,
  conceptId: string,
  link: { readonly relationshipId: string; readonly selectedItemId: string | undefined },
): string | undefined {
  const connections = getOccurrenceIds(model, view, link.relationshipId)
    .flatMap((id) => findConnection(view, id) ?? [])
    .map(({ id, sourceId, targetId }) => [id, sourceId, targetId]);
  const attachedConnections = connections.filter((ids) => ids.some((id) => id === link.selectedItemId));
  const occurrenceIds = getOccurrenceIds(model, view, conceptId);
  const itemId =
    [...attachedConnections, ...connections].flat().find((id) => occurrenceIds.includes(id)) ??
    occurrenceIds.at(0);
  return itemId === undefined ? undefined : getSelectableId(getScene(model, view), view, itemId);
}

function findConnection(view: View, itemId: string): DiagramConnection | undefined {
  const item = findDiagramItem(view, itemId);
  return item && 'sourceId' in item ? item : undefined;
}

function getSelectableId(scene: Scene, view: View, itemId: string): string {
  const hiddenConnection = scene.itemsById.has(itemId) ? undefined : findConnection(view, itemId);
  if (!hiddenConnection) return itemId;
  const { sourceId, targetId } = hiddenConnection;
  const source = scene.itemsById.get(sourceId);
  const isSourceNested = source?.kind === 'node' && source.parentId === targetId;
  return isSourceNested || !scene.itemsById.has(targetId) ? sourceId : targetId;
}
