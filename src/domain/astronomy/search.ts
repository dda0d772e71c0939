/** The event search: every event is a zero of a smooth function of time. */
import type { TimeInterval } from '../time/units';
import { MS_PER_MINUTE } from '../time/units';

export interface Crossing {
  instantMs: number;
  /** True when the function goes from negative to positive. */
  isAscending: boolean;
}

type TimeFunction = (instantMs: number) => number;

interface Sample {
  instantMs: number;
  value: number;
}

const MAX_ITERATION_COUNT = 60;

/** The secant method converges superlinearly, so the error is far smaller than the last step. */
const BRACKETED_STEP_LIMIT_MS = 100;

/** The Moon's speed changes by under 3% a day, so a last step of 30 s leaves under 0.3 s. */
const NEAR_LINEAR_STEP_LIMIT_MS = 30_000;

function takeSample(getValue: TimeFunction, instantMs: number): Sample {
  return { instantMs, value: getValue(instantMs) };
}

function haveOppositeSigns(a: Sample, b: Sample): boolean {
  return a.value < 0 !== b.value < 0;
}

/**
 * The secant method. When `first` and `second` bracket the zero, a step that would leave the
 * bracket becomes a bisection (Dekker's method).
 */
function refineZeroMs(
  getValue: TimeFunction,
  first: Sample,
  second: Sample,
  stepLimitMs: number,
): number {
  let previous = first;
  let current = second;
  let opposite: Sample | null = null;
  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    if (current.value === 0) return Math.round(current.instantMs);
    if (haveOppositeSigns(previous, current)) opposite = previous;

    const slope = (current.value - previous.value) / (current.instantMs - previous.instantMs);
    let stepMs = -current.value / slope;
    if (opposite) {
      const bracketMs = opposite.instantMs - current.instantMs;
      const fraction = stepMs / bracketMs;
      if (!(fraction >= 0 && fraction <= 1)) stepMs = bracketMs / 2;
    }
    if (Math.abs(stepMs) < stepLimitMs) return Math.round(current.instantMs + stepMs);

    previous = current;
    current = takeSample(getValue, current.instantMs + stepMs);
  }
  throw new RangeError(`getValue has no zero near instantMs ${first.instantMs}`);
}

/** Ternary search, to the minute, for the maximum (`sign` 1) or minimum (−1) between two instants. */
function findExtremum(
  getValue: TimeFunction,
  startMs: number,
  endMs: number,
  sign: number,
): Sample {
  let lowerMs = startMs;
  let upperMs = endMs;
  while (upperMs - lowerMs > MS_PER_MINUTE) {
    const thirdMs = (upperMs - lowerMs) / 3;
    if (sign * getValue(lowerMs + thirdMs) < sign * getValue(upperMs - thirdMs)) lowerMs += thirdMs;
    else upperMs -= thirdMs;
  }
  return takeSample(getValue, (lowerMs + upperMs) / 2);
}

/** Returns 0 at the first and last sample, which lack a neighbour. */
function computeSecondDifference(samples: Sample[], index: number): number {
  if (index === 0 || index === samples.length - 1) return 0;
  return samples[index - 1]!.value - 2 * samples[index]!.value + samples[index + 1]!.value;
}

/**
 * Tests whether the function could reach zero between `samples[index - 1]` and `samples[index]`,
 * which have the same sign. A parabola departs from its chord by an eighth of the second
 * difference; a quarter leaves a margin.
 */
function mayGrazeZero(samples: Sample[], index: number): boolean {
  const sign = samples[index]!.value < 0 ? -1 : 1;
  const distanceToZero = Math.min(sign * samples[index - 1]!.value, sign * samples[index]!.value);
  const secondDifference = Math.max(
    sign * computeSecondDifference(samples, index - 1),
    sign * computeSecondDifference(samples, index),
  );
  return distanceToZero < secondDifference / 4;
}

function refineCrossing(getValue: TimeFunction, start: Sample, end: Sample): Crossing {
  return {
    instantMs: refineZeroMs(getValue, start, end, BRACKETED_STEP_LIMIT_MS),
    isAscending: start.value < 0,
  };
}

/**
 * Returns the zeros of `getValue` within `interval`, in order, as whole milliseconds. `stepMs` must
 * be short enough that the function is close to a parabola over two steps. Two zeros within one
 * step, as when the Sun grazes the horizon, are found.
 */
export function findCrossings(
  getValue: TimeFunction,
  { startMs, endMs }: TimeInterval,
  stepMs: number,
): Crossing[] {
  const stepCount = Math.max(2, Math.ceil((endMs - startMs) / stepMs));
  const samples: Sample[] = [];
  for (let index = 0; index <= stepCount; index++) {
    samples.push(takeSample(getValue, startMs + ((endMs - startMs) * index) / stepCount));
  }

  const crossings: Crossing[] = [];
  for (let index = 1; index <= stepCount; index++) {
    const start = samples[index - 1]!;
    const end = samples[index]!;
    if (haveOppositeSigns(start, end)) {
      crossings.push(refineCrossing(getValue, start, end));
    } else if (mayGrazeZero(samples, index)) {
      const sign = start.value < 0 ? 1 : -1;
      const extremum = findExtremum(getValue, start.instantMs, end.instantMs, sign);
      if (haveOppositeSigns(start, extremum)) {
        crossings.push(refineCrossing(getValue, start, extremum));
        crossings.push(refineCrossing(getValue, extremum, end));
      }
    }
  }
  // Rounding can move the last zero to `endMs`, which is outside the interval.
  const lastCrossing = crossings[crossings.length - 1];
  if (lastCrossing && lastCrossing.instantMs >= endMs) lastCrossing.instantMs = endMs - 1;
  return crossings;
}

/**
 * Returns the zero nearest to `estimateMs` of a function that changes at nearly `meanRatePerMs`,
 * such as a longitude. It needs no scan, so it takes about three evaluations.
 */
export function findZeroNearMs(
  getValue: TimeFunction,
  estimateMs: number,
  meanRatePerMs: number,
): number {
  const first = takeSample(getValue, estimateMs);
  const stepMs = -first.value / meanRatePerMs;
  if (Math.abs(stepMs) < BRACKETED_STEP_LIMIT_MS) return Math.round(estimateMs + stepMs);
  const second = takeSample(getValue, estimateMs + stepMs);
  return refineZeroMs(getValue, first, second, NEAR_LINEAR_STEP_LIMIT_MS);
}
