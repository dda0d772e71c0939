import { useDeferredValue, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HeaderScrim } from '@/components/sky-map/HeaderScrim';
import { MapButtons } from '@/components/sky-map/MapButtons';
import { MapHeader } from '@/components/sky-map/MapHeader';
import { MapNotices } from '@/components/sky-map/MapNotices';
import { MapToolbar } from '@/components/sky-map/MapToolbar';
import { SelectionCard } from '@/components/sky-map/SelectionCard';
import { SkyCanvas } from '@/components/sky-map/SkyCanvas';
import { TimePanel } from '@/components/sky-map/TimePanel';
import { TimePill } from '@/components/sky-map/TimePill';
import { WholeSkyButton } from '@/components/sky-map/WholeSkyButton';
import { useLayoutBox } from '@/hooks/sky-map/useLayoutBox';
import { useMapBackButton } from '@/hooks/sky-map/useMapBackButton';
import { useMapCamera } from '@/hooks/sky-map/useMapCamera';
import { useMapCompass } from '@/hooks/sky-map/useMapCompass';
import { useMapSelection } from '@/hooks/sky-map/useMapSelection';
import type { MapSelection } from '@/stores/sky-map.store';

/** A shorter screen has no room for both the whole disc and the time controls. */
const MIN_TALL_HEIGHT = 660;

export function SkyMap() {
  const insets = useSafeAreaInsets();
  const isShortScreen = useWindowDimensions().height < MIN_TALL_HEIGHT;
  const selection = useMapSelection();
  const [viewport, measureViewport] = useLayoutBox();
  const [controlsBox, measureControls] = useLayoutBox();
  // The panel is open for one selection only, because it can hide the next one's card.
  const [timePanelSelection, setTimePanelSelection] = useState<MapSelection | null>(null);
  const isTimePanelOpen = timePanelSelection === selection;
  const compass = useMapCompass();
  const camera = useMapCamera(viewport, compass.heading);
  useMapBackButton(camera);
  // The controls are painted first, because the first sky loads Skia, the stars and the Milky Way.
  const isFirstRender = useDeferredValue(false, true);

  return (
    <View className="flex-1 bg-canvas" style={{ paddingTop: insets.top }}>
      {!isFirstRender && (
        <SkyCanvas camera={camera} viewport={viewport} controlsBox={controlsBox} />
      )}
      <HeaderScrim />

      {selection ? (
        <View className="me-[68px] ms-3 mt-2 flex-row items-start gap-2 self-start">
          <WholeSkyButton onPress={camera.showWholeSky} />
          <TimePill
            isExpanded={isTimePanelOpen}
            onPress={() => setTimePanelSelection(isTimePanelOpen ? null : selection)}
          />
        </View>
      ) : (
        <MapHeader />
      )}

      <View
        testID="sky-map-viewport"
        className="min-h-40 grow pointer-events-none"
        onLayout={measureViewport}
      />
      <View
        className={`absolute end-3 gap-2.5 ${selection ? 'mt-2' : 'mt-14'}`}
        style={{ top: insets.top }}
        onLayout={measureControls}
      >
        {selection && <MapButtons compass={compass} />}
        {!selection && camera.isAdjusted && <WholeSkyButton onPress={camera.showWholeSky} />}
      </View>

      {/* It scrolls only when large text or several notices would cover the whole map. */}
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        showsVerticalScrollIndicator={false}
        className="grow-0"
        contentContainerClassName="gap-3 px-3 pb-2.5"
      >
        <MapNotices compass={compass} />
        {selection ? (
          <>
            {isTimePanelOpen && <TimePanel />}
            {!(isTimePanelOpen && isShortScreen) && <SelectionCard selection={selection} />}
          </>
        ) : (
          <>
            <MapToolbar compass={compass} />
            <TimePanel isCollapsible={isShortScreen} />
          </>
        )}
      </ScrollView>
    </View>
  );
}
