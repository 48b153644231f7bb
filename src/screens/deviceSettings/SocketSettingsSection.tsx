import { SOCKET_NUMBERS, socketNameSchema } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { RenameRow } from '../../components/RenameRow';
import { SwitchRow } from '../../components/SwitchRow';
import { Text } from '../../components/Text';
import { useCommandMutation } from '../../hooks/useCommandMutation';
import { useLiveDevice } from '../../hooks/useLiveDevice';
import { DEFAULT_SOCKET_NAMES, getSocketName } from '../../utils/deviceText';
import { useDeviceEditor } from './deviceSection';
import type { DeviceSectionProps } from './deviceSection';

export function SocketSettingsSection({ device }: DeviceSectionProps): ReactNode {
  const editDevice = useDeviceEditor(device);
  const { state, profile, status } = useLiveDevice(device.id);
  const lockChange = useCommandMutation(device.id);
  return (
    <>
      <Card title="Socket names" icon="flash-outline">
        {SOCKET_NUMBERS.map((socket) => (
          <RenameRow
            key={socket}
            label={DEFAULT_SOCKET_NAMES[socket]}
            name={device[`socket${socket}Name`]}
            placeholder="Not named"
            schema={socketNameSchema}
            onRename={(name) => editDevice({ [`socket${socket}Name`]: name })}
          />
        ))}
      </Card>
      <Card title="Protection" icon="shield-checkmark-outline">
        {state && profile?.capabilities.includes('childLock') && (
          <SwitchRow
            title="Child Lock"
            detail="Blocks the outlet’s button. The sockets stay live and the app still works. Press the button to check."
            isOn={state.childLock}
            isBusy={lockChange.isPending}
            isDisabled={status === 'updating'}
            onChange={(value) => lockChange.mutate({ property: 'childLock', value })}
          />
        )}
        {SOCKET_NUMBERS.map((socket) => {
          const isKeptOn = device[`socket${socket}KeepOn`];
          const isOffNow = isKeptOn && state?.[`socket${socket}On`] === false;
          return (
            <SwitchRow
              key={socket}
              title={`Keep on: ${getSocketName(device, socket)}`}
              detail={isOffNow ? 'This socket is off right now.' : undefined}
              isOn={isKeptOn}
              onChange={(isOn) => editDevice({ [`socket${socket}KeepOn`]: isOn })}
            />
          );
        })}
        <Text variant="caption" color="muted">
          Keep on is for a freezer or a router. The Power button, groups and routines leave that
          socket alone, and switching it off asks first.
        </Text>
      </Card>
    </>
  );
}
