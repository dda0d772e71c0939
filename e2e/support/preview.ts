import fs from 'node:fs';
import path from 'node:path';

export const PREVIEW_PORT = 8181;

/** Set PREVIEW_URL to test a preview that is already running, such as that of `npm run dev`. */
export const PREVIEW_URL = process.env.PREVIEW_URL ?? `http://localhost:${PREVIEW_PORT}`;

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    (process.env.PATH ?? '')
      .split(path.delimiter)
      .map((directory) => path.join(directory, 'chromium'))
      .find((candidatePath) => fs.existsSync(candidatePath));
  if (!executablePath)
    throw new Error('chromium is not on PATH; set CHROMIUM_PATH to its executable');
  return executablePath;
}

export const CHROMIUM_LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--disable-gpu',
    // Phones neither hint glyphs nor colour their edges.
    '--disable-lcd-text',
    '--font-render-hinting=none',
    // Chromium otherwise renders its address bar for every test, which doubles their duration.
    '--disable-features=InitialWebUI,WebUIOmniboxPopup,WebUIOmniboxAimPopup',
  ],
};

export const PHONE_OPTIONS = { viewport: { width: 390, height: 844 }, hasTouch: true };
