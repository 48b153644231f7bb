import { StackActions, useNavigation } from '@react-navigation/native';
import { union } from 'es-toolkit';
import { useEffect } from 'react';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DeviceControls } from '../../components/device/DeviceControls';
import { EmptyState } from '../../components/EmptyState';
import { MissingRecord } from '../../components/MissingRecord';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { StepFrame } from './StepFrame';

interface DoneStepProps {
  deviceId: string;
}

export function DoneStep({ deviceId }: DoneStepProps): ReactNode {
  const navigation = useNavigation();
  const { preferences } = useServices().stores;
  const { home, deviceById } = useOpenHome();
  const device = deviceById.get(deviceId);
  const sectionId = device?.roomId ?? home.id;
  useEffect(() => {
    preferences.setState(({ expandedRooms }) => ({
      expandedRooms: union(expandedRooms, [sectionId]),
    }));
  }, [preferences, sectionId]);
  if (!device) return <MissingRecord noun="device" />;

  const addAnother = (): void =>
    navigation.dispatch(
      StackActions.replace('Setup', { roomId: sectionId, repeatedModel: device.model }),
    );
  const footer = (
    <>
      <Button label="Done" onPress={navigation.goBack} />
      <Button label="Add another" variant="outlined" onPress={addAnother} />
    </>
  );
  return (
    <StepFrame step="done" title="All set" footer={footer}>
      <EmptyState icon="checkmark" title={`${device.name} is ready`} message="Give it a try." />
      <Card>
        <DeviceControls device={device} />
      </Card>
    </StepFrame>
  );
}
