import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { changeLanguage, displayLanguage } from '@/actions/language';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { LanguageList } from '@/components/LanguageList';
import { BrandHero } from '@/components/onboarding/BrandHero';
import { StepHeading } from '@/components/onboarding/StepHeading';
import { Screen } from '@/components/Screen';
import { useLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';

export function OnboardingLanguage() {
  const { t } = useTranslation();
  const router = useRouter();
  const services = useServices();
  const language = useLanguage();

  async function confirmLanguage() {
    await changeLanguage(services, language);
    router.navigate('/onboarding/place');
  }

  return (
    <Screen edges={['bottom']}>
      <ScrollView
        bounces={false}
        showsVerticalScrollIndicator={false}
        contentContainerClassName="grow"
      >
        <BrandHero />
        <StepHeading step="language" />
        <LanguageList
          value={language}
          onChange={(nextLanguage) => displayLanguage(services, nextLanguage)}
        />
      </ScrollView>
      <View className="gap-2.5 px-5 pb-2 pt-4">
        <Button label={t('common.continue')} onPress={() => void confirmLanguage()} />
        <AppText variant="caption" color="textTertiary" align="center">
          {t('onboarding.language.footnote')}
        </AppText>
      </View>
    </Screen>
  );
}
