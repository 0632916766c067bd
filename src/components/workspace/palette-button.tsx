import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Toolbar } from '@/components/ui/toolbar';
import { Touchable } from '@/components/ui/touchable';
import { MAX_TOOLBAR_FONT_SCALE, Radius, Sizes, Spacing } from '@/constants/theme';
import { SHORTCUTS } from '@/lib/shortcuts';
import { useTranslator } from '@/store/language-store';
import { useServices } from '@/store/services-store';
import { useWorkspaceActions } from '@/store/workspace-store';

/** The wide layout's entry to the palette, which looks like a search field. */
export function PaletteButton(): ReactNode {
  const { t } = useTranslator();
  const { hardwareKeys } = useServices();
  const { openPanel } = useWorkspaceActions();
  return (
    <Toolbar style={styles.toolbar}>
      <Touchable
        aria-label={t('workspace.palette')}
        onPress={() => openPanel('palette')}
        style={styles.button}
      >
        <Icon name="command" size={Sizes.smallIcon} color="textMuted" />
        <AppText
          color="textMuted"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
          style={styles.label}
        >
          {t('workspace.palette')}
        </AppText>
        <AppText variant="caption" color="textMuted" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}>
          {`${hardwareKeys.commandKeyLabel} ${SHORTCUTS.searchModel.keys[0].toUpperCase()}`}
        </AppText>
      </Touchable>
    </Toolbar>
  );
}

const styles = StyleSheet.create({
  toolbar: { width: '22%', minWidth: 200, maxWidth: 300 },
  button: {
    flex: 1,
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    borderRadius: Radius.lg - Spacing.xxs,
  },
  label: { flex: 1 },
});
