import { PHONE_VIEWPORT } from '../../../tests/sky-map-fixtures';
import { createMapView, WHOLE_SKY_CAMERA } from './camera';
import { placeLabels, SIDE_DIRECTIONS } from './label-placement';
import { createBox } from './plane';

const view = createMapView(WHOLE_SKY_CAMERA, 0, PHONE_VIEWPORT);
const CANDIDATE = {
  labelIndex: 0,
  size: { width: 40, height: 10 },
  anchorPoint: { x: 200, y: 300 },
  gap: 6,
  directions: SIDE_DIRECTIONS,
  isOptional: false,
  canShift: false,
};
const RIGHT_BOX = { left: 206, top: 295, right: 246, bottom: 305 };
const LEFT_BOX = { left: 154, top: 295, right: 194, bottom: 305 };

function listBoxes(candidates, constraints = {}) {
  const defaults = { view, obstacles: [], marks: [], previousLabels: [] };
  return placeLabels(candidates, { ...defaults, ...constraints }).map(({ box }) => box);
}

describe('placeLabels', () => {
  it('gives the right side to the first label and the left to the second', () => {
    expect(listBoxes([CANDIDATE, { ...CANDIDATE, labelIndex: 1 }])).toEqual([RIGHT_BOX, LEFT_BOX]);
  });

  it('avoids the side where another bright star is', () => {
    expect(listBoxes([CANDIDATE], { marks: [createBox({ x: 230, y: 300 }, 6, 6)] })).toEqual([
      LEFT_BOX,
    ]);
  });

  it('prefers the top to a bottom position that ends beside another star', () => {
    const marks = [createBox({ x: 226, y: 308 }, 6, 10), createBox({ x: 160, y: 300 }, 6, 6)];

    expect(listBoxes([{ ...CANDIDATE, isOptional: true }], { marks })).toEqual([
      { left: 180, top: 284, right: 220, bottom: 294 },
    ]);
  });

  it('stays inside the horizon', () => {
    expect(listBoxes([{ ...CANDIDATE, anchorPoint: { x: 340, y: 300 } }])[0].right).toBe(334);
  });

  it('shifts a label that may do so in from the edge of the viewport', () => {
    const narrowView = { ...view, viewport: { ...PHONE_VIEWPORT, right: 240 } };

    const [box] = listBoxes([{ ...CANDIDATE, canShift: true }], { view: narrowView });

    expect(box).toEqual({ ...RIGHT_BOX, left: 196, right: 236 });
  });

  it('keeps the side of the previous frame', () => {
    const previousLabels = [{ labelIndex: 0, directionIndex: 1, box: LEFT_BOX }];

    expect(listBoxes([CANDIDATE], { previousLabels })).toEqual([LEFT_BOX]);
  });

  it('drops a label that an obstacle leaves no room for', () => {
    expect(listBoxes([CANDIDATE], { obstacles: [PHONE_VIEWPORT] })).toEqual([]);
  });

  it('drops only an optional label when every side touches a star', () => {
    const candidates = [{ ...CANDIDATE, labelIndex: 1, isOptional: true }, CANDIDATE];

    expect(listBoxes(candidates, { marks: [PHONE_VIEWPORT] })).toEqual([RIGHT_BOX]);
  });
});
