import type { Camera } from './camera';
import {
  clampCameraPosition,
  getFacingRotationDeg,
  getWholeSkyRadius,
  WHOLE_SKY_CAMERA,
} from './camera';
import type { Highlight } from './highlight';
import type { Box, Point } from './plane';
import { getBoxCenter, getDistance, getInnerRadius } from './plane';
import { isAboveHorizon, listPoints } from './projection';

export interface Framing {
  camera: Camera;
  /** Null leaves the rotation as it is. */
  rotationDeg: number | null;
}

export const WHOLE_SKY_FRAMING: Framing = { camera: WHOLE_SKY_CAMERA, rotationDeg: 0 };

/** Both leave enough neighbouring stars in view to find the object by. */
const MAX_SECTOR_ZOOM = 6;
const MAX_OBJECT_ZOOM = 4;

/** The rest of the viewport is left for names. */
const VIEWPORT_FILL = 0.72;

/** Above this, the azimuth changes quickly and no direction to face is better than another. */
export const OVERHEAD_ALTITUDE_DEG = 75;

function listVisiblePoints({ reticle, stars, lines, sector }: Highlight): Point[] {
  return [stars, lines, sector]
    .flatMap((points) => (points ? listPoints(points, 1) : []))
    .concat(reticle?.center ?? [])
    .filter(isAboveHorizon);
}

/**
 * Frames everything that is lit, upright for someone who faces it. The framed region is a circle,
 * so it stays in view when the compass turns the map. Below the horizon there is nothing to frame.
 */
export function frameHighlight(highlight: Highlight, viewport: Box): Framing {
  const { altitudeDeg, azimuthDeg } = highlight.position;
  const points = listVisiblePoints(highlight);
  if (altitudeDeg <= 0 || points.length === 0) return WHOLE_SKY_FRAMING;

  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  const center = getBoxCenter({
    left: Math.min(...xs),
    top: Math.min(...ys),
    right: Math.max(...xs),
    bottom: Math.max(...ys),
  });
  const radius = Math.max(...points.map((point) => getDistance(center, point)));
  const wholeSkyFill =
    (radius * getWholeSkyRadius(viewport)) / Math.max(1, getInnerRadius(viewport));
  const maxZoom = highlight.sector ? MAX_SECTOR_ZOOM : MAX_OBJECT_ZOOM;
  // The projection's scale doubles from the zenith to the horizon.
  const projectionScale = 1 + center.x ** 2 + center.y ** 2;
  const zoom = Math.max(1, Math.min(maxZoom / projectionScale, VIEWPORT_FILL / wholeSkyFill));

  return {
    camera: clampCameraPosition({ ...center, zoom }),
    rotationDeg: altitudeDeg < OVERHEAD_ALTITUDE_DEG ? getFacingRotationDeg(azimuthDeg) : null,
  };
}
