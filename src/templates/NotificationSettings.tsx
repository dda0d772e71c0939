import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '@/components/InlineNotice';
import { NotificationNotice } from '@/components/NotificationNotice';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { SystemSettingsGroup } from '@/components/settings/SystemSettingsGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { PRAYER_NAMES } from '@/domain/prayer/prayer-settings';
import { useNotificationToggles } from '@/hooks/useNotificationToggles';
import { usePrayerTimePreview } from '@/hooks/usePrayerTimePreview';

export function NotificationSettings() {
  const { t } = useTranslation();
  const router = useRouter();
  const preview = usePrayerTimePreview();
  const { notify, isDenied, toggleNotification } = useNotificationToggles();

  return (
    <SettingsScreen title={t('settings.notifications.title')}>
      <NotificationNotice isPermissionDenied={isDenied} className="mx-3" />
      {!preview && (
        <InlineNotice
          icon="map-marker-off-outline"
          title={t('settings.notifications.noPlace')}
          actions={[{ label: t('places.add'), onPress: () => router.navigate('/places/new') }]}
          className="mx-3"
        />
      )}
      <SettingsGroup title={preview?.title} footnote={t('settings.notifications.footnote')}>
        {PRAYER_NAMES.map((name) => (
          <SwitchRow
            key={name}
            icon={notify[name] ? 'bell-outline' : 'bell-off-outline'}
            title={t(`prayers.${name}`)}
            subtitle={preview?.timeTexts[name]}
            isOn={notify[name]}
            isDisabled={isDenied}
            onChange={() => toggleNotification(name)}
          />
        ))}
      </SettingsGroup>
      <SystemSettingsGroup />
    </SettingsScreen>
  );
}
