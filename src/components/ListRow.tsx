import type { ReactNode } from 'react';
import type { PressableProps } from 'react-native';
import { View } from 'react-native';

import { AppText } from './AppText';
import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export interface ListRowProps extends Omit<PressableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** The current value, shown before the accessory. */
  value?: string;
  /** Replaces the chevron at the end of the row; null shows nothing. */
  accessory?: ReactNode;
  isDestructive?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  value,
  accessory = <Icon name="chevron-right" size={20} color="textSecondary" />,
  isDestructive = false,
  className = 'pe-3 ps-3.5',
  ...pressableProps
}: ListRowProps) {
  return (
    <Touchable
      className={`min-h-12 flex-row items-center gap-3 py-2 ${className}`}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={20} color={isDestructive ? 'danger' : 'textTertiary'} />}
      {/* A value too long for the title's line wraps below it. */}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <AppText color={isDestructive ? 'danger' : 'textPrimary'}>{title}</AppText>
          {subtitle !== undefined && (
            <AppText variant="caption" color="textTertiary">
              {subtitle}
            </AppText>
          )}
        </View>
        {value !== undefined && (
          <AppText variant="subhead" color="textSecondary" className="-me-2 shrink">
            {value}
          </AppText>
        )}
      </View>
      {accessory}
    </Touchable>
  );
}
