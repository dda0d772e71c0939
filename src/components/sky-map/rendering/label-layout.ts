import { toScreenPoint } from '@/domain/sky-map/camera';
import { getReticleRadius } from '@/domain/sky-map/highlight';
import type {
  LabelCandidate,
  PlacedLabel,
  PlacementConstraints,
} from '@/domain/sky-map/label-placement';
import { FIGURE_DIRECTIONS, placeLabels, SIDE_DIRECTIONS } from '@/domain/sky-map/label-placement';
import type { MapLabel } from '@/domain/sky-map/map-labels';
import type { Box, Point, Size } from '@/domain/sky-map/plane';
import { containsPoint, createBox, getDistance } from '@/domain/sky-map/plane';
import { getPoint, isAboveHorizon } from '@/domain/sky-map/projection';
import type { SkyScene } from '@/domain/sky-map/sky-scene';
import { getBrightStarMagnitude, isBodyDrawn } from '@/domain/sky-map/visibility';
import { getStarRadius } from '@/theme/star-style';

import { getBodyRadius } from './body-radius';

export interface LabelLayoutInput extends Omit<PlacementConstraints, 'marks'> {
  scene: SkyScene;
  labels: readonly MapLabel[];
  starMagnitudes: Float32Array;
  measureLabel: (labelIndex: number) => Size;
}

const MARK_GAP = 4.5;
const MARK_PADDING = 2;

/** A larger reticle has room for its stars' names inside it. */
const MAX_TIGHT_RETICLE_RADIUS = 36;

/** Southwards from the ecliptic, in half widths of the band. */
const SECTOR_OFFSETS = [1, -1];
const SELECTED_SECTOR_OFFSETS = [1, 1.2, -1, -1.2, 0];

/** Returns the map point of the label's object, or null when that is not drawn. */
function findAnchorPoint(label: MapLabel, scene: SkyScene, detailZoom: number): Point | null {
  'worklet';
  switch (label.anchor) {
    case 'star':
      return getPoint(scene.starPoints, label.pointIndex);
    case 'planet': {
      const body = scene.bodies[label.pointIndex]!;
      return isBodyDrawn(body, detailZoom) ? body.point : null;
    }
    case 'constellation':
      return getPoint(scene.constellationCenters, label.pointIndex);
    case 'mansion':
      return scene.mansionBand && getPoint(scene.mansionBand.sectorCenters, label.pointIndex);
    case 'reticle':
      return scene.highlight?.reticle?.center ?? null;
  }
}

/** A mansion's name stands south or north of its sector, never by a neighbouring one. */
function getSectorSpacing(label: MapLabel, anchorPoint: Point, { scene, view }: LabelLayoutInput) {
  'worklet';
  const edgePoint = toScreenPoint(view, getPoint(scene.mansionBand!.sectorEdges, label.pointIndex));
  const halfWidth = getDistance(anchorPoint, edgePoint);
  const x = (edgePoint.x - anchorPoint.x) / halfWidth;
  const y = (edgePoint.y - anchorPoint.y) / halfWidth;
  const offsets = label.emphasis === 'selected' ? SELECTED_SECTOR_OFFSETS : SECTOR_OFFSETS;
  const directions = offsets.map((offset) => ({ x: offset * x, y: offset * y }));
  return { gap: halfWidth + 2, directions };
}

function getMarkRadius(label: MapLabel, { scene, view, starMagnitudes }: LabelLayoutInput): number {
  'worklet';
  const { anchor, pointIndex } = label;
  if (anchor === 'star') return getStarRadius(starMagnitudes[pointIndex]!, view.detailZoom);
  if (anchor === 'planet') return getBodyRadius(scene.bodies[pointIndex]!.id, view.detailZoom);
  return anchor === 'reticle' ? getReticleRadius(scene.highlight!.reticle!, view.radius) : 0;
}

function findTightReticleBox({ scene, view }: LabelLayoutInput): Box | null {
  'worklet';
  const reticle = scene.highlight?.reticle;
  if (!reticle) return null;
  const radius = getReticleRadius(reticle, view.radius);
  if (radius > MAX_TIGHT_RETICLE_RADIUS) return null;
  return createBox(toScreenPoint(view, reticle.center), 2 * radius, 2 * radius);
}

function listCandidates(input: LabelLayoutInput, reticleBox: Box | null): LabelCandidate[] {
  'worklet';
  const { scene, view, labels, measureLabel } = input;
  const { detailZoom, viewport } = view;
  const candidates: LabelCandidate[] = [];

  for (let labelIndex = 0; labelIndex < labels.length; labelIndex++) {
    const label = labels[labelIndex]!;
    if (detailZoom < label.minZoom || detailZoom >= label.maxZoom) continue;
    const mapPoint = findAnchorPoint(label, scene, detailZoom);
    if (!mapPoint || !isAboveHorizon(mapPoint)) continue;
    const anchorPoint = toScreenPoint(view, mapPoint);
    if (!containsPoint(viewport, anchorPoint)) continue;

    const isFigure = label.anchor === 'constellation';
    const markRadius =
      reticleBox && containsPoint(reticleBox, anchorPoint)
        ? Math.max(reticleBox.right - anchorPoint.x, anchorPoint.x - reticleBox.left)
        : getMarkRadius(label, input);
    const { gap, directions } =
      label.anchor === 'mansion'
        ? getSectorSpacing(label, anchorPoint, input)
        : {
            gap: markRadius + MARK_GAP,
            directions: isFigure ? FIGURE_DIRECTIONS : SIDE_DIRECTIONS,
          };
    const isOptional = (isFigure || label.anchor === 'star') && label.emphasis !== 'selected';
    const canShift = label.emphasis === 'selected';
    const size = measureLabel(labelIndex);
    candidates.push({ labelIndex, size, anchorPoint, gap, directions, isOptional, canShift });
  }
  return candidates;
}

function listStarMarks({ scene, view, starMagnitudes }: LabelLayoutInput): Box[] {
  'worklet';
  const maxMagnitude = getBrightStarMagnitude(view.detailZoom);
  const marks: Box[] = [];
  for (let index = 0; starMagnitudes[index]! <= maxMagnitude; index++) {
    const mapPoint = getPoint(scene.starPoints, index);
    if (!isAboveHorizon(mapPoint)) continue;
    const center = toScreenPoint(view, mapPoint);
    if (!containsPoint(view.viewport, center)) continue;
    const size = 2 * (getStarRadius(starMagnitudes[index]!, view.detailZoom) + MARK_PADDING);
    marks.push(createBox(center, size, size));
  }
  return marks;
}

function listBodyBoxes({ scene, view }: LabelLayoutInput): Box[] {
  'worklet';
  return scene.bodies
    .filter((body) => isBodyDrawn(body, view.detailZoom))
    .map((body) => {
      const size = 2 * getBodyRadius(body.id, view.detailZoom);
      return createBox(toScreenPoint(view, body.point), size, size);
    });
}

/** Decides which labels show in `view`, and where on the screen. */
export function layoutLabels(input: LabelLayoutInput): PlacedLabel[] {
  'worklet';
  const reticleBox = findTightReticleBox(input);
  return placeLabels(listCandidates(input, reticleBox), {
    view: input.view,
    obstacles: input.obstacles.concat(listBodyBoxes(input), reticleBox ?? []),
    marks: listStarMarks(input),
    previousLabels: input.previousLabels,
  });
}
