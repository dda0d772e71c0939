import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';

import { getWheelColors } from './wheel-colors';
import { WHEEL_RADII, WHEEL_SIZE } from './wheel-geometry';

/** The throne (kursi), by which an astrolabe hangs. */
const THRONE_PATH =
  'M-62,-172C-54,-183 -46,-179 -40,-186C-35,-193 -26,-194 -20,-190C-20,-202 -6,-199 0,-209' +
  'C6,-199 20,-202 20,-190C26,-194 35,-193 40,-186C46,-179 54,-183 62,-172Z';

const SCROLLWORK_PATH =
  'M7,-187C12,-186 16,-189 14,-192.5C12.5,-194.5 9.5,-193 11,-191' +
  'M20,-184.5C24,-184 26,-189.5 31,-188C35,-186.5 33,-182.5 30.5,-184.5';

/** The part of the wheel that never turns: the throne and the brass rings. */
export const WheelPlate = memo(function WheelPlate({ scale }: { scale: number }) {
  const theme = useTheme();
  const { colors } = theme;
  const wheelColors = getWheelColors(theme);
  const brassId = useSvgId();
  const limbId = useSvgId();
  const skyId = useSvgId();
  const brass = `url(#${brassId})`;
  const { width, height } = WHEEL_SIZE;

  return (
    <Svg
      width={width * scale}
      height={height * scale}
      viewBox={`${-width / 2} ${width / 2 - height} ${width} ${height}`}
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient
          id={brassId}
          gradientUnits="userSpaceOnUse"
          x1={-146}
          y1={-183}
          x2={146}
          y2={183}
        >
          <Stop offset={0} stopColor={colors.heritageBright} />
          <Stop offset={0.28} stopColor={colors.heritage} />
          <Stop offset={0.5} stopColor={colors.heritageLine} />
          <Stop offset={0.74} stopColor={colors.heritage} />
          <Stop offset={1} stopColor={colors.heritageLine} />
        </LinearGradient>
        <LinearGradient
          id={limbId}
          gradientUnits="userSpaceOnUse"
          x1={-183}
          y1={-183}
          x2={183}
          y2={183}
        >
          <Stop offset={0} stopColor={wheelColors.limbLight} />
          <Stop offset={0.5} stopColor={wheelColors.limbDark} />
          <Stop offset={1} stopColor={wheelColors.limbMedium} />
        </LinearGradient>
        <RadialGradient id={skyId}>
          <Stop offset={0.72} stopColor={wheelColors.skyInner} />
          <Stop offset={1} stopColor={wheelColors.skyOuter} />
        </RadialGradient>
      </Defs>

      <Path
        d={THRONE_PATH}
        fill={`url(#${limbId})`}
        stroke={brass}
        strokeWidth={1.1}
        strokeLinejoin="round"
      />
      <Circle cy={-193.5} r={4} fill={colors.surface} stroke={colors.heritage} strokeWidth={0.8} />
      {[1, -1].map((scaleX) => (
        <Path
          key={scaleX}
          d={SCROLLWORK_PATH}
          transform={`scale(${scaleX} 1)`}
          fill="none"
          stroke={colors.heritage}
          strokeWidth={0.6}
          strokeLinecap="round"
        />
      ))}

      <Circle r={WHEEL_RADII.degrees} fill={`url(#${limbId})`} stroke={brass} strokeWidth={1.6} />
      <Circle r={WHEEL_RADII.names} fill="none" stroke={brass} strokeWidth={0.6} />
      <Circle r={WHEEL_RADII.asterisms} fill={`url(#${skyId})`} stroke={brass} strokeWidth={1} />
      <Circle
        r={WHEEL_RADII.numbers}
        fill={wheelColors.numberRing}
        stroke={brass}
        strokeWidth={0.6}
      />
      <Circle r={WHEEL_RADII.phases} fill={colors.canvas} stroke={brass} strokeWidth={1} />
    </Svg>
  );
});
