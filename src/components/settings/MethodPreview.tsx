import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePrayerTimePreview } from '@/hooks/usePrayerTimePreview';

import { AppText } from '../AppText';
import { MetricRow } from '../MetricRow';

/** The times in which the methods differ most. */
const PREVIEW_NAMES = ['fajr', 'maghrib', 'isha'] as const;

export function MethodPreview() {
  const { t } = useTranslation();
  const preview = usePrayerTimePreview();
  if (!preview) return null;

  return (
    <View aria-live="polite" className="gap-1 border-t border-border px-5 py-2.5">
      <AppText variant="caption" weight="medium" color="textSecondary" numberOfLines={1}>
        {preview.title}
      </AppText>
      <MetricRow
        metrics={PREVIEW_NAMES.map((name) => ({
          label: t(`prayers.${name}`),
          value: preview.timeTexts[name],
        }))}
      />
    </View>
  );
}
