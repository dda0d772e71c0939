import type { ColorToken } from '@/theme/colors';

import type { IconName } from './Icon';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SURFACE_CLASSES = {
  plain: '',
  panel: 'border border-border bg-panel',
  raised: 'bg-border',
  selected: 'border-2 border-accent-border bg-accent-subtle',
};

interface RoundButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  surface?: keyof typeof SURFACE_CLASSES;
  size?: 44 | 48;
  iconSize?: number;
  color?: ColorToken;
  isDisabled?: boolean;
}

export function RoundButton({
  icon,
  label,
  onPress,
  surface = 'panel',
  size = 44,
  iconSize = 22,
  color = surface === 'selected' ? 'accent' : 'textPrimary',
  isDisabled = false,
}: RoundButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`items-center justify-center rounded-full ${SURFACE_CLASSES[surface]}`}
      style={{ width: size, height: size }}
    >
      <Icon name={icon} size={iconSize} color={color} />
    </Touchable>
  );
}
