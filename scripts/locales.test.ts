import 'intl-pluralrules';

import fs from 'node:fs';

import { loadConstellations } from '@/domain/catalog/load-constellations';
import { loadNamedStars } from '@/domain/catalog/load-named-stars';
import { LANGUAGES } from '@/domain/language';
import { loadMansions } from '@/domain/mansions/load-mansions';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;
/** These forms stand for one number, which a language may spell out. */
const EXACT_PLURAL_SUFFIX = /_(zero|one|two)$/;

const readLocaleFile = (language, name) =>
  JSON.parse(fs.readFileSync(`assets/locales/${language}/${name}.json`, 'utf8'));

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[`${prefix}${name}`, value]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(key, text) {
  const names = [...text.matchAll(/{{(\w+)}}/g)].map((match) => match[1]);
  return [...new Set(names)]
    .filter((name) => name !== 'count' || !EXACT_PLURAL_SUFFIX.test(key))
    .sort();
}

const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

const englishStrings = Object.fromEntries(listEntries(readLocaleFile('en', 'app')));

describe.each(LANGUAGES)('the %s locale', (language) => {
  const strings = Object.fromEntries(listEntries(readLocaleFile(language, 'app')));
  const mansionTexts = readLocaleFile(language, 'mansions');
  const starTexts = readLocaleFile(language, 'stars');

  it('has every key, with every plural form of its language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const expectedKeys = Object.keys(englishStrings).flatMap((key) =>
      PLURAL_SUFFIX.test(key)
        ? pluralCategories.map((category) => key.replace(PLURAL_SUFFIX, `_${category}`))
        : [key],
    );

    expect(new Set(Object.keys(strings))).toEqual(new Set(expectedKeys));
  });

  it('has the placeholders of English in every string', () => {
    for (const [key, text] of Object.entries(strings)) {
      const englishText = englishStrings[key.replace(PLURAL_SUFFIX, '_other')];
      expect({ [key]: listPlaceholders(key, text) }).toEqual({
        [key]: listPlaceholders(key, englishText),
      });
    }
  });

  it.each(['app', 'mansions', 'stars', 'constellations'])(
    'has no blank text in %s.json',
    (name) => {
      expect(
        listEntries(readLocaleFile(language, name)).filter(([, text]) => text.trim() === ''),
      ).toEqual([]);
    },
  );

  it('has every text of the 28 mansions', () => {
    const fields = ['name', 'meaning', 'tradition', 'figure', 'season', 'weather', 'story'];
    const expectedKeys = loadMansions().flatMap(({ index, sayingArabic }) =>
      (sayingArabic ? [...fields, 'saying'] : fields).map((field) => `${index}.${field}`),
    );

    expect(new Set(listEntries(mansionTexts).map(([key]) => key))).toEqual(new Set(expectedKeys));
  });

  it('tells each mansion’s story in 80 to 130 words', () => {
    const wordCounts = Object.values(mansionTexts).map(({ name, story }) => [
      name,
      story.split(' ').length,
    ]);

    expect(wordCounts.filter(([, wordCount]) => wordCount < 80 || wordCount > 130)).toEqual([]);
  });

  it('has every text of the named stars', () => {
    const expectedKeys = loadNamedStars().flatMap(({ hip }) => [
      `${hip}.name`,
      `${hip}.meaning`,
      `${hip}.story`,
    ]);

    expect(new Set(listEntries(starTexts).map(([key]) => key))).toEqual(new Set(expectedKeys));
  });

  it('repeats no story', () => {
    const stories = [...Object.values(mansionTexts), ...Object.values(starTexts)].map(
      ({ story }) => story,
    );

    expect(listDuplicates(stories)).toEqual([]);
  });

  it('names the 88 constellations', () => {
    const expectedIds = loadConstellations().map(({ id }) => id);

    expect(new Set(Object.keys(readLocaleFile(language, 'constellations')))).toEqual(
      new Set(expectedIds),
    );
  });
});
