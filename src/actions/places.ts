import { calculateSeparationKm } from '@/domain/places/locality';
import type { Place, PlaceDraft } from '@/domain/places/place';
import type { SuggestionOptions } from '@/domain/places/place-suggestion';
import { createGpsDraft } from '@/domain/places/place-suggestion';
import { getFormatter, i18n } from '@/i18n/i18n';
import type { LocationFix } from '@/services/location.service';
import type { Services } from '@/services/services';
import { usePlacesStore } from '@/stores/places.store';

/** A fix this close to a saved GPS place updates it instead of adding another. */
const SAME_PLACE_RADIUS_KM = 1;

export function createSuggestionOptions(
  services: Services,
  previousPlace: PlaceDraft | null = null,
): SuggestionOptions {
  return {
    deviceTimeZone: services.systemLocale.getSystemLocale().timeZone,
    language: getFormatter().locale.language,
    fallbackName: i18n.t('places.unnamedFix'),
    previousPlace,
  };
}

function upsertActivePlace(
  services: Services,
  draft: PlaceDraft,
  savedPlace: Place | undefined,
): void {
  const store = usePlacesStore.getState();
  if (savedPlace) {
    store.updatePlace(savedPlace.id, draft);
    store.activatePlace(savedPlace.id);
  } else {
    store.addPlace(draft, new Date(services.clock.getNowMs()));
  }
}

/** Saves `draft` as the active place. It replaces a place of the same name and coordinates. */
export function savePlace(services: Services, draft: PlaceDraft): void {
  const savedPlace = usePlacesStore
    .getState()
    .places.find(
      ({ name, lat, lon }) => name === draft.name && lat === draft.lat && lon === draft.lon,
    );
  upsertActivePlace(services, draft, savedPlace);
}

/** Saves the device's position as the active place. */
export function saveGpsPlace(services: Services, fix: LocationFix): void {
  const savedPlace = usePlacesStore
    .getState()
    .places.find(
      (place) =>
        place.source === 'gps' && calculateSeparationKm(place, fix) <= SAME_PLACE_RADIUS_KM,
    );
  const draft = createGpsDraft(fix, createSuggestionOptions(services, savedPlace));
  upsertActivePlace(services, draft, savedPlace);
}

export function refreshGpsPlace(services: Services, place: Place, fix: LocationFix): void {
  const draft = createGpsDraft(fix, createSuggestionOptions(services, place));
  usePlacesStore.getState().updatePlace(place.id, draft);
}
