import fc from 'fast-check';

import { formatSkyObjectId, parseSkyObjectId, SKY_OBJECT_KINDS } from './sky-object';

describe('sky object ids', () => {
  it.each([
    ['star-21421', { kind: 'star', hip: 21421 }],
    ['planet-mars', { kind: 'planet', body: 'mars' }],
    ['planet-sun', { kind: 'planet', body: 'sun' }],
    ['planet-moon', { kind: 'planet', body: 'moon' }],
    ['constellation-Ori', { kind: 'constellation', constellationId: 'Ori' }],
    ['mansion-28', { kind: 'mansion', index: 28 }],
  ] as const)('converts %s in both directions', (id, object) => {
    expect(parseSkyObjectId(id)).toEqual(object);
    expect(formatSkyObjectId(object)).toBe(id);
  });

  it.each([
    '',
    'star',
    'star-',
    'star-1',
    'star-021421',
    'star-Vega',
    'star-21421-1',
    'planet-pluto',
    'planet-constructor',
    'constellation-ori',
    'constellation-toString',
    'mansion-0',
    'mansion-29',
    'mansion-1.5',
    'mansion--3',
    'mansion-NaN',
    'comet-1',
  ])('returns null for "%s"', (id) => {
    expect(parseSkyObjectId(id)).toBeNull();
  });

  it('accepts only the canonical form of an id', () => {
    const key = fc.string({ unit: fc.constantFrom(...'0128e.x -\n'), maxLength: 4 });
    fc.assert(
      fc.property(fc.constantFrom(...SKY_OBJECT_KINDS), key, (kind, text) => {
        const object = parseSkyObjectId(`${kind}-${text}`);
        expect([null, `${kind}-${text}`]).toContain(object && formatSkyObjectId(object));
      }),
      { numRuns: 1000 },
    );
  });
});
