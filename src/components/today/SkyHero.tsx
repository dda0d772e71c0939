import type { ReactNode } from 'react';
import { useMemo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import type { Observer } from '@/domain/astronomy/observer';
import type { PrayerSchedule } from '@/hooks/usePrayerSchedule';

import { SkyGradient } from '../graphics/SkyGradient';
import { Landscape } from './Landscape';
import { NightStars } from './NightStars';
import { createSunPathGeometry } from './sun-path-geometry';
import { SunPath } from './SunPath';

interface SkyHeroProps {
  observer: Observer;
  nowMs: number;
  sunAltitudeDeg: number;
  schedule: PrayerSchedule;
  sunPathHeight: number;
  /** The text in the sky. It is laid out above the Sun's path, so the two never overlap. */
  children: ReactNode;
}

export function SkyHero({
  observer,
  nowMs,
  sunAltitudeDeg,
  schedule,
  sunPathHeight,
  children,
}: SkyHeroProps) {
  const { width } = useWindowDimensions();
  const { day } = schedule;
  const geometry = useMemo(
    () => createSunPathGeometry(observer, day, width, sunPathHeight),
    [observer, day, width, sunPathHeight],
  );
  const sunProps = { geometry, sunAltitudeDeg, sun: geometry.projectSun(nowMs, sunAltitudeDeg) };

  return (
    <View className="grow justify-between">
      <View
        className="absolute inset-x-0 top-0"
        style={{ bottom: geometry.height - geometry.horizonY }}
      >
        <SkyGradient sunAltitudeDeg={sunAltitudeDeg} />
        <NightStars
          observer={observer}
          nowMs={nowMs}
          sunAltitudeDeg={sunAltitudeDeg}
          geometry={geometry}
        />
      </View>
      <Landscape {...sunProps} />
      {children}
      <SunPath {...sunProps} schedule={schedule} />
    </View>
  );
}
