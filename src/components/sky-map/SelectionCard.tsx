import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SkyObject } from '@/domain/catalog/sky-object';
import { calculateObjectPosition } from '@/domain/catalog/sky-object-position';
import { useMapTime } from '@/hooks/sky-map/useMapTime';
import { useOpenMapObject } from '@/hooks/sky-map/useOpenMapObject';
import { useViewpoint } from '@/hooks/useViewpoint';
import type { MapSelection } from '@/stores/sky-map.store';
import { selectTimeShift, useSkyMapStore } from '@/stores/sky-map.store';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { SkyObjectRow } from '../SkyObjectRow';
import { Touchable } from '../Touchable';
import { PositionText } from './PositionText';
import { TimeShiftNote } from './TimeShiftNote';

/** The only part of the card that follows the displayed time. */
function DisplayedPosition({ object }: { object: SkyObject }) {
  const { instantMs } = useMapTime();
  const { observer } = useViewpoint();
  return <PositionText position={calculateObjectPosition(object, instantMs, observer)} />;
}

/** Names the selected object, says where to look, and leads to its details. */
export function SelectionCard({ selection: { object, decision } }: { selection: MapSelection }) {
  const { t } = useTranslation();
  const openObject = useOpenMapObject();
  const timeShift = useSkyMapStore(selectTimeShift);
  const clearSelection = useSkyMapStore((store) => store.clearSelection);

  return (
    <View className="rounded-panel border border-border bg-panel py-1">
      <SkyObjectRow
        object={object}
        onPress={() => openObject(object)}
        accessory={
          <View className="-me-3">
            <RoundButton
              icon="close"
              surface="plain"
              color="textSecondary"
              label={t('common.close')}
              onPress={clearSelection}
            />
          </View>
        }
      />
      {timeShift && <TimeShiftNote decision={timeShift} />}
      <View className="flex-row items-center gap-3 pe-4 ps-5">
        <View className="flex-1 py-1">
          {decision.status === 'neverRises' ? (
            <AppText variant="subhead" color="warning">
              {t('skyMap.selection.neverRises')}
            </AppText>
          ) : (
            <DisplayedPosition object={object} />
          )}
        </View>
        <Touchable onPress={() => openObject(object)} className="min-h-11 flex-row items-center">
          <AppText variant="subhead" weight="medium" color="accent">
            {t('skyMap.selection.details')}
          </AppText>
          <Icon name="chevron-right" size={20} color="accent" />
        </Touchable>
      </View>
    </View>
  );
}
