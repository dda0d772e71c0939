import { toEpochDay } from '@/domain/time/civil-date';
import { toCivilDateTime } from '@/domain/time/time-zone';
import { MINUTES_PER_HOUR } from '@/domain/time/units';

import type { TimeUnit } from './map-time';
import { shiftInstant } from './map-time';

export interface RulerTick {
  /** In points from the needle; later times are positive. */
  offset: number;
  rank: 'major' | 'medium' | 'minor';
  /** The instant that a major tick is labelled with. */
  labelInstantMs: number | null;
}

const TICK_SPACING = 10;

/** Periods count ticks. Dragging hours moves by ten minutes, so that the sky turns smoothly. */
const SCALES = {
  minute: { ticksPerUnit: 1, mediumPeriod: 5, majorPeriod: 10, stepsPerUnit: 1 },
  hour: { ticksPerUnit: 2, mediumPeriod: 2, majorPeriod: 6, stepsPerUnit: 6 },
  day: { ticksPerUnit: 1, mediumPeriod: 1, majorPeriod: 7, stepsPerUnit: 1 },
};

/** Returns how many of `unit` pass the needle when the ruler moves by `distance` points. */
export function getDraggedAmount(distance: number, unit: TimeUnit): number {
  const { ticksPerUnit, stepsPerUnit } = SCALES[unit];
  return Math.round((distance / (TICK_SPACING * ticksPerUnit)) * stepsPerUnit) / stepsPerUnit;
}

function getTickRank(tickIndex: number, unit: TimeUnit): RulerTick['rank'] {
  if (tickIndex % SCALES[unit].majorPeriod === 0) return 'major';
  return tickIndex % SCALES[unit].mediumPeriod === 0 ? 'medium' : 'minor';
}

/** Lists the ticks of a ruler `width` points wide whose needle stands at `instantMs`. */
export function listRulerTicks(
  instantMs: number,
  unit: TimeUnit,
  timeZone: string,
  width: number,
): RulerTick[] {
  const { ticksPerUnit } = SCALES[unit];
  const dateTime = toCivilDateTime(instantMs, timeZone);
  const readings = {
    minute: dateTime.minute,
    hour: dateTime.hour + dateTime.minute / MINUTES_PER_HOUR,
    day: toEpochDay(dateTime),
  };
  const needleIndex = readings[unit] * ticksPerUnit;
  const halfCount = width / 2 / TICK_SPACING;

  const ticks: RulerTick[] = [];
  for (let index = Math.ceil(needleIndex - halfCount); index <= needleIndex + halfCount; index++) {
    const rank = getTickRank(index, unit);
    const amount = (index - needleIndex) / ticksPerUnit;
    ticks.push({
      offset: (index - needleIndex) * TICK_SPACING,
      rank,
      labelInstantMs: rank === 'major' ? shiftInstant(instantMs, unit, amount, timeZone) : null,
    });
  }
  return ticks;
}
