import type { SkCanvas } from '@shopify/react-native-skia';

import { HORIZON_RING_WIDTH } from '@/domain/sky-map/camera';
import type { Point } from '@/domain/sky-map/plane';
import { getDistance } from '@/domain/sky-map/plane';
import { getAzimuthPoint, listPoints } from '@/domain/sky-map/projection';

import type { LayerInput } from './layer-input';
import {
  clipToCircle,
  clipToSvgPath,
  drawCircle,
  drawGlows,
  drawSegments,
  ORIGIN,
} from './skia-drawing';
import { createSkyShader } from './sky-shader';

const HALO_WIDTH = 44;

const SECTOR_STOPS = [
  { offset: 0, opacity: 0.8 },
  { offset: 0.45, opacity: 0.36 },
  { offset: 1, opacity: 0.2 },
];

/** Lists a tick every `stepDeg`, except at multiples of `skippedStepDeg`. */
function listTicks(radius: number, length: number, stepDeg: number, skippedStepDeg: number) {
  'worklet';
  const endPoints: Point[] = [];
  for (let azimuthDeg = 0; azimuthDeg < 360; azimuthDeg += stepDeg) {
    if (azimuthDeg % skippedStepDeg === 0) continue;
    endPoints.push(
      getAzimuthPoint(azimuthDeg, radius),
      getAzimuthPoint(azimuthDeg, radius + length),
    );
  }
  return endPoints;
}

function drawHorizonRing(canvas: SkCanvas, { scene, style, radius }: LayerInput) {
  'worklet';
  const { colors } = style;
  const outerRadius = radius + HORIZON_RING_WIDTH;
  const haloRadius = outerRadius + HALO_WIDTH;
  drawGlows(
    canvas,
    [{ center: ORIGIN, radius: haloRadius, color: scene.skyColors.horizon, opacity: 0.4 }],
    [
      { offset: outerRadius / haloRadius, opacity: 1 },
      { offset: (outerRadius + HALO_WIDTH / 3) / haloRadius, opacity: 0.35 },
      { offset: 1, opacity: 0 },
    ],
  );
  drawCircle(canvas, ORIGIN, outerRadius, { color: colors.surface });
  drawCircle(canvas, ORIGIN, outerRadius, { color: colors.border, strokeWidth: 1 });
  drawSegments(canvas, listTicks(radius, 3.5, 2, 10), {
    color: colors.borderStrong,
    strokeWidth: 0.6,
  });
  drawSegments(canvas, listTicks(radius, 6, 10, 30), {
    color: colors.borderStrong,
    strokeWidth: 0.9,
  });
  drawSegments(canvas, listTicks(radius, 11, 30, 90), {
    color: colors.textTertiary,
    strokeWidth: 0.9,
  });
}

/** Lights the selected sector, most brightly where it is nearest to the mansion's stars. */
function drawSectorLight(canvas: SkCanvas, { scene, style, radius }: LayerInput) {
  'worklet';
  const { highlight } = scene;
  const vertices = highlight?.sector ? listPoints(highlight.sector, radius) : [];
  if (vertices.length === 0) return;
  const source = highlight?.reticle?.center;
  const center = source ? { x: source.x * radius, y: source.y * radius } : vertices[0]!;
  const glowRadius = vertices.reduce(
    (max, vertex) => Math.max(max, getDistance(center, vertex)),
    1,
  );
  const coordinates = vertices.map(({ x, y }) => `${x.toFixed(2)},${y.toFixed(2)}`);

  canvas.save();
  clipToCircle(canvas, radius);
  clipToSvgPath(canvas, `M${coordinates.join('L')}Z`);
  const glow = { center, radius: glowRadius, color: style.colors.mapHighlight, opacity: 1 };
  drawGlows(canvas, [glow], SECTOR_STOPS);
  canvas.restore();
}

export function drawBackdropLayer(canvas: SkCanvas, input: LayerInput) {
  'worklet';
  const { scene, style, radius } = input;
  drawHorizonRing(canvas, input);
  const shader = createSkyShader(style.skyProgram, scene, style.skyTints, radius);
  drawCircle(canvas, ORIGIN, radius, { shader });
  shader.dispose();
  drawSectorLight(canvas, input);
  drawCircle(canvas, ORIGIN, radius, {
    color: style.colors.mapLine,
    opacity: 0.7,
    strokeWidth: 0.8,
  });
}
