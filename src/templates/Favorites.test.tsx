import { act, fireEvent, screen } from 'expo-router/testing-library';

import { initializeApp } from '@/actions/initialize-app';
import { useFavoritesStore } from '@/stores/favorites.store';
import { waitForWrites } from '@/stores/persistence/validating-storage';

import { renderApp } from '../../tests/render-app';

const listTexts = (pattern) => screen.getAllByText(pattern).map((text) => text.props.children);

/** Also waits for the write to storage that the press may start. */
async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(waitForWrites);
}

describe('Favorites', () => {
  it.each([
    ['star-21421', 'Star in Taurus', '/objects/star-21421'],
    ['star-17499', 'Electra', '/objects/star-17499'],
    ['planet-saturn', 'Planet', '/objects/planet-saturn'],
    ['planet-moon', 'Moon', '/objects/planet-moon'],
    ['constellation-Ori', 'Orion', '/objects/constellation-Ori'],
    ['mansion-3', 'Mansion 3 of 28', '/mansions/3'],
  ])('opens %s from its row', async (objectId, rowText, expectedPath) => {
    await renderApp('/favorites', { favorites: [objectId] });

    await pressButton(rowText);

    expect(screen).toHavePathname(expectedPath);
  });

  it('lists what is up before what is below the horizon', async () => {
    await renderApp('/favorites', { favorites: ['star-80763', 'star-21421'] });

    expect(listTexts(/^(Up now|Below the horizon|Aldebaran|Antares)$/)).toEqual([
      'Up now',
      'Aldebaran',
      'Below the horizon',
      'Antares',
    ]);
  });

  it('says where to look for an object that is up', async () => {
    await renderApp('/favorites', { favorites: ['star-11767'] });

    expect(screen.getByRole('button', { name: 'Polaris' })).toHaveTextContent(
      /To the north, 25° up/,
    );
  });

  it('asks for a place instead of saying what is up', async () => {
    await renderApp('/favorites', { places: [], favorites: ['star-21421'] });

    expect(listTexts(/^(Up now|Below the horizon|Add a place|Aldebaran)$/)).toEqual([
      'Add a place',
      'Aldebaran',
    ]);
  });

  it('shows the empty state once the last favourite is removed', async () => {
    await renderApp('/favorites', { favorites: ['star-21421'] });

    await pressButton('Remove Aldebaran from Favorites');

    expect(screen.getByRole('heading', { name: 'No favorites yet' })).toBeVisible();
  });

  it('undoes a removal', async () => {
    await renderApp('/favorites', { favorites: ['star-21421'] });
    await pressButton('Remove Aldebaran from Favorites');

    await pressButton('Undo');

    expect(screen.getByText('Aldebaran')).toBeVisible();
  });

  it('undoes several removals in turn', async () => {
    await renderApp('/favorites', { favorites: ['star-21421', 'star-80763'] });
    await pressButton('Remove Aldebaran from Favorites');
    await pressButton('Remove Antares from Favorites');

    await pressButton('Undo');
    await pressButton('Undo');

    expect(listTexts(/^(Aldebaran|Antares)$/)).toEqual(['Aldebaran', 'Antares']);
  });

  it('lists the Sun as up two minutes before sunset', async () => {
    await renderApp('/favorites', { favorites: ['planet-sun'], now: '2027-01-18T17:26+03:00' });

    expect(screen.getByText('Up now')).toBeVisible();
  });

  it('skips a stored id that names no object', async () => {
    const services = await renderApp('/favorites', { favorites: ['star-21421'] });

    await act(async () => {
      for (const objectId of ['star-999999', 'mansion-29', 'comet-halley']) {
        useFavoritesStore
          .getState()
          .addFavorite({ objectId, objectKind: 'star', addedAt: new Date(0) });
      }
      await waitForWrites();
      await initializeApp(services);
    });

    expect(screen.getByLabelText(/^Remove /)).toHaveAccessibleName(
      'Remove Aldebaran from Favorites',
    );
  });
});
