import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { computeMoonPhase } from '@/domain/astronomy/moon-phase';
import { getMansion } from '@/domain/mansions/load-mansions';
import { countDaysBetween } from '@/domain/time/civil-date';
import { toCivilDate } from '@/domain/time/time-zone';
import { useFormatter } from '@/hooks/useFormatter';
import { useMoonVisit } from '@/hooks/useMoonVisit';
import { useOpenSkyObject } from '@/hooks/useOpenSkyObject';
import { loadMansionText } from '@/i18n/load-heritage-texts';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RowArabicName } from '../SkyObjectNames';
import { Touchable } from '../Touchable';
import { MiniatureWheel } from './MiniatureWheel';

/** The Moon's mansion. It spans the screen's width, with its own gutters and a brass line above. */
export const MoonMansionRow = memo(function MoonMansionRow({
  nowMs,
  timeZone,
}: {
  nowMs: number;
  timeZone: string;
}) {
  const { t } = useTranslation();
  const { locale, formatTime, formatWeekday } = useFormatter();
  const openSkyObject = useOpenSkyObject();
  const { index, endMs } = useMoonVisit(nowMs);
  const { illuminatedFraction, isWaxing } = computeMoonPhase(nowMs);
  const endDate = toCivilDate(endMs, timeZone);
  const endsToday = countDaysBetween(toCivilDate(nowMs, timeZone), endDate) === 0;

  return (
    <Touchable
      onPress={() => openSkyObject({ kind: 'mansion', index })}
      className="mx-5 min-h-[72px] flex-row items-center gap-3 py-2.5"
    >
      <View className="absolute inset-x-0 top-0 h-px bg-heritage-line opacity-50" />
      {/* Rounded to 1%, so that the minute tick seldom redraws it. */}
      <MiniatureWheel
        illuminatedFraction={Math.round(illuminatedFraction * 100) / 100}
        isWaxing={isWaxing}
      />
      <View className="flex-1">
        <AppText weight="medium">
          {t('mansions.moonIn', { name: loadMansionText(index, locale.language).name })}
        </AppText>
        <AppText variant="subhead" color="textSecondary">
          {t(endsToday ? 'mansions.until' : 'mansions.untilWeekday', {
            index,
            time: formatTime(endMs, timeZone),
            weekday: formatWeekday(endDate, 'short'),
          })}
        </AppText>
      </View>
      <View className="max-w-[40%] flex-row items-center gap-1.5">
        {locale.language !== 'ar' && (
          <RowArabicName name={getMansion(index).nameArabic} align="end" />
        )}
        <Icon name="chevron-right" size={20} color="textTertiary" />
      </View>
    </Touchable>
  );
});
