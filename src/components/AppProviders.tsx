import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useCurrentDirection } from '@/hooks/useLanguage';
import { ServicesContext } from '@/hooks/useServices';
import { useCurrentTheme } from '@/hooks/useTheme';
import type { Services } from '@/services/services';

export function AppProviders({ services, children }: { services: Services; children: ReactNode }) {
  const { isRedMode } = useCurrentTheme();
  // The native direction changes only on reload, and Expo Go resets it; this one follows at once.
  const direction = useCurrentDirection();

  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={{ flex: 1, direction }}>
        {children}
        {/* A phone cannot draw its status bar in red. */}
        <StatusBar style="light" hidden={isRedMode} />
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
