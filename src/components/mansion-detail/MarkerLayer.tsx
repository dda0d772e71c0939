import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import type { Mansion } from '@/domain/mansions/load-mansions';
import type { MansionChartLayout } from '@/domain/star-chart/mansion-chart';
import { isCompactAsterism } from '@/domain/star-chart/mansion-chart';
import { useTheme } from '@/hooks/useTheme';

import { Glow } from '../graphics/Glow';
import { FigureStars } from '../star-chart/FigureStars';
import { createFigureLinesPath, getChartZoom } from '../star-chart/star-paths';

const CLUSTER_GLOW_SCALE = 1.5;

interface MarkerLayerProps {
  mansion: Mansion;
  layout: MansionChartLayout;
}

/** What marks the mansion in the sky. Lines to related stars are dotted. */
export const MarkerLayer = memo(function MarkerLayer({ mansion, layout }: MarkerLayerProps) {
  const { colors } = useTheme();
  const { field, figure, contextFigure, ring } = layout;
  const zoom = getChartZoom(field.projection);

  return (
    <>
      <Path
        d={createFigureLinesPath(contextFigure.lines, zoom)}
        stroke={colors.heritage}
        strokeWidth={1.2}
        strokeLinecap="round"
        strokeDasharray="0.5 3"
      />
      {ring && mansion.clusterId && (
        <Glow
          {...ring}
          radius={ring.radius * CLUSTER_GLOW_SCALE}
          color={colors.mapStarLabel}
          opacity={0.45}
        />
      )}
      {!isCompactAsterism(mansion) && <FigureStars stars={figure.stars} zoom={zoom} />}
      {ring && (
        <Circle
          cx={ring.x}
          cy={ring.y}
          r={ring.radius}
          fill="none"
          stroke={colors.heritageBright}
          strokeDasharray={mansion.markerType === 'emptyField' ? '4 4' : undefined}
        />
      )}
    </>
  );
});
