import { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { useSvgId } from '@/hooks/useSvgId';
import { GLOW_STOPS } from '@/theme/star-style';

interface GlowProps {
  x: number;
  y: number;
  radius: number;
  /** Defaults to `radius`. */
  radiusY?: number;
  /** A colour of the current theme. */
  color: string;
  opacity: number;
}

/** A soft light, inside an `Svg`. */
export function Glow({ x, y, radius, radiusY = radius, color, opacity }: GlowProps) {
  const gradientId = useSvgId();

  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          {GLOW_STOPS.map((stop) => (
            <Stop
              key={stop.offset}
              offset={stop.offset}
              stopColor={color}
              stopOpacity={stop.opacity * opacity}
            />
          ))}
        </RadialGradient>
      </Defs>
      <Ellipse cx={x} cy={y} rx={radius} ry={radiusY} fill={`url(#${gradientId})`} />
    </>
  );
}
