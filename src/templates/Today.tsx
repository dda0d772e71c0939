import { useTranslation } from 'react-i18next';

import { NoPlaceState } from '@/components/NoPlaceState';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/TabHeader';
import { DayOverview } from '@/components/today/DayOverview';
import { SunPathOutline } from '@/components/today/SunPathOutline';
import { useActivePlace } from '@/hooks/useActivePlace';

export function Today() {
  const { t } = useTranslation();
  const place = useActivePlace();
  if (place) return <DayOverview place={place} />;

  return (
    <Screen edges={['top']}>
      <TabHeader title={t('tabs.today')} />
      <NoPlaceState illustration={<SunPathOutline />} message={t('today.noPlace')} />
    </Screen>
  );
}
