import { normalizeSignedDegrees } from '@/domain/astronomy/angles';
import { toHorizontalCoordinates } from '@/domain/astronomy/coordinates';
import type { Observer } from '@/domain/astronomy/observer';
import { computePosition } from '@/domain/astronomy/positions';
import { computeHorizonMatrix } from '@/domain/astronomy/sky-snapshot';
import { toUnitVector, transformVector } from '@/domain/astronomy/vector';
import type { Star } from '@/domain/catalog/stars';
import { countStarsToMagnitude, getStar } from '@/domain/catalog/stars';

const CENTER_AZIMUTH_DEG = 90;
const AZIMUTH_SPAN_DEG = 110;
const ALTITUDE_SPAN_DEG = 80;
const LIMITING_MAGNITUDE = 2.1;
/** The brightest stars appear as civil twilight ends. */
const MAX_SUN_ALTITUDE_FOR_STARS_DEG = -6;

/** Positions are fractions of the thumbnail's size, from its top left corner. */
interface ThumbnailSky {
  sunAltitudeDeg: number;
  sunY: number;
  stars: { star: Star; x: number; y: number }[];
}

function listVisibleStars(instantMs: number, observer: Observer): ThumbnailSky['stars'] {
  const horizonMatrix = computeHorizonMatrix(instantMs, observer);

  return Array.from({ length: countStarsToMagnitude(LIMITING_MAGNITUDE) }, (_, index) => {
    const star = getStar(index);
    const direction = toUnitVector(star.rightAscensionDeg, star.declinationDeg);
    const { altitudeDeg, azimuthDeg } = toHorizontalCoordinates(
      transformVector(horizonMatrix, direction),
    );
    const x = 0.5 + normalizeSignedDegrees(azimuthDeg - CENTER_AZIMUTH_DEG) / AZIMUTH_SPAN_DEG;
    return { star, x, y: 1 - altitudeDeg / ALTITUDE_SPAN_DEG };
  }).filter(({ x, y }) => x > 0 && x < 1 && y < 1);
}

/** Describes the view towards the Sun by day, and towards the east by night. */
export function describeThumbnailSky(instantMs: number, observer: Observer): ThumbnailSky {
  const sunAltitudeDeg = computePosition('sun', instantMs, observer).altitudeDeg;
  return {
    sunAltitudeDeg,
    // The scale flattens with altitude, so that the Sun stays in the frame at the zenith.
    sunY: 1 - 0.8 * Math.tanh(sunAltitudeDeg / 25),
    stars:
      sunAltitudeDeg < MAX_SUN_ALTITUDE_FOR_STARS_DEG ? listVisibleStars(instantMs, observer) : [],
  };
}
