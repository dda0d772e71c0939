export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MS_PER_HOUR = 3_600_000;
export const MS_PER_DAY = 86_400_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

/** A half-open range of instants in Unix milliseconds: `startMs` is inside, `endMs` is not. */
export interface TimeInterval {
  startMs: number;
  endMs: number;
}
