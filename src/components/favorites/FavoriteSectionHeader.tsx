import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FavoriteSection } from '@/hooks/useFavoriteSections';

import { InlineNotice } from '../InlineNotice';
import { SectionHeader } from '../SectionHeader';

export function FavoriteSectionHeader({ sectionKey }: { sectionKey: FavoriteSection['key'] }) {
  const { t } = useTranslation();
  const router = useRouter();

  if (sectionKey === 'noPlace') {
    return (
      <InlineNotice
        tone="info"
        icon="map-marker-outline"
        title={t('favorites.noPlace')}
        actions={[{ label: t('places.add'), onPress: () => router.push('/places/new') }]}
        className="m-3"
      />
    );
  }
  return (
    <View className="-my-2 px-5">
      <SectionHeader title={t(`common.${sectionKey}`)} />
    </View>
  );
}
