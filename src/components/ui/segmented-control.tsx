import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_TOOLBAR_FONT_SCALE, Radius, Shadows, Sizes, Spacing } from '@/constants/theme';
import { useTheme } from '@/store/theme-store';

import { AppText } from './app-text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** `tab` switches the content below, and `radio` chooses a value. */
  role: 'tab' | 'radio';
  label: string;
  segments: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  role,
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.controlFill }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.label}
            role={role}
            aria-label={segment.label}
            {...(role === 'tab' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected })}
            feedback="fade"
            onPress={() => onChange(segment.value)}
            style={styles.segment}
          >
            <View
              style={[
                styles.thumb,
                isSelected && { backgroundColor: colors.surfaceRaised, boxShadow: Shadows.control },
              ]}
            >
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textMuted'}
                maxFontSizeMultiplier={MAX_TOOLBAR_FONT_SCALE}
                style={styles.label}
              >
                {segment.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: Radius.lg - Spacing.xxs },
  segment: { flex: 1, minHeight: Sizes.touchTarget, padding: 3, borderRadius: Radius.lg - Spacing.xxs },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: Spacing.xs,
    borderRadius: Radius.md - 1,
  },
  label: { textAlign: 'center' },
});
