/** Derives what coordinates imply from bundled data alone, so that they never leave the phone. */
import { calculateDistanceKm } from '../qibla/great-circle';
import { listCountryTimeZones } from '../time/time-zone';
import type { City } from './load-cities';
import { loadCities } from './load-cities';
import { loadCountryCoder } from './load-country-coder';
import type { PlaceDraft } from './place';
import { isKnownRegion } from './regions';

export type Coordinates = Pick<PlaceDraft, 'lat' | 'lon'>;

export interface Locality {
  countryCode: string | null;
  timeZone: string;
  /** The city that gives its name to the coordinates, if one is near enough. */
  nearbyCity: City | null;
}

/** Points within this distance of each other count as one locality. */
export const LOCALITY_RADIUS_KM = 25;

export function calculateSeparationKm(first: Coordinates, second: Coordinates): number {
  return calculateDistanceKm(
    { latitudeDeg: first.lat, longitudeDeg: first.lon },
    { latitudeDeg: second.lat, longitudeDeg: second.lon },
  );
}

function findCountryCode({ lat, lon }: Coordinates): string | null {
  const { iso1A2Code } = loadCountryCoder();
  // Some territories have only a reserved code, such as IC for the Canary Islands.
  for (const level of ['territory', 'country'] as const) {
    const countryCode = iso1A2Code([lon, lat], { level });
    if (countryCode !== null && isKnownRegion(countryCode)) return countryCode;
  }
  return null;
}

/** Returns the nearest city within `radiusKm`, preferring any in `countryCode` to the others. */
function findNearestCity(
  coordinates: Coordinates,
  countryCode: string | null,
  radiusKm: number,
): City | null {
  const findNearestAmong = (cities: readonly City[]) => {
    let nearestCity: City | null = null;
    let nearestDistanceKm = radiusKm;
    for (const city of cities) {
      const distanceKm = calculateSeparationKm(coordinates, city);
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
  const nearbyCity = findNearestCity(coordinates, countryCode, LOCALITY_RADIUS_KM);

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
