import arabicTexts from '@assets/locales/ar/constellations.json';

import { getConstellation, loadConstellations } from './load-constellations';
import { loadStarColumns } from './load-star-catalog';
import { findStarIndicesWithin, getStar, getStarByHip } from './stars';

describe('loadConstellations', () => {
  it('holds the 88 constellations that the stars belong to', () => {
    const ids = loadConstellations().map(({ id }) => id);
    expect(ids).toHaveLength(88);
    expect(new Set(loadStarColumns().constellationId)).toEqual(new Set(ids));
  });

  it('has the same Arabic names as the Arabic interface', () => {
    expect(
      loadConstellations().filter(({ id, nameArabic }) => arabicTexts[id].name !== nameArabic),
    ).toEqual([]);
  });

  it('lists the best known first', () => {
    const ranks = loadConstellations().map(({ rank }) => rank);
    expect(ranks).toEqual([...ranks].sort());
  });

  it('has a figure for each that lies within its radius', () => {
    for (const { center, radiusDeg, lineStarIndices } of loadConstellations()) {
      const enclosedIndices = findStarIndicesWithin(center, radiusDeg + 0.02);
      expect(lineStarIndices.length).toBeGreaterThanOrEqual(2);
      expect(lineStarIndices.filter((index) => !enclosedIndices.includes(index))).toEqual([]);
    }
  });
});

describe('getConstellation', () => {
  it.each([
    ['Ori', 'Rigel'],
    ['Gem', 'Pollux'],
    ['UMa', 'Alioth'],
    ['Ser', 'Unukalhai'],
  ])('gives %s the brightest star %s', (id, expectedName) => {
    expect(getStarByHip(getConstellation(id).brightestStarHip).properName).toBe(expectedName);
  });

  it("joins the stars of Orion's belt", () => {
    const names = getConstellation('Ori').lineStarIndices.map((index) => getStar(index).properName);
    const segments = Array.from({ length: names.length / 2 }, (_, index) =>
      names.slice(2 * index, 2 * index + 2).sort(),
    );
    expect(segments).toContainEqual(['Alnilam', 'Alnitak']);
    expect(segments).toContainEqual(['Alnilam', 'Mintaka']);
  });

  it('rejects an unknown abbreviation', () => {
    expect(() => getConstellation('Arg')).toThrow('id must be an IAU abbreviation, received "Arg"');
  });
});
