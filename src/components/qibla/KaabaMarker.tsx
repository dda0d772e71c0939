import { Circle, G, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import { KAABA_PATHS } from '../graphics/kaaba-paths';

/** The Kaaba on a brass disc, `size` points wide. */
export function KaabaMarker({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-19 -19 38 38">
      <Circle r={18} fill={colors.canvas} stroke={colors.heritage} strokeWidth={0.8} />
      <Circle r={15.6} fill={colors.heritage} />
      <G transform="scale(1.636)">
        <Path d={KAABA_PATHS.body} fill={colors.canvas} />
        <Path d={KAABA_PATHS.litFace} fill={colors.heritage} fillOpacity={0.2} />
        <Path d={KAABA_PATHS.belt} fill="none" stroke={colors.heritageBright} strokeWidth={1.1} />
        <Path d={KAABA_PATHS.door} fill={colors.heritage} />
      </G>
    </Svg>
  );
}
