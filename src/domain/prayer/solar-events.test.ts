import { Body, Observer, SearchAltitude, SearchHourAngle } from 'astronomy-engine';

import { parseIsoDate, toEpochDay } from '../time/civil-date';
import { MS_PER_DAY } from '../time/units';
import { createSolarDays, findMeanNoonMs } from './solar-day';
import { calculateTransitMs, EVENING, findAltitudeMs, findAsrMs, MORNING } from './solar-events';

const createDay = (isoDate, longitudeDeg) =>
  createSolarDays([findMeanNoonMs(toEpochDay(parseIsoDate(isoDate)), longitudeDeg, 'UTC')])[0];

function expectWithinSecond(actualMs, expectedTime) {
  expect(Math.abs(actualMs - expectedTime.date.getTime())).toBeLessThan(1000);
}

describe.each([
  ['2027-03-21', 24.7, 46.7],
  ['2027-06-21', 33.57, -7.59],
  ['2027-10-15', 51.5, -0.1],
  ['2027-12-21', -33.87, 151.21],
])('on %s at (%d, %d), astronomy-engine agrees on', (isoDate, latitudeDeg, longitudeDeg) => {
  const day = createDay(isoDate, longitudeDeg);
  const observer = new Observer(latitudeDeg, longitudeDeg, 0);
  const midnight = new Date(day.meanNoonMs - MS_PER_DAY / 2);
  const transit = SearchHourAngle(Body.Sun, observer, 0, midnight);

  it('transit', () => {
    expectWithinSecond(calculateTransitMs(day), transit.time);
  });

  it.each([
    ['dawn', -18, MORNING],
    ['sunrise', -0.8333, MORNING],
    ['sunset', -0.8333, EVENING],
    ['dusk', -17, EVENING],
  ])('%s', (_name, altitudeDeg, side) => {
    const expectedTime = SearchAltitude(Body.Sun, observer, -side, midnight, 1, altitudeDeg);
    expectWithinSecond(findAltitudeMs(day, latitudeDeg, altitudeDeg, side), expectedTime);
  });
});

describe('an event that does not occur', () => {
  it('is null when the Sun stays above the altitude', () => {
    expect(findAltitudeMs(createDay('2027-06-21', 0), 51.5, -18, MORNING)).toBeNull();
  });

  it('is null when the Sun stays below the altitude', () => {
    expect(findAltitudeMs(createDay('2027-12-21', 0), 70, -0.8333, EVENING)).toBeNull();
  });

  it('is null for Asr without a noon shadow', () => {
    expect(findAsrMs(createDay('2027-12-21', 0), 67, 1)).toBeNull();
  });
});
