import { parseIsoDate } from '../time/civil-date';
import { getDayInterval } from '../time/time-zone';
import { MS_PER_MINUTE } from '../time/units';
import { calculateQibla } from './qibla';
import { findSunAlignment, locateQiblaFromSun } from './sun-check';

const LONDON = { latitudeDeg: 51.5, longitudeDeg: -0.1, elevationM: 0 };
const HONOLULU = { latitudeDeg: 21.3, longitudeDeg: -157.86, elevationM: 0 };
const TROMSO = { latitudeDeg: 69.65, longitudeDeg: 18.96, elevationM: 0 };

const findAlignment = (observer, isoDate, timeZone) =>
  findSunAlignment(
    observer,
    calculateQibla(observer).bearingDeg,
    getDayInterval(parseIsoDate(isoDate), timeZone),
  );

const calculateErrorMinutes = (alignment, expected) =>
  Math.abs(alignment.instantMs - Date.parse(expected)) / MS_PER_MINUTE;

describe('locateQiblaFromSun', () => {
  it("puts London's Qibla 61° to the left of the Sun at transit", () => {
    expect(locateQiblaFromSun(LONDON, 119, Date.parse('2027-04-15T12:00:30Z'))).toEqual({
      sunAzimuthDeg: expect.closeTo(180, 0),
      turn: { direction: 'left', angleDeg: expect.closeTo(61, 0) },
    });
  });

  it('returns null at night', () => {
    expect(locateQiblaFromSun(LONDON, 119, Date.parse('2027-04-15T23:00Z'))).toBeNull();
  });
});

describe('findSunAlignment', () => {
  it('finds the moment at which the Sun passes over the Kaaba on 28 May', () => {
    const alignment = findAlignment(LONDON, '2027-05-28', 'Europe/London');
    expect(alignment.kind).toBe('sun');
    expect(calculateErrorMinutes(alignment, '2027-05-28T09:18Z')).toBeLessThan(1);
  });

  it('uses the shadow when the Sun passes over the antipode on 13 January', () => {
    const alignment = findAlignment(HONOLULU, '2027-01-13', 'Pacific/Honolulu');
    expect(alignment.kind).toBe('shadow');
    expect(calculateErrorMinutes(alignment, '2027-01-13T21:29Z')).toBeLessThan(1);
  });

  it('returns null in polar night', () => {
    expect(findAlignment(TROMSO, '2027-12-21', 'Europe/Oslo')).toBeNull();
  });
});
