import { findLocality } from './locality';

const RIYADH = { lat: 24.7, lon: 46.7 };
const AL_AQSA = { lat: 31.7761, lon: 35.2358 };

describe('findLocality', () => {
  it.each([
    ['Riyadh', RIYADH, 'SA', 'Asia/Riyadh'],
    ['Casablanca', { lat: 33.5731, lon: -7.5898 }, 'MA', 'Africa/Casablanca'],
    ['Aqaba', { lat: 29.5267, lon: 35.0078 }, 'JO', 'Asia/Amman'],
    ['Ayvalık', { lat: 39.3193, lon: 26.6934 }, 'TR', 'Europe/Istanbul'],
    ['Hopa', { lat: 41.39, lon: 41.42 }, 'TR', 'Europe/Istanbul'],
    ['Geneina', { lat: 13.4526, lon: 22.4472 }, 'SD', 'Africa/Khartoum'],
    ['Maghnia, whose nearest city is abroad', { lat: 34.85, lon: -1.73 }, 'DZ', 'Africa/Algiers'],
    ['Paris', { lat: 48.8566, lon: 2.3522 }, 'FR', 'Europe/Paris'],
    ['London', { lat: 51.5, lon: -0.1 }, 'GB', 'Europe/London'],
    ['Tenerife', { lat: 28.46, lon: -16.25 }, 'ES', 'Atlantic/Canary'],
    ['Mayotte', { lat: -12.78, lon: 45.23 }, 'YT', 'Indian/Mayotte'],
  ])('finds the region and zone of %s', (_name, coordinates, countryCode, timeZone) => {
    expect(findLocality(coordinates, 'Asia/Tokyo')).toMatchObject({ countryCode, timeZone });
  });

  it("takes the device's zone when the country uses it", () => {
    const locality = findLocality({ lat: 43.615, lon: -116.2 }, 'America/Boise');

    expect(locality.timeZone).toBe('America/Boise');
  });

  it('finds a zone when the device reports none', () => {
    expect(findLocality(RIYADH, null).timeZone).toBe('Asia/Riyadh');
  });

  it('has no region in the open ocean', () => {
    expect(findLocality({ lat: 30, lon: -45 }, 'UTC').countryCode).toBeNull();
  });

  it.each(['Asia/Hebron', 'Asia/Gaza'])(
    'gives PS for a fix coded IL on a phone set to %s',
    (timeZone) => {
      expect(findLocality(AL_AQSA, timeZone)).toMatchObject({ countryCode: 'PS', timeZone });
    },
  );

  it('keeps IL for the same fix on a phone set to Asia/Jerusalem', () => {
    expect(findLocality(AL_AQSA, 'Asia/Jerusalem').countryCode).toBe('IL');
  });

  // Riyadh's centre is at 24.688° N, 46.722° E, and one degree of latitude is 111.2 km.
  it('names a point 24 km from a city', () => {
    expect(findLocality({ lat: 24.904, lon: 46.722 }, 'UTC').nearbyCity?.names.en).toBe('Riyadh');
  });

  it('does not name a point 26 km from a city', () => {
    expect(findLocality({ lat: 24.922, lon: 46.722 }, 'UTC').nearbyCity).toBeNull();
  });
});
