import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../tests/render-app';

describe('an unknown route', () => {
  it('is explained in the interface language', async () => {
    await renderApp('/unknown', { language: 'fr' });

    expect(screen.getByRole('heading', { name: 'Page introuvable' })).toBeVisible();
  });

  it('leads to Today', async () => {
    await renderApp('/unknown');

    fireEvent.press(screen.getByRole('button', { name: 'Go to Today' }));

    expect(screen).toHavePathname('/');
  });

  it('leads to Onboarding on a new install', async () => {
    await renderApp('/unknown', { places: undefined });

    fireEvent.press(screen.getByRole('button', { name: 'Go to Today' }));

    expect(screen).toHavePathname('/onboarding');
  });
});
