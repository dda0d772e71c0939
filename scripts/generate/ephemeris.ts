/**
 * Truncates VSOP87D (Bretagnon and Francou, 1988) and ELP/MPP02 (Chapront and Francou, 2003) and
 * converts both to the one format that src/domain/astronomy/series.ts evaluates.
 */
import elpMoon from 'astronomia/data/elpMppDe';
import earth from 'astronomia/data/vsop87Dearth';
import jupiter from 'astronomia/data/vsop87Djupiter';
import mars from 'astronomia/data/vsop87Dmars';
import mercury from 'astronomia/data/vsop87Dmercury';
import neptune from 'astronomia/data/vsop87Dneptune';
import saturn from 'astronomia/data/vsop87Dsaturn';
import uranus from 'astronomia/data/vsop87Duranus';
import venus from 'astronomia/data/vsop87Dvenus';

import { RADIANS_PER_ARCSEC } from '@/domain/astronomy/angles';
import type { PlanetId } from '@/domain/astronomy/bodies';
import { KM_PER_AU } from '@/domain/astronomy/bodies';
import type { PackedOrbitSeries } from '@/domain/astronomy/series';

import type { RowConverter, SourceSeries, Term } from './ephemeris-truncation';
import { truncateSeries } from './ephemeris-truncation';
import { writeDataFile } from './write-data-file';

type SourceOrbit = Record<'L' | 'B' | 'R', SourceSeries>;

const CENTURIES_PER_MILLENNIUM = 10;

/** The Moon's distance affects its direction only through parallax. */
const MOON_ARCSEC_PER_KM = 0.1;

/** A VSOP87 row is a cosine term in radians or au, with time in Julian millennia. */
function convertVsopRow(
  [amplitude, phase, frequency]: number[],
  power: number,
  unitScale: number,
): Term {
  return {
    amplitude: (amplitude! * unitScale) / CENTURIES_PER_MILLENNIUM ** power,
    phase: phase!,
    frequency: frequency! / CENTURIES_PER_MILLENNIUM,
    acceleration: 0,
  };
}

/** An ELP row is a sine term in arcseconds or kilometres, with time in Julian centuries. */
function convertElpRow([amplitude, phase, frequency, acceleration]: number[]): Term {
  return {
    amplitude: amplitude!,
    phase: phase! - Math.PI / 2,
    frequency: frequency!,
    acceleration: acceleration!,
  };
}

/** `minimumDistanceAu` is the closest approach to the Earth, where a term has its largest effect. */
function buildPlanetOrbit(
  source: SourceOrbit,
  semiMajorAxisAu: number,
  minimumDistanceAu: number,
): PackedOrbitSeries {
  const convertAngleRow: RowConverter = (row, power) =>
    convertVsopRow(row, power, 1 / RADIANS_PER_ARCSEC);
  const convertDistanceRow: RowConverter = (row, power) => convertVsopRow(row, power, KM_PER_AU);
  const angleMagnification = semiMajorAxisAu / minimumDistanceAu;
  const arcsecPerKm = 1 / (minimumDistanceAu * KM_PER_AU * RADIANS_PER_ARCSEC);
  return {
    longitudeArcsec: truncateSeries(source.L, convertAngleRow, angleMagnification),
    latitudeArcsec: truncateSeries(source.B, convertAngleRow, angleMagnification),
    distanceKm: truncateSeries(source.R, convertDistanceRow, arcsecPerKm),
  };
}

function buildMoonOrbit(): PackedOrbitSeries {
  // astronomia declares its empty list of T³ latitude terms as undefined[].
  const source: SourceOrbit = { ...elpMoon, B: { ...elpMoon.B, 3: [] } };
  // The mean longitude W1 is a polynomial: each coefficient becomes a term of zero frequency.
  const longitudeRows = elpMoon.W1.map((coefficientRad, power) => [
    [coefficientRad / RADIANS_PER_ARCSEC, Math.PI / 2, 0, 0],
    ...(source.L[power] ?? []),
  ]);
  return {
    longitudeArcsec: truncateSeries(longitudeRows, convertElpRow, 1),
    latitudeArcsec: truncateSeries(source.B, convertElpRow, 1),
    distanceKm: truncateSeries(source.R, convertElpRow, MOON_ARCSEC_PER_KM),
  };
}

export function generateEphemeris(): void {
  const planetOrbits: Record<PlanetId, PackedOrbitSeries> = {
    mercury: buildPlanetOrbit(mercury, 0.387, 0.55),
    venus: buildPlanetOrbit(venus, 0.723, 0.27),
    mars: buildPlanetOrbit(mars, 1.524, 0.37),
    jupiter: buildPlanetOrbit(jupiter, 5.2, 3.95),
    saturn: buildPlanetOrbit(saturn, 9.55, 8),
    uranus: buildPlanetOrbit(uranus, 19.2, 17.3),
    neptune: buildPlanetOrbit(neptune, 30.1, 28.8),
  };
  // An error in the Earth's position is largest in the direction of Venus at inferior conjunction.
  writeDataFile('orbit-earth.json', buildPlanetOrbit(earth, 1, 0.27));
  writeDataFile('orbit-moon.json', buildMoonOrbit());
  writeDataFile('orbit-planets.json', planetOrbits);
}
