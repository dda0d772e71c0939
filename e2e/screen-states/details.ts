import type { Page } from '@playwright/test';

import type { ScreenState } from '../support/screen-state';

function scrollToHeading(key: string): ScreenState['prepareState'] {
  return (page, t) =>
    page.getByRole('heading', { name: t(key), exact: true }).evaluate((heading) => {
      heading.style.scrollMarginTop = '120px';
      heading.scrollIntoView();
    });
}

/** The sections under the summary render after the first frame. */
async function waitForSections(page: Page) {
  await page.getByRole('heading').nth(1).waitFor();
}

const states: ScreenState[] = [
  { name: 'mansion-detail', path: '/mansions/3' },
  {
    name: 'mansion-detail-empty-field',
    path: '/mansions/21',
    scenario: { now: '2027-07-18T22:00+03:00' },
  },
  { name: 'mansion-detail-long-name', path: '/mansions/26' },
  {
    name: 'mansion-detail-in-season',
    path: '/mansions/20',
    prepareState: scrollToHeading('mansionDetail.almanac.title'),
  },
  {
    name: 'mansion-detail-stars',
    path: '/mansions/3',
    prepareState: scrollToHeading('mansionDetail.stars.own'),
  },
  {
    name: 'mansion-detail-story',
    path: '/mansions/4',
    prepareState: scrollToHeading('detail.story'),
  },
  {
    name: 'mansion-detail-tradition',
    path: '/mansions/4',
    prepareState: scrollToHeading('mansionDetail.tradition.title'),
  },
  {
    name: 'mansion-detail-no-place',
    path: '/mansions/18',
    scenario: { places: [] },
    prepareState: scrollToHeading('mansionDetail.almanac.title'),
  },
  { name: 'object-detail', path: '/objects/star-21421', scenario: { favorites: ['star-21421'] } },
  { name: 'object-detail-unnamed-star', path: '/objects/star-20885' },
  { name: 'object-detail-never-sets', path: '/objects/star-72607' },
  {
    name: 'object-detail-never-rises',
    path: '/objects/star-30438',
    scenario: { places: ['istanbul'] },
  },
  {
    name: 'object-detail-fixed-time',
    path: `/objects/planet-saturn?at=${Date.parse('2027-10-18T22:00+03:00')}`,
  },
  {
    name: 'object-detail-sun',
    path: '/objects/planet-sun',
    scenario: { now: '2027-01-18T10:00+03:00' },
  },
  { name: 'object-detail-moon', path: '/objects/planet-moon' },
  {
    name: 'object-detail-no-moonrise',
    path: '/objects/planet-moon',
    scenario: { now: '2027-01-29T19:30+03:00' },
    prepareState: scrollToHeading('tonight.title'),
  },
  { name: 'object-detail-constellation', path: '/objects/constellation-Ori' },
  { name: 'object-detail-no-place', path: '/objects/star-27989', scenario: { places: [] } },
];

export const screenStates = states.map((state) => ({ prepareState: waitForSections, ...state }));
