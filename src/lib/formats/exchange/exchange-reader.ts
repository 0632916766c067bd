import { forEachInBatches, type Checkpoint } from '../../batching';
import type { Language } from '../../language';
import type { ModelItem, Relationship } from '../../model/model';
import { appendToMultimap } from '../../multimap';
import {
  forEachNode,
  ITEM_BATCH_SIZE,
  type DraftConcept,
  type DraftNode,
  type DraftView,
  type FormatReader,
  type ModelDraft,
} from '../model-draft';
import { findChild, getRootNamespace, listChildren, type XmlElement } from '../xml/xml-element';
import { readExchangeElement, readExchangeRelationship } from './exchange-concepts';
import { readExchangeFolders } from './exchange-folders';
import { readExchangeItem, readName, resolvePropertyKeys, type ExchangeContext } from './exchange-item';
import { readExchangeView } from './exchange-view';

/** The namespace of schema 2.1 has no version. */
export const EXCHANGE_NAMESPACE = /^http:\/\/www\.opengroup\.org\/xsd\/archimate(?:\/(3\.\d))?\/?$/;

export function createExchangeReader(root: XmlElement, draft: ModelDraft, language: Language): FormatReader {
  const context: ExchangeContext = { draft, language, properties: [] };
  const viewpointIdByView = new Map<DraftView, string>();

  function readRecord(xml: XmlElement): void {
    const item = readItem(xml, context);
    if (!item) return;
    item.id ||= draft.generateId();
    draft.addItem(item);
    const { viewpointRef } = xml.attributes;
    if (item.kind === 'view' && viewpointRef) viewpointIdByView.set(item, viewpointRef);
  }

  async function finish(checkpoint: Checkpoint): Promise<ModelItem> {
    const modelItem = readExchangeItem(root, context);
    await readExchangeFolders(root, context, checkpoint);
    resolvePropertyKeys(root, context);
    const viewpoints = listChildren(findChild(findChild(root, 'views'), 'viewpoints'), 'viewpoint');
    const viewpointNameById = new Map(
      viewpoints.map((xml) => [xml.attributes.identifier, readName(xml, language)]),
    );
    viewpointIdByView.forEach((id, view) => (view.viewpoint ??= viewpointNameById.get(id) || null));
    await completeViews(draft, checkpoint);
    return modelItem;
  }

  return { format: 'exchange', formatVersion: getSchemaVersion(root), readRecord, finish };
}

function readItem(xml: XmlElement, context: ExchangeContext): DraftConcept | DraftView | null {
  const parentName = xml.parent?.name;
  if (parentName === 'elements') return readExchangeElement(xml, context);
  if (parentName === 'relationships') return readExchangeRelationship(xml, context);
  return parentName === 'diagrams' || parentName === 'views' ? readExchangeView(xml, context) : null;
}

/** Schema 3.1 keeps the namespace of 3.0, so only the schema location tells them apart. */
function getSchemaVersion(root: XmlElement): string {
  const locationVersion = /\/(3\.\d)\/archimate3\w*\.xsd/.exec(Object.values(root.attributes).join(' '))?.[1];
  return locationVersion ?? EXCHANGE_NAMESPACE.exec(getRootNamespace(root))?.[1] ?? '2.1';
}

/** Restores what the format leaves implicit: the alignment of groupings, and the connections that nesting stands for. */
async function completeViews(draft: ModelDraft, checkpoint: Checkpoint): Promise<void> {
  const relationshipsByEnds = new Map<string, Relationship[]>();
  await forEachInBatches(draft.relationships.values(), ITEM_BATCH_SIZE, checkpoint, (relationship) =>
    appendToMultimap(relationshipsByEnds, `${relationship.sourceId} ${relationship.targetId}`, relationship),
  );

  await forEachInBatches(draft.views.values(), 1, checkpoint, (view) => {
    const connectionKeys = new Set(
      view.connections.map((c) => `${c.relationshipId} ${c.sourceId} ${c.targetId}`),
    );
    const addNestingConnections = (source: DraftNode, target: DraftNode): void => {
      for (const { id: relationshipId } of relationshipsByEnds.get(`${source.refId} ${target.refId}`) ?? []) {
        if (connectionKeys.has(`${relationshipId} ${source.id} ${target.id}`)) continue;
        const id = draft.generateId();
        view.connections.push({
          id,
          relationshipId,
          sourceId: source.id,
          targetId: target.id,
          bendpoints: [],
        });
      }
    };
    forEachNode(view.nodes, (node, parent) => {
      const element = draft.elements.get(node.refId ?? '');
      if (element?.type === 'Grouping') node.textAlignment = 'left';
      if (!element || !parent || !draft.elements.has(parent.refId ?? '')) return;
      addNestingConnections(parent, node);
      addNestingConnections(node, parent);
    });
  });
}
