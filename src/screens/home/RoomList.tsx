import { useNavigation } from '@react-navigation/native';
import type { Device } from '@sconce/core/model';
import { FlashList } from '@shopify/flash-list';
import type { FlashListRef } from '@shopify/flash-list';
import { throttle } from 'es-toolkit';
import { useMemo, useRef } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { LIST_PADDING } from '../../components/AddButton';
import { DeviceControls } from '../../components/device/DeviceControls';
import { EmptyState } from '../../components/EmptyState';
import { useOpenHome } from '../../contexts/OpenHomeContext';
import { useServices } from '../../contexts/ServicesContext';
import { useAppStore } from '../../hooks/useAppStore';
import type { RoomSection } from '../../stores/recordsStore';
import { HomeAwayBar } from './HomeAwayBar';
import { HomeNotices } from './HomeNotices';
import { RoomCardFooter, RoomCardHeader } from './RoomCard';

const OFFSET_SAVE_INTERVAL_MS = 300;
const IMMEDIATE_VIEWABILITY = { minimumViewTime: 0 };

// An open card is several list rows, so that a room with 200 devices is virtualised too.
type Row = { key: string } & (
  | { type: 'header'; section: RoomSection; isExpanded: boolean }
  | { type: 'device'; device: Device }
  | { type: 'footer'; section: RoomSection }
);

function buildRows(section: RoomSection, isExpanded: boolean): Row[] {
  const header: Row = { key: section.id, type: 'header', section, isExpanded };
  if (!isExpanded) return [header];
  const deviceRows = section.devices.map((device): Row => ({
    key: device.id,
    type: 'device',
    device,
  }));
  return [header, ...deviceRows, { key: `${section.id}/footer`, type: 'footer', section }];
}

function listRowDeviceIds(row: Row): string[] {
  if (row.type === 'device') return [row.device.id];
  return row.type === 'header' && !row.isExpanded ? row.section.devices.map(({ id }) => id) : [];
}

function renderRow({ item: row }: { item: Row }): ReactElement {
  if (row.type === 'header')
    return <RoomCardHeader section={row.section} isExpanded={row.isExpanded} />;
  if (row.type === 'footer') return <RoomCardFooter section={row.section} />;
  return (
    <View className="border-x-2 border-outline bg-card px-3">
      <View className="border-t-2 border-divider py-3">
        <DeviceControls device={row.device} />
      </View>
    </View>
  );
}

function ListHeader(): ReactNode {
  const { devices } = useOpenHome();
  return (
    <View className="gap-3">
      <HomeNotices />
      {devices.length > 0 && <HomeAwayBar />}
    </View>
  );
}

function ListFooter(): ReactNode {
  const navigation = useNavigation();
  const { devices, sections } = useOpenHome();
  if (devices.length > 0) return null;
  return (
    <EmptyState
      icon="bulb-outline"
      title={sections.length === 0 ? 'No devices yet' : 'Add your first outlet'}
      message="Sconce walks you through installing it, then finds it on your Wi-Fi."
      action={{
        label: 'Add a device',
        icon: 'add',
        onPress: () => navigation.navigate('Setup', {}),
      }}
    />
  );
}

/** Mounted once per home. It restores that home's scroll position. */
export function RoomList(): ReactNode {
  const { hub, stores } = useServices();
  const { home, sections } = useOpenHome();
  const expandedRooms = useAppStore('preferences', (preferences) => preferences.expandedRooms);
  const listRef = useRef<FlashListRef<Row>>(null);
  const rows = useMemo(
    () => sections.flatMap((section) => buildRows(section, expandedRooms.includes(section.id))),
    [sections, expandedRooms],
  );

  const saveOffset = useMemo(
    () =>
      throttle((offset: number) => {
        stores.preferences.setState(({ scrollOffsetByHome }) => ({
          scrollOffsetByHome: { ...scrollOffsetByHome, [home.id]: offset },
        }));
      }, OFFSET_SAVE_INTERVAL_MS),
    [stores, home.id],
  );

  function restoreOffset(): void {
    const offset = stores.preferences.getState().scrollOffsetByHome[home.id];
    if (offset) listRef.current?.scrollToOffset({ offset, animated: false });
  }

  return (
    <FlashList
      ref={listRef}
      testID="room-list"
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      contentContainerStyle={LIST_PADDING}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={ListHeader}
      ListFooterComponent={ListFooter}
      onLoad={restoreOffset}
      onScroll={({ nativeEvent }) => saveOffset(Math.max(0, nativeEvent.contentOffset.y))}
      onViewableItemsChanged={({ viewableItems }) =>
        hub.setVisibleDevices(viewableItems.flatMap(({ item }) => listRowDeviceIds(item)))
      }
      viewabilityConfig={IMMEDIATE_VIEWABILITY}
    />
  );
}
