import Feather from '@expo/vector-icons/Feather';
import type { ReactNode } from 'react';

import { Sizes, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/store/theme-store';

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ThemeColor;
}

/** A decorative icon. The control around it carries the accessibility label. */
export function Icon({ name, size = Sizes.icon, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Feather aria-hidden name={name} size={size} color={colors[color]} />;
}
