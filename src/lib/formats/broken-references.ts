import type { Checkpoint } from '../batching';
import type { DiagramConnection } from '../model/diagram-content';
import type { ModelWarning } from '../model/model';
import { appendToMultimap } from '../model/multimap';
import type { DraftNode, DraftView, ModelDraft } from './model-draft';

type BrokenReference = Extract<ModelWarning, { kind: 'brokenReference' }>;
type ReportSkippedItem = (itemKind: BrokenReference['itemKind'], itemId: string, missingId: string) => void;

/** A relationship or a connection. Either end can be another edge. */
interface Edge {
  readonly id: string;
  readonly sourceId: string;
  readonly targetId: string;
}

/** Removes from `draft` every item that refers to a missing or removed item, and returns one warning for each. */
export async function removeBrokenReferences(
  draft: ModelDraft,
  checkpoint: Checkpoint,
): Promise<ModelWarning[]> {
  const warnings: BrokenReference[] = [];
  const createReporter =
    (viewId: string | null): ReportSkippedItem =>
    (itemKind, itemId, missingId) =>
      warnings.push({ kind: 'brokenReference', itemKind, itemId, missingId, viewId });

  removeDanglingEdges(draft.relationships, draft.elements, 'relationship', createReporter(null));
  for (const view of draft.views.values()) {
    await checkpoint();
    const report = createReporter(view.id);
    const nodeIds = removeBrokenNodes(view, draft, report);
    removeBrokenConnections(view, nodeIds, draft, report);
  }
  return warnings;
}

/** The children of a removed node move to its parent and keep their position. Returns the remaining node IDs. */
function removeBrokenNodes(view: DraftView, draft: ModelDraft, report: ReportSkippedItem): Set<string> {
  const nodeIds = new Set<string>();
  const acceptNode = ({ id, kind, refId }: DraftNode): boolean => {
    const targets = kind === 'viewRef' ? draft.views : draft.elements;
    if (nodeIds.has(id)) {
      draft.duplicateIds.add(id);
      return false;
    }
    if (refId !== null && !targets.has(refId)) {
      report('node', id, refId);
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
  return nodeIds;
}

function removeBrokenConnections(
  view: DraftView,
  nodeIds: ReadonlySet<string>,
  draft: ModelDraft,
  report: ReportSkippedItem,
): void {
  const connections = new Map<string, DiagramConnection>();
  for (const connection of view.connections) {
    const { id, relationshipId } = connection;
    if (connections.has(id) || nodeIds.has(id)) draft.duplicateIds.add(id);
    else if (relationshipId === null || draft.relationships.has(relationshipId))
      connections.set(id, connection);
    else report('connection', id, relationshipId);
  }
  removeDanglingEdges(connections, nodeIds, 'connection', report);
  view.connections = [...connections.values()];
}

/** Removes the edges with a missing end and then, in linear time, the edges that end on a removed one. */
function removeDanglingEdges(
  edges: Map<string, Edge>,
  vertices: { has(id: string): boolean },
  itemKind: 'relationship' | 'connection',
  report: ReportSkippedItem,
): void {
  const edgeIdsByEndId = new Map<string, string[]>();
  edges.forEach(({ id, sourceId, targetId }) => {
    if (!vertices.has(sourceId)) appendToMultimap(edgeIdsByEndId, sourceId, id);
    if (!vertices.has(targetId)) appendToMultimap(edgeIdsByEndId, targetId, id);
  });

  const missingIds = [...edgeIdsByEndId.keys()].filter((id) => !edges.has(id));
  // The loop also visits the IDs that it appends.
  for (const missingId of missingIds) {
    for (const edgeId of edgeIdsByEndId.get(missingId) ?? []) {
      if (!edges.delete(edgeId)) continue;
      report(itemKind, edgeId, missingId);
      missingIds.push(edgeId);
    }
  }
}
