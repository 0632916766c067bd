import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Radius, Sizes, Spacing } from '@/constants/theme';
import { useTheme } from '@/store/theme-store';

import { AppText } from './app-text';
import { Touchable, type TouchableProps } from './touchable';

interface ListRowProps extends Omit<TouchableProps, 'onPress' | 'children' | 'feedback'> {
  /** A string, or nested text such as a highlighted match. */
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A second control beside the row, which a screen reader reaches separately. */
  accessory?: ReactNode;
  /** The row is plain text without it. */
  onPress?: () => void;
  /** Tints the row. Show a check mark or similar too, so that color is not the only cue. */
  isCurrent?: boolean;
  hasDivider?: boolean;
  maxTitleLines?: number;
  maxSubtitleLines?: number;
}

/** A row with 16 px of horizontal padding, so a list needs none of its own. */
export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  accessory,
  onPress,
  isCurrent = false,
  hasDivider = true,
  maxTitleLines = 3,
  maxSubtitleLines = 2,
  style,
  ...touchableProps
}: ListRowProps): ReactNode {
  const { colors } = useTheme();
  const rowStyle = [styles.row, isCurrent && { backgroundColor: colors.accentContainer }, style];
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="label" numberOfLines={maxTitleLines}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="textMuted" numberOfLines={maxSubtitleLines}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
    </>
  );

  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable
          {...touchableProps}
          feedback={isCurrent ? 'fade' : 'tint'}
          onPress={onPress}
          style={rowStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={rowStyle}>
          {content}
        </View>
      )}
      {accessory}
      {hasDivider && !isCurrent && <View style={[styles.divider, { backgroundColor: colors.border }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: Spacing.sm },
  row: {
    flex: 1,
    minHeight: Sizes.toolbar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: Spacing.md,
    padding: Spacing.sm,
    borderRadius: Radius.md,
  },
  texts: { flex: 1 },
  divider: { position: 'absolute', left: Spacing.lg, right: Spacing.lg, bottom: 0, height: 1 },
});
