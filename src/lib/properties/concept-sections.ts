import type { Language } from '../language';
import { RELATIONSHIP_TYPES } from '../model/element-types';
import { getConcept, getOccurrences, getRelationshipsOf } from '../model/lookup';
import type { Concept, Model, Relationship, View } from '../model/model';
import { getNameComparator, listViewsInBrowserOrder } from '../model/view-tree';
import {
  createIdSection,
  createListSection,
  createNameSection,
  createPropertiesSection,
  createTextSection,
} from './common-sections';
import { getOccurrenceIds } from './occurrences';
import type { RowContent, RowOfKind, Section } from './rows';

type RelationshipRow = RowOfKind<'relationship'>;

export function buildConceptSections(
  model: Model,
  concept: Concept,
  currentView: View | null,
  language: Language,
): Section[] {
  return [
    createTextSection('documentation', concept.documentation),
    ...(concept.kind === 'relationship' ? buildEndSections(model, concept) : []),
    createPropertiesSection(concept.properties),
    ...buildRelationshipSections(model, concept, currentView, language),
    createViewsSection(model, concept, language),
    createNameSection(concept.name),
    createIdSection(concept.id),
  ];
}

function buildEndSections(model: Model, relationship: Relationship): Section[] {
  const details: RowContent[] = [];
  if (relationship.accessType) details.push({ kind: 'accessType', accessType: relationship.accessType });
  if (relationship.influenceStrength) {
    details.push({ kind: 'detail', name: 'strength', value: relationship.influenceStrength });
  }
  const ends = (['source', 'target'] as const).flatMap((role): RowContent[] => {
    const concept = getConcept(model, relationship[`${role}Id`]);
    return concept ? [{ kind: 'end', role, relationship, concept }] : [];
  });
  return [
    { name: 'details', rows: details },
    { name: 'ends', rows: ends },
  ];
}

/** A relationship counts as on the view if its other end is, because its row then reveals that end. */
function buildRelationshipSections(
  model: Model,
  concept: Concept,
  currentView: View | null,
  language: Language,
): Section[] {
  const isOnView = (conceptId: string): boolean =>
    currentView !== null && getOccurrenceIds(model, currentView, conceptId).length > 0;
  const rows = getRelationshipsOf(model, concept.id)
    .flatMap((relationship): RelationshipRow[] => {
      const direction = relationship.sourceId === concept.id ? 'outgoing' : 'incoming';
      const otherEnd = getConcept(model, relationship[direction === 'outgoing' ? 'targetId' : 'sourceId']);
      if (!otherEnd) return [];
      const isOmitted = isOnView(concept.id) && isOnView(otherEnd.id) && !isOnView(relationship.id);
      return [{ kind: 'relationship', relationship, direction, otherEnd, isOmitted }];
    })
    .sort(createRowComparator(language));

  if (!currentView) return [createListSection('relationships', rows)];
  return [
    createListSection(
      'relationshipsOnView',
      rows.filter((row) => isOnView(row.otherEnd.id)),
    ),
    createListSection(
      'relationshipsElsewhere',
      rows.filter((row) => !isOnView(row.otherEnd.id)),
    ),
  ];
}

/** Orders drawn before omitted, outgoing before incoming, then by type and by the other end's name. */
function createRowComparator(language: Language): (a: RelationshipRow, b: RelationshipRow) => number {
  const compareNames = getNameComparator(language);
  return (a, b) =>
    Number(a.isOmitted) - Number(b.isOmitted) ||
    Number(a.direction === 'incoming') - Number(b.direction === 'incoming') ||
    RELATIONSHIP_TYPES.indexOf(a.relationship.type) - RELATIONSHIP_TYPES.indexOf(b.relationship.type) ||
    compareNames(a.otherEnd, b.otherEnd);
}

function createViewsSection(model: Model, concept: Concept, language: Language): Section {
  const countsByViewId = new Map(
    getOccurrences(model, concept.id).map(({ viewId, itemIds }) => [viewId, itemIds.length]),
  );
  if (countsByViewId.size === 0) return { name: 'views', rows: [{ kind: 'notice', notice: 'onNoView' }] };
  const rows = listViewsInBrowserOrder(model, language).flatMap((view): RowContent[] => {
    const occurrenceCount = countsByViewId.get(view.id);
    return occurrenceCount ? [{ kind: 'view', view, occurrenceCount }] : [];
  });
  return createListSection('views', rows);
}
