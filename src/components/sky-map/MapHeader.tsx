import { useRouter } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivePlace } from '@/hooks/useActivePlace';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { TabHeader } from '../TabHeader';
import { Touchable } from '../Touchable';

export const MapHeader = memo(function MapHeader() {
  const { t } = useTranslation();
  const router = useRouter();
  const place = useActivePlace();

  return (
    <TabHeader title={t('tabs.skyMap')}>
      {place && (
        <Touchable
          accessibilityHint={t('places.title')}
          onPress={() => router.navigate('/places')}
          className="min-h-11 min-w-11 shrink flex-row items-center gap-1 px-1.5"
        >
          <Icon name="map-marker-outline" size={16} color="textSecondary" />
          <AppText variant="subhead" color="textSecondary" numberOfLines={1} className="shrink">
            {place.name}
          </AppText>
        </Touchable>
      )}
    </TabHeader>
  );
});
