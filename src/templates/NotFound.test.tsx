import { fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../tests/render-app';

describe('an unknown route', () => {
  it('is explained in the interface language', async () => {
    await renderApp('/unknown', { language: 'fr' });

    expect(screen.getByRole('heading', { name: 'Page introuvable' })).toBeVisible();
  });

  it('leads to Today', async () => {
    await renderApp('/unknown');

    fireEvent.press(screen.getByRole('button', { name: 'Try again from Today' }));

    expect(screen).toHavePathname('/');
  });
});
