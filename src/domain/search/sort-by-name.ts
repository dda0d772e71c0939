import type { Language } from '@/domain/language';

import { foldCharacters } from './normalize-search-text';

/** Greater than every letter, so that "c" followed by it sorts between "cz" and "d". */
const MAX_CODE_UNIT = '\uffff';

/** Each letter that code point order misplaces, and the letter before it in its alphabet. */
const PRECEDING_LETTERS: Partial<Record<Language, Record<string, string>>> = {
  tr: {
    ç: 'c',
    Ç: 'c',
    ğ: 'g',
    Ğ: 'g',
    ı: 'h',
    I: 'h',
    ö: 'o',
    Ö: 'o',
    ş: 's',
    Ş: 's',
    ü: 'u',
    Ü: 'u',
  },
  fa: { پ: 'ب', چ: 'ج', ژ: 'ز', گ: 'ک', و: 'ن' },
};

/** Arabic indexes file a name under the letter that follows its article. */
const ARABIC_ARTICLE = /^ال/;

function createSortKey(name: string, language: Language): string {
  const headword = language === 'ar' ? name.replace(ARABIC_ARTICLE, '') : name;
  const precedingLetters = PRECEDING_LETTERS[language] ?? {};
  const letters = headword.split('').map((letter) => {
    // Alif with madda stands for two alifs, which puts it first in Arabic and Persian.
    if (letter === 'آ') return 'اا';
    return letter in precedingLetters ? `${precedingLetters[letter]}${MAX_CODE_UNIT}` : letter;
  });
  return foldCharacters(letters.join(''));
}

/** Returns `entries` in the alphabetical order of `language`, the same on every phone. */
export function sortByName<Entry>(
  entries: readonly Entry[],
  getName: (entry: Entry) => string,
  language: Language,
): Entry[] {
  return entries
    .map((entry) => ({ entry, key: createSortKey(getName(entry), language) }))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({ entry }) => entry);
}
