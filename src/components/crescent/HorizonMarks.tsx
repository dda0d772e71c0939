import { Circle, Path } from 'react-native-svg';

import type { CrescentGeometry } from '@/domain/crescent/geometry';
import type { Point } from '@/domain/sky-map/plane';
import { useTheme } from '@/hooks/useTheme';
import { SUN_COLORS } from '@/theme/body-style';

import { Glow } from '../graphics/Glow';
import { createLinePath } from '../graphics/svg-path';
import { CrescentMark } from './CrescentMark';
import { Ground } from './Ground';
import type { AzimuthTick, HorizonLayout } from './horizon-layout';
import { HORIZON_Y, MOON_RADIUS } from './horizon-layout';

const AFTERGLOW = { color: '#FFAE5E', maxOpacity: 0.8, endAltitudeDeg: -18 };
const TICK_Y = HORIZON_Y + 6;
const TRACK_CLEARANCE = MOON_RADIUS + 5;
const DOTTED_STROKE = {
  strokeWidth: 1.2,
  strokeOpacity: 0.7,
  strokeDasharray: '0.1 5',
  strokeLinecap: 'round',
} as const;

/** Returns the line from `moon` to `end`, without the part that would cross the Moon's disc. */
function createTrackPath(moon: Point, end: Point): string {
  const fraction = Math.min(1, TRACK_CLEARANCE / Math.hypot(end.x - moon.x, end.y - moon.y));
  const start = {
    x: moon.x + (end.x - moon.x) * fraction,
    y: moon.y + (end.y - moon.y) * fraction,
  };
  return createLinePath(start, end);
}

function createTicksPath(ticks: AzimuthTick[], length: number): string {
  return ticks.map(({ x }) => createLinePath({ x, y: TICK_Y }, { x, y: TICK_Y + length })).join('');
}

function SunSymbol({ x, y }: Point) {
  const { adaptColor } = useTheme();
  const color = adaptColor(SUN_COLORS.disc);

  return (
    <>
      <Glow x={x} y={y} radius={20} color={adaptColor(AFTERGLOW.color)} opacity={0.3} />
      <Circle cx={x} cy={y} r={6.5} fill="none" stroke={color} strokeWidth={1.2} />
      <Circle cx={x} cy={y} r={1.7} fill={color} />
    </>
  );
}

interface HorizonMarksProps {
  layout: HorizonLayout;
  geometry: CrescentGeometry;
  isCrescentLit: boolean;
}

/** The shapes of the horizon diagram, inside an `Svg`. */
export function HorizonMarks({ layout, geometry, isCrescentLit }: HorizonMarksProps) {
  const { adaptColor, colors, isRedMode } = useTheme();
  const { width, isMoonUp, upperBody, lowerBody, track, ticks } = layout;
  const sunColor = adaptColor(SUN_COLORS.disc);
  const afterglowOpacity = Math.min(
    AFTERGLOW.maxOpacity,
    1 - geometry.sun.altitudeDeg / AFTERGLOW.endAltitudeDeg,
  );

  return (
    <>
      {!isRedMode && afterglowOpacity > 0 && (
        <Glow
          x={(isMoonUp ? lowerBody : upperBody).x}
          y={TICK_Y}
          radius={270}
          radiusY={52}
          color={AFTERGLOW.color}
          opacity={afterglowOpacity}
        />
      )}
      {track && (
        <>
          <Path
            d={createTrackPath(upperBody, track.start) + createTrackPath(upperBody, track.end)}
            stroke={colors.textPrimary}
            {...DOTTED_STROKE}
          />
          <Circle cx={track.start.x} cy={track.start.y} r={2.5} fill={colors.mapStarLabel} />
        </>
      )}
      {isMoonUp ? (
        <CrescentMark
          {...upperBody}
          radius={MOON_RADIUS}
          crescent={isCrescentLit ? geometry : null}
        />
      ) : (
        <>
          <Glow {...upperBody} radius={44} color={sunColor} opacity={0.7} />
          <Circle cx={upperBody.x} cy={upperBody.y + 5} r={MOON_RADIUS} fill={sunColor} />
        </>
      )}

      <Ground width={width} />
      <Path d={createTicksPath(ticks, 4)} stroke={colors.borderStrong} />
      <Path
        d={createTicksPath(
          ticks.filter((tick) => tick.isMajor),
          8,
        )}
        stroke={colors.textTertiary}
      />
      <Path
        d={createLinePath(
          { x: lowerBody.x, y: TICK_Y + 12 },
          { x: lowerBody.x, y: lowerBody.y - 12 },
        )}
        stroke={sunColor}
        {...DOTTED_STROKE}
      />
      {isMoonUp ? (
        <SunSymbol {...lowerBody} />
      ) : (
        <CrescentMark {...lowerBody} radius={8} crescent={null} />
      )}
    </>
  );
}
