import type { Device } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DeviceIcon } from './DeviceIcon';
import { LockMark } from './LockMark';

interface DeviceBadgeProps {
  device: Device;
}

/** A device's icon and its Child Lock mark, for rows that have no status chip. */
export function DeviceBadge({ device }: DeviceBadgeProps): ReactNode {
  return (
    <View className="flex-row items-center gap-1.5">
      <DeviceIcon name={device.icon} />
      <LockMark deviceId={device.id} />
    </View>
  );
}
