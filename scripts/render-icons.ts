/** Renders the icons and the splash image in assets/images from the SVG files in its source/. */
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { CHROMIUM_LAUNCH_OPTIONS } from '../e2e/support/preview';

const IMAGE_DIRECTORY = path.join(__dirname, '../assets/images');

/** Android masks an adaptive icon to as little as the central 66 of its 108 dp. */
const ADAPTIVE_SCALE = 60 / 108;

/** `layers` maps each SVG file, bottom first, to its width as a fraction of the image's. */
const IMAGES: { name: string; sizePx: number; layers: Record<string, number> }[] = [
  { name: 'icon', sizePx: 1024, layers: { background: 1, emblem: 0.8 } },
  { name: 'adaptive-background', sizePx: 432, layers: { background: 1 } },
  { name: 'adaptive-foreground', sizePx: 1024, layers: { emblem: ADAPTIVE_SCALE } },
  { name: 'adaptive-monochrome', sizePx: 1024, layers: { 'emblem-monochrome': ADAPTIVE_SCALE } },
  { name: 'notification-icon', sizePx: 96, layers: { notification: 0.88 } },
  { name: 'splash', sizePx: 640, layers: { emblem: 1 } },
];

function createLayerHtml([sourceName, scale]: [string, number]): string {
  const svgBase64 = readFileSync(
    path.join(IMAGE_DIRECTORY, 'source', `${sourceName}.svg`),
    'base64',
  );
  const style = `position: fixed; inset: 0; margin: auto; width: ${scale * 100}%`;
  return `<img style="${style}" src="data:image/svg+xml;base64,${svgBase64}">`;
}

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch(CHROMIUM_LAUNCH_OPTIONS);
  const page = await browser.newPage();
  for (const { name, sizePx, layers } of IMAGES) {
    await page.setViewportSize({ width: sizePx, height: sizePx });
    await page.setContent(Object.entries(layers).map(createLayerHtml).join(''));
    await page.screenshot({
      path: path.join(IMAGE_DIRECTORY, `${name}.png`),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
