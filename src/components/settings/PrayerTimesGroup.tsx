import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { listEnabledPrayers } from '@/domain/notifications/notification-plan';
import { PRAYER_NAMES } from '@/domain/prayer/prayer-settings';
import { useNotificationIssue } from '@/hooks/useNotificationIssue';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

import { ListRow } from '../ListRow';
import { SettingsGroup } from './SettingsGroup';

export function PrayerTimesGroup() {
  const { t } = useTranslation();
  const router = useRouter();
  const { method, asrSchool, highLatRule, offsets, notify } = usePrayerSettingsStore(
    (store) => store.settings,
  );
  const notificationIssue = useNotificationIssue();
  const offsetCount = PRAYER_NAMES.filter((name) => offsets[name] !== 0).length;
  const enabledCount = listEnabledPrayers(notify).length;
  const notificationSummary =
    enabledCount === 0
      ? t('settings.notifications.off')
      : t('settings.notifications.enabledCount', { enabledCount });

  return (
    <SettingsGroup title={t('settings.groups.prayerTimes')}>
      <ListRow
        icon="angle-acute"
        title={t('settings.method')}
        value={t(`methods.names.${method}`)}
        onPress={() => router.navigate('/settings/method')}
      />
      <ListRow
        icon="weather-sunny"
        title={t('settings.asrSchool.title')}
        value={t(`settings.asrSchool.${asrSchool}.name`)}
        onPress={() => router.navigate('/settings/asr-school')}
      />
      <ListRow
        icon="latitude"
        title={t('settings.highLatitude.title')}
        value={t(`settings.highLatitude.${highLatRule}.name`)}
        onPress={() => router.navigate('/settings/high-latitude')}
      />
      <ListRow
        icon="plus-minus-variant"
        title={t('settings.offsets.title')}
        value={
          offsetCount === 0
            ? t('settings.offsets.none')
            : t('settings.offsets.changedCount', { count: offsetCount })
        }
        onPress={() => router.navigate('/settings/offsets')}
      />
      <ListRow
        icon={notificationIssue ? 'bell-alert-outline' : 'bell-outline'}
        title={t('settings.notifications.title')}
        value={notificationIssue ? t('settings.notifications.needsAttention') : notificationSummary}
        onPress={() => router.navigate('/settings/notifications')}
      />
    </SettingsGroup>
  );
}
