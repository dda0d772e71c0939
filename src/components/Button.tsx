import { ActivityIndicator } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/theme/colors';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { className: 'min-h-[50px] bg-accent-fill px-4', color: 'onAccent' },
  secondary: {
    className: 'min-h-[50px] border border-border bg-surface-raised px-4',
    color: 'textPrimary',
  },
  danger: { className: 'min-h-[50px] border border-danger px-4', color: 'danger' },
  link: { className: 'min-h-11 min-w-11', color: 'accent' },
} satisfies Record<string, { className: string; color: ColorToken }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  /** Shows a spinner in place of the icon, and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isBusy = false,
  isDisabled = false,
  className = '',
}: ButtonProps) {
  const { colors } = useTheme();
  const { color, className: variantClassName } = VARIANTS[variant];

  return (
    <Touchable
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-control py-2 ${variantClassName} ${className}`}
    >
      {isBusy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {!isBusy && icon && <Icon name={icon} size={20} color={color} />}
      <AppText
        variant={variant === 'link' ? 'subhead' : 'body'}
        weight="medium"
        color={color}
        align="center"
        className="shrink"
      >
        {label}
      </AppText>
    </Touchable>
  );
}
