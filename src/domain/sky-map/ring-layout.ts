/** Screen positions of the upright marks on the horizon ring. */
import { DEGREES_PER_RADIAN, normalizeSignedDegrees } from '@/domain/astronomy/angles';

import type { MapView } from './camera';
import { HORIZON_RING_WIDTH, toScreenPoint } from './camera';
import type { Point, Size } from './plane';
import { getDistance } from './plane';
import { getAzimuthPoint } from './projection';

const MIN_MARK_DISTANCE = 20;
const MAX_CAPTION_DISTANCE = 44;
const CAPTION_MARGIN = 4;

export function getRingPoint(view: MapView, azimuthDeg: number): Point {
  'worklet';
  return toScreenPoint(view, getAzimuthPoint(azimuthDeg, 1 + HORIZON_RING_WIDTH / 2 / view.radius));
}

/** Where the Qibla lies almost on a cardinal point, the letter moves along the ring beside it. */
export function getCardinalPoint(
  view: MapView,
  azimuthDeg: number,
  qiblaBearingDeg: number | null,
): Point {
  'worklet';
  if (qiblaBearingDeg === null) return getRingPoint(view, azimuthDeg);
  const offsetDeg = normalizeSignedDegrees(azimuthDeg - qiblaBearingDeg);
  const minOffsetDeg = (MIN_MARK_DISTANCE / view.radius) * DEGREES_PER_RADIAN;
  const side = offsetDeg < 0 ? -1 : 1;
  return getRingPoint(view, qiblaBearingDeg + side * Math.max(Math.abs(offsetDeg), minOffsetDeg));
}

/** Returns the centre of a caption outside the ring, or null when the screen's edge leaves no room. */
export function findCaptionPoint(view: MapView, markPoint: Point, size: Size): Point | null {
  'worklet';
  const { zenith, radius, viewport } = view;
  const halfWidth = size.width / 2;
  const outwardX = (markPoint.x - zenith.x) / radius;
  const x = Math.min(
    viewport.right - halfWidth - CAPTION_MARGIN,
    Math.max(
      viewport.left + halfWidth + CAPTION_MARGIN,
      markPoint.x + outwardX * (halfWidth + HORIZON_RING_WIDTH),
    ),
  );
  const nearestX = Math.max(0, Math.abs(x - zenith.x) - halfWidth);
  const clearRadius = radius + HORIZON_RING_WIDTH + CAPTION_MARGIN;
  const ringY = nearestX < clearRadius ? Math.sqrt(clearRadius ** 2 - nearestX ** 2) : -Infinity;
  const side = markPoint.y < zenith.y ? -1 : 1;
  const y = zenith.y + side * Math.max(Math.abs(markPoint.y - zenith.y), ringY + size.height / 2);

  const isInView = y >= viewport.top + size.height / 2 && y <= viewport.bottom - size.height / 2;
  return isInView && getDistance(markPoint, { x, y }) <= MAX_CAPTION_DISTANCE ? { x, y } : null;
}
