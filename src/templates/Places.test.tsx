import { screen } from '@testing-library/react-native';

import { usePlacesStore } from '@/stores/places.store';

import { fillField, pressControl } from '../../tests/form-events';
import { renderApp } from '../../tests/render-app';

const getRow = (name: string) => screen.getByRole('radio', { name: new RegExp(`^${name}`) });

describe('Places', () => {
  it("shows each place's coordinates and local time", async () => {
    await renderApp('/places', { places: ['riyadh', 'casablanca'] });

    expect(getRow('Casablanca')).toHaveTextContent(/33\.57° N, 7\.59° W16:30/);
  });

  it.each(['ar', 'fa'] as const)('names the hemispheres in full in %s', async (language) => {
    await renderApp('/places', { language });

    expect(screen.getByRole('radio')).toHaveTextContent(/شمال.*شرق/);
  });

  it('activates the place that is tapped', async () => {
    await renderApp('/places', { places: ['riyadh', 'cairo'] });

    await pressControl(/^Cairo/, 'radio');

    expect(getRow('Cairo')).toBeChecked();
    expect(getRow('Riyadh')).not.toBeChecked();
  });

  it('says what to do when there is no place', async () => {
    await renderApp('/places', { places: [] });

    expect(screen.getByText('No places yet')).toBeOnTheScreen();
  });

  it("adds the device's location as the active place", async () => {
    await renderApp('/places', { location: 'amman' });

    await pressControl('Use device location');

    expect(getRow('Amman')).toBeChecked();
  });

  it('keeps a place when its deletion is cancelled', async () => {
    await renderApp('/places');
    await pressControl('Options for Riyadh');
    await pressControl('Delete');

    await pressControl('Cancel');

    expect(getRow('Riyadh')).toBeChecked();
  });

  it('explains a failed refresh and keeps the place', async () => {
    await renderApp('/places', { placeSource: 'gps', location: 'disabled' });
    await pressControl('Options for Riyadh');

    await pressControl('Update to my current location');

    expect(screen.getByText('Location services are off')).toBeOnTheScreen();
    expect(getRow('Riyadh')).toHaveTextContent(/24\.70° N/);
  });

  it('moves the notifications with a refreshed fix', async () => {
    const { notifications } = await renderApp('/places', {
      places: ['casablanca'],
      placeSource: 'gps',
      location: 'riyadh',
      method: 'UmmAlQura',
      notify: ['fajr'],
      now: '2027-02-20T03:00+03:00',
    });
    await pressControl('Options for Casablanca');

    await pressControl('Update to my current location');

    expect(notifications.getPendingRequests()[0].instantMs).toBe(
      Date.parse('2027-02-20T05:05+03:00'),
    );
  });

  it('changes only the name when a place is renamed', async () => {
    await renderApp('/places', { places: ['riyadh', 'casablanca'], placeSource: 'gps' });
    const [riyadh, casablanca] = usePlacesStore.getState().places;
    await pressControl('Options for Casablanca');
    await pressControl('Edit');

    await fillField('Name', 'Home');
    await pressControl('Save place');

    expect(getRow('Home')).toBeOnTheScreen();
    expect(usePlacesStore.getState().places).toEqual([riyadh, { ...casablanca, name: 'Home' }]);
  });

  it('shows the not-found screen for an unknown id', async () => {
    await renderApp('/places/unknown');

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });
});
