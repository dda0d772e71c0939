import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';
import { PNG } from 'pngjs';

import type { Translate } from './strings';

/** The horizon ring and its margin, between the disc and the edge of the viewport. */
const DISC_INSET = 23;
const STAR_SEARCH_RADIUS = 3;
const GESTURE_STEP_COUNT = 16;

/** Searches the map and chooses the first result. */
export async function selectOnMap(page: Page, t: Translate, query: string) {
  await page.getByRole('button', { name: t('skyMap.search.title') }).click();
  await page.getByRole('searchbox').fill(query);
  await page
    .getByRole('heading', { name: t('skyMap.search.aboveHorizon') })
    .waitFor({ state: 'detached' });
  await page.getByTestId('sky-search-results').getByRole('button').first().click();
}

export async function getMapCenter(page: Page) {
  const { x, y, width, height } = await page.getByTestId('sky-map-viewport').boundingBox();
  return { x: x + width / 2, y: y + height / 2, radius: Math.min(width, height) / 2 - DISC_INSET };
}

/** Returns where a position belongs on the whole disc, with north at the top and east on the left. */
export async function getExpectedPoint(page: Page, { altitudeDeg, azimuthDeg }) {
  const { x, y, radius } = await getMapCenter(page);
  const distance = radius * Math.tan(((90 - altitudeDeg) * Math.PI) / 360);
  const azimuthRad = (azimuthDeg * Math.PI) / 180;
  return { x: x - distance * Math.sin(azimuthRad), y: y - distance * Math.cos(azimuthRad) };
}

/** Returns whether a bright star's disc, which is larger than any stroke of a letter, covers `point`. */
export async function hasBrightStarAt(page: Page, point) {
  const size = 2 * STAR_SEARCH_RADIUS;
  const clip = {
    x: Math.round(point.x) - STAR_SEARCH_RADIUS,
    y: Math.round(point.y) - STAR_SEARCH_RADIUS,
    width: size,
    height: size,
  };
  const { data } = PNG.sync.read(await page.screenshot({ clip }));
  const brightPixelCount = data.filter((value, offset) => offset % 4 === 1 && value > 170).length;
  return brightPixelCount >= (size * size) / 2;
}

/** Moves two fingers about `focus`: apart by `scale`, and clockwise by `rotationDeg`. */
export async function pinchMap(page: Page, focus, { scale = 1, rotationDeg = 0 }) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = (fraction) => {
    const distance = 30 * scale ** fraction;
    const angleRad = (rotationDeg * fraction * Math.PI) / 180;
    return [1, -1].map((side, id) => ({
      id,
      x: focus.x + side * distance * Math.cos(angleRad),
      y: focus.y + side * distance * Math.sin(angleRad),
    }));
  };

  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(0),
  });
  for (let step = 1; step <= GESTURE_STEP_COUNT; step++) {
    const touchPoints = getTouchPoints(step / GESTURE_STEP_COUNT);
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Returns whether `point` has the blue of the sky rather than the black around the disc. */
export async function hasSkyAt(page: Page, point) {
  const { data } = PNG.sync.read(
    await page.screenshot({ clip: { ...point, width: 2, height: 2 } }),
  );
  return data[2] > 18;
}

/** Waits until two consecutive screenshots are equal. */
export async function waitForStillMap(page: Page) {
  await expect
    .poll(async () => {
      const screenshot = await page.screenshot();
      await page.waitForTimeout(300);
      return screenshot.equals(await page.screenshot());
    })
    .toBe(true);
}
