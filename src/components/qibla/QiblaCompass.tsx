import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Place } from '@/domain/places/place';
import { toObserver } from '@/domain/places/place';
import { isBearingPositionSensitive } from '@/domain/qibla/qibla';
import { calculateSunCheck } from '@/domain/qibla/sun-check';
import type { Heading } from '@/hooks/useHeading';
import { useNow } from '@/hooks/useNow';
import { useQiblaAlignment } from '@/hooks/useQiblaAlignment';

import { InlineNotice } from '../InlineNotice';
import { CalibrationNotice } from './CalibrationNotice';
import { NearKaabaNotice } from './NearKaabaNotice';
import { QiblaDial } from './QiblaDial';
import { QiblaMetrics } from './QiblaMetrics';
import { SunCheckNotice } from './SunCheckNotice';
import { TurnHint } from './TurnHint';

/** The header, hint, metrics, one notice and the tab bar, at the default text size. */
const HEIGHT_AROUND_DIAL = 350;
/** What the button of `NearKaabaNotice` adds to that height. */
const NOTICE_ACTION_HEIGHT = 56;
const MIN_DIAL_SIZE = 240;
const MAX_DIAL_SIZE = 430;

/** Measures no content, so that the calibration prompt does not resize the dial. */
function useDialSize(reservedHeight: number): number {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const freeHeight = height - insets.top - insets.bottom - reservedHeight * Math.max(1, fontScale);
  return Math.min(width, MAX_DIAL_SIZE, Math.max(MIN_DIAL_SIZE, freeHeight));
}

interface QiblaCompassProps {
  place: Place;
  bearingDeg: number;
  distanceKm: number;
  heading: Heading;
}

export function QiblaCompass({ place, bearingDeg, distanceKm, heading }: QiblaCompassProps) {
  const { t } = useTranslation();
  const nowMs = useNow();
  const isAligned = useQiblaAlignment(heading, bearingDeg);
  const isNearKaaba = isBearingPositionSensitive(distanceKm, place.source);
  const dialSize = useDialSize(HEIGHT_AROUND_DIAL + (isNearKaaba ? NOTICE_ACTION_HEIGHT : 0));
  // A short screen has room for either the metrics or a warning without scrolling.
  const isNoticeFirst = (heading.isAccuracyLow || isNearKaaba) && dialSize === MIN_DIAL_SIZE;
  const sunCheck = useMemo(
    () => calculateSunCheck(toObserver(place), bearingDeg, nowMs, place.timeZone),
    [place, bearingDeg, nowMs],
  );

  return (
    <ScrollView
      alwaysBounceVertical={false}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="grow"
    >
      <TurnHint heading={heading} bearingDeg={bearingDeg} isAligned={isAligned} />
      {/* The corners of the rotating layers reach outside the dial's frame. */}
      <View className="items-center overflow-hidden">
        <QiblaDial
          size={dialSize}
          bearingDeg={bearingDeg}
          sunAzimuthDeg={sunCheck.position.kind === 'azimuth' ? sunCheck.position.azimuthDeg : null}
          headingDeg={heading.headingDeg}
          status={heading.status}
          isAligned={isAligned && !heading.isAccuracyLow}
        />
      </View>
      <View className={`grow justify-between ${isNoticeFirst ? 'flex-col-reverse' : 'flex-col'}`}>
        <QiblaMetrics placeName={place.name} bearingDeg={bearingDeg} distanceKm={distanceKm} />
        <View className="gap-2 p-3">
          {heading.isAccuracyLow && <CalibrationNotice />}
          {isNearKaaba && <NearKaabaNotice />}
          {heading.isApproximate && (
            <InlineNotice
              icon="magnet"
              title={t('qibla.approximate.title')}
              message={t('qibla.approximate.message')}
            />
          )}
          {!heading.isAccuracyLow && (
            <SunCheckNotice sunCheck={sunCheck} timeZone={place.timeZone} />
          )}
        </View>
      </View>
    </ScrollView>
  );
}
