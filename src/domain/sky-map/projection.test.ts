import { toHorizonVector } from '@/domain/astronomy/coordinates';

import { listSegmentPoints, packVectors, projectFigure } from './projection';

const IDENTITY = [1, 0, 0, 0, 1, 0, 0, 0, 1];

function listEasternSegment(...altitudesDeg) {
  const vectors = altitudesDeg.map((altitudeDeg) =>
    toHorizonVector({ altitudeDeg, azimuthDeg: 90 }),
  );
  return listSegmentPoints(projectFigure(packVectors(vectors), IDENTITY), 100);
}

describe('listSegmentPoints', () => {
  it('runs from the zenith at the centre to the east on the left', () => {
    expect(listEasternSegment(90, 0).map(({ x }) => x)).toEqual([
      expect.closeTo(0),
      expect.closeTo(-100),
    ]);
  });

  it('keeps a segment that crosses the horizon', () => {
    expect(listEasternSegment(5, -25)).toHaveLength(2);
  });

  it.each([
    [-5, -20],
    [-30, -90],
  ])('drops a segment from altitude %d° to %d°', (startAltitudeDeg, endAltitudeDeg) => {
    expect(listEasternSegment(startAltitudeDeg, endAltitudeDeg)).toEqual([]);
  });
});
