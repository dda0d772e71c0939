import { FlatList, useWindowDimensions, View } from 'react-native';

import { loadMansions } from '@/domain/mansions/load-mansions';
import { MANSION_COUNT } from '@/domain/mansions/sectors';
import { toCivilDate } from '@/domain/time/time-zone';
import { useMoonVisit } from '@/hooks/useMoonVisit';
import { useNow } from '@/hooks/useNow';
import { useViewpoint } from '@/hooks/useViewpoint';

import { Divider } from '../Divider';
import { AlmanacSeasonCard } from './AlmanacSeasonCard';
import { MansionGuide } from './MansionGuide';
import { MansionRow } from './MansionRow';
import { MansionWheel } from './MansionWheel';
import { getWheelScale } from './wheel-geometry';
import { WheelCaptions } from './WheelCaptions';

/** The wheel fills most of the first screen. */
const INITIAL_ROW_COUNT = 2;

export function LunarMansions() {
  const nowMs = useNow();
  const visit = useMoonVisit(nowMs);
  const { timeZone } = useViewpoint();
  const { width } = useWindowDimensions();

  return (
    <FlatList
      testID="mansion-list"
      data={loadMansions()}
      keyExtractor={({ index }) => String(index)}
      initialNumToRender={INITIAL_ROW_COUNT}
      showsVerticalScrollIndicator={false}
      contentContainerClassName="py-3"
      ListHeaderComponent={
        <>
          <View className="items-center">
            <MansionWheel visit={visit} nowMs={nowMs} scale={getWheelScale(width)} />
          </View>
          <WheelCaptions nowMs={nowMs} />
          <AlmanacSeasonCard {...toCivilDate(nowMs, timeZone)} />
          <MansionGuide />
          <Divider className="mx-5 mb-1" />
        </>
      }
      renderItem={({ item: { index } }) => (
        <MansionRow
          index={index}
          isCurrent={index === visit.index}
          hasDivider={![visit.index - 1, visit.index, MANSION_COUNT].includes(index)}
        />
      )}
    />
  );
}
