import { applyLocale, getFormatter, i18n } from './i18n';
import { createLocale } from './locale';

const EVENING_MS = Date.parse('2027-02-20T18:19Z');
const DATE = { year: 2027, month: 1, day: 18 };

function activateLocale(language, { regionCode = 'EG', uses24HourClock = true } = {}) {
  applyLocale(createLocale(language, { regionCode, uses24HourClock }));
  return getFormatter();
}

describe('formatTime', () => {
  it.each([
    ['ar', 'EG', '١٨:١٩'],
    ['ar', 'MA', '18:19'],
    ['fa', 'IR', '۱۸:۱۹'],
    ['he', 'IL', '18:19'],
  ])('uses the digits of %s in %s', (language, regionCode, expectedText) => {
    expect(activateLocale(language, { regionCode }).formatTime(EVENING_MS, 'UTC')).toBe(
      expectedText,
    );
  });

  it.each([
    ['00:05', '12:05\u00A0AM'],
    ['12:05', '12:05\u00A0PM'],
    ['18:19', '6:19\u00A0PM'],
  ])('writes %s on a 12-hour clock', (time, expectedText) => {
    const { formatTime } = activateLocale('en', { uses24HourClock: false });

    expect(formatTime(Date.parse(`2027-02-20T${time}Z`), 'UTC')).toBe(expectedText);
  });
});

describe('formatDate', () => {
  it.each([
    ['en', 'Monday 18 January 2027'],
    ['ar', 'الاثنين ١٨ يناير ٢٠٢٧'],
    ['tr', '18 Ocak 2027 Pazartesi'],
  ])('follows the word order of %s', (language, expectedText) => {
    expect(activateLocale(language).formatDate(DATE, { hasWeekday: true, hasYear: true })).toBe(
      expectedText,
    );
  });
});

describe('the first day of a month', () => {
  it.each([
    ['fr', '1er mars'],
    ['en', '1 March'],
    ['ar', '١ مارس'],
  ])('is written in %s as %s', (language, expectedText) => {
    expect(activateLocale(language).formatDate({ year: 2027, month: 3, day: 1 })).toBe(
      expectedText,
    );
  });

  it('is an ordinal in a French Hijri date', () => {
    expect(activateLocale('fr').formatHijriDate({ year: 1448, month: 9, day: 1 })).toBe(
      '1er ramadan',
    );
  });
});

describe('formatDuration', () => {
  it.each([
    [2, 'دقيقتين'],
    [24, '٢٤ دقيقة'],
    [66, 'ساعة و٦ دقائق'],
    [180, '٣ ساعات'],
  ])('uses the Arabic plural forms for %d minutes', (durationMinutes, expectedText) => {
    expect(activateLocale('ar').formatDuration(durationMinutes)).toBe(expectedText);
  });
});

describe('formatNumber', () => {
  it.each([
    ['en', '4,791.7'],
    ['fr', '4\u00A0791,7'],
    ['tr', '4.791,7'],
    ['ar', '٤٧٩١٫٧'],
  ])('uses the separators of %s', (language, expectedText) => {
    expect(activateLocale(language).formatNumber(4791.693, 1)).toBe(expectedText);
  });

  it('drops the sign of a value that rounds to zero', () => {
    expect(activateLocale('en').formatNumber(-0.04, 1)).toBe('0.0');
  });

  it('keeps the minus on the left in right-to-left text', () => {
    expect(activateLocale('he').formatNumber(-3)).toBe('\u2066−3\u2069');
  });
});

describe('directions', () => {
  it('writes an azimuth that rounds to a full turn as 0°', () => {
    expect(activateLocale('en').formatAzimuth(359.7)).toBe('0°');
  });

  it.each([
    [243.8, 'WSW'],
    [355, 'N'],
  ])('names the compass point of %d°', (azimuthDeg, expectedText) => {
    expect(activateLocale('en').formatCompassPoint(azimuthDeg, 'short')).toBe(expectedText);
  });
});

describe('mixed-direction text', () => {
  it('keeps the digits of a Latin name', () => {
    expect(activateLocale('ar').localizeDigits('M44 على بعد 1.5 درجة')).toBe(
      'M44 على بعد ١٫٥ درجة',
    );
  });

  it('isolates an Arabic name in an English sentence', () => {
    expect(activateLocale('en').isolateValue('الرياض')).toBe('\u2067الرياض\u2069');
  });

  it('marks the direction of an Arabic sentence that starts with a Latin word', () => {
    activateLocale('ar');

    expect(i18n.t('units.kilometers', { value: 'x' })).toBe('\u200Fx كم');
  });
});
