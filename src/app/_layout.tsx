import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { AppProviders } from '@/components/app-providers';
import { DiagramFontAssets } from '@/constants/diagram-fonts';
import { DurationMs } from '@/constants/theme';
import { InterfaceFontAssets } from '@/constants/typography';
import { OpenModelProvider } from '@/store/open-model-store';
import { useServices } from '@/store/services-store';
import { useTheme } from '@/store/theme-store';

export default function RootLayout(): ReactNode {
  return (
    <AppProviders>
      <OpenModelProvider>
        <RootStack />
      </OpenModelProvider>
    </AppProviders>
  );
}

function RootStack(): ReactNode {
  const { systemUi } = useServices();
  const { colors, isDark } = useTheme();
  const [areFontsLoaded, fontError] = useFonts({
    ...InterfaceFontAssets,
    ...DiagramFontAssets,
    ...Feather.font,
  });
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) systemUi.hideSplash();
  }, [systemUi, isReady]);

  if (!isReady) return null;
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
