import { createCirclePath } from '@/components/graphics/svg-path';
import { RADIANS_PER_DEGREE } from '@/domain/astronomy/angles';
import type { EquatorialCoordinates } from '@/domain/astronomy/coordinates';
import { rotateAboutX, toUnitVector } from '@/domain/astronomy/vector';
import { countStarsToMagnitude, findStarIndicesWithin, getStar } from '@/domain/catalog/stars';
import { getStarRadius } from '@/theme/star-style';

export const STAR_FIELD_SIZE = 390;

/** Between the Pleiades and Aries, which puts Orion and the Milky Way beside the emblem. */
const CENTER = { rightAscensionDeg: 46, declinationDeg: 27 };
const FIELD_RADIUS_DEG = 72;
const PROJECTION_SCALE = 350;
const LIMITING_MAGNITUDE = 4.6;
/** Fainter stars are drawn as one path, without a colour of their own. */
const COLORED_MAGNITUDE = 2.6;

/** Stereographic, with north up and east on the left. */
export function projectToStarField({ rightAscensionDeg, declinationDeg }: EquatorialCoordinates) {
  // The centre is turned onto the y axis.
  const { x, y, z } = rotateAboutX(
    toUnitVector(rightAscensionDeg - CENTER.rightAscensionDeg + 90, declinationDeg),
    -CENTER.declinationDeg * RADIANS_PER_DEGREE,
  );
  const scale = PROJECTION_SCALE / (1 + y);
  return { x: STAR_FIELD_SIZE / 2 + x * scale, y: STAR_FIELD_SIZE / 2 - z * scale };
}

export function createStarField() {
  const starCount = countStarsToMagnitude(LIMITING_MAGNITUDE);
  const stars = findStarIndicesWithin(CENTER, FIELD_RADIUS_DEG)
    .filter((index) => index < starCount)
    .map((index) => {
      const star = getStar(index);
      return { star, ...projectToStarField(star) };
    });

  const faintStarsPath = stars
    .filter(({ star }) => star.magnitude > COLORED_MAGNITUDE)
    .map(({ star, x, y }) => createCirclePath({ x, y }, 0.7 * getStarRadius(star.magnitude)))
    .join('');
  return {
    brightStars: stars.filter(({ star }) => star.magnitude <= COLORED_MAGNITUDE),
    faintStarsPath,
  };
}
