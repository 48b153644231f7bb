import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ConfirmButton } from '../../components/ConfirmButton';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { describeDeviceRemoval } from '../../utils/removalText';
import type { DeviceSectionProps } from './deviceSection';

export function RemoveDeviceButton({ device }: DeviceSectionProps): ReactNode {
  const navigation = useNavigation();
  const { writer } = useServices();
  const openHome = useOpenHome();

  function removeDevice(): void {
    navigation.dispatch(StackActions.popToTop());
    writer.deleteRecord(device.homeId, 'devices', device.id);
  }

  return (
    <ConfirmButton
      label="Remove device"
      variant="dangerOutlined"
      icon="trash-outline"
      question={{
        title: `Remove ${device.name}?`,
        message: describeDeviceRemoval(device.id, openHome),
        confirmLabel: 'Remove',
        isDestructive: true,
      }}
      onConfirm={removeDevice}
    />
  );
}
