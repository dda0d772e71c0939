import { getLatitudeDeg } from '@/domain/astronomy/vector';
import { getBody } from '@/domain/sky-map/sky-frame';
import type { SkyScene } from '@/domain/sky-map/sky-scene';
import { createMoonPhasePath } from '@/theme/body-style';
import type { ColorStop } from '@/theme/color-math';
import { interpolateColor } from '@/theme/color-math';
import { NORMAL_COLORS } from '@/theme/colors';
import type { Theme } from '@/theme/theme';

/** `sunward` is the horizon below the Sun, and `horizon` the rest of it. */
type SkyRegion = 'zenith' | 'horizon' | 'sunward';

/** A scene with the parts of its look that depend on the instant. */
export interface StyledScene extends SkyScene {
  skyColors: Record<SkyRegion, string>;
  isDaylight: boolean;
  /** The lit part of a Moon of radius 1 whose north is up. */
  moonPhasePath: string;
}

const SUN_ALTITUDES_DEG = [-18, -12, -5, 3, 12, 30];

/** The day is a deep blue, against which stars and names stay readable. */
const SKY_COLORS: Record<SkyRegion, string[]> = {
  zenith: [NORMAL_COLORS.mapZenith, '#050A1E', '#0A1433', '#10244F', '#10346E', '#0E3B80'],
  horizon: [NORMAL_COLORS.mapHorizon, '#1B2C58', '#2A3A6E', '#304E86', '#2C5FA3', '#2A68B2'],
  sunward: [NORMAL_COLORS.mapHorizon, '#45446C', '#E58A55', '#F0A868', '#6F8FBA', '#2A68B2'],
};

const DAYLIGHT_SUN_ALTITUDE_DEG = -6;

/** On a mark this small, a crescent under a quarter lit would be thinner than the eye can find. */
function thickenCrescent(illuminatedFraction: number): number {
  return Math.max(illuminatedFraction, Math.sqrt(illuminatedFraction) / 2);
}

export function styleScene(scene: SkyScene, theme: Theme): StyledScene {
  const sunAltitudeDeg = getLatitudeDeg(getBody(scene, 'sun').direction);
  const { brightLimbDeg, northDeg } = scene.moonAngles;

  function getSkyColor(region: SkyRegion): string {
    if (theme.isRedMode) return theme.colors.mapZenith;
    const stops = SKY_COLORS[region].map((color, index): ColorStop => [
      SUN_ALTITUDES_DEG[index]!,
      color,
    ]);
    return interpolateColor(stops, sunAltitudeDeg);
  }

  return {
    ...scene,
    skyColors: {
      zenith: getSkyColor('zenith'),
      horizon: getSkyColor('horizon'),
      sunward: getSkyColor('sunward'),
    },
    isDaylight: sunAltitudeDeg > DAYLIGHT_SUN_ALTITUDE_DEG,
    moonPhasePath: createMoonPhasePath(
      thickenCrescent(getBody(scene, 'moon').illuminatedFraction),
      brightLimbDeg - northDeg - 90,
    ),
  };
}
