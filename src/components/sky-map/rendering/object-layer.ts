import type { SkCanvas } from '@shopify/react-native-skia';

import type { MapBody } from '@/domain/sky-map/sky-frame';
import { isBodyDrawn } from '@/domain/sky-map/visibility';
import { MARE_STOPS, MARIA } from '@/theme/body-style';
import { GLOW_STOPS } from '@/theme/star-style';

import { getBodyRadius } from './body-radius';
import type { LayerInput } from './layer-input';
import { listBrightStars, listFaintStars, listGlows } from './object-shapes';
import { clipToSvgPath, drawCircle, drawDots, drawGlows, ORIGIN } from './skia-drawing';

function drawMoon(canvas: SkCanvas, { scene, style: { bodyColors } }: LayerInput) {
  'worklet';
  canvas.rotate(scene.moonAngles.northDeg + 90, 0, 0);
  drawCircle(canvas, ORIGIN, 1, { color: bodyColors.moonUnlit });
  clipToSvgPath(canvas, scene.moonPhasePath);
  drawCircle(canvas, ORIGIN, 1, { color: bodyColors.moon });
  const maria = MARIA.map(({ x, y, radiusX, radiusY }) => ({
    center: { x, y },
    radius: radiusX,
    radiusY,
    color: bodyColors.mare,
    opacity: 1,
  }));
  drawGlows(canvas, maria, MARE_STOPS);
}

/** Draws `body` with radius 1 at the origin. */
function drawBodyMark(canvas: SkCanvas, body: MapBody, input: LayerInput) {
  'worklet';
  const color = input.style.bodyColors[body.id];
  if (body.id === 'moon') {
    drawMoon(canvas, input);
  } else if (body.id === 'sun') {
    drawCircle(canvas, ORIGIN, 1, { color });
  } else {
    drawCircle(canvas, ORIGIN, 0.58, { color });
    drawCircle(canvas, ORIGIN, 1, { color, opacity: 0.7, strokeWidth: 0.13 });
  }
}

export function drawFaintStars(canvas: SkCanvas, input: LayerInput) {
  'worklet';
  drawDots(canvas, listFaintStars(input));
}

export function drawBrightObjects(canvas: SkCanvas, input: LayerInput) {
  'worklet';
  const { scene, radius, detailZoom } = input;
  drawGlows(canvas, listGlows(input), GLOW_STOPS);
  drawDots(canvas, listBrightStars(input));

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
