import { MS_PER_MINUTE } from '../time/units';
import { calculateQibla } from './qibla';
import { calculateSunCheck } from './sun-check';

const HONOLULU = { latitudeDeg: 21.3, longitudeDeg: -157.86, timeZone: 'Pacific/Honolulu' };
const LONDON = { latitudeDeg: 51.5, longitudeDeg: -0.1, timeZone: 'Europe/London' };
const RIYADH = { latitudeDeg: 24.7, longitudeDeg: 46.7, timeZone: 'Asia/Riyadh' };
const TROMSO = { latitudeDeg: 69.65, longitudeDeg: 18.96, timeZone: 'Europe/Oslo' };

function calculateCheckAt({ timeZone, ...point }, isoInstant) {
  const { bearingDeg } = calculateQibla(point);
  return calculateSunCheck(
    { ...point, elevationM: 0 },
    bearingDeg,
    Date.parse(isoInstant),
    timeZone,
  );
}

const calculateErrorMinutes = (alignment, expected) =>
  Math.abs(alignment.instantMs - Date.parse(expected)) / MS_PER_MINUTE;

describe('position', () => {
  it("puts London's Qibla 61° to the left of the Sun at transit", () => {
    expect(calculateCheckAt(LONDON, '2027-04-15T12:00:30Z').position).toEqual({
      kind: 'azimuth',
      azimuthDeg: expect.closeTo(180, 0),
      turn: { direction: 'left', angleDeg: expect.closeTo(61, 0) },
    });
  });

  it.each([
    ['17:49', 'azimuth'],
    ['17:51', 'down'],
  ])('at %s, with Maghrib at 17:51, has the kind %s', (time, expectedKind) => {
    expect(calculateCheckAt(RIYADH, `2027-02-20T${time}+03:00`).position.kind).toBe(expectedKind);
  });

  it('has no azimuth while the Sun is near the zenith', () => {
    expect(calculateCheckAt(RIYADH, '2027-06-21T11:55+03:00').position).toEqual({
      kind: 'overhead',
    });
  });
});

describe('nextAlignment', () => {
  it('is the instant at which the Sun passes over the Kaaba on 28 May', () => {
    const { nextAlignment } = calculateCheckAt(LONDON, '2027-05-28T00:00Z');
    expect(nextAlignment).toMatchObject({ kind: 'sun', day: 'today' });
    expect(calculateErrorMinutes(nextAlignment, '2027-05-28T09:18Z')).toBeLessThan(1);
  });

  it('uses the shadow when the Sun passes over the antipode on 13 January', () => {
    const { nextAlignment } = calculateCheckAt(HONOLULU, '2027-01-13T00:00-10:00');
    expect(nextAlignment).toMatchObject({ kind: 'shadow', day: 'today' });
    expect(calculateErrorMinutes(nextAlignment, '2027-01-13T21:29Z')).toBeLessThan(1);
  });

  it('omits a crossing near the zenith', () => {
    // At the solstice the Sun crosses Riyadh's Qibla at an altitude of 87°.
    expect(calculateCheckAt(RIYADH, '2027-06-21T09:00+03:00').nextAlignment?.kind).not.toBe('sun');
  });

  it('is null in polar night', () => {
    expect(calculateCheckAt(TROMSO, '2027-12-21T00:00+01:00').nextAlignment).toBeNull();
  });
});
