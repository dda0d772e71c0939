import { searchEntries } from '../search/search-index';
import { isValidTimeZone } from '../time/time-zone';
import { createTimeZoneSearchIndex } from './time-zone-options';

describe('createTimeZoneSearchIndex', () => {
  it.each([
    ['en', 'Asia/Riyadh', 'Asia/Riyadh'],
    ['en', 'new york', 'America/New_York'],
    ['en', 'chatham', 'Pacific/Chatham'],
    ['en', 'Thailand', 'Asia/Bangkok'],
    ['en', 'utc', 'UTC'],
    ['ar', 'السعودية', 'Asia/Riyadh'],
    ['ar', 'مكة', 'Asia/Riyadh'],
    ['ar', 'الكويت', 'Asia/Kuwait'],
    ['fa', 'ایران', 'Asia/Tehran'],
    ['fr', 'Maroc', 'Africa/Casablanca'],
    ['he', 'קהיר', 'Africa/Cairo'],
    ['tr', 'Almanya', 'Europe/Berlin'],
  ] as const)('in %s, finds %j as %s', (language, query, expectedTimeZone) => {
    const [firstMatch] = searchEntries(createTimeZoneSearchIndex(language), query);

    expect(firstMatch?.timeZone).toBe(expectedTimeZone);
  });

  it('lists only zones that a place may have', () => {
    const { entries } = createTimeZoneSearchIndex('en');

    expect(entries.filter(({ timeZone }) => !isValidTimeZone(timeZone))).toEqual([]);
  });
});
