import type { PlaceDraft } from '@/domain/places/place';
import { PLACE_LIMITS, placeDraftSchema } from '@/domain/places/place';
import type { Services } from '@/services/services';

export type OnlineSearchResult = { status: 'found'; drafts: PlaceDraft[] } | { status: 'failed' };

/** Sends `query` to the server. A city whose zone is newer than the bundled rules is left out. */
export async function searchCitiesOnline(
  services: Services,
  query: string,
): Promise<OnlineSearchResult> {
  const cities = await services.cityClient.searchCities(query.trim()).catch(() => null);
  if (cities === null) return { status: 'failed' };

  const drafts = cities.flatMap((city) => {
    const draft: PlaceDraft = {
      name: city.name.slice(0, PLACE_LIMITS.nameLength.max),
      lat: city.lat,
      lon: city.lon,
      elevationM: city.elevationM,
      timeZone: city.timeZone,
      countryCode: city.country,
      source: 'search',
    };
    return placeDraftSchema.safeParse(draft).data ?? [];
  });
  return { status: 'found', drafts };
}
