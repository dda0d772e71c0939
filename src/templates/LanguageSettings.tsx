import { useTranslation } from 'react-i18next';

import { changeLanguage } from '@/actions/language';
import { AppText } from '@/components/AppText';
import { LanguageList } from '@/components/LanguageList';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';

export function LanguageSettings() {
  const { t } = useTranslation();
  const services = useServices();
  const activeLanguage = useLanguage();

  return (
    <SettingsScreen title={t('settings.language')}>
      <LanguageList
        value={activeLanguage}
        onChange={(language) => void changeLanguage(services, language)}
      />
      <AppText variant="caption" color="textTertiary" className="px-5">
        {t('settings.languageRestart')}
      </AppText>
    </SettingsScreen>
  );
}
