/** Expected times and positions are those of astronomy-engine for Riyadh. */
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { useFavoritesStore } from '@/stores/favorites.store';

import { renderApp } from '../../tests/render-app';

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

describe('Mansion Detail', () => {
  it.each([
    ['names', ['Mansion 3 of 28', 'الثُّرَيَّا', 'The little abundant one', 'al-Najm']],
    [
      'dates of the Moon',
      ['Moon here now', '18 Jan 00:46 to 18 Jan 22:15', 'Returns 14 Feb', /Waxing gibbous, 80%/],
    ],
    ['dates of the Sun', ['The Sun’s next stay', '14 May to 28 May 2027', 'In 116 days']],
    ['almanac dates as custom', ['7 June', 'Lasts 13 days', /almanac custom of central Arabia/]],
    ['rise, set and direction', ['13:00', '02:39', 'Up now', /^Look almost straight up\./]],
    [
      'saying as historical',
      [/إذا طلع النجم/, /When the Star rises/, /Ibn Qutayba in the 9th century/],
    ],
    ['figure and group', [/^The fat tail of the Lamb/, /^Shāmī: one of the first fourteen/]],
  ])('shows the %s of al-Thurayyā', async (_name, expectedTexts) => {
    await renderApp('/mansions/3');

    for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible();
  });

  it('moves on to the next visit when the Moon leaves', async () => {
    await renderApp('/mansions/3', { now: '2027-01-18T22:14+03:00' });

    await act(() => jest.advanceTimersByTimeAsync(120_000));

    expect(screen.queryByText('Moon here now')).toBeNull();
    expect(screen.getByText('14 Feb 07:50 to 15 Feb 06:04')).toBeVisible();
  });

  it('counts the hours to a visit that starts within a day', async () => {
    await renderApp('/mansions/4');

    expect(screen.getByText('In 2 h 45 min')).toBeVisible();
  });

  it('gives the name that Gulf almanacs use', async () => {
    await renderApp('/mansions/7');

    expect(screen.getByText(/Gulf almanacs call these days al-Mirzam\./)).toBeVisible();
  });

  it('marks the almanac period that holds today', async () => {
    await renderApp('/mansions/20');

    expect(screen.getByText('In season')).toBeVisible();
  });

  it('says when to look for a mansion below the horizon', async () => {
    await renderApp('/mansions/14');

    expect(screen.getByText('Below the horizon')).toBeVisible();
    expect(
      screen.getByText(/^The best view is at 05:\d\d: face south and look 54° above/),
    ).toBeVisible();
  });

  it('names only the transit of a mansion that is only low in the dark', async () => {
    await renderApp('/mansions/20');

    expect(screen.getByText(/It is highest at 10:\d\d, in daylight or twilight\.$/)).toBeVisible();
    expect(screen.queryByText('Best after dark')).toBeNull();
  });

  it.each([
    [19, /^This mansion lies 14° south of the ecliptic, so the Moon passes well to its north\.$/],
    [28, /^This mansion lies 26° north of the ecliptic.* just outside its sector/],
  ])('explains why the Moon misses the stars of mansion %d', async (index, expectedText) => {
    await renderApp(`/mansions/${index}`);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('lists the Necklace in place of the stars that al-Baldah lacks', async () => {
    await renderApp('/mansions/21');

    expect(screen.queryByText('Its stars')).toBeNull();
    expect(screen.getByRole('heading', { name: 'The Necklace beside it' })).toBeVisible();
  });

  it.each([11, 19])('shows a story without a saying for mansion %d', async (index) => {
    await renderApp(`/mansions/${index}`);

    expect(screen.getByRole('heading', { name: 'Story' })).toBeVisible();
    expect(screen.queryByText(/An old rhyme/)).toBeNull();
  });

  it('leads with the vocalised name in Arabic', async () => {
    await renderApp('/mansions/3', { language: 'ar' });

    expect(screen.getByRole('heading', { name: 'الثُّرَيَّا' })).toBeVisible();
    expect(screen.queryByText(/al-Thurayyā/)).toBeNull();
  });

  it('adds the transliteration to a name that differs from it', async () => {
    await renderApp('/mansions/3', { language: 'tr' });

    expect(screen.getByRole('heading', { name: 'Süreyya' })).toBeVisible();
    expect(screen.getByText('al-Thurayyā')).toBeVisible();
  });

  it('offers to add a place instead of rise and set times when there is none', async () => {
    await renderApp('/mansions/3', { places: [] });
    expect(screen.queryByText('Rises')).toBeNull();

    await pressButton('Add a place');

    expect(screen).toHavePathname('/places/new');
  });

  it('stores the favourite as a mansion', async () => {
    await renderApp('/mansions/3');

    await pressButton('Add to Favorites');

    expect(useFavoritesStore.getState().favorites).toMatchObject([
      { objectId: 'mansion-3', objectKind: 'mansion' },
    ]);
  });

  it.each([
    [1, /^Previous/, '/mansions/28'],
    [28, /^Next/, '/mansions/1'],
    [3, /Its opposite/, '/mansions/17'],
    [4, 'Aldebaran, magnitude 0.9', '/objects/star-21421'],
  ])('leads from mansion %d through %s to %s', async (index, buttonName, expectedPath) => {
    await renderApp(`/mansions/${index}`);

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPath);
  });

  it('returns with one Back from a mansion that a double tap opened', async () => {
    await renderApp('/mansions/3');
    const button = screen.getByRole('button', { name: /Its opposite/ });
    fireEvent.press(button);
    fireEvent.press(button);

    await pressButton('Back');

    expect(screen).toHavePathname('/mansions/3');
  });

  it.each(['0', '29', '3.5', 'three'])('explains that "%s" is no mansion', async (index) => {
    await renderApp(`/mansions/${index}`);

    expect(screen.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
  });
});
