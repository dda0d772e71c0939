import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { InlineNotice } from '@/components/InlineNotice';
import { OfficialBadge } from '@/components/OfficialBadge';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SettingsGroup } from '@/components/settings/SettingsGroup';
import { SettingsScreen } from '@/components/settings/SettingsScreen';
import { findAdjustmentOverride } from '@/domain/hijri/adjustment-override';
import { toHijriDate } from '@/domain/hijri/hijri-calendar';
import { MAX_HIJRI_ADJUST_DAYS } from '@/domain/prayer/prayer-settings';
import { toCivilDate } from '@/domain/time/time-zone';
import { useFormatter } from '@/hooks/useFormatter';
import { useHijriCalendar } from '@/hooks/useHijriCalendar';
import { useNow } from '@/hooks/useNow';
import { useViewpoint } from '@/hooks/useViewpoint';
import { usePrayerSettingsStore } from '@/stores/prayer-settings.store';

const ADJUSTMENTS_DAYS = Array.from(
  { length: 2 * MAX_HIJRI_ADJUST_DAYS + 1 },
  (_, index) => index - MAX_HIJRI_ADJUST_DAYS,
);

export function HijriDateSettings() {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate, formatSignedNumber } = useFormatter();
  const calendar = useHijriCalendar();
  const setHijriAdjustment = usePrayerSettingsStore((store) => store.setHijriAdjustment);
  const today = toCivilDate(useNow(), useViewpoint().timeZone);
  const hijriDate = toHijriDate(today, calendar);
  const override = findAdjustmentOverride(today, calendar);

  return (
    <SettingsScreen
      title={t('settings.hijri.title')}
      introduction={t('settings.hijri.introduction')}
    >
      <SettingsGroup>
        <View className="gap-2 p-3.5">
          <View accessible aria-live="polite" className="items-center gap-1.5 pb-5 pt-3.5">
            <AppText variant="subhead" color="textSecondary" align="center">
              {formatDate(today, { hasWeekday: true, hasYear: true })}
            </AppText>
            <AppText variant="title" align="center">
              {formatHijriDate(hijriDate, { hasYear: true })}
            </AppText>
            {hijriDate.isOfficial && <OfficialBadge />}
          </View>
          <AppText variant="caption" color="textTertiary" align="center">
            {t('settings.hijri.adjustment')}
          </AppText>
          <SegmentedControl
            label={t('settings.hijri.adjustment')}
            options={ADJUSTMENTS_DAYS.map((value) => ({ value, label: formatSignedNumber(value) }))}
            value={calendar.hijriAdjustDays}
            onChange={setHijriAdjustment}
          />
        </View>
      </SettingsGroup>
      {override && (
        <InlineNotice
          tone="info"
          icon="check-decagram-outline"
          title={t(`settings.hijri.${override}.title`)}
          message={t(`settings.hijri.${override}.message`)}
          className="mx-3"
        />
      )}
    </SettingsScreen>
  );
}
