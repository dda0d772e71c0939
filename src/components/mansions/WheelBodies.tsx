import { useMemo } from 'react';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { computeLongitudeJ2000Deg } from '@/domain/astronomy/longitudes';
import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import type { MansionVisit } from '@/domain/mansions/visits';
import { calculateVisitPhase, listMansionVisits } from '@/domain/mansions/visits';
import type { Point } from '@/domain/sky-map/plane';
import { getDistance } from '@/domain/sky-map/plane';
import { useTheme } from '@/hooks/useTheme';
import { createMoonPhasePath } from '@/theme/body-style';

import { CenteredSvg } from '../graphics/CenteredSvg';
import { MoonMark } from '../graphics/MoonMark';
import { SunMark } from '../graphics/SunMark';
import { createCirclePath, getPolarPoint } from '../graphics/svg-path';
import { getWheelColors } from './wheel-colors';
import { getSectorAngleDeg, getWheelAngleDeg, WHEEL_RADII } from './wheel-geometry';

const ORBIT_RADIUS = (WHEEL_RADII.phases + WHEEL_RADII.hub) / 2;
const MOON_RADIUS = 12;
const SUN_RADIUS = 10.4;
const PHASE_DISC_RADIUS = 4;

function getBodyPoint(body: 'sun' | 'moon', instantMs: number, currentIndex: number): Point {
  const longitudeDeg = computeLongitudeJ2000Deg(body, instantMs);
  return getPolarPoint(ORBIT_RADIUS, getWheelAngleDeg(longitudeDeg, currentIndex));
}

function listPhaseDiscs({ index: currentIndex, startMs, endMs }: MansionVisit) {
  const comingVisits = listMansionVisits('moon', (startMs + endMs) / 2).slice(1);
  return comingVisits.map((visit) => {
    const center = getPolarPoint(ORBIT_RADIUS, getSectorAngleDeg(visit.index, currentIndex));
    const { illuminatedFraction, isWaxing } = calculateVisitPhase(visit);
    return {
      center,
      discPath: createCirclePath(center, PHASE_DISC_RADIUS),
      litPath: createMoonPhasePath(illuminatedFraction, isWaxing ? 0 : 180, {
        ...center,
        radius: PHASE_DISC_RADIUS,
      }),
    };
  });
}

function overlapsBody(discCenter: Point, body: Point): boolean {
  return getDistance(discCenter, body) < MOON_RADIUS + PHASE_DISC_RADIUS;
}

interface WheelBodiesProps {
  visit: MansionVisit;
  nowMs: number;
  scale: number;
}

/**
 * The Moon and the Sun at their longitudes, and the Moon's phase at each coming visit. It has a
 * small `Svg` of its own because it is the only layer that the minute tick redraws.
 */
export function WheelBodies({ visit, nowMs, scale }: WheelBodiesProps) {
  const wheelColors = getWheelColors(useTheme());
  const moon = getBodyPoint('moon', nowMs, visit.index);
  const sun = getBodyPoint('sun', nowMs, visit.index);
  const discs = useMemo(() => listPhaseDiscs(visit), [visit]);
  const visibleDiscs = discs.filter(
    ({ center }) => !overlapsBody(center, moon) && !overlapsBody(center, sun),
  );
  const size = 2 * WHEEL_RADII.numbers * scale;

  return (
    <View style={{ width: size, height: size }}>
      <CenteredSvg size={size} radius={WHEEL_RADII.numbers}>
        <Path
          d={visibleDiscs.map((disc) => disc.discPath).join('')}
          fill={wheelColors.phaseUnlit}
        />
        <Path d={visibleDiscs.map((disc) => disc.litPath).join('')} fill={wheelColors.phaseLit} />
        <MoonMark {...moon} radius={MOON_RADIUS} phase={computeMoonPhase(nowMs)} />
        <SunMark {...sun} radius={SUN_RADIUS} />
      </CenteredSvg>
    </View>
  );
}
