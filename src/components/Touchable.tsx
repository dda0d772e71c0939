import type { PressableProps } from 'react-native';
import { Pressable } from 'react-native';

/** The base of every control: a button that dims while it is pressed or disabled. */
export function Touchable({ className = '', disabled, ...pressableProps }: PressableProps) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...pressableProps}
    />
  );
}
