import { readFileSync } from 'node:fs';

import type { Language } from '@/domain/language';
import { LANGUAGES } from '@/domain/language';
import { listCountryCodes } from '@/domain/time/time-zone';

import { writeDataFile } from './write-data-file';

/** GeoNames and country-coder use this user-assigned code, which the IANA tables lack. */
const KOSOVO_CODE = 'XK';
/** Regions whose short CLDR name is the one in everyday use, and not an abbreviation. */
const SHORT_NAME_CODES = ['HK', 'MO', 'PS'];

interface TerritoriesFile {
  main: Record<Language, { localeDisplayNames: { territories: Record<string, string> } }>;
}

function readTerritoryNames(language: Language): Record<string, string> {
  const filePath = require.resolve(`cldr-localenames-full/main/${language}/territories.json`);
  const file = JSON.parse(readFileSync(filePath, 'utf8')) as TerritoriesFile;
  return file.main[language].localeDisplayNames.territories;
}

/** Writes each language's region names in its alphabetical order, which the app cannot compute. */
export function generateRegions(): void {
  for (const language of LANGUAGES) {
    const territoryNames = readTerritoryNames(language);
    const entries = [...listCountryCodes(), KOSOVO_CODE].map((countryCode) => {
      const key = SHORT_NAME_CODES.includes(countryCode) ? `${countryCode}-alt-short` : countryCode;
      const name = territoryNames[key];
      if (!name) throw new Error(`CLDR has no territory "${key}" for language "${language}"`);
      return [countryCode, name] as const;
    });
    entries.sort(([, first], [, second]) => first.localeCompare(second, language));
    writeDataFile(`regions-${language}.json`, Object.fromEntries(entries));
  }
}
