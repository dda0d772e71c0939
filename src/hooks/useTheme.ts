import { usePreferencesStore } from '@/stores/preferences.store';
import type { Theme } from '@/theme/theme';
import { NORMAL_THEME, RED_THEME } from '@/theme/theme';

export function useTheme(): Theme {
  return usePreferencesStore((preferences) => preferences.redMode) ? RED_THEME : NORMAL_THEME;
}
