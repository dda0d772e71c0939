import { expect, openApp, restartApp } from './support/app';
import { causeRenderError } from './support/render-error';
import { test } from './support/server';
import { selectOnMap } from './support/sky-map';
import { createTranslate } from './support/strings';

const t = createTranslate('en');
const SEARCH_TEXT = 'Ushuaia';

/** The GPS fix in Riyadh and the typed place in Cairo, with their regions and time zones. */
const PRIVATE_PATTERN = /24\.7|46\.7|30\.04|31\.23|Riyadh|Grandma|Cairo|Saudi|Egypt|\b(SA|EG)\b/;

/** What the browser adds by itself. None of these identifies an installation. */
const BROWSER_HEADER_PATTERN =
  /^(accept|accept-encoding|connection|content-(length|type)|host|if-none-match|origin|referer|sec-.*|user-agent)$/;

const CONTEXT = { appVersion: '1.0.0', platform: 'ios', osVersion: '26.0' };

async function clickButtons(page, ...names) {
  for (const name of names) await page.getByRole('button', { name }).click();
}

const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function visitTabs(page) {
  await page.getByRole('switch', { name: 'Fajr notification' }).click();
  await openTab(page, 'Sky Map');
  await selectOnMap(page, t, 'sirius');
  await openTab(page, 'Qibla');
  await openTab(page, 'Heritage');
  await page.getByTestId('mansion-row').first().click();
  await clickButtons(page, /^Back$/);
  await openTab(page, 'Star Names');
  await page.getByTestId('star-row').first().click();
  await clickButtons(page, 'Add to Favorites', /^Back$/, /^Favorites$/, /^Back$/);
  await openTab(page, 'Today');
}

async function addPlace(page) {
  await clickButtons(page, 'change place', 'Add a place');
  await page.getByRole('searchbox').pressSequentially('Cairo');
  await page.getByRole('searchbox').fill(SEARCH_TEXT);
  await clickButtons(page, /^Search$/);
  await page.getByText('No city found').waitFor();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Grandma');
  await page.getByRole('textbox', { name: 'Latitude' }).fill('30.0444');
  await page.getByRole('textbox', { name: 'Longitude' }).fill('31.2357');
  await clickButtons(page, 'Save place');
  await page.getByRole('radio', { name: 'Riyadh' }).click();
  await clickButtons(page, /^Back$/);
}

async function tourApp(page) {
  await clickButtons(page, 'Continue', 'Use device location', 'Start using Samt', 'Settings');
  await page.getByRole('switch', { name: 'Crash and performance reports' }).click();
  await clickButtons(page, /^Back$/);
  await restartApp(page);
  await visitTabs(page);
  await addPlace(page);
  await clickButtons(page, 'This evening’s crescent', 'Refresh sighting data');
  await page.evaluate(() =>
    window.standIns.monitoring.emitUncaughtError(new TypeError('Grandma is at 30.0444')),
  );
  await causeRenderError(page, t);
}

async function describeRequest(request) {
  return {
    url: new URL(request.url()),
    headers: await request.allHeaders(),
    body: request.postDataJSON(),
  };
}

test('a full tour with diagnostics on sends nothing about the user but the search text', async ({
  page,
  server,
  baseURL,
}) => {
  test.slow();
  const requestPromises = [];
  page.on('request', (request) => {
    // The address of the preview's own page carries the scenario.
    if (!request.isNavigationRequest()) requestPromises.push(describeRequest(request));
  });
  await openApp(page, '/', {
    ...server.scenario,
    places: undefined,
    now: '2027-02-07T17:50+03:00',
  });

  await tourApp(page);

  await expect.poll(() => server.runScript('diagnostics:report')).toContain('RangeError');
  const requests = await Promise.all(requestPromises);
  const apiRequests = requests.filter(({ url }) => url.origin !== baseURL);

  await test.step('no request holds a coordinate, place name, region or time zone', () => {
    for (const { url, headers, body } of requests) {
      expect(
        decodeURIComponent(url.href) + JSON.stringify([body, { ...headers, referer: null }]),
      ).not.toMatch(PRIVATE_PATTERN);
    }
  });

  await test.step('the only parameters are the shared cursor and the search text', () => {
    const expectedPaths = [
      '/feed',
      '/feed?since=1970-01-01T00:00:00.000Z',
      `/cities?q=${SEARCH_TEXT}`,
      '/diagnostics',
    ];
    expect(new Set(apiRequests.map(({ url }) => decodeURIComponent(url.href)))).toEqual(
      new Set(expectedPaths.map((path) => server.scenario.apiUrl + path)),
    );
  });

  await test.step('no header holds a cookie, locale or identifier', () => {
    for (const { headers } of apiRequests) {
      expect(
        Object.entries(headers).filter(([name]) => !BROWSER_HEADER_PATTERN.test(name)),
      ).toEqual([['accept-language', '*']]);
    }
  });

  await test.step('each body is a duration, or an error type with positions in the bundle', () => {
    const bodies = apiRequests.flatMap(({ body }) => body ?? []);
    expect(new Set(bodies.map(({ name, errorType }) => name ?? errorType))).toEqual(
      new Set(['launch', 'feedRefresh', 'TypeError', 'RangeError']),
    );
    for (const body of bodies) {
      const expectedFields =
        body.kind === 'error'
          ? { errorType: expect.any(String), stackFrames: expect.any(Array) }
          : { name: expect.any(String), durationMs: expect.any(Number) };
      expect(body).toEqual({ kind: body.kind, ...CONTEXT, ...expectedFields });
      for (const frame of body.stackFrames ?? []) expect(frame).toMatch(/^[\w$.]+@\d+:\d+$/);
    }
  });
});
