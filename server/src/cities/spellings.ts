const ARABIC_OR_HEBREW_NAME = /^[\p{Script=Arabic}\p{Script=Hebrew}\u200c '-]+$/u;

/** Vowel marks, tatweel and direction marks. U+200C stays, because Persian spelling needs it. */
const OPTIONAL_MARKS = /[\p{M}\u0640\u200e\u200f]/gu;

/** Returns `name` as it is displayed if it is in Arabic or Hebrew script, and otherwise `null`. */
export function toNativeSpelling(name: string): string | null {
  const spelling = name.normalize('NFKC').replace(OPTIONAL_MARKS, '').trim();
  return ARABIC_OR_HEBREW_NAME.test(spelling) ? spelling : null;
}

/**
 * GeoNames gives names no language, so this selects the spelling that contains the most letters of
 * the query, then the shortest: مكة from an Arabic keyboard and مکه from a Persian one.
 */
export function selectSpelling(spellings: string[], query: string): string | undefined {
  const countSharedLetters = (spelling: string) =>
    [...query].filter((letter) => spelling.includes(letter)).length;

  return spellings.toSorted(
    (first, second) =>
      countSharedLetters(second) - countSharedLetters(first) || first.length - second.length,
  )[0];
}
