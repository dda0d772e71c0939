import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenScope } from '@/components/ScreenScope';

/** The routes that have a `_layout`. Their own screens take the scope instead. */
export const NAVIGATOR_ROUTE_NAMES = ['(tabs)', 'onboarding', 'places', 'settings'];

/** A stack whose screens draw their own headers. */
export function StackLayout({ children }: { children?: ReactNode }) {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <Stack
      screenOptions={{ headerShown: false, animation }}
      screenLayout={({ route, children: screen }) =>
        NAVIGATOR_ROUTE_NAMES.includes(route.name) ? screen : <ScreenScope>{screen}</ScreenScope>
      }
    >
      {children}
    </Stack>
  );
}
