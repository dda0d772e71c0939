import { useTranslation } from 'react-i18next';

import type { MapCompass } from '@/hooks/sky-map/useMapCompass';
import { useActivePlace } from '@/hooks/useActivePlace';

import { InlineNotice } from '../InlineNotice';
import { CalibrationNotice } from '../qibla/CalibrationNotice';
import { NoPlaceWarning } from './NoPlaceWarning';

/** Everything that makes the map differ from the sky that the user sees. */
export function MapNotices({ compass }: { compass: MapCompass }) {
  const { t } = useTranslation();
  const place = useActivePlace();

  return (
    <>
      {!place && <NoPlaceWarning />}
      {compass.heading.isAccuracyLow && <CalibrationNotice />}
      {compass.mode === 'unavailable' && (
        <InlineNotice
          icon="compass-off-outline"
          title={t('skyMap.compass.unavailable.title')}
          message={t('skyMap.compass.unavailable.message')}
          actions={[{ label: t('common.close'), onPress: () => compass.setMode('off') }]}
        />
      )}
    </>
  );
}
