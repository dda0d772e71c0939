import { act, fireEvent, screen, within } from 'expo-router/testing-library';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { MoonMark } from '@/components/graphics/MoonMark';
import { usePlacesStore } from '@/stores/places.store';
import { useSkyMapStore } from '@/stores/sky-map.store';

import { renderApp } from '../../tests/render-app';
import { enableSkiaGradients } from '../../tests/skia-fixtures';

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));
const getSlider = () => screen.getByRole('adjustable', { name: 'Time shown' });
const expectDisplayedTime = (text) => expect(getSlider()).toHaveAccessibilityValue({ text });

function selectObject(query) {
  pressButton('Search the sky');
  fireEvent.changeText(screen.getByRole('searchbox'), query);
  fireEvent.press(within(screen.getByTestId('sky-search-results')).getAllByRole('button')[0]);
}

async function jumpToDate(fields) {
  pressButton(/Go to a date/);
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  pressButton('Show this sky');
  await advanceTime(0);
}

beforeEach(() => useSkyMapStore.getState().resetSkyMap());
afterEach(() => jest.restoreAllMocks());

describe('the time panel', () => {
  it('follows the clock while live', async () => {
    await renderApp('/sky-map');

    await advanceTime(60_000);

    expectDisplayedTime('19:31, Mon 18 Jan 2027');
  });

  it('steps by the chosen unit', async () => {
    await renderApp('/sky-map');

    fireEvent.press(screen.getByRole('radio', { name: 'Day' }));
    pressButton('One day earlier');

    expectDisplayedTime('19:30, Sun 17 Jan 2027');
  });

  it('steps with a screen reader’s action on the slider', async () => {
    await renderApp('/sky-map');

    fireEvent(getSlider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expectDisplayedTime('20:30, Mon 18 Jan 2027');
  });

  it('jumps to a date typed in Arabic digits', async () => {
    await renderApp('/sky-map');

    await jumpToDate({ Day: '٢', Month: '٨', Year: '٢٠٢٧', Hour: '١٣' });

    expectDisplayedTime('13:30, Mon 2 Aug 2027');
  });

  it('refuses a date more than 100 years away', async () => {
    await renderApp('/sky-map');

    await jumpToDate({ Year: '2128' });

    expect(screen.getByText('Over 100 years away')).toBeOnTheScreen();
  });

  it('stops at the limit and says so', async () => {
    await renderApp('/sky-map');
    await jumpToDate({ Year: '2127', Hour: '23' });

    pressButton('One hour later');

    expectDisplayedTime('23:59, Sat 18 Jan 2127');
    expect(screen.getByText(/no further than 100 years/)).toBeOnTheScreen();
  });
});

describe('search', () => {
  it('lists what is above the horizon before anything is typed', async () => {
    await renderApp('/sky-map');

    pressButton('Search the sky');

    expect(screen.getByRole('button', { name: 'Sirius' })).toHaveTextContent(
      /To the southeast, 26° up/,
    );
    expect(screen.queryByText('Sun')).toBeNull();
  });

  it('lists the Sun in the last minutes before it sets', async () => {
    await renderApp('/sky-map', { now: '2027-01-18T17:26+03:00' });

    pressButton('Search the sky');

    expect(screen.getByRole('button', { name: 'Sun' })).toHaveTextContent(/west, 0° up/);
  });
});

describe('the card of a selected object', () => {
  it.each([
    ['pleiades', {}, 'Almost overhead, 85° up'],
    ['spica', {}, 'Time moved: it was below the horizon.'],
    ['jupiter', {}, 'Time moved: it was too low to see well.'],
    ['pleiades', { now: '2027-01-18T16:00+03:00' }, 'Time moved: the sky was too bright.'],
    ['achernar', {}, 'Time moved: it stays low here.'],
    ['dabih', {}, /lost in daylight or twilight/],
    ['octans', {}, 'Never rises here'],
    ['sun', { places: ['tromso'], now: '2026-12-21T12:00+01:00' }, 'Below the horizon'],
    ['sirius', { places: [] }, /No place is set/],
    ['polaris', { places: ['amman'] }, /^To the north, 3[1-3]° up$/],
  ])('says of %s with %j: %s', async (query, scenario, expectedText) => {
    await renderApp('/sky-map', scenario);

    selectObject(query);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('returns to the present for the next object that is up now', async () => {
    await renderApp('/sky-map');
    selectObject('spica');

    selectObject('sirius');

    expect(screen.getByText('19:30')).toBeOnTheScreen();
  });

  it('opens the details at the displayed time', async () => {
    await renderApp('/sky-map');
    pressButton('One hour later');
    selectObject('sirius');

    pressButton('Details');

    expect(screen).toHavePathnameWithParams(
      `/objects/star-32349?at=${Date.parse('2027-01-18T20:30+03:00')}`,
    );
  });

  it('is decided again for a new active place', async () => {
    await renderApp('/sky-map', { places: ['riyadh', 'sydney'] });
    selectObject('octans');
    const { places, activatePlace } = usePlacesStore.getState();

    await act(async () => activatePlace(places[1].id));

    expect(screen.getByText(/^To the south/)).toBeOnTheScreen();
  });

  it('keeps the time that the user chose when the active place changes', async () => {
    await renderApp('/sky-map', { places: ['riyadh', 'amman'] });
    selectObject('sirius');
    pressButton('19:30');
    pressButton('One hour later');
    const { places, activatePlace } = usePlacesStore.getState();

    await act(async () => activatePlace(places[1].id));

    expect(screen.getByText('20:30')).toBeOnTheScreen();
  });

  it('replaces a time panel that was opened for the previous object', async () => {
    await renderApp('/sky-map');
    selectObject('sirius');
    pressButton('19:30');

    selectObject('spica');

    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  it('shows the Moon in its phase at the displayed time, new at a solar eclipse', async () => {
    await renderApp('/sky-map');
    await jumpToDate({ Day: '2', Month: '8', Hour: '13' });

    selectObject('moon');

    expect(screen.UNSAFE_getByType(MoonMark).props.phase.illuminatedFraction).toBeCloseTo(0);
  });

  it('tells VoiceOver that the time has moved', async () => {
    const announceText = jest.spyOn(AccessibilityInfo, 'announceForAccessibilityWithOptions');
    await renderApp('/sky-map');
    jest.replaceProperty(Platform, 'OS', 'ios');

    selectObject('spica');

    expect(announceText.mock.lastCall[0]).toBe('Time moved: it was below the horizon.');
  });

  it('closes with Android’s back button, which also restores the time', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderApp('/');
    jest.replaceProperty(Platform, 'OS', 'android');
    fireEvent.press(screen.getByRole('tab', { name: 'Sky Map' }));
    selectObject('spica');
    const [, handleBackPress] = addListener.mock.lastCall;

    const results = await act(async () => [handleBackPress(), handleBackPress()]);

    expect(results).toEqual([true, false]);
    expectDisplayedTime('19:30, Mon 18 Jan 2027');
  });
});

describe('the map', () => {
  it('warns of 0°, 0° without a place, and leads to adding one', async () => {
    await renderApp('/sky-map', { places: [] });

    pressButton(/the sky at 0°, 0°/);

    expect(screen).toHavePathname('/places/new');
  });

  it('offers the whole sky after a pinch, until it is shown again', async () => {
    enableSkiaGradients();
    await renderApp('/sky-map');
    const layout = { x: 0, y: 95, width: 390, height: 429 };
    fireEvent(screen.getByTestId('sky-map-viewport'), 'layout', { nativeEvent: { layout } });
    await advanceTime(100);
    const events = [1, 2].map((scale) => ({
      state: State.ACTIVE,
      scale,
      focalX: 195,
      focalY: 300,
    }));
    fireGestureHandler(getByGestureTestId('sky-map-pinch'), events);
    await advanceTime(100);

    pressButton('Show the whole sky');
    await advanceTime(1000);

    expect(screen.queryByRole('button', { name: 'Show the whole sky' })).toBeNull();
  });

  it('falls back to manual mode, with an explanation, when the sensors send nothing', async () => {
    const { sensors } = await renderApp('/sky-map', { compass: 'missing' });

    pressButton('Follow the compass');
    await advanceTime(2000);

    expect(screen.getByText(/Turn the map with two fingers/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Follow the compass' })).toBeOnTheScreen();
    expect(sensors.getSubscriberCount()).toBe(0);
  });
});
