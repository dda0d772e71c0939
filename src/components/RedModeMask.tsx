import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useTheme } from '@/hooks/useTheme';
import { usePreferencesStore } from '@/stores/preferences.store';
import { RED_THEME } from '@/theme/theme';

/** The sky map's picture follows the theme a few frames after the screen has rendered. */
const UNMASK_DELAY_MS = 150;

/** Hides a screen that red mode has not reached yet, so that its return shows no other colour. */
export function RedModeMask() {
  // zustand's own hook, which stays subscribed while the screen is inactive.
  const isRedMode = useStore(usePreferencesStore, (preferences) => preferences.redMode);
  const screenTheme = useTheme();
  const isThemeStale = isRedMode && !screenTheme.isRedMode;
  const [isMasked, setIsMasked] = useState(false);
  if (isThemeStale && !isMasked) setIsMasked(true);

  useEffect(() => {
    if (isThemeStale || !isMasked) return;
    const timer = setTimeout(() => setIsMasked(false), UNMASK_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isMasked, isThemeStale]);

  if (!isMasked) return null;
  return (
    <View
      testID="red-mode-mask"
      className="absolute inset-0 pointer-events-none"
      style={{ backgroundColor: RED_THEME.colors.canvas }}
    />
  );
}
