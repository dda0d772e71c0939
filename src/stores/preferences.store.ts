import { z } from 'zod';

import type { Language } from '@/domain/language';
import { LANGUAGES } from '@/domain/language';

import { createPersistedStore } from './persistence/create-persisted-store';

export const MAP_LAYERS = ['constellationLines', 'names', 'mansions', 'milkyWay'] as const;
export type MapLayer = (typeof MAP_LAYERS)[number];

interface Preferences {
  /** Null until the user chooses; the app then follows the system language. */
  language: Language | null;
  redMode: boolean;
  diagnostics: boolean;
  onboarded: boolean;
  mapLayers: Record<MapLayer, boolean>;
  hasSeenExactAlarmPrompt: boolean;
}

interface PreferencesMutators {
  setLanguage: (language: Language) => void;
  setRedMode: (redMode: boolean) => void;
  setDiagnostics: (diagnostics: boolean) => void;
  completeOnboarding: () => void;
  restartOnboarding: () => void;
  setMapLayer: (layer: MapLayer, isVisible: boolean) => void;
  recordExactAlarmPrompt: () => void;
}

const DEFAULTS: Preferences = {
  language: null,
  redMode: false,
  diagnostics: false,
  onboarded: false,
  mapLayers: { constellationLines: true, names: true, mansions: false, milkyWay: true },
  hasSeenExactAlarmPrompt: false,
};

export const usePreferencesStore = createPersistedStore<Preferences, PreferencesMutators>({
  storageKey: 'samt.preferences',
  // An invalid field takes its default; the other fields keep their values.
  schema: z.object({
    language: z.enum(LANGUAGES).nullable().catch(DEFAULTS.language),
    redMode: z.boolean().catch(DEFAULTS.redMode),
    diagnostics: z.boolean().catch(DEFAULTS.diagnostics),
    onboarded: z.boolean().catch(DEFAULTS.onboarded),
    mapLayers: z.record(z.enum(MAP_LAYERS), z.boolean()).catch(DEFAULTS.mapLayers),
    hasSeenExactAlarmPrompt: z.boolean().catch(DEFAULTS.hasSeenExactAlarmPrompt),
  }),
  initialState: DEFAULTS,
  createMutators: (set) => ({
    setLanguage: (language) => set({ language }),
    setRedMode: (redMode) => set({ redMode }),
    setDiagnostics: (diagnostics) => set({ diagnostics }),
    completeOnboarding: () => set({ onboarded: true }),
    restartOnboarding: () => set({ onboarded: false }),
    setMapLayer: (layer, isVisible) =>
      set(({ mapLayers }) => ({ mapLayers: { ...mapLayers, [layer]: isVisible } })),
    recordExactAlarmPrompt: () => set({ hasSeenExactAlarmPrompt: true }),
  }),
});
