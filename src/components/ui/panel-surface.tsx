import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { Radius, Shadows } from '@/constants/theme';
import { useFocusTransfer } from '@/hooks/use-focus-transfer';
import { useTheme } from '@/store/theme-store';

import { FADE_IN, FADE_OUT } from './overlay';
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
  return (
    <Animated.View
      // An entering animation can hide the view until it starts, and a hidden field cannot take the focus.
      entering={hasOwnFocus ? undefined : FADE_IN}
      exiting={FADE_OUT}
      onLayout={onLayout}
      style={[styles.surface, { backgroundColor: colors.surface }, style]}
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
