import { PlaceForm } from '@/components/places/PlaceForm';
import { useOnboardingPlace } from '@/hooks/useOnboardingPlace';

export function OnboardingManual() {
  const { choosePlace } = useOnboardingPlace();
  return <PlaceForm initialPlace={null} onSave={choosePlace} />;
}
