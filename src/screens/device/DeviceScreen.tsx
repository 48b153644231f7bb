import { listFaceplateCapabilities } from '@sconce/core/model';
import { useEffect, useMemo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DeviceIcon } from '../../components/device/DeviceIcon';
import { OfflineNotice } from '../../components/device/OfflineNotice';
import { OutletPicture } from '../../components/device/OutletPicture';
import { PowerButton } from '../../components/device/PowerButton';
import { StatusChip } from '../../components/device/StatusChip';
import { IconButton } from '../../components/IconButton';
import { MissingRecord } from '../../components/MissingRecord';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { SensorTiles } from '../../components/readings/SensorTiles';
import { ScreenFrame } from '../../components/ScreenFrame';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import type { ScreenProps } from '../../navigation/routes';
import { isReachable } from '../../stores/liveStore';
import { ColorLightSection } from './ColorLightSection';
import { LightSection } from './LightSection';
import { SocketsSection } from './SocketsSection';

export function DeviceScreen({ navigation, route }: ScreenProps<'Device'>): ReactNode {
  const { deviceId } = route.params;
  const { hub } = useServices();
  const device = useOpenHome().deviceById.get(deviceId);
  const liveDevice = useLiveDevice(deviceId);
  useEffect(() => hub.refreshConfig(deviceId), [hub, deviceId]);
  // The tiles do not depend on the light, so a drag does not render them again.
  const sensorTiles = useMemo(
    () =>
      device && (
        <SensorTiles
          devices={[device]}
          source={{ roomId: device.roomId ?? device.homeId, deviceId: device.id }}
        />
      ),
    [device],
  );
  if (!device) return <MissingRecord noun="device" />;

  const { status, state, profile, job, lastSeen, sendCommand } = liveDevice;
  const capabilities = listFaceplateCapabilities(profile);
  const isUpdating = status === 'updating';
  const controlProps = state && { state, isDisabled: isUpdating, onCommand: sendCommand };

  return (
    <ScreenFrame
      ignoresDoubleTap
      title={device.name}
      headerAccessory={
        <IconButton
          icon="settings-outline"
          label="Device settings"
          isOutlined
          onPress={() => navigation.navigate('DeviceSettings', { deviceId })}
        />
      }
    >
      <Pill>
        <PowerButton device={device} liveDevice={liveDevice} />
        <View className="flex-1 items-end">
          <StatusChip deviceId={deviceId} />
        </View>
        <DeviceIcon name={device.icon} size={32} />
      </Pill>
      {status === 'offline' && <OfflineNotice lastSeen={lastSeen} />}
      {isUpdating && job && (
        <Notice
          tone="warning"
          icon="download"
          title={`Updating, ${job.progress}%`}
          message="Controls are off until the update ends."
          actions={[
            {
              label: 'View update',
              onPress: () =>
                navigation.navigate('FirmwareUpdate', { deviceId, component: job.component }),
            },
          ]}
        />
      )}
      {isReachable(status) && profile?.isFaceplateOnline === false && (
        <Notice
          tone="warning"
          icon="alert-circle"
          title="No faceplate is answering"
          message="The sockets still work. The light and sensors return when the faceplate does."
        />
      )}
      {controlProps && (
        <>
          <View className="overflow-hidden rounded-xl border-2 border-outline">
            <OutletPicture
              state={controlProps.state}
              hasLight={capabilities.includes('light')}
              isDimmed={status === 'offline'}
            />
          </View>
          {capabilities.includes('light') && (
            <LightSection {...controlProps} deviceId={deviceId} capabilities={capabilities} />
          )}
          {capabilities.includes('color') && <ColorLightSection {...controlProps} />}
          <SocketsSection {...controlProps} device={device} />
        </>
      )}
      {sensorTiles}
    </ScreenFrame>
  );
}
