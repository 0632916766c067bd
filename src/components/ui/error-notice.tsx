import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Sizes, Spacing } from '@/constants/theme';
import { useTranslator } from '@/store/language-store';
import { useServices } from '@/store/services-store';
import { useTheme } from '@/store/theme-store';

import { AppText } from './app-text';
import { Icon } from './icon';
import { Touchable } from './touchable';

/** An inline message about a failed action. A screen reader announces it when it appears. */
export function ErrorNotice({ message, onRetry }: { message: string; onRetry?: () => void }): ReactNode {
  const { colors } = useTheme();
  const { t } = useTranslator();
  const { screenReader } = useServices();
  useEffect(() => screenReader.announce(message), [screenReader, message]);

  return (
    <View style={[styles.notice, { backgroundColor: colors.warningContainer }]}>
      <Icon name="alert-triangle" size={Sizes.smallIcon} color="onWarningContainer" />
      <AppText role="alert" variant="label" color="onWarningContainer" style={styles.message}>
        {message}
      </AppText>
      {onRetry && (
        <Touchable aria-label={t('common.retry')} feedback="fade" onPress={onRetry} style={styles.retry}>
          <AppText variant="heading" color="onWarningContainer">
            {t('common.retry')}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', paddingLeft: Spacing.md, borderRadius: Radius.md },
  message: { flex: 1, padding: Spacing.md },
  retry: {
    maxWidth: '45%',
    minHeight: Sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: Spacing.md,
  },
});
