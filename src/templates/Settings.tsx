import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { DataGroup } from '@/components/settings/DataGroup';
import { DisplayGroup } from '@/components/settings/DisplayGroup';
import { PrayerTimesGroup } from '@/components/settings/PrayerTimesGroup';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsScreen } from '@/components/settings/SettingsScreen';

export function Settings() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <SettingsScreen title={t('common.settings')}>
      <PrayerTimesGroup />
      <DisplayGroup />
      <DataGroup />
      <SettingsGroup>
        <ListRow
          icon="information-outline"
          title={t('about.title')}
          onPress={() => router.navigate('/settings/about')}
        />
      </SettingsGroup>
    </SettingsScreen>
  );
}
