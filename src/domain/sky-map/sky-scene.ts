import { DEGREES_PER_RADIAN } from '@/domain/astronomy/angles';
import type { Observer } from '@/domain/astronomy/observer';
import type { Vector3 } from '@/domain/astronomy/vector';
import {
  addVectors,
  normalizeVector,
  scaleVector,
  transformVector,
} from '@/domain/astronomy/vector';
import type { SkyObject } from '@/domain/catalog/sky-object';

import type { ConstellationLines } from './constellation-figures';
import { projectConstellationCenters, projectConstellationLines } from './constellation-figures';
import type { Highlight } from './highlight';
import { computeHighlight } from './highlight';
import type { MansionBand } from './mansion-band';
import { projectMansionBand } from './mansion-band';
import { computeMilkyWayAxes } from './milky-way';
import type { PackedPoints } from './projection';
import { projectDirection } from './projection';
import type { MapBody, SkyFrame } from './sky-frame';
import { computeSkyFrame, getBody } from './sky-frame';

/** What the map shows besides the stars and bodies. */
export interface SceneContent {
  layers: Record<'constellationLines' | 'names' | 'mansions' | 'milkyWay', boolean>;
  selectedObject: SkyObject | null;
}

/** The geometry of the map at one instant, in map coordinates. A hidden layer is null. */
export interface SkyScene extends SkyFrame {
  constellationCenters: PackedPoints;
  constellationLines: ConstellationLines | null;
  mansionBand: MansionBand | null;
  milkyWayAxes: Vector3[] | null;
  highlight: Highlight | null;
  /** The directions from the Moon to the Sun and to celestial north, clockwise from the x axis. */
  moonAngles: { brightLimbDeg: number; northDeg: number };
}

const CELESTIAL_POLE: Vector3 = { x: 0, y: 0, z: 1 };
const TANGENT_STEP = 0.001;

/** Returns the direction on the map in which the great circle to `target` leaves `body`. */
function computeMapAngleDeg(body: MapBody, target: Vector3): number {
  const nearbyDirection = addVectors(body.direction, scaleVector(target, TANGENT_STEP));
  const { x, y } = projectDirection(normalizeVector(nearbyDirection));
  return Math.atan2(y - body.point.y, x - body.point.x) * DEGREES_PER_RADIAN;
}

/** A selected mansion brings the band with it. */
export function hasMansionBand({ layers, selectedObject }: SceneContent): boolean {
  return layers.mansions || selectedObject?.kind === 'mansion';
}

export function computeSkyScene(
  instantMs: number,
  observer: Observer,
  content: SceneContent,
): SkyScene {
  const { layers, selectedObject } = content;
  const frame = computeSkyFrame(instantMs, observer);
  const { horizonMatrix } = frame;
  const moon = getBody(frame, 'moon');

  return {
    ...frame,
    constellationCenters: projectConstellationCenters(horizonMatrix),
    constellationLines: layers.constellationLines ? projectConstellationLines(horizonMatrix) : null,
    mansionBand: hasMansionBand(content) ? projectMansionBand(horizonMatrix) : null,
    milkyWayAxes: layers.milkyWay ? computeMilkyWayAxes(horizonMatrix) : null,
    highlight: selectedObject && computeHighlight(selectedObject, frame),
    moonAngles: {
      brightLimbDeg: computeMapAngleDeg(moon, getBody(frame, 'sun').direction),
      northDeg: computeMapAngleDeg(moon, transformVector(horizonMatrix, CELESTIAL_POLE)),
    },
  };
}
