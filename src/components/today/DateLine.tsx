import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import type { HijriCalendar } from '@/domain/hijri/hijri-calendar';
import { getHijriNight, toHijriDate } from '@/domain/hijri/hijri-calendar';
import type { CivilDate } from '@/domain/time/civil-date';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';
import { OfficialBadge } from '../OfficialBadge';
import { Touchable } from '../Touchable';

/** In a narrower window, the two dates share a line only if the Gregorian one is abbreviated. */
const MIN_LONG_DATE_WIDTH = 375;

interface DateLineProps {
  date: CivilDate;
  calendar: HijriCalendar;
  isAfterMaghrib: boolean;
}

/** The Hijri and Gregorian dates, which open Crescent. */
export const DateLine = memo(function DateLine({ date, calendar, isAfterMaghrib }: DateLineProps) {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate } = useFormatter();
  const router = useRouter();
  const hijriDate = toHijriDate(date, calendar);
  const isAbbreviated = useWindowDimensions().width < MIN_LONG_DATE_WIDTH || hijriDate.isOfficial;

  return (
    <Touchable
      accessibilityHint={t('today.dateHint')}
      onPress={() => router.navigate('/crescent')}
      className="mx-5 min-h-11 overflow-hidden pb-1"
    >
      <View className="flex-row flex-wrap items-center gap-x-5">
        <View className="shrink flex-row flex-wrap items-center gap-x-2">
          <AppText variant="subhead" weight="medium">
            {formatHijriDate(hijriDate, { hasYear: true })}
          </AppText>
          {hijriDate.isOfficial && <OfficialBadge />}
        </View>
        <View className="shrink justify-center">
          {/* The divider lies in the gap, so it is clipped when this date wraps to a new line. */}
          <View className="absolute -start-2.5 h-3 w-px bg-text-primary opacity-40" />
          <AppText variant="subhead" className="opacity-90">
            {formatDate(date, {
              width: isAbbreviated ? 'short' : 'long',
              hasWeekday: true,
              hasYear: true,
            })}
          </AppText>
        </View>
      </View>
      {isAfterMaghrib && (
        <AppText variant="subhead" color="heritageBright">
          {t('today.night', {
            date: formatHijriDate(getHijriNight(date, calendar), { hasYear: true }),
          })}
        </AppText>
      )}
    </Touchable>
  );
});
