import { selectActivePlace, usePlacesStore } from '@/stores/places.store';

import { getSamplePlace } from '../../dev/scenario/sample-places';
import { startApp } from '../../tests/start-app';
import { saveGpsPlace, savePlace } from './places';

const listNames = () => usePlacesStore.getState().places.map((place) => place.name);

describe('savePlace', () => {
  it('activates a saved city instead of adding it twice', async () => {
    const services = await startApp({ places: ['riyadh', 'cairo'] });

    savePlace(services, getSamplePlace('cairo'));

    expect(listNames()).toEqual(['Riyadh', 'Cairo']);
    expect(selectActivePlace(usePlacesStore.getState())?.name).toBe('Cairo');
  });
});

describe('saveGpsPlace', () => {
  it('updates a GPS place within 1 km and keeps its name', async () => {
    const services = await startApp({ places: [] });
    savePlace(services, { ...getSamplePlace('riyadh'), name: 'Home', source: 'gps' });

    saveGpsPlace(services, { lat: 24.7001, lon: 46.7, elevationM: 600 });

    expect(usePlacesStore.getState().places).toMatchObject([{ name: 'Home', lat: 24.7001 }]);
  });

  it('leaves a GPS place elsewhere unchanged', async () => {
    const services = await startApp({ places: ['casablanca'], placeSource: 'gps' });

    saveGpsPlace(services, { lat: 24.7, lon: 46.7, elevationM: 600 });

    expect(listNames()).toEqual(['Casablanca', 'Riyadh']);
  });
});
