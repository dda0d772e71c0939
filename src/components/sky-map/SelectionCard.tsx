import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getArabicName } from '@/domain/catalog/arabic-names';
import type { SkyObject } from '@/domain/catalog/sky-object';
import { isBody } from '@/domain/catalog/sky-object';
import { calculateObjectPosition } from '@/domain/catalog/sky-object-position';
import { useMapTime } from '@/hooks/sky-map/useMapTime';
import { useOpenMapObject } from '@/hooks/sky-map/useOpenMapObject';
import { useLanguage } from '@/hooks/useLanguage';
import { useViewpoint } from '@/hooks/useViewpoint';
import { getSkyObjectName } from '@/i18n/sky-object-name';
import type { MapSelection } from '@/stores/sky-map.store';
import { selectTimeShift, useSkyMapStore } from '@/stores/sky-map.store';

import { AppText } from '../AppText';
import { Divider } from '../Divider';
import { Icon } from '../Icon';
import { RoundButton } from '../RoundButton';
import { SkyObjectBadge } from '../SkyObjectBadge';
import { SkyObjectNames } from '../SkyObjectNames';
import { describeKind } from '../SkyObjectRow';
import { Touchable } from '../Touchable';
import { PositionText } from './PositionText';
import { TimeShiftNote } from './TimeShiftNote';

/** Separate from the card, because it renders at each step of the time slider. */
function DisplayedPosition({ object }: { object: SkyObject }) {
  const { instantMs } = useMapTime();
  const { observer } = useViewpoint();
  return (
    <PositionText object={object} position={calculateObjectPosition(object, instantMs, observer)} />
  );
}

/** Names the selected object, says where to look, and leads to its details. */
export function SelectionCard({ selection: { object, decision } }: { selection: MapSelection }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const openObject = useOpenMapObject();
  const timeShift = useSkyMapStore(selectTimeShift);
  const clearSelection = useSkyMapStore((store) => store.clearSelection);
  const moonInstantMs = useSkyMapStore((store) =>
    isBody(object, 'moon') ? store.fixedInstantMs : null,
  );
  // A body that stays below the horizon for a day rises on other dates.
  const isNeverUp = decision.status === 'neverRises' && object.kind !== 'planet';

  return (
    <View className="rounded-panel border border-border bg-panel py-1">
      <View className="flex-row items-center py-2.5 pe-1.5 ps-4">
        <SkyObjectBadge
          object={object}
          size={48}
          instantMs={moonInstantMs ?? undefined}
          isHighlighted
        />
        <View className="flex-1 flex-row pe-1 ps-3">
          <SkyObjectNames
            name={getSkyObjectName(object, language)}
            nameArabic={getArabicName(object)?.nameArabic ?? null}
          >
            <AppText variant="subhead" color="textSecondary">
              {describeKind(object, language, t)}
            </AppText>
          </SkyObjectNames>
        </View>
        <RoundButton
          icon="close"
          surface="plain"
          color="textSecondary"
          label={t('common.close')}
          onPress={clearSelection}
        />
      </View>
      <Divider className="mx-4" />
      {timeShift && <TimeShiftNote decision={timeShift} />}
      <View className="flex-row items-center gap-3 pe-3 ps-4">
        <View className="flex-1 py-1">
          {isNeverUp ? (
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
