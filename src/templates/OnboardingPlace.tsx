import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createSuggestionOptions } from '@/actions/places';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { NightSky } from '@/components/onboarding/NightSky';
import { StepBackButton } from '@/components/onboarding/StepBackButton';
import { StepHeading } from '@/components/onboarding/StepHeading';
import { ZenithDome } from '@/components/onboarding/ZenithDome';
import { DeviceLocationButton } from '@/components/places/DeviceLocationButton';
import { PrivacyNote } from '@/components/places/PrivacyNote';
import { Screen } from '@/components/Screen';
import { createGpsDraft } from '@/domain/places/place-suggestion';
import { useActivePlace } from '@/hooks/useActivePlace';
import { useFormatter } from '@/hooks/useFormatter';
import { useOnboardingPlace } from '@/hooks/useOnboardingPlace';
import { useServices } from '@/hooks/useServices';

const DOME_WIDTH = { min: 150, max: 310 };
/** The height of the text and buttons at the default text size. The dome narrows to leave it free. */
const RESERVED_HEIGHT = 380;

export function OnboardingPlace() {
  const { t } = useTranslation();
  const { isolateValue } = useFormatter();
  const router = useRouter();
  const services = useServices();
  const insets = useSafeAreaInsets();
  const { fontScale, height } = useWindowDimensions();
  const freeHeight = height - RESERVED_HEIGHT * fontScale;
  const { choosePlace } = useOnboardingPlace();
  // A place exists already when Onboarding runs again after unreadable settings were discarded.
  const savedPlace = useActivePlace();

  return (
    <Screen edges={['bottom']}>
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <View className="grow" style={{ paddingTop: insets.top }}>
          <NightSky />
          <StepBackButton
            onPress={() =>
              router.canGoBack() ? router.back() : router.replace('/onboarding/language')
            }
          />
          <View className="grow items-center justify-center">
            <ZenithDome width={Math.min(DOME_WIDTH.max, Math.max(DOME_WIDTH.min, freeHeight))} />
          </View>
        </View>
        <StepHeading step="place" />
        <View className="gap-2.5 px-5 pb-3">
          <AppText color="textSecondary" className="mb-5">
            {t('onboarding.place.message')}
          </AppText>
          <PrivacyNote />
          <DeviceLocationButton
            variant="primary"
            onFix={(fix) => choosePlace(createGpsDraft(fix, createSuggestionOptions(services)))}
            onFailure={(failure) =>
              router.push({ pathname: '/onboarding/manual', params: { failure } })
            }
          />
          <Button
            variant="secondary"
            label={t('places.chooseCity')}
            onPress={() => router.navigate('/onboarding/city')}
          />
          {savedPlace && (
            <Button
              variant="secondary"
              label={t('onboarding.place.keep', { name: isolateValue(savedPlace.name) })}
              onPress={() => choosePlace(savedPlace)}
            />
          )}
        </View>
      </ScrollView>
    </Screen>
  );
}
