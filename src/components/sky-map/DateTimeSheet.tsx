import { zodResolver } from '@hookform/resolvers/zod';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { DateTimeError, DateTimeFieldName } from '@/domain/sky-map/date-time-form';
import { createDateTimeSchema, toDateTimeFields } from '@/domain/sky-map/date-time-form';
import { toCivilDate } from '@/domain/time/time-zone';
import type { MapTime } from '@/hooks/sky-map/useMapTime';
import { useFormatter } from '@/hooks/useFormatter';
import { useDirection } from '@/hooks/useLanguage';
import { useSkyMapStore } from '@/stores/sky-map.store';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { SegmentedControl } from '../SegmentedControl';
import { Sheet } from '../Sheet';
import { TextField } from '../TextField';

const PERIODS = ['am', 'pm'] as const;

/** Moves the map to a typed date and time. The system's pickers would ignore red mode. */
export function DateTimeSheet({ time, onClose }: { time: MapTime; onClose: () => void }) {
  const { t } = useTranslation();
  const { locale, formatDate, localizeDigits } = useFormatter();
  const isRtl = useDirection() === 'rtl';
  const { instantMs, timeZone, limits } = time;
  const setFixedInstant = useSkyMapStore((store) => store.setFixedInstant);
  const { control, handleSubmit } = useForm({
    defaultValues: toDateTimeFields(instantMs, timeZone, locale.uses24HourClock, localizeDigits),
    resolver: zodResolver(createDateTimeSchema(limits, timeZone)),
  });
  const submitForm = handleSubmit((result) => {
    setFixedInstant(result.instantMs);
    onClose();
  });
  const formatLimit = (limitMs: number) =>
    formatDate(toCivilDate(limitMs, timeZone), { hasYear: true });

  const renderField = (name: DateTimeFieldName) => (
    <Controller
      control={control}
      name={name}
      // An error of the day or the year can be corrected in another field.
      rules={{ deps: ['day', 'year'] }}
      render={({ field, fieldState: { error } }) => (
        <TextField
          ref={field.ref}
          label={t(`skyMap.jump.fields.${name}`)}
          error={error && t(`skyMap.jump.errors.${error.message as DateTimeError}`)}
          value={field.value}
          onChangeText={field.onChange}
          onSubmitEditing={() => void submitForm()}
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
      )}
    />
  );

  return (
    <Sheet title={t('skyMap.jump.title')} onClose={onClose}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        contentContainerClassName="gap-4 px-5 pb-5"
      >
        <View className="flex-row gap-3">
          {renderField('day')}
          {renderField('month')}
          {renderField('year')}
        </View>
        {/* The hour stands to the left of the minute in every language. */}
        <View className={`gap-3 ${isRtl ? 'flex-row-reverse' : 'flex-row'}`}>
          {renderField('hour')}
          {renderField('minute')}
        </View>
        {!locale.uses24HourClock && (
          <Controller
            control={control}
            name="period"
            render={({ field }) => (
              <SegmentedControl
                label={t('skyMap.jump.fields.period')}
                options={PERIODS.map((value) => ({
                  value,
                  label: t(`skyMap.jump.periods.${value}`),
                }))}
                value={field.value ?? 'am'}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <AppText variant="subhead" color="textSecondary">
          {t('skyMap.jump.range', {
            first: formatLimit(limits.minMs),
            last: formatLimit(limits.maxMs),
          })}
        </AppText>
        <Button label={t('skyMap.jump.submit')} onPress={() => void submitForm()} />
      </ScrollView>
    </Sheet>
  );
}
