import type { ReactNode } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import type { AppTextInputProps } from './AppTextInput';
import { AppTextInput } from './AppTextInput';
import { FieldFrame } from './FieldFrame';

interface TextFieldProps extends AppTextInputProps {
  label: string;
  error?: string;
  /** A unit or a control at the end of the field. It brings its own margin. */
  accessory?: ReactNode;
}

export function TextField({
  label,
  error,
  accessory,
  className,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} error={error} isFocused={isFocused} className={className}>
      <View className="flex-1 flex-row px-3.5">
        <AppTextInput
          aria-label={label}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
      </View>
      {accessory}
    </FieldFrame>
  );
}
