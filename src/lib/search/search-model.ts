import type { Checkpoint } from '../batching';
import {
  formatProperty,
  GROUP_NAMES,
  type GroupName,
  type IndexEntry,
  type ModelIndex,
  PROPERTY_SEPARATOR,
  type SearchableItem,
} from './model-index';
import { normalizeText } from './normalize-text';

export interface ModelQuery {
  readonly text: string;
  /** If true, `text` is a result of `formatProperty`, and only that key with that whole value matches. */
  readonly isExactProperty: boolean;
}

export type MatchedField = 'name' | 'property' | 'documentation' | 'id';

export interface SearchResult {
  readonly item: SearchableItem;
  readonly field: MatchedField;
  /** Lower is better, across groups too. */
  readonly rank: number;
}

export interface ResultGroup {
  readonly name: GroupName;
  /** The best results, in rank order. */
  readonly results: readonly SearchResult[];
  /** The number of matches before `MAX_RESULT_COUNT` is applied. */
  readonly totalCount: number;
}

export const MAX_RESULT_COUNT = 200;
const BATCH_SIZE = 500;

const Rank = {
  exactName: 0,
  exactId: 1,
  namePrefix: 2,
  name: 3,
  exactPropertyValue: 4,
  property: 5,
  documentation: 6,
  id: 7,
} as const;
const FIELDS_BY_RANK: readonly MatchedField[] = [
  'name',
  'id',
  'name',
  'name',
  'property',
  'property',
  'documentation',
  'id',
];
const NO_RANK = -1;

type GetRank = (entry: IndexEntry) => number;

/** Returns the groups that have matches, in the order of `GROUP_NAMES`. */
export async function searchModel(
  index: ModelIndex,
  query: ModelQuery,
  checkpoint: Checkpoint,
): Promise<ResultGroup[]> {
  const normalizedQuery = normalizeText(query.text);
  if (normalizedQuery === '') return [];
  const getRank = (query.isExactProperty ? createPropertyRanker : createTextRanker)(normalizedQuery);

  const groups: ResultGroup[] = [];
  for (const name of GROUP_NAMES) groups.push(await searchGroup(name, index[name], getRank, checkpoint));
  const limits = distributeLimit(groups.map((group) => group.totalCount));
  return groups
    .map((group, groupIndex) => ({ ...group, results: group.results.slice(0, limits[groupIndex]) }))
    .filter((group) => group.totalCount > 0);
}

/** Includes the matches beyond `MAX_RESULT_COUNT`. */
export function countMatches(groups: readonly ResultGroup[]): number {
  return groups.reduce((count, group) => count + group.totalCount, 0);
}

/** Returns the result that Enter chooses: the one with the best rank, from the earliest group on a tie. */
export function findBestResult(groups: readonly ResultGroup[]): SearchResult | undefined {
  const topResults = groups.map((group) => group.results[0]);
  const bestRank = Math.min(...topResults.map(({ rank }) => rank));
  return topResults.find(({ rank }) => rank === bestRank);
}

/** Returns the original text of the field in which `result` matched `query`. */
export function getMatchedText({ item, field }: SearchResult, query: ModelQuery): string {
  if (field !== 'property') return item[field];
  const normalizedQuery = normalizeText(query.text);
  const matchesQuery = (text: string): boolean =>
    query.isExactProperty ? text === normalizedQuery : text.includes(normalizedQuery);
  return item.properties.map(formatProperty).find((text) => matchesQuery(normalizeText(text))) ?? '';
}

function createTextRanker(normalizedQuery: string): GetRank {
  const { length } = normalizedQuery;
  // The query can be a value alone, or a key with its value.
  const wholeValues = ['= ', PROPERTY_SEPARATOR].map(
    (prefix) => prefix + normalizedQuery + PROPERTY_SEPARATOR,
  );
  // The length comparisons skip the call for the empty fields that most relationships have.
  return ({ name, id, properties, documentation }) => {
    if (name === normalizedQuery) return Rank.exactName;
    if (id === normalizedQuery) return Rank.exactId;
    const nameOffset = name.length < length ? -1 : name.indexOf(normalizedQuery);
    if (nameOffset >= 0) return nameOffset === 0 ? Rank.namePrefix : Rank.name;
    if (properties.length >= length && properties.includes(normalizedQuery)) {
      return wholeValues.some((value) => properties.includes(value))
        ? Rank.exactPropertyValue
        : Rank.property;
    }
    if (documentation.length >= length && documentation.includes(normalizedQuery)) return Rank.documentation;
    return id.includes(normalizedQuery) ? Rank.id : NO_RANK;
  };
}

function createPropertyRanker(normalizedProperty: string): GetRank {
  const delimitedProperty = PROPERTY_SEPARATOR + normalizedProperty + PROPERTY_SEPARATOR;
  return ({ properties }) => (properties.includes(delimitedProperty) ? Rank.property : NO_RANK);
}

async function searchGroup(
  name: GroupName,
  entries: readonly IndexEntry[],
  getRank: GetRank,
  checkpoint: Checkpoint,
): Promise<ResultGroup> {
  const entriesByRank = FIELDS_BY_RANK.map((): IndexEntry[] => []);
  let totalCount = 0;
  // A synchronous inner function, because the locals of an async function are slower on an interpreter.
  function rankBatch(start: number): void {
    const end = Math.min(start + BATCH_SIZE, entries.length);
    for (let index = start; index < end; index++) {
      const rank = getRank(entries[index]);
      if (rank === NO_RANK) continue;
      totalCount++;
      if (entriesByRank[rank].length < MAX_RESULT_COUNT) entriesByRank[rank].push(entries[index]);
    }
  }
  for (let start = 0; start < entries.length; start += BATCH_SIZE) {
    rankBatch(start);
    await checkpoint();
  }

  const results: SearchResult[] = [];
  entriesByRank.forEach((rankEntries, rank) => {
    if (results.length >= MAX_RESULT_COUNT) return;
    for (const { item } of rankEntries.sort(compareNames))
      results.push({ item, field: FIELDS_BY_RANK[rank], rank });
  });
  return { name, results, totalCount };
}

/**
 * A shorter name is closer to the query. Names of one length are compared by code unit, because `Intl.Collator`
 * calls the platform for each pair, which is too slow for a keystroke.
 */
function compareNames(a: IndexEntry, b: IndexEntry): number {
  return a.name.length - b.name.length || (a.name < b.name ? -1 : a.name > b.name ? 1 : 0);
}

/** Gives each group an equal share of `MAX_RESULT_COUNT`, and what a small group leaves to the larger ones. */
function distributeLimit(totalCounts: readonly number[]): number[] {
  const ascendingIndexes = [...totalCounts.keys()].sort((a, b) => totalCounts[a] - totalCounts[b]);
  const limits = totalCounts.map(() => 0);
  let remainingCount = MAX_RESULT_COUNT;
  ascendingIndexes.forEach((groupIndex, position) => {
    const share = Math.floor(remainingCount / (totalCounts.length - position));
    limits[groupIndex] = Math.min(totalCounts[groupIndex], share);
    remainingCount -= limits[groupIndex];
  });
  return limits;
}
