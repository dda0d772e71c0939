import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import type { InitializationResult } from '@/actions/initialize-app';
import { discardUnreadableData, initializeApp } from '@/actions/initialize-app';
import type { Services } from '@/services/services';
import { FONT_ASSETS } from '@/theme/fonts';

interface Startup {
  status: 'loading' | InitializationResult;
  retryRead: () => void;
  discardData: () => void;
}

void SplashScreen.preventAutoHideAsync();

/** Loads the fonts and the stores behind the splash screen. */
export function useStartup(services: Services): Startup {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...MaterialCommunityIcons.font });
  const [result, setResult] = useState<InitializationResult | null>(null);
  const status = result && (areFontsLoaded || fontError) ? result : 'loading';

  useEffect(() => {
    void initializeApp(services).then(setResult);
  }, [services]);

  useEffect(() => {
    if (status !== 'loading') SplashScreen.hide();
  }, [status]);

  return {
    status,
    retryRead: () => void initializeApp(services).then(setResult),
    discardData: () => void discardUnreadableData(services).then(setResult),
  };
}
