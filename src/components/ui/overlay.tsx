import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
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

/** A full-screen layer for positioning `children`, which fade by themselves. */
export function Overlay({ isModal = false, onBackdropPress, style, children }: OverlayProps): ReactNode {
  return (
    <View accessibilityViewIsModal={isModal} style={[styles.overlay, style]}>
      {isModal && (
        <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={StyleSheet.absoluteFill}>
          <Pressable
            testID="backdrop"
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={onBackdropPress}
            style={styles.backdrop}
          />
        </Animated.View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  backdrop: { flex: 1, backgroundColor: BackdropColor, cursor: 'auto' },
});
