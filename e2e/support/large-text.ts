import type { Page } from '@playwright/test';

/**
 * Imitates a phone's 200% text size, which a browser lacks, with the app's limits: no text grows
 * past 36 pt, and icons, drawings and the tab bar keep their size.
 */
export async function enlargeText(page: Page) {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[style*="font-size"]')) {
      if (element.closest('[role=img], [role=slider], [aria-hidden=true], [data-testid=tab-bar]'))
        continue;
      const fontSize = parseFloat(element.style.fontSize);
      const scale = Math.min(2, Math.max(1, 36 / fontSize));
      element.style.fontSize = `${fontSize * scale}px`;
      element.style.lineHeight = `${parseFloat(element.style.lineHeight) * scale}px`;
    }
  });
}
