import fc from 'fast-check';

import { parseElevation } from './parse-elevation';

describe('parseElevation', () => {
  it.each([
    ['', 0],
    ['692', 692],
    [' 692 m ', 692],
    ['692m', 692],
    ['٦٩٢ م', 692],
    ['۶۹۲ متر', 692],
    ['692 מ׳', 692],
    ['692,5', 692.5],
    ['−430', -430],
    ['1,200', 1200],
    ['1\u202f200 mètres', 1200],
    ['١٬٢٠٠', 1200],
    ['1,200.5', 1200.5],
    ['12,000', 12000],
  ])('reads %j as %d m', (text, expectedM) => {
    expect(parseElevation(text)).toEqual({ isValid: true, value: expectedM });
  });

  it.each([
    ['1.200', 'ambiguousSeparator'],
    ['2270 ft', 'notElevation'],
    ['1.2 km', 'notElevation'],
    ['m', 'notElevation'],
    ['-', 'notElevation'],
    ['12 00', 'notElevation'],
  ])('refuses %j with the cause %s', (text, expectedCause) => {
    expect(parseElevation(text)).toEqual({ isValid: false, cause: expectedCause });
  });

  it('reads whole metres as ICU formats them', () => {
    const locales = fc.constantFrom('en', 'ar-EG', 'fr', 'he', 'fa');

    fc.assert(
      fc.property(fc.integer({ min: -500, max: 9000 }), locales, (value, locale) => {
        expect(parseElevation(value.toLocaleString(locale))).toEqual({ isValid: true, value });
      }),
    );
  });
});
