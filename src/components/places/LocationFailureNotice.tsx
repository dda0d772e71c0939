import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/Icon';
import { InlineNotice } from '@/components/InlineNotice';
import { useServices } from '@/hooks/useServices';
import type { LocationFailure } from '@/services/location.service';

const ICONS: Record<LocationFailure, IconName> = {
  denied: 'map-marker-off-outline',
  disabled: 'crosshairs-off',
  timeout: 'crosshairs-question',
};

export function LocationFailureNotice({ failure }: { failure: LocationFailure }) {
  const { t } = useTranslation();
  const { systemSettings } = useServices();
  const settingsAction = {
    label: t('common.openSystemSettings'),
    onPress: () => void systemSettings.openAppSettings(),
  };

  return (
    <InlineNotice
      icon={ICONS[failure]}
      title={t(`places.failure.${failure}.title`)}
      message={t(`places.failure.${failure}.message`)}
      actions={failure === 'denied' ? [settingsAction] : []}
    />
  );
}
