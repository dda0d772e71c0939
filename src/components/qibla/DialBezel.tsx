import { memo } from 'react';
import { Circle, Defs, LinearGradient, RadialGradient, Stop } from 'react-native-svg';

import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';

import { DIAL_RADII } from './dial-geometry';
import { DialLayer } from './DialLayer';

const BEZEL_COLORS = { top: '#1E1E1E', bottom: '#121212', rim: '#333333' };

const HALO_STOPS = [
  { offset: 0.79, opacity: 0.26 },
  { offset: 0.87, opacity: 0.08 },
  { offset: 1, opacity: 0 },
];

/** The background layer, which does not rotate. Its rim is highlighted when `isAligned`. */
export const DialBezel = memo(function DialBezel({
  size,
  isAligned,
}: {
  size: number;
  isAligned: boolean;
}) {
  const { colors, adaptColor } = useTheme();
  const bezelId = useSvgId();
  const haloId = useSvgId();

  return (
    <DialLayer size={size}>
      <Defs>
        <LinearGradient id={bezelId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={adaptColor(BEZEL_COLORS.top)} />
          <Stop offset={1} stopColor={adaptColor(BEZEL_COLORS.bottom)} />
        </LinearGradient>
        <RadialGradient id={haloId}>
          {HALO_STOPS.map(({ offset, opacity }) => (
            <Stop key={offset} offset={offset} stopColor={colors.accent} stopOpacity={opacity} />
          ))}
        </RadialGradient>
      </Defs>
      {isAligned && <Circle r={DIAL_RADII.frame} fill={`url(#${haloId})`} />}
      <Circle
        r={DIAL_RADII.bezel}
        fill={`url(#${bezelId})`}
        stroke={isAligned ? colors.accent : adaptColor(BEZEL_COLORS.rim)}
        strokeWidth={isAligned ? 2.5 : 1}
      />
      <Circle r={DIAL_RADII.face} fill={colors.canvas} stroke={colors.border} />
    </DialLayer>
  );
});
