/**
 * Rewrites ALA-LC transliteration in characters that IBM Plex Sans has: ayn and hamza become
 * quotation marks and underdots are decomposed. Final á (alif maqsurah) is written ā, as it sounds.
 */
export function formatTransliteration(transliteration: string): string {
  return transliteration
    .replace(/ʿ/g, '‘')
    .replace(/ʾ/g, '’')
    .replace(/á/g, 'ā')
    .replace(/[ḍḥṣṭẓ]/gi, (letter) => letter.normalize('NFD'));
}
