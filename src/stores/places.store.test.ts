import fc from 'fast-check';

import { getSamplePlace } from '../../dev/scenario/sample-places';
import { selectActivePlace, usePlacesStore } from './places.store';

const CREATED_AT = new Date('2027-01-18T16:30Z');
const { addPlace, updatePlace, removePlace, activatePlace } = usePlacesStore.getState();

const getPlaces = () => usePlacesStore.getState().places;
const getActiveName = () => selectActivePlace(usePlacesStore.getState()).name;

function addSamplePlaces(...ids) {
  for (const id of ids) addPlace(getSamplePlace(id), CREATED_AT);
}

beforeEach(() => usePlacesStore.resetState());

describe('the places store', () => {
  it('activates a new place', () => {
    addSamplePlaces('riyadh', 'cairo');

    expect(getActiveName()).toBe('Cairo');
  });

  it('gives places added in the same millisecond different ids', () => {
    addSamplePlaces('riyadh', 'cairo');

    expect(getPlaces()[0].id).not.toBe(getPlaces()[1].id);
  });

  it('activates the oldest place when the active one is removed', () => {
    addSamplePlaces('riyadh', 'cairo', 'tunis');

    removePlace(getPlaces()[2].id);

    expect(getActiveName()).toBe('Riyadh');
  });

  it('keeps the active place when another is removed', () => {
    addSamplePlaces('riyadh', 'cairo', 'tunis');

    removePlace(getPlaces()[1].id);

    expect(getActiveName()).toBe('Tunis');
  });

  it('has exactly one active place after any sequence of edits', () => {
    const editArbitrary = fc.constantFrom(
      () => addSamplePlaces('amman'),
      (id) => updatePlace(id, getSamplePlace('london')),
      removePlace,
      activatePlace,
    );

    fc.assert(
      fc.property(fc.array(fc.tuple(editArbitrary, fc.nat(4)), { minLength: 20 }), (edits) => {
        usePlacesStore.resetState();
        for (const [applyEdit, index] of edits) {
          applyEdit(getPlaces()[index]?.id ?? 'unknown');
          const activeCount = getPlaces().filter((place) => place.isActive).length;
          expect(activeCount).toBe(Math.min(1, getPlaces().length));
        }
      }),
    );
  });
});
