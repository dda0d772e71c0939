/**
 * Draws the map on the UI thread. Three layers are recorded once for each scene and zoom step; a
 * frame replays them under the camera's transform and adds the upright labels. A pan or a turn of
 * the compass therefore costs only the labels.
 */
import type { SkCanvas, SkPicture } from '@shopify/react-native-skia';
import { ClipOp } from '@shopify/react-native-skia';

import type { MapView } from '@/domain/sky-map/camera';
import { REFERENCE_RADIUS } from '@/domain/sky-map/camera';
import type { LabelTarget } from '@/domain/sky-map/hit-test';
import type { PlacedLabel } from '@/domain/sky-map/label-placement';
import type { Box } from '@/domain/sky-map/plane';
import { getBoxCenter } from '@/domain/sky-map/plane';

import { drawBackdropLayer } from './backdrop-layer';
import { layoutLabels } from './label-layout';
import type { LayerInput } from './layer-input';
import { drawLineLayer } from './line-layer';
import type { MapStyle } from './map-style';
import { drawBrightObjects, drawFaintStars } from './object-layer';
import { drawRingMarks } from './ring-marks';
import { clipToCircle, drawPictureAt, recordPicture } from './skia-drawing';
import type { StyledScene } from './styled-scene';
import type { TextCache } from './text-cache';
import { createTextCache } from './text-cache';

export interface RenderInput {
  scene: StyledScene;
  style: MapStyle;
  view: MapView;
  /** Controls that float over the viewport. */
  obstacles: readonly Box[];
}

/** Owns every picture that it returns. Create, use and dispose of it on one thread. */
export interface SkyRenderer {
  renderFrame: (input: RenderInput) => SkPicture;
  /** Returns the labels of the latest frame. */
  getLabelTargets: () => LabelTarget[];
  dispose: () => void;
}

interface Layers {
  input: LayerInput;
  /** `masked` is cut away beneath the labels. */
  pictures: Record<'backdrop' | 'masked' | 'objects', SkPicture>;
}

/** A Canvas that renders reads the frame on the JS thread, by when it may not be the latest. */
const RETAINED_FRAME_COUNT = 3;

function recordLayers({ scene, style, view }: RenderInput): Layers {
  'worklet';
  const { detailZoom } = view;
  const input = { scene, style, detailZoom, radius: detailZoom * REFERENCE_RADIUS };
  const pictures = {
    backdrop: recordPicture((canvas) => drawBackdropLayer(canvas, input)),
    masked: recordPicture((canvas) => {
      clipToCircle(canvas, input.radius);
      drawLineLayer(canvas, input);
      drawFaintStars(canvas, input);
    }),
    objects: recordPicture((canvas) => {
      clipToCircle(canvas, input.radius);
      drawBrightObjects(canvas, input);
    }),
  };
  return { input, pictures };
}

function disposeLayers(layers: Layers | null) {
  'worklet';
  if (layers) Object.values(layers.pictures).forEach((picture) => picture.dispose());
}

function drawLayers(canvas: SkCanvas, layers: Layers, view: MapView, labels: PlacedLabel[]) {
  'worklet';
  const scale = view.radius / layers.input.radius;
  const drawLayer = (picture: SkPicture) => {
    canvas.save();
    canvas.translate(view.zenith.x, view.zenith.y);
    canvas.rotate(view.rotationDeg, 0, 0);
    canvas.scale(scale, scale);
    canvas.drawPicture(picture);
    canvas.restore();
  };

  drawLayer(layers.pictures.backdrop);
  canvas.save();
  labels.forEach(({ box: { left, top, right, bottom } }) => {
    const rect = { x: left, y: top, width: right - left, height: bottom - top };
    canvas.clipRect(rect, ClipOp.Difference, false);
  });
  drawLayer(layers.pictures.masked);
  canvas.restore();
  drawLayer(layers.pictures.objects);
}

export function createSkyRenderer(): SkyRenderer {
  'worklet';
  const recentFrames: SkPicture[] = [];
  let cachedLayers: Layers | null = null;
  let cachedTexts: TextCache | null = null;
  let placedLabels: PlacedLabel[] = [];
  let previousInput: RenderInput | null = null;

  const refreshCaches = (input: RenderInput) => {
    const { scene, style, view } = input;
    const previous = cachedLayers?.input;
    const isSameStyle = previous?.style === style;
    if (!cachedTexts || !isSameStyle || previous.scene.isDaylight !== scene.isDaylight) {
      cachedTexts?.dispose();
      cachedTexts = createTextCache(style, scene.isDaylight);
    }
    const isSameSky = previous?.scene === scene && previous.detailZoom === view.detailZoom;
    if (!cachedLayers || !isSameStyle || !isSameSky) {
      disposeLayers(cachedLayers);
      cachedLayers = recordLayers(input);
    }
    return { layers: cachedLayers, texts: cachedTexts };
  };

  const renderFrame = (input: RenderInput) => {
    const { scene, style, view, obstacles } = input;
    const { labels, starMagnitudes } = style;
    const { layers, texts } = refreshCaches(input);
    const getSprite = (labelIndex: number) => texts.getSprite(labels[labelIndex]!.lines);
    const isPanOrTurn =
      previousInput?.scene === scene &&
      previousInput.style === style &&
      previousInput.view.radius === view.radius;
    previousInput = input;
    placedLabels = layoutLabels({
      scene,
      view,
      obstacles,
      labels,
      starMagnitudes,
      previousLabels: isPanOrTurn ? placedLabels : [],
      measureLabel: getSprite,
    });

    const frame = recordPicture((canvas) => {
      drawLayers(canvas, layers, view, placedLabels);
      placedLabels.forEach(({ labelIndex, box }) =>
        drawPictureAt(canvas, getSprite(labelIndex).picture, getBoxCenter(box)),
      );
      drawRingMarks(canvas, view, style, texts);
    });
    recentFrames.push(frame);
    if (recentFrames.length > RETAINED_FRAME_COUNT) recentFrames.shift()!.dispose();
    return frame;
  };

  return {
    renderFrame,
    getLabelTargets: () =>
      placedLabels.map(({ labelIndex, box }) => ({
        object: previousInput!.style.labels[labelIndex]!.object,
        box,
      })),
    dispose: () => {
      recentFrames.forEach((frame) => frame.dispose());
      disposeLayers(cachedLayers);
      cachedTexts?.dispose();
    },
  };
}
