import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface UnderlineTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function UnderlineTabs<Value extends string>({
  options,
  value,
  onChange,
}: UnderlineTabsProps<Value>) {
  return (
    <View role="tablist" className="flex-row gap-7 border-b border-border px-5">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 shrink justify-center py-1"
          >
            <AppText weight="medium" color={isSelected ? 'textPrimary' : 'textTertiary'}>
              {option.label}
            </AppText>
            {isSelected && <View className="absolute inset-x-0 -bottom-px h-0.5 bg-accent" />}
          </Touchable>
        );
      })}
    </View>
  );
}
