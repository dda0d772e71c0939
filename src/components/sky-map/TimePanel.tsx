import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCivilDate } from '@/domain/time/time-zone';
import { useMapTime } from '@/hooks/sky-map/useMapTime';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';
import { RoundButton } from '../RoundButton';
import { Touchable } from '../Touchable';
import { DateTimeSheet } from './DateTimeSheet';
import { NowButton } from './NowButton';
import { TimeControls } from './TimeControls';

/** A collapsible panel starts with its controls hidden, to leave a short screen to the map. */
export const TimePanel = memo(function TimePanel({
  isCollapsible = false,
}: {
  isCollapsible?: boolean;
}) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const time = useMapTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timeText = formatTime(time.instantMs, time.timeZone);
  const dateText = formatDate(toCivilDate(time.instantMs, time.timeZone), {
    width: 'short',
    hasWeekday: true,
    hasYear: true,
  });
  const dateTime = t('skyMap.time.dateTime', { time: timeText, date: dateText });

  return (
    <View className="rounded-panel border border-border bg-panel">
      <View
        className={`flex-row items-center gap-1 py-1 ps-[18px] ${isCollapsible ? 'pe-1' : 'pe-[18px]'}`}
      >
        <Touchable
          aria-label={t('skyMap.time.change', { dateTime })}
          onPress={() => setIsSheetOpen(true)}
          className="min-h-11 flex-1 justify-center"
        >
          <View className="flex-row flex-wrap items-baseline gap-x-2.5">
            <AppText variant={isCollapsible ? 'heading' : 'metric'} weight="medium">
              {timeText}
            </AppText>
            <AppText variant={isCollapsible ? 'caption' : 'subhead'} color="textSecondary">
              {dateText}
            </AppText>
          </View>
        </Touchable>
        <NowButton />
        {isCollapsible && (
          <RoundButton
            icon={isExpanded ? 'chevron-down' : 'chevron-up'}
            surface="plain"
            color="textSecondary"
            label={t(isExpanded ? 'skyMap.time.collapse' : 'skyMap.time.expand')}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      {(isExpanded || !isCollapsible) && <TimeControls time={time} valueText={dateTime} />}
      {isSheetOpen && <DateTimeSheet time={time} onClose={() => setIsSheetOpen(false)} />}
    </View>
  );
});
