import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';

export function PrivacyNote() {
  const { t } = useTranslation();

  return (
    <View className="flex-row items-center justify-center gap-2 pb-2">
      <Icon name="lock-outline" size={16} color="textTertiary" />
      <AppText variant="subhead" color="textTertiary" className="shrink">
        {t('places.privacy')}
      </AppText>
    </View>
  );
}
