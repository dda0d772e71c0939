import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** A stack whose screens draw their own headers. */
export function StackLayout({ children }: { children?: ReactNode }) {
  const animation = useReducedMotion() ? 'fade' : 'default';
  return <Stack screenOptions={{ headerShown: false, animation }}>{children}</Stack>;
}
