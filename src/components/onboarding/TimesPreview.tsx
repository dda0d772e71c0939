import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { PlaceDraft } from '@/domain/places/place';
import type { PrayerSettings } from '@/domain/prayer/prayer-settings';
import { PRAYER_NAMES } from '@/domain/prayer/prayer-settings';
import { usePreviewFormatter } from '@/hooks/usePrayerTimePreview';

/** Today's times by the selected method, for comparison with the local mosque's. */
export function TimesPreview({ place, settings }: { place: PlaceDraft; settings: PrayerSettings }) {
  const { t } = useTranslation();
  const formatPreview = usePreviewFormatter();
  const { title, timeTexts } = formatPreview(place, settings);

  return (
    <View className="mx-5 mb-2 gap-3 rounded-card border border-border bg-surface-raised p-4">
      <AppText variant="subhead" weight="medium" color="textSecondary">
        {title}
      </AppText>
      <View className="flex-row flex-wrap gap-y-2.5">
        {PRAYER_NAMES.map((name) => (
          <View key={name} accessible className="min-w-[33.3%] pe-2">
            <AppText variant="caption" color="textTertiary">
              {t(`prayers.${name}`)}
            </AppText>
            <AppText weight="medium">{timeTexts[name]}</AppText>
          </View>
        ))}
      </View>
      {settings.asrSchool === 'hanafi' && (
        <AppText variant="caption" color="textSecondary">
          {t('onboarding.method.hanafiAsr')}
        </AppText>
      )}
    </View>
  );
}
