import type { Checkpoint } from '../batching';
import type { DiagramConnection } from '../model/diagram-content';
import type { ModelWarning } from '../model/model';
import { appendToMultimap } from '../multimap';
import type { DraftNode, DraftView, ModelDraft } from './model-draft';

type BrokenReference = Extract<ModelWarning, { kind: 'brokenReference' }>;
type Report = (itemKind: BrokenReference['itemKind'], itemId: string, missingId: string) => void;

/** A relationship or a connection. Either end can be another edge. */
interface Edge {
  readonly id: string;
  readonly sourceId: string;
  readonly targetId: string;
}

/**
 * Removes from `draft` every item that refers to a missing or removed item. Only an item that refers to an ID
 * which the file does not declare gets a warning, so one broken relationship counts once on any number of views.
 */
export async function removeBrokenReferences(
  draft: ModelDraft,
  checkpoint: Checkpoint,
): Promise<ModelWarning[]> {
  const warnings: BrokenReference[] = [];
  const createReporter =
    (viewId: string | null): Report =>
    (itemKind, itemId, missingId) =>
      warnings.push({ kind: 'brokenReference', itemKind, itemId, missingId, viewId });

  const { elements, relationships } = draft;
  relationships.forEach((relationship) => {
    const missingId = findMissingEnd(relationship, (id) => elements.has(id) || relationships.has(id));
    if (missingId !== undefined) createReporter(null)('relationship', relationship.id, missingId);
  });
  const removedRelationshipIds = removeDanglingEdges(relationships, elements);

  for (const view of draft.views.values()) {
    await checkpoint();
    removeBrokenViewItems(view, draft, removedRelationshipIds, createReporter(view.id));
  }
  return warnings;
}

function removeBrokenViewItems(
  view: DraftView,
  draft: ModelDraft,
  removedRelationshipIds: ReadonlySet<string>,
  report: Report,
): void {
  const { nodeIds, removedNodeIds } = removeBrokenNodes(view, draft, report);
  const connections = indexConnections(view, nodeIds, draft);
  const isDeclaredEnd = (id: string): boolean =>
    nodeIds.has(id) || connections.has(id) || removedNodeIds.has(id);
  const orphanedIds: string[] = [];
  connections.forEach((connection) => {
    const { id, relationshipId } = connection;
    const lacksRelationship = relationshipId !== null && !draft.relationships.has(relationshipId);
    if (lacksRelationship) orphanedIds.push(id);
    const missingId =
      lacksRelationship && !removedRelationshipIds.has(relationshipId)
        ? relationshipId
        : findMissingEnd(connection, isDeclaredEnd);
    if (missingId !== undefined) report('connection', id, missingId);
  });
  orphanedIds.forEach((id) => connections.delete(id));
  removeDanglingEdges(connections, nodeIds);
  view.connections = [...connections.values()];
}

function findMissingEnd(
  { sourceId, targetId }: Edge,
  isDeclared: (id: string) => boolean,
): string | undefined {
  if (!isDeclared(sourceId)) return sourceId;
  return isDeclared(targetId) ? undefined : targetId;
}

/** The children of a removed node move to its parent and keep their position. */
function removeBrokenNodes(
  view: DraftView,
  draft: ModelDraft,
  report: Report,
): { nodeIds: Set<string>; removedNodeIds: Set<string> } {
  const nodeIds = new Set<string>();
  const removedNodeIds = new Set<string>();
  const acceptNode = ({ id, kind, refId }: DraftNode): boolean => {
    const targets = kind === 'viewRef' ? draft.views : draft.elements;
    if (nodeIds.has(id)) {
      draft.duplicateIds.add(id);
      return false;
    }
    if (refId !== null && !targets.has(refId)) {
      report('node', id, refId);
      removedNodeIds.add(id);
      return false;
    }
    nodeIds.add(id);
    return true;
  };
  const filterNodes = (nodes: DraftNode[]): DraftNode[] =>
    nodes.flatMap((node) => {
      const isAccepted = acceptNode(node);
      if (node.children.length > 0) node.children = filterNodes(node.children);
      if (isAccepted) return node;
      return node.children.map((child) => ({ ...child, x: node.x + child.x, y: node.y + child.y }));
    });
  view.nodes = filterNodes(view.nodes);
  return { nodeIds, removedNodeIds };
}

/** Keeps the first item of the view with each ID. */
function indexConnections(
  view: DraftView,
  nodeIds: ReadonlySet<string>,
  draft: ModelDraft,
): Map<string, DiagramConnection> {
  const connections = new Map<string, DiagramConnection>();
  for (const connection of view.connections) {
    if (connections.has(connection.id) || nodeIds.has(connection.id)) draft.duplicateIds.add(connection.id);
    else connections.set(connection.id, connection);
  }
  return connections;
}

/** Removes the edges with a missing end and then, in linear time, those that end on a removed one. Returns their IDs. */
function removeDanglingEdges(edges: Map<string, Edge>, vertices: { has(id: string): boolean }): Set<string> {
  const edgeIdsByEndId = new Map<string, string[]>();
  edges.forEach(({ id, sourceId, targetId }) => {
    if (!vertices.has(sourceId)) appendToMultimap(edgeIdsByEndId, sourceId, id);
    if (!vertices.has(targetId)) appendToMultimap(edgeIdsByEndId, targetId, id);
  });

  const removedIds = new Set<string>();
  const missingIds = [...edgeIdsByEndId.keys()].filter((id) => !edges.has(id));
  // The loop also visits the IDs that it appends.
  for (const missingId of missingIds) {
    for (const edgeId of edgeIdsByEndId.get(missingId) ?? []) {
      if (!edges.delete(edgeId)) continue;
      removedIds.add(edgeId);
      missingIds.push(edgeId);
    }
  }
  return removedIds;
}
