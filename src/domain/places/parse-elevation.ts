import type { ParseResult } from './numeric-text';
import { DECIMAL_PATTERN, normalizeNumericText, parseDecimal } from './numeric-text';

export type ElevationError = 'notElevation' | 'ambiguousSeparator';

const METER_SUFFIX = / ?(?:m|m[eè]tres?|meters?|م|متر|מ['\u05f3]?|מטר|מטרים)\.?$/;
const SIGN_PREFIX = /^[+-] ?/;
/** Thousands grouped by a comma, a space or the Arabic thousands separator. */
const THOUSANDS_GROUP = /^([1-9]\d{0,2})[, \u066c](?=\d{3}(?:\D|$))/;
/** `1.200` is 1200 in Turkish and 1.2 in English. */
const AMBIGUOUS_POINT = /^[1-9]\d?\.\d{3}$/;
const DECIMAL = new RegExp(`^${DECIMAL_PATTERN}$`);

/** Parses metres such as `692`, `692 m`, `−430` or `1,200`. Blank is sea level. Checks no range. */
export function parseElevation(text: string): ParseResult<number, ElevationError> {
  const normalizedText = normalizeNumericText(text);
  if (normalizedText === '') return { isValid: true, value: 0 };

  const magnitudeText = normalizedText
    .replace(METER_SUFFIX, '')
    .replace(SIGN_PREFIX, '')
    .replace(THOUSANDS_GROUP, '$1');
  if (!DECIMAL.test(magnitudeText)) return { isValid: false, cause: 'notElevation' };
  if (AMBIGUOUS_POINT.test(magnitudeText)) return { isValid: false, cause: 'ambiguousSeparator' };

  const magnitudeM = parseDecimal(magnitudeText);
  return { isValid: true, value: normalizedText.startsWith('-') ? 0 - magnitudeM : magnitudeM };
}
