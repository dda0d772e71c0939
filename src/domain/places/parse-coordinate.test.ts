import fc from 'fast-check';

import type { Axis } from './parse-coordinate';
import { parseCoordinate, parseCoordinatePair, toSignedDegrees } from './parse-coordinate';

function parseDegrees(text: string, axis: Axis) {
  const result = parseCoordinate(text, axis);
  return result.isValid ? toSignedDegrees(result.value, 1) : result.cause;
}

const createDegrees = (limitDeg: number) =>
  fc.integer({ min: -limitDeg * 1e4, max: limitDeg * 1e4 }).map((value) => value / 1e4);

/** Functions that rewrite an ASCII number as some keyboard or map app would produce it. */
const notations = fc
  .record({
    digits: fc.constantFrom('0123456789', '٠١٢٣٤٥٦٧٨٩', '۰۱۲۳۴۵۶۷۸۹'),
    separator: fc.constantFrom('.', ',', '٫'),
    minus: fc.constantFrom('-', '−', '–', '\u061c-'),
    padding: fc.constantFrom('', ' ', '\u00a0', '\u200e', '\u2066', '\n'),
  })
  .map(({ digits, separator, minus, padding }) => (degrees: number) => {
    const text = degrees.toFixed(4).replace('.', separator).replace('-', minus);
    return padding + text.replace(/\d/g, (digit) => digits.charAt(Number(digit))) + padding;
  });

describe('parseCoordinate', () => {
  it.each([
    '33.5',
    '33,5',
    '٣٣٫٥',
    '٣٣،٥',
    '۳۳٫۵',
    '۳۳/۵',
    ' 33.5 ',
    '+33.5',
    '33.5°',
    '\u200f33.5\u200e',
  ])('reads %j as 33.5', (text) => {
    expect(parseDegrees(text, 'lat')).toBe(33.5);
  });

  it.each([
    '−7.6',
    '7.6° W',
    'w7.6',
    '7,6° O',
    '7,6° B',
    '7,6 Batı',
    '٧٫٦° غربًا',
    '۷٫۶ غربی',
    '7.6° מע׳',
  ])('reads %j as 7.6° west', (text) => {
    expect(parseDegrees(text, 'lon')).toBe(-7.6);
  });

  it.each([
    `33°52'30"S`,
    '33° 52′ 30″ S',
    '33°52’30,0”G',
    "S 33° 52.5'",
    "-33º52'30''",
    '33°52.5 S',
  ])('reads the minutes and seconds of %j', (text) => {
    expect(parseDegrees(text, 'lat')).toBeCloseTo(-33.875, 10);
  });

  it('keeps the sign of an angle under one degree', () => {
    expect(parseDegrees("-0°06'", 'lon')).toBeCloseTo(-0.1, 10);
  });

  it.each([
    ['  ', 'lat', 'notCoordinate'],
    ['abc', 'lat', 'notCoordinate'],
    ['33.5.1', 'lat', 'notCoordinate'],
    ['1e2', 'lon', 'notCoordinate'],
    ['0x10', 'lat', 'notCoordinate'],
    ['33 30', 'lat', 'notCoordinate'],
    ["33.5°30'", 'lat', 'notCoordinate'],
    ['N 33 S', 'lat', 'notCoordinate'],
    ["33°60'", 'lat', 'sexagesimalRange'],
    ['-7.6 W', 'lon', 'signConflict'],
    ['-33.5 N', 'lat', 'signConflict'],
    ['46.7 E', 'lat', 'latHemisphere'],
    ['35.2 מ', 'lon', 'lonHemisphere'],
  ] as const)('refuses %j as a %s with the cause %s', (text, axis, expectedCause) => {
    expect(parseDegrees(text, axis)).toBe(expectedCause);
  });

  it('gives the same value in every notation', () => {
    fc.assert(
      fc.property(createDegrees(180), notations, (degrees, formatDegrees) => {
        expect(parseDegrees(formatDegrees(degrees), 'lon')).toBe(degrees);
      }),
    );
  });

  it('never yields NaN', () => {
    const texts = fc.string({ unit: fc.constantFrom(...`019.,-+ °'"NSe٣٫`), maxLength: 8 });

    fc.assert(
      fc.property(texts, (text) => {
        expect(parseDegrees(text, 'lat')).not.toBeNaN();
      }),
      { numRuns: 2000 },
    );
  });
});

describe('parseCoordinatePair', () => {
  it.each([
    '33.5, -7.75',
    '33.5,-7.75',
    '33.5 -7.75',
    '33.5\t-7.75',
    '(33.5, -7.75)',
    '33,5, -7,75',
    '33,5; −7,75',
    '٣٣٫٥، -٧٫٧٥',
    '33.5° N, 7.75° W',
    'N 33.5 W 7.75',
    '7.75W 33.5N',
    `33°30'00.0"N 7°45'00.0"W`,
    '33° 30′ 00″ nord, 7° 45′ 00″ ouest',
  ])('reads %j', (text) => {
    expect(parseCoordinatePair(text)).toEqual({ lat: 33.5, lon: -7.75 });
  });

  it.each([
    '',
    '33,5',
    '7.6° W',
    "33° 30'",
    '33 30',
    '33 30 N',
    '24,7,46',
    '46,,7',
    '46.7,5',
    '4,6.7',
    '1.5, 2.5, 3.5',
    '33.5 N, 7.6 S',
  ])('does not split %j', (text) => {
    expect(parseCoordinatePair(text)).toBeNull();
  });

  it('reads whole degrees separated by a comma and a space', () => {
    expect(parseCoordinatePair('30, 31')).toEqual({ lat: 30, lon: 31 });
  });

  it('gives the same pair in every notation', () => {
    const separators = fc.constantFrom(', ', ',', ' ', '; ', '، ');

    fc.assert(
      fc.property(
        createDegrees(90),
        createDegrees(180),
        notations,
        separators,
        (lat, lon, formatDegrees, separator) => {
          expect(parseCoordinatePair(formatDegrees(lat) + separator + formatDegrees(lon))).toEqual({
            lat,
            lon,
          });
        },
      ),
    );
  });
});
