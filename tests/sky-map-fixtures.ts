/** Inputs for the tests of the sky map. */
import { getStarByHip } from '@/domain/catalog/stars';

import { computeReferencePosition, defineReferenceStar } from './reference-sky';

export const EVENING_MS = Date.parse('2027-01-18T19:30+03:00');

export const HIPS = { sirius: 32349, polaris: 11767, antares: 80763, aldebaran: 21421 };

export const PHONE_VIEWPORT = { left: 0, top: 95, right: 390, bottom: 524 };

export const ALL_LAYERS = {
  layers: { constellationLines: true, names: true, mansions: true, milkyWay: true },
  selectedObject: null,
};

export function computeReferenceStarPosition(hip, instantMs, observer) {
  return computeReferencePosition(defineReferenceStar(getStarByHip(hip)), instantMs, observer);
}

/** The stereographic projection in its polar form, with north at the top and east on the left. */
export function toExpectedMapPoint({ altitudeDeg, azimuthDeg }) {
  const distance = Math.tan(((90 - altitudeDeg) * Math.PI) / 360);
  const azimuthRad = (azimuthDeg * Math.PI) / 180;
  return { x: -distance * Math.sin(azimuthRad), y: -distance * Math.cos(azimuthRad) };
}

export function doBoxesOverlap(first, second) {
  return (
    Math.min(first.right, second.right) > Math.max(first.left, second.left) &&
    Math.min(first.bottom, second.bottom) > Math.max(first.top, second.top)
  );
}
