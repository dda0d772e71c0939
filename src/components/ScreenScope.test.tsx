import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { displayLanguage } from '@/actions/language';
import { usePlacesStore } from '@/stores/places.store';
import { usePreferencesStore } from '@/stores/preferences.store';
import { NORMAL_THEME, RED_THEME } from '@/theme/theme';

import { renderApp } from '../../tests/render-app';

const INCLUDE_HIDDEN = { includeHiddenElements: true };

const queryText = (text) => screen.queryByText(text, INCLUDE_HIDDEN);

function openRoute(href) {
  return act(async () => {
    router.navigate(href);
    await jest.advanceTimersByTimeAsync(0);
  });
}

function activateCairo() {
  const { places, activatePlace } = usePlacesStore.getState();
  act(() => activatePlace(places.find(({ name }) => name === 'Cairo').id));
}

/** Sends the event of the native stack's view that holds the tabs. */
function startBackSwipe() {
  fireEvent(screen.UNSAFE_getByProps({ testID: 'tab-bar', role: 'tablist' }), 'willAppear');
}

describe('a tab out of focus', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp('/', { places: ['riyadh', 'cairo'] });
    await openRoute('/heritage');
  });

  it('keeps its place', () => {
    activateCairo();

    expect(queryText('Riyadh')).not.toBeNull();
  });

  it('shows the new place when it returns', async () => {
    activateCairo();

    await openRoute('/');

    expect(screen.getByText('Cairo')).toBeOnTheScreen();
  });

  it('keeps its theme', () => {
    act(() => usePreferencesStore.getState().setRedMode(true));

    expect(queryText('Riyadh')).toHaveStyle({ color: NORMAL_THEME.colors.textPrimary });
  });

  it('takes the new theme when it returns', async () => {
    act(() => usePreferencesStore.getState().setRedMode(true));

    await openRoute('/');

    expect(screen.getByText('Riyadh')).toHaveStyle({ color: RED_THEME.colors.textPrimary });
  });

  it('is masked when red mode is turned on, unlike the focused tab', () => {
    act(() => usePreferencesStore.getState().setRedMode(true));

    expect(screen.getAllByTestId('red-mode-mask', INCLUDE_HIDDEN)).toHaveLength(1);
    expect(screen.queryByTestId('red-mode-mask')).toBeNull();
  });

  it('is unmasked after it has returned in red', async () => {
    act(() => usePreferencesStore.getState().setRedMode(true));

    await openRoute('/');
    await act(() => jest.advanceTimersByTimeAsync(1000));

    expect(screen.queryByTestId('red-mode-mask', INCLUDE_HIDDEN)).toBeNull();
  });

  it('keeps its language', () => {
    act(() => displayLanguage(services, 'tr'));

    expect(queryText('İmsak')).toBeNull();
  });

  it('takes the new language when it returns', async () => {
    act(() => displayLanguage(services, 'tr'));

    await openRoute('/');

    expect(screen.getAllByText('İmsak')).not.toHaveLength(0);
  });
});

/** The Qibla is at 244° in Riyadh and at 136° in Cairo. */
describe('a back swipe', () => {
  async function renderCoveredQibla() {
    const services = await renderApp('/', { places: ['riyadh', 'cairo'] });
    await openRoute('/qibla');
    await openRoute('/favorites');
    return services;
  }

  it('updates the tab that it uncovers, before that tab is focused', async () => {
    await renderCoveredQibla();
    activateCairo();

    startBackSwipe();

    expect(queryText(/^136\.\d°$/)).not.toBeNull();
  });

  it('does not update the other tabs', async () => {
    await renderCoveredQibla();
    activateCairo();

    startBackSwipe();

    expect(screen.getByLabelText('Riyadh, change place', INCLUDE_HIDDEN)).toBeTruthy();
  });

  it('leaves the sensors off, because iOS does not report its cancellation to the tab', async () => {
    const { sensors } = await renderCoveredQibla();

    startBackSwipe();
    await act(() => jest.advanceTimersByTimeAsync(0));

    expect(sensors.getSubscriberCount()).toBe(0);
  });
});
