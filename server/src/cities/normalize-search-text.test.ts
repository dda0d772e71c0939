import { expect, it } from 'vitest';

import { normalizeSearchText } from './normalize-search-text.js';

it.each([
  ['case and accents', 'FÈS', 'fes'],
  ['dotted and dotless i', 'İzmir Diyarbakır', 'izmir diyarbakir'],
  ['apostrophes', 'Şan‘ā’', 'sana'],
  ['geresh', 'ג׳דה', 'גדה'],
  ['periods', 'St. Louis', 'st louis'],
  ['hyphens and spaces', ' Tel  Aviv–Yafo\u00a0', 'tel aviv yafo'],
  ['Arabic vowels, tatweel and teh marbuta', 'مَكّـَة', 'مكه'],
  ['hamza and alef maksura', 'أبو ظبى', 'ابو ظبي'],
  ['Persian kaf and yeh', 'کیش', 'كيش'],
  ['Hebrew points and direction marks', '\u200fחֵיפָה\u200e', 'חיפה'],
  ['the Arabic article of each word', 'الدار البيضاء', 'دار بيضاء'],
  ['the romanized article', 'El-Jadida', 'jadida'],
  ['the assimilated article', 'Ash Shāriqah', 'shariqah'],
])('ignores %s', (_name, text, expectedKey) => {
  expect(normalizeSearchText(text)).toBe(expectedKey);
});

it.each(['aleppo', 'el', 'ال', 'صلاله', 'at bashy'])('keeps %s, which has no article', (text) => {
  expect(normalizeSearchText(text)).toBe(text);
});
