import type { Page } from '@playwright/test';

import type { Translate } from './strings';

/**
 * Makes the Crescent screen of a first-crescent evening throw an error whose message names the
 * place. Stepping back mounts the next crescent's card, which reads the clock as it renders.
 */
export async function causeRenderError(page: Page, t: Translate) {
  const restoreClock = await page.evaluateHandle(() => {
    const { clock } = window.standIns;
    const { getNowMs } = clock;
    clock.getNowMs = () => {
      throw new RangeError('No time for Riyadh at 24.7, 46.7');
    };
    return () => void Object.assign(clock, { getNowMs });
  });
  await page.getByRole('button', { name: t('crescent.previousDay') }).click();
  await page.getByText(t('errors.crash.title')).waitFor();
  await restoreClock.evaluate((restore) => restore());
}
