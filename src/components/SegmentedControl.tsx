import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row rounded-control bg-surface">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px]"
          >
            <View
              className={`grow justify-center rounded-[9px] border px-1 ${isSelected ? 'border-accent-border bg-accent-subtle' : 'border-surface bg-surface'}`}
            >
              <AppText
                variant="subhead"
                weight="medium"
                align="center"
                color={isSelected ? 'accent' : 'textSecondary'}
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
