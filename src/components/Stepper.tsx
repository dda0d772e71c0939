import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

interface StepperProps {
  /** Names the quantity in the labels of both buttons. */
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({ label, value, valueText, min, max, onChange }: StepperProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-1">
      <RoundButton
        icon="minus"
        surface="raised"
        label={t('common.decrease', { label })}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <AppText weight="medium" align="center" aria-live="polite" className="min-w-11">
        {valueText}
      </AppText>
      <RoundButton
        icon="plus"
        surface="raised"
        label={t('common.increase', { label })}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
