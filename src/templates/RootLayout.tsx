import { DarkTheme, LocaleProvider, Stack, ThemeProvider } from 'expo-router';
import { useMemo } from 'react';

import { DeletionFailedNotice } from '@/components/settings/DeletionFailedNotice';
import { UnsavedDataNotice } from '@/components/UnsavedDataNotice';
import { useCurrentDirection } from '@/hooks/useLanguage';
import { useNotificationSync } from '@/hooks/useNotificationSync';
import { useServerSync } from '@/hooks/useServerSync';
import { useSystemLocaleSync } from '@/hooks/useSystemLocaleSync';
import { useCurrentTheme } from '@/hooks/useTheme';
import { usePreferencesStore } from '@/stores/preferences.store';

import { StackLayout } from './StackLayout';

export function RootLayout() {
  const { colors } = useCurrentTheme();
  const direction = useCurrentDirection();
  const isOnboarded = usePreferencesStore((preferences) => preferences.onboarded);
  const navigationTheme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.surface } }),
    [colors],
  );

  useSystemLocaleSync();
  useNotificationSync();
  useServerSync();

  return (
    <LocaleProvider direction={direction}>
      <ThemeProvider value={navigationTheme}>
        <StackLayout>
          <Stack.Protected guard={isOnboarded}>
            <Stack.Screen name="(tabs)" />
            <Stack.Screen name="mansions/[index]" />
            <Stack.Screen name="objects/[id]" />
            <Stack.Screen name="crescent" />
            <Stack.Screen name="favorites" />
            <Stack.Screen name="places" />
            <Stack.Screen name="settings" />
          </Stack.Protected>
          <Stack.Protected guard={!isOnboarded}>
            <Stack.Screen name="onboarding" />
          </Stack.Protected>
        </StackLayout>
        <UnsavedDataNotice />
        <DeletionFailedNotice />
      </ThemeProvider>
    </LocaleProvider>
  );
}
