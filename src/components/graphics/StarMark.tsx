import { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import {
  getStarColor,
  getStarOpacity,
  getStarRadius,
  STAR_GLOW_MAGNITUDE,
  STAR_GLOW_SCALE,
} from '@/theme/star-style';

import { Glow } from './Glow';

interface StarMarkProps {
  x: number;
  y: number;
  star: { magnitude: number; colorIndex: number };
  /** The map zoom at which a star of this magnitude has the intended size. */
  zoom: number;
}

/** A star in its size and colour, inside an `Svg`. */
export function StarMark({ x, y, star, zoom }: StarMarkProps) {
  const { adaptColor } = useTheme();
  const color = adaptColor(getStarColor(star.colorIndex));
  const radius = getStarRadius(star.magnitude, zoom);

  return (
    <>
      {star.magnitude < STAR_GLOW_MAGNITUDE && (
        <Glow x={x} y={y} radius={radius * STAR_GLOW_SCALE} color={color} opacity={0.5} />
      )}
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill={color}
        fillOpacity={getStarOpacity(star.magnitude, zoom)}
      />
    </>
  );
}
