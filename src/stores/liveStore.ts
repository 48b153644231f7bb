import type { BridgeStatus } from '@sconce/core/api';
import { isJobActive } from '@sconce/core/model';
import type {
  Capability,
  Command,
  DeviceProfile,
  DeviceState,
  FirmwareJob,
  LinkStatus,
  ReadingKind,
  ResultReason,
} from '@sconce/core/model';
import type { OutletAnnouncement } from '@sconce/core/outlet';
import type { TimedValue } from '@sconce/core/readings';

export interface LiveDevice {
  localStatus: LinkStatus;
  /** The bridge's link to the outlet. */
  remoteStatus: LinkStatus;
  lastSeen: string | null;
  profile?: DeviceProfile;
  confirmedState?: DeviceState;
  pendingCommands: Command[];
  /** What the screens show: `confirmedState` with `pendingCommands` applied. */
  state?: DeviceState;
  job?: FirmwareJob;
}

export const UNKNOWN_DEVICE: LiveDevice = {
  localStatus: 'connecting',
  remoteStatus: 'offline',
  lastSeen: null,
  pendingCommands: [],
};

export type OfflineReason = Extract<
  ResultReason,
  | 'signed_out'
  | 'other_account'
  | 'no_internet'
  | 'server_unreachable'
  | 'no_bridge'
  | 'outlet_unreachable'
>;

export interface LiveState {
  devices: Record<string, LiveDevice>;
  announcements: OutletAnnouncement[];
  /** True while any outlet of the open home has a local link. */
  isOnHomeNetwork: boolean;
  /** Whether the open home can be reached through the relay, or why not. */
  relayStatus: 'available' | 'connecting' | OfflineReason;
  /** The open home's bridge. Null until the server has said. */
  bridge: BridgeStatus | null;
}

export type LatestReadings = Partial<Record<ReadingKind, TimedValue>>;

/** Raw values by device id. They change often, so they have a store of their own. */
export type ReadingsState = Record<string, LatestReadings>;

export type DeviceStatus = 'online_local' | 'online_remote' | 'offline' | 'updating' | 'connecting';

export function selectDeviceStatus(
  { devices, relayStatus }: LiveState,
  deviceId: string,
): DeviceStatus {
  const { localStatus, remoteStatus, job } = devices[deviceId] ?? UNKNOWN_DEVICE;
  if (isJobActive(job)) return 'updating';
  if (localStatus === 'online') return 'online_local';
  if (relayStatus === 'available' && remoteStatus === 'online') return 'online_remote';
  return localStatus === 'connecting' || relayStatus === 'connecting' ? 'connecting' : 'offline';
}

export function selectHasPendingCommands({ devices }: LiveState): boolean {
  return Object.values(devices).some(({ pendingCommands }) => pendingCommands.length > 0);
}

export function isReachable(status: DeviceStatus): boolean {
  return status === 'online_local' || status === 'online_remote';
}

/** If other outlets answer locally, the phone is at home and the relay would not help. */
export function selectOfflineReason({ isOnHomeNetwork, relayStatus }: LiveState): OfflineReason {
  const isRelayUsable = relayStatus === 'available' || relayStatus === 'connecting';
  return isOnHomeNetwork || isRelayUsable ? 'outlet_unreachable' : relayStatus;
}

const BASE_CAPABILITIES: Capability[] = ['outlet'];

/** An outlet that has never been reached is known only to have sockets. */
export function selectCapabilities({ devices }: LiveState, deviceId: string): Capability[] {
  return devices[deviceId]?.profile?.capabilities ?? BASE_CAPABILITIES;
}
