import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAppStore } from '../../hooks/useAppStore';
import { selectDeviceStatus } from '../../stores/liveStore';
import type { DeviceStatus } from '../../stores/liveStore';
import { Chip } from '../Chip';
import type { ChipProps } from '../Chip';
import { LockMark } from './LockMark';

const STATUS_CHIPS: Record<DeviceStatus, ChipProps> = {
  online_local: { label: 'Local', icon: 'wifi', tone: 'success' },
  online_remote: { label: 'Remote', icon: 'cloud', tone: 'brand' },
  offline: { label: 'Offline', icon: 'cloud-offline', tone: 'danger' },
  updating: { label: 'Updating', icon: 'download', tone: 'warning' },
  connecting: { label: 'Connecting', icon: 'ellipsis-horizontal', tone: 'muted' },
};

interface StatusChipProps {
  deviceId: string;
}

export function StatusChip({ deviceId }: StatusChipProps): ReactNode {
  const status = useAppStore('live', (live) => selectDeviceStatus(live, deviceId));
  return (
    <View className="flex-row items-center gap-1.5">
      <Chip {...STATUS_CHIPS[status]} />
      <LockMark deviceId={deviceId} />
    </View>
  );
}
