import { once } from 'node:events';
import fs from 'node:fs';
import { createServer } from 'node:http';

import { expect, openApp } from './support/app';
import { test } from './support/server';

/** The Umm al-Qura table makes this day 3 Ramadan. */
const CAIRO_SCENARIO = { places: ['cairo'], now: '2027-02-10T13:00+02:00' };

const clickButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const getDateLine = (page) => page.getByRole('button', { name: 'Ramadan 1448' });

async function publishDeclaration(server) {
  const filePath = test.info().outputPath('declarations.csv');
  fs.writeFileSync(
    filePath,
    'id,region,hijriMonth,hijriYear,gregorianStart,status\neg-1448-09,EG,9,1448,2027-02-09,declared\n',
  );
  await server.runScript('feed:import', filePath);
}

test('an imported declaration reaches Today with its official badge', async ({ page, server }) => {
  await publishDeclaration(server);

  await openApp(page, '/', { ...CAIRO_SCENARIO, ...server.scenario });

  await expect(getDateLine(page)).toHaveText(/^2 Ramadan 1448.*Official/);
  await expect(page.getByText('Ramadan began Tuesday 9 Feb')).toBeVisible();
});

test('a withdrawn declaration leaves Today after a refresh', async ({ page, server }) => {
  await publishDeclaration(server);
  await openApp(page, '/', { ...CAIRO_SCENARIO, ...server.scenario });
  await expect(getDateLine(page)).toContainText('Official');

  await server.runScript('feed:delete', 'eg-1448-09');
  await clickButton(page, 'Settings');
  await page.getByRole('button', { name: 'Refresh sighting data' }).click();
  await clickButton(page, 'Back');

  await expect(getDateLine(page)).toHaveText(/^3 Ramadan 1448/);
  await expect(getDateLine(page)).not.toContainText('Official');
});

test('Search finds a city that only the server lists', async ({ page, server }) => {
  await server.runScript('db:seed');
  await openApp(page, '/places/new', server.scenario);
  const cityRow = page.getByRole('button', { name: 'Ushuaia' });
  await page.getByRole('searchbox').fill('ushuaia');
  await expect(cityRow).toHaveCount(0);

  await clickButton(page, 'Search');

  await expect(cityRow).toContainText('Argentina');
});

const FAULTY_RESPONSES = {
  'status 500': (response) => response.writeHead(500).end(),
  'malformed JSON': (response) => response.end('{"declarations":['),
  "a captive portal's page": (response) => response.end('<!doctype html><title>Sign in</title>'),
  'a body that never ends': (response) => response.write('{'),
};

for (const [faultName, writeResponse] of Object.entries(FAULTY_RESPONSES)) {
  test(`the cache and its age stay on screen after ${faultName}`, async ({ page }) => {
    const faultyServer = createServer((_, response) =>
      writeResponse(response.setHeader('Access-Control-Allow-Origin', '*')),
    );
    await once(faultyServer.listen(0, '127.0.0.1'), 'listening');
    const apiUrl = `http://127.0.0.1:${faultyServer.address().port}`;

    try {
      await openApp(page, '/crescent', {
        ...CAIRO_SCENARIO,
        feedAgeDays: 8,
        server: 'real',
        apiUrl,
      });

      await expect(
        page.getByText('Could not refresh. Last updated 8 days ago, may be outdated'),
      ).toBeVisible();
      await expect(page.getByRole('listitem').first()).toContainText('Egypt');
      await expect(page.locator('[aria-modal], [role=alert]')).toHaveCount(0);
    } finally {
      faultyServer.close().closeAllConnections();
    }
  });
}
