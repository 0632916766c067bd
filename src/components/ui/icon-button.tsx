import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Radius, Sizes, Spacing, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/store/theme-store';

import { Icon, type IconName } from './icon';
import { IconTile } from './icon-tile';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `tile` draws a small filled square, as in a panel's header. */
  variant?: 'plain' | 'tile';
  color?: ThemeColor;
  size?: number;
  /** Makes the button a toggle. */
  isActive?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  color = 'text',
  size,
  isActive,
  isDisabled,
}: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-selected={isActive}
      disabled={isDisabled}
      feedback={variant === 'tile' || isActive ? 'fade' : 'tint'}
      onPress={onPress}
      style={[styles.button, isActive && { backgroundColor: colors.accentContainer }]}
    >
      {variant === 'tile' ? (
        <IconTile name={icon} />
      ) : (
        <Icon name={icon} size={size} color={isActive ? 'accent' : color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: Sizes.touchTarget,
    height: Sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.lg - Spacing.xxs,
  },
});
