import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { BackdropColor, DurationMs } from '@/constants/theme';

export const FADE_IN = FadeIn.duration(DurationMs.fade);
export const FADE_OUT = FadeOut.duration(DurationMs.fade);

interface OverlayProps {
  /** Adds a backdrop. Without it, touches beside `children` reach the screen below. */
  isModal?: boolean;
  onBackdropPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A full-screen layer that fades in and out. */
export function Overlay({ isModal = false, onBackdropPress, style, children }: OverlayProps): ReactNode {
  return (
    <Animated.View
      entering={FADE_IN}
      exiting={FADE_OUT}
      accessibilityViewIsModal={isModal}
      style={[styles.overlay, style]}
    >
      {isModal && (
        <Pressable
          testID="backdrop"
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={onBackdropPress}
          style={styles.backdrop}
        />
      )}
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  backdrop: { ...StyleSheet.absoluteFill, backgroundColor: BackdropColor, cursor: 'auto' },
});
