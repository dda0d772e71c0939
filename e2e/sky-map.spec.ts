import englishStars from '../assets/locales/en/stars.json';
import { computeReferencePosition, defineReferenceStar, RIYADH } from '../tests/reference-sky';
import { expect, openApp, restartApp, test } from './support/app';
import {
  getExpectedPoint,
  getMapCenter,
  hasBrightStarAt,
  hasSkyAt,
  pinchMap,
  selectOnMap,
  waitForStillMap,
} from './support/sky-map';
import { createTranslate } from './support/strings';

const SIRIUS = { rightAscensionDeg: 101.287, declinationDeg: -16.716 };
const EVENING = '2027-01-18T19:30+03:00';

/** Of the World Magnetic Model 2025. */
const RIYADH_DECLINATION_DEG = 3;

/** Returns where Sirius belongs on the whole disc, when that is turned clockwise by `rotationDeg`. */
function locateSirius(page, { isoInstant = EVENING, rotationDeg = 0 } = {}) {
  const position = computeReferencePosition(
    defineReferenceStar(SIRIUS),
    Date.parse(isoInstant),
    RIYADH,
  );
  return getExpectedPoint(page, { ...position, azimuthDeg: position.azimuthDeg - rotationDeg });
}

const expectStarAt = (page, point) => expect.poll(() => hasBrightStarAt(page, point)).toBe(true);

for (const language of ['en', 'ar']) {
  test(`Sirius is drawn at its expected position, with east on the left, in ${language}`, async ({
    page,
  }) => {
    await openApp(page, '/sky-map', { language });
    const point = await locateSirius(page);
    const center = await getMapCenter(page);

    await expectStarAt(page, point);
    expect(point.x).toBeLessThan(center.x);
    expect(await hasBrightStarAt(page, { ...point, x: 2 * center.x - point.x })).toBe(false);
  });
}

test('acceptance check 5: a tapped star opens its details and becomes a favorite', async ({
  page,
}) => {
  await openApp(page, '/sky-map');
  const point = await locateSirius(page);
  await expectStarAt(page, point);

  await page.touchscreen.tap(point.x + 4, point.y - 4);

  await expect(page).toHaveURL(/objects\/star-32349$/);
  await expect(page.getByText('الشعرى').first()).toBeVisible();
  await expect(page.getByText(englishStars[32349].story)).toBeVisible();

  await page.getByRole('button', { name: 'Add to Favorites' }).click();
  await page.getByRole('button', { name: 'Back' }).click();
  await expectStarAt(page, point);
  await page.getByRole('tab', { name: 'Heritage' }).click();
  await page.getByRole('button', { name: 'Favorites' }).first().click();

  await expect(page).toHaveURL(/favorites$/);
  await expect(page.getByRole('button', { name: /^Sirius/ })).toBeVisible();
});

test('acceptance check 5: a star opens after the map is turned and zoomed about it', async ({
  page,
}) => {
  await openApp(page, '/sky-map');
  await expectStarAt(page, await locateSirius(page));

  // The first 6° start the gesture.
  await pinchMap(page, await getMapCenter(page), { rotationDeg: -64 });
  const point = await locateSirius(page, { rotationDeg: -58 });
  await expectStarAt(page, point);
  const rimPoint = { x: 4, y: point.y };
  expect(await hasSkyAt(page, rimPoint)).toBe(false);

  await pinchMap(page, point, { scale: 5 });
  await expect.poll(() => hasSkyAt(page, rimPoint)).toBe(true);
  await page.touchscreen.tap(point.x, point.y);

  await expect(page).toHaveURL(/objects\/star-32349$/);
});

test('acceptance check 6: the time slider moves the sky by six hours, and Now restores it', async ({
  page,
}) => {
  await openApp(page, '/sky-map');
  const eveningPoint = await locateSirius(page);
  await expectStarAt(page, eveningPoint);
  const slider = page.getByRole('slider');
  const { x, y, width } = await slider.boundingBox();

  await page.mouse.move(x + width - 10, y + 20);
  await page.mouse.down();
  // The first move starts the drag; the second is six hours of 20 points.
  await page.mouse.move(x + width - 15, y + 20);
  await page.mouse.move(x + width - 135, y + 20, { steps: 6 });
  await page.mouse.up();

  await expect(slider).toHaveAttribute('aria-valuetext', '01:30, Tue 19 Jan 2027');
  await expectStarAt(page, await locateSirius(page, { isoInstant: '2027-01-19T01:30+03:00' }));
  expect(await hasBrightStarAt(page, eveningPoint)).toBe(false);

  await page.getByRole('button', { name: 'Now' }).click();

  await expect(slider).toHaveAttribute('aria-valuetext', /^19:3\d, Mon 18 Jan 2027$/);
  await expectStarAt(page, eveningPoint);
});

test('a mansion below the horizon is shown at a later time, and Now returns', async ({ page }) => {
  await openApp(page, '/heritage');
  await page.getByRole('tab', { name: 'Lunar Mansions' }).click();
  await page.getByRole('button', { name: /al-Simāk/ }).click();

  await page.getByRole('button', { name: 'Show on map' }).click();

  await expect(page.getByText('Time moved: it was below the horizon.')).toBeVisible();
  await expect(page.getByText(/Highest in the dark: Tuesday at 05:\d\d/)).toBeVisible();
  await expect(page.getByText('To the south, 54° up')).toBeVisible();
  await expect(page.getByTestId('tab-bar')).toHaveCount(1);
  const rimPoint = { x: 4, y: (await getMapCenter(page)).y - 130 };
  await expect.poll(() => hasSkyAt(page, rimPoint)).toBe(true);

  await page.getByRole('button', { name: 'Now', exact: true }).click();

  await expect(page.getByText('Below the horizon', { exact: true })).toBeVisible();
  await expectStarAt(page, await locateSirius(page));

  await page.getByRole('button', { name: 'Details' }).click();

  await expect(page).toHaveURL(/mansions\/14$/);
});

test('a constellation opens from its label', async ({ page }) => {
  await openApp(page, '/sky-map');
  await selectOnMap(page, createTranslate('en'), 'auriga');
  await expect(page.getByRole('button', { name: 'Details' })).toBeVisible();
  const { x, y } = await getMapCenter(page);
  await waitForStillMap(page);

  await page.touchscreen.tap(x, y);

  await expect(page).toHaveURL(/objects\/constellation-Aur$/);
});

test('the map turns with a magnetometer and an accelerometer alone', async ({ page }) => {
  const locateFacing = (magneticHeadingDeg) =>
    locateSirius(page, { rotationDeg: magneticHeadingDeg + RIYADH_DECLINATION_DEG - 180 });
  await openApp(page, '/sky-map', { magneticHeadingDeg: 90 });

  await page.getByRole('button', { name: 'Follow the compass' }).click();
  await expectStarAt(page, await locateFacing(90));

  await page.evaluate(() => window.standIns.sensors.setMagneticHeading(340));
  await expectStarAt(page, await locateFacing(340));
});

test('a layer stays off after a restart', async ({ page }) => {
  await openApp(page, '/sky-map');
  await page.getByRole('button', { name: 'Layers' }).click();
  await page.getByRole('switch', { name: 'Constellation lines' }).click();

  await restartApp(page);
  await page.getByRole('button', { name: 'Layers' }).click();

  await expect(page.getByRole('switch', { name: 'Constellation lines' })).not.toBeChecked();
});
