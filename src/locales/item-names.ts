import type { SceneItem } from '@/lib/diagram/scene';
import { getConcept } from '@/lib/model/lookup';
import type { Concept, Model, Relationship, View } from '@/lib/model/model';
import { findViewpointId } from '@/lib/model/viewpoints';

import type { Translate } from './translator';

export function getTypeName(item: Concept | View, t: Translate): string {
  switch (item.kind) {
    case 'element':
      return item.unknownTypeName ?? t(`archimate.elementTypes.${item.type}`);
    case 'relationship':
      return item.unknownTypeName ?? t(`archimate.relationshipTypes.${item.type}`);
    case 'view':
      return t(`archimate.viewTypes.${item.type}`);
  }
}

/** A viewpoint that the standard does not define keeps `name`, which is its name in the file. */
export function getViewpointName(name: string, t: Translate): string {
  const viewpointId = findViewpointId(name);
  return viewpointId ? t(`archimate.viewpoints.${viewpointId}`) : name;
}

/** An unnamed item is shown by its type. */
export function getDisplayName(item: Concept | View, t: Translate): string {
  return item.name.trim() || getTypeName(item, t);
}

/** Returns the names of both ends, as in "Order → Invoice". */
export function getEndNames(model: Model, { sourceId, targetId }: Relationship, t: Translate): string {
  return [sourceId, targetId]
    .flatMap((id) => getConcept(model, id) ?? [])
    .map((end) => getDisplayName(end, t))
    .join(' → ');
}

export function getSceneItemTypeName(model: Model, item: SceneItem, t: Translate): string {
  const concept = item.refId === null ? undefined : getConcept(model, item.refId);
  if (concept) return getTypeName(concept, t);
  if (item.kind === 'connection') return t('archimate.connection');
  return item.nodeKind === 'element'
    ? t('archimate.elementTypes.Unknown')
    : t(`archimate.nodeKinds.${item.nodeKind}`);
}
