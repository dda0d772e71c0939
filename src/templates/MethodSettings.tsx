import { useTranslation } from 'react-i18next';

import { MethodList } from '@/components/MethodList';
import { MethodPreview } from '@/components/settings/MethodPreview';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { useActivePlace } from '@/hooks/useActivePlace';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

export function MethodSettings() {
  const { t } = useTranslation();
  const countryCode = useActivePlace()?.countryCode ?? null;
  const selectedMethod = usePrayerSettingsStore((store) => store.settings.method);
  const setMethod = usePrayerSettingsStore((store) => store.setMethod);

  return (
    <SettingsScreen title={t('settings.method')} footer={<MethodPreview />}>
      <MethodList
        value={selectedMethod}
        countryCode={countryCode}
        onChange={(method) => setMethod(method, countryCode)}
      />
    </SettingsScreen>
  );
}
