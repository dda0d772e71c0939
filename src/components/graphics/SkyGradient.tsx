import { LinearGradient } from 'expo-linear-gradient';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { getSkyGradientColors } from '@/theme/sky-gradient';

/** Fills its parent with the sky, whose horizon is the parent's bottom edge. */
export function SkyGradient({ sunAltitudeDeg }: { sunAltitudeDeg: number }) {
  const theme = useTheme();
  const colors = useMemo(
    () => getSkyGradientColors(sunAltitudeDeg, theme),
    [sunAltitudeDeg, theme],
  );
  return <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />;
}
