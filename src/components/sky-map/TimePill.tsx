import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { toCivilDate } from '@/domain/time/time-zone';
import { useMapTime } from '@/hooks/sky-map/useMapTime';
import { useFormatter } from '@/hooks/useFormatter';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

/** The displayed time while an object is selected. It opens and closes the time panel. */
export function TimePill({ isExpanded, onPress }: { isExpanded: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { instantMs, timeZone, isLive } = useMapTime();

  return (
    <Touchable
      aria-expanded={isExpanded}
      accessibilityHint={t(isExpanded ? 'skyMap.time.collapse' : 'skyMap.time.expand')}
      onPress={() => onPress()}
      className="min-h-12 shrink flex-row items-center gap-2 rounded-panel border border-border bg-panel pe-3 ps-4"
    >
      <View
        className={`size-[7px] rounded-full ${isLive ? 'bg-accent' : 'border border-text-secondary'}`}
      />
      <View className="shrink flex-row flex-wrap items-center gap-x-2">
        <AppText weight="medium">{formatTime(instantMs, timeZone)}</AppText>
        <AppText variant="subhead" color="textSecondary">
          {formatDate(toCivilDate(instantMs, timeZone), { width: 'short' })}
        </AppText>
      </View>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={20} color="textSecondary" />
    </Touchable>
  );
}
