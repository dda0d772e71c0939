import { useMemo } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { computePosition } from '@/domain/astronomy/positions';
import {
  findBannerDeclaration,
  isCrescentPeriod,
  toHijriDate,
} from '@/domain/hijri/hijri-calendar';
import type { Place } from '@/domain/places/place';
import { toObserver } from '@/domain/places/place';
import { findMethodOffer } from '@/domain/prayer/method-suggestion';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useLayoutHeight } from '@/hooks/useLayoutHeight';
import { useNow } from '@/hooks/useNow';
import { usePrayerSchedule } from '@/hooks/usePrayerSchedule';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

import { CrescentCard } from '../crescent/CrescentCard';
import { DeclarationBanner } from '../crescent/DeclarationBanner';
import { MoonMansionRow } from '../mansions/MoonMansionRow';
import { NotificationNotice } from '../NotificationNotice';
import { Screen } from '../Screen';
import { ClockNote } from './ClockNote';
import { Countdown } from './Countdown';
import { DateLine } from './DateLine';
import { HighLatitudeNote } from './HighLatitudeNote';
import { MethodOffer } from './MethodOffer';
import { PlaceHeader } from './PlaceHeader';
import { PrayerList } from './PrayerList';
import { SkyHero } from './SkyHero';
import { StatusBarBackdrop } from './StatusBarBackdrop';
import { getSunPathHeight } from './sun-path-geometry';

/** The window height that the stacked countdown needs, and what each card adds to it. */
const STACKED_COUNTDOWN_MIN_HEIGHT = { base: 660, perCard: 140 };

export function DayOverview({ place }: { place: Place }) {
  const nowMs = useNow();
  const schedule = usePrayerSchedule(place, nowMs);
  const { day, rows, nextPrayer } = schedule;
  const observer = useMemo(() => toObserver(place), [place]);
  const sunAltitudeDeg = computePosition('sun', nowMs, observer).altitudeDeg;

  const calendar = useHijriCalendar();
  const declaration = findBannerDeclaration(day.date, calendar);
  const hasCrescentCard = isCrescentPeriod(toHijriDate(day.date, calendar));
  const methodOffer = usePrayerSettingsStore((store) =>
    findMethodOffer(place.countryCode, store.settings.method, store.methodCountryCode),
  );
  const cardCount = [methodOffer, declaration, hasCrescentCard].filter(Boolean).length;
  const { base, perCard } = STACKED_COUNTDOWN_MIN_HEIGHT;
  const windowHeight = useWindowDimensions().height;
  const isCompact = methodOffer !== null || windowHeight < base + cardCount * perCard;

  // The Sun's path takes the height that is left once all six times are on screen.
  const [viewportHeight, handleViewportLayout] = useLayoutHeight();
  const [headerHeight, handleHeaderLayout] = useLayoutHeight();
  const [timetableHeight, handleTimetableLayout] = useLayoutHeight();
  const [footerHeight, handleFooterLayout] = useLayoutHeight();
  const freeHeight = (viewportHeight ?? Infinity) - (headerHeight ?? 0) - (timetableHeight ?? 0);

  return (
    <Screen edges={[]}>
      <StatusBarBackdrop sunAltitudeDeg={sunAltitudeDeg} />
      <View className="flex-1" onLayout={handleViewportLayout}>
        <ScrollView
          bounces={false}
          showsVerticalScrollIndicator={false}
          contentContainerClassName="grow"
        >
          <SkyHero
            observer={observer}
            nowMs={nowMs}
            sunAltitudeDeg={sunAltitudeDeg}
            schedule={schedule}
            sunPathHeight={getSunPathHeight(freeHeight, footerHeight ?? 0)}
          >
            <View onLayout={handleHeaderLayout}>
              <PlaceHeader placeName={place.name} />
              <DateLine
                date={day.date}
                calendar={calendar}
                isAfterMaghrib={nowMs >= day.timesMs.maghrib}
              />
              <Countdown
                nextPrayer={nextPrayer}
                nowMs={nowMs}
                layout={isCompact ? 'inline' : 'stacked'}
              />
            </View>
          </SkyHero>
          <View onLayout={handleTimetableLayout} className="pb-1">
            <NotificationNotice className="mx-2 mb-2" />
            {cardCount > 0 && (
              <View className="gap-2 px-2 pb-2">
                {methodOffer && (
                  <MethodOffer suggestion={methodOffer} countryCode={place.countryCode} />
                )}
                {declaration && <DeclarationBanner declaration={declaration} today={day.date} />}
                {hasCrescentCard && <CrescentCard date={day.date} place={place} />}
              </View>
            )}
            <ClockNote place={place} nowMs={nowMs} />
            <PrayerList rows={rows} timeZone={place.timeZone} />
            <HighLatitudeNote schedule={schedule} />
          </View>
          <View onLayout={handleFooterLayout}>
            <MoonMansionRow nowMs={nowMs} timeZone={place.timeZone} />
          </View>
        </ScrollView>
      </View>
    </Screen>
  );
}
