import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimetableRow } from '@/domain/prayer/timetable-rows';
import { useFormatter } from '@/hooks/useFormatter';
import { useNotificationToggles } from '@/hooks/useNotificationToggles';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

const TEXT_COLORS = { past: 'textSecondary', next: 'accent', upcoming: 'textPrimary' } as const;

function RowTag({ label, isNext }: { label: string; isNext: boolean }) {
  return (
    <View
      className={`rounded-full border px-2 py-px ${isNext ? 'border-accent-border' : 'border-border'}`}
    >
      <AppText variant="caption" weight="medium" color={isNext ? 'accent' : 'textSecondary'}>
        {label}
      </AppText>
    </View>
  );
}

interface PrayerRowProps extends TimetableRow {
  timeZone: string;
  hasDivider: boolean;
}

export const PrayerRow = memo(function PrayerRow({
  name,
  instantMs,
  isAdjusted,
  status,
  adjacentDay,
  timeZone,
  hasDivider,
}: PrayerRowProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { isRedMode } = useTheme();
  const { notify, isDisabled, toggleNotification } = useNotificationToggles();
  const prayer = t(`prayers.${name}`);
  const isNext = status === 'next';
  const activeBellColor = isNext ? 'accent' : 'textSecondary';
  const textProps = {
    color: TEXT_COLORS[status],
    weight: isNext ? 'semibold' : 'regular',
  } as const;

  return (
    <View
      role="listitem"
      className={`mx-2 flex-row items-center gap-2 ps-3 ${isNext ? 'min-h-[50px]' : 'min-h-11'}`}
    >
      {isNext && (
        <View
          className={`absolute inset-0 rounded-control border bg-accent-subtle ${isRedMode ? 'border-accent-border' : 'border-accent-subtle'}`}
        />
      )}
      <View accessible className="flex-1 flex-row flex-wrap items-center justify-end gap-x-2 py-1">
        <View className="shrink grow flex-row flex-wrap items-center gap-x-2">
          <AppText variant={isNext ? 'heading' : 'body'} {...textProps}>
            {prayer}
          </AppText>
          {adjacentDay && <RowTag label={t(`today.tags.${adjacentDay}`)} isNext={isNext} />}
          {isAdjusted && <RowTag label={t('today.tags.adjusted')} isNext={isNext} />}
        </View>
        <AppText testID={`prayer-time-${name}`} variant="heading" {...textProps}>
          {formatTime(instantMs, timeZone)}
        </AppText>
      </View>
      <Touchable
        role="switch"
        aria-checked={notify[name]}
        aria-label={t('today.bellLabel', { prayer })}
        disabled={isDisabled}
        onPress={() => toggleNotification(name)}
        className="size-11 items-center justify-center"
      >
        <Icon
          name={notify[name] ? 'bell' : 'bell-off-outline'}
          size={20}
          color={notify[name] ? activeBellColor : 'textTertiary'}
        />
      </Touchable>
      {hasDivider && <Divider className="absolute inset-x-3 top-0" />}
    </View>
  );
});
