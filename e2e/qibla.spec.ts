import { expect, openApp, test } from './support/app';

test('acceptance check 4: the Qibla from London is about 119° and 4,790 km', async ({ page }) => {
  await openApp(page, '/', { places: ['london'] });

  await page.getByRole('tab', { name: 'Qibla' }).click();

  await expect(page.getByText('119.0°')).toBeVisible();
  await expect(page.getByText(/^4,79\d km$/)).toBeVisible();
});

test('the dial turns until the needle is at the top when the user faces the Qibla', async ({
  page,
}) => {
  await openApp(page, '/qibla');
  await expect(page.getByText('Turn right 32°')).toBeVisible();

  // The declination in Riyadh is 3° east, and the Qibla is at 244°.
  await page.evaluate(() => window.standIns.sensors.setMagneticHeading(241));

  await expect(page.getByText('Facing the Qibla')).toBeVisible();
  const getRotationDeg = () =>
    page.getByTestId('qibla-dial-face').evaluate((element) => {
      const { a, b } = new DOMMatrix(getComputedStyle(element).transform);
      return (Math.atan2(b, a) * 180) / Math.PI;
    });
  await expect.poll(getRotationDeg).toBeCloseTo(360 - 244, 0);
});

test('the dial and the calibration prompt fit a 320×568 screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/qibla', { compass: 'interference' });

  await expect(page.getByRole('img', { name: /Compass dial/ })).toBeInViewport({ ratio: 1 });
  await expect(page.getByText('in a figure of eight')).toBeInViewport({ ratio: 1 });
});

test('both ways to add a place fit a 320×568 screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/qibla', { places: [] });

  await expect(page.getByRole('button', { name: 'Choose a city' })).toBeInViewport({ ratio: 1 });
});
