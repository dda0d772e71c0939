import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoBack } from '@/hooks/useGoBack';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface StackHeaderProps {
  title: string;
  /** Replaces the default, which returns to the previous screen. */
  onBack?: () => void;
  /** A round button at the end of the header. */
  children?: ReactNode;
}

export function StackHeader({ title, onBack, children }: StackHeaderProps) {
  const { t } = useTranslation();
  const goBack = useGoBack();

  return (
    <View className="min-h-12 flex-row items-center px-2">
      <RoundButton
        icon="chevron-left"
        iconSize={28}
        surface="plain"
        label={t('common.back')}
        onPress={onBack ?? goBack}
      />
      <AppText role="heading" variant="heading" align="center" className="flex-1">
        {title}
      </AppText>
      <View className="min-w-11">{children}</View>
    </View>
  );
}
