import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailScreen } from '@/components/detail/DetailScreen';
import { TonightSection } from '@/components/detail/TonightSection';
import { AlmanacSection } from '@/components/mansion-detail/AlmanacSection';
import { MansionChart } from '@/components/mansion-detail/MansionChart';
import { MansionHeritage } from '@/components/mansion-detail/MansionHeritage';
import { MansionSummary } from '@/components/mansion-detail/MansionSummary';
import { parseSkyObjectId } from '@/domain/catalog/sky-object';
import { getMansion } from '@/domain/mansions/load-mansions';
import { toCivilDate } from '@/domain/time/time-zone';
import { useNow } from '@/hooks/useNow';
import { useViewpoint } from '@/hooks/useViewpoint';

import { NotFound } from './NotFound';

export function MansionDetail() {
  const { t } = useTranslation();
  const { index } = useLocalSearchParams<{ index: string }>();
  const { timeZone } = useViewpoint();
  const nowMs = useNow();
  const object = useMemo(() => parseSkyObjectId(`mansion-${index}`), [index]);
  if (object?.kind !== 'mansion') return <NotFound />;

  const mansion = getMansion(object.index);
  return (
    <DetailScreen
      object={object}
      caption={t('skyObjectKinds.mansion', { index: mansion.index })}
      chart={<MansionChart mansion={mansion} nowMs={nowMs} />}
      summary={<MansionSummary mansion={mansion} nowMs={nowMs} />}
    >
      <AlmanacSection mansion={mansion} {...toCivilDate(nowMs, timeZone)} />
      <TonightSection object={object} instantMs={nowMs} isLive />
      <MansionHeritage mansion={mansion} />
    </DetailScreen>
  );
}
