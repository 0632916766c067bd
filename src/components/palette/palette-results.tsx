import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { ActivityIndicator, Keyboard, ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { EmptyState } from '@/components/ui/empty-state';
import { type ScrollPosition, VirtualList } from '@/components/ui/virtual-list';
import { Spacing } from '@/constants/theme';
import type { GroupName, SearchableItem } from '@/lib/search/model-index';
import { getRowItem, type PaletteRow } from '@/lib/search/palette-rows';
import { countMatches, MAX_RESULT_COUNT, type ModelQuery } from '@/lib/search/search-model';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';
import { useModel } from '@/store/workspace-store';

import { PaletteRowView } from './palette-row-view';
import type { CompletedSearch } from './use-model-search';

export interface SavedScrollPosition {
  readonly search: CompletedSearch | null;
  readonly position: ScrollPosition;
}

interface PaletteResultsProps {
  /** The search that produced `rows`, or `null` if they list the visited views. */
  shownSearch: CompletedSearch | null;
  isIndexing: boolean;
  rows: readonly PaletteRow[];
  /** The item that Enter chooses. */
  activeItem: SearchableItem | undefined;
  /** True if the arrow keys chose `activeItem`, so that the list follows it. */
  followsActiveItem: boolean;
  /** Outlives the list, so that the next opening restores it. */
  scrollPositionRef: RefObject<SavedScrollPosition | undefined>;
  onChoose: (item: SearchableItem) => void;
  onExpand: (groupName: GroupName) => void;
}

const EMPTY_QUERY: ModelQuery = { text: '', isExactProperty: false };

export function PaletteResults(props: PaletteResultsProps): ReactNode {
  const {
    shownSearch,
    isIndexing,
    rows,
    activeItem,
    followsActiveItem,
    scrollPositionRef,
    onChoose,
    onExpand,
  } = props;
  const { t } = useTranslator();
  const model = useModel();
  const listRef = useRef<FlashListRef<PaletteRow>>(null);

  const followedIndex = followsActiveItem ? rows.findIndex((row) => getRowItem(row) === activeItem) : -1;
  useEffect(() => {
    if (followedIndex >= 0) void listRef.current?.scrollToIndex({ index: followedIndex, viewPosition: 0.5 });
  }, [followedIndex]);

  if (isIndexing) return <SearchProgress />;
  if (shownSearch?.groups.length === 0) {
    return (
      <ScrollView keyboardShouldPersistTaps="handled" showsVerticalScrollIndicator={false}>
        <EmptyState icon="search" title={t('palette.noMatches')} message={t('palette.noMatchesMessage')} />
      </ScrollView>
    );
  }

  const query = shownSearch?.query ?? EMPTY_QUERY;
  const totalCount = countMatches(shownSearch?.groups ?? []);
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
      getInitialPosition={() =>
        scrollPositionRef.current?.search === shownSearch ? scrollPositionRef.current.position : undefined
      }
      onPositionChange={(position) => (scrollPositionRef.current = { search: shownSearch, position })}
      renderItem={({ item }) => (
        <PaletteRowView
          model={model}
          row={item}
          query={query}
          isActive={activeItem !== undefined && getRowItem(item) === activeItem}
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
