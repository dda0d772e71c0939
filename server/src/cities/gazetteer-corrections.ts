/** GeoNames ids of rows that are not cities. */
export const EXCLUDED_CITY_IDS = new Set([
  10630176, // "Pasragad Branch", listed with 787,878 inhabitants
]);

/** Misspelled main names, by GeoNames id. */
export const CORRECTED_MAIN_NAMES: Record<number, string> = {
  2550078: 'El Jadida', // listed as "El Jadid"
};

/** Wrong alternate names, by GeoNames id. */
export const REMOVED_NAMES: Record<number, string[]> = {
  745044: ['ביזנטיון'], // Istanbul; this name means Byzantium
};

/** Common names that GeoNames lacks, by GeoNames id. Model-written. */
export const ADDED_NAMES: Record<number, string[]> = {
  55671: ['كيسمايو'], // Kismayo
  57289: ['هرجيسا'], // Hargeysa
  353219: ['السادس من أكتوبر', 'مدينة السادس من أكتوبر'], // 6th of October City
  353225: ['مدينة نصر'], // Nasr City
  360890: ['الخصوص'], // Al Khusus
  361179: ['الحوامدية'], // Al Hawamidiyah
  379555: ['الفاشر'], // El Fasher
  745044: ['إسطنبول', 'استانبول', 'איסטנבול'], // Istanbul
  2210221: ['ترهونة'], // Tarhuna
  2498954: ['الشطية'], // Ech Chettia
  2529013: ['تمارة'], // Temara
  2548885: ['פאס', 'פס'], // Fès
  7838895: ['الرصيفة'], // Russeifa
};
