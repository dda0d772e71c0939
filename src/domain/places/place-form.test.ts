import fc from 'fast-check';

import type { PlaceFormValues } from './place-form';
import {
  EMPTY_PLACE_FORM,
  getHemisphereSign,
  placeFormSchema,
  readCoordinates,
  setHemisphereSign,
  toPlaceFormValues,
} from './place-form';

const CASABLANCA = {
  name: 'Casablanca',
  lat: 33.5731,
  lon: -7.5898,
  elevationM: 27,
  timeZone: 'Africa/Casablanca',
  countryCode: 'MA',
  source: 'manual',
} as const;

const parseForm = (overrides: Partial<PlaceFormValues>) =>
  placeFormSchema.safeParse({ ...toPlaceFormValues(CASABLANCA), ...overrides });

const listErrors = (overrides: Partial<PlaceFormValues>) =>
  parseForm(overrides).error?.issues.map((issue) => issue.message);

describe('placeFormSchema', () => {
  it('returns any valid draft unchanged from its form values', () => {
    const drafts = fc.record({
      lat: fc.integer({ min: -90e7, max: 90e7 }).map((value) => value / 1e7),
      lon: fc.integer({ min: -180e7, max: 180e7 }).map((value) => value / 1e7),
      elevationM: fc.integer({ min: -500, max: 9000 }),
    });

    fc.assert(
      fc.property(drafts, (overrides) => {
        const draft = { ...CASABLANCA, ...overrides };
        expect(placeFormSchema.parse(toPlaceFormValues(draft))).toEqual(draft);
      }),
      {
        examples: [[{ lat: 0, lon: 0, elevationM: 0 }], [{ lat: -90, lon: 100, elevationM: 9000 }]],
      },
    );
  });

  it('does not negate a typed minus sign again when the toggle is west', () => {
    expect(parseForm({ lon: { text: '-7.6', sign: -1 } }).data?.lon).toBe(-7.6);
  });

  it('trims the name', () => {
    expect(parseForm({ name: '  Home ' }).data?.name).toBe('Home');
  });

  it('reports every missing field of an empty form', () => {
    expect(listErrors(EMPTY_PLACE_FORM)).toEqual([
      'nameRequired',
      'notCoordinate',
      'notCoordinate',
      'timeZoneRequired',
    ]);
  });

  it.each<[string, Partial<PlaceFormValues>]>([
    ['nameLength', { name: 'x'.repeat(41) }],
    ['range', { lat: { text: '90.01', sign: -1 } }],
    ['range', { lon: { text: '180.01', sign: 1 } }],
    ['range', { elevationM: '9001' }],
    ['range', { elevationM: '-501' }],
    ['timeZoneRequired', { timeZone: 'Asia/Nowhere' }],
  ])('reports %s for %j', (expectedError, overrides) => {
    expect(listErrors(overrides)).toEqual([expectedError]);
  });
});

describe('hemisphere toggle', () => {
  it('shows the hemisphere that the text names', () => {
    expect(getHemisphereSign({ text: '7.6° W', sign: 1 }, 'lon')).toBe(-1);
  });

  it('removes a sign from the text when it is set', () => {
    expect(setHemisphereSign({ text: '−7.6', sign: 1 }, 'lon', 1)).toEqual({
      text: '7.6',
      sign: 1,
    });
  });

  it('leaves unsigned text as it was typed', () => {
    expect(setHemisphereSign({ text: '٧٫٦', sign: 1 }, 'lon', -1)).toEqual({
      text: '٧٫٦',
      sign: -1,
    });
  });
});

describe('readCoordinates', () => {
  it('is null while a coordinate is out of range', () => {
    expect(
      readCoordinates({ lat: { text: '96', sign: 1 }, lon: { text: '37', sign: 1 } }),
    ).toBeNull();
  });
});
