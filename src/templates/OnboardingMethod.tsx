import { Redirect } from 'expo-router';

import { MethodStep } from '@/components/onboarding/MethodStep';
import { useOnboardingPlace } from '@/hooks/useOnboardingPlace';

export function OnboardingMethod() {
  const { draft } = useOnboardingPlace();
  return draft ? <MethodStep place={draft} /> : <Redirect href="/onboarding" />;
}
