import type { Locator, Page } from '@playwright/test';
import { expect } from '@playwright/test';

const IDLE_INTERVAL_MS = 500;

/** Runs in the page. React reports each commit to this hook in production builds too. */
function installHooks() {
  const monitor = { commitCount: 0, pictureCount: 0, lastRenderMs: 0, renderedElements: new Set() };
  window.renderMonitor = monitor;

  function collectRenderedElements(fiber) {
    const { alternate, stateNode, memoizedProps } = fiber;
    if (stateNode instanceof Element && memoizedProps !== alternate?.memoizedProps) {
      monitor.renderedElements.add(stateNode);
    }
    if (fiber.child === alternate?.child) return;
    for (let child = fiber.child; child; child = child.sibling) collectRenderedElements(child);
  }

  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    renderers: new Map(),
    inject: () => 1,
    onCommitFiberRoot: (_rendererId, root) => {
      monitor.commitCount++;
      monitor.lastRenderMs = performance.now();
      collectRenderedElements(root.current);
    },
  };

  addEventListener('DOMContentLoaded', async () => {
    await window.canvasKitPromise;
    const { prototype } = window.CanvasKit.PictureRecorder;
    const { finishRecordingAsPicture } = prototype;
    prototype.finishRecordingAsPicture = function () {
      monitor.pictureCount++;
      monitor.lastRenderMs = performance.now();
      return finishRecordingAsPicture.call(this);
    };
  });
}

/** Counts React commits and recorded Skia pictures. Call it before `openApp`. */
export async function installRenderMonitor(page: Page) {
  await page.addInitScript(installHooks);
}

function getCounts(page: Page) {
  return page.evaluate(() => {
    const { commitCount, pictureCount } = window.renderMonitor;
    return { commitCount, pictureCount };
  });
}

function resetMonitor(page: Page) {
  return page.evaluate(() => {
    Object.assign(window.renderMonitor, { commitCount: 0, pictureCount: 0 });
    window.renderMonitor.renderedElements.clear();
  });
}

/** Waits for an interval without a commit or a picture. */
export async function waitForIdleRendering(page: Page) {
  await expect(async () => {
    const counts = await getCounts(page);
    await page.waitForTimeout(IDLE_INTERVAL_MS);
    expect(await getCounts(page)).toEqual(counts);
  }).toPass({ intervals: [0] });
}

/** Returns how many commits and pictures `action` causes. */
export async function countRenders(page: Page, action: () => Promise<unknown>) {
  await waitForIdleRendering(page);
  await resetMonitor(page);
  await action();
  await waitForIdleRendering(page);
  return getCounts(page);
}

/** Returns whether React rendered the element or a descendant during the latest `countRenders`. */
export function wasRendered(locator: Locator): Promise<boolean> {
  return locator.evaluate((element) =>
    [...window.renderMonitor.renderedElements].some((rendered) => element.contains(rendered)),
  );
}
