import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AppTextInputProps } from './AppTextInput';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { RoundButton } from './RoundButton';

const MAX_QUERY_LENGTH = 80;

interface SearchFieldProps extends AppTextInputProps {
  /** Also the label that screen readers announce. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
  /** A control after the clear button. It brings its own margin. */
  accessory?: ReactNode;
}

export function SearchField({ accessory, className = '', ...inputProps }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <View
      className={`flex-row items-center rounded-control border border-border bg-surface-raised ${className}`}
    >
      <View className="pe-2.5 ps-3.5">
        <Icon name="magnify" size={20} color="textTertiary" />
      </View>
      <AppTextInput
        role="searchbox"
        aria-label={inputProps.placeholder}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={MAX_QUERY_LENGTH}
        {...inputProps}
      />
      {inputProps.value !== '' && (
        <RoundButton
          icon="close-circle"
          iconSize={18}
          surface="plain"
          color="textTertiary"
          label={t('common.clearSearch')}
          onPress={() => inputProps.onChangeText('')}
        />
      )}
      {accessory}
    </View>
  );
}
