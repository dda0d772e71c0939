import { memo, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { Glow } from '@/components/graphics/Glow';
import { StarMark } from '@/components/graphics/StarMark';
import { createStarPaths } from '@/components/star-chart/star-paths';
import { fitProjection, projectDirection } from '@/domain/star-chart/projection';
import { createStarField, toDirection } from '@/domain/star-chart/star-field';
import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';
import { STAR_GLOW_MAGNITUDE } from '@/theme/star-style';

const SIZE = 390;
const POINTS_PER_DEGREE = 3.2;
const STAR_ZOOM = 0.35;
/** Between the Pleiades and Aries, which puts Orion and the Milky Way beside the emblem. */
const CENTER = { rightAscensionDeg: 46, declinationDeg: 27 };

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

function projectSky() {
  const centerAxis = toDirection(CENTER);
  const projection = fitProjection({
    centerAxis,
    pole: { x: 0, y: 0, z: 1 },
    directions: [centerAxis],
    box: { left: 0, top: 0, right: SIZE, bottom: SIZE },
    maxPointsPerDegree: POINTS_PER_DEGREE,
  });
  const { stars } = createStarField(projection, { width: SIZE, height: SIZE, headerBottom: 0 });
  const faintStars = stars.filter((star) => star.magnitude >= STAR_GLOW_MAGNITUDE);
  return {
    brightStars: stars.filter((star) => star.magnitude < STAR_GLOW_MAGNITUDE),
    faintStarPaths: createStarPaths(faintStars, STAR_ZOOM),
    milkyWayPoints: MILKY_WAY_POSITIONS.map((position) =>
      projectDirection(projection, toDirection(position)),
    ),
  };
}

/** Fills its parent with the real winter sky, fading into the screen at the bottom. */
export const NightSky = memo(function NightSky() {
  const { adaptColor, colors, isRedMode } = useTheme();
  const { brightStars, faintStarPaths, milkyWayPoints } = useMemo(() => projectSky(), []);
  const skyId = useSvgId();
  const fadeId = useSvgId();

  return (
    <View aria-hidden className="absolute inset-0">
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${SIZE} ${SIZE}`}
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
        <Rect width={SIZE} height={SIZE - 2} fill={`url(#${skyId})`} />
        {!isRedMode &&
          milkyWayPoints.map((point) => (
            <Glow key={point.x} {...point} radius={95} color={colors.mapLine} opacity={0.11} />
          ))}
        {faintStarPaths.map(({ path, color, opacity }) => (
          <Path
            key={`${color} ${opacity}`}
            d={path}
            fill={adaptColor(color)}
            fillOpacity={opacity}
          />
        ))}
        {brightStars.map((star) => (
          <StarMark key={star.hip} x={star.x} y={star.y} star={star} zoom={STAR_ZOOM} />
        ))}
        <Rect width={SIZE} height={SIZE} fill={`url(#${fadeId})`} />
      </Svg>
    </View>
  );
});
