import { Circle, Defs, G, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import type { PlanetId } from '@/domain/astronomy/bodies';
import { useSvgId } from '@/hooks/useSvgId';
import { useTheme } from '@/hooks/useTheme';

/** Evenly spaced from the north pole to the south pole. */
const BAND_COLORS: Record<PlanetId, string[]> = {
  mercury: ['#CFC8BE', '#A69F96'],
  venus: ['#FFF8E3', '#F0DDB0'],
  mars: ['#FFEFE3', '#F09A66', '#E8854F', '#E8854F', '#B5603C', '#D9774A', '#D9774A'],
  jupiter: [
    '#C9B08C',
    '#E0CBA8',
    '#F5E8CE',
    '#B9825A',
    '#FAF0DA',
    '#B9825A',
    '#F0E0C2',
    '#D6BE99',
    '#C9B08C',
  ],
  saturn: ['#D9C391', '#F5E4B5', '#DDC184', '#EBD7A3'],
  uranus: ['#D2F3F2', '#96D5DC'],
  neptune: ['#93B8FA', '#5580E0'],
};

const RING = {
  color: '#D9C79C',
  farHalf: 'M-2,0A2,0.62 0 0 1 2,0H1.35A1.35,0.38 0 0 0 -1.35,0Z',
  nearHalf: 'M-2,0A2,0.62 0 0 0 2,0H1.35A1.35,0.38 0 0 1 -1.35,0Z',
};
const RINGED_GLOBE_SCALE = 0.8;
const TILT_DEG = -18;

/** A planet as a telescope shows it, at the origin of an `Svg`. Saturn's ring reaches 1.6 radii. */
export function PlanetGlobe({ planet, radius }: { planet: PlanetId; radius: number }) {
  const { adaptColor, colors } = useTheme();
  const bandsId = useSvgId();
  const shadeId = useSvgId();
  const bandColors = BAND_COLORS[planet];
  const hasRing = planet === 'saturn';

  return (
    <G transform={`rotate(${TILT_DEG}) scale(${hasRing ? radius * RINGED_GLOBE_SCALE : radius})`}>
      <Defs>
        <LinearGradient id={bandsId} x1="0" y1="0" x2="0" y2="1">
          {bandColors.map((color, index) => (
            <Stop
              key={index}
              offset={index / (bandColors.length - 1)}
              stopColor={adaptColor(color)}
            />
          ))}
        </LinearGradient>
        <RadialGradient id={shadeId} cx="40%" cy="36%" fx="40%" fy="36%" r="70%">
          <Stop offset={0.35} stopColor={colors.canvas} stopOpacity={0} />
          <Stop offset={1} stopColor={colors.canvas} stopOpacity={0.65} />
        </RadialGradient>
      </Defs>
      {hasRing && <Path d={RING.farHalf} fill={adaptColor(RING.color)} />}
      <Circle r={1} fill={`url(#${bandsId})`} />
      <Circle r={1} fill={`url(#${shadeId})`} />
      {hasRing && <Path d={RING.nearHalf} fill={adaptColor(RING.color)} />}
    </G>
  );
}
