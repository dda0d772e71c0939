import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Drawing } from '@/components/graphics/Drawing';
import { Glow } from '@/components/graphics/Glow';
import { SkyGradient } from '@/components/graphics/SkyGradient';
import type { Observer } from '@/domain/astronomy/observer';
import { useTheme } from '@/hooks/useTheme';
import { SUN_COLORS } from '@/theme/body-style';
import { getStarColor, getStarRadius } from '@/theme/star-style';

import { describeThumbnailSky } from './thumbnail-sky';

const SIZE = 52;
const SUN_X = 30;
const STAR_SCALE = 0.42;

interface SkyThumbnailProps extends Observer {
  instantMs: number;
}

export const SkyThumbnail = memo(function SkyThumbnail({
  instantMs,
  ...observer
}: SkyThumbnailProps) {
  const { adaptColor, isRedMode } = useTheme();
  const { sunAltitudeDeg, sunY, stars } = describeThumbnailSky(instantMs, observer);

  return (
    <View className="overflow-hidden rounded-control">
      <Drawing width={SIZE} height={SIZE} label={null}>
        <SkyGradient sunAltitudeDeg={sunAltitudeDeg} />
        <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill}>
          {stars.map(({ star, x, y }) => (
            <Circle
              key={star.hip}
              cx={x * SIZE}
              cy={y * SIZE}
              r={getStarRadius(star.magnitude) * STAR_SCALE}
              fill={adaptColor(getStarColor(star.colorIndex))}
            />
          ))}
          <Glow
            x={SUN_X}
            y={sunY * SIZE}
            radius={17}
            color={adaptColor(SUN_COLORS.glow)}
            opacity={0.85}
          />
          <Circle cx={SUN_X} cy={sunY * SIZE} r={3.6} fill={adaptColor('#FFFFFF')} />
        </Svg>
      </Drawing>
      {/* Red mode's sky is as black as the screen around it. */}
      {isRedMode && <View className="absolute inset-0 rounded-control border border-border" />}
    </View>
  );
});
