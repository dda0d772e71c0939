import type { PlaceDraft } from '@/domain/places/place';
import { suggestMethod } from '@/domain/prayer/method-suggestion';
import type { PrayerSettings } from '@/domain/prayer/prayer-settings';
import type { Services } from '@/services/services';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { savePlace } from './places';

/**
 * Returns the settings that the method step starts from: the country's suggestion, unless
 * Onboarding is running again and the user has already chosen for this country.
 */
export function getInitialSettings(countryCode: string | null): PrayerSettings {
  const { settings, methodCountryCode } = usePrayerSettingsStore.getState();
  if (countryCode !== null && countryCode === methodCountryCode) return settings;

  const { method, asrSchool } = suggestMethod(countryCode);
  return { ...settings, method, asrSchool };
}

export function finishOnboarding(
  services: Services,
  draft: PlaceDraft,
  { method, asrSchool }: Pick<PrayerSettings, 'method' | 'asrSchool'>,
): void {
  savePlace(services, draft);
  const prayerSettings = usePrayerSettingsStore.getState();
  prayerSettings.setMethod(method, draft.countryCode);
  prayerSettings.setAsrSchool(asrSchool);
  usePreferencesStore.getState().completeOnboarding();
}
