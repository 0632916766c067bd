import type { Scene, SceneNode } from '../diagram/scene';
import { memoizeByIdentity } from '../memoize';
import { findDiagramItem } from '../model/lookup';
import type { Model } from '../model/model';
import { normalizeText } from './normalize-text';
import { getNodesInReadingOrder } from './reading-order';

export interface FindMatch {
  readonly node: SceneNode;
  /** `label` is displayed text that differs from the name. `id` is the node's ID or its element's. */
  readonly field: 'name' | 'label' | 'id';
  /** The original text of the field that matched. */
  readonly text: string;
}

interface FindEntry {
  readonly node: SceneNode;
  readonly name: string;
  readonly normalizedName: string;
  readonly normalizedLabel: string;
  readonly normalizedNodeId: string;
  readonly normalizedRefId: string;
}

/** The searchable text of a view's nodes, in reading order. */
export type FindIndex = readonly FindEntry[];

/** A shorter query, such as "de", occurs in many hexadecimal IDs by chance. */
const MIN_PARTIAL_ID_LENGTH = 4;

const getIndexCache = memoizeByIdentity((model: Model) =>
  memoizeByIdentity((scene: Scene) => buildFindIndex(model, scene)),
);

/** Returns the name of the element or referenced view, or else the node's own text. It can be empty. */
export function getNodeName(model: Model, viewId: string, node: SceneNode): string {
  if (node.refId !== null) {
    return (node.nodeKind === 'viewRef' ? model.views : model.elements).get(node.refId)?.name ?? '';
  }
  // A group's name can differ from what its label expression displays. A note has only its displayed text.
  const view = node.nodeKind === 'group' ? model.views.get(viewId) : undefined;
  return (view && findDiagramItem(view, node.id)?.label) ?? node.label;
}

export function buildFindIndex(model: Model, scene: Scene): FindIndex {
  return getNodesInReadingOrder(scene).map((node) => {
    const name = getNodeName(model, scene.viewId, node);
    return {
      node,
      name,
      normalizedName: normalizeText(name),
      normalizedLabel: node.label === name ? '' : normalizeText(node.label),
      normalizedNodeId: normalizeText(node.id),
      normalizedRefId: normalizeText(node.refId ?? ''),
    };
  });
}

/** Returns the nodes whose name or displayed text contains `query`, then those that match only by ID. */
export function findMatches(index: FindIndex, query: string): FindMatch[] {
  const normalizedQuery = normalizeText(query);
  if (normalizedQuery === '') return [];

  const textMatches: FindMatch[] = [];
  const remainingEntries: FindEntry[] = [];
  for (const entry of index) {
    const { node, name } = entry;
    if (entry.normalizedName.includes(normalizedQuery)) textMatches.push({ node, field: 'name', text: name });
    else if (entry.normalizedLabel.includes(normalizedQuery))
      textMatches.push({ node, field: 'label', text: node.label });
    else remainingEntries.push(entry);
  }

  const allowsPartialId = textMatches.length === 0 || [...normalizedQuery].length >= MIN_PARTIAL_ID_LENGTH;
  const matchesId = (id: string): boolean =>
    allowsPartialId ? id.includes(normalizedQuery) : id === normalizedQuery;
  const idMatches: FindMatch[] = [];
  for (const { node, normalizedNodeId, normalizedRefId } of remainingEntries) {
    if (node.refId !== null && matchesId(normalizedRefId))
      idMatches.push({ node, field: 'id', text: node.refId });
    else if (matchesId(normalizedNodeId)) idMatches.push({ node, field: 'id', text: node.id });
  }
  return textMatches.concat(idMatches);
}

const getLastSearch = memoizeByIdentity((_index: FindIndex) => ({ query: '', matches: [] as FindMatch[] }));

/** `findMatches` for a scene. A keystroke needs the result in its handler and its render, so the last is kept. */
export function getMatches(model: Model, scene: Scene, query: string): readonly FindMatch[] {
  const index = getIndexCache(model)(scene);
  const lastSearch = getLastSearch(index);
  if (lastSearch.query !== query) Object.assign(lastSearch, { query, matches: findMatches(index, query) });
  return lastSearch.matches;
}

/** Returns -1 if the node `nodeId` is not among `matches`. */
export function findMatchIndex(matches: readonly FindMatch[], nodeId: string | null | undefined): number {
  return matches.findIndex((match) => match.node.id === nodeId);
}

/** Wraps at both ends. From an `index` of -1, a step forward gives the first match and a step back the last. */
export function stepMatchIndex(index: number, step: -1 | 1, matchCount: number): number {
  if (index < 0) return step > 0 ? 0 : matchCount - 1;
  return (index + step + matchCount) % matchCount;
}
