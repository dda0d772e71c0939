import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SkyObject } from '@/domain/catalog/sky-object';
import { isBody } from '@/domain/catalog/sky-object';
import { isAboveHorizon } from '@/domain/catalog/sky-object-position';
import { calculateViewingOutlook } from '@/domain/catalog/viewing-outlook';
import type { DisplayedTime } from '@/hooks/useRouteTime';
import { useViewpoint } from '@/hooks/useViewpoint';

import { InlineNotice } from '../InlineNotice';
import { SectionHeader } from '../SectionHeader';
import { StatusChip } from '../StatusChip';
import { AltitudeCurve } from './AltitudeCurve';
import { PassMetrics } from './PassMetrics';
import { ViewingAdviceText } from './ViewingAdviceText';

interface TonightSectionProps extends DisplayedTime {
  object: SkyObject;
}

/** Where to look for `object` from the active place, and when it rises and sets there. */
export const TonightSection = memo(function TonightSection({
  object,
  instantMs,
  isLive,
}: TonightSectionProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { place, observer } = useViewpoint();
  const title = t(isLive && !isBody(object, 'sun') ? 'tonight.title' : 'tonight.neutralTitle');

  if (!place) {
    return (
      <View>
        <SectionHeader title={title} />
        <InlineNotice
          tone="info"
          icon="map-marker-outline"
          title={t('tonight.noPlace.title')}
          message={t('tonight.noPlace.message')}
          actions={[{ label: t('places.add'), onPress: () => router.push('/places/new') }]}
        />
      </View>
    );
  }

  const outlook = calculateViewingOutlook(object, instantMs, observer);
  return (
    <View>
      <SectionHeader title={title}>
        {isAboveHorizon(object, outlook.present.altitudeDeg) ? (
          <StatusChip status="on" label={t(isLive ? 'common.upNow' : 'tonight.aboveHorizon')} />
        ) : (
          <StatusChip status="off" label={t('common.belowHorizon')} />
        )}
      </SectionHeader>
      <ViewingAdviceText advice={outlook.advice} />
      {outlook.pass.status !== 'neverRises' && (
        <AltitudeCurve object={object} outlook={outlook} isLive={isLive} />
      )}
      <PassMetrics object={object} outlook={outlook} />
    </View>
  );
});
