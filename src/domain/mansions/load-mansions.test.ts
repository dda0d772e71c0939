import { getStarByHip } from '@/domain/catalog/stars';

import { findMarkedMansionIndex, getMansion, loadMansions } from './load-mansions';
import { getMansionIndex } from './sectors';

const listIndices = (predicate) =>
  loadMansions()
    .filter(predicate)
    .map(({ index }) => index);

describe('loadMansions', () => {
  it('lists the 28 in order', () => {
    expect(listIndices(() => true)).toEqual(Array.from({ length: 28 }, (_, offset) => offset + 1));
  });

  it('has each centroid in its own sector, except that of Batn al-Hut', () => {
    expect(
      listIndices(({ centroid, index }) => getMansionIndex(centroid.longitudeDeg) !== index),
    ).toEqual([28]);
  });

  it('has seven centroids more than 10° from the ecliptic', () => {
    expect(listIndices(({ centroid }) => Math.abs(centroid.latitudeDeg) > 10)).toEqual([
      5, 11, 12, 19, 26, 27, 28,
    ]);
  });

  it('has marker stars for all but al-Baldah', () => {
    expect(listIndices(({ stars }) => stars.length === 0)).toEqual([21]);
  });

  it('has a saying for all but 11 and 19', () => {
    expect(listIndices(({ sayingArabic }) => sayingArabic === null)).toEqual([11, 19]);
  });

  it('has a one-word rim name for each', () => {
    expect(listIndices(({ rimName }) => !/^\S+$/.test(rimName))).toEqual([]);
  });

  it('includes both ends of every line among the stars of its mansion', () => {
    for (const { stars, contextStars, lines, contextLines } of loadMansions()) {
      const hips = [...stars, ...contextStars].map(({ hip }) => hip);
      expect(hips).toEqual(expect.arrayContaining([...lines, ...contextLines].flat()));
    }
  });
});

describe('getMansion', () => {
  it('describes al-Thurayya', () => {
    expect(getMansion(3)).toMatchObject({
      nameArabic: 'الثريا',
      translit: 'al-Thurayyā',
      otherNames: [{ nameArabic: 'النجم', translit: 'al-Najm' }],
      clusterId: 'M45',
      group: 'shami',
      oppositeIndex: 17,
      almanacRising: { month: 6, day: 7 },
    });
  });

  it('lists the marker stars brightest first', () => {
    expect(getMansion(3).stars.map(({ hip }) => getStarByHip(hip).properName)).toEqual([
      'Alcyone',
      'Atlas',
      'Electra',
      'Maia',
      'Merope',
      'Taygeta',
    ]);
  });

  it.each([0, 29, 1.5, NaN])('rejects index %d', (index) => {
    expect(() => getMansion(index)).toThrow(
      `index must be an integer within 1..28, received ${index}`,
    );
  });
});

describe('findMarkedMansionIndex', () => {
  it.each([
    ['Aldebaran', 21421, 4],
    ['Electra', 17499, 3],
    ['Procyon, a context star,', 37279, null],
  ])('maps %s (HIP %d) to %p', (_name, hip, expectedIndex) => {
    expect(findMarkedMansionIndex(hip)).toBe(expectedIndex);
  });
});
