import { memo } from 'react';
import { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/hooks/useTheme';
import { SUN_COLORS } from '@/theme/body-style';

import { SunMark } from '../graphics/SunMark';
import { createTicksPath } from './dial-geometry';
import { DialLayer } from './DialLayer';
import { DialRosette } from './DialRosette';

const NEEDLE_SHADE_COLOR = '#B8934D';

const TICK_STYLES = [
  { stepDeg: 2, length: 6, strokeWidth: 1, color: 'borderStrong' },
  { stepDeg: 10, length: 10, strokeWidth: 1, color: 'textTertiary' },
  { stepDeg: 30, length: 14, strokeWidth: 1.5, color: 'textPrimary' },
] as const;

const Ticks = memo(function Ticks() {
  const { colors } = useTheme();
  return TICK_STYLES.map(({ stepDeg, length, strokeWidth, color }) => (
    <Path
      key={stepDeg}
      d={createTicksPath(stepDeg, length)}
      stroke={colors[color]}
      strokeWidth={strokeWidth}
    />
  ));
});

function SunPointer({ azimuthDeg }: { azimuthDeg: number }) {
  const color = useTheme().adaptColor(SUN_COLORS.disc);
  return (
    <G transform={`rotate(${azimuthDeg})`}>
      <Path
        d="M0,-14V-110"
        stroke={color}
        strokeOpacity={0.7}
        strokeWidth={1.2}
        strokeDasharray={[0.1, 5]}
        strokeLinecap="round"
      />
      <Path d="M0,-139V-161" stroke={color} strokeWidth={1.5} />
      <SunMark x={0} y={-176} radius={12} />
    </G>
  );
}

function Needle({ bearingDeg }: { bearingDeg: number }) {
  const { colors, adaptColor } = useTheme();
  return (
    <G transform={`rotate(${bearingDeg})`}>
      <Path d="M0,-155L-7.5,-34C-7.5,-26 -3,-24 -3,-19V0H0Z" fill={colors.heritageBright} />
      <Path
        d="M0,-155L7.5,-34C7.5,-26 3,-24 3,-19V0H0ZM-3,0L-1.2,44H1.2L3,0ZM-2,58L0,70L2,58Z"
        fill={adaptColor(NEEDLE_SHADE_COLOR)}
      />
      <Circle cy={51} r={7} fill={colors.canvas} stroke={colors.heritage} strokeWidth={1.8} />
    </G>
  );
}

interface DialFaceProps {
  size: number;
  bearingDeg: number;
  sunAzimuthDeg: number | null;
  isAligned: boolean;
}

/** The graphics that turn with the heading, drawn with north at the top. */
export function DialFace({ size, bearingDeg, sunAzimuthDeg, isAligned }: DialFaceProps) {
  const { colors } = useTheme();
  return (
    <DialLayer size={size}>
      <DialRosette color={isAligned ? colors.accentBorder : colors.border} strokeWidth={0.8} />
      <Ticks />
      {sunAzimuthDeg !== null && <SunPointer azimuthDeg={sunAzimuthDeg} />}
      <Needle bearingDeg={bearingDeg} />
    </DialLayer>
  );
}
