import type { Page } from '@playwright/test';

import type { ScreenState } from '../support/screen-state';
import type { Translate } from '../support/strings';

const NEW_INSTALL = { places: undefined };

const requestLocation = (page: Page, t: Translate) =>
  page.getByRole('button', { name: t('places.useDeviceLocation') }).click();

export const screenStates: ScreenState[] = [
  { name: 'onboarding-language', path: '/', scenario: NEW_INSTALL },
  { name: 'onboarding-place', path: '/onboarding/place', scenario: NEW_INSTALL },
  {
    name: 'onboarding-locating',
    path: '/onboarding/place',
    scenario: { ...NEW_INSTALL, location: 'pending' },
    prepareState: requestLocation,
  },
  {
    name: 'onboarding-location-denied',
    path: '/onboarding/place',
    scenario: { ...NEW_INSTALL, location: 'denied' },
    prepareState: requestLocation,
  },
  {
    name: 'onboarding-location-disabled',
    path: '/onboarding/place',
    scenario: { ...NEW_INSTALL, location: 'disabled' },
    prepareState: requestLocation,
  },
  { name: 'onboarding-city', path: '/onboarding/city', scenario: NEW_INSTALL },
  {
    name: 'onboarding-method',
    path: '/onboarding/place',
    scenario: { ...NEW_INSTALL, location: 'tehran' },
    prepareState: requestLocation,
  },
];
