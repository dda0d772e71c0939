import type { Observer } from '@/domain/astronomy/observer';
import { createHorizontalTrack } from '@/domain/astronomy/track';
import { MS_PER_DAY, MS_PER_HOUR, type TimeInterval } from '@/domain/time/units';

import { findDarkIntervals } from './darkness';
import type { SkyObject } from './sky-object';
import type { ObjectPass } from './sky-object-pass';
import { getSkyTarget } from './sky-object-position';

export interface AltitudeSample {
  instantMs: number;
  altitudeDeg: number;
}

export interface AltitudeCurve {
  interval: TimeInterval;
  /** Equally spaced, with one at each end of `interval`. */
  samples: AltitudeSample[];
  darkIntervals: TimeInterval[];
}

/** About ten minutes a step, which keeps the peak of an object that passes overhead sharp. */
const STEP_COUNT = 144;
const MARGIN_MS = MS_PER_HOUR;

/** 24 hours centred on the transit, moved and extended only to hold `instantMs` and the pass. */
function getCurveInterval(pass: ObjectPass, instantMs: number): TimeInterval {
  const events =
    pass.status === 'crossesHorizon' ? [pass.rise, pass.transit, pass.set] : [pass.transit];
  const instantsMs = [instantMs, ...events.flatMap((event) => event?.instantMs ?? [])];
  const startMs = Math.min(
    pass.transit.instantMs - MS_PER_DAY / 2,
    Math.min(...instantsMs) - MARGIN_MS,
  );
  return { startMs, endMs: Math.max(startMs + MS_PER_DAY, Math.max(...instantsMs) + MARGIN_MS) };
}

/** Samples the altitude over `pass`, which is the result of `findObjectPass` at `instantMs`. */
export function calculateAltitudeCurve(
  object: SkyObject,
  pass: ObjectPass,
  instantMs: number,
  observer: Observer,
): AltitudeCurve {
  const interval = getCurveInterval(pass, instantMs);
  const getPosition = createHorizontalTrack(getSkyTarget(object), interval, observer);
  const stepMs = (interval.endMs - interval.startMs) / STEP_COUNT;
  const samples = Array.from({ length: STEP_COUNT + 1 }, (_, index) => {
    const sampleMs = interval.startMs + index * stepMs;
    return { instantMs: sampleMs, altitudeDeg: getPosition(sampleMs).altitudeDeg };
  });
  return { interval, samples, darkIntervals: findDarkIntervals(interval, observer) };
}
