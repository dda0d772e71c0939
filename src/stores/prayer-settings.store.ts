import { z } from 'zod';

import type {
  AsrSchool,
  HighLatitudeRule,
  MethodId,
  PrayerName,
  PrayerSettings,
} from '@/domain/prayer/prayer-settings';
import {
  ASR_SCHOOLS,
  DEFAULT_PRAYER_SETTINGS,
  HIGH_LATITUDE_RULES,
  mapPrayers,
  MAX_HIJRI_ADJUST_DAYS,
  MAX_OFFSET_MINUTES,
  METHOD_IDS,
} from '@/domain/prayer/prayer-settings';

import { createPersistedStore } from './persistence/create-persisted-store';

interface PrayerSettingsState {
  settings: PrayerSettings;
  /** The country in which the method was last chosen or kept. In any other, Today offers its own. */
  methodCountryCode: string | null;
}

interface PrayerSettingsMutators {
  setMethod: (method: MethodId, countryCode: string | null) => void;
  /** Takes a country's method, and clears the corrections that were made for the previous one. */
  adoptMethod: (
    choice: { method: MethodId; asrSchool: AsrSchool },
    countryCode: string | null,
  ) => void;
  keepMethod: (countryCode: string | null) => void;
  setAsrSchool: (asrSchool: AsrSchool) => void;
  setHighLatitudeRule: (highLatRule: HighLatitudeRule) => void;
  setOffset: (name: PrayerName, offsetMinutes: number) => void;
  clearOffsets: () => void;
  setNotification: (name: PrayerName, isEnabled: boolean) => void;
  setHijriAdjustment: (hijriAdjustDays: number) => void;
}

const createLimitSchema = (limit: number) => z.int().min(-limit).max(limit);

/** No field has a fallback: a default in place of an invalid value would shift times unnoticed. */
const settingsSchema = z.object({
  method: z.enum(METHOD_IDS),
  asrSchool: z.enum(ASR_SCHOOLS),
  highLatRule: z.enum(HIGH_LATITUDE_RULES),
  offsets: z.object(mapPrayers(() => createLimitSchema(MAX_OFFSET_MINUTES))),
  notify: z.object(mapPrayers(() => z.boolean())),
  hijriAdjustDays: createLimitSchema(MAX_HIJRI_ADJUST_DAYS),
});

export const usePrayerSettingsStore = createPersistedStore<
  PrayerSettingsState,
  PrayerSettingsMutators
>({
  storageKey: 'samt.prayerSettings',
  schema: z.object({
    settings: settingsSchema,
    methodCountryCode: z.string().nullable().catch(null),
  }),
  initialState: { settings: DEFAULT_PRAYER_SETTINGS, methodCountryCode: null },
  createMutators: (set) => ({
    setMethod: (method, methodCountryCode) =>
      set(({ settings }) => ({ settings: { ...settings, method }, methodCountryCode })),
    adoptMethod: ({ method, asrSchool }, methodCountryCode) =>
      set(({ settings }) => ({
        settings: {
          ...settings,
          method,
          asrSchool,
          offsets: DEFAULT_PRAYER_SETTINGS.offsets,
          hijriAdjustDays: 0,
        },
        methodCountryCode,
      })),
    keepMethod: (methodCountryCode) => set({ methodCountryCode }),
    setAsrSchool: (asrSchool) => set(({ settings }) => ({ settings: { ...settings, asrSchool } })),
    setHighLatitudeRule: (highLatRule) =>
      set(({ settings }) => ({ settings: { ...settings, highLatRule } })),
    setOffset: (name, offsetMinutes) =>
      set(({ settings }) => ({
        settings: { ...settings, offsets: { ...settings.offsets, [name]: offsetMinutes } },
      })),
    clearOffsets: () =>
      set(({ settings }) => ({
        settings: { ...settings, offsets: DEFAULT_PRAYER_SETTINGS.offsets },
      })),
    setNotification: (name, isEnabled) =>
      set(({ settings }) => ({
        settings: { ...settings, notify: { ...settings.notify, [name]: isEnabled } },
      })),
    setHijriAdjustment: (hijriAdjustDays) =>
      set(({ settings }) => ({ settings: { ...settings, hijriAdjustDays } })),
  }),
});
