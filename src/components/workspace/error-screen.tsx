import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';

/** Replaces a screen that threw while rendering. */
export function ErrorScreen({ onLeave }: { onLeave: () => void }): ReactNode {
  const { t } = useTranslator();
  const { colors } = useTheme();
  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      <EmptyState
        icon="alert-triangle"
        title={t('workspace.errorTitle')}
        message={t('workspace.errorMessage')}
      >
        <Button label={t('workspace.backToHome')} onPress={onLeave} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'center' },
});
