import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';

export function OfficialBadge() {
  const { t } = useTranslation();
  return (
    <View className="min-h-6 flex-row items-center gap-1 rounded-full border border-accent-border bg-accent-subtle pe-2 ps-1.5">
      <Icon name="check-decagram" size={14} color="accent" />
      <AppText variant="caption" weight="medium" color="accent">
        {t('common.official')}
      </AppText>
    </View>
  );
}
