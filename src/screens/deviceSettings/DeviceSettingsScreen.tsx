import type { ReactNode } from 'react';
import { MissingRecord } from '../../components/MissingRecord';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import type { ScreenProps } from '../../navigation/routes';
import { DetailsSection } from './DetailsSection';
import { FirmwareSection } from './FirmwareSection';
import { IdentitySection } from './IdentitySection';
import { OffsetsSection } from './OffsetsSection';
import { RemoveDeviceButton } from './RemoveDeviceButton';
import { SocketSettingsSection } from './SocketSettingsSection';

export function DeviceSettingsScreen({ route }: ScreenProps<'DeviceSettings'>): ReactNode {
  const device = useOpenHome().deviceById.get(route.params.deviceId);
  if (!device) return <MissingRecord noun="device" />;
  return (
    <ScreenFrame title="Device settings">
      <IdentitySection device={device} />
      <SocketSettingsSection device={device} />
      <OffsetsSection device={device} />
      <FirmwareSection device={device} />
      <DetailsSection device={device} />
      <RemoveDeviceButton device={device} />
    </ScreenFrame>
  );
}
