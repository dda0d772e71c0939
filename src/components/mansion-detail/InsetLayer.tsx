import { Circle, G, Path } from 'react-native-svg';

import type { MansionInset } from '@/domain/star-chart/mansion-inset';
import type { Disc } from '@/domain/star-chart/shapes';
import { trimSegment } from '@/domain/star-chart/shapes';
import { useTheme } from '@/hooks/useTheme';

import { Glow } from '../graphics/Glow';
import { createLinePath, createRadialLinesPath } from '../graphics/svg-path';
import { FigureLines } from '../star-chart/FigureLines';
import { FigureStars } from '../star-chart/FigureStars';

const STAR_ZOOM = 10;
const TICK_ANGLES_DEG = Array.from({ length: 60 }, (_, index) => 6 * index);
const MAJOR_TICK_ANGLES_DEG = TICK_ANGLES_DEG.filter((angleDeg) => angleDeg % 30 === 0);

/** The magnified view of the stars inside `ring`, joined to it by a line. */
export function InsetLayer({ inset, ring }: { inset: MansionInset; ring: Disc }) {
  const { colors } = useTheme();
  const { x, y, radius } = inset;
  const leaderLine = trimSegment({ start: ring, end: inset }, ring.radius, radius);
  const ticksPath =
    createRadialLinesPath(TICK_ANGLES_DEG, radius - 2.5, radius) +
    createRadialLinesPath(MAJOR_TICK_ANGLES_DEG, radius - 5, radius);

  return (
    <>
      {leaderLine && (
        <Path
          d={createLinePath(leaderLine.start, leaderLine.end)}
          stroke={colors.heritage}
          strokeWidth={0.8}
        />
      )}
      <G transform={`translate(${x} ${y})`}>
        <Circle r={radius} fill={colors.mapZenith} stroke={colors.heritage} strokeWidth={1.2} />
        <Glow x={0} y={0} radius={radius} color={colors.mapHighlight} opacity={0.7} />
        <Path d={ticksPath} stroke={colors.heritage} strokeWidth={0.5} />
      </G>
      <FigureLines lines={inset.figure.lines} zoom={STAR_ZOOM} />
      <FigureStars stars={inset.figure.stars} zoom={STAR_ZOOM} />
    </>
  );
}
