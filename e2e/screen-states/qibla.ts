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
  { name: 'qibla-at-kaaba', path, scenario: { places: ['kaaba'] } },
  { name: 'qibla-no-place', path, scenario: { places: [] } },
];
