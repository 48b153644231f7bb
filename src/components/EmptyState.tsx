import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './Button';
import type { ButtonProps } from './Button';
import { Icon } from './Icon';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View className="items-center gap-2 px-4 py-8">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full border-2 border-outline bg-glow">
        <Icon name={icon} size={36} color="onBright" />
      </View>
      <Text variant="heading" className="max-w-full text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-full text-center">
        {message}
      </Text>
      {action && <Button className="mt-3 min-w-48" {...action} />}
    </View>
  );
}
