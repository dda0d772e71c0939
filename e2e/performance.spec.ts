import { LANGUAGES } from '@/domain/language';

import englishStrings from '../assets/locales/en/app.json';
import { TEST_SCENARIO } from '../dev/scenario/scenario';
import { expect, openApp, resumeAppAt, test } from './support/app';
import { listEvaluatedAssets } from './support/evaluated-assets';
import {
  countRenders,
  installRenderMonitor,
  waitForIdleRendering,
  wasRendered,
} from './support/render-monitor';
import { getMapCenter, pinchMap } from './support/sky-map';

const TEXT_ASSET_PATHS = [
  'data/cities.json',
  ...LANGUAGES.flatMap((language) =>
    ['app', 'constellations', 'mansions', 'stars'].map(
      (name) => `locales/${language}/${name}.json`,
    ),
  ),
];

/** An animation records at least this many pictures, even on a busy machine. */
const MIN_ANIMATION_PICTURE_COUNT = 3;

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const clickButton = (page, name) => page.getByRole('button', { name }).click();
const advanceMinute = (page) => page.clock.fastForward('01:00');
const getSensorSubscriberCount = (page) =>
  page.evaluate(() => window.standIns.sensors.getSubscriberCount());
const setHeading = (page, headingDeg) =>
  page.evaluate((value) => window.standIns.sensors.setMagneticHeading(value), headingDeg);

async function expectNotRendered(locators) {
  for (const locator of locators) expect(await wasRendered(locator), String(locator)).toBe(false);
}

/** Resets the clock to the start of the minute first, so that no minute tick is counted. */
async function expectAnimationWithoutCommits(page, action) {
  await resumeAppAt(page, TEST_SCENARIO.now);
  const { commitCount, pictureCount } = await countRenders(page, action);
  expect(pictureCount).toBeGreaterThanOrEqual(MIN_ANIMATION_PICTURE_COUNT);
  expect(commitCount).toBe(0);
}

test.describe('data is parsed on first use', () => {
  for (const language of ['en', 'ar']) {
    test(`Today parses only its own strings and the mansion texts in ${language}`, async ({
      page,
    }) => {
      const assetPaths = await listEvaluatedAssets(page, TEXT_ASSET_PATHS, async () => {
        await openApp(page, '/', { language, notify: ['fajr'] });
        await page.waitForFunction(() => window.standIns.notifications.getPendingRequests().length);
      });

      expect(assetPaths).toEqual([
        `locales/${language}/app.json`,
        `locales/${language}/mansions.json`,
      ]);
    });
  }

  for (const [path, scenario, expectedAssetPath] of [
    ['/objects/star-32349', { language: 'ar' }, 'locales/ar/stars.json'],
    ['/onboarding/city', { places: undefined }, 'data/cities.json'],
  ]) {
    test(`${path} parses ${expectedAssetPath}`, async ({ page }) => {
      const assetPaths = await listEvaluatedAssets(page, TEXT_ASSET_PATHS, () =>
        openApp(page, path, scenario),
      );

      expect(assetPaths).toContain(expectedAssetPath);
    });
  }
});

test.describe('animation frames cause no React commit', () => {
  test.beforeEach(({ page }) => installRenderMonitor(page));

  test('a pinch and a rotation of the map', async ({ page }) => {
    await openApp(page, '/sky-map');
    const center = await getMapCenter(page);

    // The first zoom renders the button that returns to the whole sky.
    const firstZoom = await countRenders(page, () => pinchMap(page, center, { scale: 2 }));
    expect(firstZoom.commitCount).toBeGreaterThan(0);

    await expectAnimationWithoutCommits(page, () => pinchMap(page, center, { scale: 2 }));
    await expectAnimationWithoutCommits(page, () => pinchMap(page, center, { rotationDeg: 60 }));
  });

  test('the map following the compass', async ({ page }) => {
    await openApp(page, '/sky-map');
    const activation = await countRenders(page, () =>
      page.getByRole('button', { name: 'Follow the compass' }).click(),
    );
    expect(activation.commitCount).toBeGreaterThan(0);

    await expectAnimationWithoutCommits(page, () => setHeading(page, 300));
  });

  test('the Qibla dial, which turns while only its hint renders', async ({ page }) => {
    await openApp(page, '/qibla');
    await page.getByText('Turn right 32°').waitFor();
    const dialFace = page.getByTestId('qibla-dial-face');
    const initialStyle = await dialFace.getAttribute('style');

    await countRenders(page, async () => {
      await setHeading(page, 141);
      await page.getByText('Turn right 100°').waitFor();
    });

    await expect(dialFace).not.toHaveAttribute('style', initialStyle);
    expect(await wasRendered(page.getByText('Turn right 100°'))).toBe(true);
    await expectNotRendered([page.getByRole('img', { name: /Compass dial/ })]);
  });
});

test('a time step renders the ruler, but not the canvas or the buttons', async ({ page }) => {
  await installRenderMonitor(page);
  await openApp(page, '/sky-map');
  const stepButton = page.getByRole('button', { name: englishStrings.skyMap.time.later.hour });

  const { pictureCount } = await countRenders(page, () => stepButton.click());

  expect(pictureCount).toBeGreaterThan(0);
  expect(await wasRendered(page.getByRole('slider'))).toBe(true);
  await expectNotRendered([
    page.getByRole('img', { name: 'Map of the sky' }),
    page.getByRole('radiogroup'),
    page.getByRole('button', { name: 'Now', exact: true }),
  ]);
});

test.describe('the minute tick', () => {
  test.beforeEach(async ({ page }) => {
    await installRenderMonitor(page);
    await page.clock.install();
  });

  test("renders Today's countdown, but not its header, timetable or tab bar", async ({ page }) => {
    await openApp(page, '/');

    await countRenders(page, () => advanceMinute(page));

    expect(await wasRendered(page.getByRole('timer'))).toBe(true);
    await expectNotRendered([
      page.getByRole('button', { name: 'change place' }),
      page.getByRole('button', { name: /1448/ }),
      page.getByRole('listitem').filter({ hasText: 'Fajr' }),
      page.getByRole('listitem').filter({ hasText: 'Isha' }),
      page.getByTestId('tab-bar'),
    ]);
  });

  test("renders the mansion wheel's hub, but not its labels or the rows", async ({ page }) => {
    await openApp(page, '/heritage');
    const wheel = page.getByRole('img').filter({ hasText: 'الجبهة' });

    await countRenders(page, () => advanceMinute(page));

    expect(await wasRendered(wheel)).toBe(true);
    await expectNotRendered([wheel.getByText('الجبهة'), page.getByTestId('mansion-row').first()]);
  });

  test('renders nothing on tabs out of focus, whose sensors are off', async ({ page }) => {
    await openApp(page, '/sky-map');
    await page.getByRole('button', { name: 'Follow the compass' }).click();
    const focusedCounts = await countRenders(page, () => advanceMinute(page));
    expect(focusedCounts.commitCount).toBeGreaterThan(0);
    expect(focusedCounts.pictureCount).toBeGreaterThan(0);
    expect(await getSensorSubscriberCount(page)).toBe(1);

    for (const name of ['Today', 'Qibla', 'Heritage']) await openTab(page, name);
    await page.getByRole('button', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^About/ }).click();
    const blurredCounts = await countRenders(page, async () => {
      await setHeading(page, 300);
      await advanceMinute(page);
    });

    expect(blurredCounts).toEqual({ commitCount: 0, pictureCount: 0 });
    expect(await getSensorSubscriberCount(page)).toBe(0);
  });
});

test.describe('tabs out of focus', () => {
  test.beforeEach(async ({ page }) => {
    await installRenderMonitor(page);
    await openApp(page, '/', { places: ['riyadh', 'cairo'] });
    for (const name of ['Sky Map', 'Qibla', 'Heritage', 'Today']) {
      await openTab(page, name);
      await waitForIdleRendering(page);
    }
  });

  async function expectNoTabRendered(page, action) {
    const { commitCount, pictureCount } = await countRenders(page, action);
    expect(commitCount).toBeGreaterThan(0);
    expect(pictureCount).toBe(0);
    await expectNotRendered([
      page.getByTestId('prayer-time-fajr'),
      page.getByTestId('sky-map-viewport').locator('..'),
      page.getByTestId('qibla-dial-face'),
      page.getByTestId('mansion-list'),
    ]);
  }

  test('do not render when red mode is turned on', async ({ page }) => {
    await clickButton(page, 'Settings');

    await expectNoTabRendered(page, () => page.getByRole('switch', { name: /red/i }).click());
  });

  test('do not render when the language changes', async ({ page }) => {
    await clickButton(page, 'Settings');
    await clickButton(page, 'Language');

    await expectNoTabRendered(page, () => page.getByRole('radio', { name: 'Français' }).click());
  });

  test('do not render when the method changes', async ({ page }) => {
    await clickButton(page, 'Settings');
    await clickButton(page, 'Method');

    await expectNoTabRendered(page, () =>
      page.getByRole('radio', { name: 'Muslim World League' }).click(),
    );
  });

  test('do not render when the active place changes', async ({ page }) => {
    await clickButton(page, 'change place');

    await expectNoTabRendered(page, () => page.getByRole('radio', { name: 'Cairo' }).click());
  });
});
