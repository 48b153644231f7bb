import { SOCKET_NUMBERS } from '@sconce/core/model';
import type { Device, SocketNumber } from '@sconce/core/model';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { QuestionDialog } from '../../components/Dialog';
import type { LightControlProps } from '../../components/light/lightControlProps';
import { SwitchRow } from '../../components/SwitchRow';
import { getSocketName } from '../../utils/deviceText';

interface SocketsSectionProps extends LightControlProps {
  device: Device;
}

export function SocketsSection({
  device,
  state,
  isDisabled,
  onCommand,
}: SocketsSectionProps): ReactNode {
  const [socketToConfirm, setSocketToConfirm] = useState<SocketNumber>();

  function switchSocket(socket: SocketNumber, isOn: boolean): void {
    if (!isOn && device[`socket${socket}KeepOn`]) setSocketToConfirm(socket);
    else onCommand({ property: `socket${socket}On`, value: isOn });
  }

  return (
    <>
      <Card title="Sockets" icon="flash-outline">
        {SOCKET_NUMBERS.map((socket) => (
          <SwitchRow
            key={socket}
            title={getSocketName(device, socket)}
            detail={device[`socket${socket}KeepOn`] ? 'Keep on' : undefined}
            isOn={state[`socket${socket}On`]}
            isDisabled={isDisabled}
            onChange={(isOn) => switchSocket(socket, isOn)}
          />
        ))}
      </Card>
      {socketToConfirm && (
        <QuestionDialog
          title={`Switch off ${getSocketName(device, socketToConfirm)}?`}
          message="This socket is set to Keep on. Whatever is plugged into it will lose power."
          confirmLabel="Switch off"
          isDestructive
          onConfirm={() => onCommand({ property: 'forceSocketOff', value: socketToConfirm })}
          onClose={() => setSocketToConfirm(undefined)}
        />
      )}
    </>
  );
}
