import { memo } from 'react';
import { G, Path } from 'react-native-svg';

import type { StarField } from '@/domain/star-chart/star-field';
import { useTheme } from '@/hooks/useTheme';
import { STAR_GLOW_MAGNITUDE } from '@/theme/star-style';

import { StarMark } from '../graphics/StarMark';
import { createFigureLinesPath, createStarPaths, getChartZoom } from './star-paths';

interface StarFieldLayerProps {
  field: StarField;
  /** The clip path that hides lines and faint stars under labels. */
  clipId: string;
}

export const StarFieldLayer = memo(function StarFieldLayer({ field, clipId }: StarFieldLayerProps) {
  const { adaptColor, colors } = useTheme();
  const zoom = getChartZoom(field.projection);
  const brightStars = field.stars.filter((star) => star.magnitude < STAR_GLOW_MAGNITUDE);
  const faintStars = field.stars.slice(brightStars.length);

  return (
    <>
      <G clipPath={`url(#${clipId})`}>
        <Path
          d={createFigureLinesPath(field.lines, zoom)}
          stroke={colors.mapLine}
          strokeOpacity={0.55}
          strokeWidth={0.7}
        />
        {createStarPaths(faintStars, zoom).map(({ color, opacity, path }, index) => (
          <Path key={index} d={path} fill={adaptColor(color)} fillOpacity={opacity} />
        ))}
      </G>
      {brightStars.map((star) => (
        <StarMark key={star.hip} x={star.x} y={star.y} star={star} zoom={zoom} />
      ))}
    </>
  );
});
