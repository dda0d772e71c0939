import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSkyMapStore } from '@/stores/sky-map.store';

import { Button } from '../Button';

export const NowButton = memo(function NowButton() {
  const { t } = useTranslation();
  const setFixedInstant = useSkyMapStore((store) => store.setFixedInstant);
  return (
    <Button
      variant="link"
      icon="restore"
      label={t('skyMap.time.now')}
      onPress={() => setFixedInstant(null)}
    />
  );
});
