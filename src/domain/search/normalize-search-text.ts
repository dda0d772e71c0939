// Character classes are explicit ranges, because Hermes 0.12 has no Unicode property escapes.

const IGNORED_CHARACTER_RANGES = [
  '\u0300-\u036f', // Latin diacritics
  '\u0591-\u05bd\u05bf-\u05c7\u05f3', // Hebrew points and geresh
  '\u0610-\u061a\u064b-\u065f\u0670\u06d6-\u06ed', // Arabic vowel marks, combining hamza and madda
  '\u0621\u0640', // isolated hamza and tatweel
  "'`\u02b9-\u02bf\u2018\u2019", // apostrophes
  '\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069', // joiners and direction controls
];

const IGNORED_CHARACTERS = new RegExp(`[${IGNORED_CHARACTER_RANGES.join('')}]`, 'g');

/** White space, dashes and punctuation. */
const WORD_SEPARATORS =
  /[\s\-_.,;:!?/()"«»\u05be\u05f4\u060c\u061b\u061f\u2010-\u2015\u201c\u201d]+/g;

/** Each character of the first string is replaced by the character at its index in the second. */
const VARIANT_ALPHABETS = [
  ['ıłøđðħəς', 'iloddhaσ'],
  ['ٱىیېےکڪةەہھ', 'اييييككهههه'],
  ['ךםןףץ', 'כמנפצ'],
  ['٠١٢٣٤٥٦٧٨٩', '0123456789'],
  ['۰۱۲۳۴۵۶۷۸۹', '0123456789'],
] as const;

const REPLACEMENT_BY_VARIANT = new Map<string, string>([
  ...VARIANT_ALPHABETS.flatMap(([variants, replacements]) =>
    variants.split('').map((variant, index) => [variant, replacements.charAt(index)] as const),
  ),
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['ß', 'ss'],
]);

const VARIANTS = new RegExp(`[${Array.from(REPLACEMENT_BY_VARIANT.keys()).join('')}]`, 'g');

/** The Arabic article in Arabic, Hebrew or Latin script, also assimilated as in "ash-Shawlah". */
const ARTICLES = /([ |])(?:ال ?|אל |[ae]l |[ae](sh|th|dh|[dnrstz]) (?=\2))+/g;

/** Encloses every name in a search text, as in `|aldebaran|dabaran|`. */
export const NAME_DELIMITER = '|';

/** Removes case, diacritics, vowel marks and apostrophes, and unifies letter variants. */
export function foldCharacters(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(VARIANTS, (variant) => REPLACEMENT_BY_VARIANT.get(variant) ?? variant);
}

/** Normalises any number of names in one pass. Each must be enclosed in `NAME_DELIMITER`. */
export function normalizeDelimitedNames(delimitedNames: string): string {
  return foldCharacters(delimitedNames)
    .replace(WORD_SEPARATORS, ' ')
    .replace(ARTICLES, '$1')
    .replaceAll(` ${NAME_DELIMITER}`, NAME_DELIMITER)
    .replaceAll(`${NAME_DELIMITER} `, NAME_DELIMITER);
}

/**
 * Reduces text to the form in which it is compared. Case, diacritics, vowel marks, hamza forms,
 * the Arabic article, Persian letter variants, the script of digits and punctuation are ignored.
 */
export function normalizeSearchText(text: string): string {
  return normalizeDelimitedNames(NAME_DELIMITER + text + NAME_DELIMITER).slice(1, -1);
}
