import { MOON_COLORS } from '@/theme/body-style';

import { expect, openApp, test } from './support/app';
import { causeRenderError } from './support/render-error';
import { createTranslate } from './support/strings';

const FIRST_EVENING = '2027-02-07T17:50+03:00';

test('acceptance check 8: the day of a conjunction shows the Yallop class and the Odeh zone', async ({
  page,
}) => {
  await openApp(page, '/', { now: '2027-03-08T10:00+03:00' });

  await page.getByRole('button', { name: 'This evening’s crescent' }).click();

  await expect(page.getByText(/Mon 8 Mar, 12:(29|30)/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Yallop class F' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Odeh zone: Not visible' })).toBeVisible();
});

test('acceptance check 8: the day of a conjunction is "not possible tonight" when the Moon sets first', async ({
  page,
}) => {
  await openApp(page, '/', { now: '2027-02-06T10:00+03:00' });

  await page.getByRole('button', { name: '29 Sha‘bān 1448' }).click();

  await expect(page.getByText(/Sat 6 Feb, 18:5[67]/)).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Not possible tonight' })).toBeVisible();
  await expect(page.getByText(/^−\d+ min$/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Yallop' })).toHaveCount(0);
});

test('Arabic mirrors the scales but not the horizon', async ({ page }) => {
  await openApp(page, '/crescent', { now: FIRST_EVENING, language: 'ar', region: 'MA' });
  const getTextX = async (text) => (await page.getByText(text).boundingBox()).x;

  expect(await getTextX(/^A$/)).toBeLessThan(await getTextX(/^F$/));
  expect(await getTextX('250°')).toBeLessThan(await getTextX('265°'));
});

for (const [placeId, expectedSide] of Object.entries({ riyadh: 'right', sydney: 'left' })) {
  test(`the waxing Moon over ${placeId} is lit on its ${expectedSide}`, async ({ page }) => {
    await openApp(page, '/crescent', { now: '2027-02-13T06:00Z', places: [placeId] });

    const { x, width } = await page.locator(`path[fill="${MOON_COLORS.lit}"]`).boundingBox();

    expect(x + width / 2 < page.viewportSize().width / 2 ? 'left' : 'right').toBe(expectedSide);
  });
}

test('a render error shows the translated screen, and retry returns to Today', async ({ page }) => {
  await openApp(page, '/crescent', { now: FIRST_EVENING, language: 'fr' });
  await causeRenderError(page, createTranslate('fr'));
  await expect(page.getByRole('heading')).toHaveText('Une erreur s’est produite');

  await page.getByRole('button', { name: 'Réessayer' }).click();

  await expect(page.getByTestId('prayer-time-fajr')).toBeVisible();
});
