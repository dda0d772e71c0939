import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Emblem } from '@/components/graphics/Emblem';
import { ListRow } from '@/components/ListRow';
import { CreditsGroup } from '@/components/settings/CreditsGroup';
import { PrivacyGroup } from '@/components/settings/PrivacyGroup';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useServices } from '@/hooks/useServices';

export function About() {
  const { t } = useTranslation();
  const { appInfo } = useServices();
  const router = useRouter();

  return (
    <SettingsScreen title={t('about.title')}>
      <View className="items-center px-7 pt-2">
        <Emblem size={112} />
        <AppText variant="title" align="center" className="mt-3">
          {t('common.appName')}
        </AppText>
        <AppText color="heritage" align="center">
          {t('common.tagline')}
        </AppText>
        {/* Outside `t`, which would rewrite the version as a decimal number. */}
        <View accessible className="mt-1 flex-row items-baseline gap-1">
          <AppText variant="caption" color="textTertiary">
            {t('about.version')}
          </AppText>
          <AppText variant="caption" color="textTertiary">
            {appInfo.appVersion}
          </AppText>
        </View>
        <AppText variant="subhead" color="textSecondary" align="center" className="mt-3">
          {t('about.name')}
        </AppText>
      </View>
      <PrivacyGroup />
      <SettingsGroup title={t('about.content.title')}>
        <AppText variant="subhead" color="textSecondary" className="px-3.5 py-3">
          {t('about.content.text')}
        </AppText>
      </SettingsGroup>
      <CreditsGroup />
      <SettingsGroup>
        <ListRow
          icon="file-document-outline"
          title={t('about.licenses')}
          onPress={() => router.navigate('/settings/licenses')}
        />
      </SettingsGroup>
    </SettingsScreen>
  );
}
