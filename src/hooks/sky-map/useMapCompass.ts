import { useMemo, useState } from 'react';

import type { Heading } from '../useHeading';
import { useHeading } from '../useHeading';
import { useViewpoint } from '../useViewpoint';

export interface MapCompass {
  /** `unavailable` is manual mode with its explanation still showing. */
  mode: 'off' | 'on' | 'unavailable';
  heading: Heading;
  setMode: (mode: 'off' | 'on') => void;
}

/** Compass mode, which falls back to manual when the sensors send nothing. */
export function useMapCompass(): MapCompass {
  const { place, observer } = useViewpoint();
  const [mode, setMode] = useState<MapCompass['mode']>('off');
  const heading = useHeading(place && observer, mode === 'on');
  if (mode === 'on' && heading.status === 'unavailable') setMode('unavailable');
  return useMemo(() => ({ mode, heading, setMode }), [mode, heading]);
}
