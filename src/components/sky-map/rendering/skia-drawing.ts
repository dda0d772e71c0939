/** Drawing primitives. Each disposes of the Skia objects that it creates. */
import type { SkCanvas, SkPaint, SkPicture, SkShader } from '@shopify/react-native-skia';
import {
  ClipOp,
  PaintStyle,
  PointMode,
  Skia,
  StrokeCap,
  TileMode,
} from '@shopify/react-native-skia';

import type { Point } from '@/domain/sky-map/plane';
import { GLOW_STOPS } from '@/theme/star-style';

/** Fills, unless it has a `strokeWidth`. */
export interface PaintOptions {
  color?: string;
  shader?: SkShader;
  opacity?: number;
  strokeWidth?: number;
}

interface GlowOptions {
  color: string;
  opacity: number;
  /** Defaults to `GLOW_STOPS`. */
  stops?: readonly { offset: number; opacity: number }[];
}

export const ORIGIN: Point = { x: 0, y: 0 };

/** Skia's default bounds would cull negative coordinates. */
const PICTURE_BOUNDS = { x: -20_000, y: -20_000, width: 40_000, height: 40_000 };

export function recordPicture(draw: (canvas: SkCanvas) => void): SkPicture {
  'worklet';
  const recorder = Skia.PictureRecorder();
  draw(recorder.beginRecording(PICTURE_BOUNDS));
  const picture = recorder.finishRecordingAsPicture();
  recorder.dispose();
  return picture;
}

export function drawWithPaint(options: PaintOptions, draw: (paint: SkPaint) => void): void {
  'worklet';
  const { color, shader, opacity, strokeWidth } = options;
  const paint = Skia.Paint();
  if (color) paint.setColor(Skia.Color(color));
  if (shader) paint.setShader(shader);
  if (opacity !== undefined) paint.setAlphaf(opacity);
  if (strokeWidth !== undefined) {
    paint.setStyle(PaintStyle.Stroke);
    paint.setStrokeWidth(strokeWidth);
  }
  draw(paint);
  paint.dispose();
}

export function drawCircle(canvas: SkCanvas, center: Point, radius: number, options: PaintOptions) {
  'worklet';
  drawWithPaint(options, (paint) => canvas.drawCircle(center.x, center.y, radius, paint));
}

export function drawDots(
  canvas: SkCanvas,
  centers: Point[],
  radius: number,
  options: PaintOptions,
) {
  'worklet';
  // On a phone, drawPoints throws for an empty array.
  if (centers.length === 0) return;
  drawWithPaint(options, (paint) => {
    paint.setStrokeWidth(2 * radius);
    paint.setStrokeCap(StrokeCap.Round);
    canvas.drawPoints(PointMode.Points, centers, paint);
  });
}

export function drawSegments(canvas: SkCanvas, endPoints: Point[], options: PaintOptions) {
  'worklet';
  if (endPoints.length === 0) return;
  drawWithPaint(options, (paint) => canvas.drawPoints(PointMode.Lines, endPoints, paint));
}

export function drawSvgPath(canvas: SkCanvas, pathData: string, options: PaintOptions) {
  'worklet';
  const path = Skia.Path.MakeFromSVGString(pathData)!;
  drawWithPaint(options, (paint) => canvas.drawPath(path, paint));
  path.dispose();
}

export function drawGlow(canvas: SkCanvas, center: Point, radius: number, options: GlowOptions) {
  'worklet';
  const stops = options.stops ?? GLOW_STOPS;
  const channels = Skia.Color(options.color);
  const shader = Skia.Shader.MakeRadialGradient(
    center,
    radius,
    stops.map((stop) =>
      Float32Array.of(channels[0]!, channels[1]!, channels[2]!, stop.opacity * options.opacity),
    ),
    stops.map((stop) => stop.offset),
    TileMode.Clamp,
  );
  drawCircle(canvas, center, radius, { shader });
  shader.dispose();
}

export function drawPictureAt(canvas: SkCanvas, picture: SkPicture, origin: Point) {
  'worklet';
  canvas.save();
  canvas.translate(origin.x, origin.y);
  canvas.drawPicture(picture);
  canvas.restore();
}

/** Clips to a circle about the origin. */
export function clipToCircle(canvas: SkCanvas, radius: number) {
  'worklet';
  const rect = { x: -radius, y: -radius, width: 2 * radius, height: 2 * radius };
  canvas.clipRRect({ rect, rx: radius, ry: radius }, ClipOp.Intersect, true);
}

export function clipToSvgPath(canvas: SkCanvas, pathData: string) {
  'worklet';
  const path = Skia.Path.MakeFromSVGString(pathData)!;
  canvas.clipPath(path, ClipOp.Intersect, true);
  path.dispose();
}
