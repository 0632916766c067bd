import { memoizeByIdentity } from '../memoize';
import { appendToMultimap } from '../multimap';
import type { DiagramItem, DiagramNode } from './diagram-content';
import type { Concept, Folder, Model, Relationship, View } from './model';

/** The nodes or connections of one view that depict a concept. */
interface Occurrence {
  readonly viewId: string;
  readonly itemIds: string[];
}

export function getConcept(model: Model, id: string): Concept | undefined {
  return model.elements.get(id) ?? model.relationships.get(id);
}

/** Returns the incoming and outgoing relationships in file order. A self-relationship is listed once. */
export function getRelationshipsOf(model: Model, conceptId: string): readonly Relationship[] {
  return getRelationshipIndex(model).get(conceptId) ?? [];
}

/** Returns one entry per view, in file order. Connections that are not drawn count too. */
export function getOccurrences(model: Model, conceptId: string): readonly Occurrence[] {
  return getOccurrenceIndex(model).get(conceptId) ?? [];
}

/** Returns the folder names from the top down, without the views root. */
export function getFolderPath(model: Model, folderId: string | null): string[] {
  const viewsRootId = findViewsRootId(model);
  return listAncestorFolders(model, folderId)
    .filter((folder) => folder.id !== viewsRootId)
    .map((folder) => folder.name);
}

export const PATH_SEPARATOR = ' / ';

export function formatFolderPath(model: Model, view: View): string {
  return getFolderPath(model, view.folderId).join(PATH_SEPARATOR);
}

/** Returns the ID of the top-level folder that contains every view, or `null` if there is none. */
export function findViewsRootId(model: Model): string | null {
  const topLevelIds = getTopLevelFolderIdsOfViews(model);
  return topLevelIds.length === 1 ? topLevelIds[0] : null;
}

/** Returns the nodes at every depth in paint order: each parent before its children. */
export const flattenNodes = memoizeByIdentity((view: View): readonly DiagramNode[] => {
  const nodes: DiagramNode[] = [];
  const visitNode = (node: DiagramNode): void => {
    nodes.push(node);
    node.children.forEach(visitNode);
  };
  view.nodes.forEach(visitNode);
  return nodes;
});

export function countNodes(view: View): number {
  return flattenNodes(view).length;
}

/** Returns the first view in the file that has nodes, or else the first view. */
export function findFirstView(model: Model): View | undefined {
  const views = [...model.views.values()];
  return views.find((view) => view.nodes.length > 0) ?? views[0];
}

export function countBrokenReferences(model: Model): number {
  return model.warnings.filter((warning) => warning.kind === 'brokenReference').length;
}

export function findDiagramItem(view: View, itemId: string): DiagramItem | undefined {
  return getDiagramItemIndex(view).get(itemId);
}

/** Returns the folder `folderId` and its ancestors, from the top down. */
function listAncestorFolders(model: Model, folderId: string | null): Folder[] {
  const folder = folderId === null ? undefined : model.folders.get(folderId);
  return folder ? [...listAncestorFolders(model, folder.parentId), folder] : [];
}

const getTopLevelFolderIdsOfViews = memoizeByIdentity((model: Model) => {
  const views = [...model.views.values()];
  return [...new Set(views.map((view) => listAncestorFolders(model, view.folderId)[0]?.id ?? null))];
});

const getRelationshipIndex = memoizeByIdentity((model: Model) => {
  const index = new Map<string, Relationship[]>();
  model.relationships.forEach((relationship) => {
    const { sourceId, targetId } = relationship;
    appendToMultimap(index, sourceId, relationship);
    if (targetId !== sourceId) appendToMultimap(index, targetId, relationship);
  });
  return index;
});

const getOccurrenceIndex = memoizeByIdentity((model: Model) => {
  const index = new Map<string, Occurrence[]>();
  const addItem = (conceptId: string | null, viewId: string, itemId: string): void => {
    if (conceptId === null) return;
    const lastOccurrence = index.get(conceptId)?.at(-1);
    if (lastOccurrence?.viewId === viewId) lastOccurrence.itemIds.push(itemId);
    else appendToMultimap(index, conceptId, { viewId, itemIds: [itemId] });
  };
  model.views.forEach((view) => {
    for (const node of flattenNodes(view)) {
      if (node.kind === 'element') addItem(node.refId, view.id, node.id);
    }
    for (const connection of view.connections) addItem(connection.relationshipId, view.id, connection.id);
  });
  return index;
});

const getDiagramItemIndex = memoizeByIdentity(
  (view: View) => new Map([...flattenNodes(view), ...view.connections].map((item) => [item.id, item])),
);
