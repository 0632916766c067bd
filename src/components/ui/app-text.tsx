import type { ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';

import type { ThemeColor } from '@/constants/theme';
import { type TextVariant, TextVariants } from '@/constants/typography';
import { useTheme } from '@/store/theme-store';

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ThemeColor;
}

export function AppText({ variant = 'body', color = 'text', style, ...textProps }: AppTextProps): ReactNode {
  const { colors } = useTheme();
  return <Text {...textProps} style={[TextVariants[variant], { color: colors[color] }, style]} />;
}
