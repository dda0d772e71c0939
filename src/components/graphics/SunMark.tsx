import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { SUN_COLORS } from '@/theme/body-style';

import { Glow } from './Glow';

const RAY_COUNT = 12;

/** Long and short rays in turn, within a radius of 1. */
const RAYS_PATH = Array.from({ length: RAY_COUNT }, (_, index) => {
  const angleRad = (2 * Math.PI * index) / RAY_COUNT;
  const formatPoint = (radius: number) =>
    `${(radius * Math.cos(angleRad)).toFixed(3)},${(radius * Math.sin(angleRad)).toFixed(3)}`;
  return `M${formatPoint(0.69)}L${formatPoint(index % 2 === 0 ? 1 : 0.87)}`;
}).join('');

interface SunMarkProps {
  x: number;
  y: number;
  /** To the tips of the rays. The glow reaches twice as far. */
  radius: number;
}

/** The Sun as a rayed symbol, inside an `Svg`. */
export function SunMark({ x, y, radius }: SunMarkProps) {
  const { adaptColor } = useTheme();
  const color = adaptColor(SUN_COLORS.disc);

  return (
    <G transform={`translate(${x} ${y}) scale(${radius})`}>
      <Glow x={0} y={0} radius={2} color={adaptColor(SUN_COLORS.glow)} opacity={0.45} />
      <Circle r={0.5} fill={color} />
      <Path d={RAYS_PATH} stroke={color} strokeWidth={0.095} strokeLinecap="round" />
    </G>
  );
}
