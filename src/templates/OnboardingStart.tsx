import { Redirect } from 'expo-router';
import { useState } from 'react';

import { usePreferencesStore } from '@/stores/preferences.store';

import { OnboardingLanguage } from './OnboardingLanguage';

/** A change of layout direction reloads the app, which then resumes after the language step. */
export function OnboardingStart() {
  const [isResuming] = useState(() => usePreferencesStore.getState().language !== null);
  return isResuming ? <Redirect href="/onboarding/place" /> : <OnboardingLanguage />;
}
