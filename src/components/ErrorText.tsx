import type { ReactNode } from 'react';
import { View } from 'react-native';
import { describeError } from '../utils/errors';
import { Announcement } from './Announcement';
import { Icon } from './Icon';

interface ErrorTextProps {
  error: Error | string | null | undefined;
}

export function ErrorText({ error }: ErrorTextProps): ReactNode {
  if (!error) return null;
  return (
    <View className="flex-row gap-1.5">
      <Icon name="alert-circle" size={17} color="dangerText" />
      <Announcement role="alert" variant="caption" color="dangerText" className="flex-1">
        {typeof error === 'string' ? error : describeError(error)}
      </Announcement>
    </View>
  );
}
