import fs from 'node:fs';

import type { Language } from '@/domain/language';

export type Translate = (key: string) => string;

/** Returns a look-up of the strings of `language` by dotted key, for finding controls by name. */
export function createTranslate(language: Language): Translate {
  const strings = JSON.parse(fs.readFileSync(`assets/locales/${language}/app.json`, 'utf8'));
  return (key) => {
    const text = key.split('.').reduce((node, name) => node?.[name], strings);
    if (typeof text !== 'string') throw new Error(`No string has the key "${key}" in ${language}`);
    return text;
  };
}
