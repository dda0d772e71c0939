import { Circle, G, Path } from 'react-native-svg';

import type { CrescentGeometry } from '@/domain/crescent/geometry';
import { useTheme } from '@/hooks/useTheme';
import { createMoonPhasePath } from '@/theme/body-style';

/** A first crescent is under 1% lit, which is too thin to draw. */
const ADDED_ILLUMINATED_FRACTION = 0.065;
const CRESCENT_COLOR = '#FFF8E6';

interface CrescentMarkProps {
  x: number;
  y: number;
  radius: number;
  /** Null draws the dashed outline of a Moon that cannot be seen. */
  crescent: Pick<CrescentGeometry, 'illuminatedFraction' | 'brightLimbAngleDeg'> | null;
}

/** The young Moon in twilight, where the sky shows through its unlit part. It goes inside an `Svg`. */
export function CrescentMark({ x, y, radius, crescent }: CrescentMarkProps) {
  const color = useTheme().adaptColor(CRESCENT_COLOR);
  if (!crescent) {
    return (
      <Circle
        cx={x}
        cy={y}
        r={radius}
        fill="none"
        stroke={color}
        strokeOpacity={0.7}
        strokeDasharray="2 3.5"
      />
    );
  }

  // The geometry measures the limb from the top, and the path from the right.
  const litPath = createMoonPhasePath(
    crescent.illuminatedFraction + ADDED_ILLUMINATED_FRACTION,
    crescent.brightLimbAngleDeg - 90,
  );
  return (
    <G transform={`translate(${x} ${y}) scale(${radius})`} fill={color}>
      <Circle r={1} fillOpacity={0.05} />
      <Path d={litPath} />
    </G>
  );
}
