import { RADIANS_PER_DEGREE } from '@/domain/astronomy/angles';

import type { Box, Point } from './plane';
import { getBoxCenter, getInnerRadius } from './plane';

/** `x` and `y` are the map coordinates at the centre of the viewport. At `zoom` 1 the disc fits. */
export type Camera = { x: number; y: number; zoom: number };

/** Where the disc lies on the screen, in points. */
export interface MapView {
  /** The part of the screen that the header and the panels leave free. */
  viewport: Box;
  zenith: Point;
  radius: number;
  /** Clockwise; 0 has north at the top. */
  rotationDeg: number;
  /** The screen vector of one unit along the map's x axis. */
  xAxis: Point;
  /** `radius` over `REFERENCE_RADIUS`, in small steps. It decides what is drawn, and how large. */
  detailZoom: number;
}

/** One increment of a gesture, about the screen point `focus`. */
export interface CameraChange {
  focus: Point;
  translation?: Point;
  scale?: number;
  rotationDeg?: number;
}

export const WHOLE_SKY_CAMERA: Camera = { x: 0, y: 0, zoom: 1 };
export const MAX_ZOOM = 16;
export const HORIZON_RING_WIDTH = 18;

/** The radius of the whole disc on a screen 390 points wide. */
export const REFERENCE_RADIUS = 172;

const RING_MARGIN = 5;
const MIN_RADIUS = 40;
const DETAIL_STEPS_PER_DOUBLING = 16;

export function getWholeSkyRadius(viewport: Box): number {
  'worklet';
  return Math.max(MIN_RADIUS, getInnerRadius(viewport) - HORIZON_RING_WIDTH - RING_MARGIN);
}

export function createMapView(camera: Camera, rotationDeg: number, viewport: Box): MapView {
  'worklet';
  const radius = getWholeSkyRadius(viewport) * camera.zoom;
  const rotationRad = rotationDeg * RADIANS_PER_DEGREE;
  const xAxis = { x: radius * Math.cos(rotationRad), y: radius * Math.sin(rotationRad) };
  const center = getBoxCenter(viewport);
  const zenith = {
    x: center.x - camera.x * xAxis.x + camera.y * xAxis.y,
    y: center.y - camera.x * xAxis.y - camera.y * xAxis.x,
  };
  const detailStep = Math.round(Math.log2(radius / REFERENCE_RADIUS) * DETAIL_STEPS_PER_DOUBLING);
  const detailZoom = 2 ** (detailStep / DETAIL_STEPS_PER_DOUBLING);
  return { viewport, zenith, radius, rotationDeg, xAxis, detailZoom };
}

export function toScreenPoint({ zenith, xAxis }: MapView, mapPoint: Point): Point {
  'worklet';
  return {
    x: zenith.x + mapPoint.x * xAxis.x - mapPoint.y * xAxis.y,
    y: zenith.y + mapPoint.x * xAxis.y + mapPoint.y * xAxis.x,
  };
}

function toMapPoint({ zenith, xAxis, radius }: MapView, screenPoint: Point): Point {
  'worklet';
  const x = (screenPoint.x - zenith.x) / radius ** 2;
  const y = (screenPoint.y - zenith.y) / radius ** 2;
  return { x: x * xAxis.x + y * xAxis.y, y: y * xAxis.x - x * xAxis.y };
}

/** Keeps the sky at the centre of the viewport, and centres the disc as the zoom returns to 1. */
export function clampCameraPosition({ x, y, zoom }: Camera): Camera {
  'worklet';
  const maxDistance = Math.min(1, zoom - 1);
  const distance = Math.hypot(x, y);
  const factor = distance > maxDistance ? maxDistance / distance : 1;
  return { x: x * factor, y: y * factor, zoom };
}

/** Returns the camera that keeps the same sky under the fingers after `change`. */
export function applyCameraChange(view: MapView, change: CameraChange): Camera {
  'worklet';
  const { focus, translation = { x: 0, y: 0 }, scale = 1, rotationDeg = 0 } = change;
  const requestedZoom = (view.radius * scale) / getWholeSkyRadius(view.viewport);
  const zoom = Math.min(MAX_ZOOM, Math.max(1, requestedZoom));
  const centeredView = createMapView(
    { x: 0, y: 0, zoom },
    view.rotationDeg + rotationDeg,
    view.viewport,
  );
  const heldPoint = toMapPoint(view, focus);
  const offset = toMapPoint(centeredView, {
    x: focus.x + translation.x,
    y: focus.y + translation.y,
  });
  return clampCameraPosition({ x: heldPoint.x - offset.x, y: heldPoint.y - offset.y, zoom });
}

/** Returns the rotation that puts `azimuthDeg` at the bottom, as it is for someone facing it. */
export function getFacingRotationDeg(azimuthDeg: number): number {
  'worklet';
  return azimuthDeg - 180;
}
