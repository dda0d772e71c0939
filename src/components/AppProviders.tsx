import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useDirection } from '@/hooks/useLanguage';
import { ServicesContext } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Services } from '@/services/services';

import { ThemeScope } from './ThemeScope';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const { isRedMode } = useTheme();
  // The native direction changes only on reload, and Expo Go resets it; this one follows at once.
  const direction = useDirection();

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1, direction }}>
        <ThemeScope>{children}</ThemeScope>
        {/* A phone cannot draw its status bar in red. */}
        <StatusBar style="light" hidden={isRedMode} />
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
