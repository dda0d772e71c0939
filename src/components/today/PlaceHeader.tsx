import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SettingsButton } from '../SettingsButton';
import { Touchable } from '../Touchable';

export const PlaceHeader = memo(function PlaceHeader({ placeName }: { placeName: string }) {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <View className="min-h-12 flex-row items-center justify-between gap-2 pe-2 ps-5">
      <Touchable
        aria-label={t('today.placeLabel', { place: placeName })}
        onPress={() => router.navigate('/places')}
        className="min-h-11 min-w-11 shrink flex-row items-center gap-1"
      >
        <AppText variant="title" numberOfLines={1} className="shrink">
          {placeName}
        </AppText>
        <View className="pt-1">
          <Icon name="chevron-down" size={24} />
        </View>
      </Touchable>
      <SettingsButton color="textPrimary" />
    </View>
  );
});
