import { Circle, G, Path, Svg } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

/** The Kaaba on a brass disc, `size` points wide. */
export function KaabaMarker({ size }: { size: number }) {
  const { colors } = useTheme();
  return (
    <Svg width={size} height={size} viewBox="-19 -19 38 38">
      <Circle r={18} fill={colors.canvas} stroke={colors.heritage} strokeWidth={0.8} />
      <Circle r={15.6} fill={colors.heritage} />
      <G transform="scale(1.636)">
        <Path d="M0,-5.6L5.3,-4.2V4.2L0,5.6L-5.3,4.2V-4.2Z" fill={colors.canvas} />
        <Path d="M0,-5.6L5.3,-4.2V4.2L0,5.6Z" fill={colors.heritage} fillOpacity={0.2} />
        <Path
          d="M-5.4,-1.9L0,-2.8L5.4,-1.9"
          fill="none"
          stroke={colors.heritageBright}
          strokeWidth={1.1}
        />
        <Path d="M1.9,0.3H3.6V3.4L1.9,3.8Z" fill={colors.heritage} />
      </G>
    </Svg>
  );
}
