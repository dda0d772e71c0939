import { Constellation as findIauConstellation } from 'astronomy-engine';

import { normalizeDegrees } from '@/domain/astronomy/angles';
import type { StarColumns } from '@/domain/catalog/load-star-catalog';
import type { Star } from '@/domain/catalog/stars';

import {
  type GeoJsonPosition,
  readCelestialFeatures,
  readCelestialFile,
  readSourceTable,
  roundToDecimals,
} from './sky-sources';
import { writeDataFile } from './write-data-file';

interface Designations {
  bayer?: string;
  flam?: string;
  /** The constellation that the designations name. */
  c?: string;
}

type MotionColumn = 'hip' | 'pm_ra_cosdec_mas_yr' | 'pm_dec_mas_yr' | 'parallax_mas';

/** starnames.json files 44 Lyncis under Ursa Major, where that number belongs to another star. */
const DESIGNATION_CORRECTIONS: Record<number, Designations> = { 47965: { flam: '44', c: 'Lyn' } };

const DEGREES_PER_HOUR = 15;
const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';

/** Prefers a Greek Bayer letter, then the Flamsteed number, then a Latin Bayer letter. */
function selectDesignation({ bayer = '', flam = '' }: Designations): string | null {
  const letter = bayer.replace(/\d/, (digit) => SUPERSCRIPT_DIGITS.charAt(Number(digit)));
  return (/^[α-ω]/.test(bayer) ? letter : flam || letter) || null;
}

function readProperNames(): Map<number, string> {
  const rows = ['named-stars.csv', 'other-star-names.csv'].flatMap((fileName) =>
    readSourceTable<'hip' | 'name'>(fileName),
  );
  return new Map(rows.map((row) => [Number(row.hip), row.name]));
}

/** Joins the source tables into the catalogue, brightest star first. */
export function readStars(): Star[] {
  const designationsByHip = {
    ...readCelestialFile<Record<number, Designations>>('starnames.json'),
    ...DESIGNATION_CORRECTIONS,
  };
  const properNameByHip = readProperNames();
  const motionByHip = new Map(
    readSourceTable<MotionColumn>('proper-motion.csv').map((row) => [Number(row.hip), row]),
  );

  return readCelestialFeatures<number, GeoJsonPosition, { mag: number; bv: string }>('stars.6.json')
    .sort((first, second) => first.properties.mag - second.properties.mag || first.id - second.id)
    .map(({ id: hip, geometry, properties }, index) => {
      const motion = motionByHip.get(hip);
      if (!motion) throw new Error(`proper-motion.csv has no row for HIP ${hip}`);
      const rightAscensionDeg = roundToDecimals(normalizeDegrees(geometry.coordinates[0]), 4);
      const declinationDeg = geometry.coordinates[1];
      const { symbol } = findIauConstellation(rightAscensionDeg / DEGREES_PER_HOUR, declinationDeg);
      const designations = designationsByHip[hip];
      return {
        index,
        hip,
        rightAscensionDeg,
        declinationDeg,
        magnitude: properties.mag,
        // Two stars have no B-V and three no proper motion: 0 draws them white and keeps them fixed.
        colorIndex: roundToDecimals(Number(properties.bv), 2),
        properMotionRaMasPerYear: Number(motion.pm_ra_cosdec_mas_yr),
        properMotionDecMasPerYear: Number(motion.pm_dec_mas_yr),
        parallaxMas: motion.parallax_mas === '' ? null : Number(motion.parallax_mas),
        // A few designations predate the IAU boundaries and name a neighbouring constellation.
        designation: designations?.c === symbol ? selectDesignation(designations) : null,
        constellationId: symbol,
        properName: properNameByHip.get(hip) ?? null,
      };
    });
}

export function getSourceStar(stars: readonly Star[], hipCell: string): Star {
  const star = stars.find(({ hip }) => hip === Number(hipCell));
  if (!star) throw new Error(`HIP "${hipCell}" is not in the catalogue`);
  return star;
}

export function generateStars(stars: readonly Star[]): void {
  const columns: StarColumns = {
    rightAscensionDeg: stars.map((star) => star.rightAscensionDeg),
    declinationDeg: stars.map((star) => star.declinationDeg),
    magnitude: stars.map((star) => star.magnitude),
    colorIndex: stars.map((star) => star.colorIndex),
    properMotionRaMasPerYear: stars.map((star) => star.properMotionRaMasPerYear),
    properMotionDecMasPerYear: stars.map((star) => star.properMotionDecMasPerYear),
    parallaxMas: stars.map((star) => star.parallaxMas),
    designation: stars.map((star) => star.designation),
    constellationId: stars.map((star) => star.constellationId),
    properNameByHip: Object.fromEntries(
      stars.flatMap(({ hip, properName }) => (properName === null ? [] : [[hip, properName]])),
    ),
  };
  const hips = stars.map((star) => star.hip);
  writeDataFile('stars.json', columns);
  writeDataFile('star-hips.json', hips);
}
