import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { finishOnboarding, getInitialSettings } from '@/actions/onboarding';
import { Button } from '@/components/Button';
import { MethodList } from '@/components/MethodList';
import { Screen } from '@/components/Screen';
import type { PlaceDraft } from '@/domain/places/place';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';

import { StepBackButton } from './StepBackButton';
import { StepHeading } from './StepHeading';
import { TimesPreview } from './TimesPreview';

export function MethodStep({ place }: { place: PlaceDraft }) {
  const { t } = useTranslation();
  const services = useServices();
  const goBack = useGoBack();
  const [settings, setSettings] = useState(() => getInitialSettings(place.countryCode));

  return (
    <Screen>
      <StepBackButton onPress={goBack} />
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="pb-3">
        <StepHeading step="method" />
        <TimesPreview place={place} settings={settings} />
        <MethodList
          value={settings.method}
          countryCode={place.countryCode}
          onChange={(method) => setSettings({ ...settings, method })}
        />
      </ScrollView>
      <View className="border-t border-border px-5 py-3">
        <Button
          label={t('onboarding.method.finish')}
          onPress={() => finishOnboarding(services, place, settings)}
        />
      </View>
    </Screen>
  );
}
