import { type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { QueryField } from '@/components/find/query-field';
import { useAnnouncement } from '@/components/find/use-announcement';
import { Button } from '@/components/ui/button';
import { ModalPanel } from '@/components/ui/modal-panel';
import type { ScrollPosition } from '@/components/ui/virtual-list';
import { Spacing } from '@/constants/theme';
import { findDestination } from '@/lib/search/find-destination';
import type { GroupName, SearchableItem } from '@/lib/search/model-index';
import { normalizeText } from '@/lib/search/normalize-text';
import { countMatches, type ModelQuery } from '@/lib/search/search-model';
import { useTranslator } from '@/store/language-store';
import { usePalette, usePaletteQuery } from '@/store/palette-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

import { PaletteResults } from './palette-results';
import { type CompletedSearch, useModelSearch } from './use-model-search';

/** Stays mounted while closed, and so keeps the index, the results and the scroll position. */
export function PalettePanel(): ReactNode {
  const { t } = useTranslator();
  const { model, view, visiblePanels } = useWorkspace();
  const actions = useWorkspaceActions();
  const query = usePaletteQuery();
  const { changeQuery } = usePalette();
  const [expandedGroupNames, setExpandedGroupNames] = useState<readonly GroupName[]>([]);
  const scrollPositionRef = useRef<ScrollPosition>(undefined);
  // The query for which the user pressed Enter before its search completed.
  const submittedQueryRef = useRef<ModelQuery | null>(null);
  const isVisible = visiblePanels.includes('palette');
  const isQueryEmpty = normalizeText(query.text) === '';

  function chooseItem(item: SearchableItem): void {
    if (item.kind === 'view') return actions.openView(item.id);
    const destination = findDestination(model, item.id, view?.id);
    if (destination) actions.revealItem(destination.viewId, destination.itemId);
    else actions.deselectItem();
    actions.showProperties({ kind: 'concept', id: item.id });
  }

  function chooseFirstResult({ groups }: CompletedSearch): void {
    if (groups.length > 0) chooseItem(groups[0].results[0].item);
  }

  const search = useModelSearch(model, query, (completedSearch) => {
    scrollPositionRef.current = undefined;
    setExpandedGroupNames([]);
    if (isVisible && submittedQueryRef.current === completedSearch.query) chooseFirstResult(completedSearch);
  });
  const currentSearch = search?.query === query ? search : null;
  const matchCount = isVisible && !isQueryEmpty && currentSearch ? countMatches(currentSearch.groups) : null;
  useAnnouncement(matchCount === null ? null : t('palette.resultCount', { count: matchCount }));

  function submitQuery(): void {
    if (currentSearch) chooseFirstResult(currentSearch);
    else submittedQueryRef.current = query;
  }

  function closePalette(): void {
    submittedQueryRef.current = null;
    actions.closePanel('palette');
  }

  if (!isVisible) return null;
  // A property search is already complete, and the keyboard would hide half of its results.
  const shouldFocus = !query.isExactProperty;
  const header = (
    <View style={styles.header}>
      <QueryField
        label={t('palette.label')}
        value={query.text}
        autoFocus={shouldFocus}
        onChangeText={changeQuery}
        onSubmitEditing={submitQuery}
        style={styles.field}
      />
      <Button variant="text" label={t('common.cancel')} onPress={closePalette} />
    </View>
  );

  return (
    <ModalPanel height="full" label={t('palette.label')} header={header} hasOwnFocus onClose={closePalette}>
      <PaletteResults
        search={search}
        isQueryEmpty={isQueryEmpty}
        expandedGroupNames={expandedGroupNames}
        scrollPositionRef={scrollPositionRef}
        onChoose={chooseItem}
        onExpand={(groupName) => setExpandedGroupNames([...expandedGroupNames, groupName])}
      />
    </ModalPanel>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.xs,
    paddingLeft: Spacing.lg,
    paddingRight: Spacing.xs,
    paddingBottom: Spacing.xs,
  },
  field: { flex: 1 },
});
