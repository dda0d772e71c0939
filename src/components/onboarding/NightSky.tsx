import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Glow } from '@/components/graphics/Glow';
import { StarMark } from '@/components/graphics/StarMark';
import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';

import { createStarField, projectToStarField, STAR_FIELD_SIZE } from './star-field';

/** The galactic equator from Cassiopeia to Monoceros, every 15° of galactic longitude. */
const MILKY_WAY_POSITIONS = [
  { rightAscensionDeg: 337, declinationDeg: 58 },
  { rightAscensionDeg: 6, declinationDeg: 63 },
  { rightAscensionDeg: 38, declinationDeg: 61 },
  { rightAscensionDeg: 61, declinationDeg: 52 },
  { rightAscensionDeg: 76, declinationDeg: 41 },
  { rightAscensionDeg: 86, declinationDeg: 29 },
  { rightAscensionDeg: 94, declinationDeg: 16 },
  { rightAscensionDeg: 102, declinationDeg: 3 },
];

/** Fills its parent with the real winter sky, fading into the screen at the bottom. */
export const NightSky = memo(function NightSky() {
  const { colors, isRedMode } = useTheme();
  const { brightStars, faintStarsPath } = useMemo(() => createStarField(), []);
  const skyId = useSvgId();
  const fadeId = useSvgId();

  return (
    <View aria-hidden className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${STAR_FIELD_SIZE} ${STAR_FIELD_SIZE}`}
        preserveAspectRatio="xMidYMax slice"
      >
        <Defs>
          <LinearGradient id={skyId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.mapZenith} />
            <Stop offset={0.7} stopColor={isRedMode ? colors.canvas : '#0C1632'} />
          </LinearGradient>
          <LinearGradient id={fadeId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0.55} stopColor={colors.surface} stopOpacity={0} />
            <Stop offset={0.85} stopColor={colors.surface} stopOpacity={0.78} />
            <Stop offset={0.99} stopColor={colors.surface} />
          </LinearGradient>
        </Defs>
        <Rect width={STAR_FIELD_SIZE} height={STAR_FIELD_SIZE - 2} fill={`url(#${skyId})`} />
        {!isRedMode &&
          MILKY_WAY_POSITIONS.map((position) => (
            <Glow
              key={position.rightAscensionDeg}
              {...projectToStarField(position)}
              radius={95}
              color={colors.mapLine}
              opacity={0.11}
            />
          ))}
        <Path d={faintStarsPath} fill={colors.mapStarLabel} fillOpacity={0.55} />
        {brightStars.map((mark) => (
          <StarMark key={mark.star.hip} {...mark} zoom={0.45} />
        ))}
        <Rect width={STAR_FIELD_SIZE} height={STAR_FIELD_SIZE} fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
});
