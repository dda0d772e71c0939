import { memo } from 'react';
import { Circle } from 'react-native-svg';

import type { ChartStar } from '@/domain/star-chart/star-field';
import { useTheme } from '@/hooks/useTheme';
import { getStarColor, getStarRadius } from '@/theme/star-style';

import { Glow } from '../graphics/Glow';

const EXTRA_RADIUS = 0.8;
const GLOW_SCALE = 3.6;
const MAX_GLOW_COUNT = 8;

interface FigureStarsProps {
  /** Brightest first. */
  stars: readonly ChartStar[];
  zoom: number;
}

/** The stars of a chart's subject, enlarged and glowing. */
export const FigureStars = memo(function FigureStars({ stars, zoom }: FigureStarsProps) {
  const { adaptColor } = useTheme();
  const symbols = stars.map((star) => ({
    ...star,
    radius: getStarRadius(star.magnitude, zoom) + EXTRA_RADIUS,
    color: adaptColor(getStarColor(star.colorIndex)),
  }));

  return (
    <>
      {symbols.slice(0, MAX_GLOW_COUNT).map(({ hip, x, y, radius, color }) => (
        <Glow key={hip} x={x} y={y} radius={radius * GLOW_SCALE} color={color} opacity={0.5} />
      ))}
      {symbols.map(({ hip, x, y, radius, color }) => (
        <Circle key={hip} cx={x} cy={y} r={radius} fill={color} />
      ))}
    </>
  );
});
