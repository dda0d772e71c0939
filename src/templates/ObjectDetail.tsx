import { Redirect, useLocalSearchParams } from 'expo-router';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/detail/DetailScreen';
import { MansionCard } from '@/components/detail/MansionCard';
import { ShowOnMapButton } from '@/components/detail/ShowOnMapButton';
import { TonightSection } from '@/components/detail/TonightSection';
import { ConstellationStars } from '@/components/object-detail/ConstellationStars';
import { FixedTimeNotice } from '@/components/object-detail/FixedTimeNotice';
import { ObjectChart } from '@/components/object-detail/ObjectChart';
import { ObjectHeading } from '@/components/object-detail/ObjectHeading';
import { ObjectMetrics } from '@/components/object-detail/ObjectMetrics';
import { PositionSection } from '@/components/object-detail/PositionSection';
import { StarStory } from '@/components/object-detail/StarStory';
import type { CatalogObject } from '@/domain/catalog/sky-object';
import { parseSkyObjectId } from '@/domain/catalog/sky-object';
import { calculateObjectDetails } from '@/domain/catalog/sky-object-details';
import type { DisplayedTime } from '@/hooks/useRouteTime';
import { useRouteTime } from '@/hooks/useRouteTime';
import { useViewpoint } from '@/hooks/useViewpoint';

import { NotFound } from './NotFound';

interface CatalogObjectDetailProps extends DisplayedTime {
  object: CatalogObject;
}

const CatalogObjectDetail = memo(function CatalogObjectDetail({
  object,
  instantMs,
  isLive,
}: CatalogObjectDetailProps) {
  const { t } = useTranslation();
  const { observer } = useViewpoint();
  const details = calculateObjectDetails(object, instantMs, observer);
  const { mansionIndex } = details;
  const fixedInstantMs = isLive ? undefined : instantMs;

  return (
    <DetailScreen
      object={object}
      chart={<ObjectChart object={object} instantMs={instantMs} />}
      summary={
        <>
          <ObjectHeading object={object} />
          {!isLive && <FixedTimeNotice instantMs={instantMs} />}
          <ObjectMetrics object={object} details={details} instantMs={instantMs} />
        </>
      }
    >
      <TonightSection object={object} instantMs={instantMs} isLive={isLive} />
      {object.kind === 'star' && <StarStory hip={object.hip} />}
      {object.kind === 'constellation' && (
        <ConstellationStars
          constellationId={object.constellationId}
          fixedInstantMs={fixedInstantMs}
        />
      )}
      {mansionIndex !== null && (
        <MansionCard
          index={mansionIndex}
          caption={t(`objectDetail.${object.kind === 'star' ? 'marksMansion' : 'inMansion'}`, {
            index: mansionIndex,
          })}
        />
      )}
      <PositionSection object={object} details={details} />
      <ShowOnMapButton object={object} fixedInstantMs={fixedInstantMs} className="mt-7" />
    </DetailScreen>
  );
});

export function ObjectDetail() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const object = useMemo(() => parseSkyObjectId(id), [id]);
  const time = useRouteTime();

  if (!object) return <NotFound />;
  if (object.kind === 'mansion') return <Redirect href={`/mansions/${object.index}`} />;
  return <CatalogObjectDetail object={object} {...time} />;
}
