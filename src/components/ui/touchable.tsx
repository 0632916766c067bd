import { type ReactNode, useRef, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';

import { recordPressedControl } from '@/hooks/use-focus-transfer';
import { useTheme } from '@/store/theme-store';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  /** `tint` suits a control without a background of its own, and `fade` any other. */
  feedback?: 'tint' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: the role `button` by default, with pressed, hovered and disabled states. */
export function Touchable({
  onPress,
  feedback = 'tint',
  disabled,
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  const { colors } = useTheme();
  const ref = useRef<View>(null);
  const [isHovered, setIsHovered] = useState(false);
  const activeStyle = feedback === 'tint' ? { backgroundColor: colors.controlFill } : styles.faded;

  return (
    <Pressable
      ref={ref}
      role="button"
      {...pressableProps}
      disabled={disabled}
      onHoverIn={() => setIsHovered(true)}
      onHoverOut={() => setIsHovered(false)}
      onPress={() => {
        recordPressedControl(ref);
        onPress();
      }}
      style={({ pressed }) => [
        { outlineColor: colors.accent },
        style,
        isHovered && !disabled && activeStyle,
        pressed && [activeStyle, styles.pressed],
        disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  faded: { opacity: 0.9 },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.35 },
});
