import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/theme/color-math';

const HEIGHT_BELOW_STATUS_BAR = 56;

/** Darkens a zoomed sky behind the status bar and the header. */
export function HeaderScrim() {
  const { colors } = useTheme();
  const height = useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR;

  return (
    <View className="absolute inset-x-0 top-0 pointer-events-none">
      <LinearGradient
        colors={[colors.scrim, applyOpacity(colors.canvas, 0.55), applyOpacity(colors.canvas, 0)]}
        locations={[0, 0.6, 1]}
        style={{ height }}
      />
    </View>
  );
}
