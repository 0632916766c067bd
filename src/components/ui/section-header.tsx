import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Spacing } from '@/constants/theme';

import { AppText } from './app-text';

interface SectionHeaderProps {
  title: string;
  /** A count or similar, at the end of the line. */
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, style }: SectionHeaderProps): ReactNode {
  return (
    <View accessible role="heading" style={[styles.header, style]}>
      <AppText variant="captionStrong" color="textMuted" style={styles.title}>
        {title}
      </AppText>
      {detail !== undefined && (
        <AppText variant="captionStrong" color="textMuted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.lg,
    paddingTop: Spacing.lg,
    paddingBottom: Spacing.xs,
  },
  title: { flex: 1 },
});
