import { useTranslation } from 'react-i18next';

import { DataGroup } from '@/components/settings/DataGroup';
import { DisplayGroup } from '@/components/settings/DisplayGroup';
import { PrayerTimesGroup } from '@/components/settings/PrayerTimesGroup';
import { SettingsScreen } from '@/components/settings/SettingsScreen';

export function Settings() {
  const { t } = useTranslation();

  return (
    <SettingsScreen title={t('common.settings')}>
      <PrayerTimesGroup />
      <DisplayGroup />
      <DataGroup />
    </SettingsScreen>
  );
}
