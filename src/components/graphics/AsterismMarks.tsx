import { Circle, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';

import type { AsterismField } from './asterism';
import type { AsterismLayout, StarSymbol } from './asterism-layout';
import { Glow } from './Glow';
import { createCirclePath, createLinePath, createPolylinePath, getPolarPoint } from './svg-path';

const SPARKLE_VERTEX_COUNT = 8;
const SPARKLE_INNER_RATIO = 0.3;
const GLOW_SCALE = 1.8;

function createStarPath(star: StarSymbol): string {
  if (star.emphasis !== 'prominent') return createCirclePath(star, star.radius);
  const vertices = Array.from({ length: SPARKLE_VERTEX_COUNT }, (_, index) => {
    const radius = index % 2 === 0 ? star.radius : star.radius * SPARKLE_INNER_RATIO;
    const offset = getPolarPoint(radius, (360 * index) / SPARKLE_VERTEX_COUNT);
    return { x: star.x + offset.x, y: star.y + offset.y };
  });
  return `${createPolylinePath(vertices)}Z`;
}

function FieldMark({
  field: { type, x, y, radius },
  color,
}: {
  field: AsterismField;
  color: string;
}) {
  if (type === 'cluster')
    return <Glow x={x} y={y} radius={radius * GLOW_SCALE} color={color} opacity={0.7} />;
  return (
    <Circle
      cx={x}
      cy={y}
      r={radius}
      fill="none"
      stroke={color}
      strokeWidth={0.7}
      strokeDasharray="1.6 1.4"
    />
  );
}

interface AsterismMarksProps {
  layouts: readonly AsterismLayout[];
  /** A colour of the current theme. */
  starColor: string;
}

function AsterismPaths({
  layouts,
  starColor,
  isContext,
}: AsterismMarksProps & { isContext: boolean }) {
  const { colors } = useTheme();
  const linesPath = layouts
    .flatMap((layout) => layout.lines)
    .filter((line) => line.isContext === isContext)
    .map((line) => createLinePath(line.start, line.end))
    .join('');
  const starsPath = layouts
    .flatMap((layout) => layout.stars)
    .filter((star) => (star.emphasis === 'context') === isContext)
    .map(createStarPath)
    .join('');

  return (
    <>
      {linesPath !== '' && (
        <Path
          d={linesPath}
          fill="none"
          stroke={colors.heritage}
          strokeWidth={0.65}
          strokeOpacity={isContext ? 0.45 : 0.85}
        />
      )}
      {starsPath !== '' && (
        <Path d={starsPath} fill={starColor} fillOpacity={isContext ? 0.7 : 1} />
      )}
    </>
  );
}

/** Star figures inside an `Svg`. All their lines and stars share four paths. */
export function AsterismMarks({ layouts, starColor }: AsterismMarksProps) {
  const prominentStars = layouts
    .flatMap((layout) => layout.stars)
    .filter((star) => star.emphasis === 'prominent');

  return (
    <>
      {layouts.map(
        ({ field }, index) => field && <FieldMark key={index} field={field} color={starColor} />,
      )}
      {prominentStars.map(({ hip, x, y, radius }) => (
        <Glow key={hip} x={x} y={y} radius={radius * GLOW_SCALE} color={starColor} opacity={0.35} />
      ))}
      <AsterismPaths layouts={layouts} starColor={starColor} isContext />
      <AsterismPaths layouts={layouts} starColor={starColor} isContext={false} />
    </>
  );
}
