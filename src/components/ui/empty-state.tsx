import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Spacing } from '@/constants/theme';

import { AppText } from './app-text';
import type { IconName } from './icon';
import { IconTile } from './icon-tile';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The button under the message. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile name={icon} size={48} color="accent" background="accentContainer" />
      <View style={styles.texts}>
        <AppText role="heading" variant="title" style={styles.centered}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textMuted" style={styles.centered}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    alignItems: 'center',
    gap: Spacing.lg,
    width: '100%',
    maxWidth: 380,
    padding: Spacing.xl,
  },
  texts: { alignSelf: 'stretch', gap: Spacing.xs },
  centered: { textAlign: 'center' },
});
