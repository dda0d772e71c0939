import type { ScreenState } from '../support/screen-state';

const FAVORITES = [
  'star-21421',
  'mansion-3',
  'constellation-Ori',
  'planet-saturn',
  'planet-moon',
  'planet-jupiter',
  'planet-mars',
  'constellation-Sco',
];

/** Returns a `prepareState` that opens Star Names, then chooses a filter and types a query. */
function prepareStarNames({
  filterKey,
  query,
}: { filterKey?: string; query?: string } = {}): ScreenState['prepareState'] {
  return async (page, t) => {
    await page.getByRole('tab', { name: t('heritage.starNames') }).click();
    if (filterKey) await page.getByRole('radio', { name: t(filterKey) }).click();
    if (query) await page.getByRole('searchbox').fill(query);
  };
}

export const screenStates: ScreenState[] = [
  { name: 'lunar-mansions', path: '/heritage' },
  {
    name: 'lunar-mansions-long-name',
    path: '/heritage',
    scenario: { now: '2027-08-20T16:00+03:00' },
  },
  {
    name: 'lunar-mansions-list',
    path: '/heritage',
    prepareState: async (page) => {
      const rows = page.getByTestId('mansion-row');
      await rows.nth(27).waitFor();
      await rows.first().evaluate((row) => row.scrollIntoView());
    },
  },
  {
    name: 'lunar-mansions-guide',
    path: '/heritage',
    prepareState: (page, t) =>
      page.getByRole('button', { name: t('mansions.guide.title') }).click(),
  },
  {
    name: 'star-names',
    path: '/heritage',
    scenario: { favorites: ['star-7588'] },
    prepareState: prepareStarNames(),
  },
  {
    name: 'star-names-search',
    path: '/heritage',
    prepareState: prepareStarNames({ query: 'shamal' }),
  },
  {
    name: 'star-names-no-results',
    path: '/heritage',
    prepareState: prepareStarNames({ query: 'xyz' }),
  },
  {
    name: 'star-names-none-up',
    path: '/heritage',
    prepareState: prepareStarNames({ filterKey: 'common.upNow', query: 'antares' }),
  },
  {
    name: 'star-names-no-place',
    path: '/heritage',
    scenario: { places: [] },
    prepareState: prepareStarNames({ filterKey: 'common.upNow' }),
  },
  {
    name: 'star-names-no-favorites',
    path: '/heritage',
    prepareState: prepareStarNames({ filterKey: 'favorites.title' }),
  },
  { name: 'favorites', path: '/favorites', scenario: { favorites: FAVORITES } },
  {
    name: 'favorites-removed',
    path: '/favorites',
    scenario: { favorites: ['planet-sun', 'mansion-27', 'star-50372', 'planet-venus'] },
    prepareState: (page) => page.getByRole('button').last().click(),
  },
  {
    name: 'favorites-no-place',
    path: '/favorites',
    scenario: { places: [], favorites: FAVORITES },
  },
  { name: 'favorites-empty', path: '/favorites' },
];
