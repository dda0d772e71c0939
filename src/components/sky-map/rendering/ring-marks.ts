import type { SkCanvas } from '@shopify/react-native-skia';

import type { MapView } from '@/domain/sky-map/camera';
import { findCaptionPoint, getCardinalPoint, getRingPoint } from '@/domain/sky-map/ring-layout';
import type { Colors } from '@/theme/colors';

import { KAABA_PATHS } from '../../graphics/kaaba-paths';
import type { MapStyle } from './map-style';
import { drawCircle, drawPictureAt, drawSvgPath, ORIGIN } from './skia-drawing';
import type { TextCache } from './text-cache';

const MARKER_RADIUS = 10;

function drawKaabaMarker(canvas: SkCanvas, colors: Colors) {
  'worklet';
  drawCircle(canvas, ORIGIN, MARKER_RADIUS + 1.5, { color: colors.canvas });
  drawCircle(canvas, ORIGIN, MARKER_RADIUS, { color: colors.heritage });
  drawSvgPath(canvas, KAABA_PATHS.body, { color: colors.canvas });
  drawSvgPath(canvas, KAABA_PATHS.litFace, { color: colors.heritage, opacity: 0.2 });
  drawSvgPath(canvas, KAABA_PATHS.belt, { color: colors.heritageBright, strokeWidth: 1.1 });
  drawSvgPath(canvas, KAABA_PATHS.door, { color: colors.heritage });
}

/** Draws the cardinal letters and the Qibla, upright, in screen coordinates. */
export function drawRingMarks(canvas: SkCanvas, view: MapView, style: MapStyle, texts: TextCache) {
  'worklet';
  const { cardinals, qibla, colors } = style;
  cardinals.forEach((lines, index) => {
    const center = getCardinalPoint(view, 90 * index, qibla?.bearingDeg ?? null);
    drawPictureAt(canvas, texts.getSprite(lines).picture, center);
  });
  if (!qibla) return;

  const markerPoint = getRingPoint(view, qibla.bearingDeg);
  canvas.save();
  canvas.translate(markerPoint.x, markerPoint.y);
  drawKaabaMarker(canvas, colors);
  canvas.restore();

  const caption = texts.getSprite(qibla.lines);
  const captionPoint = findCaptionPoint(view, markerPoint, caption);
  if (captionPoint) drawPictureAt(canvas, caption.picture, captionPoint);
}
