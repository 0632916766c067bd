import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { HighlightedText } from '@/components/ui/highlighted-text';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { PanelHeader } from '@/components/ui/panel-header';
import { SceneItemTile } from '@/components/ui/type-tile';
import { VirtualList } from '@/components/ui/virtual-list';
import { DetailPanel } from '@/components/workspace/detail-panel';
import { MAX_TOOLBAR_FONT_SCALE, Radius, Spacing } from '@/constants/theme';
import type { FindMatch } from '@/lib/search/find-in-view';
import { useFindControls } from '@/store/find-store';
import { useTheme } from '@/store/theme-store';

import { describeMatch, type MatchContext } from './describe-match';

const TITLE_LINE_COUNT = 2;
const TITLE_COLUMN_COUNT = 42;
/** The list opens with this many rows above the current match. */
const LEADING_ROW_COUNT = 2;
const BADGE_SIZE = 24;

interface MatchListProps {
  context: MatchContext;
  onClose: () => void;
  onSearchWholeModel: () => void;
}

export function MatchList({ context, onClose, onSearchWholeModel }: MatchListProps): ReactNode {
  const { matches, query, t } = context;
  const { currentIndex } = useFindControls();
  const listRef = useRef<FlashListRef<FindMatch>>(null);
  const isReadyRef = useRef(false);
  const title = matches.length > 0 ? t('find.matchCount', { count: matches.length }) : t('find.noMatches');

  useEffect(() => {
    const list = listRef.current;
    if (!list || !isReadyRef.current || currentIndex < 0) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (currentIndex <= startIndex || currentIndex >= endIndex)
      void list.scrollToIndex({ index: currentIndex, viewPosition: 0.5 });
  }, [currentIndex, matches]);

  return (
    <DetailPanel
      label={t('find.matchList')}
      header={<PanelHeader title={title} onClose={onClose} />}
      onClose={onClose}
    >
      <VirtualList
        ref={listRef}
        data={matches}
        keyExtractor={(match) => match.node.id}
        getInitialPosition={() =>
          currentIndex > LEADING_ROW_COUNT
            ? { rowKey: matches[currentIndex - LEADING_ROW_COUNT].node.id, offset: 0 }
            : undefined
        }
        onReady={() => (isReadyRef.current = true)}
        renderItem={({ item, index }) => <MatchRow context={context} match={item} index={index} />}
        ListFooterComponent={
          query === '' ? null : (
            <Button
              variant="text"
              label={t('common.searchWholeModel')}
              onPress={onSearchWholeModel}
              style={styles.footer}
            />
          )
        }
      />
    </DetailPanel>
  );
}

function MatchRow({
  context,
  match,
  index,
}: {
  context: MatchContext;
  match: FindMatch;
  index: number;
}): ReactNode {
  const { currentIndex, revealMatch } = useFindControls();
  const { title, subtitle, accessibilityLabel } = describeMatch(context, index, TITLE_COLUMN_COUNT);
  const isCurrent = index === currentIndex;
  return (
    <ListRow
      aria-label={accessibilityLabel}
      aria-selected={isCurrent}
      title={<HighlightedText {...title} />}
      subtitle={<HighlightedText {...subtitle} />}
      maxTitleLines={TITLE_LINE_COUNT}
      isCurrent={isCurrent}
      leading={
        <View style={styles.leading}>
          <OrdinalBadge ordinal={index + 1} isCurrent={isCurrent} />
          <SceneItemTile model={context.model} item={match.node} />
        </View>
      }
      trailing={isCurrent && <Icon name="check" color="accent" />}
      onPress={() => revealMatch(match)}
    />
  );
}

/** Repeats the badge that the match has on the canvas. */
function OrdinalBadge({ ordinal, isCurrent }: { ordinal: number; isCurrent: boolean }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.badge, { borderColor: colors.accent }, isCurrent && { backgroundColor: colors.accent }]}
    >
      <AppText
        variant="captionStrong"
        color={isCurrent ? 'onAccent' : 'accent'}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
        style={styles.ordinal}
      >
        {ordinal}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  leading: { flexDirection: 'row', alignItems: 'center', gap: Spacing.sm },
  badge: {
    minWidth: BADGE_SIZE,
    minHeight: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderRadius: Radius.lg,
  },
  ordinal: { fontSize: 12, fontVariant: ['tabular-nums'] },
  footer: { margin: Spacing.sm },
});
