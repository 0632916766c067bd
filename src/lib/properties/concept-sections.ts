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
import type { RowContent, RowOfKind, Section, SectionName } from './rows';

type RelationshipRow = RowOfKind<'relationship'>;

/** The rows of the first two reveal their other end, which is on the current view. */
const RELATIONSHIP_SECTIONS: readonly SectionName[] = [
  'relationshipsOnView',
  'relationshipsNotDrawn',
  'relationshipsElsewhere',
];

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
    { name: 'ends', rows: ends },
    { name: 'details', rows: details },
  ];
}

function buildRelationshipSections(
  model: Model,
  concept: Concept,
  currentView: View | null,
  language: Language,
): Section[] {
  const rows = getRelationshipsOf(model, concept.id)
    .flatMap((relationship): RelationshipRow[] => {
      const direction = relationship.sourceId === concept.id ? 'outgoing' : 'incoming';
      const otherEnd = getConcept(model, relationship[direction === 'outgoing' ? 'targetId' : 'sourceId']);
      return otherEnd ? [{ kind: 'relationship', relationship, direction, otherEnd }] : [];
    })
    .sort(createRowComparator(language));
  if (!currentView) return [createListSection('relationships', rows)];

  const isOnView = ({ id }: Concept): boolean => getOccurrenceIds(model, currentView, id).length > 0;
  const getSectionName = ({ relationship, otherEnd }: RelationshipRow): SectionName => {
    if (!isOnView(otherEnd)) return 'relationshipsElsewhere';
    return isOnView(relationship) ? 'relationshipsOnView' : 'relationshipsNotDrawn';
  };
  return RELATIONSHIP_SECTIONS.map((name) =>
    createListSection(
      name,
      rows.filter((row) => getSectionName(row) === name),
    ),
  );
}

/** Orders outgoing before incoming, then by type and by the other end's name. */
function createRowComparator(language: Language): (a: RelationshipRow, b: RelationshipRow) => number {
  const compareNames = getNameComparator(language);
  return (a, b) =>
    Number(a.direction === 'incoming') - Number(b.direction === 'incoming') ||
    RELATIONSHIP_TYPES.indexOf(a.relationship.type) - RELATIONSHIP_TYPES.indexOf(b.relationship.type) ||
    compareNames(a.otherEnd, b.otherEnd);
}

function createViewsSection(model: Model, concept: Concept, language: Language): Section {
  const countsByViewId = new Map(
    getOccurrences(model, concept.id).map(({ viewId, itemIds }) => [viewId, itemIds.length]),
  );
  const rows = listViewsInBrowserOrder(model, language).flatMap((view): RowContent[] => {
    const occurrenceCount = countsByViewId.get(view.id);
    return occurrenceCount ? [{ kind: 'view', view, occurrenceCount }] : [];
  });
  return createListSection('views', rows);
}
