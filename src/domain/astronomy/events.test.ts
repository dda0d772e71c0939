import {
  Body,
  Observer as PeerObserver,
  SearchAltitude,
  SearchHourAngle,
  SearchRiseSet,
} from 'astronomy-engine';

import { MS_PER_DAY, MS_PER_MINUTE } from '../time/units';
import { normalizeSignedDegrees } from './angles';
import { findAltitudeCrossings, findAzimuthCrossingsMs, findRiseTransitSet } from './events';
import { computePosition } from './positions';

const createObserver = (latitudeDeg: number, longitudeDeg: number) => ({
  latitudeDeg,
  longitudeDeg,
  elevationM: 0,
});
const createDay = (startMs: number) => ({ startMs, endMs: startMs + MS_PER_DAY });

const RIYADH = createObserver(24.7, 46.7);
const PEER_RIYADH = new PeerObserver(24.7, 46.7, 0);
const MIDNIGHT = new Date('2027-02-10T00:00+03:00');
const DAY = createDay(MIDNIGHT.getTime());
const SIRIUS = { rightAscensionDeg: 101.287, declinationDeg: -16.716 };

/** Matches an instant within five seconds of a result of astronomy-engine. */
const matchPeerTime = (time: { date: Date } | null) => expect.closeTo(time!.date.getTime(), -4);

const findPeerMoonEventMs = (direction: number) =>
  SearchRiseSet(Body.Moon, PEER_RIYADH, direction, MIDNIGHT, 1)!.date.getTime();

describe('findRiseTransitSet', () => {
  it.each([
    ['sun', Body.Sun],
    ['moon', Body.Moon],
    ['venus', Body.Venus],
  ] as const)('agrees with astronomy-engine for %s', (body, peerBody) => {
    expect(findRiseTransitSet(body, DAY, RIYADH)).toEqual({
      status: 'rises_and_sets',
      risesMs: [matchPeerTime(SearchRiseSet(peerBody, PEER_RIYADH, 1, MIDNIGHT, 1))],
      transitsMs: [matchPeerTime(SearchHourAngle(peerBody, PEER_RIYADH, 0, MIDNIGHT).time)],
      setsMs: [matchPeerTime(SearchRiseSet(peerBody, PEER_RIYADH, -1, MIDNIGHT, 1))],
    });
  });

  it.each([
    ['no_rise', 1],
    ['no_set', -1],
  ])('reports %s for a day that starts ten seconds after that event', (status, direction) => {
    const day = createDay(findPeerMoonEventMs(direction) + 10_000);

    expect(findRiseTransitSet('moon', day, RIYADH).status).toBe(status);
  });

  it.each([10_000, MS_PER_DAY - 10_000])('finds a moonrise %i ms into the day', (offsetMs) => {
    const riseMs = findPeerMoonEventMs(1);

    expect(findRiseTransitSet('moon', createDay(riseMs - offsetMs), RIYADH).risesMs).toEqual([
      expect.closeTo(riseMs, -4),
    ]);
  });

  it('finds two transits of a star, a sidereal day apart, within one day', () => {
    const transitMs = findRiseTransitSet(SIRIUS, DAY, RIYADH).transitsMs[0]!;
    const { transitsMs } = findRiseTransitSet(SIRIUS, createDay(transitMs - MS_PER_MINUTE), RIYADH);

    expect(transitsMs).toEqual([
      expect.closeTo(transitMs, -2),
      expect.closeTo(transitMs + 86_164_091, -2),
    ]);
  });

  it.each([
    [80, 'always_above'],
    [-80, 'always_below'],
  ])('reports a star at declination %i° as %s, with its transit', (declinationDeg, status) => {
    expect(findRiseTransitSet({ rightAscensionDeg: 0, declinationDeg }, DAY, RIYADH)).toEqual({
      status,
      risesMs: [],
      transitsMs: [expect.any(Number)],
      setsMs: [],
    });
  });

  it('finds the one sunrise of the year at the North Pole', () => {
    const march = { startMs: Date.UTC(2027, 2, 1), endMs: Date.UTC(2027, 3, 1) };
    const expected = SearchRiseSet(
      Body.Sun,
      new PeerObserver(90, 0, 0),
      1,
      new Date(march.startMs),
      31,
    )!;

    const { status, risesMs } = findRiseTransitSet('sun', march, createObserver(90, 0));

    expect(status).toBe('no_set');
    expect(risesMs).toHaveLength(1);
    expect(Math.abs(risesMs[0]! - expected.date.getTime())).toBeLessThan(2 * MS_PER_MINUTE);
  });

  it('finds no event in an empty interval, such as a date that a time zone skipped', () => {
    const interval = { startMs: DAY.startMs, endMs: DAY.startMs };

    expect(findRiseTransitSet('sun', interval, RIYADH)).toEqual({
      status: 'always_below',
      risesMs: [],
      transitsMs: [],
      setsMs: [],
    });
  });
});

describe('findAltitudeCrossings', () => {
  it('agrees with astronomy-engine on astronomical twilight', () => {
    expect(findAltitudeCrossings('sun', -18, DAY, RIYADH)).toEqual(
      [1, -1].map((direction) => ({
        instantMs: matchPeerTime(
          SearchAltitude(Body.Sun, PEER_RIYADH, direction, MIDNIGHT, 1, -18),
        ),
        isAscending: direction > 0,
      })),
    );
  });

  it.each([
    [-0.002, 2],
    [0.002, 0],
  ])('finds, at %f° from the highest altitude, %i crossings', (offsetDeg, crossingCount) => {
    const transitMs = SearchHourAngle(Body.Sun, PEER_RIYADH, 0, MIDNIGHT).time.date.getTime();
    const altitudeDeg = computePosition('sun', transitMs, RIYADH).altitudeDeg + offsetDeg;

    expect(findAltitudeCrossings('sun', altitudeDeg, DAY, RIYADH)).toHaveLength(crossingCount);
  });
});

describe('findAzimuthCrossingsMs', () => {
  it('finds due south at transit and ignores the opposite azimuth', () => {
    expect(findAzimuthCrossingsMs('sun', 180, DAY, RIYADH)).toEqual([
      matchPeerTime(SearchHourAngle(Body.Sun, PEER_RIYADH, 0, MIDNIGHT).time),
    ]);
  });

  it('finds both crossings when the azimuth of a tropical Sun reverses', () => {
    const aden = createObserver(12.8, 45);
    const crossingsMs = findAzimuthCrossingsMs(
      'sun',
      60,
      createDay(Date.parse('2027-06-21T00:00+03:00')),
      aden,
    );
    const offsetsDeg = crossingsMs.map((instantMs) =>
      normalizeSignedDegrees(computePosition('sun', instantMs, aden).azimuthDeg - 60),
    );

    expect(offsetsDeg).toEqual([expect.closeTo(0, 3), expect.closeTo(0, 3)]);
  });
});
