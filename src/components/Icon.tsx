import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ComponentProps } from 'react';

import { useDirection } from '@/hooks/useLanguage';
import { useTheme } from '@/hooks/useTheme';
import type { ColorToken } from '@/theme/colors';

export type IconName = ComponentProps<typeof MaterialCommunityIcons>['name'];

/** Chevrons mean back and forward, so they follow the layout direction. */
const RTL_ICONS: Partial<Record<IconName, IconName>> = {
  'chevron-left': 'chevron-right',
  'chevron-right': 'chevron-left',
};

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

/** A decorative icon: the control or text beside it carries the label. */
export function Icon({ name, size = 22, color = 'textPrimary' }: IconProps) {
  const { colors } = useTheme();
  const displayedName = useDirection() === 'rtl' ? (RTL_ICONS[name] ?? name) : name;
  return (
    <MaterialCommunityIcons name={displayedName} size={size} color={colors[color]} aria-hidden />
  );
}
