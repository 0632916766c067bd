import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { MAX_TOOLBAR_FONT_SCALE, Radius, Shadows, Sizes, Spacing } from '@/constants/theme';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';
import { useModel, useWorkspaceActions } from '@/store/workspace-store';

import { summarizeWarnings } from './warning-rows';

const TEXT_PROPS = { color: 'onWarningContainer', maxFontSizeMultiplier: MAX_TOOLBAR_FONT_SCALE } as const;

export function WarningBanner(): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  const model = useModel();
  const { openPanel } = useWorkspaceActions();
  const [isDismissed, setIsDismissed] = useState(false);
  const summaries = summarizeWarnings(model.warnings);
  if (isDismissed || summaries.length === 0) return null;

  return (
    <View testID="warning-banner" style={[styles.banner, { backgroundColor: colors.warningContainer }]}>
      <Icon name="alert-triangle" size={18} color="onWarningContainer" />
      <View accessible role="alert" style={styles.messages}>
        {summaries.map(({ kind, count }) => (
          <AppText key={kind} variant="label" {...TEXT_PROPS}>
            {t(`warnings.summary.${kind}`, { count })}
          </AppText>
        ))}
      </View>
      <Touchable
        aria-label={t('warnings.details')}
        feedback="fade"
        onPress={() => openPanel('warnings')}
        style={styles.button}
      >
        <AppText variant="heading" {...TEXT_PROPS}>
          {t('warnings.details')}
        </AppText>
      </Touchable>
      <Touchable
        aria-label={t('warnings.dismiss')}
        feedback="fade"
        onPress={() => setIsDismissed(true)}
        style={styles.button}
      >
        <Icon name="x" size={18} color="onWarningContainer" />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: Spacing.md,
    borderRadius: Radius.lg - Spacing.xxs,
    boxShadow: Shadows.floating,
  },
  messages: { flex: 1, padding: Spacing.sm },
  button: {
    minWidth: Sizes.touchTarget,
    minHeight: Sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.md,
  },
});
