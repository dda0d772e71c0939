import { PHONE_VIEWPORT } from '../../../tests/sky-map-fixtures';
import { createMapView, WHOLE_SKY_CAMERA } from './camera';
import { createBox, getDistance, getDistanceToBox } from './plane';
import { findCaptionPoint, getCardinalPoint, getRingPoint } from './ring-layout';

const VIEW = createMapView(WHOLE_SKY_CAMERA, 0, PHONE_VIEWPORT);
const CASABLANCA_QIBLA_DEG = 93.7;

describe('getCardinalPoint', () => {
  it('puts east on the left of the ring', () => {
    expect(getCardinalPoint(VIEW, 90, 244)).toEqual({
      x: expect.closeTo(14),
      y: expect.closeTo(309.5),
    });
  });

  it('moves a letter out from under the Qibla marker', () => {
    const letterPoint = getCardinalPoint(VIEW, 90, CASABLANCA_QIBLA_DEG);

    expect(getDistance(letterPoint, getRingPoint(VIEW, CASABLANCA_QIBLA_DEG))).toBeGreaterThan(19);
  });
});

describe('findCaptionPoint', () => {
  it.each([0, 45, 135, 180, 244, 320])(
    'stays on the screen and off the ring at %d°',
    (bearingDeg) => {
      const point = findCaptionPoint(VIEW, getRingPoint(VIEW, bearingDeg), {
        width: 30,
        height: 14,
      });
      const box = createBox(point, 30, 14);

      expect(getDistanceToBox(VIEW.zenith, box)).toBeGreaterThan(190);
      expect(Math.min(box.left, 390 - box.right)).toBeGreaterThan(0);
    },
  );

  it('finds no room where the ring meets the edge of the screen', () => {
    expect(findCaptionPoint(VIEW, getRingPoint(VIEW, 90), { width: 30, height: 14 })).toBeNull();
  });
});
