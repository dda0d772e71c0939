import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { StarFigure } from '@/domain/star-chart/star-field';
import { useTheme } from '@/hooks/useTheme';
import { getStarColor, getStarRadius } from '@/theme/star-style';

import { Glow } from '../graphics/Glow';
import { createFigureLinesPath } from './star-paths';

const EXTRA_RADIUS = 0.8;
const GLOW_SCALE = 3.6;
const MAX_GLOW_COUNT = 8;

interface FigureLayerProps {
  figure: StarFigure;
  zoom: number;
}

/** The stars that a chart is about: enlarged, glowing and joined in brass. */
export const FigureLayer = memo(function FigureLayer({ figure, zoom }: FigureLayerProps) {
  const { adaptColor, colors } = useTheme();
  const symbols = figure.stars.map((star) => ({
    ...star,
    radius: getStarRadius(star.magnitude, zoom) + EXTRA_RADIUS,
    color: adaptColor(getStarColor(star.colorIndex)),
  }));

  return (
    <>
      <Path
        d={createFigureLinesPath(figure.lines, zoom)}
        stroke={colors.heritage}
        strokeWidth={1.2}
        strokeLinecap="round"
      />
      {symbols.slice(0, MAX_GLOW_COUNT).map(({ hip, x, y, radius, color }) => (
        <Glow key={hip} x={x} y={y} radius={radius * GLOW_SCALE} color={color} opacity={0.5} />
      ))}
      {symbols.map(({ hip, x, y, radius, color }) => (
        <Circle key={hip} cx={x} cy={y} r={radius} fill={color} />
      ))}
    </>
  );
});
