import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { THEME_COLORS } from '@/constants/Colors';
import { ToastHost } from '@/src/components/ui/ToastHost';
import { useTheme } from '@/src/context/theme';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.background },
  },
  dark: {
    ...DarkTheme,
    colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.background },
  },
};

// From iOS 26, a swipe anywhere goes back by default, as would a drag on a 3D view or a scrubber.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };
const SHEET_OPTIONS = { presentation: 'transparentModal', animation: 'none' } as const;

export function RootStack() {
  const { scheme, colors } = useTheme();

  // The native root view shows during a rotation and behind screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    // The router's own provider reports zero insets in a browser, where the layout is tested.
    <SafeAreaProvider>
      <ThemeProvider value={NAVIGATION_THEMES[scheme]}>
        <StatusBar style="auto" />
        <Stack screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="xyz" options={SHEET_OPTIONS} />
          <Stack.Screen name="library" options={SHEET_OPTIONS} />
        </Stack>
        <ToastHost />
      </ThemeProvider>
    </SafeAreaProvider>
  );
}
