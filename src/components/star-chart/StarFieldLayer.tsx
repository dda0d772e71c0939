import { memo } from 'react';
import { Path } from 'react-native-svg';

import type { StarField } from '@/domain/star-chart/star-field';
import { useTheme } from '@/hooks/useTheme';
import { STAR_GLOW_MAGNITUDE } from '@/theme/star-style';

import { ClippedGroup } from '../graphics/ClippedGroup';
import { StarMark } from '../graphics/StarMark';
import { createFigureLinesPath, createStarPaths, getChartZoom } from './star-paths';

interface StarFieldLayerProps {
  field: StarField;
  /** SVG path data that hides lines and faint stars under labels. */
  clipPath: string;
}

export const StarFieldLayer = memo(function StarFieldLayer({
  field,
  clipPath,
}: StarFieldLayerProps) {
  const { adaptColor, colors } = useTheme();
  const zoom = getChartZoom(field.projection);
  const brightStars = field.stars.filter((star) => star.magnitude < STAR_GLOW_MAGNITUDE);
  const faintStars = field.stars.slice(brightStars.length);

  return (
    <>
      <ClippedGroup path={clipPath}>
        <Path
          d={createFigureLinesPath(field.lines, zoom)}
          stroke={colors.mapLine}
          strokeOpacity={0.55}
          strokeWidth={0.7}
        />
        {createStarPaths(faintStars, zoom).map(({ color, opacity, path }, index) => (
          <Path key={index} d={path} fill={adaptColor(color)} fillOpacity={opacity} />
        ))}
      </ClippedGroup>
      {brightStars.map((star) => (
        <StarMark key={star.hip} x={star.x} y={star.y} star={star} zoom={zoom} />
      ))}
    </>
  );
});
