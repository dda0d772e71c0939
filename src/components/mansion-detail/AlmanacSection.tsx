import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { findMansionAlmanacPeriod, findSeasonSpan } from '@/domain/mansions/almanac';
import type { Mansion } from '@/domain/mansions/load-mansions';
import type { CivilDate } from '@/domain/time/civil-date';
import { countDaysBetween } from '@/domain/time/civil-date';
import { useFormatter } from '@/hooks/useFormatter';
import { loadMansionText } from '@/i18n/load-heritage-texts';
import { spellArabicName } from '@/i18n/sky-object-name';

import { AppText } from '../AppText';
import { MetricRow } from '../MetricRow';
import { SectionHeader } from '../SectionHeader';
import { StatusChip } from '../StatusChip';
import { YearScale } from './YearScale';

/** Today's date is passed field by field, so that the section renders once a day. */
interface AlmanacSectionProps extends CivilDate {
  mansion: Mansion;
}

export const AlmanacSection = memo(function AlmanacSection({
  mansion,
  ...today
}: AlmanacSectionProps) {
  const { t } = useTranslation();
  const { locale, formatDate, isolateValue, localizeDigits } = useFormatter();
  const text = loadMansionText(mansion.index, locale.language);
  const period = findMansionAlmanacPeriod(mansion.index, today);
  const season = findSeasonSpan(mansion.index, today);
  const dayCount = countDaysBetween(period.startDate, period.endDate) + 1;

  const sentences = [localizeDigits(text.weather)];
  const periodName = mansion.otherNames.find(
    ({ nameArabic }) => nameArabic === mansion.almanacNameArabic,
  );
  if (periodName) {
    const name = isolateValue(spellArabicName(periodName, locale.language));
    sentences.unshift(t('mansionDetail.almanac.periodName', { name }));
  }

  return (
    <View>
      <SectionHeader title={t('mansionDetail.almanac.title')}>
        {countDaysBetween(period.startDate, today) >= 0 && (
          <StatusChip status="on" label={t('mansionDetail.almanac.current')} />
        )}
      </SectionHeader>
      <MetricRow
        className="mb-5"
        metrics={[
          {
            label: t('mansionDetail.almanac.date'),
            value: formatDate(period.startDate),
            caption: t('mansionDetail.almanac.length', {
              duration: t('units.days', { count: dayCount }),
            }),
          },
          {
            label: t('mansionDetail.almanac.season'),
            value: text.season,
            caption: t('detail.range', {
              start: formatDate(season.startDate, { width: 'short' }),
              end: formatDate(season.endDate, { width: 'short' }),
            }),
          },
        ]}
      />
      <YearScale
        period={period}
        season={season}
        settingDate={findMansionAlmanacPeriod(mansion.oppositeIndex, today).startDate}
        today={today}
      />
      <AppText variant="story" className="mt-1.5">
        {sentences.join(' ')}
      </AppText>
      <AppText variant="caption" color="textTertiary" className="mt-2">
        {t('mansionDetail.almanac.source')}
      </AppText>
    </View>
  );
});
