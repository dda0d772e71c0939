import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { CrescentEvening } from '@/domain/crescent/evening';
import {
  findUpcomingCrescentDate,
  getPrimaryGeometry,
  isNearConjunction,
} from '@/domain/crescent/evening-summary';
import type { Place } from '@/domain/places/place';
import { toObserver } from '@/domain/places/place';
import type { CivilDate } from '@/domain/time/civil-date';
import { countDaysBetween } from '@/domain/time/civil-date';
import { useCrescentEvening } from '@/hooks/useCrescentEvening';
import { useTheme } from '@/hooks/useTheme';
import { getSkyGradientColors } from '@/theme/sky-gradient';

import { RoundButton } from '../RoundButton';
import { Screen } from '../Screen';
import { StackHeader } from '../StackHeader';
import { CriterionScales } from './CriterionScales';
import { EveningFigures } from './EveningFigures';
import { EveningHero } from './EveningHero';
import { MidMonthFigures } from './MidMonthFigures';
import { NextCrescentCard } from './NextCrescentCard';
import { RegionalReports } from './RegionalReports';

const NIGHTFALL_SUN_ALTITUDE_DEG = -12;
const MIDNIGHT_SUN_ALTITUDE_DEG = 3;
const BOTTOM_PADDING = 16;

/** Returns the altitude of the Sun that colours the evening's sky. */
function getSkySunAltitudeDeg(evening: CrescentEvening): number {
  if (isNearConjunction(evening)) return getPrimaryGeometry(evening).sun.altitudeDeg;
  return evening.status === 'no_sunset' && evening.isSunUp
    ? MIDNIGHT_SUN_ALTITUDE_DEG
    : NIGHTFALL_SUN_ALTITUDE_DEG;
}

/** One evening at `place`. It follows `today` until the user steps to another date. */
export const EveningView = memo(function EveningView({
  place,
  today,
}: {
  place: Place;
  today: CivilDate;
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [otherDate, setOtherDate] = useState<CivilDate | null>(null);
  const isToday = (civilDate: CivilDate) => countDaysBetween(today, civilDate) === 0;
  const selectDate = (nextDate: CivilDate) => setOtherDate(isToday(nextDate) ? null : nextDate);
  const date = otherDate ?? today;
  const evening = useCrescentEvening(date, place);
  const upcomingDate = useMemo(
    () => findUpcomingCrescentDate(evening, date, toObserver(place), place.timeZone),
    [evening, date, place],
  );
  const sunAltitudeDeg = getSkySunAltitudeDeg(evening);
  const [backgroundColor] = getSkyGradientColors(sunAltitudeDeg, useTheme());

  return (
    <Screen edges={[]}>
      <View style={{ backgroundColor, paddingTop: insets.top }}>
        <StackHeader title={t('crescent.title')}>
          {!isToday(date) && (
            <RoundButton
              icon="calendar-today"
              surface="plain"
              label={t('crescent.backToToday')}
              onPress={() => selectDate(today)}
            />
          )}
        </StackHeader>
      </View>
      <ScrollView
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + BOTTOM_PADDING }}
      >
        {/* Continues the sky when iOS overscrolls at the top. */}
        <View className="absolute inset-x-0 -top-96 h-96" style={{ backgroundColor }} />
        <EveningHero
          evening={evening}
          date={date}
          today={today}
          place={place}
          sunAltitudeDeg={sunAltitudeDeg}
          onSelectDate={selectDate}
        />
        <View className="gap-5 px-5 pt-4">
          {upcomingDate && (
            <NextCrescentCard date={upcomingDate} place={place} onSelectDate={selectDate} />
          )}
          {evening.status === 'evaluated' && <CriterionScales evening={evening} />}
          {isNearConjunction(evening) && (
            <EveningFigures evening={evening} timeZone={place.timeZone} />
          )}
          {evening.status === 'mid_month' && (
            <MidMonthFigures evening={evening} timeZone={place.timeZone} />
          )}
          <RegionalReports date={date} today={today} place={place} />
        </View>
      </ScrollView>
    </Screen>
  );
});
