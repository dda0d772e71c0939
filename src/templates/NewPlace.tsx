import { savePlace } from '@/actions/places';
import { PlaceForm } from '@/components/places/PlaceForm';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';

export function NewPlace() {
  const services = useServices();
  const goBack = useGoBack();

  return (
    <PlaceForm
      initialPlace={null}
      onSave={(draft) => {
        savePlace(services, draft);
        goBack();
      }}
    />
  );
}
