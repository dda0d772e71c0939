import { memo, useState } from 'react';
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

const STEPS = {
  earlier: { icon: 'minus', amount: -1 },
  later: { icon: 'plus', amount: 1 },
} as const;

interface StepButtonProps {
  direction: keyof typeof STEPS;
  unit: TimeUnit;
  isDisabled: boolean;
  onStep: MapTime['shiftTime'];
}

const StepButton = memo(function StepButton({
  direction,
  unit,
  isDisabled,
  onStep,
}: StepButtonProps) {
  const { t } = useTranslation();
  const { icon, amount } = STEPS[direction];
  return (
    <RoundButton
      icon={icon}
      surface="raised"
      label={t(`skyMap.time.${direction}.${unit}`)}
      isDisabled={isDisabled}
      onPress={() => onStep(unit, amount)}
    />
  );
});

interface UnitPickerProps {
  unit: TimeUnit;
  onChange: (unit: TimeUnit) => void;
}

const UnitPicker = memo(function UnitPicker({ unit, onChange }: UnitPickerProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      label={t('skyMap.time.step')}
      options={TIME_UNITS.map((value) => ({ value, label: t(`skyMap.time.units.${value}`) }))}
      value={unit}
      onChange={onChange}
    />
  );
});

/** The ruler, its two step buttons and the choice of their unit. A drag renders only the ruler. */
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
        <StepButton direction="earlier" unit={unit} isDisabled={isAtMin} onStep={time.shiftTime} />
        <TimeRuler time={time} unit={unit} valueText={valueText} />
        <StepButton direction="later" unit={unit} isDisabled={isAtMax} onStep={time.shiftTime} />
      </View>
      {limitText !== undefined && (
        <AppText role="alert" aria-live="polite" variant="caption" color="warning" align="center">
          {limitText}
        </AppText>
      )}
      <UnitPicker unit={unit} onChange={setUnit} />
    </View>
  );
}
