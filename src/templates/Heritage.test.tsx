import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { Dimensions } from 'react-native';

import { getWheelScale, WHEEL_SIZE } from '@/components/mansions/wheel-geometry';

import { renderApp } from '../../tests/render-app';

// By astronomy-engine, the Moon leaves mansion 3 at 22:15 in Riyadh on the scenario's evening.

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getCurrentRow = () => screen.getByRole('button', { name: 'Moon here now' });

/** Gives a virtualised list a viewport, without which it renders only its first rows. */
async function layOutList(testID) {
  fireEvent(screen.getByTestId(testID), 'layout', {
    nativeEvent: { layout: { width: 390, height: 3000 } },
  });
  fireEvent(screen.getByTestId(testID), 'contentSizeChange', 390, 3000);
  for (let batchIndex = 0; batchIndex < 3; batchIndex++) {
    await act(() => jest.advanceTimersByTimeAsync(100));
  }
}

async function renderStarNames({ query, filter, ...scenario } = {}) {
  await renderApp('/heritage', scenario);
  fireEvent.press(screen.getAllByRole('tab')[1]);
  if (filter) fireEvent.press(screen.getByRole('radio', { name: filter }));
  if (query) fireEvent.changeText(screen.getByRole('searchbox'), query);
}

describe('Heritage', () => {
  it('opens Favorites from its header', async () => {
    await renderApp('/heritage');

    pressButton('Favorites');

    expect(screen).toHavePathname('/favorites');
  });
});

describe('Lunar Mansions', () => {
  it('describes the wheel by the current mansion and the time left in it', async () => {
    await renderApp('/heritage');

    expect(
      screen.getByLabelText(/The Moon is in al-Thurayyā and moves on in 2 h 45 min/),
    ).toBeVisible();
  });

  it('moves the current mark when the Moon enters the next mansion', async () => {
    await renderApp('/heritage', { now: '2027-01-18T22:14+03:00' });
    await layOutList('mansion-list');
    expect(getCurrentRow()).toHaveTextContent(/al-Thurayyā/);

    await act(() => jest.advanceTimersByTimeAsync(3 * 60_000));

    expect(getCurrentRow()).toHaveTextContent(/al-Dabarān/);
    expect(screen.getByLabelText(/The Moon is in al-Dabarān/)).toBeVisible();
  });

  it('opens the sector under a touch, a quarter turn after the current one on the left', async () => {
    await renderApp('/heritage');
    const touchArea = screen.getByTestId('wheel-touch-area', { includeHiddenElements: true });
    const diameter = WHEEL_SIZE.width * getWheelScale(Dimensions.get('window').width);

    fireEvent(touchArea, 'pressIn', { nativeEvent: { locationX: 40, locationY: diameter / 2 } });
    fireEvent(touchArea, 'pressOut');
    fireEvent.press(touchArea);

    expect(screen).toHavePathname('/mansions/10');
  });

  it('needs no place', async () => {
    await renderApp('/heritage', { places: [] });

    expect(screen.getByLabelText(/The Moon is in al-Thurayyā/)).toBeVisible();
  });

  it.each([
    ['a row', 'The little belly', '/mansions/2'],
    ['the Sun’s mansion', 'Sun in', '/mansions/22'],
    ['the almanac season', 'Almanac custom of central Arabia', '/mansions/20'],
  ])('opens the mansion of %s', async (_, buttonName, expectedPath) => {
    await renderApp('/heritage');

    pressButton(buttonName);

    expect(screen).toHavePathname(expectedPath);
  });

  it('changes the almanac period at the place’s midnight', async () => {
    await renderApp('/heritage', { now: '2027-01-27T23:59+03:00' });
    expect(screen.getByText('al-Na‘ā’im rises at dawn, 15 Jan to 27 Jan')).toBeVisible();

    await act(() => jest.advanceTimersByTimeAsync(60_000));

    expect(screen.getByText('al-Baldah rises at dawn, 28 Jan to 9 Feb')).toBeVisible();
  });

  it('explains how the mansions work', async () => {
    await renderApp('/heritage');

    pressButton('How the mansions work');

    expect(screen.getByText(/only marks a season: it never causes rain/)).toBeVisible();
  });
});

describe('Star Names', () => {
  it('starts in alphabetical order', async () => {
    await renderStarNames();

    const [firstRow, secondRow] = screen.getAllByTestId('star-row');
    expect(firstRow).toHaveTextContent(/^Acamar/);
    expect(secondRow).toHaveTextContent(/^Achernar/);
  });

  it('mounts only the first rows of its 251 stars', async () => {
    await renderStarNames();

    expect(screen.getByTestId('star-list').props.data).toHaveLength(251);
    expect(screen.getAllByTestId('star-row').length).toBeLessThan(20);
  });

  it.each([
    ['en', 'follower', /^Aldebaran/],
    ['en', "Ra's al-Ghul", /^Algol/],
    ['en', 'Ra’s al-Ghul', /^Algol/],
    ['fr', 'coeur du scorpion', /^Antarès/],
    ['fr', 'cœur du scorpion', /^Antarès/],
    ['he', "ביטלג'וז", /^ביטלג׳וז/],
    ['he', 'ביטלג׳וז', /^ביטלג׳וז/],
    ['ar', 'دبران', /^الدبران/],
  ])('in %s, puts the star for "%s" first', async (language, query, expectedText) => {
    await renderStarNames({ language, query });

    expect(screen.getAllByTestId('star-row')[0]).toHaveTextContent(expectedText);
  });

  it('identifies a star in Arabic by its constellation and international name', async () => {
    await renderStarNames({ language: 'ar', query: 'الدبران' });

    expect(screen.getAllByTestId('star-row')[0]).toHaveTextContent(/الثور.*Aldebaran/);
  });

  it('opens a star', async () => {
    await renderStarNames();

    pressButton('Achernar');

    expect(screen).toHavePathname('/objects/star-7588');
  });

  it('offers to clear a search that has no results', async () => {
    await renderStarNames({ query: '(*xyz' });
    expect(screen.getByRole('heading', { name: 'No star found' })).toBeVisible();

    fireEvent.press(screen.getByText('Clear search'));

    expect(screen.getByText('Acamar')).toBeVisible();
  });

  it('leaves the stars below the horizon out of Up now', async () => {
    await renderStarNames({ filter: 'Up now' });

    expect(screen.getByText('Acamar')).toBeVisible();
    expect(screen.queryByText('Acrab')).toBeNull();
  });

  it.each([
    ['Up now', 'Not up right now'],
    ['Favorites', 'Not among your favorites'],
  ])('offers to search all stars when %s hides every match', async (filter, title) => {
    await renderStarNames({ filter, query: 'antares', favorites: ['star-21421'] });
    expect(screen.getByRole('heading', { name: title })).toBeVisible();

    pressButton('Search all stars');

    expect(screen.getByText('Antares')).toBeVisible();
  });

  it('leads from Up now to the place form when there is no place', async () => {
    await renderStarNames({ filter: 'Up now', places: [] });

    pressButton('Add a place');

    expect(screen).toHavePathname('/places/new');
  });

  it('lists and marks only favourite stars under Favorites', async () => {
    await renderStarNames({ filter: 'Favorites', favorites: ['star-21421', 'planet-mars'] });

    expect(screen.getByTestId('star-row')).toHaveTextContent(/^Aldebaran/);
    expect(within(screen.getByTestId('star-row')).getByLabelText('Favorite')).toBeVisible();
  });

  it('says so when no favourite is a star', async () => {
    await renderStarNames({ filter: 'Favorites', favorites: ['planet-mars'] });

    expect(screen.getByRole('heading', { name: 'No favorite stars yet' })).toBeVisible();
  });
});
