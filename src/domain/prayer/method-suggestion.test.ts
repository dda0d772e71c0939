import {
  findMethodOffer,
  isMethodApproximate,
  listMethodCountries,
  suggestMethod,
} from './method-suggestion';
import { METHOD_IDS } from './prayer-settings';

describe('suggestMethod', () => {
  it.each([
    ['SA', 'UmmAlQura', 'shafi', 'fitted'],
    ['TR', 'Turkey', 'shafi', 'fitted'],
    ['PK', 'Karachi', 'hanafi', 'fitted'],
    ['IQ', 'Iraq', 'shafi', 'provisional'],
    ['LB', 'Egypt', 'shafi', 'unverified'],
    ['DE', 'MWL', 'shafi', 'unverified'],
    [null, 'MWL', 'shafi', 'unverified'],
  ])(
    'suggests for %s the %s method with the %s Asr (%s)',
    (countryCode, method, asrSchool, evidence) => {
      expect(suggestMethod(countryCode)).toEqual({ method, asrSchool, evidence });
    },
  );
});

describe('listMethodCountries', () => {
  it("lists the authority's own country first", () => {
    expect(listMethodCountries('Egypt')).toEqual(['EG', 'LB', 'SD']);
  });

  it('lists at least one country for every method', () => {
    expect(METHOD_IDS.filter((method) => listMethodCountries(method).length === 0)).toEqual([]);
  });
});

describe('isMethodApproximate', () => {
  it("is true for Turkey's method in Germany", () => {
    expect(isMethodApproximate('Turkey', 'DE')).toBe(true);
  });

  it('is false for a national method in its own country', () => {
    expect(isMethodApproximate('Turkey', 'TR')).toBe(false);
  });

  it('is false for an international method in any country', () => {
    expect(isMethodApproximate('MWL', 'EG')).toBe(false);
  });
});

describe('findMethodOffer', () => {
  it('offers the method of a new country', () => {
    expect(findMethodOffer('EG', 'UmmAlQura', 'SA')?.method).toBe('Egypt');
  });

  it('respects a method that was chosen or kept in this country', () => {
    expect(findMethodOffer('EG', 'UmmAlQura', 'EG')).toBeNull();
  });

  it('offers nothing when the new country uses the current method', () => {
    expect(findMethodOffer('SD', 'Egypt', 'EG')).toBeNull();
  });

  it('offers nothing for a place without a country', () => {
    expect(findMethodOffer(null, 'UmmAlQura', 'SA')).toBeNull();
  });
});
