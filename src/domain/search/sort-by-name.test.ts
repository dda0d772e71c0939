import { sortByName } from './sort-by-name';

const sortNames = (names, language) => sortByName(names, (name) => name, language);

describe('sortByName', () => {
  it.each([
    ['en', ['Acamar', 'al-Dabarān', 'Aldebaran', 'Deneb', 'Deneb Kaitos', 'Denebola']],
    ['fr', ['Cobalt', 'Cœur', 'Cursa', 'Enif', 'Épi', 'Errai']],
    ['tr', ['Cursa', 'Çoban', 'Hamal', 'Işık', 'İklil', 'Suhail', 'Şira', 'Unuk', 'Ülker', 'Vega']],
    ['fa', ['بطن', 'پروین', 'تاج', 'قلب', 'کف', 'گاو', 'لسعه', 'نسر', 'وزن', 'هقعه', 'ید']],
    ['he', ['אלטאיר', 'ג׳בהה', 'גמה', 'מנקר', 'תובן']],
  ])('follows the alphabet of %s', (language, expected) => {
    expect(sortNames([...expected].reverse(), language)).toEqual(expected);
  });

  it('files an Arabic name under the letter after its article', () => {
    const expected = ['آخر النهر', 'إبط الجوزاء', 'بطن الحوت', 'الدبران', 'سهيل', 'العيوق'];

    expect(sortNames([...expected].reverse(), 'ar')).toEqual(expected);
  });

  it.each(['en', 'fr', 'tr'])('agrees with ICU on the star names in %s', (language) => {
    const names = Object.values(jest.requireActual(`@assets/locales/${language}/stars.json`)).map(
      ({ name }) => name,
    );

    expect(sortNames(names, language)).toEqual(
      [...names].sort(new Intl.Collator(language).compare),
    );
  });
});
