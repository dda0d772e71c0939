import { RotateVector, Rotation_EQJ_GAL, Vector } from 'astronomy-engine';

import { toUnitVector } from '@/domain/astronomy/vector';

import { loadMilkyWay, NORTH_GALACTIC_POLE } from './load-milky-way';

const toGalactic = (x, y, z) => RotateVector(Rotation_EQJ_GAL(), new Vector(x, y, z, null));

/** Stereographic, with the south galactic pole at infinity. */
function projectVector(x, y, z) {
  const galactic = toGalactic(x, y, z);
  return { x: galactic.x / (1 + galactic.z), y: galactic.y / (1 + galactic.z) };
}

function countRayCrossings(ring, point) {
  const vertices = Array.from({ length: ring.length / 3 }, (_, index) =>
    projectVector(...ring.slice(3 * index, 3 * index + 3)),
  );
  return vertices.filter((end, index) => {
    const start = vertices.at(index - 1);
    const crossingX = start.x + ((point.y - start.y) / (end.y - start.y)) * (end.x - start.x);
    return start.y > point.y !== end.y > point.y && crossingX > point.x;
  }).length;
}

function countEnclosingLevels({ x, y, z }) {
  const point = projectVector(x, y, z);
  return loadMilkyWay().filter(
    ({ rings }) => rings.reduce((sum, ring) => sum + countRayCrossings(ring, point), 0) % 2 === 1,
  ).length;
}

describe('loadMilkyWay', () => {
  it('has about 2,400 vertices', () => {
    const rings = loadMilkyWay().flatMap((level) => level.rings);
    expect(rings.reduce((sum, ring) => sum + ring.length / 3, 0)).toBeCloseTo(2400, -2);
  });

  it('has the Large Sagittarius Star Cloud inside all five levels', () => {
    expect(countEnclosingLevels(toUnitVector(270.8, -29))).toBe(5);
  });

  it.each([
    ['Sadr', 305.56, 40.26],
    ['Caph', 2.29, 59.15],
    ['the Carina Nebula', 161.3, -59.9],
  ])('has %s inside', (_name, rightAscensionDeg, declinationDeg) => {
    expect(countEnclosingLevels(toUnitVector(rightAscensionDeg, declinationDeg))).toBeGreaterThan(
      0,
    );
  });

  it.each([
    ['Arcturus', 213.92, 19.18],
    ['Fomalhaut', 344.41, -29.62],
  ])('has %s outside', (_name, rightAscensionDeg, declinationDeg) => {
    expect(countEnclosingLevels(toUnitVector(rightAscensionDeg, declinationDeg))).toBe(0);
  });
});

describe('NORTH_GALACTIC_POLE', () => {
  it('is the pole of the galactic frame', () => {
    const { x, y, z } = NORTH_GALACTIC_POLE;
    expect(toGalactic(x, y, z).z).toBeCloseTo(1, 7);
  });

  it('is outside every level', () => {
    expect(countEnclosingLevels(NORTH_GALACTIC_POLE)).toBe(0);
  });
});
