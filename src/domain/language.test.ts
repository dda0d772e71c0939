import { chooseLanguage, getDirection, LANGUAGES } from './language';

describe('chooseLanguage', () => {
  it('takes the first supported system language', () => {
    expect(chooseLanguage(['de', 'tr', 'ar'])).toBe('tr');
  });

  it('reads the withdrawn code iw as Hebrew', () => {
    expect(chooseLanguage(['iw'])).toBe('he');
  });

  it('falls back to English', () => {
    expect(chooseLanguage(['ja'])).toBe('en');
  });
});

describe('getDirection', () => {
  it('is right-to-left for Arabic, Hebrew and Persian only', () => {
    expect(LANGUAGES.filter((language) => getDirection(language) === 'rtl')).toEqual([
      'ar',
      'he',
      'fa',
    ]);
  });
});
