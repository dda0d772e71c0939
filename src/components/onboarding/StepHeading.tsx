import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';

const STEPS = ['language', 'place', 'method'] as const;

export function StepHeading({ step }: { step: (typeof STEPS)[number] }) {
  const { t } = useTranslation();

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 px-5 py-3">
      <AppText role="heading" variant="heading" className="shrink">
        {t(`onboarding.${step}.title`)}
      </AppText>
      <AppText variant="subhead" color="textTertiary">
        {t('onboarding.step', { step: STEPS.indexOf(step) + 1, stepCount: STEPS.length })}
      </AppText>
    </View>
  );
}
