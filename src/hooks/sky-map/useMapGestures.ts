import { useCallback, useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { DEGREES_PER_RADIAN } from '@/domain/astronomy/angles';
import type { MapView } from '@/domain/sky-map/camera';
import type { LabelTarget } from '@/domain/sky-map/hit-test';
import { findTappedObject } from '@/domain/sky-map/hit-test';
import type { Point } from '@/domain/sky-map/plane';
import { computeSkyFrame } from '@/domain/sky-map/sky-frame';
import { useSkyMapStore } from '@/stores/sky-map.store';

import { useNow } from '../useNow';
import { useViewpoint } from '../useViewpoint';
import type { MapCamera } from './useMapCamera';
import { useOpenMapObject } from './useOpenMapObject';

interface GestureOptions extends Pick<MapCamera, 'view' | 'applyChange'> {
  headerHeight: number;
  /** A worklet. */
  getLabelTargets: () => LabelTarget[];
}

/** A finger that moves further than this pans. */
const MAX_TAP_DISTANCE = 10;

function createCameraGesture(applyChange: MapCamera['applyChange']) {
  return Gesture.Simultaneous(
    Gesture.Pan()
      .averageTouches(true)
      .minDistance(MAX_TAP_DISTANCE)
      .onChange(({ x, y, changeX, changeY }) =>
        applyChange({ focus: { x, y }, translation: { x: changeX, y: changeY } }),
      ),
    Gesture.Pinch()
      .withTestId('sky-map-pinch')
      .onChange(({ focalX, focalY, scaleChange }) =>
        applyChange({ focus: { x: focalX, y: focalY }, scale: scaleChange }),
      ),
    Gesture.Rotation().onChange(({ anchorX, anchorY, rotationChange }) =>
      applyChange({
        focus: { x: anchorX, y: anchorY },
        rotationDeg: rotationChange * DEGREES_PER_RADIAN,
      }),
    ),
  );
}

/** Pan, pinch and rotation move the camera on the UI thread; a tap opens what it lands on. */
export function useMapGestures(options: GestureOptions) {
  const { view, applyChange, headerHeight, getLabelTargets } = options;
  const openObject = useOpenMapObject();
  const nowMs = useNow();
  const { observer } = useViewpoint();

  // It computes its own frame, so that no step of the time slider rebuilds the gestures.
  const openTappedObject = useCallback(
    (tapPoint: Point, tapView: MapView, labelTargets: LabelTarget[]) => {
      const frame = computeSkyFrame(useSkyMapStore.getState().fixedInstantMs ?? nowMs, observer);
      const object = findTappedObject(tapPoint, frame, tapView, labelTargets);
      if (object) openObject(object);
    },
    [nowMs, observer, openObject],
  );

  return useMemo(() => {
    const tapGesture = Gesture.Tap()
      // On Android a gesture takes the touches of transparent buttons above it, as the header's are.
      .hitSlop({ top: -headerHeight })
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd(({ x, y }, isSuccessful) => {
        const tapView = view.get();
        if (!isSuccessful || !tapView) return;
        scheduleOnRN(openTappedObject, { x, y }, tapView, getLabelTargets());
      });
    return Gesture.Race(createCameraGesture(applyChange), tapGesture);
  }, [applyChange, getLabelTargets, headerHeight, openTappedObject, view]);
}
