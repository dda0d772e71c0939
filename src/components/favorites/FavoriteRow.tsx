import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FavoriteEntry } from '@/hooks/useFavoriteSections';
import { useLanguage } from '@/hooks/useLanguage';
import { useOpenSkyObject } from '@/hooks/useOpenSkyObject';
import { getSkyObjectName } from '@/i18n/sky-object-name';

import { RoundButton } from '../RoundButton';
import { PositionText } from '../sky-map/PositionText';
import { SkyObjectRow } from '../SkyObjectRow';

interface FavoriteRowProps {
  entry: FavoriteEntry;
  onRemove: () => void;
}

export function FavoriteRow({ entry: { object, position }, onRemove }: FavoriteRowProps) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openSkyObject = useOpenSkyObject();
  const name = getSkyObjectName(object, language);

  return (
    <SkyObjectRow
      object={object}
      onPress={() => openSkyObject(object)}
      accessory={
        <View className="-me-3">
          <RoundButton
            icon="star"
            surface="plain"
            color="accent"
            label={t('favorites.removeObject', { name })}
            onPress={onRemove}
          />
        </View>
      }
    >
      {position && <PositionText object={object} position={position} />}
    </SkyObjectRow>
  );
}
