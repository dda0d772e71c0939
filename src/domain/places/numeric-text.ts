export type ParseResult<Value, Cause extends string> =
  { isValid: true; value: Value } | { isValid: false; cause: Cause };

/** Source of a regular expression for an unsigned number with a decimal point or comma. */
export const DECIMAL_PATTERN = '(?:\\d+(?:[.,]\\d*)?|[.,]\\d+)';

/** Zero-width characters and direction controls, which map apps copy along with a number. */
const INVISIBLE_CHARACTERS = /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
/** Arabic-Indic and Persian digits. In both blocks the low four bits are the digit's value. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
/** Persian writes the decimal separator as a slash. */
const PERSIAN_DECIMAL_SLASH = /([\u06f0-\u06f9])\/(?=[\u06f0-\u06f9])/g;
const MINUS_SIGNS = /[\u2010-\u2015\u2212]/g;

/** Rewrites digits, signs, separators and spaces in ASCII, and letters in lower case. */
export function normalizeNumericText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(PERSIAN_DECIMAL_SLASH, '$1.')
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) & 0xf))
    .replace(MINUS_SIGNS, '-')
    .replace(/\u066b/g, '.')
    .replace(/\u060c/g, ',')
    .replace(/\u061b/g, ';')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** `text` must match DECIMAL_PATTERN. */
export function parseDecimal(text: string): number {
  return Number(text.replace(',', '.'));
}
