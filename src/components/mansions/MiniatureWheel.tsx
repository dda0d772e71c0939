import { memo } from 'react';
import { Circle, Path } from 'react-native-svg';

import { MANSION_WIDTH_DEG } from '@/domain/mansions/sectors';
import { useTheme } from '@/hooks/useTheme';

import { CenteredSvg } from '../graphics/CenteredSvg';
import { Drawing } from '../graphics/Drawing';
import { MoonMark } from '../graphics/MoonMark';
import { createRadialLinesPath, createRingSectorPath } from '../graphics/svg-path';
import { SECTOR_BOUNDARY_ANGLES_DEG } from './wheel-geometry';

const SIZE = 44;
const RIM_RADIUS = 21.4;
const HUB_RADIUS = 16.5;
const MOON_RADIUS = 11;

export const MiniatureWheel = memo(function MiniatureWheel(phase: {
  illuminatedFraction: number;
  isWaxing: boolean;
}) {
  const { colors } = useTheme();

  return (
    <Drawing width={SIZE} height={SIZE} label={null}>
      <CenteredSvg size={SIZE} radius={SIZE / 2}>
        <Circle r={RIM_RADIUS} fill={colors.mapZenith} stroke={colors.heritage} strokeWidth={0.9} />
        <Circle r={HUB_RADIUS} fill="none" stroke={colors.heritageLine} strokeWidth={0.7} />
        <Path
          d={createRadialLinesPath(SECTOR_BOUNDARY_ANGLES_DEG, HUB_RADIUS, RIM_RADIUS)}
          stroke={colors.heritageLine}
          strokeWidth={0.7}
        />
        <Path
          d={createRingSectorPath(MANSION_WIDTH_DEG, HUB_RADIUS, RIM_RADIUS)}
          fill={colors.heritageBright}
        />
        <MoonMark x={0} y={0} radius={MOON_RADIUS} phase={phase} />
      </CenteredSvg>
    </Drawing>
  );
});
