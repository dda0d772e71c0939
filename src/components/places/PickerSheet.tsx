import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { OptionRow } from '@/components/OptionRow';
import { SearchField } from '@/components/SearchField';
import { SearchResultList } from '@/components/SearchResultList';
import { Sheet } from '@/components/Sheet';

export interface PickerOption<Value> {
  value: Value;
  title: string;
  subtitle?: string;
  detail?: string;
}

interface PickerSheetProps<Entry, Value> {
  title: string;
  searchPlaceholder: string;
  listEntries: (query: string) => readonly Entry[];
  /** Called only for the rows that are rendered. */
  describeEntry: (entry: Entry) => PickerOption<Value>;
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A searchable list of options. Choosing one closes it. */
export function PickerSheet<Entry, Value>({
  title,
  searchPlaceholder,
  listEntries,
  describeEntry,
  value,
  onChange,
  onClose,
}: PickerSheetProps<Entry, Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');

  function renderOption({ value: optionValue, ...texts }: PickerOption<Value>) {
    const selectOption = () => {
      onChange(optionValue);
      onClose();
    };
    return <OptionRow {...texts} isSelected={optionValue === value} onPress={selectOption} />;
  }

  return (
    <Sheet title={title} onClose={onClose} isFullHeight>
      <SearchField
        placeholder={searchPlaceholder}
        value={query}
        onChangeText={setQuery}
        className="mx-5 mb-3"
      />
      <SearchResultList
        searchKey={query}
        data={listEntries(query.trim())}
        renderItem={({ item }) => renderOption(describeEntry(item))}
        ListEmptyComponent={
          <AppText color="textSecondary" align="center" className="p-7">
            {t('places.form.noMatch')}
          </AppText>
        }
      />
    </Sheet>
  );
}
