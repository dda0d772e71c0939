import type { ScreenState } from '../support/screen-state';

const path = '/qibla';
const now = '2027-01-18T12:20+03:00';

export const screenStates: ScreenState[] = [
  { name: 'qibla', path, scenario: { now } },
  { name: 'qibla-aligned', path, scenario: { now, magneticHeadingDeg: 241 } },
  { name: 'qibla-night', path, scenario: { now: '2027-01-18T21:00Z', places: ['nouakchott'] } },
  { name: 'qibla-calibration', path, scenario: { now, compass: 'interference' } },
  { name: 'qibla-approximate', path, scenario: { now: '2031-01-18T12:20+03:00' } },
  {
    name: 'qibla-no-compass',
    path,
    scenario: { now, places: ['london'], compass: 'missing' },
    prepareState: (page, t) => page.getByText(t('qibla.static.title')).waitFor(),
  },
  {
    name: 'qibla-near-kaaba',
    path,
    scenario: { now: '2027-05-28T12:20+03:00', places: [] },
    prepareState: async (page, t) => {
      await page.getByRole('button', { name: t('places.chooseCity') }).click();
      await page.getByRole('textbox', { name: t('places.form.name'), exact: true }).fill('Mina');
      await page.getByRole('textbox', { name: t('places.form.lat') }).fill('21.41, 39.89');
      await page.getByRole('button', { name: t('places.form.save') }).click();
      await page.getByText(t('qibla.nearKaaba.title')).waitFor();
    },
  },
  { name: 'qibla-at-kaaba', path, scenario: { places: ['kaaba'] } },
  { name: 'qibla-no-place', path, scenario: { places: [] } },
];
