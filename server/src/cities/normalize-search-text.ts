/** Combining marks, joiners, direction marks, tatweel, geresh and apostrophes. */
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\u0640\u05f3'`‘’ʻʼʾʿ]/gu;

const SEPARATORS = /[\s\p{Cc}\p{Dash}.]+/gu;

/** Variants that NFKD keeps. It already reduces أ, إ, آ, ؤ and ئ to a base letter and a mark. */
const BASE_LETTERS: Record<string, string> = {
  '\u0131': 'i', // dotless i
  '\u0671': '\u0627', // alef wasla: alef
  '\u0649': '\u064a', // alef maksura: yeh
  '\u06cc': '\u064a', // Farsi yeh: yeh
  '\u06a9': '\u0643', // keheh: kaf
  '\u0629': '\u0647', // teh marbuta: heh
};
const LETTER_VARIANTS = new RegExp(`[${Object.keys(BASE_LETTERS).join('')}]`, 'g');

/** At the start of a word: ال, "al", "el", or an assimilated form such as "ar" in "ar riyad". */
const ARABIC_ARTICLE = /(?<=^| )(?:\u0627\u0644(?=\S)|[ae]l |[ae]([dst]h|[dnrstz]) (?=\1))/g;

/** Reduces a name or a query to the key by which they are compared. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(IGNORED_CHARACTERS, '')
    .toLowerCase()
    .replace(LETTER_VARIANTS, (letter) => BASE_LETTERS[letter]!)
    .replace(SEPARATORS, ' ')
    .trim()
    .replace(ARABIC_ARTICLE, '');
}
