import fc from 'fast-check';

import { createSearchIndex, createSearchText, searchEntries } from './search-index';

const searchNames = (names, query) =>
  searchEntries(createSearchIndex(names, { getNames: (name) => [name] }), query);

describe('searchEntries', () => {
  it('ranks exact matches, then prefixes, word prefixes and substrings', () => {
    expect(searchNames(['Mensa', 'Al Kaff Sad', 'Vega', 'Sadr', 'Sa'], 'sa')).toEqual([
      'Sa',
      'Sadr',
      'Al Kaff Sad',
      'Mensa',
    ]);
  });

  it('keeps the order of the entries within a rank', () => {
    expect(searchNames(['Mirfak', 'Mirach', 'Mirzam'], 'mir')).toEqual([
      'Mirfak',
      'Mirach',
      'Mirzam',
    ]);
  });

  it.each(['', '  ', 'al-', 'ال'])('returns every entry for "%s"', (query) => {
    expect(searchNames(['Vega', 'Deneb'], query)).toEqual(['Vega', 'Deneb']);
  });

  it.each(['xyz', '.*', '[', '\\'])('returns nothing for "%s"', (query) => {
    expect(searchNames(['Vega', 'Deneb'], query)).toEqual([]);
  });

  it('does not match across two names of one entry', () => {
    const index = createSearchIndex(['entry'], { getNames: () => ['Vega', 'Wega'] });
    expect(searchEntries(index, 'vega wega')).toEqual([]);
  });

  it('searches generated text together with display names', () => {
    const index = createSearchIndex(['Cairo'], {
      getSearchText: () => createSearchText(['Cairo', 'القاهرة']),
      getNames: () => ['Le Caire'],
    });
    expect(searchEntries(index, 'قاهره')).toEqual(['Cairo']);
    expect(searchEntries(index, 'caire')).toEqual(['Cairo']);
  });

  it('accepts an article that is joined to the name', () => {
    expect(searchNames(['al-Thurayyā'], 'althurayya')).toEqual(['al-Thurayyā']);
  });

  it('accepts a space in place of the Persian non-joiner', () => {
    expect(searchNames(['آفتاب\u200cپرست'], 'آفتاب پرست')).toHaveLength(1);
  });

  it.each(['Ras al-Khaimah', 'سعد الذابح', 'סעד אל-סועוד'])(
    'keeps "%s" at every keystroke',
    (name) => {
      for (let length = 1; length <= name.length; length++) {
        expect(searchNames(['Ras Abu Abud', name], name.slice(0, length))).toContain(name);
      }
    },
  );

  it('finds any entry by its own name', () => {
    const name = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string());
    fc.assert(
      fc.property(fc.array(name), (names) => {
        for (const query of names) expect(searchNames(names, query)).toContain(query);
      }),
      { examples: [[['a|b', 'line\nbreak']]] },
    );
  });
});

describe('createSearchIndex', () => {
  it('rejects a name that would shift the names of later entries', () => {
    expect(() => searchNames(['Vega\u001e', 'Deneb'], 'deneb')).toThrow('U+001E');
  });
});

describe('createSearchText', () => {
  it('omits empty names and duplicates', () => {
    expect(createSearchText(['Véga', '', 'vega', 'al-Nasr'])).toBe('|vega|nasr|');
  });
});
