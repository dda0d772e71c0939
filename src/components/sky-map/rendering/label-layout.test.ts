import fc from 'fast-check';

import { loadStarCatalog } from '@/domain/catalog/load-star-catalog';
import { decideShowOnMap } from '@/domain/catalog/show-on-map';
import { formatSkyObjectId } from '@/domain/catalog/sky-object';
import { loadMansions } from '@/domain/mansions/load-mansions';
import { createMapView } from '@/domain/sky-map/camera';
import { frameHighlight } from '@/domain/sky-map/framing';
import { listMapLabels } from '@/domain/sky-map/map-labels';
import { computeSkyScene } from '@/domain/sky-map/sky-scene';

import { anyInstantMs, RIYADH } from '../../../../tests/reference-sky';
import {
  ALL_LAYERS,
  doBoxesOverlap,
  EVENING_MS,
  HIPS,
  PHONE_VIEWPORT,
} from '../../../../tests/sky-map-fixtures';
import { layoutLabels } from './label-layout';

const ALGOL_ID = 'star-14576';

const createView = (zoom, rotationDeg = 0) =>
  createMapView({ x: 0, y: 0, zoom }, rotationDeg, PHONE_VIEWPORT);

function listShownLabels(view, content = ALL_LAYERS, instantMs = EVENING_MS) {
  const labels = listMapLabels(content);
  return layoutLabels({
    scene: computeSkyScene(instantMs, RIYADH, content),
    view,
    labels,
    starMagnitudes: loadStarCatalog().magnitudes,
    obstacles: [],
    previousLabels: [],
    measureLabel: (labelIndex) =>
      labels[labelIndex].emphasis === 'selected'
        ? { width: 130, height: 56 }
        : { width: 30 + (labelIndex % 40), height: 14 },
  }).map(({ labelIndex, box }) => ({ id: formatSkyObjectId(labels[labelIndex].object), box }));
}

const listShownIds = (...parameters) => listShownLabels(...parameters).map(({ id }) => id);

describe('layoutLabels', () => {
  it('overlaps no two labels at any time, zoom and rotation', () => {
    fc.assert(
      fc.property(
        anyInstantMs,
        fc.integer({ min: 10, max: 80 }),
        fc.nat(359),
        (instantMs, zoomTenths, rotationDeg) => {
          const labels = listShownLabels(
            createView(zoomTenths / 10, rotationDeg),
            ALL_LAYERS,
            instantMs,
          );

          const overlappingLabels = labels.filter((label) =>
            labels.some((other) => other !== label && doBoxesOverlap(label.box, other.box)),
          );

          expect(overlappingLabels).toEqual([]);
        },
      ),
    );
  });

  it('names the bodies, Polaris and Pegasus on the whole disc with the default layers', () => {
    const content = { ...ALL_LAYERS, layers: { ...ALL_LAYERS.layers, mansions: false } };

    expect(listShownIds(createView(1), content)).toEqual(
      expect.arrayContaining([
        'planet-moon',
        'planet-jupiter',
        'planet-saturn',
        `star-${HIPS.polaris}`,
        'constellation-Peg',
      ]),
    );
  });

  it('does not name the Sun below the horizon', () => {
    expect(listShownIds(createView(1))).not.toContain('planet-sun');
  });

  it('names a second-magnitude star only when zoomed', () => {
    expect([1, 4].map((zoom) => listShownIds(createView(zoom)).includes(ALGOL_ID))).toEqual([
      false,
      true,
    ]);
  });

  it('names only the bodies when the names and mansions are off', () => {
    const content = {
      ...ALL_LAYERS,
      layers: { ...ALL_LAYERS.layers, names: false, mansions: false },
    };

    expect(listShownIds(createView(1), content)).toEqual([
      'planet-moon',
      'planet-jupiter',
      'planet-saturn',
    ]);
  });

  it('finds room for the name of each mansion that is shown on the map', () => {
    const unnamedMansions = loadMansions().filter(({ index }) => {
      const content = { ...ALL_LAYERS, selectedObject: { kind: 'mansion', index } };
      const instantMs =
        decideShowOnMap(content.selectedObject, EVENING_MS, RIYADH).instantMs ?? EVENING_MS;
      const { highlight } = computeSkyScene(instantMs, RIYADH, content);
      const { camera, rotationDeg } = frameHighlight(highlight, PHONE_VIEWPORT);
      const view = createMapView(camera, rotationDeg ?? 0, PHONE_VIEWPORT);
      return !listShownIds(view, content, instantMs).includes(`mansion-${index}`);
    });

    expect(unnamedMansions.map(({ index }) => index)).toEqual([]);
  });
});
