import { formatMemberId, parseMemberId, SOCKET_NUMBERS } from '@sconce/core/model';
import type { Device, Group } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/ChoiceChips';
import { ChoiceRow } from '../../components/ChoiceRow';
import { DeviceBadge } from '../../components/device/DeviceBadge';
import type { Option } from '../../components/Segments';
import type { RoomSection } from '../../stores/recordsStore';
import { getSocketName } from '../../utils/deviceText';

function listSocketOptions(device: Device): Option<string>[] {
  const socketOptions = SOCKET_NUMBERS.map((socket) => ({
    value: formatMemberId({ deviceId: device.id, socket }),
    label: getSocketName(device, socket),
  }));
  return [{ value: device.id, label: 'Both' }, ...socketOptions];
}

interface MemberPickerProps {
  /** A room with only its compatible devices. */
  room: RoomSection;
  type: Group['type'];
  memberIds: string[];
  onChange(memberIds: string[]): void;
}

export function MemberPicker({ room, type, memberIds, onChange }: MemberPickerProps): ReactNode {
  const memberIdByDevice = new Map(
    memberIds.map((memberId) => [parseMemberId(memberId).deviceId, memberId]),
  );
  const areAllSelected = room.devices.every(({ id }) => memberIdByDevice.has(id));

  function setSelected(devices: Device[], isSelected: boolean): void {
    const selection = new Map(memberIdByDevice);
    for (const { id } of devices) {
      if (isSelected) selection.set(id, selection.get(id) ?? id);
      else selection.delete(id);
    }
    onChange([...selection.values()]);
  }

  const selectAllLabel = areAllSelected ? 'Clear' : 'Select all';
  return (
    <Card
      title={room.name}
      className="mt-3"
      accessory={
        <Button
          label={selectAllLabel}
          accessibleName={`${selectAllLabel} in ${room.name}`}
          variant="link"
          isCompact
          className="-my-3 -mr-3"
          onPress={() => setSelected(room.devices, !areAllSelected)}
        />
      }
    >
      {room.devices.map((device) => {
        const memberId = memberIdByDevice.get(device.id);
        return (
          <View key={device.id} className="gap-2">
            <ChoiceRow
              role="checkbox"
              title={device.name}
              leading={<DeviceBadge device={device} />}
              isChecked={memberId !== undefined}
              onPress={() => setSelected([device], memberId === undefined)}
            />
            {type === 'outlet' && memberId !== undefined && (
              <ChoiceChips
                label={`Sockets of ${device.name}`}
                options={listSocketOptions(device)}
                value={memberId}
                onChange={(newId) =>
                  onChange(memberIds.map((id) => (id === memberId ? newId : id)))
                }
              />
            )}
          </View>
        );
      })}
    </Card>
  );
}
