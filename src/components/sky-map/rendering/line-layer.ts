import type { SkCanvas } from '@shopify/react-native-skia';

import { getReticleRadius } from '@/domain/sky-map/highlight';
import { DETAILED_BAND_ZOOM } from '@/domain/sky-map/map-labels';
import { getAzimuthPoint, listSegmentPoints, projectVectors } from '@/domain/sky-map/projection';

import type { LayerInput } from './layer-input';
import { drawCircle, drawSegments, ORIGIN } from './skia-drawing';

const RETICLE_TICK_LENGTH = 4;

function drawConstellationLines(canvas: SkCanvas, input: LayerInput) {
  'worklet';
  const { scene, style, radius, detailZoom } = input;
  if (!scene.constellationLines) return;
  const { major, minor } = scene.constellationLines;
  const color = scene.isDaylight ? style.colors.mapStarLabel : style.colors.mapLine;
  const opacity = scene.isDaylight ? 0.45 : 0.62;
  const strokeWidth = 0.6 * detailZoom ** 0.15;
  drawSegments(canvas, listSegmentPoints(major, radius), { color, strokeWidth, opacity });
  drawSegments(canvas, listSegmentPoints(minor, radius), {
    color,
    strokeWidth,
    opacity: opacity * Math.min(1, 0.5 * detailZoom ** 0.4),
  });
}

function drawMansionBand(canvas: SkCanvas, { scene, style, radius, detailZoom }: LayerInput) {
  'worklet';
  const band = scene.mansionBand;
  if (!band) return;
  const color = scene.isDaylight ? style.colors.heritage : style.colors.heritageLine;
  const paint = { color, strokeWidth: 0.7 };
  drawSegments(canvas, listSegmentPoints(band.outline, radius), paint);

  if (detailZoom >= DETAILED_BAND_ZOOM) {
    const scaleSegments = projectVectors(style.bandScaleVectors, scene.horizonMatrix, 0);
    drawSegments(canvas, listSegmentPoints(scaleSegments, radius), paint);
  }
}

function drawHighlightLines(canvas: SkCanvas, { scene, style, radius }: LayerInput) {
  'worklet';
  if (!scene.highlight) return;
  const { lines, sector } = scene.highlight;
  const color = sector ? style.colors.heritageBright : style.colors.accent;
  drawSegments(canvas, listSegmentPoints(lines, radius), { color, strokeWidth: 1, opacity: 0.8 });
  if (sector) drawSegments(canvas, listSegmentPoints(sector, radius), { color, strokeWidth: 1.2 });
}

function drawReticle(canvas: SkCanvas, { scene, style, radius }: LayerInput) {
  'worklet';
  const reticle = scene.highlight?.reticle;
  if (!reticle) return;
  const reticleRadius = getReticleRadius(reticle, radius);
  const ticks = [0, 90, 180, 270].flatMap((angleDeg) => [
    getAzimuthPoint(angleDeg, reticleRadius),
    getAzimuthPoint(angleDeg, reticleRadius + RETICLE_TICK_LENGTH),
  ]);
  const paint = { color: style.colors.accent, strokeWidth: 1.4 };

  canvas.save();
  canvas.translate(reticle.center.x * radius, reticle.center.y * radius);
  drawCircle(canvas, ORIGIN, reticleRadius, paint);
  drawSegments(canvas, ticks, paint);
  canvas.restore();
}

export function drawLineLayer(canvas: SkCanvas, input: LayerInput) {
  'worklet';
  drawConstellationLines(canvas, input);
  drawMansionBand(canvas, input);
  drawHighlightLines(canvas, input);
  drawReticle(canvas, input);
}
