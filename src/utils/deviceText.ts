import { parseMemberId } from '@sconce/core/model';
import type {
  Device,
  DeviceModel,
  EffectId,
  FirmwareComponent,
  SocketNumber,
} from '@sconce/core/model';
import type { HomeContents } from '../stores/recordsStore';
import { formatCount } from './text';

export const DEFAULT_SOCKET_NAMES: Record<SocketNumber, string> = {
  1: 'Top socket',
  2: 'Bottom socket',
};

export const COMPONENT_LABELS: Record<FirmwareComponent, string> = {
  mcu: 'Outlet (mcu)',
  faceplate: 'Faceplate',
};

export const EFFECT_LABELS: Record<EffectId, string> = {
  breathing: 'Breathe',
  cycle: 'Cycle',
  rainbow: 'Rainbow',
  starry: 'Stars',
  strobe: 'Strobe',
};

export function getSocketName(device: Device, socket: SocketNumber): string {
  return device[`socket${socket}Name`] || DEFAULT_SOCKET_NAMES[socket];
}

export function getMemberLabel(memberId: string, { deviceById }: HomeContents): string {
  const { deviceId, socket } = parseMemberId(memberId);
  const device = deviceById.get(deviceId);
  if (!device) return 'Removed device';
  return socket ? `${getSocketName(device, socket)} (${device.name})` : device.name;
}

export function describeHome({ rooms, devices, isShared }: HomeContents): string {
  const size = `${formatCount(rooms.length, 'room')} · ${formatCount(devices.length, 'device')}`;
  return isShared ? `Shared with you · ${size}` : size;
}

export function getModelLabel(model: DeviceModel | null): string {
  return model ? `Model ${model}` : 'Outlet without a faceplate';
}

export function getDefaultIcon(model: DeviceModel | null): Device['icon'] {
  if (!model) return 'outlet';
  return model === 'A' ? 'strip' : 'nightlight';
}
