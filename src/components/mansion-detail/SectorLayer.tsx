import { memo } from 'react';
import { Path } from 'react-native-svg';

import type { MansionChartLayout } from '@/domain/star-chart/mansion-chart';
import { useTheme } from '@/hooks/useTheme';

import { createLinePath, createPolylinePath } from '../graphics/svg-path';

const MAJOR_TICK_STEP_DEG = 5;
const TICK_LENGTHS = { major: 7, minor: 3.5 };

/** The mansion's lit sector, and the ecliptic as a scale of degrees. */
export const SectorLayer = memo(function SectorLayer({ layout }: { layout: MansionChartLayout }) {
  const { colors, isRedMode } = useTheme();
  const { startEdge, endEdge } = layout.sector;
  const { y, ticks } = layout.ecliptic;
  const ticksPath = ticks
    .map(({ x, longitudeDeg }) => {
      const length = TICK_LENGTHS[longitudeDeg % MAJOR_TICK_STEP_DEG === 0 ? 'major' : 'minor'];
      return createLinePath({ x, y }, { x, y: y - length });
    })
    .join('');

  return (
    <>
      <Path
        d={`${createPolylinePath([...startEdge, ...[...endEdge].reverse()])}Z`}
        fill={colors.mapHighlight}
        fillOpacity={isRedMode ? 1 : 0.34}
      />
      <Path
        d={createPolylinePath(startEdge) + createPolylinePath(endEdge)}
        fill="none"
        stroke={colors.heritage}
        strokeOpacity={0.7}
        strokeWidth={0.7}
      />
      <Path
        d={createLinePath({ x: 0, y }, { x: layout.field.frame.width, y }) + ticksPath}
        stroke={colors.heritage}
        strokeOpacity={0.85}
        strokeWidth={0.8}
      />
    </>
  );
});
