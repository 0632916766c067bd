import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useLayoutEffect, useRef } from 'react';
import { ActivityIndicator, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { type ScrollPosition, VirtualList } from '@/components/ui/virtual-list';
import { Spacing } from '@/constants/theme';
import type { GroupName, SearchableItem } from '@/lib/search/model-index';
import { normalizeText } from '@/lib/search/normalize-text';
import { listResultRows, listVisitedRows, type PaletteRow } from '@/lib/search/palette-rows';
import { countMatches, findBestResult, MAX_RESULT_COUNT, type ModelQuery } from '@/lib/search/search-model';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';
import { useWorkspace } from '@/store/workspace-store';

import { PaletteRowView } from './palette-row-view';
import type { CompletedSearch } from './use-model-search';

interface PaletteResultsProps {
  /** `null` while the model is being indexed. */
  search: CompletedSearch | null;
  /** The text in the field is empty or only whitespace. */
  isQueryEmpty: boolean;
  expandedGroupNames: readonly GroupName[];
  /** Outlives the list, so that the next opening restores it. */
  scrollPositionRef: RefObject<ScrollPosition | undefined>;
  onChoose: (item: SearchableItem) => void;
  onExpand: (groupName: GroupName) => void;
}

const EMPTY_QUERY: ModelQuery = { text: '', isExactProperty: false };

export function PaletteResults(props: PaletteResultsProps): ReactNode {
  const { search, isQueryEmpty, expandedGroupNames, scrollPositionRef, onChoose, onExpand } = props;
  const { t } = useTranslator();
  const { model, visitedViewIds } = useWorkspace();
  const listRef = useRef<FlashListRef<PaletteRow>>(null);
  // The previous content stays until the next search completes, so the list does not flash between keystrokes.
  const shownSearch = isQueryEmpty || !search || normalizeText(search.query.text) === '' ? null : search;

  useLayoutEffect(() => {
    if (!scrollPositionRef.current) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [shownSearch, scrollPositionRef]);

  if (!isQueryEmpty && !search) return <SearchProgress />;
  if (shownSearch?.groups.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
        <EmptyState icon="search" title={t('palette.noMatches')} message={t('palette.noMatchesMessage')} />
      </ScrollView>
    );
  }

  const rows = shownSearch
    ? listResultRows(shownSearch.groups, expandedGroupNames)
    : listVisitedRows(visitedViewIds.flatMap((viewId) => model.views.get(viewId) ?? []));
  const query = shownSearch?.query ?? EMPTY_QUERY;
  const totalCount = countMatches(shownSearch?.groups ?? []);
  const bestResult = findBestResult(shownSearch?.groups ?? []);
  const limitNotice =
    totalCount > MAX_RESULT_COUNT &&
    t('palette.limitReached', { limit: MAX_RESULT_COUNT, total: totalCount });

  return (
    <VirtualList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.kind}
      onScrollBeginDrag={Keyboard.dismiss}
      getInitialPosition={() => scrollPositionRef.current}
      onPositionChange={(position) => (scrollPositionRef.current = position)}
      renderItem={({ item }) => (
        <PaletteRowView
          model={model}
          row={item}
          query={query}
          isDefault={item.kind === 'result' && item.result === bestResult}
          onChoose={onChoose}
          onExpand={onExpand}
        />
      )}
      ListHeaderComponent={<Notice text={query.isExactProperty && t('palette.exactProperty')} isHeader />}
      ListFooterComponent={<Notice text={shownSearch ? limitNotice : t('palette.hint')} />}
    />
  );
}

function Notice({ text, isHeader = false }: { text: string | false; isHeader?: boolean }): ReactNode {
  if (!text) return null;
  return (
    <AppText variant="caption" color="textMuted" style={isHeader ? styles.header : styles.footer}>
      {text}
    </AppText>
  );
}

function SearchProgress(): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  return (
    <View accessible role="progressbar" aria-label={t('palette.searching')} style={styles.progress}>
      <ActivityIndicator aria-hidden color={colors.accent} />
      <AppText color="textMuted">{t('palette.searching')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: Spacing.lg, paddingTop: Spacing.sm },
  footer: { paddingHorizontal: Spacing.xl, paddingTop: Spacing.lg, textAlign: 'center' },
  progress: { alignItems: 'center', gap: Spacing.md, padding: Spacing.xxl },
});
