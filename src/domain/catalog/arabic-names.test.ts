import { loadMansions } from '@/domain/mansions/load-mansions';

import { BODY_ARABIC_NAMES, getArabicName } from './arabic-names';
import { loadConstellations } from './load-constellations';
import { findNamedStar, loadNamedStars } from './load-named-stars';

describe('getArabicName', () => {
  it.each([
    [{ kind: 'star', hip: 32349 }, 'الشعرى اليمانية', 'al-Shi‘rā al-Yamānīyah'],
    [{ kind: 'planet', body: 'mars' }, 'المريخ', 'al-Mirrīkh'],
    [{ kind: 'constellation', constellationId: 'Ori' }, 'الجبار', 'al-Jabbār'],
    [{ kind: 'mansion', index: 28 }, 'بطن الحوت', 'Bat\u0323n al-H\u0323ūt'],
  ] as const)('names %j', (object, nameArabic, translit) => {
    expect(getArabicName(object)).toMatchObject({ nameArabic, translit });
  });

  it.each([
    ['Acrux', 60718],
    ['an unnamed star', 107],
  ])('returns null for %s', (_name, hip) => {
    expect(getArabicName({ kind: 'star', hip })).toBeNull();
  });
});

describe('transliterations', () => {
  it('use only characters that the Latin font has', () => {
    const names = [
      ...Object.values(BODY_ARABIC_NAMES),
      ...loadConstellations(),
      ...loadNamedStars().flatMap((star) => [star, star.sourcePhrase]),
      ...loadMansions().flatMap((mansion) => [mansion, mansion.season, ...mansion.otherNames]),
    ];
    expect(
      names
        .map((name) => name?.translit)
        .join('')
        .replace(/[a-zāīū\u0323‘’ -]/gi, ''),
    ).toBe('');
  });
});

describe('loadNamedStars', () => {
  it('holds 251 stars', () => {
    expect(loadNamedStars()).toHaveLength(251);
  });

  it('has a source phrase only where it differs from the Arabic name', () => {
    expect(findNamedStar(21421)).toMatchObject({ name: 'Aldebaran', sourcePhrase: null });
    expect(findNamedStar(65477)).toMatchObject({
      name: 'Alcor',
      translit: 'al-Suhā',
      sourcePhrase: { nameArabic: expect.any(String) },
    });
  });
});
