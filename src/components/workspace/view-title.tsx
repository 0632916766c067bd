import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { MiddleTruncatedText } from '@/components/ui/middle-truncated-text';
import { Toolbar } from '@/components/ui/toolbar';
import { Touchable } from '@/components/ui/touchable';
import { MAX_TOOLBAR_FONT_SCALE, Radius, Sizes, Spacing } from '@/constants/theme';
import { type TextVariant, TextVariants } from '@/constants/typography';
import { useLayout } from '@/hooks/use-layout';
import { measureText } from '@/lib/diagram/text';
import { getFolderPath, PATH_SEPARATOR } from '@/lib/model/lookup';
import { splitIntoTwoLines } from '@/lib/split-title';
import { getDisplayName } from '@/locales/item-names';
import { useTranslator } from '@/store/language-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

/** The interface font in semibold is about this much wider than the diagram font in bold. */
const FONT_WIDTH_RATIO = 1.05;
/** The part of a phone's top bar that the title's text cannot use. */
const CONTROLS_WIDTH = 190;

/**
 * The current view's name and location; on a phone, a long name takes the location's line too.
 * It opens the view's properties, or the model's if there is no view.
 */
export function ViewTitle({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslator();
  const { model, modelName, view } = useWorkspace();
  const { showProperties } = useWorkspaceActions();
  const title = view ? getDisplayName(view, t) : modelName;
  const lines = useTitleLines(title);

  return (
    <Toolbar style={style}>
      <Touchable
        aria-label={t('workspace.showProperties', { name: title })}
        onPress={() => showProperties(view ? { kind: 'view', id: view.id } : { kind: 'model' })}
        style={styles.button}
      >
        <View style={styles.texts}>
          {lines && (
            <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
              {lines[0]}
            </AppText>
          )}
          <MiddleTruncatedText
            text={lines ? lines[1] : title}
            variant={lines ? 'captionStrong' : 'heading'}
            maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          />
          {view && !lines && (
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
              style={styles.location}
            >
              {[modelName, ...getFolderPath(model, view.folderId)].join(PATH_SEPARATOR)}
            </AppText>
          )}
        </View>
        <Icon name="info" size={Sizes.smallIcon} color="textMuted" />
      </Touchable>
    </Toolbar>
  );
}

/** Returns `null` if the title needs, or has room for, only one line. */
function useTitleLines(title: string): [string, string] | null {
  const { width, fontScale } = useWindowDimensions();
  const layout = useLayout();

  function fitsLine(line: string, variant: TextVariant): boolean {
    const fontSize = TextVariants[variant].fontSize * Math.min(fontScale, MAX_TOOLBAR_FONT_SCALE);
    const style = { fontSize, isBold: true, isItalic: false };
    return measureText(line, style) * FONT_WIDTH_RATIO <= width - CONTROLS_WIDTH;
  }

  if (layout !== 'portrait' || fitsLine(title, 'heading')) return null;
  return splitIntoTwoLines(title, (line) => fitsLine(line, 'captionStrong'));
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.lg - Spacing.xxs,
  },
  texts: { flexShrink: 1 },
  location: { fontSize: 12, lineHeight: 15 },
});
