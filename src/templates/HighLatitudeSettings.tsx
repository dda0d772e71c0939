import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineNotice } from '@/components/InlineNotice';
import { OptionRow } from '@/components/OptionRow';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { PRAYER_METHODS } from '@/domain/prayer/prayer-methods';
import type { HighLatitudeRule } from '@/domain/prayer/prayer-settings';
import { HIGH_LATITUDE_RULES } from '@/domain/prayer/prayer-settings';
import { usePrayerTimePreview } from '@/hooks/usePrayerTimePreview';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

function RuleOption({ highLatRule }: { highLatRule: HighLatitudeRule }) {
  const { t } = useTranslation();
  const preview = usePrayerTimePreview({ highLatRule });
  const isSelected = usePrayerSettingsStore((store) => store.settings.highLatRule === highLatRule);
  const setHighLatitudeRule = usePrayerSettingsStore((store) => store.setHighLatitudeRule);

  return (
    <OptionRow
      title={t(`settings.highLatitude.${highLatRule}.name`)}
      subtitle={t(`settings.highLatitude.${highLatRule}.description`)}
      isSelected={isSelected}
      hasDivider={false}
      onPress={() => setHighLatitudeRule(highLatRule)}
    >
      {preview && (
        <AppText variant="subhead" className="mt-1">
          {t('settings.highLatitude.times', preview.timeTexts)}
        </AppText>
      )}
    </OptionRow>
  );
}

export function HighLatitudeSettings() {
  const { t } = useTranslation();
  const method = usePrayerSettingsStore((store) => store.settings.method);

  return (
    <SettingsScreen
      title={t('settings.highLatitude.title')}
      introduction={t('settings.highLatitude.introduction')}
    >
      {PRAYER_METHODS[method].hasSeasonalTwilight && (
        <InlineNotice
          tone="info"
          icon="information-outline"
          title={t('settings.highLatitude.ownRule')}
          message={t('settings.highLatitude.ownRuleMessage')}
          className="mx-3"
        />
      )}
      <View role="radiogroup" className="gap-1">
        {HIGH_LATITUDE_RULES.map((highLatRule) => (
          <RuleOption key={highLatRule} highLatRule={highLatRule} />
        ))}
      </View>
    </SettingsScreen>
  );
}
