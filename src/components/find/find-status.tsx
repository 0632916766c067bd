import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { HighlightedText } from '@/components/ui/highlighted-text';
import { Icon } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { Touchable } from '@/components/ui/touchable';
import { SceneItemTile } from '@/components/ui/type-tile';
import { MAX_TOOLBAR_FONT_SCALE, Radius, Sizes, Spacing } from '@/constants/theme';
import { normalizeText } from '@/lib/search/normalize-text';
import { joinSnippets } from '@/lib/search/snippet';
import { getSubjectOfItem } from '@/lib/workspace/workspace-state';
import { useFindControls } from '@/store/find-store';
import { useWorkspaceActions } from '@/store/workspace-store';

import { describeMatch, type MatchContext } from './describe-match';

/** The average width of a Latin character in the title, with room for the bold match. */
const COLUMN_WIDTH = 8.4;
const NON_TEXT_WIDTH = 50;
const DEFAULT_ROW_WIDTH = 316;

interface FindStatusProps {
  context: MatchContext;
  /** "n of m", if the field has no room for it. */
  position: string | null;
  onSearchWholeModel: () => void;
}

/** The row that describes the current match. It has the same height in every state, so the canvas stays still. */
export function FindStatus({ context, position, onSearchWholeModel }: FindStatusProps): ReactNode {
  const { scene, matches, query, t } = context;
  if (matches.length > 0) return <CurrentMatch context={context} position={position} />;

  if (normalizeText(query) === '') {
    return (
      <View accessible style={styles.row}>
        <IconTile name="layout" />
        <StatusTexts
          title={t('find.hint')}
          subtitle={t('find.shapesOnView', { count: scene.nodes.length })}
        />
      </View>
    );
  }

  return (
    <Touchable aria-label={t('common.searchWholeModel')} onPress={onSearchWholeModel} style={styles.row}>
      <IconTile name="command" color="accent" background="accentContainer" />
      <StatusTexts
        title={t('find.noMatches')}
        subtitle={
          <AppText variant="captionStrong" color="accent">
            {t('common.searchWholeModel')}
          </AppText>
        }
      />
      <View style={styles.arrow}>
        <Icon name="arrow-right" color="accent" />
      </View>
    </Touchable>
  );
}

function CurrentMatch({ context, position }: Omit<FindStatusProps, 'onSearchWholeModel'>): ReactNode {
  const { model, scene, matches, t } = context;
  const { currentIndex } = useFindControls();
  const { revealItem, showProperties, closePanel } = useWorkspaceActions();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_TOOLBAR_FONT_SCALE);
  const [rowWidth, setRowWidth] = useState(DEFAULT_ROW_WIDTH);
  const { node } = matches[currentIndex];
  const columnCount = (rowWidth - NON_TEXT_WIDTH) / (COLUMN_WIDTH * fontScale);
  const { title, subtitle, accessibilityLabel } = describeMatch(context, currentIndex, columnCount);

  function openProperties(): void {
    closePanel('matchList');
    revealItem(scene.viewId, node.id);
    showProperties(getSubjectOfItem(node, scene.viewId));
  }

  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={t('find.propertiesHint')}
      onLayout={(event) => setRowWidth(event.nativeEvent.layout.width)}
      onPress={openProperties}
      style={styles.row}
    >
      <SceneItemTile model={model} item={node} />
      <StatusTexts
        title={<HighlightedText {...title} />}
        subtitle={<HighlightedText {...joinSnippets([position, subtitle])} />}
      />
    </Touchable>
  );
}

function StatusTexts({ title, subtitle }: { title: ReactNode; subtitle: ReactNode }): ReactNode {
  return (
    <View style={styles.texts}>
      <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
        {title}
      </AppText>
      <AppText
        variant="caption"
        color="textMuted"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
      >
        {subtitle}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingLeft: 6,
    borderRadius: Radius.lg - Spacing.xxs,
  },
  texts: { flex: 1 },
  arrow: { paddingRight: Spacing.md },
});
