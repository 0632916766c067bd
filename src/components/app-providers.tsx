import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { KeyboardProvider } from '@/store/keyboard-store';
import { LanguageProvider } from '@/store/language-store';
import { SettingsProvider } from '@/store/settings-store';
import { ShortcutProvider } from '@/store/shortcut-store';
import { ThemeProvider } from '@/store/theme-store';

/** The contexts that every interface primitive needs. */
export function AppProviders({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView>
      <SettingsProvider>
        <ThemeProvider>
          <LanguageProvider>
            <KeyboardProvider>
              <ShortcutProvider>{children}</ShortcutProvider>
            </KeyboardProvider>
          </LanguageProvider>
        </ThemeProvider>
      </SettingsProvider>
    </GestureHandlerRootView>
  );
}
