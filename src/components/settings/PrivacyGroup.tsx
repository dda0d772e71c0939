import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { SettingsGroup } from './SettingsGroup';

const PRIVACY_TOPICS = [
  { topic: 'location', icon: 'shield-lock-outline' },
  { topic: 'account', icon: 'account-off-outline' },
  { topic: 'network', icon: 'web' },
  { topic: 'reports', icon: 'chart-line' },
] as const;

export function PrivacyGroup() {
  const { t } = useTranslation();

  return (
    <SettingsGroup title={t('about.privacy.title')}>
      {PRIVACY_TOPICS.map(({ topic, icon }) => (
        <View key={topic} accessible className="flex-row items-start gap-3 px-3.5 py-3">
          <Icon name={icon} size={20} color="textTertiary" />
          <View className="flex-1 gap-0.5">
            <AppText>{t(`about.privacy.${topic}.title`)}</AppText>
            <AppText variant="subhead" color="textSecondary">
              {t(`about.privacy.${topic}.text`)}
            </AppText>
          </View>
        </View>
      ))}
    </SettingsGroup>
  );
}
