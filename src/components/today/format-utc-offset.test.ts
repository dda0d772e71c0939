import { formatUtcOffset } from './format-utc-offset';

test.each([
  [0, 'UTC'],
  [180, 'UTC+3'],
  [210, 'UTC+3:30'],
  [-210, 'UTC−3:30'],
])('formats an offset of %i minutes as %s', (offsetMinutes, expectedText) => {
  expect(formatUtcOffset(offsetMinutes)).toBe(expectedText);
});
