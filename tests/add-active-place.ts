import { act } from 'expo-router/testing-library';

import type { PlaceDraft } from '@/domain/places/place';
import { usePlacesStore } from '@/stores/places.store';

/** Adds and activates a manual place that is not among the scenario's samples. */
export async function addActivePlace(
  fields: Pick<PlaceDraft, 'lat' | 'lon'> & Partial<PlaceDraft>,
) {
  const draft: PlaceDraft = {
    name: 'Camp',
    elevationM: 0,
    timeZone: 'UTC',
    countryCode: null,
    source: 'manual',
    ...fields,
  };
  await act(() => {
    usePlacesStore.getState().addPlace(draft, new Date(0));
    return jest.advanceTimersByTimeAsync(0);
  });
}
