declare module 'magvar' {
  /** The first year of the bundled World Magnetic Model. */
  export const MODEL_EPOCH: number;
  /** The first year in which the model is no longer valid. */
  export const MODEL_VALID_UNTIL: number;
  /** Returns the declination in degrees, positive east. Logs a warning outside the model's years. */
  export function magvar(
    latitudeDeg: number,
    longitudeDeg: number,
    altitudeKm: number,
    date: Date,
  ): number;
}
