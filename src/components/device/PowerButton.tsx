import { getKeepOnSockets, getSwitchableSockets, isOutletOn } from '@sconce/core/model';
import type { Device } from '@sconce/core/model';
import type { ReactNode } from 'react';
import type { LiveDeviceView } from '../../hooks/useLiveDevice';
import { Chip } from '../Chip';
import { ToggleButton } from './ToggleButton';

interface PowerButtonProps {
  device: Device;
  liveDevice: LiveDeviceView;
}

/** The outlet toggle. It reads and switches every socket that is not set to Keep on. */
export function PowerButton({
  device,
  liveDevice: { state, status, sendCommand },
}: PowerButtonProps): ReactNode {
  const keepOnSockets = getKeepOnSockets(device);
  if (!state) return null;
  if (getSwitchableSockets(keepOnSockets).length === 0) {
    const areBothOn = state.socket1On && state.socket2On;
    return (
      <Chip
        icon="shield-checkmark"
        label={areBothOn ? 'Kept on' : 'Socket off'}
        tone={areBothOn ? 'ink' : 'warning'}
      />
    );
  }
  return (
    <ToggleButton
      kind="power"
      targetName={device.name}
      state={isOutletOn(state, keepOnSockets)}
      isUnconfirmed={status === 'offline'}
      isDisabled={status === 'updating'}
      onChange={(value) => sendCommand({ property: 'outletOn', value })}
    />
  );
}
