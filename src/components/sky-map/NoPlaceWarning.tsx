import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** Says that the map shows the sky of 0°, 0°, and leads to adding a place. */
export function NoPlaceWarning() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <Touchable
      onPress={() => router.navigate({ pathname: '/places/new', params: { focus: 'search' } })}
      className="min-h-11 flex-row items-center gap-2.5 rounded-panel border border-warning bg-panel px-3.5 py-1"
    >
      <Icon name="map-marker-alert-outline" size={20} color="warning" />
      <AppText variant="caption" className="flex-1">
        {t('skyMap.noPlace')}
      </AppText>
      <AppText variant="subhead" weight="medium" color="accent" align="end" className="max-w-[40%]">
        {t('places.add')}
      </AppText>
    </Touchable>
  );
}
