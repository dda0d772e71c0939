import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, Platform } from 'react-native';

import { createFeedUpdate } from '../../tests/feed-rows';
import { renderApp } from '../../tests/render-app';

const FIRST_EVENING = '2027-02-07T17:50+03:00';

const renderCrescent = (scenario = {}) =>
  renderApp('/crescent', { now: FIRST_EVENING, ...scenario });
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Returns the element that a screen reader announces together with `label`. */
function getFigure(label) {
  let element = screen.getByText(label);
  while (element.type !== 'View' || !element.props.accessible) element = element.parent;
  return element;
}

// The expected figures are those of astronomy-engine 2.1.19.
describe('Amman on 2027-02-07', () => {
  it.each([
    ['Sunset', /18:15/],
    ['Lag', /49 min/],
    ['Yallop', /q = \+0\.063/],
    ['Odeh', /V = 4\.14/],
    ['New Moon (conjunction)', /Sat 6 Feb, 18:5[67]/],
    ['Moon age', /At best time/],
    ['Elongation', /At best time/],
    ['Arc of vision', /At best time/],
  ])('shows %s with %s', async (label, expectedText) => {
    await renderCrescent({ places: ['amman'] });

    expect(getFigure(label)).toHaveTextContent(expectedText);
  });

  it('lists the age at sunset and at the best time', async () => {
    await renderCrescent({ places: ['amman'] });

    pressButton('All figures');

    expect(screen.getByLabelText('At sunset: 23.3 h')).toBeVisible();
    expect(screen.getByLabelText('At best time: 23.7 h')).toBeVisible();
  });
});

describe('Amman on 2027-10-01', () => {
  it.each([
    ['geocentric', '7.62°', 'q = +0.184', 'Yallop class B'],
    ['topocentric', '6.65°', 'V = 5.37', 'Odeh zone: Optical aid'],
  ])('derives from the %s arc of vision %s the score %s', async (frame, arc, score, result) => {
    await renderCrescent({ places: ['amman'], now: '2027-10-01T12:00+03:00' });

    pressButton('All figures');

    expect(
      within(screen.getByTestId(`${frame}-figures`)).getByLabelText(`At best time: ${arc}`),
    ).toBeVisible();
    expect(screen.getByText(score)).toBeVisible();
    expect(screen.getByRole('img', { name: result })).toBeVisible();
  });
});

describe('the evening', () => {
  it('says where and when to look', async () => {
    await renderCrescent();

    expect(
      screen.getByRole('img', {
        name: /At 18:02 the Moon is 4\.\d° above the horizon, toward the west-southwest/,
      }),
    ).toBeVisible();
  });

  it('starts at sunset, not at the later Maghrib of the Tehran method', async () => {
    await renderCrescent({ places: ['tehran'], now: '2027-06-05T12:00+03:30' });

    expect(getFigure('Sunset')).toHaveTextContent(/19:17/);
  });

  it.each([
    ['riyadh', '2027-02-07', 'Visible if the sky is very clear', /binoculars first/],
    ['riyadh', '2027-03-08', 'Too faint to be seen', /too close to the Sun/],
    [
      'riyadh',
      '2027-02-06',
      'Not possible tonight',
      /sets before the Sun, and the new Moon is not yet born/,
    ],
    ['london', '2027-09-30', 'Not possible tonight', 'The Moon sets before the Sun.'],
    ['tromso', '2027-04-06', 'Not possible tonight', 'The Sun sets before the new Moon is born.'],
    ['riyadh', '2027-01-22', 'Full Moon', /No new crescent/],
    ['tromso', '2027-06-05', 'No sunset on this day', /The Sun stays up/],
    ['tromso', '2027-12-28', 'No sunset on this day', /The Sun does not rise/],
    ['tromso', '2027-04-08', 'No moonset on this day', /The Moon stays up/],
  ])('in %s on %s reads "%s"', async (placeId, isoDate, title, message) => {
    await renderCrescent({ places: [placeId], now: `${isoDate}T10:00Z` });

    expect(screen.getByRole('heading', { name: title })).toBeVisible();
    expect(screen.getByText(message)).toBeVisible();
  });

  it('gives no advice once the Moon has set', async () => {
    await renderCrescent({ now: '2027-02-07T18:26+03:00' });

    await advanceTime(60_000);

    expect(screen.getByText('The Moon set at 18:27.')).toBeVisible();
  });

  it('asks for a place when there is none', async () => {
    await renderCrescent({ places: [] });

    expect(screen.getByRole('heading', { name: 'Add a place' })).toBeVisible();
  });
});

describe('the date', () => {
  it.each([
    ['Next evening', 'Monday 8 February', 'Easily visible'],
    ['Previous evening', 'Saturday 6 February', 'Not possible that evening'],
  ])('steps with "%s" to %s', async (buttonName, expectedDate, expectedTitle) => {
    await renderCrescent();

    pressButton(buttonName);

    expect(screen.getByText(expectedDate)).toBeVisible();
    expect(screen.getByRole('heading', { name: expectedTitle })).toBeVisible();
  });

  it('is announced with its verdict on iOS, which has no live regions', async () => {
    await renderCrescent();
    const announceText = AccessibilityInfo.announceForAccessibilityWithOptions.mockClear();

    pressButton('Next evening');

    expect(announceText.mock.calls.map(([text]) => text)).toEqual(
      Platform.OS === 'ios' ? ['Monday 8 February', 'Easily visible'] : [],
    );
  });

  it('returns to tonight', async () => {
    await renderCrescent();
    pressButton('Next evening');

    pressButton('Back to tonight');

    expect(screen.getByText('Sunday 7 February')).toBeVisible();
  });

  it('jumps from mid-month to the next first crescent', async () => {
    await renderCrescent({ now: '2027-01-22T12:00+03:00' });

    pressButton(/Next new crescent/);

    expect(screen.getByText('30 Sha‘bān 1448, Riyadh')).toBeVisible();
  });

  it('offers no return to tonight once the selected date has become today', async () => {
    await renderCrescent({ now: '2027-02-07T23:59+03:00' });
    pressButton('Next evening');

    await advanceTime(60_000);

    expect(screen.queryByRole('button', { name: 'Back to tonight' })).toBeNull();
  });

  it("advances at the place's midnight", async () => {
    await renderCrescent({ now: '2027-02-07T23:59+03:00', deviceTimeZone: 'Europe/London' });

    await advanceTime(60_000);

    expect(screen.getByText('Monday 8 February')).toBeVisible();
  });
});

describe('the regional reports', () => {
  it.each([
    [
      'cairo',
      '2027-02-07',
      /^Egypt.*Official.*Ramadan begins Tuesday 9 Feb.*Updated yesterday, 18:05/,
    ],
    ['cairo', '2027-02-09', /Ramadan begins today.*Updated 6 Feb, 18:05/],
    ['cairo', '2027-02-10', /Ramadan began Tuesday 9 Feb/],
    ['casablanca', '2027-02-07', /^Morocco.*Expected.*Ramadan is expected Monday 8 Feb/],
    ['casablanca', '2027-02-09', /Ramadan was expected Monday 8 Feb/],
  ])('begin in %s on %s with %s', async (placeId, isoDate, expectedText) => {
    await renderCrescent({ places: [placeId], now: `${isoDate}T15:00Z`, server: 'samples' });

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(expectedText);
  });

  it.each([
    ['2027-02-07', 'Début de ramadan le lundi 8 février'],
    ['2027-02-09', 'Le 1er ramadan était le lundi 8 février'],
  ])('start with a capital in French on %s', async (isoDate, expectedText) => {
    await renderCrescent({ language: 'fr', now: `${isoDate}T15:00Z`, server: 'samples' });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('give a sighting its result, evening, note and stamp', async () => {
    await renderCrescent({ server: 'samples' });

    expect(getFigure('Oman')).toHaveTextContent(
      /Seen by eye.*Evening of 7 February.*From high ground.*Updated today, 17:34/,
    );
  });

  it('step to an earlier month', async () => {
    await renderCrescent({ server: 'samples' });

    pressButton('Previous month');

    expect(screen.getByRole('listitem')).toHaveTextContent(/Evening of 9 January/);
  });

  it.each([
    [{ server: 'samples' }, 'Last updated today at 17:50'],
    [{ server: 'timeout', feedAgeDays: 1 }, 'Last updated yesterday at 17:50'],
    [{ server: 'error', feedAgeDays: 7 }, 'Could not refresh. Last updated 7 days ago'],
    [{ server: 'timeout', feedAgeDays: 7.01 }, 'Last updated 7 days ago, may be outdated'],
    [{ server: 'offline' }, 'Connect to get the reports'],
    [{ server: 'empty' }, 'Nothing published yet'],
  ])('read with %j "%s"', async (scenario, expectedText) => {
    await renderCrescent(scenario);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('stay on screen during a refresh', async () => {
    await renderCrescent({ server: 'delayed', feedAgeDays: 1 });

    expect(screen.getByRole('button', { name: 'Refresh sighting data' })).toBeBusy();
    expect(screen.getByText('Oman')).toBeVisible();
  });

  it('lose a withdrawn row on refresh', async () => {
    const { feedClient } = await renderCrescent({ server: 'samples' });
    jest
      .spyOn(feedClient, 'fetchFeed')
      .mockResolvedValue(createFeedUpdate({ deletedIds: ['om-2027-02-07'] }));

    pressButton('Refresh sighting data');
    await advanceTime(0);

    expect(screen.queryByText('Oman')).toBeNull();
    expect(screen.getByText('Pakistan')).toBeVisible();
  });
});
