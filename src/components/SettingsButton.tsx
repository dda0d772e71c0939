import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { ColorToken } from '@/theme/colors';

import { RoundButton } from './RoundButton';

export function SettingsButton({ color = 'textSecondary' }: { color?: ColorToken }) {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <RoundButton
      icon="cog-outline"
      iconSize={24}
      surface="plain"
      color={color}
      label={t('common.settings')}
      onPress={() => router.navigate('/settings')}
    />
  );
}
