import { useTranslation } from 'react-i18next';

import { NoPlaceState } from '@/components/NoPlaceState';
import { CompassStatusChip } from '@/components/qibla/CompassStatusChip';
import { DialOutline } from '@/components/qibla/DialOutline';
import { NoBearingState } from '@/components/qibla/NoBearingState';
import { QiblaCompass } from '@/components/qibla/QiblaCompass';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { calculateQibla } from '@/domain/qibla/qibla';
import { useHeading } from '@/hooks/useHeading';
import { useViewpoint } from '@/hooks/useViewpoint';

export function Qibla() {
  const { t } = useTranslation();
  const { place, observer } = useViewpoint();
  const qibla = calculateQibla(observer);
  const heading = useHeading(observer, place !== null && qibla.kind === 'bearing');

  function renderContent() {
    if (!place) return <NoPlaceState illustration={<DialOutline />} message={t('qibla.noPlace')} />;
    if (qibla.kind !== 'bearing') return <NoBearingState kind={qibla.kind} />;
    return (
      <QiblaCompass
        place={place}
        bearingDeg={qibla.bearingDeg}
        distanceKm={qibla.distanceKm}
        heading={heading}
      />
    );
  }

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('tabs.qibla')}>
        <CompassStatusChip compass={heading} />
      </TabHeader>
      {renderContent()}
    </Screen>
  );
}
