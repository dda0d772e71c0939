import type { Language } from '@/domain/language';
import { chooseLanguage, getDirection } from '@/domain/language';
import { applyLocale } from '@/i18n/i18n';
import { createLocale } from '@/i18n/locale';
import type { Services } from '@/services/services';
import { waitForWrites } from '@/stores/persistence/validating-storage';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useStorageStatusStore } from '@/stores/storage-status.store';

/** Returns the user's choice, or the system's language until there is one. */
export function getPreferredLanguage(services: Services): Language {
  const { language } = usePreferencesStore.getState();
  return language ?? chooseLanguage(services.systemLocale.getSystemLocale().languageCodes);
}

/** Shows the interface in `language`, without saving it or changing the layout direction. */
export function displayLanguage(services: Services, language: Language): void {
  applyLocale(createLocale(language, services.systemLocale.getSystemLocale()));
}

/** Applies the preferred language and its direction. A change of direction reloads the app. */
export async function applyPreferredLanguage(services: Services): Promise<void> {
  const language = getPreferredLanguage(services);
  displayLanguage(services, language);

  // A reload discards whatever exists only in memory, so the direction waits for the next launch.
  await waitForWrites();
  if (useStorageStatusStore.getState().unsavedKeys.length > 0) return;
  await services.direction.applyDirection(getDirection(language));
}

export async function changeLanguage(services: Services, language: Language): Promise<void> {
  usePreferencesStore.getState().setLanguage(language);
  await applyPreferredLanguage(services);
}
