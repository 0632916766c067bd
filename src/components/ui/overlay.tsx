import { type ReactNode, useEffect, useRef, useState } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { BackdropColor, DurationMs } from '@/constants/theme';

const TOUCH_GUARD_MS = 300;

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
      {isModal && <Backdrop onPress={onBackdropPress} />}
      {children}
      {isModal && <TouchGuard />}
    </View>
  );
}

/** Only a press that began on the backdrop counts, so the end of the long press that opened the panel does not. */
function Backdrop({ onPress }: { onPress?: () => void }): ReactNode {
  const hasPressBegun = useRef(false);
  return (
    <Animated.View entering={FADE_IN} exiting={FADE_OUT} style={StyleSheet.absoluteFill}>
      <Pressable
        testID="backdrop"
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPressIn={() => (hasPressBegun.current = true)}
        onPress={() => hasPressBegun.current && onPress?.()}
        style={styles.backdrop}
      />
    </Animated.View>
  );
}

/** Absorbs the second tap of a double-tap on the opening control, which would hit whatever appears beneath it. */
function TouchGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsActive(false), TOUCH_GUARD_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isActive && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden', pointerEvents: 'box-none' },
  backdrop: { flex: 1, backgroundColor: BackdropColor, cursor: 'auto' },
});
