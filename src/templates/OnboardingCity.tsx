import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { CitySearch } from '@/components/places/CitySearch';
import { FormScreen } from '@/components/places/FormScreen';
import { useOnboardingPlace } from '@/hooks/useOnboardingPlace';

export function OnboardingCity() {
  const { t } = useTranslation();
  const router = useRouter();
  const { choosePlace } = useOnboardingPlace();

  return (
    <FormScreen
      title={t('places.chooseCity')}
      footer={
        <Button
          variant="secondary"
          icon="pencil-outline"
          label={t('onboarding.place.enterCoordinates')}
          onPress={() => router.navigate('/onboarding/manual')}
        />
      }
    >
      <CitySearch isInitiallyOpen onSelect={choosePlace} />
    </FormScreen>
  );
}
