import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createRegionSearchIndex, getRegionName } from '@/domain/places/regions';
import { searchEntries } from '@/domain/search/search-index';
import { useLanguage } from '@/hooks/useLanguage';

import { PickerSheet } from './PickerSheet';

interface RegionPickerProps {
  value: string | null;
  onChange: (countryCode: string | null) => void;
  onClose: () => void;
}

export function RegionPicker(props: RegionPickerProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const index = useMemo(() => createRegionSearchIndex(language), [language]);

  return (
    <PickerSheet
      title={t('places.form.region')}
      searchPlaceholder={t('places.form.regionSearch')}
      listEntries={(query) =>
        query === ''
          ? [...new Set([props.value, null, ...index.entries])]
          : searchEntries(index, query)
      }
      describeEntry={(countryCode) => ({
        value: countryCode,
        title:
          countryCode === null ? t('places.form.noRegion') : getRegionName(countryCode, language),
      })}
      {...props}
    />
  );
}
