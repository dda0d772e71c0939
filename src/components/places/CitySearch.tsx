import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { InlineNotice } from '@/components/InlineNotice';
import { SearchField } from '@/components/SearchField';
import type { PlaceDraft } from '@/domain/places/place';
import { useCitySearch } from '@/hooks/useCitySearch';

import { CityRow } from './CityRow';

interface CitySearchProps {
  /** Opens the keyboard, and lists the cities of the device's time zone until one is chosen. */
  isInitiallyOpen: boolean;
  onSelect: (draft: PlaceDraft) => void;
}

export function CitySearch({ isInitiallyOpen, onSelect }: CitySearchProps) {
  const { t } = useTranslation();
  const { query, isQueryBlank, drafts, onlineStatus, changeQuery, submitSearch } = useCitySearch();
  const [isOpen, setIsOpen] = useState(isInitiallyOpen);

  function selectCity(draft: PlaceDraft) {
    Keyboard.dismiss();
    changeQuery('');
    setIsOpen(false);
    onSelect(draft);
  }

  return (
    <View className="gap-3">
      <SearchField
        placeholder={t('places.search.placeholder')}
        value={query}
        onChangeText={changeQuery}
        autoFocus={isInitiallyOpen}
        enterKeyHint="done"
        accessory={
          !isQueryBlank && (
            <Button
              variant="link"
              label={t('places.search.submit')}
              isBusy={onlineStatus === 'pending'}
              onPress={() => void submitSearch()}
              className="me-3.5"
            />
          )
        }
      />
      {onlineStatus === 'failed' && (
        <InlineNotice
          icon="cloud-off-outline"
          title={t('places.search.failedTitle')}
          message={t('places.search.failedMessage')}
        />
      )}
      {onlineStatus === 'found' && drafts.length === 0 && (
        <InlineNotice
          icon="map-search-outline"
          title={t('places.search.emptyTitle')}
          message={t('places.search.emptyMessage')}
        />
      )}
      {(isOpen || !isQueryBlank) && drafts.length > 0 && (
        <View>
          {drafts.map((draft) => (
            <CityRow
              key={`${draft.name} ${draft.lat} ${draft.lon}`}
              draft={draft}
              onPress={() => selectCity(draft)}
            />
          ))}
        </View>
      )}
      {onlineStatus === 'idle' && !isQueryBlank && (
        <AppText variant="subhead" color="textTertiary">
          {t('places.search.onlineHint')}
        </AppText>
      )}
    </View>
  );
}
