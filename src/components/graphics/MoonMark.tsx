import { Circle, Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';
import { createMoonPhasePath, MARE_STOPS, MARIA, MOON_COLORS } from '@/theme/body-style';

import { ClippedGroup } from './ClippedGroup';
import { Glow } from './Glow';

interface MoonMarkProps {
  x: number;
  y: number;
  /** Of the disc. The glow reaches twice as far. */
  radius: number;
  phase: { illuminatedFraction: number; isWaxing: boolean };
  /** Clockwise from the right. Defaults to the view with north up: a waxing Moon lit on its right. */
  brightLimbAngleDeg?: number;
}

/** The Moon in its phase, inside an `Svg`. */
export function MoonMark({
  x,
  y,
  radius,
  phase,
  brightLimbAngleDeg = phase.isWaxing ? 0 : 180,
}: MoonMarkProps) {
  const { adaptColor } = useTheme();
  const mareId = useSvgId();
  const litPath = createMoonPhasePath(phase.illuminatedFraction, brightLimbAngleDeg);

  return (
    <G transform={`translate(${x} ${y}) scale(${radius})`}>
      <Defs>
        <RadialGradient id={mareId}>
          {MARE_STOPS.map(({ offset, opacity }) => (
            <Stop
              key={offset}
              offset={offset}
              stopColor={adaptColor(MOON_COLORS.mare)}
              stopOpacity={opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Glow
        x={0}
        y={0}
        radius={2}
        color={adaptColor(MOON_COLORS.glow)}
        opacity={phase.illuminatedFraction}
      />
      <Circle r={1} fill={adaptColor(MOON_COLORS.unlit)} />
      <Path d={litPath} fill={adaptColor(MOON_COLORS.lit)} />
      <ClippedGroup path={litPath}>
        {MARIA.map((mare, index) => (
          <Ellipse
            key={index}
            cx={mare.x}
            cy={mare.y}
            rx={mare.radiusX}
            ry={mare.radiusY}
            fill={`url(#${mareId})`}
          />
        ))}
      </ClippedGroup>
    </G>
  );
}
