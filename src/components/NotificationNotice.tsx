import { useTranslation } from 'react-i18next';

import { disableAllNotifications, openExactAlarmSettings } from '@/actions/notification-toggles';
import { rescheduleNotifications } from '@/actions/reschedule-notifications';
import { useNotificationIssue } from '@/hooks/useNotificationIssue';
import { useServices } from '@/hooks/useServices';

import { InlineNotice } from './InlineNotice';

interface NotificationNoticeProps {
  /** Explains the missing permission even to a user who has asked for no notification. */
  isPermissionDenied?: boolean;
  className?: string;
}

/** Says why notifications will not arrive on time, and how to fix it. Otherwise renders nothing. */
export function NotificationNotice({
  isPermissionDenied = false,
  className,
}: NotificationNoticeProps) {
  const { t } = useTranslation();
  const services = useServices();
  const issue = useNotificationIssue();

  switch (isPermissionDenied ? 'permission' : issue) {
    case 'permission': {
      const settingsAction = {
        label: t('common.openSystemSettings'),
        onPress: () => void services.systemSettings.openAppSettings(),
      };
      const disableAction = {
        label: t('notifications.denied.keepOff'),
        onPress: disableAllNotifications,
      };
      return (
        <InlineNotice
          icon="bell-off-outline"
          title={t('notifications.denied.title')}
          message={t('notifications.denied.message')}
          actions={issue === 'permission' ? [settingsAction, disableAction] : [settingsAction]}
          className={className}
        />
      );
    }
    case 'scheduling':
      return (
        <InlineNotice
          icon="bell-alert-outline"
          title={t('notifications.failed.title')}
          message={t('notifications.failed.message')}
          actions={[
            { label: t('common.retry'), onPress: () => void rescheduleNotifications(services) },
          ]}
          className={className}
        />
      );
    case 'exactAlarm':
      return (
        <InlineNotice
          icon="alarm"
          title={t('notifications.exactAlarm.title')}
          message={t('notifications.exactAlarm.message')}
          actions={[
            {
              label: t('notifications.exactAlarm.action'),
              onPress: () => void openExactAlarmSettings(services),
            },
          ]}
          className={className}
        />
      );
    case null:
      return null;
  }
}
