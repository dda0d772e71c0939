import { BODY_IDS } from '@/domain/astronomy/bodies';
import { loadConstellations } from '@/domain/catalog/load-constellations';
import { loadNamedStars } from '@/domain/catalog/load-named-stars';
import type { SkyObject, SkyObjectKind } from '@/domain/catalog/sky-object';
import { formatSkyObjectId } from '@/domain/catalog/sky-object';
import { getStarIndex } from '@/domain/catalog/stars';
import { getMansion, loadMansions } from '@/domain/mansions/load-mansions';

import type { SceneContent } from './sky-scene';
import { hasMansionBand } from './sky-scene';

/** A name that the map shows when there is room for it. */
export interface MapLabel {
  object: SkyObject;
  /** Which of the scene's points the label stands beside, together with `pointIndex`. */
  anchor: SkyObjectKind | 'reticle';
  pointIndex: number;
  emphasis: 'compact' | 'regular' | 'selected';
  /** The half-open range of `detailZoom` in which the label shows. */
  minZoom: number;
  maxZoom: number;
}

const POLARIS_HIP = 11767;
const CONSTELLATION_MIN_ZOOMS = { 1: 0.7, 2: 1.25, 3: 2.2 };

/** A selected mansion's brightest stars are named however faint. More would hide its asterism. */
const NAMED_MARKER_COUNT = 2;

/** From this zoom a sector is wide enough for its full name and its degree scale. */
export const DETAILED_BAND_ZOOM = 2.4;

/** Names reach magnitude 1.3 on the whole disc, 2.75 at zoom 5 and the faintest at zoom 12. */
function getStarMinZoom(magnitude: number): number {
  return magnitude <= 2.75 ? 5 ** ((magnitude - 1.3) / 1.45) : 5 + 2.15 * (magnitude - 2.75);
}

function createLabel(object: SkyObject, pointIndex: number, minZoom = 0): MapLabel {
  const anchor = object.kind;
  return { object, anchor, pointIndex, emphasis: 'regular', minZoom, maxZoom: Infinity };
}

function listMansionLabels(): MapLabel[] {
  return loadMansions().flatMap(({ index }): MapLabel[] => {
    const label = createLabel({ kind: 'mansion', index }, index - 1);
    return [
      { ...label, emphasis: 'compact', maxZoom: DETAILED_BAND_ZOOM },
      { ...label, minZoom: DETAILED_BAND_ZOOM },
    ];
  });
}

function listStarLabels(selectedObject: SkyObject | null): MapLabel[] {
  const markerStars =
    selectedObject?.kind === 'mansion' ? getMansion(selectedObject.index).stars : [];
  const markerHips = markerStars.slice(0, NAMED_MARKER_COUNT).map(({ hip }) => hip);
  return loadNamedStars()
    .map(({ hip, magnitude }) => {
      const isMarker = markerHips.includes(hip);
      const minZoom = Math.min(getStarMinZoom(magnitude), isMarker ? DETAILED_BAND_ZOOM : Infinity);
      const star: SkyObject = { kind: 'star', hip };
      return createLabel(star, getStarIndex(hip), hip === POLARIS_HIP ? 0 : minZoom);
    })
    .sort((first, second) => first.minZoom - second.minZoom);
}

function listConstellationLabels(): MapLabel[] {
  return loadConstellations().map(({ id, rank }, index) =>
    createLabel(
      { kind: 'constellation', constellationId: id },
      index,
      CONSTELLATION_MIN_ZOOMS[rank],
    ),
  );
}

function listSelectionLabels(object: SkyObject): MapLabel[] {
  const label: MapLabel = { ...createLabel(object, 0), emphasis: 'selected' };
  const reticleLabel: MapLabel = { ...label, anchor: 'reticle' };
  if (object.kind === 'constellation') {
    const pointIndex = loadConstellations().findIndex(({ id }) => id === object.constellationId);
    return [{ ...label, pointIndex }];
  }
  if (object.kind !== 'mansion') return [reticleLabel];
  const sectorLabel = { ...label, pointIndex: object.index - 1 };
  // The reticle names a cluster; other mansions' stars have their own labels.
  return getMansion(object.index).clusterId ? [sectorLabel, reticleLabel] : [sectorLabel];
}

/** Lists the labels by priority. The Sun, Moon and planets are named even without the names layer. */
export function listMapLabels(content: SceneContent): MapLabel[] {
  const { layers, selectedObject } = content;
  const labels = [
    BODY_IDS.map((body, index) => createLabel({ kind: 'planet', body }, index)),
    hasMansionBand(content) ? listMansionLabels() : [],
    layers.names ? listStarLabels(selectedObject) : [],
    layers.names ? listConstellationLabels() : [],
  ].flat();
  if (!selectedObject) return labels;

  const selectedId = formatSkyObjectId(selectedObject);
  const otherLabels = labels.filter(({ object }) => formatSkyObjectId(object) !== selectedId);
  return listSelectionLabels(selectedObject).concat(otherLabels);
}
