/** Drawing primitives. Each disposes of the Skia objects that it creates. */
import type { SkCanvas, SkPaint, SkPicture, SkShader } from '@shopify/react-native-skia';
import {
  BlendMode,
  ClipOp,
  PaintStyle,
  PointMode,
  Skia,
  StrokeCap,
  TileMode,
} from '@shopify/react-native-skia';

import type { Point } from '@/domain/sky-map/plane';

/** Fills, unless it has a `strokeWidth`. */
interface PaintOptions {
  color?: string;
  shader?: SkShader;
  opacity?: number;
  strokeWidth?: number;
}

export interface DotBatch {
  centers: Point[];
  radius: number;
  color: string;
  opacity: number;
}

export interface Glow {
  center: Point;
  radius: number;
  /** Makes the glow an ellipse. */
  radiusY?: number;
  color: string;
  opacity: number;
}

interface OpacityStop {
  offset: number;
  opacity: number;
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

/** Reuses one paint, because on a phone each new one binds its methods again. */
export function drawDots(canvas: SkCanvas, batches: readonly DotBatch[]) {
  'worklet';
  drawWithPaint({}, (paint) => {
    paint.setStrokeCap(StrokeCap.Round);
    batches.forEach(({ centers, radius, color, opacity }) => {
      // On a phone, drawPoints throws for an empty array.
      if (centers.length === 0) return;
      paint.setColor(Skia.Color(color));
      paint.setAlphaf(opacity);
      paint.setStrokeWidth(2 * radius);
      canvas.drawPoints(PointMode.Points, centers, paint);
    });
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

/** Tints one gradient for all `glows`, because Skia reports each shader to Hermes as a megabyte. */
export function drawGlows(canvas: SkCanvas, glows: readonly Glow[], stops: readonly OpacityStop[]) {
  'worklet';
  const shader = Skia.Shader.MakeRadialGradient(
    ORIGIN,
    1,
    stops.map(({ opacity }) => Float32Array.of(1, 1, 1, opacity)),
    stops.map(({ offset }) => offset),
    TileMode.Clamp,
  );
  drawWithPaint({ shader }, (paint) =>
    glows.forEach(({ center, radius, radiusY, color, opacity }) => {
      const colorFilter = Skia.ColorFilter.MakeBlend(Skia.Color(color), BlendMode.SrcIn);
      paint.setColorFilter(colorFilter);
      paint.setAlphaf(opacity);
      canvas.save();
      canvas.translate(center.x, center.y);
      canvas.scale(radius, radiusY ?? radius);
      canvas.drawCircle(0, 0, 1, paint);
      canvas.restore();
      colorFilter.dispose();
    }),
  );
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
