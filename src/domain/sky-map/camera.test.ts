import { PHONE_VIEWPORT } from '../../../tests/sky-map-fixtures';
import {
  applyCameraChange,
  createMapView,
  getFacingRotationDeg,
  MAX_ZOOM,
  toScreenPoint,
  WHOLE_SKY_CAMERA,
} from './camera';
import { getDistance } from './plane';
import { getAzimuthPoint } from './projection';

const VIEW = createMapView({ x: 0.1, y: -0.2, zoom: 4 }, 35, PHONE_VIEWPORT);
const STAR_POINT = { x: 0.2, y: -0.1 };
const focus = toScreenPoint(VIEW, STAR_POINT);

function locateStarAfter(change) {
  const camera = applyCameraChange(VIEW, { focus, ...change });
  const rotationDeg = VIEW.rotationDeg + (change.rotationDeg ?? 0);
  return toScreenPoint(createMapView(camera, rotationDeg, PHONE_VIEWPORT), STAR_POINT);
}

describe('applyCameraChange', () => {
  it.each([{ scale: 1.8 }, { scale: 0.7 }, { scale: 100 }, { rotationDeg: -50 }])(
    'keeps the star under the fingers through %j',
    (change) => {
      expect(getDistance(locateStarAfter(change), focus)).toBeCloseTo(0);
    },
  );

  it('moves the star with a pan', () => {
    expect(locateStarAfter({ translation: { x: 30, y: -20 } })).toEqual({
      x: expect.closeTo(focus.x + 30),
      y: expect.closeTo(focus.y - 20),
    });
  });

  it('stops at the largest zoom', () => {
    expect(applyCameraChange(VIEW, { focus, scale: 100 }).zoom).toBe(MAX_ZOOM);
  });

  it('centres the whole disc when zoomed out', () => {
    const { x, y, zoom } = applyCameraChange(VIEW, { focus, scale: 0.01 });

    expect([Math.hypot(x, y), zoom]).toEqual([0, 1]);
  });

  it('pans no further than the horizon', () => {
    const { x, y } = applyCameraChange(VIEW, { focus, translation: { x: 9000, y: 0 } });

    expect(Math.hypot(x, y)).toBeCloseTo(1);
  });
});

describe('getFacingRotationDeg', () => {
  it.each([0, 90, 244, 361])('puts azimuth %d° at the bottom', (azimuthDeg) => {
    const view = createMapView(WHOLE_SKY_CAMERA, getFacingRotationDeg(azimuthDeg), PHONE_VIEWPORT);

    expect(toScreenPoint(view, getAzimuthPoint(azimuthDeg, 1))).toEqual({
      x: expect.closeTo(195),
      y: expect.closeTo(309.5 + 172),
    });
  });
});
