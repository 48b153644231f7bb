import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';

const VARIANT_CLASSES = {
  hero: 'font-display text-[44px] leading-[54px]',
  title: 'font-display text-2xl',
  heading: 'font-strong text-lg leading-6',
  label: 'font-strong text-base leading-[22px]',
  body: 'font-body text-[15px] leading-[22px]',
  control: 'font-strong text-sm',
  caption: 'font-body text-[13px] leading-[18px]',
  badge: 'font-strong text-xs',
};

const COLOR_CLASSES = {
  ink: 'text-ink',
  muted: 'text-muted',
  brandText: 'text-brand-text',
  successText: 'text-success-text',
  warningText: 'text-warning-text',
  dangerText: 'text-danger-text',
  onBrand: 'text-on-brand',
  onBright: 'text-on-bright',
  wallMuted: 'text-wall-muted',
  white: 'text-white',
};
type TextColor = keyof typeof COLOR_CLASSES;

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: TextColor;
}

export function Text({
  variant = 'body',
  color = 'ink',
  className = '',
  ...props
}: TextProps): ReactNode {
  const isDisplaySize = variant === 'hero' || variant === 'title';
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplaySize ? 1.3 : 2}
      className={`min-w-0 ${VARIANT_CLASSES[variant]} ${COLOR_CLASSES[color]} ${className}`}
      {...props}
    />
  );
}
