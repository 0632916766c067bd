import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';
import { IconTile } from '@/components/ui/icon-tile';
import { ListRow } from '@/components/ui/list-row';
import { MAX_TOOLBAR_FONT_SCALE, DurationMs, Shadows, Sizes, Spacing } from '@/constants/theme';
import { useTheme } from '@/store/theme-store';

const TRACK = { width: 50, height: 30, inset: 3 };
const THUMB_SIZE = TRACK.height - 2 * TRACK.inset;

interface RowProps {
  icon: IconName;
  title: string;
  hasDivider?: boolean;
}

export function LinkRow({
  icon,
  title,
  hasDivider,
  value,
  href,
}: RowProps & { value?: string; href: Href }): ReactNode {
  return (
    <ListRow
      aria-label={value === undefined ? title : `${title}, ${value}`}
      title={title}
      leading={<IconTile name={icon} />}
      trailing={
        <>
          {value !== undefined && (
            <AppText color="textMuted" maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE} style={styles.value}>
              {value}
            </AppText>
          )}
          <Icon name="chevron-right" size={Sizes.smallIcon} color="textMuted" />
        </>
      }
      hasDivider={hasDivider}
      onPress={() => router.navigate(href)}
      style={styles.row}
    />
  );
}

interface SwitchRowProps extends RowProps {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ icon, title, hasDivider, isOn, onChange }: SwitchRowProps): ReactNode {
  const { colors, isDark } = useTheme();
  const offThumbColor = isDark ? colors.textMuted : colors.surface;
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? TRACK.width - TRACK.height : 0, { duration: DurationMs.fade }) },
    ],
  }));
  return (
    <ListRow
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      title={title}
      leading={<IconTile name={icon} />}
      trailing={
        <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.border }]}>
          <Animated.View
            style={[styles.thumb, { backgroundColor: isOn ? colors.onAccent : offThumbColor }, thumbStyle]}
          />
        </View>
      }
      hasDivider={hasDivider}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { minHeight: Sizes.toolbar + Spacing.xs },
  value: { maxWidth: '40%', textAlign: 'right' },
  track: { width: TRACK.width, height: TRACK.height, padding: TRACK.inset, borderRadius: TRACK.height / 2 },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2, boxShadow: Shadows.control },
});
