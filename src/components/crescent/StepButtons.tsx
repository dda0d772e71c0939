import { View } from 'react-native';

import { RoundButton } from '../RoundButton';

interface StepButtonsProps {
  previousLabel: string;
  nextLabel: string;
  hasPrevious?: boolean;
  hasNext?: boolean;
  onStep: (step: -1 | 1) => void;
}

/** A pair of chevrons at the end of a row. Their glyphs, not their targets, meet the gutter. */
export function StepButtons({
  previousLabel,
  nextLabel,
  hasPrevious = true,
  hasNext = true,
  onStep,
}: StepButtonsProps) {
  return (
    <View className="-me-3 flex-row">
      <RoundButton
        icon="chevron-left"
        iconSize={26}
        surface="plain"
        label={previousLabel}
        isDisabled={!hasPrevious}
        onPress={() => onStep(-1)}
      />
      <RoundButton
        icon="chevron-right"
        iconSize={26}
        surface="plain"
        label={nextLabel}
        isDisabled={!hasNext}
        onPress={() => onStep(1)}
      />
    </View>
  );
}
