import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimeUnit } from '@/domain/sky-map/map-time';
import { TIME_UNITS } from '@/domain/sky-map/map-time';
import type { MapTime } from '@/hooks/sky-map/useMapTime';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { SegmentedControl } from '../SegmentedControl';
import { TimeRuler } from './TimeRuler';

/** The ruler, its two step buttons and the choice of their unit. */
export function TimeControls({ time, valueText }: { time: MapTime; valueText: string }) {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<TimeUnit>('hour');
  const isAtMin = time.instantMs <= time.limits.minMs;
  const isAtMax = time.instantMs >= time.limits.maxMs;
  const limitText = isAtMin || isAtMax ? t('skyMap.time.limit') : undefined;
  useAnnouncement(limitText);

  return (
    <View className="gap-2.5 px-3 pb-3">
      <View className="flex-row items-center gap-2">
        <RoundButton
          icon="minus"
          surface="raised"
          label={t(`skyMap.time.earlier.${unit}`)}
          isDisabled={isAtMin}
          onPress={() => time.shiftTime(unit, -1)}
        />
        <TimeRuler time={time} unit={unit} valueText={valueText} />
        <RoundButton
          icon="plus"
          surface="raised"
          label={t(`skyMap.time.later.${unit}`)}
          isDisabled={isAtMax}
          onPress={() => time.shiftTime(unit, 1)}
        />
      </View>
      {limitText !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="warning" align="center">
          {limitText}
        </AppText>
      )}
      <SegmentedControl
        label={t('skyMap.time.step')}
        options={TIME_UNITS.map((value) => ({ value, label: t(`skyMap.time.units.${value}`) }))}
        value={unit}
        onChange={setUnit}
      />
    </View>
  );
}
