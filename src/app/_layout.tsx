import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { AppProviders } from '@/components/app-providers';
import { OpenStatusLayer } from '@/components/open/open-status-layer';
import { DiagramFontAssets } from '@/constants/diagram-fonts';
import { DurationMs } from '@/constants/theme';
import { InterfaceFontAssets } from '@/constants/typography';
import { OpenModelProvider } from '@/store/open-model-store';
import { RecentModelsProvider } from '@/store/recent-models-store';
import { useServices } from '@/store/services-store';
import { useTheme } from '@/store/theme-store';

export default function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    ...InterfaceFontAssets,
    ...DiagramFontAssets,
    ...Feather.font,
  });
  return (
    <AppProviders>
      <RecentModelsProvider>
        {(areFontsLoaded || fontError !== null) && (
          <OpenModelProvider>
            <OpenStatusLayer>
              <RootStack />
            </OpenStatusLayer>
          </OpenModelProvider>
        )}
      </RecentModelsProvider>
    </AppProviders>
  );
}

/** Mounts when the settings, the fonts and Recent have loaded, and then ends the splash. */
function RootStack(): ReactNode {
  const { systemUi } = useServices();
  const { colors, isDark } = useTheme();
  useEffect(() => void systemUi.hideSplash(), [systemUi]);

  return (
    <>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}>
        <Stack.Screen name="index" />
        {/* The swipe-back gesture would compete with panning the canvas. */}
        <Stack.Screen
          name="workspace"
          options={{ animation: 'fade', animationDuration: DurationMs.fade, gestureEnabled: false }}
        />
      </Stack>
    </>
  );
}
