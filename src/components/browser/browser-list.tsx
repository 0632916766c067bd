import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useDeferredValue, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { getScrollPosition, scrollToRow, VirtualList } from '@/components/ui/virtual-list';
import { type BrowserRow, type Expansion, filterTree, flattenTree } from '@/lib/browser/browser-rows';
import { type BrowserTab, getBrowserTree } from '@/lib/browser/browser-tree';
import type { Element, View } from '@/lib/model/model';
import { getOccurrenceIds } from '@/lib/properties/occurrences';
import { useTranslator } from '@/store/language-store';
import { usePalette } from '@/store/palette-store';
import { useModel, useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { EntryRow, GroupRow } from './browser-list-rows';
import type { BrowserState } from './use-browser-state';

/** Reads the saved scroll position of the tab on mount, so it needs a `key` per tab. */
export function BrowserList({ state }: { state: BrowserState }): ReactNode {
  const { tab, tabState } = state;
  const query = useDeferredValue(tabState.query).trim();
  const isFiltered = query !== '';
  const rows = useBrowserRows(tab, query, tabState.getExpansion(isFiltered));
  return <RowList key={String(isFiltered)} state={state} rows={rows} query={query} />;
}

/** As a hook of its own it is memoized on these arguments alone, so the render of a keystroke does not filter. */
function useBrowserRows(tab: BrowserTab, query: string, expansion: Expansion): BrowserRow[] {
  const translator = useTranslator();
  const model = useModel();
  const tree = filterTree(getBrowserTree(model, tab, translator), query);
  return flattenTree(tree, expansion, query !== '');
}

interface RowListProps {
  state: BrowserState;
  rows: readonly BrowserRow[];
  /** The query that produced `rows`. */
  query: string;
}

function RowList({ state: { tab, tabState, consumeViewChange }, rows, query }: RowListProps): ReactNode {
  const { model, view, subjects, openPanels } = useWorkspace();
  const { deselectItem, openView, revealItem, showProperties } = useWorkspaceActions();
  const list = useRef<FlashListRef<BrowserRow>>(null);
  const [isReady, setIsReady] = useState(false);
  const subject = openPanels.includes('properties') ? subjects.at(-1) : undefined;
  const currentElementId = subject?.kind === 'concept' ? subject.id : undefined;

  const revealCurrentView = useEffectEvent(() => {
    const index = rows.findIndex((row) => row.key === view?.id);
    if (list.current && index >= 0 && consumeViewChange()) scrollIntoView(list.current, index);
  });
  useEffect(() => {
    if (isReady) revealCurrentView();
  }, [isReady, view]);

  const loadedQuery = useRef(query);
  useEffect(() => {
    if (query !== loadedQuery.current) list.current?.scrollToTop();
    loadedQuery.current = query;
  }, [query]);

  function openItem(item: View | Element): void {
    Keyboard.dismiss();
    if (item.kind === 'view') return openView(item.id);
    const nodeId = view ? getOccurrenceIds(model, view, item.id).at(0) : undefined;
    if (view && nodeId !== undefined) revealItem(view.id, nodeId);
    else deselectItem();
    showProperties({ kind: 'concept', id: item.id });
  }

  return (
    <VirtualList
      ref={list}
      testID="browser-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.kind === 'group' ? row.group.kind : row.kind)}
      getInitialPosition={() => tabState.getScrollPosition(query)}
      onPositionChange={(position) => tabState.saveScrollPosition(query, position)}
      onReady={() => setIsReady(true)}
      onScrollBeginDrag={Keyboard.dismiss}
      ListEmptyComponent={<EmptyList tab={tab} query={query} />}
      renderItem={({ item: row }) =>
        row.kind === 'group' ? (
          <GroupRow
            row={row}
            tab={tab}
            query={query}
            onPress={() => tabState.setGroupsExpanded([row.group.id], !row.isExpanded, query !== '')}
          />
        ) : (
          <EntryRow
            row={row}
            query={query}
            isCurrent={row.key === (tab === 'views' ? view?.id : currentElementId)}
            onPress={() => openItem(row.entry.item)}
          />
        )
      }
    />
  );
}

/** Centers the row at `index`, unless it is fully visible already. */
function scrollIntoView(list: FlashListRef<BrowserRow>, index: number): void {
  const rowTop = -(getScrollPosition(list, index)?.offset ?? 0);
  const spareHeight = list.getWindowSize().height - (list.getLayout(index)?.height ?? 0);
  if (rowTop < 0 || rowTop > spareHeight) void scrollToRow(list, { index, viewOffset: -spareHeight / 2 });
}

function EmptyList({ tab, query }: { tab: BrowserTab; query: string }): ReactNode {
  const { t } = useTranslator();
  const { searchText } = usePalette();
  return query === '' ? (
    <EmptyState
      icon={tab === 'views' ? 'layout' : 'box'}
      title={t(`browser.empty.${tab}`)}
      message={t(`browser.emptyMessage.${tab}`)}
    />
  ) : (
    <EmptyState icon="search" title={t('browser.noMatches')} message={t('browser.noMatchesMessage')}>
      <Button variant="text" label={t('common.searchWholeModel')} onPress={() => searchText(query)} />
    </EmptyState>
  );
}
