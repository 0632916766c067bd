import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Radius, Shadows, Sizes } from '@/constants/theme';
import { useTheme } from '@/store/theme-store';

/** A floating cluster of controls. */
export function Toolbar({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[styles.toolbar, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
    />
  );
}

const styles = StyleSheet.create({
  toolbar: {
    minHeight: Sizes.toolbar,
    flexDirection: 'row',
    alignItems: 'center',
    padding: 1,
    borderWidth: 1,
    borderRadius: Radius.lg,
    boxShadow: Shadows.floating,
  },
});
