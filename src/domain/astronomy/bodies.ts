const PLANET_IDS = ['mercury', 'venus', 'mars', 'jupiter', 'saturn', 'uranus', 'neptune'] as const;
export const BODY_IDS = ['sun', 'moon', ...PLANET_IDS] as const;

export type PlanetId = (typeof PLANET_IDS)[number];
export type BodyId = (typeof BODY_IDS)[number];

export const KM_PER_AU = 149_597_870.7;
export const SUN_RADIUS_KM = 696_000;
export const MOON_RADIUS_KM = 1737.7;
export const EARTH_RADIUS_KM = 6378.137;

export function isBodyId(text: string): text is BodyId {
  return BODY_IDS.some((bodyId) => bodyId === text);
}
