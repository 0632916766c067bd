import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Radius, Sizes, Spacing, Themes } from '@/constants/theme';
import { type Settings, THEME_SETTINGS } from '@/lib/settings';
import { useTranslator } from '@/store/language-store';
import { useTheme } from '@/store/theme-store';

type ThemeSetting = Settings['theme'];

const SWATCH_COLORS: Record<ThemeSetting, { fill: string; mark: string }> = {
  terracotta: { fill: Themes.terracotta.controlFill, mark: Themes.terracotta.accent },
  light: { fill: Themes.light.surface, mark: Themes.light.border },
  dark: { fill: Themes.dark.background, mark: Themes.dark.surfaceRaised },
  system: { fill: Themes.terracotta.background, mark: Themes.dark.textMuted },
};

/** Below this window width, divided by the font scale, the labels of four swatches do not fit one row. */
const MIN_WIDTH_FOR_ONE_ROW = 320;

export function ThemePicker({
  value,
  onChange,
}: {
  value: ThemeSetting;
  onChange: (theme: ThemeSetting) => void;
}): ReactNode {
  const { t } = useTranslator();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoRows = width / fontScale < MIN_WIDTH_FOR_ONE_ROW;

  return (
    <View role="radiogroup" aria-label={t('settings.theme')} style={styles.group}>
      {THEME_SETTINGS.map((theme) => (
        <Touchable
          key={theme}
          role="radio"
          aria-label={t(`settings.themes.${theme}`)}
          aria-checked={theme === value}
          feedback="fade"
          onPress={() => onChange(theme)}
          style={[styles.option, hasTwoRows && styles.halfRow]}
        >
          <Swatch theme={theme} isSelected={theme === value} />
          <AppText variant={theme === value ? 'captionStrong' : 'caption'} style={styles.label}>
            {t(`settings.themes.${theme}`)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

function Swatch({ theme, isSelected }: { theme: ThemeSetting; isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const { fill, mark } = SWATCH_COLORS[theme];
  const outline = isSelected
    ? { borderWidth: 2, borderColor: colors.accent }
    : { borderWidth: 1, borderColor: colors.border };
  return (
    <View style={[styles.swatch, { backgroundColor: fill }]}>
      {theme === 'system' && (
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 10 10"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Polygon points="7,0 10,0 10,10 3,10" fill={Themes.dark.background} />
        </Svg>
      )}
      <View style={[styles.overlay, outline]}>
        <View style={[styles.mark, { backgroundColor: isSelected ? colors.accent : mark }]}>
          {isSelected && <Icon name="check" size={Sizes.smallIcon} color="onAccent" />}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: Spacing.sm },
  option: { flexGrow: 1, flexBasis: '20%', gap: 6, borderRadius: Radius.lg },
  halfRow: { flexBasis: '40%' },
  label: { textAlign: 'center' },
  swatch: { height: 62, overflow: 'hidden', borderRadius: Radius.lg },
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: Radius.lg,
  },
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center', borderRadius: Radius.sm },
});
