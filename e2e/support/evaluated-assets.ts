import fs from 'node:fs';

import type { Page } from '@playwright/test';

/** Returns the longest text in a JSON file that has no quote or backslash, which bundlers escape. */
function readSampleText(assetPath: string): string {
  const texts: string[] = [];
  JSON.parse(fs.readFileSync(`assets/${assetPath}`, 'utf8'), (_key, value) => {
    if (typeof value === 'string') texts.push(...value.split(/["'\\\n]/));
    return value;
  });
  return texts.reduce((longest, text) => (text.length > longest.length ? text : longest));
}

function decodeEscapes(source: string): string {
  return source.replace(/\\u([\da-f]{4})|\\x([\da-f]{2})/gi, (_escape, unitHex, byteHex) =>
    String.fromCharCode(parseInt(unitHex ?? byteHex, 16)),
  );
}

/**
 * Returns those of `assetPaths` that the page evaluates during `action`. The bundle wraps each JSON
 * file in a function, and code coverage reports which functions ran.
 */
export async function listEvaluatedAssets(
  page: Page,
  assetPaths: string[],
  action: () => Promise<unknown>,
): Promise<string[]> {
  await page.coverage.startJSCoverage();
  await action();
  const scripts = await page.coverage.stopJSCoverage();

  const executedSource = decodeEscapes(
    scripts
      .flatMap(({ source, functions }) =>
        functions
          .map(({ ranges: [functionRange] }) => functionRange)
          .filter(({ count, startOffset }) => count > 0 && startOffset > 0)
          .map(({ startOffset, endOffset }) => source.slice(startOffset, endOffset)),
      )
      .join('\n'),
  );
  return assetPaths.filter((assetPath) => executedSource.includes(readSampleText(assetPath)));
}
