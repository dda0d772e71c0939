import type { Language } from '../language';
import type { Coordinates } from './locality';
import { calculateSeparationKm, findLocality, LOCALITY_RADIUS_KM } from './locality';
import type { PlaceDraft } from './place';
import { PLACE_LIMITS } from './place';

export interface SuggestionOptions {
  deviceTimeZone: string | null;
  language: Language;
  /** The name for coordinates with no city nearby. */
  fallbackName: string;
  /** The place that is being moved, if the coordinates are not those of a new one. */
  previousPlace: PlaceDraft | null;
}

interface PlaceSuggestion extends Pick<PlaceDraft, 'name' | 'timeZone' | 'countryCode'> {
  elevationM: number | null;
}

/**
 * Suggests the other fields of a place from its coordinates. A moved place keeps a name that the
 * user gave it, and within its locality also its elevation, zone and region, which the user may
 * have corrected.
 */
export function suggestPlaceFields(
  coordinates: Coordinates,
  { deviceTimeZone, language, fallbackName, previousPlace }: SuggestionOptions,
): PlaceSuggestion {
  const { countryCode, timeZone, nearbyCity } = findLocality(coordinates, deviceTimeZone);
  const suggestion = {
    name: nearbyCity?.names[language] ?? fallbackName,
    elevationM: nearbyCity?.elevationM ?? null,
    timeZone,
    countryCode,
  };
  if (!previousPlace) return suggestion;

  const previousLocality = findLocality(previousPlace, deviceTimeZone);
  const automaticNames = [
    fallbackName,
    ...Object.values<string>(previousLocality.nearbyCity?.names ?? {}),
  ];
  const isSameLocality =
    previousLocality.countryCode === countryCode &&
    calculateSeparationKm(previousPlace, coordinates) <= LOCALITY_RADIUS_KM;
  const fields = isSameLocality ? previousPlace : suggestion;
  return {
    name: automaticNames.includes(previousPlace.name) ? suggestion.name : previousPlace.name,
    elevationM: fields.elevationM,
    timeZone: fields.timeZone,
    countryCode: fields.countryCode,
  };
}

/**
 * The draft keeps the fix's own coordinates. A fix without altitude takes the suggested elevation:
 * at sea level, Jordan's method would put Amman's Maghrib minutes early.
 */
export function createGpsDraft(
  fix: Coordinates & { elevationM: number | null },
  options: SuggestionOptions,
): PlaceDraft {
  const suggestion = suggestPlaceFields(fix, options);
  const elevationM = Math.round(fix.elevationM ?? suggestion.elevationM ?? 0);
  const { min, max } = PLACE_LIMITS.elevationM;
  return {
    ...suggestion,
    lat: fix.lat,
    lon: fix.lon,
    // A fix taken in flight lies above the highest elevation that a place may have.
    elevationM: Math.min(max, Math.max(min, elevationM)),
    source: 'gps',
  };
}
