import { act, screen } from '@testing-library/react-native';

import { selectActivePlace, usePlacesStore } from '@/stores/places.store';

import { fillField, pressControl } from '../../tests/form-events';
import { renderApp } from '../../tests/render-app';
import { suspendCall } from '../../tests/suspend-call';

const AL_ULA = {
  name: 'AlUla',
  country: 'SA',
  lat: 26.6085,
  lon: 37.9232,
  timeZone: 'Asia/Riyadh',
  elevationM: 692,
};

async function renderForm(searchCities = jest.fn().mockResolvedValue([AL_ULA])) {
  const services = await renderApp('/places', { places: [] });
  services.cityClient.searchCities = searchCities;
  await pressControl('Add a place');
  return searchCities;
}

async function saveForm() {
  await pressControl('Save place');
  return selectActivePlace(usePlacesStore.getState());
}

async function submitSearch(query: string) {
  await fillField('City name', query);
  await pressControl('Search');
}

describe('coordinates', () => {
  it('fills every field from a pasted pair', async () => {
    await renderForm();

    await fillField('Latitude', '33.5731, -7.5898');

    expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('7.5898');
    expect(await saveForm()).toMatchObject({
      name: 'Casablanca',
      lat: 33.5731,
      lon: -7.5898,
      timeZone: 'Africa/Casablanca',
      countryCode: 'MA',
      source: 'manual',
    });
  });

  it('splits a pair typed key by key only when it is complete', async () => {
    await renderForm();

    for (const character of '24.7, 46.7') {
      await fillField('Latitude', screen.getByLabelText('Latitude').props.value + character);
    }

    expect(await saveForm()).toMatchObject({ lat: 24.7, lon: 46.7 });
  });

  it('takes the sign from the hemisphere toggle', async () => {
    await renderForm();
    await fillField('Latitude', '٣٣٫٥');
    await fillField('Longitude', '7,6');

    await pressControl('East. Switch to west');

    expect(await saveForm()).toMatchObject({ lat: 33.5, lon: -7.6, countryCode: 'MA' });
  });

  it('keeps a chosen region when the coordinates change', async () => {
    await renderForm();
    await fillField('Name', 'Nusaybin');
    await pressControl(/^Region for official dates/);
    await fillField('Country or region', 'turkiye');
    await pressControl('Türkiye', 'radio');

    await fillField('Latitude', '37.0703, 41.2146');

    expect(await saveForm()).toMatchObject({ name: 'Nusaybin', countryCode: 'TR' });
  });
});

describe('device location', () => {
  it('fills the form from a fix', async () => {
    await renderForm();

    await pressControl('Use device location');

    expect(await saveForm()).toMatchObject({ name: 'Riyadh', lat: 24.7, source: 'gps' });
  });

  it('ignores a fix that arrives after a city was chosen', async () => {
    const { location } = await renderApp('/places/new', { places: [] });
    const suspension = suspendCall(location, 'getCurrentFix');
    await pressControl('Use device location');
    const resumeCall = await suspension;
    await fillField('City name', 'Sfax');
    await pressControl(/^Sfax/);

    await act(async () => resumeCall());

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Sfax');
  });
});

describe('errors', () => {
  it('shows the allowed range and keeps the values', async () => {
    await renderForm();
    await fillField('Name', 'AlUla');
    await fillField('Latitude', '96.61');

    expect(await saveForm()).toBeNull();
    expect(screen.getByText('Enter −90 to 90')).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('AlUla');
    expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('96.61');
  });

  it('clears errors as the values are corrected', async () => {
    await renderForm();
    await saveForm();

    await fillField('Latitude', '24.7, 46.7');

    expect(screen.queryByText(/^(Enter|Choose) /)).toBeNull();
  });
});

describe('leaving', () => {
  it('does not ask when nothing was entered', async () => {
    await renderForm();

    await pressControl('Back');

    expect(screen.getByText('No places yet')).toBeOnTheScreen();
  });

  it('keeps typed text when the user chooses to keep editing', async () => {
    await renderForm();
    await fillField('Name', 'Farm');

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Farm');
  });

  it('discards a chosen city only after confirmation', async () => {
    await renderForm();
    await fillField('City name', 'Sfax');
    await pressControl(/^Sfax/);

    await pressControl('Back');
    await pressControl('Discard');

    expect(screen.getByText('No places yet')).toBeOnTheScreen();
  });
});

describe('city search', () => {
  it('fills the form from a bundled city without a request', async () => {
    const searchCities = await renderForm();
    await fillField('City name', 'رام الله');

    await pressControl(/^Ramallah/);

    expect(await saveForm()).toMatchObject({
      name: 'Ramallah',
      elevationM: 879,
      timeZone: 'Asia/Hebron',
      countryCode: 'PS',
      source: 'search',
    });
    expect(searchCities).not.toHaveBeenCalled();
  });

  it('sends only the typed text when Search is tapped', async () => {
    const searchCities = await renderForm();

    await submitSearch(' AlUla ');

    expect(searchCities.mock.calls).toEqual([['AlUla']]);
  });

  it("saves a city from the server's results", async () => {
    await renderForm();
    await submitSearch('AlUla');

    await pressControl(/^AlUla/);

    expect(await saveForm()).toMatchObject({ name: 'AlUla', elevationM: 692, countryCode: 'SA' });
  });

  it('lists a city once when both lists have it', async () => {
    await renderForm(
      jest.fn().mockResolvedValue([{ ...AL_ULA, name: 'Cairo', lat: 30.06263, lon: 31.24967 }]),
    );

    await submitSearch('Cairo');

    expect(screen.getAllByText('Cairo')).toHaveLength(1);
  });

  it('omits a result whose time zone is not bundled', async () => {
    await renderForm(jest.fn().mockResolvedValue([{ ...AL_ULA, timeZone: 'Asia/Nowhere' }]));

    await submitSearch('AlUla oasis');

    expect(screen.getByText('No city found')).toBeOnTheScreen();
  });

  it('says that Search needs a connection when it fails', async () => {
    await renderForm(jest.fn().mockRejectedValue(new Error('Network Error')));

    await submitSearch('AlUla');

    expect(screen.getByText('Search needs a connection')).toBeOnTheScreen();
  });

  it('ignores the response to an earlier query', async () => {
    let resolveSearch;
    await renderForm(jest.fn(() => new Promise((resolve) => (resolveSearch = resolve))));
    await submitSearch('AlUla');
    await fillField('City name', 'Sfax');

    await act(async () => resolveSearch([AL_ULA]));

    expect(screen.queryByText('AlUla')).toBeNull();
  });
});
