import { eclipticToEquatorialJ2000 } from '@/domain/astronomy/coordinates';
import type { Matrix3, Vector3 } from '@/domain/astronomy/vector';
import { toUnitVector, transformVector } from '@/domain/astronomy/vector';
import { getSectorStartDeg, MANSION_COUNT, MANSION_WIDTH_DEG } from '@/domain/mansions/sectors';

import type { PackedPoints } from './projection';
import { packVectors, projectVectors } from './projection';

interface BandGeometry {
  /** Line segments of both edges and of the boundaries between sectors. */
  outline: PackedPoints;
  /** Line segments, one for each degree along the northern edge. */
  ticks: PackedPoints;
  /** Line segments. */
  eclipticDashes: PackedPoints;
  /** The centre of each sector, from mansion 1. */
  sectorCenters: PackedPoints;
  /** The middle of each sector's southern edge. */
  sectorEdges: PackedPoints;
}

export interface MansionBand extends BandGeometry {
  /** The north pole of the ecliptic, in the horizon frame. */
  pole: Vector3;
}

/** The band reaches this ecliptic latitude on both sides. */
export const BAND_LATITUDE_DEG = 8;

const SEGMENTS_PER_SIDE = 4;
const DASH_COUNT = 240;
const DASH_LENGTH_DEG = 0.6;

let bandVectors: BandGeometry | undefined;

function toEclipticVector(longitudeDeg: number, latitudeDeg: number): Vector3 {
  return eclipticToEquatorialJ2000(toUnitVector(longitudeDeg, latitudeDeg));
}

/** `along` runs from 0 to 1 with longitude, and `across` from -1 in the south to 1 in the north. */
function toSectorVector(index: number, along: number, across: number): Vector3 {
  return toEclipticVector(
    getSectorStartDeg(index) + along * MANSION_WIDTH_DEG,
    across * BAND_LATITUDE_DEG,
  );
}

function listVectors(count: number, getVectors: (index: number) => Vector3[]): Vector3[] {
  return Array.from({ length: count }, (_, index) => getVectors(index)).flat();
}

/** Returns a sector's sides in order round it, each as the ends of its line segments. */
function listSectorSides(index: number): Vector3[][] {
  const curves = [
    (fraction: number) => toSectorVector(index, fraction, -1),
    (fraction: number) => toSectorVector(index, 1, 2 * fraction - 1),
    (fraction: number) => toSectorVector(index, 1 - fraction, 1),
    (fraction: number) => toSectorVector(index, 0, 1 - 2 * fraction),
  ];
  return curves.map((getVector) =>
    listVectors(SEGMENTS_PER_SIDE, (step) => [
      getVector(step / SEGMENTS_PER_SIDE),
      getVector((step + 1) / SEGMENTS_PER_SIDE),
    ]),
  );
}

function createBandVectors(): BandGeometry {
  const packSectors = (getVectors: (index: number) => Vector3[]) =>
    packVectors(listVectors(MANSION_COUNT, (offset) => getVectors(offset + 1)));
  const ticks = listVectors(360, (longitudeDeg) => [
    toEclipticVector(longitudeDeg, BAND_LATITUDE_DEG),
    toEclipticVector(longitudeDeg, BAND_LATITUDE_DEG - (longitudeDeg % 5 === 0 ? 0.9 : 0.5)),
  ]);
  const dashes = listVectors(DASH_COUNT, (dashIndex) => {
    const longitudeDeg = (360 * dashIndex) / DASH_COUNT;
    return [toEclipticVector(longitudeDeg, 0), toEclipticVector(longitudeDeg + DASH_LENGTH_DEG, 0)];
  });

  return {
    // The fourth side of a sector is the second of the previous one.
    outline: packSectors((index) => listSectorSides(index).slice(0, 3).flat()),
    ticks: packVectors(ticks),
    eclipticDashes: packVectors(dashes),
    sectorCenters: packSectors((index) => [toSectorVector(index, 0.5, 0)]),
    sectorEdges: packSectors((index) => [toSectorVector(index, 0.5, -1)]),
  };
}

export function projectMansionBand(horizonMatrix: Matrix3): MansionBand {
  bandVectors ??= createBandVectors();
  return {
    outline: projectVectors(bandVectors.outline, horizonMatrix),
    ticks: projectVectors(bandVectors.ticks, horizonMatrix, 0),
    eclipticDashes: projectVectors(bandVectors.eclipticDashes, horizonMatrix, 0),
    sectorCenters: projectVectors(bandVectors.sectorCenters, horizonMatrix),
    sectorEdges: projectVectors(bandVectors.sectorEdges, horizonMatrix),
    pole: transformVector(horizonMatrix, toEclipticVector(0, 90)),
  };
}

/** Projects the outline of a sector, as line segments that also form a polygon. */
export function projectSector(index: number, horizonMatrix: Matrix3): PackedPoints {
  return projectVectors(packVectors(listSectorSides(index).flat()), horizonMatrix);
}
