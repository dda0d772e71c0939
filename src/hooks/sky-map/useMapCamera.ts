import { useCallback, useEffect, useMemo, useState } from 'react';
import type { DerivedValue, SharedValue } from 'react-native-reanimated';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { normalizeSignedDegrees } from '@/domain/astronomy/angles';
import type { CameraChange, MapView } from '@/domain/sky-map/camera';
import {
  applyCameraChange,
  createMapView,
  getFacingRotationDeg,
  WHOLE_SKY_CAMERA,
} from '@/domain/sky-map/camera';
import type { Framing } from '@/domain/sky-map/framing';
import { WHOLE_SKY_FRAMING } from '@/domain/sky-map/framing';
import type { Box } from '@/domain/sky-map/plane';
import { TIMINGS } from '@/theme/motion';

import type { Heading } from '../useHeading';

export interface MapCamera {
  /** Null until the screen has been laid out. */
  view: DerivedValue<MapView | null>;
  /** Whether the map is zoomed, or turned other than by the compass. */
  isAdjusted: boolean;
  /** A worklet, for gestures. It stops the tracking. */
  applyChange: (change: CameraChange) => void;
  /** Stops the tracking too. */
  showWholeSky: () => void;
  /** Lets `trackFraming` move the camera, until the user moves it. */
  startTracking: () => void;
  trackFraming: (framing: Framing) => void;
}

function useAnimatedViewport(viewport: Box | null): SharedValue<Box | null> {
  const animatedViewport = useSharedValue<Box | null>(null);
  useEffect(() => {
    if (!viewport) return;
    scheduleOnUI(() => {
      'worklet';
      const isFirstLayout = animatedViewport.get() === null;
      animatedViewport.set(isFirstLayout ? viewport : withTiming({ ...viewport }, TIMINGS.panel));
    });
  }, [animatedViewport, viewport]);
  return animatedViewport;
}

/** Writes the heading to `rotationDeg`. It starts from the current rotation, without a jump. */
function useHeadingRotation(rotationDeg: SharedValue<number>, { headingDeg, status }: Heading) {
  const lagDeg = useSharedValue(0);
  useAnimatedReaction(
    () => (status === 'active' ? getFacingRotationDeg(headingDeg.get()) + lagDeg.get() : null),
    (targetDeg, previousTargetDeg) => {
      if (targetDeg === null) return;
      if (previousTargetDeg === null) {
        lagDeg.set(normalizeSignedDegrees(rotationDeg.get() - targetDeg + lagDeg.get()));
        lagDeg.set(withTiming(0, TIMINGS.travel));
      } else {
        rotationDeg.set(targetDeg);
      }
    },
  );
}

/** The map's zoom, position and rotation. They live on the UI thread and cause no React render. */
export function useMapCamera(viewport: Box | null, heading: Heading): MapCamera {
  const isFollowingHeading = heading.status === 'active';
  const animatedViewport = useAnimatedViewport(viewport);
  const camera = useSharedValue(WHOLE_SKY_CAMERA);
  const rotationDeg = useSharedValue(0);
  const isTracking = useSharedValue(false);
  const [isAdjusted, setIsAdjusted] = useState(false);
  useHeadingRotation(rotationDeg, heading);

  const view = useDerivedValue(() => {
    const box = animatedViewport.get();
    return box && createMapView(camera.get(), rotationDeg.get(), box);
  });

  useAnimatedReaction(
    () => {
      const isTurned = Math.abs(normalizeSignedDegrees(rotationDeg.get())) > 0.5;
      return camera.get().zoom > 1.01 || (isTurned && !isFollowingHeading);
    },
    (isAdjustedNow, wasAdjusted) => {
      if (isAdjustedNow !== wasAdjusted) scheduleOnRN(setIsAdjusted, isAdjustedNow);
    },
  );

  const animateCamera = useCallback(
    (framing: Framing) => {
      'worklet';
      camera.set(withTiming(framing.camera, TIMINGS.travel));
      if (framing.rotationDeg === null || isFollowingHeading) return;
      const turnDeg = normalizeSignedDegrees(framing.rotationDeg - rotationDeg.get());
      rotationDeg.set(withTiming(rotationDeg.get() + turnDeg, TIMINGS.travel));
    },
    [camera, isFollowingHeading, rotationDeg],
  );

  const controls = useMemo(
    () => ({
      applyChange: (change: CameraChange) => {
        'worklet';
        const box = animatedViewport.get();
        if (!box || (change.rotationDeg !== undefined && isFollowingHeading)) return;
        isTracking.set(false);
        // Several gestures report in one frame, and `view` is derived only once a frame.
        const latestView = createMapView(camera.get(), rotationDeg.get(), box);
        camera.set(applyCameraChange(latestView, change));
        rotationDeg.set(rotationDeg.get() + (change.rotationDeg ?? 0));
      },
      showWholeSky: () => {
        isTracking.set(false);
        scheduleOnUI(animateCamera, WHOLE_SKY_FRAMING);
      },
      startTracking: () => isTracking.set(true),
      trackFraming: (framing: Framing) =>
        scheduleOnUI(() => {
          'worklet';
          if (isTracking.get()) animateCamera(framing);
        }),
    }),
    [animateCamera, animatedViewport, camera, isFollowingHeading, isTracking, rotationDeg],
  );

  return { view, isAdjusted, ...controls };
}
