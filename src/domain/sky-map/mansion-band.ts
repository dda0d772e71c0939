import { eclipticToEquatorialJ2000 } from '@/domain/astronomy/coordinates';
import type { Matrix3, Vector3 } from '@/domain/astronomy/vector';
import { toUnitVector, transformVector } from '@/domain/astronomy/vector';
import { getSectorStartDeg, MANSION_COUNT, MANSION_WIDTH_DEG } from '@/domain/mansions/sectors';

import type { PackedPoints } from './projection';
import { packVectors, projectFigure } from './projection';

interface BandGeometry {
  /** Line segments of both edges and of the boundaries between sectors. */
  outline: PackedPoints;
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

const SEGMENTS_PER_SIDE = 3;
const DASH_COUNT = 360;
const DASH_LENGTH_DEG = 0.4;

let bandVectors: BandGeometry | undefined;
let scaleVectors: Float32Array | undefined;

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

  return {
    // The fourth side of a sector is the second of the previous one.
    outline: packSectors((index) => listSectorSides(index).slice(0, 3).flat()),
    sectorCenters: packSectors((index) => [toSectorVector(index, 0.5, 0)]),
    sectorEdges: packSectors((index) => [toSectorVector(index, 0.5, -1)]),
  };
}

/**
 * Returns the degree ticks of the northern edge and the dashes of the ecliptic, as line segments in
 * J2000 unit vectors. They are no part of a scene, because only a zoomed map draws them.
 */
export function getBandScaleVectors(): Float32Array {
  if (scaleVectors) return scaleVectors;
  const ticks = listVectors(360, (longitudeDeg) => [
    toEclipticVector(longitudeDeg, BAND_LATITUDE_DEG),
    toEclipticVector(longitudeDeg, BAND_LATITUDE_DEG - (longitudeDeg % 5 === 0 ? 0.9 : 0.5)),
  ]);
  const dashes = listVectors(DASH_COUNT, (dashIndex) => {
    const longitudeDeg = (360 * dashIndex) / DASH_COUNT;
    return [toEclipticVector(longitudeDeg, 0), toEclipticVector(longitudeDeg + DASH_LENGTH_DEG, 0)];
  });

  scaleVectors = packVectors(ticks.concat(dashes));
  return scaleVectors;
}

export function projectMansionBand(horizonMatrix: Matrix3): MansionBand {
  bandVectors ??= createBandVectors();
  return {
    outline: projectFigure(bandVectors.outline, horizonMatrix),
    sectorCenters: projectFigure(bandVectors.sectorCenters, horizonMatrix),
    sectorEdges: projectFigure(bandVectors.sectorEdges, horizonMatrix),
    pole: transformVector(horizonMatrix, toEclipticVector(0, 90)),
  };
}

/** Projects the outline of a sector, as line segments that also form a polygon. */
export function projectSector(index: number, horizonMatrix: Matrix3): PackedPoints {
  return projectFigure(packVectors(listSectorSides(index).flat()), horizonMatrix);
}
