import type { Device } from '@sconce/core/model';
import { selectDeviceStatus } from '../stores/liveStore';
import { formatCount } from '../utils/text';
import { useAppStore } from './useAppStore';

/** Returns text such as "3 devices · 2 online". */
export function useDeviceCountText(devices: Device[]): string {
  return useAppStore('live', (live) => {
    if (devices.length === 0) return 'No devices yet';
    const statuses = devices.map((device) => selectDeviceStatus(live, device.id));
    const onlineCount = statuses.filter(
      (status) => status !== 'offline' && status !== 'connecting',
    ).length;
    const isConnecting = onlineCount === 0 && statuses.includes('connecting');
    return `${formatCount(devices.length, 'device')} · ${isConnecting ? 'connecting' : `${onlineCount} online`}`;
  });
}
