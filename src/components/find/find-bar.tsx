import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { Overlay } from '@/components/ui/overlay';
import { PanelSurface } from '@/components/ui/panel-surface';
import { MAX_TOOLBAR_FONT_SCALE, Radius, Shadows, Spacing } from '@/constants/theme';
import { useDismiss } from '@/hooks/use-dismiss';
import { useFindControls } from '@/store/find-store';
import { useTheme } from '@/store/theme-store';
import { useWorkspaceActions } from '@/store/workspace-store';

import type { MatchContext } from './describe-match';
import { FindStatus } from './find-status';
import { QueryField } from './query-field';
import { useBarPlacement } from './use-bar-placement';

/** In a narrower bar, the counter would leave too little of the field for the query. */
const MIN_WIDTH_FOR_COUNTER_IN_FIELD = { stacked: 340, singleRow: 640 } as const;

interface FindBarProps {
  context: MatchContext;
  /** A new value focuses the field again. */
  focusKey: number;
  shouldFocus: boolean;
  isListVisible: boolean;
  onToggleList: () => void;
  onSearchWholeModel: () => void;
}

export function FindBar(props: FindBarProps): ReactNode {
  const { context, focusKey, shouldFocus, isListVisible, onToggleList, onSearchWholeModel } = props;
  const { matches, query, t } = context;
  const { colors } = useTheme();
  const { closePanel } = useWorkspaceActions();
  const { currentIndex, changeQuery, stepMatch } = useFindControls();
  const { isSingleRow, style, onLayout } = useBarPlacement();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_TOOLBAR_FONT_SCALE);
  const [hasOwnFocus] = useState(shouldFocus);
  const closeBar = (): void => closePanel('find');
  useDismiss(closeBar);

  const hasMatches = matches.length > 0;
  const isCounterInField =
    style.width / fontScale >= MIN_WIDTH_FOR_COUNTER_IN_FIELD[isSingleRow ? 'singleRow' : 'stacked'];
  const position = hasMatches
    ? t('common.position', { index: currentIndex + 1, total: matches.length })
    : null;
  const counter = (
    <AppText
      variant="captionStrong"
      color="textMuted"
      maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
      style={styles.counter}
    >
      {position}
    </AppText>
  );

  return (
    <Overlay>
      <PanelSurface
        label={t('workspace.find')}
        hasOwnFocus={hasOwnFocus}
        onClose={closeBar}
        onLayout={onLayout}
        style={[styles.bar, style, { borderColor: colors.border }]}
      >
        <View style={isSingleRow ? styles.singleRow : styles.stacked}>
          <View style={[styles.row, isSingleRow && styles.statusColumn]}>
            <FindStatus
              context={context}
              position={isCounterInField ? null : position}
              onSearchWholeModel={onSearchWholeModel}
            />
            {hasMatches && (
              <IconButton
                icon="list"
                label={t('find.showAllMatches')}
                isActive={isListVisible}
                onPress={onToggleList}
              />
            )}
          </View>
          <View style={[styles.row, isSingleRow && styles.fieldColumn]}>
            <QueryField
              key={focusKey}
              label={t('workspace.find')}
              placeholder={t('find.placeholder')}
              value={query}
              autoFocus={shouldFocus}
              onChangeText={changeQuery}
              onSubmitEditing={() => stepMatch(1)}
              trailing={hasMatches ? isCounterInField && counter : undefined}
              style={styles.field}
            />
            <IconButton
              icon="chevron-up"
              label={t('find.previousMatch')}
              isDisabled={!hasMatches}
              onPress={() => stepMatch(-1)}
            />
            <IconButton
              icon="chevron-down"
              label={t('find.nextMatch')}
              isDisabled={!hasMatches}
              onPress={() => stepMatch(1)}
            />
            <IconButton icon="x" label={t('find.close')} onPress={closeBar} />
          </View>
        </View>
      </PanelSurface>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    padding: 6,
    borderWidth: 1,
    borderRadius: Radius.lg + Spacing.xs,
    boxShadow: Shadows.floating,
  },
  stacked: { gap: Spacing.xs },
  singleRow: { flexDirection: 'row', gap: Spacing.xs },
  row: { flexDirection: 'row', alignItems: 'center' },
  statusColumn: { flex: 4 },
  fieldColumn: { flex: 5 },
  field: { flex: 1, marginRight: Spacing.xxs },
  counter: { paddingRight: Spacing.md, fontVariant: ['tabular-nums'] },
});
