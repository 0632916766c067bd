import { normalizeText } from '../search/normalize-text';
import { type BrowserEntry, type BrowserGroup, type BrowserLevel, createParentLevel } from './browser-tree';

export type BrowserRow = { readonly key: string; readonly depth: number } & (
  | { readonly kind: 'group'; readonly group: BrowserGroup; readonly isExpanded: boolean }
  | { readonly kind: 'entry'; readonly entry: BrowserEntry }
);

/** The groups that the user expanded (`true`) or collapsed (`false`), by ID. */
export type Expansion = ReadonlyMap<string, boolean>;

/** Keeps the entries whose name contains `query`, and all content of a folder whose name does. */
export function filterTree(tree: BrowserLevel, query: string): BrowserLevel {
  const normalizedQuery = normalizeText(query.trim());
  const filterGroup = (group: BrowserGroup): BrowserGroup =>
    group.kind === 'folder' && normalizeText(group.name).includes(normalizedQuery)
      ? group
      : { ...group, ...filterLevel(group) };
  const filterLevel = (level: BrowserLevel): BrowserLevel =>
    createParentLevel(
      level.groups.map(filterGroup).filter((group) => group.entryCount > 0),
      level.getEntries().filter((entry) => entry.normalizedName.includes(normalizedQuery)),
    );
  return normalizedQuery === '' ? tree : filterLevel(tree);
}

/** Layers are expanded by default, and so is every group of a filtered tree. */
export function flattenTree(tree: BrowserLevel, expansion: Expansion, isFiltered: boolean): BrowserRow[] {
  const rows: BrowserRow[] = [];
  const visitLevel = (level: BrowserLevel, depth: number): void => {
    for (const group of level.groups) {
      const isExpanded = expansion.get(group.id) ?? (isFiltered || group.kind === 'layer');
      rows.push({ kind: 'group', key: `group:${group.id}`, depth, group, isExpanded });
      if (isExpanded) visitLevel(group, depth + 1);
    }
    for (const entry of level.getEntries()) rows.push({ kind: 'entry', key: entry.item.id, depth, entry });
  };
  visitLevel(tree, 0);
  return rows;
}

export function setExpanded(
  expansion: Expansion,
  groupIds: readonly string[],
  isExpanded: boolean,
): Expansion {
  return new Map([...expansion, ...groupIds.map((id) => [id, isExpanded] as const)]);
}
