import type { Mansion } from '@/domain/mansions/load-mansions';
import { getBoxCenter, getDistance } from '@/domain/sky-map/plane';

import type { ChartBody } from './chart-bodies';
import { isCompactAsterism, type MansionChartLayout, projectMansionFigure } from './mansion-chart';
import type { ChartFrame } from './projection';
import { type Disc, getBoundingBox } from './shapes';
import type { StarFigure } from './star-field';

export interface MansionInset extends Disc {
  /** A whole number. */
  magnification: number;
  figure: StarFigure;
}

const MAX_RADIUS = 56;
const RADIUS_WIDTH_FRACTION = 0.15;
const MARGINS = { side: 14, bottom: 28 };
/** The share of the radius that the stars may reach. */
const FIGURE_RADIUS_FRACTION = 0.7;
/** Keeps a very close pair looking close. */
const MAX_MAGNIFICATION = 8;

/** The lower right corner, or the lower left one while the Moon is there. */
function chooseDisc(frame: ChartFrame, moon: Disc | undefined): Disc {
  const radius = Math.min(MAX_RADIUS, frame.width * RADIUS_WIDTH_FRACTION);
  const lowerDisc = {
    x: frame.width - MARGINS.side - radius,
    y: frame.height - MARGINS.bottom - radius,
    radius,
  };
  const coversMoon = moon && getDistance(moon, lowerDisc) < moon.radius + radius;
  return coversMoon ? { ...lowerDisc, x: MARGINS.side + radius } : lowerDisc;
}

/** Returns the magnified view of a compact asterism, or null for any other mansion. */
export function layOutMansionInset(
  mansion: Mansion,
  { field, figure }: MansionChartLayout,
  bodies: readonly ChartBody[],
): MansionInset | null {
  if (!isCompactAsterism(mansion)) return null;

  const { projection, frame } = field;
  const disc = chooseDisc(
    frame,
    bodies.find((body) => body.id === 'moon'),
  );
  const center = getBoxCenter(getBoundingBox(figure.stars));
  const figureRadius = Math.max(...figure.stars.map((star) => getDistance(star, center)));
  const magnification = Math.min(
    MAX_MAGNIFICATION,
    Math.round((disc.radius * FIGURE_RADIUS_FRACTION) / figureRadius),
  );
  const magnifiedProjection = {
    ...projection,
    pointsPerDegree: projection.pointsPerDegree * magnification,
    origin: {
      x: disc.x + (projection.origin.x - center.x) * magnification,
      y: disc.y + (projection.origin.y - center.y) * magnification,
    },
  };
  const { stars, lines } = projectMansionFigure(
    magnifiedProjection,
    [...mansion.stars, ...mansion.contextStars],
    mansion.lines,
  );
  const visibleStars = stars.filter((star) => getDistance(star, disc) < disc.radius);
  return { ...disc, magnification, figure: { stars: visibleStars, lines } };
}
