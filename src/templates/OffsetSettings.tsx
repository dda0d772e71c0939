import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { OffsetRow } from '@/components/settings/OffsetRow';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { PRAYER_NAMES } from '@/domain/prayer/prayer-settings';
import { usePrayerTimePreview } from '@/hooks/usePrayerTimePreview';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

export function OffsetSettings() {
  const { t } = useTranslation();
  const preview = usePrayerTimePreview();
  const hasOffset = usePrayerSettingsStore(({ settings }) =>
    PRAYER_NAMES.some((name) => settings.offsets[name] !== 0),
  );
  const clearOffsets = usePrayerSettingsStore((store) => store.clearOffsets);

  return (
    <SettingsScreen
      title={t('settings.offsets.title')}
      introduction={t('settings.offsets.introduction')}
    >
      <SettingsGroup title={preview?.title} hasIcons={false}>
        {PRAYER_NAMES.map((name) => (
          <OffsetRow key={name} name={name} timeText={preview?.timeTexts[name]} />
        ))}
      </SettingsGroup>
      {hasOffset && (
        <Button
          variant="secondary"
          icon="restore"
          label={t('settings.offsets.reset')}
          onPress={clearOffsets}
          className="mx-3"
        />
      )}
    </SettingsScreen>
  );
}
