import { View } from 'react-native';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface FilterChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function FilterChip({ label, isSelected, onPress }: FilterChipProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="min-h-11 min-w-11 justify-center"
    >
      <View
        className={`rounded-full border px-4 py-1.5 ${isSelected ? 'border-accent-border bg-accent-subtle' : 'border-border'}`}
      >
        <AppText
          variant="subhead"
          weight="medium"
          align="center"
          color={isSelected ? 'accent' : 'textSecondary'}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
