import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { Icon } from '../Icon';

interface LockMarkProps {
  deviceId: string;
}

export function LockMark({ deviceId }: LockMarkProps): ReactNode {
  const isLocked = useAppStore('live', (live) => live.devices[deviceId]?.state?.childLock);
  if (!isLocked) return null;
  return (
    <View accessible role="img" aria-label="Child Lock is on">
      <Icon name="lock-closed" size={15} color="muted" />
    </View>
  );
}
