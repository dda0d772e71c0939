import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FavoriteEntry } from '@/hooks/useFavoriteSections';
import { useFormatter } from '@/hooks/useFormatter';
import { useOpenSkyObject } from '@/hooks/useOpenSkyObject';
import { getSkyObjectName } from '@/i18n/sky-object-name';

import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { SkyObjectRow } from '../SkyObjectRow';

interface FavoriteRowProps {
  entry: FavoriteEntry;
  onRemove: () => void;
}

export function FavoriteRow({ entry: { object, position }, onRemove }: FavoriteRowProps) {
  const { t } = useTranslation();
  const { locale, formatCompassPoint, formatDegrees } = useFormatter();
  const openSkyObject = useOpenSkyObject();
  const name = getSkyObjectName(object, locale.language);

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
      {position && (
        <AppText variant="subhead" color="textSecondary">
          {t('favorites.position', {
            altitude: formatDegrees(position.altitudeDeg),
            direction: formatCompassPoint(position.azimuthDeg, 'short'),
          })}
        </AppText>
      )}
    </SkyObjectRow>
  );
}
