import type { Observer } from '@/domain/astronomy/observer';
import type { ShowOnMapDecision, TimeShiftDecision } from '@/domain/catalog/show-on-map';
import type { SkyObject } from '@/domain/catalog/sky-object';

import { createStoreHook } from './create-store-hook';

export interface MapSelection {
  object: SkyObject;
  decision: ShowOnMapDecision;
  /** The instant that `decision` was made for; null for the present. */
  requestedInstantMs: number | null;
  observer: Observer;
}

interface SkyMapState {
  /** Null while the map follows the clock. */
  fixedInstantMs: number | null;
  selection: MapSelection | null;
}

interface SkyMapMutators {
  setFixedInstant: (fixedInstantMs: number | null) => void;
  /** Also moves the map to the instant of the selection's decision. */
  selectObject: (selection: MapSelection) => void;
  clearSelection: () => void;
  resetSkyMap: () => void;
}

const INITIAL_STATE: SkyMapState = { fixedInstantMs: null, selection: null };

/** Not persisted: every launch opens on the live sky. */
export const useSkyMapStore = createStoreHook<SkyMapState & SkyMapMutators>((set) => ({
  ...INITIAL_STATE,
  setFixedInstant: (fixedInstantMs) => set({ fixedInstantMs }),
  selectObject: (selection) => {
    const { decision, requestedInstantMs } = selection;
    const fixedInstantMs = 'instantMs' in decision ? decision.instantMs : requestedInstantMs;
    set({ selection, fixedInstantMs });
  },
  clearSelection: () => set({ selection: null }),
  resetSkyMap: () => set(INITIAL_STATE),
}));

/** Returns the selection's decision for as long as the map shows the instant that it moved to. */
export function selectTimeShift({
  selection,
  fixedInstantMs,
}: SkyMapState): TimeShiftDecision | null {
  const decision = selection?.decision;
  return decision && 'instantMs' in decision && decision.instantMs === fixedInstantMs
    ? decision
    : null;
}

/** Returns the instant that the user chose, as opposed to one that a selection moved the map to. */
export function selectChosenInstantMs(state: SkyMapState): number | null {
  return state.selection && selectTimeShift(state)
    ? state.selection.requestedInstantMs
    : state.fixedInstantMs;
}
