import fc from 'fast-check';

import { normalizeSearchText } from './normalize-search-text';

describe('normalizeSearchText', () => {
  it.each([
    ['case and accents', 'ALDÉBARAN', 'aldebaran'],
    ['transliteration marks', 'Sa‘d al-Dhābih\u0323', 'sad dhabih'],
    ['ALA-LC ayn and hamza', 'al-ʿAwwāʾ', 'awwa'],
    ['the Turkish dotted and dotless i', 'İstanbul Yıldızı', 'istanbul yildizi'],
    ['letters that do not decompose', 'Tromsø Cœur Łódź', 'tromso coeur lodz'],
    ['Arabic vowel marks', 'الثُّرَيَّا', 'ثريا'],
    ['hamza forms', 'الإكليل آخر المؤخر النعائم العواء', 'اكليل اخر موخر نعايم عوا'],
    ['ta marbutah and alif maqsurah', 'الجبهة الشعرى', 'جبهه شعري'],
    ['tatweel', 'سهيـــل', 'سهيل'],
    ['Arabic presentation forms', 'ﺳﻬﻴﻞ', 'سهيل'],
    ['Persian letter variants', 'اکلیل', 'اكليل'],
    ['joiners and direction marks', '\u200fآفتاب\u200cپرست\u200e', 'افتابپرست'],
    ['Hebrew points and final letters', 'יְרוּשָׁלַיִם', 'ירושלימ'],
    ['the article and geresh in Hebrew script', 'אל־ג׳בהה', 'גבהה'],
    ['the script of digits', 'M٤٥ M۴۴', 'm45 m44'],
    ['the article with a hyphen or a space', 'El-Nath Al Ain', 'nath ain'],
    ['the assimilated article', 'ash-Shawlah Ar Riyad', 'shawlah riyad'],
    ['punctuation and surplus spaces', '  Ras  al-Khaimah, (UAE) ', 'ras khaimah uae'],
  ])('ignores %s', (_description, text, expectedText) => {
    expect(normalizeSearchText(text)).toBe(expectedText);
  });

  it.each(['altair', 'elnath', 'al', 'an eagle', 'شمال'])('finds no article in "%s"', (text) => {
    expect(normalizeSearchText(text)).toBe(text);
  });

  it('leaves normalised text unchanged', () => {
    const unit = fc.constantFrom(...'aAelLsShdİıé -|’الأإٱءَّـىةיאלן־\u200c\n'.split(''));
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 12 }), (text) => {
        const normalizedText = normalizeSearchText(text);
        expect(normalizeSearchText(normalizedText)).toBe(normalizedText);
      }),
      { numRuns: 5000 },
    );
  });
});
