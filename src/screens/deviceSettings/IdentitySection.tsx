import { deviceIconSchema, deviceNameSchema } from '@sconce/core/model';
import { capitalize } from 'es-toolkit';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/ChoiceRow';
import { DeviceIcon } from '../../components/device/DeviceIcon';
import { StatusChip } from '../../components/device/StatusChip';
import { ListRow } from '../../components/ListRow';
import { RenameRow } from '../../components/RenameRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useDeviceEditor } from './deviceSection';
import type { DeviceSectionProps } from './deviceSection';

export function IdentitySection({ device }: DeviceSectionProps): ReactNode {
  const editDevice = useDeviceEditor(device);
  const roomOptions = [...useOpenHome().rooms, { id: null, name: 'Unassigned' }];
  const [isPickingRoom, setIsPickingRoom] = useState(false);

  function moveToRoom(roomId: string | null): void {
    editDevice({ roomId });
    setIsPickingRoom(false);
  }

  return (
    <View>
      <Card
        title="Device"
        icon="hardware-chip-outline"
        accessory={<StatusChip deviceId={device.id} />}
      >
        <RenameRow
          label="Name"
          name={device.name}
          schema={deviceNameSchema}
          onRename={(name) => editDevice({ name })}
        />
        <ListRow
          title="Room"
          detail={roomOptions.find(({ id }) => id === device.roomId)?.name}
          onPress={() => setIsPickingRoom(true)}
        />
        <Text>Icon</Text>
        <View role="radiogroup" aria-label="Icon" className="-mt-1 flex-row flex-wrap gap-y-1">
          {deviceIconSchema.options.map((icon) => (
            <Touchable
              key={icon}
              role="radio"
              aria-label={`${capitalize(icon)} icon`}
              aria-checked={icon === device.icon}
              onPress={() => editDevice({ icon })}
              className="w-1/4 items-center"
            >
              <View
                className={`rounded-2xl border-[3px] p-0.5 ${icon === device.icon ? 'border-brand' : 'border-transparent'}`}
              >
                <DeviceIcon name={icon} size={48} />
              </View>
            </Touchable>
          ))}
        </View>
      </Card>
      {isPickingRoom && (
        <Sheet title="Move to room" onClose={() => setIsPickingRoom(false)}>
          {roomOptions.map(({ id, name }) => (
            <ChoiceRow
              key={id}
              role="radio"
              title={name}
              isChecked={id === device.roomId}
              onPress={() => moveToRoom(id)}
            />
          ))}
        </Sheet>
      )}
    </View>
  );
}
