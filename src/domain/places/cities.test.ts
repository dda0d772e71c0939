import { LANGUAGES } from '../language';
import { createCityDraft, createCitySearchIndex, searchCities } from './cities';
import { loadCities } from './load-cities';
import { placeDraftSchema } from './place';

const cities = loadCities();
const index = createCitySearchIndex(cities);
const listMatches = (query: string) => searchCities(index, query, 8);
const findFirstMatch = (query: string) => listMatches(query)[0]!;

describe('bundled cities', () => {
  it.each(LANGUAGES)('each gives a valid place in %s', (language) => {
    const invalidCities = cities.filter(
      (city) => !placeDraftSchema.safeParse(createCityDraft(city, language)).success,
    );

    expect(invalidCities).toEqual([]);
  });

  it.each([
    ['ar', /^[\u0621-\u0652 ]+$/],
    ['fa', /^(?:(?![يكة])[\u0621-\u06cc \u200c-])+$/],
    ['he', /^[\u05d0-\u05f3 \d-]+$/],
    ['en', /^[A-Za-zÀ-ÿğıİşŞ\d ‘’-]+$/],
  ] as const)('each has a name in the alphabet of %s', (language, alphabet) => {
    const names = cities.map((city) => city.names[language]);

    expect(names.filter((name) => !alphabet.test(name))).toEqual([]);
  });

  it('has Jericho below sea level', () => {
    expect(findFirstMatch('Jericho').elevationM).toBeLessThan(-200);
  });

  it('stores a missing elevation as null', () => {
    expect(findFirstMatch('Monaco').elevationM).toBeNull();
  });
});

describe('city search', () => {
  it.each([
    ['Cairo', ['القاهرة', 'قاهره', 'קהיר', 'Kahire', 'Le Caire', ' CAIRO ', 'cai']],
    ['Makkah', ['مكة', 'مكه', 'مكة المكرمة', 'مکه', 'מכה', 'Mekke', 'La Mecque', 'Mecca']],
    ['Madinah', ['المدينة', 'Medina', 'Médine']],
    ['Tehran', ['تهران', 'طهران', 'טהרן', 'Tahran', 'Téhéran']],
    ['Jerusalem', ['القدس', 'ירושלים', 'اورشلیم', 'Kudüs', 'Jérusalem']],
    ['Istanbul', ['İstanbul', 'istanbul', 'إسطنبول', 'استانبول', 'איסטנבול']],
    ['Fes', ['فاس', 'Fès', 'Fez']],
    ['Buraydah', ['Buraidah', 'بريده']],
    ['Jeddah', ['Jedda', 'Jiddah', 'جده']],
    ['Ramallah', ['رام الله', 'ramallah']],
    ['Khobar', ['Al-Khobar', 'AlKhobar']],
    ['Rabak', ['ربك']],
    ['Abu Dhabi', ['abudhabi', 'أبو ظبي', 'ابوظبي']],
    ['Deir al-Balah', ['دير البلح', 'ديرالبلح']],
    ['Kashan', ['کاشان', 'kashan']],
    ['Eslamshahr', ['اسلامشهر', 'اسلام شهر']],
    ['Mazar-i-Sharif', ['مزار شریف', 'Mazar-e Sharif']],
    ['Shefa-Amr', ['شفاعمرو', 'שפרעם', 'Shfaram']],
  ])('lists %s first for each of its spellings', (expectedName, queries) => {
    const mismatches = queries.filter((query) => findFirstMatch(query)?.names.en !== expectedName);

    expect(mismatches).toEqual([]);
  });

  it('lists cities of the same name by size', () => {
    const matches = listMatches('Tripoli');

    expect(matches.map((city) => city.countryCode)).toEqual(['LY', 'LB']);
  });

  it('does not match inside a word', () => {
    expect(listMatches('blanca')).toEqual([]);
  });

  it('omits a gazetteer row that is not a city', () => {
    expect(listMatches('Pasragad Branch')).toEqual([]);
  });
});
