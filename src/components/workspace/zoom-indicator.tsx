import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MAX_TOOLBAR_FONT_SCALE, Radius, Sizes, Spacing } from '@/constants/theme';
import { useTranslator } from '@/store/language-store';
import { useWorkspace, useWorkspaceActions } from '@/store/workspace-store';

/** Shows the zoom, and fits the view on tap. */
export function ZoomIndicator({ hasIcon = false }: { hasIcon?: boolean }): ReactNode {
  const { t, formatPercent } = useTranslator();
  const { camera } = useWorkspace();
  const { fitView } = useWorkspaceActions();
  const percent = formatPercent(camera.viewport?.zoom ?? 1);
  return (
    <Touchable
      aria-label={t('workspace.zoomLevel', { percent })}
      onPress={fitView}
      style={[styles.button, hasIcon && styles.withIcon]}
    >
      {hasIcon && <Icon name="maximize" size={14} />}
      <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE} style={styles.percent}>
        {percent}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: Sizes.toolbar,
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: Radius.lg - Spacing.xxs,
  },
  withIcon: { paddingLeft: Spacing.md, paddingRight: Spacing.sm },
  percent: { fontVariant: ['tabular-nums'] },
});
