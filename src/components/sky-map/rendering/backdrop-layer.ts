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

/** Lists a unit vector every `stepDeg`, except at multiples of `skippedStepDeg`. */
function listDirections(stepDeg: number, skippedStepDeg: number): Point[] {
  return Array.from({ length: 360 / stepDeg }, (_, index) => index * stepDeg)
    .filter((azimuthDeg) => azimuthDeg % skippedStepDeg !== 0)
    .map((azimuthDeg) => getAzimuthPoint(azimuthDeg, 1));
}

const TICK_GROUPS = [
  { directions: listDirections(2, 10), length: 3.5, token: 'borderStrong', strokeWidth: 0.6 },
  { directions: listDirections(10, 30), length: 6, token: 'borderStrong', strokeWidth: 0.9 },
  { directions: listDirections(30, 90), length: 11, token: 'textTertiary', strokeWidth: 0.9 },
] as const;

function listTickEndPoints(directions: Point[], innerRadius: number, outerRadius: number) {
  'worklet';
  const endPoints: Point[] = [];
  for (let index = 0; index < directions.length; index++) {
    const { x, y } = directions[index]!;
    endPoints.push(
      { x: x * innerRadius, y: y * innerRadius },
      { x: x * outerRadius, y: y * outerRadius },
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
  TICK_GROUPS.forEach(({ directions, length, token, strokeWidth }) => {
    const endPoints = listTickEndPoints(directions, radius, radius + length);
    drawSegments(canvas, endPoints, { color: colors[token], strokeWidth });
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
