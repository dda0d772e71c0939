import { loadNamedStars } from '@/domain/catalog/load-named-stars';
import { formatSkyObjectId } from '@/domain/catalog/sky-object';

import { searchEntries } from './search-index';
import { createSkyObjectSearchIndex, createStarSearchIndex } from './sky-search';

describe('createStarSearchIndex', () => {
  const index = createStarSearchIndex(loadNamedStars(), ({ hip }) =>
    hip === 21421 ? ['The follower'] : [],
  );

  it.each([
    'dabaran',
    'الدبران',
    'دبران',
    'الدَّبَرَان',
    'follower',
    ' Aldébaran ',
    'ad-Dabaran',
    'el debaran',
  ])('finds Aldebaran first for "%s"', (query) => {
    expect(searchEntries(index, query)[0].name).toBe('Aldebaran');
  });

  it('finds every star by each name that is displayed for it', () => {
    for (const star of loadNamedStars()) {
      for (const name of [star.name, star.nameArabic, star.translit].filter(Boolean)) {
        expect(searchEntries(index, name)).toContain(star);
      }
    }
  });
});

describe('createSkyObjectSearchIndex', () => {
  const localNames = { 'planet-moon': ['Lune'], 'constellation-UMa': ['Büyük Ayı'] };
  const index = createSkyObjectSearchIndex((object) => localNames[formatSkyObjectId(object)] ?? []);
  const searchIds = (query) => searchEntries(index, query).map(formatSkyObjectId);

  it.each([
    ['mars', 'planet-mars'],
    ['مشتری', 'planet-jupiter'],
    ['lune', 'planet-moon'],
    ['orion', 'constellation-Ori'],
    ['buyuk ayi', 'constellation-UMa'],
    ['big dipper', 'constellation-UMa'],
    ['الثريا', 'mansion-3'],
    ['pleiades', 'mansion-3'],
    ['پروین', 'mansion-3'],
    ['suhayl', 'star-30438'],
    ['alpha centauri', 'star-71683'],
    ['alcyone', 'star-17702'],
    ['الكيوني', 'star-17702'],
    ['مروپه', 'star-17608'],
    ['אטלס', 'star-17847'],
  ])('puts first for "%s" the object %s', (query, expectedId) => {
    expect(searchIds(query)[0]).toBe(expectedId);
  });

  it('lists both the star and the mansion that share a name', () => {
    expect(searchIds('الدبران').slice(0, 2)).toEqual(['star-21421', 'mansion-4']);
  });
});
