import { View } from 'react-native';
import { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { applyOpacity } from '@/theme/color-math';
import { getStarColor } from '@/theme/star-style';

import { Glow } from './Glow';

const FRAME_SIZE = 36;
const GLOW_SCALE = 3.6;
const GLOW_OPACITY = 0.65;

/** The shadow that matches a `Glow` of `GLOW_SCALE`, in radii of the dot. */
const SHADOW = { blur: 2.2, spread: 0.4 };

interface StarDotProps {
  star: { magnitude: number; colorIndex: number };
}

function getDotRadius(magnitude: number): number {
  return Math.min(FRAME_SIZE / 2 / GLOW_SCALE, Math.max(1.7, 4.4 - 0.62 * magnitude));
}

/** The dot of `StarDot`, at the origin of an `Svg`. Unlike on a chart, a faint star glows too. */
export function StarDotMark({ star }: StarDotProps) {
  const color = useTheme().adaptColor(getStarColor(star.colorIndex));
  const radius = getDotRadius(star.magnitude);

  return (
    <>
      <Glow x={0} y={0} radius={radius * GLOW_SCALE} color={color} opacity={GLOW_OPACITY} />
      <Circle r={radius} fill={color} />
    </>
  );
}

/**
 * A star in a list row: a glowing dot in its colour, sized by its brightness. It is a view with a
 * shadow, because an `Svg` with a gradient takes six native views. Android 7 and 8 draw no shadow.
 */
export function StarDot({ star, size = FRAME_SIZE }: StarDotProps & { size?: number }) {
  const color = useTheme().adaptColor(getStarColor(star.colorIndex));
  const radius = (getDotRadius(star.magnitude) * size) / FRAME_SIZE;
  const glowColor = applyOpacity(color, GLOW_OPACITY);

  return (
    <View
      style={{
        width: 2 * radius,
        height: 2 * radius,
        margin: size / 2 - radius,
        borderRadius: radius,
        backgroundColor: color,
        boxShadow: `0 0 ${SHADOW.blur * radius}px ${SHADOW.spread * radius}px ${glowColor}`,
      }}
    />
  );
}
