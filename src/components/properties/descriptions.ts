import type { SceneItem } from '@/lib/diagram/scene';
import { getConcept } from '@/lib/model/lookup';
import type { Concept, Model, Relationship } from '@/lib/model/model';
import type { Direction } from '@/lib/properties/rows';
import { collapseWhitespace } from '@/lib/search/normalize-text';
import { joinSnippets } from '@/lib/search/snippet';
import { getDisplayName, getEndNames, getSceneItemTypeName } from '@/locales/item-names';
import type { Translate } from '@/locales/translator';

const MAX_ITEM_NAME_LENGTH = 200;

export const DIRECTION_ARROWS = { outgoing: '→', incoming: '←' } as const;

/** Joins the non-empty `parts` into one subtitle. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return joinSnippets(parts).text;
}

/** Returns a phrase such as "Flows to" or "Read by". */
export function getRelationshipPhrase(
  relationship: Relationship,
  direction: Direction,
  t: Translate,
): string {
  return t(`properties.${direction}.${relationship.accessType ?? relationship.type}`);
}

/** An unnamed relationship is named by its ends, which tell it apart from others of its type. */
export function getConceptName(model: Model, concept: Concept, t: Translate): string {
  return concept.kind === 'relationship' && concept.name.trim() === ''
    ? getEndNames(model, concept, t)
    : getDisplayName(concept, t);
}

/** Returns the label on one line, or else the name of the depicted concept, or else the type. */
export function getSceneItemName(model: Model, item: SceneItem, t: Translate): string {
  const concept = item.refId === null ? undefined : getConcept(model, item.refId);
  const label = collapseWhitespace(item.label.slice(0, MAX_ITEM_NAME_LENGTH));
  return label || (concept ? getConceptName(model, concept, t) : getSceneItemTypeName(model, item, t));
}
