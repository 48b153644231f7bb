import type { Command, DeviceProfile, DeviceState, FirmwareJob } from '@sconce/core/model';
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext';
import { selectDeviceStatus, UNKNOWN_DEVICE } from '../stores/liveStore';
import type { DeviceStatus } from '../stores/liveStore';
import { useAppStore } from './useAppStore';

export interface LiveDeviceView {
  status: DeviceStatus;
  lastSeen: string | null;
  /** Absent until the outlet has been reached once. */
  profile?: DeviceProfile;
  state?: DeviceState;
  job?: FirmwareJob;
  sendCommand(command: Command): void;
}

export function useLiveDevice(deviceId: string): LiveDeviceView {
  const { control } = useServices();
  const sendCommand = useCallback(
    (command: Command) => void control.sendCommandWithToast(deviceId, command),
    [control, deviceId],
  );
  return useAppStore('live', (live) => {
    const { profile, state, job, lastSeen } = live.devices[deviceId] ?? UNKNOWN_DEVICE;
    return {
      status: selectDeviceStatus(live, deviceId),
      profile,
      state,
      job,
      lastSeen,
      sendCommand,
    };
  });
}
