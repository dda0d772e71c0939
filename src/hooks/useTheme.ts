import { createContext, use } from 'react';

import { usePreferencesStore } from '@/stores/preferences.store';
import type { Theme } from '@/theme/theme';
import { NORMAL_THEME, RED_THEME } from '@/theme/theme';

export const ThemeContext = createContext<Theme | null>(null);

/** Subscribes to the preference. Only components outside an `AppearanceScope` need it. */
export function useCurrentTheme(): Theme {
  return usePreferencesStore((preferences) => preferences.redMode) ? RED_THEME : NORMAL_THEME;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme must be called inside AppearanceScope');
  return theme;
}
