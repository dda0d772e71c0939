import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { OptionRow } from '@/components/OptionRow';
import { AsrShadowDiagram } from '@/components/settings/AsrShadowDiagram';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { ASR_SHADOW_FACTORS } from '@/domain/prayer/method-times';
import type { AsrSchool } from '@/domain/prayer/prayer-settings';
import { ASR_SCHOOLS } from '@/domain/prayer/prayer-settings';
import { usePrayerTimePreview } from '@/hooks/usePrayerTimePreview';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

function SchoolOption({ asrSchool, isSelected }: { asrSchool: AsrSchool; isSelected: boolean }) {
  const { t } = useTranslation();
  const preview = usePrayerTimePreview({ asrSchool });
  const setAsrSchool = usePrayerSettingsStore((store) => store.setAsrSchool);

  return (
    <OptionRow
      title={t(`settings.asrSchool.${asrSchool}.name`)}
      subtitle={t(`settings.asrSchool.${asrSchool}.description`)}
      detail={preview?.timeTexts.asr}
      isSelected={isSelected}
      hasDivider={false}
      onPress={() => setAsrSchool(asrSchool)}
    />
  );
}

export function AsrSchoolSettings() {
  const { t } = useTranslation();
  const selectedSchool = usePrayerSettingsStore((store) => store.settings.asrSchool);

  return (
    <SettingsScreen
      title={t('settings.asrSchool.title')}
      introduction={t('settings.asrSchool.introduction')}
    >
      <AsrShadowDiagram shadowFactor={ASR_SHADOW_FACTORS[selectedSchool]} />
      <View role="radiogroup">
        {ASR_SCHOOLS.map((asrSchool) => (
          <SchoolOption
            key={asrSchool}
            asrSchool={asrSchool}
            isSelected={asrSchool === selectedSchool}
          />
        ))}
      </View>
    </SettingsScreen>
  );
}
