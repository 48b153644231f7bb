import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import type { PressableProps } from 'react-native';

/** The base of everything that can be tapped: at least 44 points, and dimmed while pressed. */
export function Touchable({
  className = '',
  role = 'button',
  disabled,
  ...props
}: PressableProps): ReactNode {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      className={`min-h-11 min-w-11 active:opacity-60 ${disabled ? 'opacity-40' : ''} ${className}`}
      {...props}
    />
  );
}
