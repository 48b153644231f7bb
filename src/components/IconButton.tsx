import type { ReactNode } from 'react';
import type { ColorToken } from '../constants/colors';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  color?: ColorToken;
  isOutlined?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  color,
  isOutlined,
  isDisabled,
  onPress,
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${isOutlined ? 'border-2 border-outline bg-card' : ''}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
