import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Sizes, type ThemeColor } from '@/constants/theme';
import { useTheme } from '@/store/theme-store';

import { Icon, type IconName } from './icon';

interface IconTileProps {
  name: IconName;
  size?: number;
  color?: ThemeColor;
  background?: ThemeColor;
}

/** An icon on a rounded square, at the start of a row or header. */
export function IconTile({
  name,
  size = Sizes.tile,
  color = 'textMuted',
  background = 'controlFill',
}: IconTileProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: getTileRadius(size), backgroundColor: colors[background] },
      ]}
    >
      <Icon name={name} size={size / 2} color={color} />
    </View>
  );
}

export function getTileRadius(size: number): number {
  return size > Sizes.tile ? Radius.md : Radius.sm;
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
