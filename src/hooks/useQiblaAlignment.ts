import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { calculateTurn, isAligned } from '@/domain/qibla/alignment';

import type { Heading } from './useHeading';
import { useServices } from './useServices';

/**
 * Returns whether the user faces `bearingDeg`. Each alignment gives one haptic and one screen
 * reader announcement, unless the compass's accuracy is low.
 */
export function useQiblaAlignment(heading: Heading, bearingDeg: number): boolean {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const { status, isAccuracyLow, subscribeToHeading } = heading;
  const [isLastHeadingAligned, setIsLastHeadingAligned] = useState(false);

  useEffect(
    () =>
      subscribeToHeading((headingDeg) => {
        const turn = calculateTurn(headingDeg, bearingDeg);
        setIsLastHeadingAligned((wasAligned) => isAligned(turn, wasAligned));
      }),
    [bearingDeg, subscribeToHeading],
  );

  const isFacingQibla = status === 'active' && isLastHeadingAligned;
  const isConfirmed = isFacingQibla && !isAccuracyLow;
  const signalAlignment = useEffectEvent(() => {
    haptics.signalSuccess();
    AccessibilityInfo.announceForAccessibility(t('qibla.aligned.title'));
  });

  useEffect(() => {
    if (isConfirmed) signalAlignment();
  }, [isConfirmed]);

  return isFacingQibla;
}
