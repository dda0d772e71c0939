import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RoundButton } from '@/components/RoundButton';

export function StepBackButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();

  return (
    <View className="px-2 py-0.5">
      <RoundButton
        icon="chevron-left"
        iconSize={28}
        surface="plain"
        label={t('common.back')}
        onPress={onPress}
      />
    </View>
  );
}
