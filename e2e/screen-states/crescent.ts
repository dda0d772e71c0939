import type { Locator } from '@playwright/test';

import { causeRenderError } from '../support/render-error';
import type { ScreenState } from '../support/screen-state';

const path = '/crescent';
const now = '2027-02-07T17:50+03:00';

const scrollToTop = (locator: Locator) => locator.evaluate((element) => element.scrollIntoView());

const scrollToReports: ScreenState['prepareState'] = (page, t) =>
  scrollToTop(page.getByRole('heading', { name: t('feed.title') }));

export const screenStates: ScreenState[] = [
  { name: 'crescent', path, scenario: { now, server: 'samples' } },
  {
    name: 'crescent-next-evening',
    path,
    scenario: { now },
    prepareState: (page, t) => page.getByRole('button', { name: t('crescent.nextDay') }).click(),
  },
  {
    name: 'crescent-figures',
    path,
    scenario: { now: '2027-10-01T12:00+03:00', places: ['amman'] },
    prepareState: async (page, t) => {
      const button = page.getByRole('button', { name: t('crescent.table.title') });
      await button.click();
      await scrollToTop(button);
    },
  },
  {
    name: 'crescent-southern',
    path,
    scenario: { now: '2027-02-08T12:00+11:00', places: ['sydney'] },
  },
  {
    name: 'crescent-not-visible',
    path,
    scenario: { now: '2027-03-08T12:00+03:00', places: ['kaaba'] },
  },
  { name: 'crescent-not-possible', path, scenario: { now: '2027-02-06T12:00+03:00' } },
  { name: 'crescent-mid-month', path, scenario: { server: 'empty' } },
  {
    name: 'crescent-no-sunset',
    path,
    scenario: { now: '2027-06-05T12:00+02:00', places: ['tromso'] },
  },
  {
    name: 'crescent-no-moonset',
    path,
    scenario: { now: '2027-04-08T12:00+02:00', places: ['tromso'] },
  },
  { name: 'crescent-no-place', path, scenario: { places: [] } },
  {
    name: 'crescent-reports-refreshing',
    path,
    scenario: { now, feedAgeDays: 0, server: 'timeout' },
    prepareState: scrollToReports,
  },
  {
    name: 'crescent-reports-outdated',
    path,
    scenario: { now: '2027-02-16T12:00+03:00', feedAgeDays: 8 },
    prepareState: scrollToReports,
  },
  { name: 'render-error', path, scenario: { now }, prepareState: causeRenderError },
];
