import fc from 'fast-check';

import { placeDraftSchema } from './place';
import { createGpsDraft, suggestPlaceFields } from './place-suggestion';

const OPTIONS = {
  deviceTimeZone: 'UTC',
  language: 'ar',
  fallbackName: 'موقعي',
  previousPlace: null,
} as const;
const RIYADH = { lat: 24.7, lon: 46.7 };
const CASABLANCA = {
  name: 'Casablanca',
  lat: 33.5731,
  lon: -7.5898,
  elevationM: 27,
  timeZone: 'Africa/Casablanca',
  countryCode: 'MA',
  source: 'gps',
} as const;

describe('suggestPlaceFields', () => {
  it('replaces the name, zone and region after a move to another country', () => {
    const suggestion = suggestPlaceFields(RIYADH, { ...OPTIONS, previousPlace: CASABLANCA });

    expect(suggestion).toMatchObject({
      name: 'الرياض',
      timeZone: 'Asia/Riyadh',
      countryCode: 'SA',
    });
  });

  it('keeps a name that the user chose', () => {
    const previousPlace = { ...CASABLANCA, name: 'Travel' };

    expect(suggestPlaceFields(RIYADH, { ...OPTIONS, previousPlace }).name).toBe('Travel');
  });

  it("keeps the user's correction of a border town's zone and region", () => {
    const corrections = { timeZone: 'Europe/Istanbul', countryCode: 'TR' };
    const previousPlace = {
      ...CASABLANCA,
      name: 'Nusaybin',
      lat: 37.0703,
      lon: 41.2146,
      ...corrections,
    };

    const suggestion = suggestPlaceFields(
      { lat: 37.0702, lon: 41.2147 },
      { ...OPTIONS, previousPlace },
    );

    expect(suggestion).toMatchObject(corrections);
  });

  it('changes the zone on a short move across a border', () => {
    const previousPlace = {
      ...CASABLANCA,
      lat: 29.558,
      lon: 34.948,
      timeZone: 'Asia/Jerusalem',
      countryCode: 'IL',
    };

    const suggestion = suggestPlaceFields(
      { lat: 29.527, lon: 35.008 },
      { ...OPTIONS, previousPlace },
    );

    expect(suggestion.timeZone).toBe('Asia/Amman');
  });

  it('changes the zone on a long move within a country', () => {
    const previousPlace = {
      ...CASABLANCA,
      lat: 40.71,
      lon: -74,
      timeZone: 'America/New_York',
      countryCode: 'US',
    };
    const options = { ...OPTIONS, deviceTimeZone: 'America/Los_Angeles', previousPlace };

    expect(suggestPlaceFields({ lat: 34.05, lon: -118.24 }, options).timeZone).toBe(
      'America/Los_Angeles',
    );
  });
});

describe('createGpsDraft', () => {
  it("keeps the fix's coordinates and takes only the name from the nearby city", () => {
    const draft = createGpsDraft({ lat: 24.7135517, lon: 46.6752957, elevationM: 640.4 }, OPTIONS);

    expect(draft).toEqual({
      name: 'الرياض',
      lat: 24.7135517,
      lon: 46.6752957,
      elevationM: 640,
      timeZone: 'Asia/Riyadh',
      countryCode: 'SA',
      source: 'gps',
    });
  });

  it("gives a fix without altitude the nearby city's elevation", () => {
    const draft = createGpsDraft({ lat: 31.95, lon: 35.93, elevationM: null }, OPTIONS);

    expect(draft.elevationM).toBeGreaterThan(700);
  });

  it('uses the fallback name far from any city', () => {
    expect(createGpsDraft({ lat: 20, lon: 50, elevationM: null }, OPTIONS).name).toBe('موقعي');
  });

  it('gives a valid place for any fix', () => {
    const fixes = fc.record({
      lat: fc.integer({ min: -9000, max: 9000 }).map((value) => value / 100),
      lon: fc.integer({ min: -18000, max: 18000 }).map((value) => value / 100),
      elevationM: fc.option(fc.integer({ min: -2000, max: 13000 })),
    });

    fc.assert(
      fc.property(fixes, (fix) => {
        expect(placeDraftSchema.safeParse(createGpsDraft(fix, OPTIONS)).error).toBeUndefined();
      }),
    );
  });
});
