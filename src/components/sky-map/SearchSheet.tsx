import { useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SkyObject } from '@/domain/catalog/sky-object';
import { useSelectObject } from '@/hooks/sky-map/useSelectObject';
import { selectChosenInstantMs, useSkyMapStore } from '@/stores/sky-map.store';

import { SearchField } from '../SearchField';
import { Sheet } from '../Sheet';
import { SearchResults } from './SearchResults';

export function SearchSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());
  const selectObject = useSelectObject();

  const showObject = useCallback(
    (object: SkyObject) => {
      onClose();
      selectObject(object, selectChosenInstantMs(useSkyMapStore.getState()));
    },
    [onClose, selectObject],
  );

  return (
    <Sheet title={t('skyMap.search.title')} onClose={onClose} isFullHeight>
      <SearchField
        placeholder={t('skyMap.search.placeholder')}
        value={query}
        onChangeText={setQuery}
        className="mx-5 mb-2"
      />
      <View className="flex-1">
        <SearchResults query={deferredQuery} onSelect={showObject} />
      </View>
    </Sheet>
  );
}
