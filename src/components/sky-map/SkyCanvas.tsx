import type { SkPicture } from '@shopify/react-native-skia';
import { Canvas, Picture } from '@shopify/react-native-skia';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ComposedGesture } from 'react-native-gesture-handler';
import { GestureDetector } from 'react-native-gesture-handler';
import type { DerivedValue } from 'react-native-reanimated';

import type { Box } from '@/domain/sky-map/plane';
import type { MapCamera } from '@/hooks/sky-map/useMapCamera';
import { useMapGestures } from '@/hooks/sky-map/useMapGestures';
import { useSelectionTracking } from '@/hooks/sky-map/useSelectionTracking';
import { useSkyPicture } from '@/hooks/sky-map/useSkyPicture';
import { useSkyScene } from '@/hooks/sky-map/useSkyScene';

interface PictureCanvasProps {
  picture: DerivedValue<SkPicture>;
  gesture: ComposedGesture;
}

/** Memoised: at each render, Canvas rebuilds its recorder and GestureDetector its native handlers. */
const PictureCanvas = memo(function PictureCanvas({ picture, gesture }: PictureCanvasProps) {
  const { t } = useTranslation();
  return (
    <GestureDetector gesture={gesture}>
      <View accessible role="img" aria-label={t('skyMap.canvas')} style={StyleSheet.absoluteFill}>
        <Canvas colorSpace="srgb" style={{ flex: 1 }}>
          <Picture picture={picture} />
        </Canvas>
      </View>
    </GestureDetector>
  );
});

interface SkyCanvasProps {
  camera: MapCamera;
  /** The part of the canvas that the header and the panels leave free. */
  viewport: Box | null;
  /** Controls that float over the viewport, which labels avoid. */
  controlsBox: Box | null;
}

/** The map. It fills its parent, behind the controls. */
export function SkyCanvas({ camera, viewport, controlsBox }: SkyCanvasProps) {
  const { scene, style } = useSkyScene();
  const obstacles = useMemo(() => (controlsBox ? [controlsBox] : []), [controlsBox]);
  const { picture, getLabelTargets } = useSkyPicture({ scene, style, obstacles }, camera.view);
  const headerHeight = viewport?.top ?? 0;
  const gesture = useMapGestures({ ...camera, headerHeight, getLabelTargets });
  useSelectionTracking(scene.highlight, viewport, camera);

  return <PictureCanvas picture={picture} gesture={gesture} />;
}
