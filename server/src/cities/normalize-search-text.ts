// The app normalizes its bundled city names by the same rules, so that one query finds a city in
// both lists. Only `_` and `"` differ: they separate words in the app and are plain text here.

/** Combining marks, joiners, direction marks, isolated hamza, tatweel, geresh and apostrophes. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\u0621\u0640\u05f3'`‘’\u02b9-\u02bf]/gu;

/** White space, control characters, dashes and punctuation. */
const WORD_SEPARATORS = /[\s\p{Cc}\p{Dash}.,;:!?/()«»“”\u05f4\u060c\u061b\u061f]+/gu;

/**
 * Each character of the first string is replaced by the character at its index in the second. NFKD
 * already reduces أ, إ, آ, ؤ and ئ to a base letter and a mark.
 */
const VARIANT_ALPHABETS = [
  ['ıłøđðħəς', 'iloddhaσ'],
  ['ٱىیېےکڪةەہھ', 'اييييككهههه'],
  ['ךםןףץ', 'כמנפצ'],
  ['٠١٢٣٤٥٦٧٨٩', '0123456789'],
  ['۰۱۲۳۴۵۶۷۸۹', '0123456789'],
] as const;

const REPLACEMENT_BY_VARIANT = new Map<string, string>([
  ...VARIANT_ALPHABETS.flatMap(([variants, replacements]) =>
    [...variants].map((variant, index) => [variant, replacements.charAt(index)] as const),
  ),
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['ß', 'ss'],
]);

const VARIANTS = new RegExp(`[${[...REPLACEMENT_BY_VARIANT.keys()].join('')}]`, 'g');

/** The Arabic article in Arabic, Hebrew or Latin script, also assimilated as in "ar riyad". */
const ARTICLES = /(?<=^| )(?:ال ?(?=\S)|אל |[ae]l |[ae]([dst]h|[dnrstz]) (?=\1))+/g;

/** Reduces a name or a query to the key by which they are compared. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase()
    .replace(VARIANTS, (variant) => REPLACEMENT_BY_VARIANT.get(variant)!)
    .replace(WORD_SEPARATORS, ' ')
    .trim()
    .replace(ARTICLES, '');
}
