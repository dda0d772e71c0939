import { loadStarColumns } from '@/domain/catalog/load-star-catalog';

import { getSkyObjectName } from './sky-object-name';

describe('getSkyObjectName', () => {
  it.each([
    ['ar', /^[\u0621-\u0652 ]+$/],
    ['fa', /^[\u0621-\u06cc\u200c ]+$/],
    ['he', /^[\u05d0-\u05f4 -]+$/],
  ])('writes every named star in the script of %s', (language, expectedPattern) => {
    const names = Object.keys(loadStarColumns().properNameByHip).map((hip) =>
      getSkyObjectName({ kind: 'star', hip: Number(hip) }, language),
    );

    expect(names).toHaveLength(353);
    expect(names.filter((name) => !expectedPattern.test(name))).toEqual([]);
  });

  it('uses the international name of a star without a story in Latin script', () => {
    expect(getSkyObjectName({ kind: 'star', hip: 17702 }, 'tr')).toBe('Alcyone');
  });
});
