import type { Device } from '@sconce/core/model';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Announcement } from '../components/Announcement';
import { Card } from '../components/Card';
import { DeviceControls } from '../components/device/DeviceControls';
import { EmptyState } from '../components/EmptyState';
import { IconButton } from '../components/IconButton';
import { MissingRecord } from '../components/MissingRecord';
import { SensorTiles } from '../components/readings/SensorTiles';
import { ScreenFrame } from '../components/ScreenFrame';
import { SwipePager } from '../components/SwipePager';
import { useOpenHome } from '../contexts/OpenHomeContext';
import { useServices } from '../contexts/ServicesContext';
import type { ScreenProps } from '../navigation/routes';

const LIST_STYLE = { paddingHorizontal: 16, paddingBottom: 24 };

/** Without a `roomId`, it opens on the room that was last shown in this home. */
export function RoomScreen({ navigation, route }: ScreenProps<'Room'>): ReactNode {
  const { preferences } = useServices().stores;
  const { home, sections } = useOpenHome();
  const [requestedId, setRequestedId] = useState(
    () => route.params.roomId ?? preferences.getState().lastRoomByHome[home.id],
  );
  // The room can go while it is shown, as Unassigned does when its last device is moved.
  const roomId = (sections.find(({ id }) => id === requestedId) ?? sections[0])?.id;
  const listRef = useRef<FlashListRef<Device>>(null);
  const offsetByRoomRef = useRef(new Map<string, number>());
  useEffect(() => {
    if (!roomId) return;
    preferences.setState(({ lastRoomByHome }) => ({
      lastRoomByHome: { ...lastRoomByHome, [home.id]: roomId },
    }));
  }, [preferences, home.id, roomId]);

  const index = sections.findIndex(({ id }) => id === roomId);
  const [previousRoom, room, nextRoom] = [
    sections[index - 1],
    sections[index],
    sections[index + 1],
  ];
  if (!room) return <MissingRecord noun="room" />;
  const showRoom = (id: string): void => {
    offsetByRoomRef.current.set(room.id, listRef.current?.getAbsoluteLastScrollOffset() ?? 0);
    setRequestedId(id);
  };
  const showPrevious = previousRoom && ((): void => showRoom(previousRoom.id));
  const showNext = nextRoom && ((): void => showRoom(nextRoom.id));
  const addDevice = (): void => navigation.navigate('Setup', { roomId });

  const footer = (
    <View className="flex-row items-center justify-between">
      <IconButton
        icon="chevron-back"
        label="Previous room"
        isOutlined
        isDisabled={!previousRoom}
        onPress={() => showPrevious?.()}
      />
      <Announcement
        variant="control"
        color="muted"
        maxFontSizeMultiplier={1.4}
      >{`Room ${index + 1} of ${sections.length}`}</Announcement>
      <IconButton
        icon="chevron-forward"
        label="Next room"
        isOutlined
        isDisabled={!nextRoom}
        onPress={() => showNext?.()}
      />
    </View>
  );

  return (
    <ScreenFrame title={room.name} hasOwnList ignoresDoubleTap footer={footer}>
      <SwipePager onPrevious={showPrevious} onNext={showNext}>
        <FlashList
          key={room.id}
          ref={listRef}
          testID="room-devices"
          data={room.devices}
          onLoad={() => {
            const offset = offsetByRoomRef.current.get(room.id);
            if (offset) listRef.current?.scrollToOffset({ offset, animated: false });
          }}
          keyExtractor={(device) => device.id}
          contentContainerStyle={LIST_STYLE}
          ListHeaderComponent={<SensorTiles devices={room.devices} source={{ roomId: room.id }} />}
          ListEmptyComponent={
            <EmptyState
              icon="bulb-outline"
              title="No devices yet"
              message="Add an outlet to control it and see this room’s readings."
              action={{ label: 'Add a device', icon: 'add', onPress: addDevice }}
            />
          }
          renderItem={({ item: device }) => (
            <Card className="mt-3">
              <DeviceControls device={device} />
            </Card>
          )}
        />
      </SwipePager>
    </ScreenFrame>
  );
}
