import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SectionHeader } from '@/components/ui/section-header';
import { Radius, Spacing } from '@/constants/theme';
import { useTheme } from '@/store/theme-store';

export function GroupTitle({ title }: { title: string }): ReactNode {
  return <SectionHeader title={title} style={styles.title} />;
}

/** A card of `ListRow`s, under an optional `title`. */
export function SettingsGroup({ title, ...viewProps }: ViewProps & { title?: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      {title !== undefined && <GroupTitle title={title} />}
      <View
        {...viewProps}
        style={[
          styles.card,
          title === undefined && styles.untitled,
          { backgroundColor: colors.surface, borderColor: colors.border },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: 0, paddingTop: Spacing.lg + Spacing.xs, paddingBottom: Spacing.sm },
  card: { paddingVertical: Spacing.xs, borderWidth: 1, borderRadius: Radius.lg },
  untitled: { marginTop: Spacing.md },
});
