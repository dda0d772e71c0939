import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { getSkyGradientColors } from '@/theme/sky-gradient';

/** Continues the top of the sky behind the status bar, and keeps scrolled content out of it. */
export function StatusBarBackdrop({ sunAltitudeDeg }: { sunAltitudeDeg: number }) {
  const [backgroundColor] = getSkyGradientColors(sunAltitudeDeg, useTheme());
  const insets = useSafeAreaInsets();
  return <View style={{ height: insets.top, backgroundColor }} />;
}
