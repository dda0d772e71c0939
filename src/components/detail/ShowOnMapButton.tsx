import { useTranslation } from 'react-i18next';

import type { SkyObject } from '@/domain/catalog/sky-object';
import { useShowOnMap } from '@/hooks/useShowOnMap';

import { Button } from '../Button';

interface ShowOnMapButtonProps {
  object: SkyObject;
  /** Defaults to the present. */
  fixedInstantMs?: number;
  className: string;
}

export function ShowOnMapButton({ object, fixedInstantMs, className }: ShowOnMapButtonProps) {
  const { t } = useTranslation();
  const showOnMap = useShowOnMap();
  return (
    <Button
      icon="star-four-points-outline"
      label={t('common.showOnMap')}
      onPress={() => showOnMap(object, fixedInstantMs)}
      className={className}
    />
  );
}
