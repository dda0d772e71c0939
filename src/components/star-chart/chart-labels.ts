import { findNamedStar } from '@/domain/catalog/load-named-stars';
import { getStarByHip } from '@/domain/catalog/stars';
import type { Language } from '@/domain/language';
import { loadMansions } from '@/domain/mansions/load-mansions';
import { getDistance } from '@/domain/sky-map/plane';
import type { ChartBody } from '@/domain/star-chart/chart-bodies';
import type { LabelConstraints } from '@/domain/star-chart/label-layout';
import { listPositionsAround } from '@/domain/star-chart/label-layout';
import type { Disc } from '@/domain/star-chart/shapes';
import { getDiscBox } from '@/domain/star-chart/shapes';
import type { ChartStar, StarField, StarFigure } from '@/domain/star-chart/star-field';
import { loadConstellationText, loadStarText } from '@/i18n/load-heritage-texts';
import { findStarName, getSkyObjectName } from '@/i18n/sky-object-name';

import type { LabelStyle, TextLabel } from '../graphics/text-label';
import { createTextLabel } from '../graphics/text-label';

export const LABEL_STYLES = {
  subject: { variant: 'caption', weight: 'medium', color: 'heritageBright' },
  body: { variant: 'caption', weight: 'semibold', color: 'textPrimary' },
  star: { variant: 'caption', color: 'mapStarLabel' },
  figure: { variant: 'mapLabel', color: 'mapLabel' },
  scale: { variant: 'mapLabel', color: 'heritage' },
} satisfies Record<string, LabelStyle>;

const MARGINS = { side: 8, top: 4, bottom: 20 };
const STAR_CLEARANCE = 4;
const MAX_PROMINENT_MAGNITUDE = 3.6;
const MAX_AVOIDED_MAGNITUDE = 4.6;
const MAX_STAR_NAME_COUNT = 4;
/** The label of a star closer than this to a brighter one would be read as the brighter star's. */
const MIN_LABELED_STAR_DISTANCE = 32;

export function createDiscLabel(text: string, style: LabelStyle, disc: Disc): TextLabel {
  return createTextLabel(text, style, (size) => listPositionsAround(disc, size));
}

export function getStarDisc({ x, y }: ChartStar): Disc {
  return { x, y, radius: STAR_CLEARANCE };
}

/** A label beside a star that one of `discs` covers or surrounds would be read as that disc's. */
function excludeCoveredStars(stars: readonly ChartStar[], discs: readonly Disc[]): ChartStar[] {
  return stars.filter((star) => discs.every((disc) => getDistance(star, disc) > disc.radius));
}

export function listBodyLabels(bodies: readonly ChartBody[], language: Language): TextLabel[] {
  return bodies
    .map((body) =>
      createDiscLabel(
        getSkyObjectName({ kind: 'planet', body: body.id }, language),
        LABEL_STYLES.body,
        body,
      ),
    )
    .reverse();
}

/** Names the brightest stars of the chart's subject, and gives the others their letters. */
export function listFigureLabels(
  stars: readonly ChartStar[],
  discs: readonly Disc[],
  language: Language,
): TextLabel[] {
  return excludeCoveredStars(stars, discs).flatMap((star, rank) => {
    const name = rank < MAX_STAR_NAME_COUNT ? findStarName(star.hip, language) : null;
    const text = name ?? getStarByHip(star.hip).designation;
    return text === null ? [] : createDiscLabel(text, LABEL_STYLES.subject, getStarDisc(star));
  });
}

/** Some stars bear the name of a mansion that lies elsewhere: Subra is al-Zubrah. */
function hasUnrelatedMansionName(hip: number): boolean {
  const star = findNamedStar(hip);
  return (
    star?.mansionIndex === null &&
    loadMansions().some((mansion) => mansion.nameArabic === star.nameArabic)
  );
}

function hasBrighterNeighbor(star: ChartStar, stars: readonly ChartStar[]): boolean {
  return stars.some(
    (other) =>
      other.magnitude < star.magnitude && getDistance(star, other) < MIN_LABELED_STAR_DISTANCE,
  );
}

/** Labels the brightest stars outside `figure` that have a story. */
export function listFieldStarLabels(
  field: StarField,
  figure: StarFigure,
  discs: readonly Disc[],
  language: Language,
): TextLabel[] {
  const { headerBottom, height } = field.frame;
  const stars = field.stars.filter(
    ({ hip, magnitude, y }) =>
      magnitude <= MAX_PROMINENT_MAGNITUDE &&
      y > headerBottom + MARGINS.top &&
      y < height - MARGINS.bottom &&
      !figure.stars.some((star) => star.hip === hip),
  );
  return excludeCoveredStars(stars, discs)
    .filter((star) => !hasUnrelatedMansionName(star.hip) && !hasBrighterNeighbor(star, stars))
    .flatMap((star) => {
      const text = loadStarText(star.hip, language);
      return text ? createDiscLabel(text.name, LABEL_STYLES.star, getStarDisc(star)) : [];
    })
    .slice(0, MAX_STAR_NAME_COUNT);
}

export function listConstellationLabels(
  labels: StarField['constellationLabels'],
  language: Language,
): TextLabel[] {
  return labels.map(({ constellationId, x, y }) =>
    createTextLabel(
      loadConstellationText(constellationId, language).name,
      LABEL_STYLES.figure,
      (size) => [{ x, y, anchor: 'center' }, ...listPositionsAround({ x, y, radius: 0 }, size)],
    ),
  );
}

/** Keeps labels below the header, off `discs` and bright stars, and if possible off the rest. */
export function createChartConstraints(
  field: StarField,
  figure: StarFigure,
  discs: readonly Disc[],
): Required<LabelConstraints> {
  const { width, height, headerBottom } = field.frame;
  const listStarsTo = (magnitude: number) =>
    field.stars.filter((star) => star.magnitude <= magnitude);
  const stars = [...figure.stars, ...listStarsTo(MAX_PROMINENT_MAGNITUDE)];
  return {
    bounds: {
      left: MARGINS.side,
      top: headerBottom + MARGINS.top,
      right: width - MARGINS.side,
      bottom: height - MARGINS.bottom,
    },
    obstacles: [...discs, ...stars.map(getStarDisc)].map(getDiscBox),
    avoidedSegments: [
      ...figure.lines,
      ...field.lines,
      ...listStarsTo(MAX_AVOIDED_MAGNITUDE).map((star) => ({ start: star, end: star })),
    ],
  };
}
