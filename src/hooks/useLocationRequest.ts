import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import type { LocationFailure, LocationFix } from '@/services/location.service';

import { useServices } from './useServices';

export interface LocationHandlers {
  onFix: (fix: LocationFix) => void;
  onFailure: (failure: LocationFailure) => void;
}

/**
 * Requests the device's position. A result that arrives after the user has left the screen is
 * dropped, so that it cannot replace a place chosen meanwhile or restore deleted data.
 */
export function useLocationRequest({ onFix, onFailure }: LocationHandlers) {
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const currentRequestId = useRef(0);

  useFocusEffect(
    useCallback(
      () => () => {
        currentRequestId.current++;
        setIsLocating(false);
      },
      [],
    ),
  );

  async function requestLocation() {
    const requestId = ++currentRequestId.current;
    setIsLocating(true);
    const result = await location.getCurrentFix();
    if (requestId !== currentRequestId.current) return;

    setIsLocating(false);
    if (result.status === 'located') onFix(result.fix);
    else onFailure(result.status);
  }

  return { isLocating, requestLocation };
}
