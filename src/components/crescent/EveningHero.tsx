import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CrescentEvening } from '@/domain/crescent/evening';
import { isNearConjunction } from '@/domain/crescent/evening-summary';
import { toHijriDate } from '@/domain/hijri/hijri-calendar';
import type { Place } from '@/domain/places/place';
import type { CivilDate } from '@/domain/time/civil-date';
import { addDays } from '@/domain/time/civil-date';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useEveningText } from '@/hooks/useEveningText';
import { useFormatter } from '@/hooks/useFormatter';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';

import { AppText } from '../AppText';
import { SkyGradient } from '../graphics/SkyGradient';
import { GROUND_HEIGHT } from './horizon-layout';
import { HorizonDiagram } from './HorizonDiagram';
import { PICTURE_GROUND_HEIGHT, SkyPicture } from './SkyPicture';
import { StepButtons } from './StepButtons';

interface EveningHeroProps {
  evening: CrescentEvening;
  date: CivilDate;
  today: CivilDate;
  place: Place;
  sunAltitudeDeg: number;
  onSelectDate: (date: CivilDate) => void;
}

/** The date, the verdict and the diagram, over the evening's sky. */
export function EveningHero({
  evening,
  date,
  today,
  place,
  sunAltitudeDeg,
  onSelectDate,
}: EveningHeroProps) {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate, isolateValue } = useFormatter();
  const hijriDate = toHijriDate(date, useHijriCalendar());
  const { title, message } = useEveningText(evening, date, place.timeZone);
  const dateText = formatDate(date, { hasWeekday: true, hasYear: date.year !== today.year });
  const hasDiagram = isNearConjunction(evening);
  useAnnouncement(dateText);
  useAnnouncement(title);

  return (
    <View>
      <View
        className="absolute inset-x-0 top-0"
        style={{ bottom: hasDiagram ? GROUND_HEIGHT : PICTURE_GROUND_HEIGHT }}
      >
        <SkyGradient sunAltitudeDeg={sunAltitudeDeg} />
      </View>
      <View className="flex-row items-center gap-2 px-5 pt-1">
        <View accessible className="flex-1">
          <AppText weight="medium">{dateText}</AppText>
          <AppText variant="subhead" color="mapStarLabel">
            {t('crescent.dateAndPlace', {
              date: formatHijriDate(hijriDate, { hasYear: true }),
              place: isolateValue(place.name),
            })}
          </AppText>
        </View>
        <StepButtons
          previousLabel={t('crescent.previousDay')}
          nextLabel={t('crescent.nextDay')}
          onStep={(step) => onSelectDate(addDays(date, step))}
        />
      </View>
      <View aria-live="polite" className="gap-1 px-5 pb-1 pt-3">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color="mapStarLabel">{message}</AppText>
      </View>
      {hasDiagram ? (
        <HorizonDiagram evening={evening} timeZone={place.timeZone} />
      ) : (
        <SkyPicture evening={evening} latitudeDeg={place.lat} />
      )}
    </View>
  );
}
