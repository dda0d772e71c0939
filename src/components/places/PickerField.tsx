import { Keyboard } from 'react-native';

import { AppText } from '@/components/AppText';
import { FieldFrame } from '@/components/FieldFrame';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';

interface PickerFieldProps {
  label: string;
  /** Null shows `placeholder`. */
  value: string | null;
  placeholder: string;
  error?: string;
  onPress: () => void;
}

export function PickerField({ label, value, placeholder, error, onPress }: PickerFieldProps) {
  return (
    <FieldFrame label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${value ?? placeholder}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        className="min-h-12 flex-1 flex-row items-center gap-2 px-3.5 py-2"
      >
        <AppText color={value === null ? 'textTertiary' : 'textPrimary'} className="flex-1">
          {value ?? placeholder}
        </AppText>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
    </FieldFrame>
  );
}
