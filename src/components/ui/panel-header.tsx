import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Sizes, Spacing } from '@/constants/theme';
import { useTranslator } from '@/store/language-store';

import { AppText } from './app-text';
import { IconButton } from './icon-button';

interface PanelHeaderProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Controls before the close button. */
  trailing?: ReactNode;
  /** The header has no close button without it. */
  onClose?: () => void;
}

export function PanelHeader({ title, subtitle, leading, trailing, onClose }: PanelHeaderProps): ReactNode {
  const { t } = useTranslator();
  return (
    <View style={styles.header}>
      <View style={styles.summary}>
        {leading}
        <View style={styles.texts}>
          <AppText role="heading" variant="title" numberOfLines={3} maxFontSizeMultiplier={1.5}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="textMuted" numberOfLines={2} maxFontSizeMultiplier={1.5}>
              {subtitle}
            </AppText>
          ) : null}
        </View>
      </View>
      {trailing}
      {onClose && <IconButton variant="tile" icon="x" label={t('common.close')} onPress={onClose} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: Spacing.lg,
    paddingRight: 10,
    paddingBottom: Spacing.sm,
  },
  summary: {
    flex: 1,
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    paddingRight: 6,
  },
  texts: { flex: 1 },
});
