import {
  BODY_TEXT_KINDS,
  type DiagramItem,
  type DiagramNode,
  type NodeKind,
} from '@/lib/model/diagram-content';
import type { Concept, Model, ModelItem, View } from '@/lib/model/model';

import { getTypeLabel } from './type-label';

/** The object whose fields a token of a label expression reads. */
export interface LabelSubject {
  readonly item: ModelItem;
  readonly typeLabel: string;
  readonly concept?: Concept;
  readonly folderId?: string | null;
  /** The text of a note, sticky or block. */
  readonly content?: string;
}

const VIEW_TYPE_LABELS: Record<View['type'], string> = {
  archimate: 'View',
  sketch: 'Sketch',
  canvas: 'Canvas',
};

const NODE_TYPE_LABELS: Partial<Record<NodeKind, string>> = {
  group: 'Group',
  note: 'Note',
  legend: 'Note',
  image: 'Image',
  sketchSticky: 'Sticky',
  sketchActor: 'Actor',
  canvasBlock: 'Block',
  canvasSticky: 'Sticky',
};

export function isNode(item: DiagramItem): item is DiagramNode {
  return 'kind' in item;
}

export function getItemConcept(model: Model, item: DiagramItem): Concept | undefined {
  if (isNode(item)) return item.kind === 'element' ? model.elements.get(item.refId ?? '') : undefined;
  return item.relationshipId === null ? undefined : model.relationships.get(item.relationshipId);
}

export function createConceptSubject(concept: Concept): LabelSubject {
  return { item: concept, typeLabel: getTypeLabel(concept), concept, folderId: concept.folderId };
}

export function createViewSubject(view: View): LabelSubject {
  return { item: view, typeLabel: VIEW_TYPE_LABELS[view.type], folderId: view.folderId };
}

/** Returns the concept behind `item`, the target of a view reference, or otherwise `item` itself. */
export function createItemSubject(model: Model, item: DiagramItem): LabelSubject {
  const concept = getItemConcept(model, item);
  if (concept) return createConceptSubject(concept);

  const { id, label = '', documentation = '', properties = [] } = item;
  const ownItem = { id, name: label, documentation, properties };
  if (!isNode(item)) return { item: ownItem, typeLabel: 'Connection' };

  const targetView = item.kind === 'viewRef' ? model.views.get(item.refId ?? '') : undefined;
  if (targetView) return createViewSubject(targetView);

  const typeLabel = NODE_TYPE_LABELS[item.kind] ?? '';
  return BODY_TEXT_KINDS.includes(item.kind)
    ? { item: { ...ownItem, name: '' }, typeLabel, content: label }
    : { item: ownItem, typeLabel };
}
