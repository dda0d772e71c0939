import { useEffect } from 'react';

import { frameHighlight } from '@/domain/sky-map/framing';
import type { Highlight } from '@/domain/sky-map/highlight';
import type { Box } from '@/domain/sky-map/plane';
import { useSkyMapStore } from '@/stores/sky-map.store';

import type { MapCamera } from './useMapCamera';

/** Keeps the selected object framed. A gesture stops this; a new selection or time resumes it. */
export function useSelectionTracking(
  highlight: Highlight | null,
  viewport: Box | null,
  { startTracking, trackFraming }: MapCamera,
): void {
  const selection = useSkyMapStore((store) => store.selection);
  const fixedInstantMs = useSkyMapStore((store) => store.fixedInstantMs);

  useEffect(() => {
    if (selection) startTracking();
  }, [selection, fixedInstantMs, startTracking]);

  useEffect(() => {
    if (selection && highlight && viewport) trackFraming(frameHighlight(highlight, viewport));
  }, [selection, highlight, viewport, trackFraming]);
}
