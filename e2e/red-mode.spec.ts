import { PNG } from 'pngjs';

import { expect, sharedPageTest as test } from './support/app';
import { expandViewport, openScreenState, SCREEN_STATES } from './support/screen-state';

const MAX_HEIGHT = 2600;

function findNonRedPixel({ data, width }) {
  for (let offset = 0; offset < data.length; offset += 4) {
    const [green, blue] = [data[offset + 1], data[offset + 2]];
    if (green > 0 || blue > 0)
      return { x: (offset / 4) % width, y: Math.floor(offset / 4 / width), green, blue };
  }
  return null;
}

for (const state of SCREEN_STATES.filter(({ resetsPreferences }) => !resetsPreferences)) {
  test(`red mode shows no green or blue: ${state.name}`, async ({ page }) => {
    await openScreenState(page, state, { redMode: true });
    await expandViewport(page, MAX_HEIGHT);

    expect(findNonRedPixel(PNG.sync.read(await page.screenshot()))).toBeNull();
  });
}
