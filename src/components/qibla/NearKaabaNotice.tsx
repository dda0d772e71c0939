import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../InlineNotice';

export function NearKaabaNotice() {
  const { t } = useTranslation();
  const router = useRouter();

  return (
    <InlineNotice
      icon="crosshairs-gps"
      title={t('qibla.nearKaaba.title')}
      message={t('qibla.nearKaaba.message')}
      actions={[{ label: t('qibla.changePlace'), onPress: () => router.navigate('/places') }]}
    />
  );
}
