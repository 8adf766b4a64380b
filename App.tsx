import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { FONT_FAMILIES } from '@/constants/Typography';
import { AppProviders } from '@/src/context/AppProviders';
import type { Services } from '@/src/context/services';

const FONT_ASSETS = {
  ...Feather.font,
  [FONT_FAMILIES.regular]: require('./assets/fonts/OpenSauceOne-Regular.ttf'),
  [FONT_FAMILIES.medium]: require('./assets/fonts/OpenSauceOne-Medium.ttf'),
  [FONT_FAMILIES.bold]: require('./assets/fonts/OpenSauceOne-Bold.ttf'),
  [FONT_FAMILIES.mono]: require('./assets/fonts/SpaceMono-Regular.ttf'),
  [FONT_FAMILIES.monoBold]: require('./assets/fonts/SpaceMono-Bold.ttf'),
};

const routes = require.context('./app');

void SplashScreen.preventAutoHideAsync();

export function App({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a load error, text falls back to the system font.
  const isReady = areFontsLoaded || fontError !== null;

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  return (
    <AppProviders services={services}>{isReady && <ExpoRoot context={routes} />}</AppProviders>
  );
}
