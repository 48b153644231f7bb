import type { Device } from '@sconce/core/model';
import { useServices } from '../../contexts/ServicesContext';

export interface DeviceSectionProps {
  device: Device;
}

export function useDeviceEditor({ homeId, id }: Device): (changes: Partial<Device>) => void {
  const { writer } = useServices();
  return (changes) => writer.writeRecord(homeId, 'devices', id, changes);
}
