import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { getRegionName } from '@/domain/places/regions';
import { createTimeZoneSearchIndex } from '@/domain/places/time-zone-options';
import { searchEntries } from '@/domain/search/search-index';
import { useFormatter } from '@/hooks/useFormatter';
import { useLanguage } from '@/hooks/useLanguage';
import { useNow } from '@/hooks/useNow';

import { PickerSheet } from './PickerSheet';

interface TimeZonePickerProps {
  value: string;
  onChange: (timeZone: string) => void;
  onClose: () => void;
}

/** Shows each zone's current time, which people recognise more readily than its offset. */
export function TimeZonePicker(props: TimeZonePickerProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const language = useLanguage();
  const nowMs = useNow();
  const index = useMemo(() => createTimeZoneSearchIndex(language), [language]);
  const selectedOptions = index.entries.filter(({ timeZone }) => timeZone === props.value);

  return (
    <PickerSheet
      title={t('places.form.timeZone')}
      searchPlaceholder={t('places.form.timeZoneSearch')}
      listEntries={(query) =>
        query === ''
          ? [...new Set([...selectedOptions, ...index.entries])]
          : searchEntries(index, query)
      }
      describeEntry={({ timeZone, countryCode }) => ({
        value: timeZone,
        title: countryCode === null ? timeZone : getRegionName(countryCode, language),
        subtitle: countryCode === null ? undefined : timeZone,
        detail: formatTime(nowMs, timeZone),
      })}
      {...props}
    />
  );
}
