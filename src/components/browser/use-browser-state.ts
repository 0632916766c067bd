import { useRef, useState } from 'react';

import type { ScrollPosition } from '@/components/ui/virtual-list';
import { type Expansion, setExpanded } from '@/lib/browser/browser-rows';
import { type BrowserTab, listAncestorIds } from '@/lib/browser/browser-tree';
import { useWorkspace } from '@/store/workspace-store';

const NO_EXPANSION: Expansion = new Map();

/** The state of one tab, which outlives the panel. */
export interface TabState {
  readonly query: string;
  readonly setQuery: (query: string) => void;
  /** The filtered tree has its own expansion, so that clearing the filter restores the previous one. */
  readonly getExpansion: (isFiltered: boolean) => Expansion;
  readonly setGroupsExpanded: (groupIds: readonly string[], isExpanded: boolean, isFiltered: boolean) => void;
  readonly getScrollPosition: (query: string) => ScrollPosition | undefined;
  readonly saveScrollPosition: (query: string, position: ScrollPosition) => void;
}

export interface BrowserState {
  readonly tab: BrowserTab;
  readonly setTab: (tab: BrowserTab) => void;
  readonly tabState: TabState;
  /** Returns true once after each change of the current view, to the caller that then scrolls to its row. */
  readonly consumeViewChange: () => boolean;
}

export function useBrowserState(): BrowserState {
  const { model, view } = useWorkspace();
  const [tab, setTab] = useState<BrowserTab>(view ? 'views' : 'elements');
  const tabStates = { views: useTabState(), elements: useTabState() };

  const [expandedView, setExpandedView] = useState<typeof view>(null);
  if (expandedView !== view) {
    setExpandedView(view);
    tabStates.views.setGroupsExpanded(listAncestorIds(model, view), true, false);
  }

  const revealedView = useRef<typeof view>(null);
  function consumeViewChange(): boolean {
    const hasChanged = revealedView.current !== view;
    revealedView.current = view;
    return hasChanged;
  }

  return { tab, setTab, tabState: tabStates[tab], consumeViewChange };
}

function useTabState(): TabState {
  const [query, setQuery] = useState('');
  const [expansion, setExpansion] = useState(NO_EXPANSION);
  const [filteredExpansion, setFilteredExpansion] = useState(NO_EXPANSION);
  const positionsByQuery = useRef(new Map<string, ScrollPosition>());

  return {
    query,
    setQuery: (nextQuery) => {
      setQuery(nextQuery);
      setFilteredExpansion(NO_EXPANSION);
      positionsByQuery.current = new Map([...positionsByQuery.current].filter(([key]) => key === ''));
    },
    getExpansion: (isFiltered) => (isFiltered ? filteredExpansion : expansion),
    setGroupsExpanded: (groupIds, isExpanded, isFiltered) =>
      (isFiltered ? setFilteredExpansion : setExpansion)((current) =>
        setExpanded(current, groupIds, isExpanded),
      ),
    getScrollPosition: (key) => positionsByQuery.current.get(key),
    saveScrollPosition: (key, position) => positionsByQuery.current.set(key, position),
  };
}
