/** Prints the preview's response times and memory use. It asserts no figure. */
import { formatTable } from '../scripts/format-table';
import { openApp, test } from './support/app';
import {
  dragTimeSlider,
  measureHeapSizes,
  measureLaunch,
  measureResponse,
  measureSliderSteps,
  SLIDER_STEPS_PER_DRAG,
} from './support/measurement';

const CPU_THROTTLING_RATE = 4;
const RUN_COUNT = 5;
const MEMORY_SAMPLE_STEP_COUNTS = [0, 250, 500, 750, 1000];

function computeMedian(values) {
  return values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
}

/** Launches the app and opens each screen for the first time. Returns the durations by name. */
async function measureRun(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_THROTTLING_RATE });
  const durationsMs = await measureLaunch(page);

  const getTab = (name) => page.getByRole('tab', { name });
  const goBack = () => page.getByRole('button', { name: 'Back', exact: true }).click();
  const measureTap = async (name, locator, selector) => {
    durationsMs[name] = await measureResponse(page, () => locator.click(), { selector });
  };
  const starRow = '[data-testid=star-row]';
  const starChart = '[aria-label^="Star chart"]';

  const dateButton = page.getByRole('button', { name: /1448/ });
  await measureTap('Crescent', dateButton, '[aria-label="Previous evening"]');
  await goBack();
  await measureTap('Sky Map', getTab('Sky Map'), '[role=slider]');
  durationsMs['Time slider step'] = [computeMedian(await measureSliderSteps(page))];
  await measureTap('Qibla', getTab('Qibla'), '[data-testid=qibla-dial-face]');
  await measureTap('Heritage', getTab('Heritage'), '[data-testid=mansion-list]');
  await measureTap('Mansion Detail', page.getByTestId('mansion-row').first(), starChart);
  await goBack();
  await measureTap('Star Names', getTab('Star Names'), starRow);
  await page.getByRole('searchbox').focus();
  durationsMs['Search keystroke'] = await measureResponse(page, () => page.keyboard.press('s'), {
    selector: starRow,
    text: 'Sirius',
  });
  await measureTap('Object Detail', page.locator(starRow).first(), starChart);
  return durationsMs;
}

test('response times', async ({ browser }) => {
  const runs = [];
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
    const page = await browser.newPage();
    runs.push(await measureRun(page));
    await page.close();
  }

  const rows = Object.entries(runs[0]).map(([name, durationsMs]) => [
    name,
    ...durationsMs.map((_durationMs, columnIndex) =>
      computeMedian(runs.map((run) => run[name][columnIndex])).toFixed(0),
    ),
  ]);
  console.log(formatTable(['Action', 'Response, ms', 'Last render, ms'], rows));
});

test('memory while the time slider is dragged', async ({ page }) => {
  await openApp(page, '/sky-map');
  await dragTimeSlider(page);

  const rows = [];
  let stepCount = 0;
  for (const sampleStepCount of MEMORY_SAMPLE_STEP_COUNTS) {
    for (; stepCount < sampleStepCount; stepCount += SLIDER_STEPS_PER_DRAG) {
      await dragTimeSlider(page);
    }
    const sizes = await measureHeapSizes(page);
    rows.push([String(stepCount), ...sizes.map((size) => (size / 1e6).toFixed(1))]);
  }
  console.log(formatTable(['Steps', 'JavaScript heap, MB', 'CanvasKit heap, MB'], rows));
});
