import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ThemeColor } from '@/constants/theme';
import { ScreenActivityContext } from '@/store/screen-activity-store';
import { useTheme } from '@/store/theme-store';

/** The root of a route. Shortcuts and Back handlers inside it pause while another route covers it. */
export function Screen({
  background = 'background',
  children,
}: {
  background?: ThemeColor;
  children: ReactNode;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <ScreenActivityContext value={useIsFocused()}>
      <View style={[styles.screen, { backgroundColor: colors[background] }]}>{children}</View>
    </ScreenActivityContext>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
