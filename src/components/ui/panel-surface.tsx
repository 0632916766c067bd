import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { DurationMs, Radius, Shadows } from '@/constants/theme';
import { useFocusTransfer } from '@/hooks/use-focus-transfer';
import { useTheme } from '@/store/theme-store';

import { FADE_OUT } from './overlay';
import type { PanelProps } from './panel-props';

type PanelSurfaceProps = Omit<PanelProps, 'header'> &
  Pick<ComponentProps<typeof Animated.View>, 'style' | 'onLayout'>;

/** The rounded surface of a panel, which takes the screen reader's focus and gives it back. */
export function PanelSurface({
  label,
  onClose,
  hasOwnFocus = false,
  style,
  onLayout,
  children,
}: PanelSurfaceProps): ReactNode {
  const { colors } = useTheme();
  const focusTarget = useFocusTransfer(hasOwnFocus);
  // An `entering` animation can hide the view until it starts, and a hidden view cannot take the focus.
  const opacity = useSharedValue(0);
  useEffect(() => opacity.set(withTiming(1, { duration: DurationMs.fade })), [opacity]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      exiting={FADE_OUT}
      onLayout={onLayout}
      style={[styles.surface, { backgroundColor: colors.surface }, fadeStyle, style]}
    >
      <View
        ref={focusTarget}
        role="dialog"
        aria-label={label}
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={styles.content}
      >
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: { overflow: 'hidden', borderRadius: Radius.xl, boxShadow: Shadows.panel },
  content: { flexGrow: 1, flexShrink: 1, outlineStyle: 'solid', outlineWidth: 0 },
});
