import { useLocalSearchParams } from 'expo-router';

import { PlaceForm } from '@/components/places/PlaceForm';
import { useGoBack } from '@/hooks/useGoBack';
import { usePlacesStore } from '@/stores/places.store';

import { NotFound } from './NotFound';

export function EditPlace() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = usePlacesStore(({ places }) => places.find((candidate) => candidate.id === id));
  const updatePlace = usePlacesStore((store) => store.updatePlace);
  const goBack = useGoBack();

  if (!place) return <NotFound />;
  return (
    <PlaceForm
      key={place.id}
      initialPlace={place}
      onSave={(draft) => {
        updatePlace(place.id, draft);
        goBack();
      }}
    />
  );
}
