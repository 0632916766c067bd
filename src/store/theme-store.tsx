import { type ReactNode, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { type ThemeColors, Themes } from '@/constants/theme';

import { createRequiredContext } from './create-required-context';
import { useServices } from './services-store';
import { useSettings } from './settings-store';

interface Theme {
  readonly colors: ThemeColors;
  readonly isDark: boolean;
}

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeProvider');

export { useTheme };

export function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const { systemUi } = useServices();
  const themeSetting = useSettings().settings.theme;
  const deviceThemeName = useColorScheme() === 'dark' ? 'dark' : 'terracotta';
  const themeName = themeSetting === 'system' ? deviceThemeName : themeSetting;
  const colors = Themes[themeName];
  const isDark = themeName === 'dark';

  useLayoutEffect(() => {
    const scheme = isDark ? 'dark' : 'light';
    systemUi.applyTheme({
      forcedScheme: themeSetting === 'system' ? null : scheme,
      isDark,
      backgroundColor: colors.background,
    });
  }, [systemUi, themeSetting, isDark, colors]);

  return <ThemeContext value={{ colors, isDark }}>{children}</ThemeContext>;
}
