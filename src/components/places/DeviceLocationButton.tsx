import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { LocationHandlers } from '@/hooks/useLocationRequest';
import { useLocationRequest } from '@/hooks/useLocationRequest';

interface DeviceLocationButtonProps extends LocationHandlers {
  variant: 'primary' | 'secondary';
  /** Replaces "Use device location". */
  label?: string;
}

export function DeviceLocationButton({ variant, label, ...handlers }: DeviceLocationButtonProps) {
  const { t } = useTranslation();
  const { isLocating, requestLocation } = useLocationRequest(handlers);

  return (
    <Button
      variant={variant}
      icon="crosshairs-gps"
      label={isLocating ? t('places.locating') : (label ?? t('places.useDeviceLocation'))}
      isBusy={isLocating}
      onPress={() => void requestLocation()}
    />
  );
}
