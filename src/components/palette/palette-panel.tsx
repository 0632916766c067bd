import { type ReactNode, useRef, useState } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';
import { findDestination } from '@/lib/search/find-destination';
import type { GroupName, SearchableItem } from '@/lib/search/model-index';
import { normalizeText } from '@/lib/search/normalize-text';
import { listResultRows, listVisitedRows } from '@/lib/search/palette-rows';
import { countMatches, findBestResult, type ModelQuery } from '@/lib/search/search-model';
import { useTranslator } from '@/store/language-store';
import { usePaletteQuery } from '@/store/palette-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { PaletteFrame } from './palette-frame';
import { PaletteResults, type SavedScrollPosition } from './palette-results';
import { type CompletedSearch, useModelSearch } from './use-model-search';
import { useMovedItem } from './use-moved-item';

/** Stays mounted while closed, and so keeps the index, the results and the scroll position. */
export function PalettePanel(): ReactNode {
  const { t } = useTranslator();
  const { model, view, visiblePanels, visitedViewIds, isPresenting } = useWorkspace();
  const actions = useWorkspaceActions();
  const query = usePaletteQuery();
  const [expandedGroupNames, setExpandedGroupNames] = useState<readonly GroupName[]>([]);
  const scrollPositionRef = useRef<SavedScrollPosition>(undefined);
  const [listKey, setListKey] = useState(0);
  // The query for which the user pressed Enter before its search completed.
  const submittedQueryRef = useRef<ModelQuery | null>(null);
  const isVisible = visiblePanels.includes('palette');
  const isQueryEmpty = normalizeText(query.text) === '';

  function chooseItem(item: SearchableItem): void {
    if (item.kind === 'view') return actions.openView(item.id);
    const destination = findDestination(model, item.id, view?.id);
    if (destination) actions.revealItem(destination.viewId, destination.itemId);
    else actions.deselectItem();
    if (!destination || !isPresenting) actions.showProperties({ kind: 'concept', id: item.id });
  }

  function chooseBestResult({ groups }: CompletedSearch): void {
    const result = findBestResult(groups);
    if (result) chooseItem(result.item);
  }

  const search = useModelSearch(model, query, (completedSearch) => {
    // A scrolled list can still be restoring its position, so new results get a new list.
    if (scrollPositionRef.current) setListKey((key) => key + 1);
    scrollPositionRef.current = undefined;
    setExpandedGroupNames([]);
    if (isVisible && submittedQueryRef.current === completedSearch.query) chooseBestResult(completedSearch);
  });
  const currentSearch = search?.query === query ? search : null;
  // The previous content stays until the next search completes, so the list does not flash between keystrokes.
  const shownSearch = isQueryEmpty || !search || normalizeText(search.query.text) === '' ? null : search;
  const rows = shownSearch
    ? listResultRows(shownSearch.groups, expandedGroupNames)
    : listVisitedRows(visitedViewIds.flatMap((viewId) => model.views.get(viewId) ?? []));
  const bestItem = findBestResult(shownSearch?.groups ?? [])?.item;
  const movedItem = useMovedItem(query, rows, bestItem, isVisible);
  const matchCount = isVisible && !isQueryEmpty && currentSearch ? countMatches(currentSearch.groups) : null;
  useAnnouncement(matchCount === null ? null : t('palette.resultCount', { count: matchCount }));

  function submitQuery(): void {
    if (movedItem) chooseItem(movedItem);
    else if (currentSearch) chooseBestResult(currentSearch);
    else submittedQueryRef.current = query;
  }

  function closePalette(): void {
    submittedQueryRef.current = null;
    actions.closePanel('palette');
  }

  if (!isVisible) return null;
  return (
    <PaletteFrame onSubmit={submitQuery} onClose={closePalette}>
      <PaletteResults
        key={listKey}
        shownSearch={shownSearch}
        isIndexing={!isQueryEmpty && !search}
        rows={rows}
        activeItem={movedItem ?? bestItem}
        followsActiveItem={movedItem !== undefined}
        scrollPositionRef={scrollPositionRef}
        onChoose={chooseItem}
        onExpand={(groupName) => setExpandedGroupNames([...expandedGroupNames, groupName])}
      />
    </PaletteFrame>
  );
}
