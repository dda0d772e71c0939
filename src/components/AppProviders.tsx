import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ServicesContext } from '@/hooks/useServices';
import { useTheme } from '@/hooks/useTheme';
import type { Services } from '@/services/services';

import { ThemeScope } from './ThemeScope';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const { isRedMode } = useTheme();

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <ThemeScope>{children}</ThemeScope>
        {/* A phone cannot draw its status bar in red. */}
        <StatusBar style="light" hidden={isRedMode} />
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
