import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Radius, Sizes, Spacing, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/store/theme-store';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'controlFill', foreground: 'text' },
  destructive: { background: 'error', foreground: 'onAccent' },
  text: { background: null, foreground: 'accent' },
} as const satisfies Record<string, { background: ThemeColor | null; foreground: ThemeColor }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  style?: StyleProp<ViewStyle>;
}

export function Button({ label, onPress, variant = 'primary', icon, style }: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      feedback={background ? 'fade' : 'tint'}
      onPress={onPress}
      style={[styles.button, background && [styles.filled, { backgroundColor: colors[background] }], style]}
    >
      {icon && <Icon name={icon} color={foreground} />}
      <AppText variant={background ? 'button' : 'heading'} color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: Sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: Spacing.sm,
    paddingHorizontal: Spacing.md,
    paddingVertical: Spacing.sm,
    borderRadius: Radius.lg,
  },
  filled: { minHeight: 52, paddingHorizontal: Spacing.xl },
  label: { flexShrink: 1, textAlign: 'center' },
});
