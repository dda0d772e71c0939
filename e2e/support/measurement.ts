import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { loadPage } from './app';
import { installRenderMonitor, waitForIdleRendering } from './render-monitor';

/** Slightly more than ten minutes on the hour scale, so that every move changes the time. */
const SLIDER_STEP_DISTANCE = 3.5;
export const SLIDER_STEPS_PER_DRAG = 25;

/** Enough for React, the picture and its rasterisation to finish before the next move. */
const FRAMES_PER_SLIDER_STEP = 4;

/** Runs in the page. */
function installTimingHooks() {
  for (const type of ['pointermove', 'pointerup', 'keydown']) {
    addEventListener(type, (event) => (window.lastInputMs = event.timeStamp), { capture: true });
  }

  // Playwright's locators would add their own work to the throttled main thread.
  window.waitForPaint = async ({ selector, text = '' }) => {
    do await new Promise(requestAnimationFrame);
    while (!document.querySelector(selector)?.textContent.includes(text));
    // A message is delivered after the frame, ahead of the timers that the app has set.
    await new Promise((resolve) => {
      addEventListener('message', resolve, { once: true });
      postMessage(null);
    });
    return performance.now();
  };

  window.launchMarksMs = {};
  window.todayPaintPromise = window.waitForPaint({ selector: '[data-testid=prayer-time-isha]' });
  addEventListener('DOMContentLoaded', async () => {
    window.launchMarksMs.modules = performance.now();
    await window.canvasKitPromise;
    window.launchMarksMs.canvasKit = performance.now();
  });
}

/** Opens Today. Returns the time from the start of navigation to the end of each phase. */
export async function measureLaunch(page: Page): Promise<Record<string, number[]>> {
  await installRenderMonitor(page);
  await page.addInitScript(installTimingHooks);
  await loadPage(page, '/');
  await page.evaluate(() => window.todayPaintPromise);
  await waitForIdleRendering(page);
  return page.evaluate(async () => ({
    'Launch: bundle loaded and parsed': [window.__BUNDLE_START_TIME__ - performance.timeOrigin],
    'Launch: entry modules evaluated': [window.launchMarksMs.modules],
    'Launch: CanvasKit ready': [window.launchMarksMs.canvasKit],
    'Launch: Today': [await window.todayPaintPromise, window.renderMonitor.lastRenderMs],
  }));
}

/** Returns the time from the input event of `action` to the paint of `target` and to the last render. */
export async function measureResponse(
  page: Page,
  action: () => Promise<unknown>,
  target: { selector: string; text?: string },
): Promise<number[]> {
  await waitForIdleRendering(page);
  const [paintMs] = await Promise.all([
    page.evaluate((value) => window.waitForPaint(value), target),
    action(),
  ]);
  await waitForIdleRendering(page);
  const [inputMs, lastRenderMs] = await page.evaluate(() => [
    window.lastInputMs,
    window.renderMonitor.lastRenderMs,
  ]);
  if (paintMs < inputMs) throw new Error(`target ${target.selector} was painted before the input`);
  return [paintMs - inputMs, Math.max(paintMs, lastRenderMs) - inputMs];
}

/** Drags the time slider forward, and awaits `onStep` after each step. */
export async function dragTimeSlider(page: Page, onStep?: () => Promise<unknown>) {
  const slider = page.getByRole('slider');
  const initialValue = await slider.getAttribute('aria-valuetext');
  const { x, y, width } = await slider.boundingBox();
  const moveToStep = (step) =>
    page.mouse.move(x + width - 20 - step * SLIDER_STEP_DISTANCE, y + 20);
  await moveToStep(-2);
  await page.mouse.down();
  await moveToStep(0);
  for (let step = 1; step <= SLIDER_STEPS_PER_DRAG; step++) {
    await moveToStep(step);
    await onStep?.();
  }
  await page.mouse.up();
  await expect(slider).not.toHaveAttribute('aria-valuetext', initialValue);
}

/** Returns the time from each move of a drag until its picture is recorded, before rasterisation. */
export async function measureSliderSteps(page: Page): Promise<number[]> {
  const durationsMs: number[] = [];
  await dragTimeSlider(page, async () => {
    const durationMs = await page.evaluate(async (frameCount) => {
      for (let frame = 0; frame < frameCount; frame++) await new Promise(requestAnimationFrame);
      return window.renderMonitor.lastRenderMs - window.lastInputMs;
    }, FRAMES_PER_SLIDER_STEP);
    durationsMs.push(durationMs);
  });
  return durationsMs;
}

/** Returns the bytes in use in the JavaScript heap and in CanvasKit's, after garbage collection. */
export async function measureHeapSizes(page: Page): Promise<number[]> {
  await page.requestGC();
  const session = await page.context().newCDPSession(page);
  const { usedSize, backingStorageSize } = await session.send('Runtime.getHeapUsage');
  // WebAssembly memory never shrinks, but a large block is allocated above everything in use.
  const canvasKitSize = await page.evaluate(() => {
    const block = window.CanvasKit.Malloc(Uint8Array, 32e6);
    const { byteOffset } = block;
    window.CanvasKit.Free(block);
    return byteOffset;
  });
  return [usedSize + backingStorageSize, canvasKitSize];
}
