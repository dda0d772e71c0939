import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PrayerName } from '@/domain/prayer/prayer-settings';
import { MAX_OFFSET_MINUTES } from '@/domain/prayer/prayer-settings';
import { useFormatter } from '@/hooks/useFormatter';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

import { AppText } from '../AppText';
import { Stepper } from '../Stepper';

interface OffsetRowProps {
  name: PrayerName;
  /** Today's time with the offset applied. Absent without a place. */
  timeText?: string;
}

export function OffsetRow({ name, timeText }: OffsetRowProps) {
  const { t } = useTranslation();
  const { formatSignedNumber } = useFormatter();
  const offsetMinutes = usePrayerSettingsStore((store) => store.settings.offsets[name]);
  const setOffset = usePrayerSettingsStore((store) => store.setOffset);
  const label = t(`prayers.${name}`);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 py-2.5 pe-3 ps-3.5">
      <View accessible aria-live="polite">
        <AppText>{label}</AppText>
        {timeText !== undefined && (
          <AppText weight="medium" color={offsetMinutes === 0 ? 'textSecondary' : 'accent'}>
            {timeText}
          </AppText>
        )}
      </View>
      <Stepper
        label={label}
        value={offsetMinutes}
        valueText={formatSignedNumber(offsetMinutes)}
        min={-MAX_OFFSET_MINUTES}
        max={MAX_OFFSET_MINUTES}
        onChange={(minutes) => setOffset(name, minutes)}
      />
    </View>
  );
}
