import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findAlmanacPeriod } from '@/domain/mansions/almanac';
import type { CivilDate } from '@/domain/time/civil-date';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSkyObject } from '@/hooks/useOpenSkyObject';
import { loadMansionText } from '@/i18n/load-heritage-texts';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** The folk season of a date. It opens the mansion whose dawn rising marks those days. */
export const AlmanacSeasonCard = memo(function AlmanacSeasonCard(date: CivilDate) {
  const { t } = useTranslation();
  const { locale, formatDate } = useFormatter();
  const openSkyObject = useOpenSkyObject();
  const { index, startDate, endDate } = findAlmanacPeriod(date);
  const { name, season } = loadMansionText(index, locale.language);

  return (
    <Touchable
      onPress={() => openSkyObject({ kind: 'mansion', index })}
      className="mx-2 mt-1 flex-row items-center gap-3 rounded-card bg-heritage-subtle p-3"
    >
      <Icon name="weather-sunset-up" size={20} color="heritage" />
      <View className="flex-1">
        <AppText weight="medium" color="heritageBright">
          {t('mansions.season.title', { season })}
        </AppText>
        <AppText variant="subhead" color="textSecondary">
          {t('mansions.season.rising', {
            name,
            startDate: formatDate(startDate, { width: 'short' }),
            endDate: formatDate(endDate, { width: 'short' }),
          })}
        </AppText>
        <AppText variant="caption" color="textTertiary" className="mt-0.5">
          {t('mansions.season.source')}
        </AppText>
      </View>
      <Icon name="chevron-right" size={20} color="textSecondary" />
    </Touchable>
  );
});
