/** Derives what coordinates imply from bundled data alone, so that they never leave the phone. */
import type { Language } from '../language';
import { calculateDistanceKm } from '../qibla/great-circle';
import { listCountryTimeZones } from '../time/time-zone';
import type { City } from './load-cities';
import { loadCities } from './load-cities';
import { loadCountryCoder } from './load-country-coder';
import type { PlaceDraft } from './place';
import { PLACE_LIMITS } from './place';
import { isKnownRegion } from './regions';

export type Coordinates = Pick<PlaceDraft, 'lat' | 'lon'>;

export interface Locality {
  countryCode: string | null;
  timeZone: string;
  /** The city that gives its name to the coordinates, if one is near enough. */
  nearbyCity: City | null;
}

const NAMING_RADIUS_KM = 25;

function findCountryCode({ lat, lon }: Coordinates): string | null {
  const { iso1A2Code } = loadCountryCoder();
  // Some territories have only a reserved code, such as IC for the Canary Islands.
  for (const level of ['territory', 'country']) {
    const countryCode = iso1A2Code([lon, lat], { level });
    if (countryCode !== null && isKnownRegion(countryCode)) return countryCode;
  }
  return null;
}

/** Returns the nearest city within `radiusKm`, preferring any in `countryCode` to the others. */
function findNearestCity(
  { lat, lon }: Coordinates,
  countryCode: string | null,
  radiusKm: number,
): City | null {
  const origin = { latitudeDeg: lat, longitudeDeg: lon };
  const findNearestAmong = (cities: readonly City[]) => {
    let nearestCity: City | null = null;
    let nearestDistanceKm = radiusKm;
    for (const city of cities) {
      const distanceKm = calculateDistanceKm(origin, {
        latitudeDeg: city.lat,
        longitudeDeg: city.lon,
      });
      if (distanceKm <= nearestDistanceKm) {
        nearestCity = city;
        nearestDistanceKm = distanceKm;
      }
    }
    return nearestCity;
  };

  const cities = loadCities();
  return (
    findNearestAmong(cities.filter((city) => city.countryCode === countryCode)) ??
    findNearestAmong(cities)
  );
}

function isCountryTimeZone(countryCode: string | null, timeZone: string): boolean {
  return countryCode !== null && listCountryTimeZones(countryCode).includes(timeZone);
}

export function findLocality(coordinates: Coordinates, deviceTimeZone: string | null): Locality {
  const countryCode = findCountryCode(coordinates);
  const nearbyCity = findNearestCity(coordinates, countryCode, NAMING_RADIUS_KM);

  if (deviceTimeZone !== null) {
    // The borders follow de facto control; the phone's zone tells whose announcements apply.
    if (countryCode === 'IL' && isCountryTimeZone('PS', deviceTimeZone)) {
      return { countryCode: 'PS', timeZone: deviceTimeZone, nearbyCity };
    }
    if (isCountryTimeZone(countryCode, deviceTimeZone)) {
      return { countryCode, timeZone: deviceTimeZone, nearbyCity };
    }
  }
  const { timeZone } = findNearestCity(coordinates, countryCode, Infinity)!;
  return { countryCode, timeZone, nearbyCity };
}

interface GpsDraftOptions {
  deviceTimeZone: string | null;
  language: Language;
  /** The name of a fix with no city nearby. */
  fallbackName: string;
}

/**
 * The draft keeps the fix's own coordinates. A nearby city names it, and supplies the elevation of
 * a fix that has none: at sea level, Jordan's method would put Amman's Maghrib minutes early.
 */
export function createGpsDraft(
  fix: Coordinates & { elevationM: number | null },
  { deviceTimeZone, language, fallbackName }: GpsDraftOptions,
): PlaceDraft {
  const { countryCode, timeZone, nearbyCity } = findLocality(fix, deviceTimeZone);
  const elevationM = Math.round(fix.elevationM ?? nearbyCity?.elevationM ?? 0);
  const { min, max } = PLACE_LIMITS.elevationM;
  return {
    name: nearbyCity?.names[language] ?? fallbackName,
    lat: fix.lat,
    lon: fix.lon,
    // A fix taken in flight lies above the highest elevation that a place may have.
    elevationM: Math.min(max, Math.max(min, elevationM)),
    timeZone,
    countryCode,
    source: 'gps',
  };
}
