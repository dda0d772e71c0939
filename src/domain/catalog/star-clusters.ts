import type { EquatorialCoordinates } from '@/domain/astronomy/coordinates';

export type StarClusterId = 'M44' | 'M45';

/** An open cluster. Its coordinates are J2000. */
export interface StarCluster extends EquatorialCoordinates {
  diameterDeg: number;
  magnitude: number;
}

/** The two clusters that mark mansions: Praesepe and the Pleiades. */
export const STAR_CLUSTERS: Record<StarClusterId, StarCluster> = {
  M44: { rightAscensionDeg: 130.025, declinationDeg: 19.983, diameterDeg: 1.5, magnitude: 3.1 },
  M45: { rightAscensionDeg: 56.75, declinationDeg: 24.117, diameterDeg: 1.8, magnitude: 1.2 },
};
