import { LANGUAGES } from '@/domain/language';

import { expect, openApp, test } from './support/app';

test('acceptance check 7: a cached declaration sets the Hijri date and shows the official badge', async ({
  page,
}) => {
  // Egypt's sample declaration starts Ramadan on 9 February, a day after the Umm al-Qura table.
  await openApp(page, '/', { places: ['cairo'], feedAgeDays: 0, now: '2027-02-20T12:00+02:00' });

  const dateButton = page.getByRole('button', { name: /Ramadan 1448/ });
  await expect(dateButton).toContainText('12 Ramadan 1448');
  await expect(dateButton).toContainText('Official');
});

for (const language of LANGUAGES) {
  test(`all six times stay on screen under the banner and the crescent card: ${language}`, async ({
    page,
  }) => {
    await openApp(page, '/', { language, feedAgeDays: 0, now: '2027-02-08T18:00+03:00' });

    await expect(page.getByRole('timer')).toBeInViewport({ ratio: 1 });
    await expect(page.getByTestId('prayer-time-isha')).toBeInViewport({ ratio: 1 });
  });
}

test('all six times stay on a 320×568 screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/', { language: 'ar' });

  await expect(page.getByTestId('prayer-time-isha')).toBeInViewport({ ratio: 1 });
});
