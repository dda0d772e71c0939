import { Body } from 'astronomy-engine';
import fc from 'fast-check';

import { computeReferencePosition, RIYADH } from '../../../tests/reference-sky';
import {
  computeReferenceStarPosition,
  EVENING_MS,
  HIPS,
  PHONE_VIEWPORT,
  toExpectedMapPoint,
} from '../../../tests/sky-map-fixtures';
import { createMapView, toScreenPoint } from './camera';
import { findTappedObject } from './hit-test';
import { createBox } from './plane';
import { computeSkyFrame } from './sky-frame';

/** 75 Tauri: magnitude 5, and 1.8° from Aldebaran. */
const FAINT_HIP = 20877;
const FRAME = computeSkyFrame(EVENING_MS, RIYADH);

const locateStar = (hip) => computeReferenceStarPosition(hip, EVENING_MS, RIYADH);

function tapPosition(position, { zoom = 1, rotationDeg = 0, offsetX = 0 } = {}) {
  const view = createMapView({ x: 0, y: 0, zoom }, rotationDeg, PHONE_VIEWPORT);
  const { x, y } = toScreenPoint(view, toExpectedMapPoint(position));
  return findTappedObject({ x: x + offsetX, y }, FRAME, view, []);
}

describe('findTappedObject', () => {
  it('finds a bright star 8 points from the tap, at any zoom and rotation', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 16 }), fc.nat(359), (zoom, rotationDeg) => {
        const object = tapPosition(locateStar(HIPS.sirius), { zoom, rotationDeg, offsetX: 8 });

        expect(object).toEqual({ kind: 'star', hip: HIPS.sirius });
      }),
    );
  });

  it('prefers a bright star to a faint one under the same finger', () => {
    expect(tapPosition(locateStar(FAINT_HIP), { zoom: 2 })).toEqual({
      kind: 'star',
      hip: HIPS.aldebaran,
    });
  });

  it('finds the faint star once the zoom separates the two', () => {
    expect(tapPosition(locateStar(FAINT_HIP), { zoom: 16 })).toEqual({
      kind: 'star',
      hip: FAINT_HIP,
    });
  });

  it('finds Uranus only at a zoom that draws it', () => {
    const position = computeReferencePosition(Body.Uranus, EVENING_MS, RIYADH);

    expect([1, 4].map((zoom) => tapPosition(position, { zoom }).body === 'uranus')).toEqual([
      false,
      true,
    ]);
  });

  it('finds nothing below the horizon', () => {
    expect(tapPosition(computeReferencePosition(Body.Sun, EVENING_MS, RIYADH))).toBeNull();
  });

  it('prefers a label to the faint star beneath it', () => {
    const object = { kind: 'constellation', constellationId: 'Tau' };
    const view = createMapView({ x: 0, y: 0, zoom: 16 }, 0, PHONE_VIEWPORT);
    const point = toScreenPoint(view, toExpectedMapPoint(locateStar(FAINT_HIP)));

    expect(findTappedObject(point, FRAME, view, [{ object, box: createBox(point, 40, 14) }])).toBe(
      object,
    );
  });
});
