import type { Page } from '@playwright/test';

import type { ScreenState } from '../support/screen-state';
import type { Translate } from '../support/strings';

const pressButton = (page: Page, name: string, exact = true) =>
  page.getByRole('button', { name, exact }).click();

const expandFirstPlace = (page: Page) => page.locator('[aria-expanded=false]').first().click();

async function submitSearch(page: Page, t: Translate) {
  await page.getByRole('searchbox').fill('Wadi Rum');
  await pressButton(page, t('places.search.submit'));
}

export const screenStates: ScreenState[] = [
  {
    name: 'places',
    path: '/places',
    scenario: { places: ['riyadh', 'cairo', 'tunis', 'nouakchott', 'london'] },
  },
  { name: 'places-empty', path: '/places', scenario: { places: [] } },
  {
    name: 'places-refresh-failed',
    path: '/places',
    scenario: { places: ['kaaba', 'casablanca'], placeSource: 'gps', location: 'timeout' },
    prepareState: async (page, t) => {
      await expandFirstPlace(page);
      await pressButton(page, t('places.refresh'));
    },
  },
  {
    name: 'places-delete',
    path: '/places',
    scenario: { places: ['riyadh', 'cairo'] },
    prepareState: async (page, t) => {
      await expandFirstPlace(page);
      await pressButton(page, t('common.delete'));
    },
  },
  {
    name: 'place-form-edit',
    path: '/places',
    scenario: { places: ['casablanca'] },
    prepareState: async (page, t) => {
      await expandFirstPlace(page);
      await pressButton(page, t('places.edit'));
    },
  },
  {
    name: 'place-form-matches',
    path: '/places/new',
    prepareState: (page) => page.getByRole('searchbox').fill('trip'),
  },
  {
    name: 'place-form-searching',
    path: '/places/new',
    scenario: { server: 'timeout' },
    prepareState: submitSearch,
  },
  {
    name: 'place-form-no-city',
    path: '/places/new',
    scenario: { server: 'empty' },
    prepareState: submitSearch,
  },
  {
    name: 'place-form-error',
    path: '/places/new',
    prepareState: async (page, t) => {
      await submitSearch(page, t);
      await page
        .getByRole('textbox', { name: t('places.form.name'), exact: true })
        .fill('Wadi Rum');
      await page.getByRole('textbox', { name: t('places.form.lat') }).fill('96.61, 37.92');
      await page.getByRole('textbox', { name: t('places.form.elevation') }).fill('692');
      await pressButton(page, t('places.form.save'));
      await page.getByRole('searchbox').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'place-form-time-zone',
    path: '/places/new',
    prepareState: (page, t) => pressButton(page, t('places.form.timeZone'), false),
  },
  {
    name: 'place-form-region',
    path: '/places/new',
    prepareState: (page, t) => pressButton(page, t('places.form.region'), false),
  },
  {
    name: 'place-form-discard',
    path: '/places',
    prepareState: async (page, t) => {
      await pressButton(page, t('places.add'));
      await page.getByRole('textbox', { name: t('places.form.lat') }).fill('26.6');
      await pressButton(page, t('common.back'));
    },
  },
];
