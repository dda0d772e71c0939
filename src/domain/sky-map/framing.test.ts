import {
  EquatorFromVector,
  RotateVector,
  Rotation_ECL_EQJ,
  Spherical,
  VectorFromSphere,
} from 'astronomy-engine';

import { decideShowOnMap } from '@/domain/catalog/show-on-map';
import { loadMansions } from '@/domain/mansions/load-mansions';

import {
  computeReferencePosition,
  defineReferenceStar,
  RIYADH,
} from '../../../tests/reference-sky';
import {
  EVENING_MS,
  HIPS,
  PHONE_VIEWPORT,
  toExpectedMapPoint,
} from '../../../tests/sky-map-fixtures';
import { createMapView, toScreenPoint } from './camera';
import { frameHighlight, WHOLE_SKY_FRAMING } from './framing';
import { computeHighlight } from './highlight';
import { containsPoint } from './plane';
import { computeSkyFrame } from './sky-frame';

const SMALL_VIEWPORT = { left: 0, top: 76, right: 320, bottom: 300 };

function frameObject(object, instantMs, viewport) {
  return frameHighlight(computeHighlight(object, computeSkyFrame(instantMs, RIYADH)), viewport);
}

function listSectorCorners({ eclipticStartDeg }) {
  return [eclipticStartDeg, eclipticStartDeg + 360 / 28].flatMap((longitudeDeg) =>
    [-8, 8].map((latitudeDeg) => {
      const ecliptic = VectorFromSphere(new Spherical(latitudeDeg, longitudeDeg, 1), 0);
      const { ra, dec } = EquatorFromVector(RotateVector(Rotation_ECL_EQJ(), ecliptic));
      return { rightAscensionDeg: 15 * ra, declinationDeg: dec };
    }),
  );
}

function isMansionInView(mansion, nowMs, viewport) {
  const object = { kind: 'mansion', index: mansion.index };
  const instantMs = decideShowOnMap(object, nowMs, RIYADH).instantMs ?? nowMs;
  const { camera, rotationDeg } = frameObject(object, instantMs, viewport);
  const view = createMapView(camera, rotationDeg ?? 0, viewport);
  const locateTarget = (target) =>
    computeReferencePosition(defineReferenceStar(target), instantMs, RIYADH);
  const isUp = ({ altitudeDeg }) => altitudeDeg > 0;
  const stars = [mansion.centroid, ...mansion.stars].map(locateTarget);
  const corners = listSectorCorners(mansion).map(locateTarget).filter(isUp);

  return (
    camera.zoom > 1.5 &&
    stars.every(isUp) &&
    [...stars, ...corners].every((position) =>
      containsPoint(viewport, toScreenPoint(view, toExpectedMapPoint(position))),
    )
  );
}

describe('frameHighlight', () => {
  it.each([
    ['2027-01-18T19:30+03:00', PHONE_VIEWPORT],
    ['2027-07-18T19:30+03:00', PHONE_VIEWPORT],
    ['2027-01-05T23:00+03:00', SMALL_VIEWPORT],
    ['2027-07-05T23:00+03:00', SMALL_VIEWPORT],
  ])('shows the stars and sector of all 28 mansions from Riyadh at %s', (isoInstant, viewport) => {
    const indicesOutOfView = loadMansions()
      .filter((mansion) => !isMansionInView(mansion, Date.parse(isoInstant), viewport))
      .map(({ index }) => index);

    expect(indicesOutOfView).toEqual([]);
  });

  it('turns the map so that the zenith is straight above a star', () => {
    const { camera, rotationDeg } = frameObject(
      { kind: 'star', hip: HIPS.sirius },
      EVENING_MS,
      PHONE_VIEWPORT,
    );

    const { zenith } = createMapView(camera, rotationDeg, PHONE_VIEWPORT);

    expect(zenith.x).toBeCloseTo(195);
    expect(zenith.y).toBeLessThan(309);
  });

  it('leaves the rotation alone for an object overhead', () => {
    expect(
      frameObject({ kind: 'mansion', index: 3 }, EVENING_MS, PHONE_VIEWPORT).rotationDeg,
    ).toBeNull();
  });

  it('shows the whole sky for an object below the horizon', () => {
    expect(frameObject({ kind: 'star', hip: HIPS.antares }, EVENING_MS, PHONE_VIEWPORT)).toBe(
      WHOLE_SKY_FRAMING,
    );
  });
});
