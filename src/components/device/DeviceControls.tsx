import { useNavigation } from '@react-navigation/native';
import { listFaceplateCapabilities } from '@sconce/core/model';
import type { Device } from '@sconce/core/model';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import { UNREACHABLE_TITLE } from '../../utils/resultText';
import { BrightnessSlider } from '../light/BrightnessSlider';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { DeviceIcon } from './DeviceIcon';
import { PowerButton } from './PowerButton';
import { StatusChip } from './StatusChip';
import { ToggleButton } from './ToggleButton';

interface DeviceControlsProps {
  device: Device;
}

// Memoised, because the row renders for every value of a slider drag.
const DeviceLink = memo(function DeviceLink({ device }: DeviceControlsProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Touchable
      onPress={() => navigation.navigate('Device', { deviceId: device.id })}
      className="flex-1 flex-row items-center gap-3"
    >
      <DeviceIcon name={device.icon} />
      <View className="flex-1 gap-0.5">
        <Text variant="control" numberOfLines={2}>
          {device.name}
        </Text>
        <StatusChip deviceId={device.id} />
      </View>
    </Touchable>
  );
});

/** A device's row on Home and in a room. Power and Light sit in opposite corners. */
export const DeviceControls = memo(function DeviceControls({
  device,
}: DeviceControlsProps): ReactNode {
  const liveDevice = useLiveDevice(device.id);
  const { status, state, profile, sendCommand } = liveDevice;
  const isOffline = status === 'offline';
  const isDisabled = status === 'updating';
  return (
    <View testID={`device-${device.id}`} className="gap-2">
      <View className="flex-row items-center gap-2">
        <DeviceLink device={device} />
        <PowerButton device={device} liveDevice={liveDevice} />
      </View>
      <View className="flex-row flex-wrap items-center gap-x-3">
        {state && listFaceplateCapabilities(profile).includes('light') && (
          <>
            <ToggleButton
              kind="light"
              targetName={device.name}
              state={state.nightOn}
              isUnconfirmed={isOffline}
              isDisabled={isDisabled}
              onChange={(value) => sendCommand({ property: 'nightOn', value })}
            />
            {!isOffline && (
              <BrightnessSlider
                label={`${device.name} brightness`}
                value={state.nightOn ? state.brightness : 0}
                isCompact
                isDisabled={isDisabled}
                onChange={(value) => sendCommand({ property: 'brightness', value })}
              />
            )}
          </>
        )}
        {isOffline && (
          <Text variant="caption" color="muted">
            {UNREACHABLE_TITLE}
          </Text>
        )}
      </View>
    </View>
  );
});
