import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { Drawing } from '@/components/graphics/Drawing';
import { Glow } from '@/components/graphics/Glow';
import { SunMark } from '@/components/graphics/SunMark';
import { useTheme } from '@/hooks/useTheme';

const VIEW_WIDTH = 260;
const VIEW_HEIGHT = 196;

const DOME_PATH = 'M-120,0A120,120 0 0 1 120,0';
const MERIDIANS_PATH = 'M-62,29Q-70,-104 0,-120Q70,-104 62,29';
const ALTITUDE_CIRCLES_PATH = 'M-110,-48A110,27 0 0 0 110,-48M-74,-94A74,17 0 0 0 74,-94';
const MARKER_PATH = 'M0,0C-6,-9 -14,-16 -14,-26A14,14 0 0 1 14,-26C14,-16 6,-9 0,0Z';
const STAR_PATH = 'M0,-136l3,13l13,3l-13,3l-3,13l-3,-13l-13,-3l13,-3Z';

/** The dome of the sky over one place, with the zenith above its marker. */
export function ZenithDome({ width }: { width: number }) {
  const { adaptColor, colors } = useTheme();
  const height = (width * VIEW_HEIGHT) / VIEW_WIDTH;

  return (
    <Drawing width={width} height={height} label={null}>
      <Svg width={width} height={height} viewBox={`-130 -154 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}>
        <Path d={DOME_PATH} fill={colors.mapHorizon} fillOpacity={0.7} stroke={colors.heritage} />
        <Ellipse
          rx={120}
          ry={34}
          fill={colors.surface}
          stroke={colors.heritage}
          strokeWidth={1.4}
        />
        <G fill="none" stroke={colors.heritage} strokeWidth={0.6}>
          <Ellipse rx={108} ry={28} fill={colors.mapZenith} strokeOpacity={0.7} />
          <Path d={MERIDIANS_PATH + ALTITUDE_CIRCLES_PATH} opacity={0.45} />
          <Path d="M0,-46V-100" strokeWidth={1.2} strokeDasharray="1 5" strokeLinecap="round" />
        </G>
        <SunMark x={78} y={-56} radius={13} />
        <Glow x={0} y={0} radius={64} radiusY={18} color={colors.heritage} opacity={0.4} />
        <Path d={MARKER_PATH} fill={colors.heritageBright} />
        <Circle cy={-26} r={5} fill={colors.mapZenith} />
        <Glow x={0} y={-120} radius={32} color={adaptColor('#CFE0FF')} opacity={0.5} />
        <Path d={STAR_PATH} fill={adaptColor('#FFFBEE')} />
      </Svg>
    </Drawing>
  );
}
