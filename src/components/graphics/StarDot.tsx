import { Circle } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { getStarColor } from '@/theme/star-style';

import { CenteredSvg } from './CenteredSvg';
import { Drawing } from './Drawing';
import { Glow } from './Glow';

const FRAME_RADIUS = 18;
const GLOW_SCALE = 3.6;

interface StarDotProps {
  star: { magnitude: number; colorIndex: number };
}

/** The dot of `StarDot`, at the origin of an `Svg`. Unlike on a chart, a faint star glows too. */
export function StarDotMark({ star }: StarDotProps) {
  const color = useTheme().adaptColor(getStarColor(star.colorIndex));
  const radius = Math.min(FRAME_RADIUS / GLOW_SCALE, Math.max(1.7, 4.4 - 0.62 * star.magnitude));

  return (
    <>
      <Glow x={0} y={0} radius={radius * GLOW_SCALE} color={color} opacity={0.65} />
      <Circle r={radius} fill={color} />
    </>
  );
}

/** A star in a list row: a glowing dot in its colour, sized by its brightness. */
export function StarDot({ star, size = 2 * FRAME_RADIUS }: StarDotProps & { size?: number }) {
  return (
    <Drawing width={size} height={size} label={null}>
      <CenteredSvg size={size} radius={FRAME_RADIUS}>
        <StarDotMark star={star} />
      </CenteredSvg>
    </Drawing>
  );
}
