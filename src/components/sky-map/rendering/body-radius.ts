import type { BodyId } from '@/domain/astronomy/bodies';

const PLANET_RADIUS = 5;
const OTHER_RADII: Partial<Record<BodyId, number>> = {
  sun: 9,
  moon: 7.2,
  uranus: 2.4,
  neptune: 2.4,
};

/** Returns the radius of a body's mark in points. All are far larger than the body itself. */
export function getBodyRadius(id: BodyId, detailZoom: number): number {
  'worklet';
  return (OTHER_RADII[id] ?? PLANET_RADIUS) * detailZoom ** 0.3;
}
