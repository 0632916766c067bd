import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { MiddleTruncatedText } from '@/components/ui/middle-truncated-text';
import { Toolbar } from '@/components/ui/toolbar';
import { Touchable } from '@/components/ui/touchable';
import { MAX_TOOLBAR_FONT_SCALE, Radius, Sizes, Spacing } from '@/constants/theme';
import { getFolderPath, PATH_SEPARATOR } from '@/lib/model/lookup';
import { getDisplayName } from '@/locales/item-names';
import { useTranslator } from '@/store/language-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

/** The current view's name and location. It opens the view's properties, or the model's if there is no view. */
export function ViewTitle({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const { t } = useTranslator();
  const { model, modelName, view } = useWorkspace();
  const { showProperties } = useWorkspaceActions();
  const title = view ? getDisplayName(view, t) : modelName;

  return (
    <Toolbar style={style}>
      <Touchable
        aria-label={t('workspace.showProperties', { name: title })}
        onPress={() => showProperties(view ? { kind: 'view', id: view.id } : { kind: 'model' })}
        style={styles.button}
      >
        <View style={styles.texts}>
          <MiddleTruncatedText
            text={title}
            variant="heading"
            maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          />
          {view && (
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
