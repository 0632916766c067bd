import type { View } from '../model/model';
import type { GroupName, SearchableItem } from './model-index';
import type { ResultGroup, SearchResult } from './search-model';

export type PaletteRow = { readonly key: string } & (
  | { readonly kind: 'groupHeader'; readonly groupName: GroupName; readonly totalCount: number }
  | { readonly kind: 'result'; readonly result: SearchResult }
  | { readonly kind: 'showMore'; readonly groupName: GroupName; readonly hiddenCount: number }
  | { readonly kind: 'visitedHeader' }
  | { readonly kind: 'visitedView'; readonly view: View }
);

/** A group that is followed by another shows this many results at first, so that the next group is in reach. */
const PREVIEW_COUNTS: Readonly<Record<GroupName, number>> = {
  views: 4,
  elements: 10,
  relationships: Infinity,
};

export function listResultRows(
  groups: readonly ResultGroup[],
  expandedGroupNames: readonly GroupName[],
): PaletteRow[] {
  return groups.flatMap(({ name: groupName, results, totalCount }, groupIndex): PaletteRow[] => {
    const hiddenCount = results.length - PREVIEW_COUNTS[groupName];
    // A single hidden result would take no more room than the row that reveals it.
    const isCollapsed =
      hiddenCount > 1 && groupIndex < groups.length - 1 && !expandedGroupNames.includes(groupName);
    const rows: PaletteRow[] = [{ kind: 'groupHeader', key: `header ${groupName}`, groupName, totalCount }];
    for (const result of isCollapsed ? results.slice(0, PREVIEW_COUNTS[groupName]) : results) {
      rows.push({ kind: 'result', key: `${groupName} ${result.item.id}`, result });
    }
    if (isCollapsed) rows.push({ kind: 'showMore', key: `more ${groupName}`, groupName, hiddenCount });
    return rows;
  });
}

export function getRowItem(row: PaletteRow): SearchableItem | undefined {
  if (row.kind === 'result') return row.result.item;
  return row.kind === 'visitedView' ? row.view : undefined;
}

export function listVisitedRows(views: readonly View[]): PaletteRow[] {
  if (views.length === 0) return [];
  return [
    { kind: 'visitedHeader', key: 'header visited' },
    ...views.map((view): PaletteRow => ({ kind: 'visitedView', key: `visited ${view.id}`, view })),
  ];
}
