import { expect, it } from 'vitest';

import { normalizeSearchText } from './normalize-search-text.js';

it.each([
  ['case and accents', 'FÈS', 'fes'],
  ['dotted and dotless i', 'İzmir Diyarbakır', 'izmir diyarbakir'],
  ['letters that do not decompose', 'Tromsø Łódź Gießen', 'tromso lodz giessen'],
  ['apostrophes', 'Şan‘ā’', 'sana'],
  ['geresh', 'ג׳דה', 'גדה'],
  ['punctuation', 'St. Louis, (Ouest)', 'st louis ouest'],
  ['hyphens and spaces', ' Tel  Aviv–Yafo\u00a0', 'tel aviv yafo'],
  ['Arabic vowels, tatweel and teh marbuta', 'مَكّـَة', 'مكه'],
  ['hamza and alef maksura', 'أبو ظبى', 'ابو ظبي'],
  ['a final hamza, which Persian omits', 'كربلاء', 'كربلا'],
  ['the script of digits', '٦ ۱۵', '6 15'],
  ['Hebrew final letters', 'ירושלים', 'ירושלימ'],
  ['Persian kaf and yeh', 'کیش', 'كيش'],
  ['Hebrew points and direction marks', '\u200fחֵיפָה\u200e', 'חיפה'],
  ['the Arabic article of each word', 'الدار البيضاء', 'دار بيضا'],
  ['the article in Hebrew script', 'אום אל־פחם', 'אומ פחמ'],
  ['the romanized article', 'El-Jadida', 'jadida'],
  ['the assimilated article', 'Ash Shāriqah', 'shariqah'],
])('ignores %s', (_name, text, expectedKey) => {
  expect(normalizeSearchText(text)).toBe(expectedKey);
});

it.each(['aleppo', 'el', 'ال', 'صلاله', 'at bashy'])('keeps %s, which has no article', (text) => {
  expect(normalizeSearchText(text)).toBe(text);
});
