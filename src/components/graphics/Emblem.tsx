import Svg, { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';

import { SECTOR_BOUNDARY_ANGLES_DEG } from '../mansions/wheel-geometry';
import { Drawing } from './Drawing';
import { Glow } from './Glow';
import { createRadialLinesPath } from './svg-path';

const OUTER_RADIUS = 100;
const INNER_RADIUS = 89;

/** One tick between each pair of mansions. The lit mansion lies on the x axis. */
const TICKS_PATH = createRadialLinesPath(SECTOR_BOUNDARY_ANGLES_DEG, INNER_RADIUS, OUTER_RADIUS);

const LIT_MANSION_PATH =
  'M100.1,-11.5A100.8,100.8 0 0 1 100.1,11.5L88,10.1A88.6,88.6 0 0 0 88,-10.1Z';
const CRESCENT_PATH = 'M-16.41,-80.34A82,82 0 1 0 80.34,16.41A74,74 0 1 1 -16.41,-80.34Z';
const STAR_PATH = 'M0,-27L4.8,-4.8L27,0L4.8,4.8L0,27L-4.8,4.8L-27,0L-4.8,-4.8Z';

/** Samt's mark: a crescent and the zenith star, inside the ring of the lunar mansions. */
export function Emblem({ size }: { size: number }) {
  const { adaptColor, colors, isRedMode } = useTheme();
  const brassId = useSvgId();
  const plateId = useSvgId();
  const brass = `url(#${brassId})`;

  return (
    <Drawing width={size} height={size} label={null}>
      <Svg width={size} height={size} viewBox="-102 -102 204 204">
        <Defs>
          <LinearGradient
            id={brassId}
            gradientUnits="userSpaceOnUse"
            x1={-90}
            y1={-70}
            x2={70}
            y2={100}
          >
            <Stop offset={0} stopColor={adaptColor('#FBEDC4')} />
            <Stop offset={0.5} stopColor={colors.heritage} />
            <Stop offset={1} stopColor={adaptColor('#A5823F')} />
          </LinearGradient>
          <RadialGradient id={plateId} gradientUnits="userSpaceOnUse" cx={7.8} cy={-7.8} r={92}>
            <Stop offset={0} stopColor="#2A4A9A" />
            <Stop offset={0.5} stopColor="#14265A" />
            <Stop offset={1} stopColor="#080F26" />
          </RadialGradient>
        </Defs>
        <Circle r={OUTER_RADIUS} fill={colors.surface} stroke={brass} strokeWidth={1.6} />
        <Circle
          r={INNER_RADIUS}
          fill={isRedMode ? colors.canvas : `url(#${plateId})`}
          stroke={brass}
          strokeWidth={0.7}
        />
        <G transform="rotate(-45)" fill="none" stroke={colors.heritage} strokeWidth={0.6}>
          <Path d={TICKS_PATH} />
          <Circle cx={14} r={55} opacity={0.55} />
          <Circle cx={12} r={38} opacity={0.75} />
          <Path d="M24,0H90" stroke={colors.heritageBright} strokeWidth={0.9} />
          <Path d={LIT_MANSION_PATH} fill={colors.heritageBright} stroke="none" />
        </G>
        <Path d={CRESCENT_PATH} fill={brass} />
        <G transform="translate(7.8 -7.8)">
          <Glow x={0} y={0} radius={38} color={adaptColor('#CFE0FF')} opacity={0.35} />
          <Path d={STAR_PATH} fill={adaptColor('#FFFBEE')} />
        </G>
      </Svg>
    </Drawing>
  );
}
