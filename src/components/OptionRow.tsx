import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface OptionRowProps {
  title: string;
  subtitle?: string;
  /** A short text before the radio mark. */
  detail?: string;
  isSelected: boolean;
  hasDivider?: boolean;
  onPress: () => void;
  /** Further content under the subtitle. */
  children?: ReactNode;
}

/** One choice of a list, spanning the screen's width. */
export function OptionRow({
  title,
  subtitle,
  detail,
  isSelected,
  hasDivider = true,
  onPress,
  children,
}: OptionRowProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      className="mx-2 min-h-12 flex-row items-center gap-3 px-3 py-2.5"
    >
      {isSelected && <View className="absolute inset-0 rounded-control bg-accent-subtle" />}
      <View className="flex-1">
        <AppText weight="medium" color={isSelected ? 'accent' : 'textPrimary'}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="subhead" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {detail !== undefined && (
        <AppText variant="subhead" color="textTertiary">
          {detail}
        </AppText>
      )}
      <Icon
        name={isSelected ? 'check-circle' : 'circle-outline'}
        color={isSelected ? 'accent' : 'textTertiary'}
      />
      {hasDivider && !isSelected && <Divider className="absolute inset-x-3 -bottom-px" />}
    </Touchable>
  );
}
