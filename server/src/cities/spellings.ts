const ARABIC_OR_HEBREW_NAME = /^[\p{Script=Arabic}\p{Script=Hebrew}\u200c '-]+$/u;

/** Vowel marks, tatweel and direction marks. U+200C stays, because Persian spelling needs it. */
const OPTIONAL_MARKS = /[\p{M}\u0640\u200e\u200f]/gu;

/** Returns `name` as it is displayed if it is in Arabic or Hebrew script, and otherwise `null`. */
export function toNativeSpelling(name: string): string | null {
  const spelling = name.normalize('NFKC').replace(OPTIONAL_MARKS, '').trim();
  return ARABIC_OR_HEBREW_NAME.test(spelling) ? spelling : null;
}

function countMissingLetters(source: string, target: string): number {
  return [...source].filter((letter) => !target.includes(letter)).length;
}

/**
 * GeoNames gives names no language, so this selects the spelling whose letters are closest to those
 * of the query: مكة from an Arabic keyboard and مکه from a Persian one.
 */
export function selectSpelling(spellings: string[], query: string): string | undefined {
  return spellings.toSorted(
    (first, second) =>
      countMissingLetters(query, first) - countMissingLetters(query, second) ||
      countMissingLetters(first, query) - countMissingLetters(second, query),
  )[0];
}
