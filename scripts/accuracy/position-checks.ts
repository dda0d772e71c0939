import { ARCSEC_PER_DEGREE, normalizeSignedDegrees } from '@/domain/astronomy/angles';
import { computeAppearance } from '@/domain/astronomy/appearance';
import type { BodyId } from '@/domain/astronomy/bodies';
import { estimateDeltaTSeconds } from '@/domain/astronomy/delta-t';
import type { Luminary } from '@/domain/astronomy/longitudes';
import { computeLongitudeJ2000Deg } from '@/domain/astronomy/longitudes';
import type { SkyTarget } from '@/domain/astronomy/positions';
import { computePosition } from '@/domain/astronomy/positions';
import { computeSeparationDeg, toUnitVector } from '@/domain/astronomy/vector';

import type { AccuracyCheck, Measurement, ReferenceRow } from './check';
import { measureErrors } from './check';
import { readDeltaTSeconds, readInstantMs, readNumber, readObserver } from './reference-row';
import { readAstrometry, readBodyId, readCatalogStar } from './reference-targets';

const DIRECTION_GROUPS: { name: string; bodies: BodyId[]; toleranceArcsec: number }[] = [
  { name: 'Sun', bodies: ['sun'], toleranceArcsec: 1 },
  { name: 'Moon', bodies: ['moon'], toleranceArcsec: 2 },
  {
    name: 'Mercury to Saturn',
    bodies: ['mercury', 'venus', 'mars', 'jupiter', 'saturn'],
    toleranceArcsec: 2,
  },
  { name: 'Uranus and Neptune', bodies: ['uranus', 'neptune'], toleranceArcsec: 3 },
];

/** The reference has the barycentre of α Centauri AB, and the catalogue has component A. */
const ALPHA_CENTAURI_HIP = '71683';

/** Later reference values of ΔT are predictions. */
const DELTA_T_OBSERVED_END_MS = Date.UTC(2027, 0, 1);

/** Returns the largest separation among the coordinate frames that `row` has. */
function computeDirectionErrorArcsec(target: SkyTarget, row: ReferenceRow): number {
  const position = computePosition(
    target,
    readInstantMs(row, 'utc'),
    readObserver(row),
    readDeltaTSeconds(row),
  );
  const frames = [
    ['right_ascension_deg', 'declination_deg', position.rightAscensionDeg, position.declinationDeg],
    ['azimuth_deg', 'altitude_deg', position.azimuthDeg, position.altitudeDeg],
    [
      'ecliptic_longitude_deg',
      'ecliptic_latitude_deg',
      position.eclipticLongitudeDeg,
      position.eclipticLatitudeDeg,
    ],
  ] as const;
  const separationsDeg = frames
    .filter(([longitudeColumn]) => longitudeColumn in row)
    .map(([longitudeColumn, latitudeColumn, longitudeDeg, latitudeDeg]) =>
      computeSeparationDeg(
        toUnitVector(longitudeDeg, latitudeDeg),
        toUnitVector(readNumber(row, longitudeColumn), readNumber(row, latitudeColumn)),
      ),
    );
  return Math.max(...separationsDeg) * ARCSEC_PER_DEGREE;
}

function measureBodyDirections(rows: ReferenceRow[]): Measurement[] {
  return DIRECTION_GROUPS.map(({ name, bodies, toleranceArcsec }) => {
    const errors = rows
      .filter((row) => bodies.includes(readBodyId(row)))
      .map((row) => computeDirectionErrorArcsec(readBodyId(row), row));
    return measureErrors(`${name}, direction`, '″', toleranceArcsec, errors);
  });
}

function measureAppearances(rows: ReferenceRow[]): Measurement[] {
  const luminaryDistanceErrors: number[] = [];
  const planetDistanceErrors: number[] = [];
  const magnitudeErrors: number[] = [];
  const fractionErrors: number[] = [];
  for (const row of rows) {
    const body = readBodyId(row);
    const { distanceAu, magnitude, illuminatedFraction } = computeAppearance(
      body,
      readInstantMs(row, 'utc'),
      readDeltaTSeconds(row),
    );
    const distanceErrors =
      body === 'sun' || body === 'moon' ? luminaryDistanceErrors : planetDistanceErrors;
    distanceErrors.push(distanceAu / readNumber(row, 'distance_au') - 1);
    if (row.magnitude) magnitudeErrors.push(magnitude - readNumber(row, 'magnitude'));
    if (row.illuminated_fraction) {
      fractionErrors.push(illuminatedFraction - readNumber(row, 'illuminated_fraction'));
    }
  }
  return [
    measureErrors('Sun and Moon, relative distance', '', 3e-5, luminaryDistanceErrors),
    measureErrors('Planets, relative distance with light time', '', 3e-4, planetDistanceErrors),
    measureErrors('Magnitude', '', 0.25, magnitudeErrors),
    measureErrors('Illuminated fraction', '', 0.001, fractionErrors),
  ];
}

function measureDeltaT(rows: ReferenceRow[]): Measurement[] {
  const errors = rows
    .filter((row) => readInstantMs(row, 'utc') < DELTA_T_OBSERVED_END_MS)
    .map((row) => estimateDeltaTSeconds(readInstantMs(row, 'utc')) - readDeltaTSeconds(row));
  return [measureErrors('ΔT model, through 2026', 's', 1, errors)];
}

function measureStars(rows: ReferenceRow[]): Measurement[] {
  const algorithmErrors = rows.map((row) => computeDirectionErrorArcsec(readAstrometry(row), row));
  const catalogErrors = rows
    .filter((row) => row.hip !== ALPHA_CENTAURI_HIP)
    .map((row) => computeDirectionErrorArcsec(readCatalogStar(row), row));
  return [
    measureErrors('Stars from reference astrometry, direction', '″', 3, algorithmErrors),
    measureErrors('Stars from the bundled catalogue, direction', '″', 3, catalogErrors),
  ];
}

function measureLongitudesJ2000(rows: ReferenceRow[]): Measurement[] {
  const computeErrorsArcsec = (body: Luminary) =>
    rows.map((row) => {
      const actualDeg = computeLongitudeJ2000Deg(
        body,
        readInstantMs(row, 'utc'),
        readDeltaTSeconds(row),
      );
      const expectedDeg = readNumber(row, `${body}_longitude_j2000_deg`);
      return normalizeSignedDegrees(actualDeg - expectedDeg) * ARCSEC_PER_DEGREE;
    });
  return [
    measureErrors('Sun, J2000 longitude', '″', 1, computeErrorsArcsec('sun')),
    measureErrors('Moon, J2000 longitude', '″', 2, computeErrorsArcsec('moon')),
  ];
}

export const POSITION_CHECKS: AccuracyCheck[] = [
  { path: 'astronomy/positions.csv', measure: measureBodyDirections },
  { path: 'astronomy/stars.csv', measure: measureStars },
  { path: 'astronomy/ecliptic_j2000.csv', measure: measureLongitudesJ2000 },
  { path: 'astronomy/positions.csv', measure: measureAppearances },
  { path: 'astronomy/positions.csv', measure: measureDeltaT },
];
