import type { AsrSchool, MethodId } from './prayer-settings';

/**
 * How well a method is known to reproduce a country's timetables: `fitted` to hundreds of
 * official days, `provisional` from at most a few weeks in one city, or `unverified`.
 */
type Evidence = 'fitted' | 'provisional' | 'unverified';

export interface MethodSuggestion {
  method: MethodId;
  asrSchool: AsrSchool;
  evidence: Evidence;
}

const DEFAULT_SUGGESTION: MethodSuggestion = {
  method: 'MWL',
  asrSchool: 'shafi',
  evidence: 'unverified',
};

const SUGGESTIONS_BY_COUNTRY: Record<string, MethodSuggestion> = {
  SA: { method: 'UmmAlQura', asrSchool: 'shafi', evidence: 'fitted' },
  EG: { method: 'Egypt', asrSchool: 'shafi', evidence: 'fitted' },
  AE: { method: 'Dubai', asrSchool: 'shafi', evidence: 'fitted' },
  QA: { method: 'Qatar', asrSchool: 'shafi', evidence: 'fitted' },
  KW: { method: 'Kuwait', asrSchool: 'shafi', evidence: 'fitted' },
  SG: { method: 'Singapore', asrSchool: 'shafi', evidence: 'fitted' },
  // Turkey is mostly Hanafi, but Diyanet prints the earlier Asr.
  TR: { method: 'Turkey', asrSchool: 'shafi', evidence: 'fitted' },
  PK: { method: 'Karachi', asrSchool: 'hanafi', evidence: 'fitted' },
  MA: { method: 'Morocco', asrSchool: 'shafi', evidence: 'fitted' },
  EH: { method: 'Morocco', asrSchool: 'shafi', evidence: 'fitted' },
  DZ: { method: 'Algeria', asrSchool: 'shafi', evidence: 'fitted' },
  TN: { method: 'Tunisia', asrSchool: 'shafi', evidence: 'fitted' },
  JO: { method: 'Jordan', asrSchool: 'shafi', evidence: 'fitted' },
  OM: { method: 'Oman', asrSchool: 'shafi', evidence: 'fitted' },
  IR: { method: 'Tehran', asrSchool: 'shafi', evidence: 'provisional' },
  PS: { method: 'Palestine', asrSchool: 'shafi', evidence: 'provisional' },
  IL: { method: 'Palestine', asrSchool: 'shafi', evidence: 'provisional' },
  IQ: { method: 'Iraq', asrSchool: 'shafi', evidence: 'provisional' },
  BH: { method: 'Bahrain', asrSchool: 'shafi', evidence: 'provisional' },
  LY: { method: 'Dubai', asrSchool: 'shafi', evidence: 'provisional' },
  SY: { method: 'MWL', asrSchool: 'shafi', evidence: 'unverified' },
  YE: { method: 'MWL', asrSchool: 'shafi', evidence: 'unverified' },
  LB: { method: 'Egypt', asrSchool: 'shafi', evidence: 'unverified' },
  SD: { method: 'Egypt', asrSchool: 'shafi', evidence: 'unverified' },
  IN: { method: 'Karachi', asrSchool: 'hanafi', evidence: 'unverified' },
  BD: { method: 'Karachi', asrSchool: 'hanafi', evidence: 'unverified' },
  AF: { method: 'Karachi', asrSchool: 'hanafi', evidence: 'unverified' },
  MY: { method: 'Singapore', asrSchool: 'shafi', evidence: 'unverified' },
  ID: { method: 'Singapore', asrSchool: 'shafi', evidence: 'unverified' },
  BN: { method: 'Singapore', asrSchool: 'shafi', evidence: 'unverified' },
  US: { method: 'ISNA', asrSchool: 'shafi', evidence: 'unverified' },
  CA: { method: 'ISNA', asrSchool: 'shafi', evidence: 'unverified' },
  GB: { method: 'MoonsightingCommittee', asrSchool: 'shafi', evidence: 'unverified' },
  IE: { method: 'MoonsightingCommittee', asrSchool: 'shafi', evidence: 'unverified' },
};

/** Methods that are defined by their rules alone, rather than by one country's timetable. */
const INTERNATIONAL_METHODS: readonly MethodId[] = ['MWL', 'ISNA', 'MoonsightingCommittee'];

export function suggestMethod(countryCode: string | null): MethodSuggestion {
  if (countryCode === null) return DEFAULT_SUGGESTION;
  return SUGGESTIONS_BY_COUNTRY[countryCode] ?? DEFAULT_SUGGESTION;
}

/** Returns the ISO 3166-1 codes listed for `method`. MWL also serves every unlisted country. */
export function listMethodCountries(method: MethodId): string[] {
  return Object.keys(SUGGESTIONS_BY_COUNTRY).filter(
    (countryCode) => suggestMethod(countryCode).method === method,
  );
}

/**
 * True for a national method outside the countries that use it. Its authority's tables for other
 * countries, such as Diyanet's for Germany, follow rules that are not modelled.
 */
export function isMethodApproximate(method: MethodId, countryCode: string | null): boolean {
  return !INTERNATIONAL_METHODS.includes(method) && suggestMethod(countryCode).method !== method;
}

/**
 * Returns the suggestion to offer in `countryCode` to a user who last chose or kept `method` in
 * `methodCountryCode`, or null when there is nothing new to offer.
 */
export function findMethodOffer(
  countryCode: string | null,
  method: MethodId,
  methodCountryCode: string | null,
): MethodSuggestion | null {
  if (countryCode === null || countryCode === methodCountryCode) return null;
  const suggestion = suggestMethod(countryCode);
  return suggestion.method === method ? null : suggestion;
}
