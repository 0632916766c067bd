import { type Checkpoint, forEachInBatches } from '../batching';
import type { Concept, Model, Property, View } from '../model/model';
import { normalizeText } from './normalize-text';

export type SearchableItem = View | Concept;

/** The normalized text of one item. */
export interface IndexEntry {
  readonly item: SearchableItem;
  readonly name: string;
  readonly id: string;
  /** Each property between two `PROPERTY_SEPARATOR`s, or an empty string without properties. */
  readonly properties: string;
  readonly documentation: string;
}

export const GROUP_NAMES = ['views', 'elements', 'relationships'] as const;

export type GroupName = (typeof GROUP_NAMES)[number];

export type ModelIndex = Readonly<Record<GroupName, readonly IndexEntry[]>>;

/** Normalized text has no line break, so no query matches across two properties. */
export const PROPERTY_SEPARATOR = '\n';
const BATCH_SIZE = 20;

/** The form in which a property is searched and displayed. */
export function formatProperty({ key, value }: Property): string {
  return `${key} = ${value}`;
}

export async function buildModelIndex(model: Model, checkpoint: Checkpoint): Promise<ModelIndex> {
  const index: Record<GroupName, IndexEntry[]> = { views: [], elements: [], relationships: [] };
  for (const groupName of GROUP_NAMES) {
    await forEachInBatches<SearchableItem>(model[groupName].values(), BATCH_SIZE, checkpoint, (item) =>
      index[groupName].push(createEntry(item)),
    );
  }
  return index;
}

function createEntry(item: SearchableItem): IndexEntry {
  const properties = item.properties.map((property) => normalizeText(formatProperty(property)));
  return {
    item,
    name: normalizeField(item.name),
    id: normalizeField(item.id),
    properties: properties.length === 0 ? '' : ['', ...properties, ''].join(PROPERTY_SEPARATOR),
    documentation: normalizeField(item.documentation),
  };
}

/** Returns the model's own string if normalization leaves it unchanged, so that the index holds no copy of it. */
function normalizeField(text: string): string {
  if (text === '') return text;
  const normalizedText = normalizeText(text);
  return normalizedText === text ? text : normalizedText;
}
