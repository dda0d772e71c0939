import { MOON_COLORS } from '@/theme/body-style';

import { expect, openApp, test } from './support/app';
import { createTranslate } from './support/strings';

const TAB_KEYS = ['tabs.today', 'tabs.skyMap', 'tabs.qibla', 'tabs.heritage'];

const NATIVE_NAMES = { ar: 'العربية', he: 'עברית', fa: 'فارسی' };

async function getCenterX(locator) {
  const { x, width } = await locator.boundingBox();
  return x + width / 2;
}

/** Lists the words in Latin letters among all texts and screen reader labels. */
function listLatinWords(page) {
  return page.locator('#root').evaluate((root) => {
    const labels = [...root.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel);
    return [...new Set([root.innerText, ...labels].join(' ').match(/\p{Script=Latin}+/gu))];
  });
}

for (const [language, nativeName] of Object.entries(NATIVE_NAMES)) {
  const t = createTranslate(language);

  test(`acceptance check 11: every tab is right-to-left and translated in ${language}`, async ({
    page,
  }) => {
    await openApp(page, '/settings');
    await page.getByRole('button', { name: 'Language' }).click();
    const reloadPromise = page.waitForEvent('load');
    await page.getByRole('radio', { name: nativeName }).click();
    await reloadPromise;
    await page.goto('/');

    for (const key of TAB_KEYS) {
      await page.getByRole('tab', { name: t(key), exact: true }).click();
      await expect(page.getByRole('img').first()).toBeVisible();

      const settingsButton = page.getByRole('button', { name: t('common.settings') });
      expect(await getCenterX(settingsButton)).toBeLessThan(50);
      expect(await listLatinWords(page)).toEqual(['Riyadh']);
    }
  });

  test(`the tabs run from right to left in ${language}`, async ({ page }) => {
    await openApp(page, '/', { language });

    const positions = await Promise.all(
      TAB_KEYS.map((key) => getCenterX(page.getByRole('tab', { name: t(key) }))),
    );

    expect(positions).toEqual(positions.toSorted((first, second) => second - first));
  });

  test(`the dial keeps east to the right of west in ${language}`, async ({ page }) => {
    await openApp(page, '/qibla', { language, compass: 'missing' });
    const locateCardinal = (key) =>
      getCenterX(page.getByRole('img').getByText(t(key), { exact: true }));

    expect(await locateCardinal('cardinals.e')).toBeGreaterThan(
      await locateCardinal('cardinals.w'),
    );
  });

  test(`the waxing Moon stays lit on its right in ${language}`, async ({ page }) => {
    await openApp(page, '/', { language, now: '2027-01-12T19:30+03:00' });

    const litPartX = await getCenterX(page.locator(`path[fill="${MOON_COLORS.lit}"]`));
    const discX = await getCenterX(page.locator(`circle[fill="${MOON_COLORS.unlit}"]`));

    expect(litPartX).toBeGreaterThan(discX);
  });
}
