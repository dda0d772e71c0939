import { useTranslation } from 'react-i18next';

import { openExactAlarmSettings } from '@/actions/notification-toggles';
import { useServices } from '@/hooks/useServices';
import { needsExactAlarmPermission } from '@/services/system-settings.service';

import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { SettingsGroup } from './SettingsGroup';

/** Links to the system pages that decide whether, when and how notifications arrive. */
export function SystemSettingsGroup() {
  const { t } = useTranslation();
  const services = useServices();
  const { appInfo, systemSettings } = services;
  const linkIcon = <Icon name="open-in-new" size={18} color="textSecondary" />;

  return (
    <SettingsGroup title={t('settings.notifications.phoneSettings')}>
      {needsExactAlarmPermission(appInfo) && (
        <ListRow
          icon="alarm"
          title={t('settings.notifications.exactAlarm')}
          subtitle={t('settings.notifications.exactAlarmHint')}
          accessory={linkIcon}
          onPress={() => void openExactAlarmSettings(services)}
        />
      )}
      <ListRow
        icon="volume-high"
        title={t(`settings.notifications.appSettings.${appInfo.platform}`)}
        subtitle={t(`settings.notifications.appSettingsHint.${appInfo.platform}`)}
        accessory={linkIcon}
        onPress={() => void systemSettings.openAppSettings()}
      />
    </SettingsGroup>
  );
}
