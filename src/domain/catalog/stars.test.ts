import { loadStarCatalog } from './load-star-catalog';
import { STAR_CLUSTERS } from './star-clusters';
import {
  countStarsToMagnitude,
  findStarIndicesWithin,
  formatStarDesignation,
  getStar,
  getStarByHip,
  getStarColorClass,
  getStarDistanceLightYears,
  getStarIndex,
  listConstellationStars,
} from './stars';

describe('loadStarCatalog', () => {
  const { starCount, hips, magnitudes, unitVectors } = loadStarCatalog();

  it('holds 5,044 distinct stars', () => {
    expect([starCount, new Set(hips).size]).toEqual([5044, 5044]);
  });

  it('is sorted by brightness, from Sirius, Canopus and Arcturus', () => {
    expect(hips.slice(0, 3)).toEqual([32349, 30438, 69673]);
    expect(magnitudes).toEqual(magnitudes.slice().sort());
  });

  it('has the J2000 unit vector of Sirius', () => {
    expect([...unitVectors.slice(0, 3)]).toEqual(
      [-0.1875, 0.9392, -0.2876].map((value) => expect.closeTo(value, 3)),
    );
  });
});

describe('getStarByHip', () => {
  it('describes Aldebaran', () => {
    expect(getStarByHip(21421)).toMatchObject({
      properName: 'Aldebaran',
      rightAscensionDeg: expect.closeTo(68.98, 2),
      declinationDeg: expect.closeTo(16.509, 2),
      magnitude: 0.87,
      properMotionRaMasPerYear: expect.closeTo(63, -1),
      properMotionDecMasPerYear: expect.closeTo(-189, -1),
    });
  });

  it('gives right ascensions beyond 12 hours as positive angles', () => {
    expect(getStarByHip(91262).rightAscensionDeg).toBeCloseTo(279.235, 2);
  });

  it('rejects a star outside the catalogue', () => {
    expect(() => getStarByHip(1)).toThrow('hip must be in the catalogue, received 1');
  });
});

describe('countStarsToMagnitude', () => {
  it.each([
    [-2, 0],
    [-1.44, 1],
    [0, 4],
    [6, 5044],
  ])('counts to magnitude %d: %d', (magnitude, expectedCount) => {
    expect(countStarsToMagnitude(magnitude)).toBe(expectedCount);
  });
});

describe('findStarIndicesWithin', () => {
  it('finds the Pleiades, brightest first', () => {
    const names = findStarIndicesWithin(STAR_CLUSTERS.M45, 1).map(
      (index) => getStar(index).properName,
    );
    expect(names.slice(0, 3)).toEqual(['Alcyone', 'Atlas', 'Electra']);
  });

  it('reaches Polaris at its 0.74° from the pole', () => {
    const pole = { rightAscensionDeg: 0, declinationDeg: 90 };
    expect(findStarIndicesWithin(pole, 0.7)).toEqual([]);
    expect(findStarIndicesWithin(pole, 0.8)).toEqual([getStarIndex(11767)]);
  });
});

describe('getStarDistanceLightYears', () => {
  it('puts Sirius 8.6 light years away', () => {
    expect(getStarDistanceLightYears(getStarByHip(32349))).toBeCloseTo(8.6, 1);
  });

  it.each([null, -1, 0, 4.9])('gives no distance for a parallax of %p mas', (parallaxMas) => {
    expect(getStarDistanceLightYears({ parallaxMas })).toBeNull();
  });
});

describe('getStarColorClass', () => {
  it.each([
    ['Spica', 'blueWhite', 65474],
    ['Vega', 'white', 91262],
    ['Procyon', 'yellowWhite', 37279],
    ['Capella', 'yellow', 24608],
    ['Arcturus', 'orange', 69673],
    ['Aldebaran', 'orangeRed', 21421],
    ['Betelgeuse', 'orangeRed', 27989],
  ])('classes %s as %s', (_name, expectedClass, hip) => {
    expect(getStarColorClass(getStarByHip(hip).colorIndex)).toBe(expectedClass);
  });
});

describe('formatStarDesignation', () => {
  it.each([
    [17702, 'η Tauri'],
    [17531, '19 Tauri'],
    [50583, 'γ¹ Leonis'],
    [62434, 'β Crucis'],
    [107, 'HIP 107'],
  ])('names HIP %d "%s"', (hip, expectedText) => {
    expect(formatStarDesignation(getStarByHip(hip))).toBe(expectedText);
  });

  it('does not turn 10 Ursae Majoris, which lies in Lynx, into 10 Lyncis', () => {
    expect(formatStarDesignation(getStarByHip(44248))).toBe('HIP 44248');
  });

  it('gives every star a well-formed designation', () => {
    const designations = loadStarCatalog().hips.map((hip) =>
      formatStarDesignation(getStarByHip(hip)),
    );
    expect(
      designations.filter((text) => !/^(HIP \d+|(\d+|\p{L}\p{No}?) [A-Z][\p{L} ]+)$/u.test(text)),
    ).toEqual([]);
  });
});

describe('listConstellationStars', () => {
  const listNames = (id) => listConstellationStars(id).map((star) => star.properName);

  it('starts with the brightest', () => {
    expect(listNames('Ori').slice(0, 3)).toEqual(['Rigel', 'Betelgeuse', 'Bellatrix']);
  });

  it('leaves out a star that the figure borrows from a neighbour', () => {
    expect(listNames('Peg')).not.toContain('Alpheratz');
  });
});
