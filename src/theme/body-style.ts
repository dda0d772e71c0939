/** The look of the Moon and the Sun, shared by the SVG drawings and the Skia map. */

export const SUN_COLORS = { disc: '#FFE9B8', glow: '#FFC46B' };

export const MOON_COLORS = { lit: '#F4F1E8', unlit: '#3B414F', mare: '#8A8F9A', glow: '#C9D6F5' };

/** The near side's maria as ellipses on a disc of radius 1, north up. */
export const MARIA = [
  { x: -0.23, y: -0.56, radiusX: 0.51, radiusY: 0.44 },
  { x: 0.28, y: -0.45, radiusX: 0.32, radiusY: 0.3 },
  { x: 0.51, y: -0.14, radiusX: 0.34, radiusY: 0.39 },
  { x: 0.82, y: -0.29, radiusX: 0.14, radiusY: 0.24 },
  { x: 0.77, y: 0.14, radiusX: 0.19, radiusY: 0.3 },
  { x: 0.55, y: 0.26, radiusX: 0.14, radiusY: 0.16 },
  { x: -0.27, y: 0.36, radiusX: 0.32, radiusY: 0.31 },
  { x: -0.57, y: 0.41, radiusX: 0.15, radiusY: 0.18 },
  { x: -0.78, y: -0.34, radiusX: 0.3, radiusY: 0.5 },
  { x: -0.67, y: -0.05, radiusX: 0.33, radiusY: 0.45 },
  { x: -0.39, y: 0.14, radiusX: 0.21, radiusY: 0.22 },
  { x: 0.07, y: -0.22, radiusX: 0.17, radiusY: 0.16 },
];

export const MARE_STOPS = [
  { offset: 0, opacity: 0.55 },
  { offset: 0.45, opacity: 0.42 },
  { offset: 1, opacity: 0 },
];

/**
 * Returns the SVG path of the lit part of `disc`. `brightLimbAngleDeg` is the direction of the Sun
 * on screen, clockwise from the positive x axis.
 */
export function createMoonPhasePath(
  illuminatedFraction: number,
  brightLimbAngleDeg: number,
  disc = { x: 0, y: 0, radius: 1 },
): string {
  const { x, y, radius } = disc;
  const angleRad = (brightLimbAngleDeg * Math.PI) / 180;
  const hornX = radius * Math.sin(angleRad);
  const hornY = -radius * Math.cos(angleRad);
  const firstHorn = `${(x + hornX).toFixed(5)},${(y + hornY).toFixed(5)}`;
  const secondHorn = `${(x - hornX).toFixed(5)},${(y - hornY).toFixed(5)}`;
  const terminatorRadius = (radius * Math.abs(2 * illuminatedFraction - 1)).toFixed(5);
  const terminatorSweep = illuminatedFraction > 0.5 ? 1 : 0;
  const rotationDeg = brightLimbAngleDeg.toFixed(3);
  return [
    `M${firstHorn}`,
    `A${radius},${radius} 0 0 1 ${secondHorn}`,
    `A${terminatorRadius},${radius} ${rotationDeg} 0 ${terminatorSweep} ${firstHorn}Z`,
  ].join('');
}
