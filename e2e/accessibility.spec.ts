import { expect, sharedPageTest as test } from './support/app';
import { openScreenState, SCREEN_STATES } from './support/screen-state';

/** Runs in the page, and describes each visible control or drawing that breaks a rule. */
function listAccessibilityFaults() {
  const MIN_TARGET_SIZE = 44;
  const CONTROLS =
    'button, input, [tabindex="0"], [role=radio], [role=switch], [role=tab], [role=slider]';
  const findVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (element) =>
        !element.closest('[aria-hidden=true]') && element.getBoundingClientRect().height > 0,
    );
  const getName = (element) =>
    element.getAttribute('aria-label') ?? element.textContent.replace(/\p{Co}/gu, '');

  const controlFaults = findVisible(CONTROLS).flatMap((element) => {
    const name = getName(element);
    const { offsetWidth: width, offsetHeight: height } = element;
    return [
      !element.matches('button, input, [role]') && `no role: ${name}`,
      !name && `no label: ${element.outerHTML.slice(0, 200)}`,
      Math.min(width, height) < MIN_TARGET_SIZE && `${width}×${height} target: ${name}`,
    ];
  });
  const drawingFaults = findVisible('svg, canvas')
    .filter((element) => !element.closest(`[role=img][aria-label], ${CONTROLS}`))
    .map((element) => `no text equivalent: ${element.outerHTML.slice(0, 200)}`);

  return [...controlFaults, ...drawingFaults].filter(Boolean);
}

for (const state of SCREEN_STATES) {
  test(`controls and drawings are accessible: ${state.name}`, async ({ page }) => {
    await openScreenState(page, state, { language: 'ar' });

    expect(await page.evaluate(listAccessibilityFaults)).toEqual([]);
  });
}
