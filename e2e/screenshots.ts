import { LANGUAGES } from '@/domain/language';

import { sharedPageTest as test } from './support/app';
import { enlargeText } from './support/large-text';
import { expandViewport, openScreenState, SCREEN_STATES } from './support/screen-state';

const OUTPUT_DIRECTORY = 'screenshots';
const MAX_FULL_HEIGHT = 2600;

const VARIANTS = [
  ...LANGUAGES.map((language) => ({ name: language, scenario: { language } })),
  ...(['en', 'ar'] as const).flatMap((language) => [
    { name: `${language}-320`, scenario: { language }, viewport: { width: 320, height: 568 } },
    {
      name: `${language}-430`,
      scenario: { language, hourCycle: '12' },
      viewport: { width: 430, height: 932 },
    },
    { name: `${language}-red`, scenario: { language, redMode: true } },
    { name: `${language}-large-text`, scenario: { language }, adjustPage: enlargeText },
    {
      name: `${language}-full`,
      scenario: { language },
      adjustPage: (page) => expandViewport(page, MAX_FULL_HEIGHT),
    },
  ]),
];

for (const state of SCREEN_STATES) {
  for (const variant of VARIANTS) {
    test(`${variant.name}/${state.name}`, async ({ page }) => {
      if (variant.viewport) await page.setViewportSize(variant.viewport);
      await openScreenState(page, state, variant.scenario);
      await variant.adjustPage?.(page);
      await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${variant.name}/${state.name}.png` });
    });
  }
}
