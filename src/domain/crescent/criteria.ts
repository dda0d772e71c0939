/**
 * B. D. Yallop, "A Method for Predicting the First Sighting of the New Crescent Moon", NAO Technical
 * Note 69 (1997). M. Sh. Odeh, "New Criterion for Lunar Crescent Visibility", Experimental
 * Astronomy 18 (2004).
 */

/** From easily visible to the naked eye (A) to below the Danjon limit (F). */
export const YALLOP_CLASSES = ['A', 'B', 'C', 'D', 'E', 'F'] as const;

/** Naked eye (A), optical aid and possibly naked eye (B), optical aid only (C), not visible (D). */
export const ODEH_ZONES = ['A', 'B', 'C', 'D'] as const;

/** The values of q between consecutive classes. A boundary belongs to the worse class. */
export const YALLOP_BOUNDARIES = [0.216, -0.014, -0.16, -0.232, -0.293] as const;

/** The values of V between consecutive zones. A boundary belongs to the better zone. */
export const ODEH_BOUNDARIES = [5.65, 2, -0.96] as const;

export type YallopClass = (typeof YALLOP_CLASSES)[number];
export type OdehZone = (typeof ODEH_ZONES)[number];

/** Airless angles between the centres of the Sun and the Moon. */
export interface CrescentArcs {
  /** ARCL: the angular separation. */
  elongationDeg: number;
  /** ARCV: the Moon's altitude minus the Sun's. */
  arcOfVisionDeg: number;
  /** DAZ: the Sun's azimuth minus the Moon's. */
  relativeAzimuthDeg: number;
  /** W: the width of the crescent at its middle. */
  widthArcmin: number;
}

export interface YallopResult extends CrescentArcs {
  q: number;
  visibilityClass: YallopClass;
}

export interface OdehResult extends CrescentArcs {
  v: number;
  zone: OdehZone;
}

/** The part of the limiting arc of vision that depends on the width. Both criteria share it. */
function computeWidthTermDeg(widthArcmin: number): number {
  return ((-0.1018 * widthArcmin + 0.7319) * widthArcmin - 6.3226) * widthArcmin;
}

export function getYallopClass(q: number): YallopClass {
  return YALLOP_CLASSES[YALLOP_BOUNDARIES.filter((boundary) => q <= boundary).length]!;
}

export function getOdehZone(v: number): OdehZone {
  return ODEH_ZONES[ODEH_BOUNDARIES.filter((boundary) => v < boundary).length]!;
}

export function evaluateYallop(geocentric: CrescentArcs): YallopResult {
  const limitDeg = 11.8371 + computeWidthTermDeg(geocentric.widthArcmin);
  const q = (geocentric.arcOfVisionDeg - limitDeg) / 10;
  return { ...geocentric, q, visibilityClass: getYallopClass(q) };
}

export function evaluateOdeh(topocentric: CrescentArcs): OdehResult {
  const limitDeg = 7.1651 + computeWidthTermDeg(topocentric.widthArcmin);
  const v = topocentric.arcOfVisionDeg - limitDeg;
  return { ...topocentric, v, zone: getOdehZone(v) };
}

export function isYallopClassVisible(visibilityClass: YallopClass): boolean {
  return visibilityClass !== 'E' && visibilityClass !== 'F';
}

export function isOdehZoneVisible(zone: OdehZone): boolean {
  return zone !== 'D';
}

/** True when at least one criterion allows a sighting, with optical aid if need be. */
export function isSightingPossible(yallop: YallopResult, odeh: OdehResult): boolean {
  return isYallopClassVisible(yallop.visibilityClass) || isOdehZoneVisible(odeh.zone);
}
