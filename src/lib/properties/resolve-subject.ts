import { getScene } from '../diagram/build-scene';
import type { SceneItem } from '../diagram/scene';
import { BODY_TEXT_KINDS, type DiagramItem } from '../model/diagram-content';
import { findDiagramItem, getConcept } from '../model/lookup';
import type { Concept, Model, View } from '../model/model';
import type { Subject } from '../workspace/workspace-state';
import { listSelectableIds } from './occurrences';

/** A group, note, image or plain connection, which exists on one view only. */
export interface DiagramItemSubject {
  readonly kind: 'item';
  readonly view: View;
  readonly sceneItem: SceneItem;
  readonly diagramItem: DiagramItem;
}

export type ResolvedSubject = { readonly kind: 'model' } | View | Concept | DiagramItemSubject;

export function resolveSubject(model: Model, subject: Subject): ResolvedSubject | undefined {
  switch (subject.kind) {
    case 'model':
      return subject;
    case 'view':
      return model.views.get(subject.id);
    case 'concept':
      return getConcept(model, subject.id);
    case 'item': {
      const view = model.views.get(subject.viewId);
      const sceneItem = view && getScene(model, view).itemsById.get(subject.id);
      const diagramItem = view && findDiagramItem(view, subject.id);
      return view && sceneItem && diagramItem && { kind: 'item', view, sceneItem, diagramItem };
    }
  }
}

/** Returns the IDs of the scene items that stand for `subject` on `view`. */
export function listSubjectItemIds(model: Model, subject: ResolvedSubject, view: View): string[] {
  if (subject.kind === 'model' || subject.kind === 'view') return [];
  if (subject.kind === 'item') return subject.view === view ? [subject.sceneItem.id] : [];
  return listSelectableIds(model, view, subject.id);
}

/** True if the label of `item` is running text rather than a name. */
export function hasBodyText(item: SceneItem): boolean {
  return item.kind === 'node' && BODY_TEXT_KINDS.includes(item.nodeKind);
}
