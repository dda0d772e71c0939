import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EveningView } from '@/components/crescent/EveningView';
import { HorizonOutline } from '@/components/crescent/HorizonOutline';
import { NoPlaceState } from '@/components/NoPlaceState';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { toCivilDate } from '@/domain/time/time-zone';
import { useNow } from '@/hooks/useNow';
import { useViewpoint } from '@/hooks/useViewpoint';

export function Crescent() {
  const { t } = useTranslation();
  const { place, timeZone } = useViewpoint();
  const { year, month, day } = toCivilDate(useNow(), timeZone);
  const today = useMemo(() => ({ year, month, day }), [year, month, day]);
  if (place) return <EveningView place={place} today={today} />;

  return (
    <Screen>
      <StackHeader title={t('crescent.title')} />
      <NoPlaceState illustration={<HorizonOutline />} message={t('crescent.noPlace')} />
    </Screen>
  );
}
