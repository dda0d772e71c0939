import type { Page } from '@playwright/test';
import { expect, test as baseTest } from '@playwright/test';

import type { ScenarioInput } from '../../dev/scenario/scenario';
import { TEST_SCENARIO } from '../../dev/scenario/scenario';

async function runWithoutPageErrors(page: Page, runTest: (page: Page) => Promise<void>) {
  const errors: string[] = [];
  const recordError = (error: Error) => errors.push(error.stack ?? error.message);
  page.on('pageerror', recordError);
  await runTest(page);
  page.off('pageerror', recordError);
  expect(errors).toEqual([]);
}

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: ({ page }, runTest) => runWithoutPageErrors(page, runTest),
});

/**
 * The same with one page for each worker, which compiles the bundle once instead of for every
 * test. `openApp` replaces all stored data, so the tests stay independent.
 */
export const sharedPageTest = baseTest.extend<object, { workerPage: Page }>({
  workerPage: [
    async ({ browser }, runWorker, { project }) => {
      const { baseURL, deviceScaleFactor, hasTouch } = project.use;
      await runWorker(await browser.newPage({ baseURL, deviceScaleFactor, hasTouch }));
    },
    { scope: 'worker' },
  ],
  page: async ({ workerPage, viewport }, runTest) => {
    await workerPage.goto('about:blank');
    await workerPage.setViewportSize(viewport!);
    await runWithoutPageErrors(workerPage, runTest);
  },
});

export { expect };

/** Tall phones have a notch and a home bar; short ones have a status bar only. */
async function emulateSafeArea(page: Page) {
  const insets = page.viewportSize()!.height > 700 ? { top: 47, bottom: 34 } : { top: 20 };
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Loads the page at `path`, in the test scenario with `overrides`. */
export async function loadPage(page: Page, path: string, overrides: ScenarioInput = {}) {
  const parameters = Object.entries({ ...TEST_SCENARIO, ...overrides })
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, String(value)]);

  await emulateSafeArea(page);
  await page.goto(`${path}${path.includes('?') ? '&' : '?'}${new URLSearchParams(parameters)}`);
}

/** Launches the app at `path`, and waits for its first screen. */
export async function openApp(page: Page, path: string, overrides: ScenarioInput = {}) {
  await loadPage(page, path, overrides);
  await waitForApp(page);
}

/** Closes the app and launches it again with what it stored. */
export async function restartApp(page: Page) {
  await page.reload();
  await waitForApp(page);
}

async function waitForApp(page: Page) {
  await page.getByRole('button').first().waitFor({ timeout: 60_000 });
}

/** Moves the phone's clock and returns the app to the foreground. */
export async function resumeAppAt(page: Page, isoInstant: string) {
  await page.evaluate((instant) => {
    window.standIns.clock.setNow(instant);
    window.standIns.appState.emitForeground();
  }, isoInstant);
}
