import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { TONE_STYLES } from '../constants/tones';
import type { Tone } from '../constants/tones';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NoticeProps extends PropsWithChildren {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  actions?: ButtonProps[];
  onDismiss?(): void;
}

export function Notice({
  tone,
  icon,
  title,
  message,
  actions = [],
  onDismiss,
  children,
}: NoticeProps): ReactNode {
  const { color, surfaceClass } = TONE_STYLES[tone];
  return (
    <View className={`flex-row gap-2.5 rounded-xl border-2 p-3 ${surfaceClass}`}>
      <Icon name={icon} color={color} />
      <View className="flex-1 gap-1">
        <Text variant="control" color={color} className={onDismiss ? 'pr-8' : ''}>
          {title}
        </Text>
        {message !== undefined && <Text variant="caption">{message}</Text>}
        {children}
        {actions.length > 0 && (
          <View className="flex-row flex-wrap gap-2 pt-1.5">
            {actions.map((action) => (
              <Button key={action.label} variant="outlined" isCompact {...action} />
            ))}
          </View>
        )}
      </View>
      {onDismiss && (
        <View className="absolute right-0 top-0">
          <IconButton icon="close" label="Dismiss" color={color} onPress={onDismiss} />
        </View>
      )}
    </View>
  );
}
