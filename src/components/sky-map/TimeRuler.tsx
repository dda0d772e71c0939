import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LayoutChangeEvent } from 'react-native';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { TimeUnit } from '@/domain/sky-map/map-time';
import { getDraggedAmount } from '@/domain/sky-map/time-ruler';
import type { MapTime } from '@/hooks/sky-map/useMapTime';
import { useDirection } from '@/hooks/useLanguage';

import { RulerScale } from './RulerScale';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface TimeRulerProps {
  time: MapTime;
  unit: TimeUnit;
  /** The displayed date and time, for screen readers. */
  valueText: string;
}

/** A scale that is dragged under a fixed needle. */
export function TimeRuler({ time, unit, valueText }: TimeRulerProps) {
  const { t } = useTranslation();
  const { instantMs, timeZone, shiftTime } = time;
  const [width, setWidth] = useState(0);
  const forwardSign = useDirection() === 'rtl' ? 1 : -1;

  const dragGesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-2, 2])
        .onChange(({ translationX, changeX }) => {
          const amount =
            getDraggedAmount(forwardSign * translationX, unit) -
            getDraggedAmount(forwardSign * (translationX - changeX), unit);
          if (amount !== 0) shiftTime(unit, amount);
        }),
    [forwardSign, shiftTime, unit],
  );

  function measureWidth({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A hidden screen reports 0, and returns with the width that it had.
    if (layout.width > 0) setWidth(layout.width);
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        // With role="slider", React Native gives iOS no adjustable trait and VoiceOver no actions.
        accessibilityRole="adjustable"
        aria-label={t('skyMap.time.slider')}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          shiftTime(unit, nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onLayout={measureWidth}
        className="h-11 flex-1 overflow-hidden"
      >
        <RulerScale instantMs={instantMs} timeZone={timeZone} unit={unit} width={width} />
      </View>
    </GestureDetector>
  );
}
