import { memoizeByIdentity } from '@/lib/memoize';
import type { DiagramItem } from '@/lib/model/diagram-content';
import { RELATIONSHIP_TYPES } from '@/lib/model/element-types';
import { findDiagramItem, flattenNodes, getConcept } from '@/lib/model/lookup';
import type { Model, View } from '@/lib/model/model';

import {
  createConceptSubject,
  createItemSubject,
  createViewSubject,
  getItemConcept,
  isNode,
  type LabelSubject,
} from './subject';

/** Returns what `prefix` refers to from `item`, or `undefined` if there is no such object. */
type PrefixResolver = (item: DiagramItem, prefix: string) => LabelSubject | undefined;

interface Link {
  readonly kind: string;
  readonly sourceId: string;
  readonly targetId: string;
}

/** Maps `KIND:END:ID` to the ID at the other end of the first such link. */
type NeighborIndex = ReadonlyMap<string, string>;

const PLAIN_CONNECTION_KIND = 'connection';

const PREFIXES: ReadonlySet<string> = new Set([
  ...['', 'model', 'view', 'mfolder', 'vfolder', 'parent', 'source', 'target'],
  ...[PLAIN_CONNECTION_KIND, ...RELATIONSHIP_TYPES].flatMap((kind) => [`${kind}:source`, `${kind}:target`]),
]);

export function isPrefix(text: string): boolean {
  return PREFIXES.has(text);
}

function indexNeighbors(links: readonly Link[]): NeighborIndex {
  const neighborIds = new Map<string, string>();
  for (const { kind, sourceId, targetId } of [...links].reverse()) {
    neighborIds.set(`${kind}:source:${targetId}`, sourceId);
    neighborIds.set(`${kind}:target:${sourceId}`, targetId);
  }
  return neighborIds;
}

const getModelNeighbors = memoizeByIdentity((model: Model) =>
  indexNeighbors(
    Array.from(model.relationships.values(), ({ type, sourceId, targetId }) => ({
      kind: type,
      sourceId,
      targetId,
    })),
  ),
);

const getParentIds = memoizeByIdentity(
  (view: View) => new Map(flattenNodes(view).flatMap((node) => node.children.map(({ id }) => [id, node.id]))),
);

function indexViewNeighbors(model: Model, view: View): NeighborIndex {
  return indexNeighbors(
    view.connections.map((connection) => ({
      kind: getItemConcept(model, connection)?.type ?? PLAIN_CONNECTION_KIND,
      sourceId: connection.sourceId,
      targetId: connection.targetId,
    })),
  );
}

export function createPrefixResolver(model: Model, view: View): PrefixResolver {
  let viewNeighbors: NeighborIndex | undefined;

  function findItem(id: string | undefined): LabelSubject | undefined {
    const item = id === undefined ? undefined : findDiagramItem(view, id);
    return item && createItemSubject(model, item);
  }

  function findFolder(folderId: string | null | undefined): LabelSubject | undefined {
    const folder = folderId ? model.folders.get(folderId) : undefined;
    return folder && { item: folder, typeLabel: 'Folder' };
  }

  function findNeighbor(item: DiagramItem, prefix: string): LabelSubject | undefined {
    viewNeighbors ??= indexViewNeighbors(model, view);
    const viewNeighbor = findItem(viewNeighbors.get(`${prefix}:${item.id}`));
    const concept = getItemConcept(model, item);
    if (viewNeighbor || !concept) return viewNeighbor;

    const neighborId = getModelNeighbors(model).get(`${prefix}:${concept.id}`);
    const neighbor = neighborId === undefined ? undefined : getConcept(model, neighborId);
    return neighbor && createConceptSubject(neighbor);
  }

  return (item, prefix) => {
    switch (prefix) {
      case '':
        return createItemSubject(model, item);
      case 'model':
        return { item: model, typeLabel: 'ArchiMate Model' };
      case 'view':
        return createViewSubject(view);
      case 'mfolder':
        return findFolder(createItemSubject(model, item).folderId);
      case 'vfolder':
        return findFolder(view.folderId);
      case 'parent':
        return isNode(item)
          ? (findItem(getParentIds(view).get(item.id)) ?? createViewSubject(view))
          : undefined;
      case 'source':
        return isNode(item) ? undefined : findItem(item.sourceId);
      case 'target':
        return isNode(item) ? undefined : findItem(item.targetId);
      default:
        return findNeighbor(item, prefix);
    }
  };
}
