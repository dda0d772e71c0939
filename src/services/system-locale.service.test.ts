import { getCalendars, getLocales } from 'expo-localization';

import { deviceSystemLocale } from './system-locale.service';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

describe('getSystemLocale', () => {
  it('reads the languages, region, clock and zone of the phone', () => {
    getLocales.mockReturnValue([
      { languageCode: 'ar', regionCode: 'MA' },
      { languageCode: 'fr', regionCode: 'FR' },
    ]);
    getCalendars.mockReturnValue([{ uses24hourClock: false, timeZone: 'Africa/Casablanca' }]);

    expect(deviceSystemLocale.getSystemLocale()).toEqual({
      languageCodes: ['ar', 'fr'],
      regionCode: 'MA',
      uses24HourClock: false,
      timeZone: 'Africa/Casablanca',
    });
  });

  it('tolerates a phone that reports none of them', () => {
    getLocales.mockReturnValue([{ languageCode: null, regionCode: null }]);
    getCalendars.mockReturnValue([{ uses24hourClock: null, timeZone: null }]);

    expect(deviceSystemLocale.getSystemLocale()).toEqual({
      languageCodes: [],
      regionCode: null,
      uses24HourClock: true,
      timeZone: null,
    });
  });
});
