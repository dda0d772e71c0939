import { useCallback, useEffect, useState } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { recordPicture } from '@/components/sky-map/rendering/skia-drawing';
import type { RenderInput, SkyRenderer } from '@/components/sky-map/rendering/sky-renderer';
import { createSkyRenderer } from '@/components/sky-map/rendering/sky-renderer';

import type { MapCamera } from './useMapCamera';

/** Copies `value` to the UI thread when it changes, and not whenever a worklet is recreated. */
function useUiCopy<Value>(value: Value) {
  const copy = useSharedValue<Value | null>(null);
  useEffect(() => copy.set(value), [copy, value]);
  return copy;
}

/** Renders a picture on the UI thread for each change of the input or the view. */
export function useSkyPicture(input: Omit<RenderInput, 'view'>, sharedView: MapCamera['view']) {
  const [emptyPicture] = useState(() => recordPicture(() => undefined));
  const sharedScene = useUiCopy(input.scene);
  const sharedStyle = useUiCopy(input.style);
  const sharedObstacles = useUiCopy(input.obstacles);
  const sharedRenderer = useSharedValue<SkyRenderer | null>(null);

  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      sharedRenderer.set(createSkyRenderer());
    });
    return () =>
      scheduleOnUI(() => {
        'worklet';
        const renderer = sharedRenderer.get();
        sharedRenderer.set(null);
        renderer?.dispose();
      });
  }, [sharedRenderer]);

  const picture = useDerivedValue(() => {
    const renderer = sharedRenderer.get();
    const scene = sharedScene.get();
    const style = sharedStyle.get();
    const view = sharedView.get();
    const obstacles = sharedObstacles.get();
    if (!renderer || !scene || !style || !view || !obstacles) return emptyPicture;
    return renderer.renderFrame({ scene, style, view, obstacles });
  });

  const getLabelTargets = useCallback(() => {
    'worklet';
    return sharedRenderer.get()?.getLabelTargets() ?? [];
  }, [sharedRenderer]);

  return { picture, getLabelTargets };
}
