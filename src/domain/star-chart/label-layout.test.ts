import { clampPosition, layOutLabels } from './label-layout';

const bounds = { left: 0, top: 0, right: 200, bottom: 100 };
const size = { width: 40, height: 10 };
const RIGHT_POSITION = { x: 110, y: 50, anchor: 'left' };
const LEFT_POSITION = { x: 90, y: 50, anchor: 'right' };
const request = { size, positions: [RIGHT_POSITION, LEFT_POSITION] };

function listPositions(requests, constraints = {}) {
  return layOutLabels(requests, { bounds, ...constraints }).map((label) => label.position);
}

function createSegment(startX, startY, endX, endY) {
  return { start: { x: startX, y: startY }, end: { x: endX, y: endY } };
}

describe('layOutLabels', () => {
  it('gives each label the first free position, and drops one that has none', () => {
    expect(listPositions([request, request, request])).toEqual([RIGHT_POSITION, LEFT_POSITION]);
  });

  it.each([
    ['the bounds', { bounds: { ...bounds, right: 140 } }],
    ['an obstacle', { obstacles: [{ left: 145, top: 0, right: 160, bottom: 48 }] }],
    ['a segment', { avoidedSegments: [createSegment(100, 0, 160, 100)] }],
    ['a segment of no length', { avoidedSegments: [createSegment(120, 50, 120, 50)] }],
  ])('moves a label away from %s', (_name, constraints) => {
    expect(listPositions([request], constraints)).toEqual([LEFT_POSITION]);
  });

  it('ignores a diagonal segment that only passes a corner', () => {
    expect(listPositions([request], { avoidedSegments: [createSegment(130, 0, 200, 70)] })).toEqual(
      [RIGHT_POSITION],
    );
  });

  it('crosses the fewest segments when every position crosses one', () => {
    const avoidedSegments = [createSegment(0, 50, 200, 50), createSegment(120, 0, 120, 100)];
    expect(listPositions([request], { avoidedSegments })).toEqual([LEFT_POSITION]);
  });
});

describe('clampPosition', () => {
  it.each([
    [5, { x: 0, anchor: 'left' }],
    [100, { x: 100, anchor: 'center' }],
    [195, { x: 200, anchor: 'right' }],
  ])('keeps a label centred on x = %d inside the bounds', (x, expected) => {
    expect(clampPosition({ x, y: 50 }, size, bounds)).toMatchObject(expected);
  });
});
