import { createContext, use } from 'react';

import type { PlaceDraft } from '@/domain/places/place';

interface OnboardingPlace {
  /** Saved only when Onboarding finishes, so that going back a step leaves no place behind. */
  draft: PlaceDraft | null;
  /** Records the place and opens the method step. */
  choosePlace: (draft: PlaceDraft) => void;
}

export const OnboardingPlaceContext = createContext<OnboardingPlace | null>(null);

export function useOnboardingPlace(): OnboardingPlace {
  const onboardingPlace = use(OnboardingPlaceContext);
  if (!onboardingPlace)
    throw new Error('useOnboardingPlace must be called inside OnboardingPlaceContext');
  return onboardingPlace;
}
