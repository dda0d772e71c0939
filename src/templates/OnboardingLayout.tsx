import { useRouter } from 'expo-router';
import { useState } from 'react';

import type { PlaceDraft } from '@/domain/places/place';
import { OnboardingPlaceContext } from '@/hooks/useOnboardingPlace';

import { StackLayout } from './StackLayout';

export function OnboardingLayout() {
  const router = useRouter();
  const [draft, setDraft] = useState<PlaceDraft | null>(null);

  function choosePlace(nextDraft: PlaceDraft) {
    setDraft(nextDraft);
    router.navigate('/onboarding/method');
  }

  return (
    <OnboardingPlaceContext value={{ draft, choosePlace }}>
      <StackLayout />
    </OnboardingPlaceContext>
  );
}
