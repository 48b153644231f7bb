import type { ReactNode } from 'react';
import { SOFT_SHADOW } from '../constants/layout';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  filled: { surfaceClass: 'border-outline bg-brand-fill', color: 'onBrand' },
  outlined: { surfaceClass: 'border-outline bg-card', color: 'ink' },
  danger: { surfaceClass: 'border-outline bg-danger-fill', color: 'white' },
  dangerOutlined: { surfaceClass: 'border-danger bg-card', color: 'dangerText' },
  link: { surfaceClass: 'border-transparent', color: 'brandText' },
} as const;

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers, where several buttons share one. */
  accessibleName?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
  onPress(): void;
}

export function Button({
  label,
  accessibleName,
  variant = 'filled',
  icon,
  isCompact,
  isBusy,
  isDisabled,
  className = '',
  onPress,
}: ButtonProps): ReactNode {
  const { surfaceClass, color } = VARIANTS[variant];
  const sizeClass = isCompact ? 'px-3 py-1.5' : 'px-3 py-3';
  return (
    <Touchable
      aria-label={accessibleName ?? label}
      aria-busy={isBusy}
      disabled={isDisabled}
      onPress={() => isBusy || onPress()}
      style={variant === 'link' ? undefined : SOFT_SHADOW}
      className={`max-w-full flex-row items-center justify-center gap-2 rounded-xl border-2 ${sizeClass} ${surfaceClass} ${className}`}
    >
      {isBusy ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />
      )}
      <Text variant={isCompact ? 'control' : 'label'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
