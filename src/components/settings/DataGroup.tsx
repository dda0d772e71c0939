import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { usePreferencesStore } from '@/stores/preferences.store';

import { ListRow } from '../ListRow';
import { SwitchRow } from '../SwitchRow';
import { DeleteDataRow } from './DeleteDataRow';
import { RefreshFeedRow } from './RefreshFeedRow';
import { SettingsGroup } from './SettingsGroup';

export function DataGroup() {
  const { t } = useTranslation();
  const router = useRouter();
  const diagnostics = usePreferencesStore((preferences) => preferences.diagnostics);
  const setDiagnostics = usePreferencesStore((preferences) => preferences.setDiagnostics);

  return (
    <SettingsGroup title={t('settings.groups.data')}>
      <RefreshFeedRow />
      <SwitchRow
        icon="chart-line"
        title={t('settings.diagnostics.title')}
        subtitle={t('settings.diagnostics.hint')}
        isOn={diagnostics}
        onChange={setDiagnostics}
      />
      <ListRow
        icon="information-outline"
        title={t('about.title')}
        onPress={() => router.navigate('/settings/about')}
      />
      <DeleteDataRow />
    </SettingsGroup>
  );
}
