import { expect, openApp, test } from './support/app';

/** Returns the centre of the name on the wheel's rim, once the wheel has stopped turning. */
async function locateRimName(page, name) {
  const label = page.getByRole('img').getByText(name, { exact: true });
  await (await label.elementHandle()).waitForElementState('stable');
  const { x, y, width, height } = await label.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** Scrolls a virtualised list until `locator`, which it may not have mounted yet, is attached. */
async function scrollUntilAttached(page, locator) {
  await page.mouse.move(200, 500);
  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await locator.count()).toBe(1);
  }).toPass();
}

test('acceptance check 12: the list has 28 mansions, exactly one of them current', async ({
  page,
}) => {
  await openApp(page, '/');
  await page.getByRole('tab', { name: 'Heritage' }).click();

  const rows = page.getByTestId('mansion-row');
  await scrollUntilAttached(page, rows.filter({ hasText: 'بطن الحوت' }));

  await expect(rows).toHaveCount(28);
  await expect(rows.filter({ hasText: 'Moon here now' })).toHaveText([/al-Thurayyā/]);
});

for (const [language, width] of [
  ['en', 390],
  ['ar', 320],
]) {
  test(`a tap on a sector opens its mansion in ${language} at ${width} pt`, async ({ page }) => {
    await page.setViewportSize({ width, height: 844 });
    await openApp(page, '/heritage', { language });

    const { x, y } = await locateRimName(page, 'الجبهة');
    await page.touchscreen.tap(x, y);

    await expect(page).toHaveURL(/\/mansions\/10\b/);
  });
}

test('the wheel is not mirrored in Arabic', async ({ page }) => {
  await openApp(page, '/heritage', { language: 'ar' });

  const nextMansion = await locateRimName(page, 'الدبران');
  const previousMansion = await locateRimName(page, 'البطين');

  expect(nextMansion.x).toBeLessThan(previousMansion.x);
});

test('search finds Aldebaran by transliteration, Arabic name and meaning', async ({ page }) => {
  await openApp(page, '/heritage');
  await page.getByRole('tab', { name: 'Star Names' }).click();
  const firstRow = page.getByTestId('star-row').first();

  for (const query of ['dabaran', 'الدبران', 'دبران', 'follower']) {
    await expect(firstRow).toContainText('Acamar');
    await page.getByRole('searchbox').pressSequentially(query);
    await expect(firstRow).toContainText('Aldebaran');
    await page.getByRole('button', { name: 'Clear search' }).click();
  }
});

test('a search from far down the list shows its best match', async ({ page }) => {
  await openApp(page, '/heritage');
  await page.getByRole('tab', { name: 'Star Names' }).click();
  await scrollUntilAttached(page, page.getByText('Altair', { exact: true }));

  await page.getByRole('searchbox').fill('s');

  await expect(page.getByText('Sirius', { exact: true })).toBeInViewport();
});
