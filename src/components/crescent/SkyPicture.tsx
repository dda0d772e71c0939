import { useWindowDimensions } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { MidMonthEvening, NoSunsetEvening } from '@/domain/crescent/evening';

import { Drawing } from '../graphics/Drawing';
import { MoonMark } from '../graphics/MoonMark';
import { SunMark } from '../graphics/SunMark';
import { Ground } from './Ground';
import { HORIZON_Y } from './horizon-layout';

/** The Moon's glow reaches above the top of the horizon diagram. */
const TOP_Y = -16;
const MOON_Y = 62;
export const PICTURE_GROUND_HEIGHT = 4;
const HEIGHT = HORIZON_Y + PICTURE_GROUND_HEIGHT - TOP_Y;

interface SkyPictureProps {
  evening: MidMonthEvening | NoSunsetEvening;
  /** South of the equator the Moon is seen rotated by 180°. */
  latitudeDeg: number;
}

/** The sky of an evening that has no horizon diagram: the Moon's phase, or the polar day or night. */
export function SkyPicture({ evening, latitudeDeg }: SkyPictureProps) {
  const { width } = useWindowDimensions();

  return (
    <Drawing width={width} height={HEIGHT} label={null}>
      <Svg width={width} height={HEIGHT} viewBox={`0 ${TOP_Y} ${width} ${HEIGHT}`}>
        {evening.status === 'mid_month' && (
          <G transform={`translate(${width / 2} ${MOON_Y}) rotate(${latitudeDeg < 0 ? 180 : 0})`}>
            <MoonMark x={0} y={0} radius={40} phase={evening.phase} />
          </G>
        )}
        {evening.status === 'no_sunset' && evening.isSunUp && (
          <SunMark x={width / 2} y={80} radius={36} />
        )}
        <Ground width={width} />
      </Svg>
    </Drawing>
  );
}
