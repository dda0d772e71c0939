import { DEGREES_PER_RADIAN, normalizeDegrees, RADIANS_PER_DEGREE } from './angles';

export interface Vector3 {
  x: number;
  y: number;
  z: number;
}

/** A 3×3 matrix in row-major order. */
export type Matrix3 = readonly [
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
  number,
];

export function fromSpherical(longitudeRad: number, latitudeRad: number, length: number): Vector3 {
  const planarLength = length * Math.cos(latitudeRad);
  return {
    x: planarLength * Math.cos(longitudeRad),
    y: planarLength * Math.sin(longitudeRad),
    z: length * Math.sin(latitudeRad),
  };
}

/** Accepts ecliptic longitude and latitude, or right ascension and declination. */
export function toUnitVector(longitudeDeg: number, latitudeDeg: number): Vector3 {
  return fromSpherical(longitudeDeg * RADIANS_PER_DEGREE, latitudeDeg * RADIANS_PER_DEGREE, 1);
}

/** Returns the angle from the x axis towards the y axis, in [0, 360). */
export function getLongitudeDeg(vector: Vector3): number {
  return normalizeDegrees(Math.atan2(vector.y, vector.x) * DEGREES_PER_RADIAN);
}

export function getLatitudeDeg({ x, y, z }: Vector3): number {
  return Math.atan2(z, Math.sqrt(x * x + y * y)) * DEGREES_PER_RADIAN;
}

export function getLength({ x, y, z }: Vector3): number {
  return Math.sqrt(x * x + y * y + z * z);
}

export function scaleVector(vector: Vector3, factor: number): Vector3 {
  return { x: vector.x * factor, y: vector.y * factor, z: vector.z * factor };
}

export function normalizeVector(vector: Vector3): Vector3 {
  return scaleVector(vector, 1 / getLength(vector));
}

export function addVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x + b.x, y: a.y + b.y, z: a.z + b.z };
}

export function subtractVectors(a: Vector3, b: Vector3): Vector3 {
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
}

export function computeDotProduct(a: Vector3, b: Vector3): number {
  return a.x * b.x + a.y * b.y + a.z * b.z;
}

export function computeCrossProduct(a: Vector3, b: Vector3): Vector3 {
  return { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
}

/** Returns the angle between vectors of any length. Unlike acos, atan2 is exact near 0° and 180°. */
export function computeSeparationDeg(a: Vector3, b: Vector3): number {
  const crossProduct = computeCrossProduct(a, b);
  return Math.atan2(getLength(crossProduct), computeDotProduct(a, b)) * DEGREES_PER_RADIAN;
}

/** A positive `angleRad` turns the vector from y towards z. */
export function rotateAboutX({ x, y, z }: Vector3, angleRad: number): Vector3 {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x, y: y * cosine - z * sine, z: y * sine + z * cosine };
}

/** A positive `angleRad` turns the vector from x towards y, which increases its longitude. */
export function rotateAboutZ({ x, y, z }: Vector3, angleRad: number): Vector3 {
  const cosine = Math.cos(angleRad);
  const sine = Math.sin(angleRad);
  return { x: x * cosine - y * sine, y: x * sine + y * cosine, z };
}

export function transformVector(matrix: Matrix3, { x, y, z }: Vector3): Vector3 {
  return {
    x: matrix[0] * x + matrix[1] * y + matrix[2] * z,
    y: matrix[3] * x + matrix[4] * y + matrix[5] * z,
    z: matrix[6] * x + matrix[7] * y + matrix[8] * z,
  };
}

/** Returns the matrix of a linear `transform`, whose columns are the images of the axes. */
export function createMatrix(transform: (vector: Vector3) => Vector3): Matrix3 {
  const xAxis = transform({ x: 1, y: 0, z: 0 });
  const yAxis = transform({ x: 0, y: 1, z: 0 });
  const zAxis = transform({ x: 0, y: 0, z: 1 });
  return [xAxis.x, yAxis.x, zAxis.x, xAxis.y, yAxis.y, zAxis.y, xAxis.z, yAxis.z, zAxis.z];
}
