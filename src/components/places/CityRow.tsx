import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import type { PlaceDraft } from '@/domain/places/place';
import { getRegionName } from '@/domain/places/regions';
import { useCoordinatesText } from '@/hooks/useCoordinatesText';
import { useLanguage } from '@/hooks/useLanguage';

export function CityRow({ draft, onPress }: { draft: PlaceDraft; onPress: () => void }) {
  const language = useLanguage();
  const coordinatesText = useCoordinatesText(draft);

  return (
    <Touchable onPress={onPress} className="flex-row items-center gap-2.5 ps-3.5">
      <Icon name="map-marker-outline" size={20} color="textTertiary" />
      <View className="flex-1 border-b border-border py-2">
        <AppText weight="medium">{draft.name}</AppText>
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          {draft.countryCode !== null && (
            <AppText variant="subhead" color="textSecondary" className="shrink">
              {getRegionName(draft.countryCode, language)}
            </AppText>
          )}
          <AppText variant="caption" color="textTertiary" className="shrink">
            {coordinatesText}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}
