import { useRouter } from 'expo-router';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/hooks/useLanguage';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';
import { usePreferencesStore } from '@/stores/preferences.store';

import { ListRow } from '../ListRow';
import { SwitchRow } from '../SwitchRow';
import { SettingsGroup } from './SettingsGroup';

function formatHijriAdjustment(hijriAdjustDays: number, t: TFunction): string {
  if (hijriAdjustDays === 0) return t('settings.hijri.none');
  return t(hijriAdjustDays > 0 ? 'settings.hijri.ahead' : 'settings.hijri.behind', {
    count: Math.abs(hijriAdjustDays),
  });
}

export function DisplayGroup() {
  const { t } = useTranslation();
  const router = useRouter();
  const language = useLanguage();
  const hijriAdjustDays = usePrayerSettingsStore((store) => store.settings.hijriAdjustDays);
  const redMode = usePreferencesStore((preferences) => preferences.redMode);
  const setRedMode = usePreferencesStore((preferences) => preferences.setRedMode);

  return (
    <SettingsGroup title={t('settings.groups.display')}>
      <ListRow
        icon="translate"
        title={t('settings.language')}
        value={t(`languages.${language}`)}
        onPress={() => router.navigate('/settings/language')}
      />
      <ListRow
        icon="calendar-blank-outline"
        title={t('settings.hijri.title')}
        value={formatHijriAdjustment(hijriAdjustDays, t)}
        onPress={() => router.navigate('/settings/hijri-date')}
      />
      <SwitchRow
        icon="weather-night"
        title={t('settings.redMode.title')}
        subtitle={t('settings.redMode.hint')}
        isOn={redMode}
        onChange={setRedMode}
      />
    </SettingsGroup>
  );
}
