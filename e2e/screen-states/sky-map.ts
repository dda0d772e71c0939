import type { ScreenState } from '../support/screen-state';
import { getMapCenter, pinchMap, selectOnMap } from '../support/sky-map';

const path = '/sky-map';

const createButtonPress = (key) => (page, t) => page.getByRole('button', { name: t(key) }).click();
const createSelection = (query) => (page, t) => selectOnMap(page, t, query);

const openLayers = createButtonPress('skyMap.layers.title');
const openSearch = createButtonPress('skyMap.search.title');
const openDateSheet = createButtonPress('skyMap.jump.title');
const followCompass = createButtonPress('skyMap.compass.turnOn');

export const screenStates: ScreenState[] = [
  { name: 'sky-map', path },
  {
    name: 'sky-map-day',
    path,
    scenario: { places: ['casablanca'], now: '2027-02-12T14:00+00:00' },
  },
  { name: 'sky-map-twilight', path, scenario: { now: '2027-02-09T18:02+03:00' } },
  { name: 'sky-map-no-place', path, scenario: { places: [] } },
  {
    name: 'sky-map-zoomed',
    path,
    prepareState: async (page) => {
      const { x, y, radius } = await getMapCenter(page);
      await pinchMap(
        page,
        { x: x - radius / 3, y: y + radius / 3 },
        { scale: 3.5, rotationDeg: 30 },
      );
    },
  },
  {
    name: 'sky-map-band',
    path,
    prepareState: async (page, t) => {
      await openLayers(page, t);
      await page.getByRole('switch', { name: t('skyMap.layers.mansions') }).click();
      await page.getByRole('button', { name: t('common.close') }).click();
    },
  },
  { name: 'sky-map-mansion', path, prepareState: createSelection('thurayya') },
  { name: 'sky-map-lost-in-daylight', path, prepareState: createSelection('al-naaim') },
  { name: 'sky-map-constellation', path, prepareState: createSelection('leo') },
  { name: 'sky-map-never-rises', path, prepareState: createSelection('octans') },
  {
    name: 'sky-map-star-time-panel',
    path,
    prepareState: async (page, t) => {
      await selectOnMap(page, t, 'sirius');
      await page.locator('[aria-expanded=false]').click();
    },
  },
  { name: 'sky-map-compass', path, prepareState: followCompass },
  {
    name: 'sky-map-calibration',
    path,
    scenario: { compass: 'interference' },
    prepareState: async (page, t) => {
      await followCompass(page, t);
      await page.getByText(t('qibla.calibration.title')).waitFor();
    },
  },
  {
    name: 'sky-map-no-compass',
    path,
    scenario: { compass: 'missing' },
    prepareState: async (page, t) => {
      await followCompass(page, t);
      await page.getByText(t('skyMap.compass.unavailable.title')).waitFor();
    },
  },
  { name: 'sky-map-layers', path, prepareState: openLayers },
  { name: 'sky-map-search', path, prepareState: openSearch },
  {
    name: 'sky-map-search-empty',
    path,
    prepareState: async (page, t) => {
      await openSearch(page, t);
      await page.getByRole('searchbox').fill('xyzzy');
    },
  },
  {
    name: 'sky-map-date-error',
    path,
    prepareState: async (page, t) => {
      await openDateSheet(page, t);
      await page.getByRole('textbox', { name: t('skyMap.jump.fields.year') }).fill('2200');
      await page.keyboard.press('Enter');
      await page.getByRole('alert').waitFor();
      // A browser ignores selectionColor, so the selection would be blue in red mode.
      await page.getByRole('heading', { name: t('skyMap.jump.title') }).click();
    },
  },
];
