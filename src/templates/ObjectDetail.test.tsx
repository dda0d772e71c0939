/** Expected times and positions are those of astronomy-engine for Riyadh. */
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { renderApp } from '../../tests/render-app';

const ALDEBARAN_PATH = '/objects/star-21421';
const FIXED_TIME_PATH = `${ALDEBARAN_PATH}?at=${Date.parse('2027-01-19T01:30+03:00')}`;

function expectTexts(expectedTexts) {
  for (const text of expectedTexts) expect(screen.getByText(text)).toBeVisible();
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

describe('Object Detail', () => {
  it.each([
    [
      'the names and story of a star',
      'star-21421',
      ['Aldebaran', 'الدبران', 'al-Dabarān · The follower', /follows the Pleiades/],
    ],
    [
      'the catalogue data of a star',
      'star-21421',
      ['Orange-red star in Taurus', '0.87', '4h 35m 55s', '+16° 30′ 33″', '65'],
    ],
    [
      'the position, rise and set of a star',
      'star-21421',
      ['71.9°', '113°', '14:06', '03:12', 'WNW on Tuesday'],
    ],
    [
      'a meaning with the phrase that it translates',
      'star-27989',
      ['Mankib al-Jawzā’', 'The hand of al-Jawzā’', 'From yad al-jawzā’'],
    ],
    ['a planet', 'planet-saturn', ['Saturn', 'زحل', 'Planet', '9.68 au']],
    [
      'the phase and mansion of the Moon',
      'planet-moon',
      ['Waxing gibbous', '80% lit', '366,300 km', 'It is in mansion 3 of 28'],
    ],
    ['a warning for the Sun', 'planet-sun', [/^Never look straight at the Sun/]],
    [
      'the main stars of a constellation',
      'constellation-Ori',
      ['Orion', 'الجبار', 'β Orionis', 'α Orionis'],
    ],
    ['that Polaris never sets', 'star-11767', ['Never sets']],
    ['that Miaplacidus never rises', 'star-45238', ['Never rises']],
  ])('shows %s', async (_name, id, expectedTexts) => {
    await renderApp(`/objects/${id}`);

    expectTexts(expectedTexts);
  });

  it('heads an unnamed star with its designation, and has no story for it', async () => {
    await renderApp('/objects/star-20885');

    expect(screen.getByRole('heading', { name: 'θ¹ Tauri' })).toBeVisible();
    expect(screen.queryByText('Story')).toBeNull();
  });

  it('explains a day without moonrise and gives the next one', async () => {
    await renderApp('/objects/planet-moon', { now: '2027-01-29T19:30+03:00' });

    expectTexts(['There is no moonrise on Friday 29 January.', '00:43']);
  });

  it('shows the Sun as up until the sunset that it states', async () => {
    await renderApp('/objects/planet-sun', { now: '2027-01-18T17:26+03:00' });

    expectTexts(['Up now', '17:28']);
  });

  it('has no sunset on the day that the midnight Sun begins', async () => {
    await renderApp('/objects/planet-sun', { places: ['tromso'], now: '2027-05-18T12:00+02:00' });

    expectTexts(['Stays up']);
  });

  it('shows no local figures without a place', async () => {
    await renderApp(ALDEBARAN_PATH, { places: [] });

    expect(screen.queryByText(/^(Altitude|Azimuth|Rises|Up now|Below the horizon)$/)).toBeNull();
    expect(screen.getByRole('button', { name: 'Add a place' })).toBeVisible();
  });

  it('removes a favourite', async () => {
    await renderApp(ALDEBARAN_PATH, { favorites: ['star-21421'] });

    await pressButton('Remove from Favorites');

    expect(screen.getByRole('button', { name: 'Add to Favorites' })).toBeVisible();
  });

  it('opens the mansion that a star marks', async () => {
    await renderApp(ALDEBARAN_PATH);

    await pressButton(/It marks mansion 4 of 28/);

    expect(screen).toHavePathname('/mansions/4');
  });

  it('redirects the id of a mansion to Mansion Detail', async () => {
    await renderApp('/objects/mansion-3');

    expect(screen).toHavePathname('/mansions/3');
  });

  it.each(['star-1', 'planet-pluto', 'aldebaran'])(
    'explains that "%s" is no object',
    async (id) => {
      await renderApp(`/objects/${id}`);

      expect(screen.getByRole('heading', { name: 'Nothing here' })).toBeVisible();
    },
  );
});

describe('the time of Object Detail', () => {
  it('follows the clock without an `at` parameter', async () => {
    await renderApp(ALDEBARAN_PATH, { now: '2027-01-18T19:28+03:00' });

    await act(() => jest.advanceTimersByTimeAsync(120_000));

    expectTexts(['71.9°']);
  });

  it('is stated and used when `at` gives it', async () => {
    await renderApp(FIXED_TIME_PATH);

    expectTexts(['Shown for Tue 19 Jan 2027 at 01:30', '279°', 'Above the horizon']);
  });

  it('returns to the present', async () => {
    await renderApp(FIXED_TIME_PATH);

    await pressButton('Return to now');

    expectTexts(['113°', 'Up now']);
  });

  it('passes from a constellation to its stars', async () => {
    await renderApp('/objects/constellation-Ori?at=-1000000000000');

    await pressButton(/^Rigel,/);

    expect(screen).toHavePathnameWithParams('/objects/star-24436?at=-1000000000000');
  });

  it.each(['', 'soon', '1e12', '99999999999999999999', String(Date.UTC(1900, 0))])(
    'is the present when `at` is "%s"',
    async (at) => {
      await renderApp(`${ALDEBARAN_PATH}?at=${at}`);

      expectTexts(['71.9°', 'Up now']);
    },
  );
});
