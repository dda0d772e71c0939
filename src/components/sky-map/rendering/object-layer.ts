import type { SkCanvas } from '@shopify/react-native-skia';

import { listIndexedPoints, listPoints } from '@/domain/sky-map/projection';
import type { MapBody } from '@/domain/sky-map/sky-frame';
import { getLimitingMagnitude, isBodyDrawn } from '@/domain/sky-map/visibility';
import { MARE_STOPS, MARIA } from '@/theme/body-style';
import {
  getStarOpacity,
  getStarRadius,
  STAR_GLOW_MAGNITUDE,
  STAR_GLOW_SCALE,
} from '@/theme/star-style';

import { getBodyRadius } from './body-radius';
import type { LayerInput } from './layer-input';
import { clipToSvgPath, drawCircle, drawDots, drawGlow, ORIGIN } from './skia-drawing';

const MAX_BRIGHT_MAGNITUDE = 3.5;

/** A selected mansion's stars glow as a star of this magnitude does. */
const LIT_STAR_MAGNITUDE = 2.5;

function drawStars(
  canvas: SkCanvas,
  input: LayerInput,
  isIncluded: (magnitude: number) => boolean,
) {
  'worklet';
  const { scene, style, radius, detailZoom } = input;
  const limitingMagnitude = getLimitingMagnitude(detailZoom);
  style.starGroups.forEach(({ magnitude, color, starIndices }) => {
    if (magnitude > limitingMagnitude || !isIncluded(magnitude)) return;
    const centers = listIndexedPoints(scene.starPoints, starIndices, radius);
    const starRadius = getStarRadius(magnitude, detailZoom);
    if (magnitude <= STAR_GLOW_MAGNITUDE) {
      centers.forEach((center) =>
        drawGlow(canvas, center, starRadius * STAR_GLOW_SCALE, { color, opacity: 0.45 }),
      );
    }
    const opacity = getStarOpacity(magnitude, detailZoom);
    drawDots(canvas, centers, starRadius, { color, opacity });
  });
}

function drawLitStars(canvas: SkCanvas, { scene, style, radius, detailZoom }: LayerInput) {
  'worklet';
  if (!scene.highlight) return;
  const centers = listPoints(scene.highlight.stars, radius);
  const glowRadius = getStarRadius(LIT_STAR_MAGNITUDE, detailZoom) * STAR_GLOW_SCALE;
  // The glows of a cluster add up, and would otherwise hide its stars.
  const opacity = 0.7 / Math.sqrt(centers.length);
  centers.forEach((center) =>
    drawGlow(canvas, center, glowRadius, { color: style.colors.mapStarLabel, opacity }),
  );
}

function drawMoon(canvas: SkCanvas, moon: MapBody, { scene, style }: LayerInput) {
  'worklet';
  const { bodyColors } = style;
  const glowOpacity = 0.8 * moon.illuminatedFraction;
  canvas.rotate(scene.moonAngles.northDeg + 90, 0, 0);
  drawGlow(canvas, ORIGIN, 3, { color: bodyColors.moonGlow, opacity: glowOpacity });
  drawCircle(canvas, ORIGIN, 1, { color: bodyColors.moonUnlit });
  clipToSvgPath(canvas, scene.moonPhasePath);
  drawCircle(canvas, ORIGIN, 1, { color: bodyColors.moon });
  MARIA.forEach((mare) => {
    canvas.save();
    canvas.translate(mare.x, mare.y);
    canvas.scale(mare.radiusX, mare.radiusY);
    drawGlow(canvas, ORIGIN, 1, { color: bodyColors.mare, opacity: 1, stops: MARE_STOPS });
    canvas.restore();
  });
}

/** Draws `body` with radius 1 at the origin. */
function drawBodyMark(canvas: SkCanvas, body: MapBody, input: LayerInput) {
  'worklet';
  const { bodyColors } = input.style;
  const color = bodyColors[body.id];
  if (body.id === 'moon') {
    drawMoon(canvas, body, input);
  } else if (body.id === 'sun') {
    drawGlow(canvas, ORIGIN, 4, { color: bodyColors.sunGlow, opacity: 0.9 });
    drawCircle(canvas, ORIGIN, 1, { color });
  } else {
    drawGlow(canvas, ORIGIN, 2, { color, opacity: 0.35 });
    drawCircle(canvas, ORIGIN, 0.58, { color });
    drawCircle(canvas, ORIGIN, 1, { color, opacity: 0.7, strokeWidth: 0.13 });
  }
}

export function drawFaintStars(canvas: SkCanvas, input: LayerInput) {
  'worklet';
  drawStars(canvas, input, (magnitude) => magnitude > MAX_BRIGHT_MAGNITUDE);
}

export function drawBrightObjects(canvas: SkCanvas, input: LayerInput) {
  'worklet';
  const { scene, radius, detailZoom } = input;
  drawLitStars(canvas, input);
  drawStars(canvas, input, (magnitude) => magnitude <= MAX_BRIGHT_MAGNITUDE);

  // In reverse, so that the Moon covers a planet and a new Moon's large mark never hides the Sun.
  const bodies = scene.bodies.filter((body) => isBodyDrawn(body, detailZoom)).reverse();
  bodies.forEach((body) => {
    const bodyRadius = getBodyRadius(body.id, detailZoom);
    canvas.save();
    canvas.translate(body.point.x * radius, body.point.y * radius);
    canvas.scale(bodyRadius, bodyRadius);
    drawBodyMark(canvas, body, input);
    canvas.restore();
  });
}
