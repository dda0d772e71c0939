import { LANGUAGES } from '../language';
import { searchEntries } from '../search/search-index';
import { listCountryCodes } from '../time/time-zone';
import { createRegionSearchIndex, getRegionName } from './regions';

const MOROCCO_NAMES = [
  ['en', 'Morocco'],
  ['ar', 'المغرب'],
  ['fr', 'Maroc'],
  ['he', 'מרוקו'],
  ['tr', 'Fas'],
  ['fa', 'مراکش'],
] as const;

describe('getRegionName', () => {
  it.each(MOROCCO_NAMES)('names Morocco in %s', (language, expectedName) => {
    expect(getRegionName('MA', language)).toBe(expectedName);
  });

  it.each(LANGUAGES)('names every region that has a time zone in %s', (language) => {
    expect(listCountryCodes().filter((code) => getRegionName(code, language) === code)).toEqual([]);
  });

  it('returns an unknown code unchanged', () => {
    expect(getRegionName('QQ', 'en')).toBe('QQ');
  });
});

describe('createRegionSearchIndex', () => {
  it.each(MOROCCO_NAMES)('finds a region by its name in %s', (language, name) => {
    expect(searchEntries(createRegionSearchIndex(language), name)[0]).toBe('MA');
  });

  it('finds a region by its English name in another language', () => {
    expect(searchEntries(createRegionSearchIndex('fa'), 'egypt')).toEqual(['EG']);
  });

  it('sorts an accented initial with its base letter', () => {
    const { entries } = createRegionSearchIndex('fr');

    expect(entries.filter((code) => ['DK', 'EG', 'FR'].includes(code))).toEqual(['DK', 'EG', 'FR']);
  });
});
